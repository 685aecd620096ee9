package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"encoding/hex"
	"errors"
	"fmt"
	"math/big"
	"net/netip"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"verandah/server/internal/apperror"
	"verandah/server/internal/database"
	"verandah/server/internal/input"
	"verandah/server/internal/model"
	"verandah/server/internal/ratelimit"
)

const (
	codeLifetime        = 10 * time.Minute
	maxCodeAttemptCount = 5
)

// CodePurpose is what a code proves. A code is valid for its own purpose only.
type CodePurpose string

// The code purposes.
const (
	PurposeSignIn       CodePurpose = "sign_in"
	PurposeStudentEmail CodePurpose = "student_email"
	PurposePhoneChange  CodePurpose = "phone_change"
)

// CodeSubject identifies a code. Recipient is a normalised phone or email address; UserID is zero for PurposeSignIn.
type CodeSubject struct {
	Purpose   CodePurpose
	UserID    uuid.UUID
	Recipient string
}

// IssueCode replaces subject's code with a random one and passes it to deliver.
// If deliver fails, the recipient can ask again at once and the attempt does not count against their limits.
func (s *Service) IssueCode(ctx context.Context, subject CodeSubject, clientIP netip.Addr, deliver func(code string) error) error {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	row := model.VerificationCode{SubjectHMAC: s.getSubjectHMAC(subject), CodeHMAC: s.getCodeHMAC(subject, code), SentAt: s.Clock.Now()}

	recipientKey := s.getCounterKey(subject.Recipient)
	recipientCounters := []ratelimit.Counter{
		{Key: "code_day:" + recipientKey, Limit: s.Limits.CodesPerRecipientDay, Window: 24 * time.Hour},
		{Key: "code_hour:" + recipientKey, Limit: s.Limits.CodesPerRecipientHour, Window: time.Hour},
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The recipient's counters also serialise concurrent requests for the resend check.
		if err := ratelimit.Consume(tx, recipientCounters...); err != nil {
			return err
		}
		if err := s.checkResendDelay(tx, row.SubjectHMAC); err != nil {
			return err
		}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
			return err
		}
		return ratelimit.Consume(tx,
			ratelimit.Counter{Key: "code_ip:" + s.getCounterKey(getClientNetwork(clientIP)), Limit: s.Limits.CodesPerIPHour, Window: time.Hour},
			ratelimit.Counter{Key: "code_total", Limit: s.Limits.CodesPerDay, Window: 24 * time.Hour},
		)
	})
	if err != nil {
		return err
	}

	if err := deliver(code); err != nil {
		return errors.Join(err, withdrawCode(s.DB.WithContext(context.WithoutCancel(ctx)), row, recipientCounters))
	}
	return nil
}

// withdrawCode refunds only a code that nobody has tried, so that failed deliveries grant no extra guesses.
func withdrawCode(db *gorm.DB, row model.VerificationCode, counters []ratelimit.Counter) error {
	result := db.Delete(&row, "code_hmac = ? AND attempt_count = 0", row.CodeHMAC)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	return ratelimit.Refund(db, counters...)
}

// RedeemCode checks typedCode and, if it is right, deletes it and runs apply in the same transaction.
// A wrong attempt is committed although the call fails. If apply fails, the code stays valid.
func (s *Service) RedeemCode(ctx context.Context, subject CodeSubject, typedCode string, apply func(tx *gorm.DB) error) error {
	var attemptError error
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var row model.VerificationCode
		err := tx.Clauses(database.ForUpdate).
			Take(&row, "subject_hmac = ? AND sent_at > ?", s.getSubjectHMAC(subject), s.Clock.Now().Add(-codeLifetime)).Error
		if err != nil {
			return database.ReplaceNotFound(err, apperror.CodeExpired.Errorf("code has expired or was already used").WithField("code"))
		}
		if row.AttemptCount >= maxCodeAttemptCount {
			return newAttemptError(row.AttemptCount)
		}
		if !hmac.Equal(row.CodeHMAC, s.getCodeHMAC(subject, input.CompactToASCIIDigits(typedCode))) {
			attemptError = newAttemptError(row.AttemptCount + 1)
			return tx.Model(&row).Update("attempt_count", row.AttemptCount+1).Error
		}
		if err := tx.Delete(&row).Error; err != nil {
			return err
		}
		return apply(tx)
	})
	if err != nil {
		return err
	}
	return attemptError
}

func newAttemptError(attemptCount int) error {
	if attemptCount >= maxCodeAttemptCount {
		return apperror.CodeAttemptsExhausted.Errorf("code had %d wrong attempts", attemptCount).WithField("code")
	}
	return apperror.CodeIncorrect.Errorf("code is incorrect").WithField("code")
}

func (s *Service) checkResendDelay(tx *gorm.DB, subjectHMAC []byte) error {
	var previous model.VerificationCode
	if err := tx.Find(&previous, "subject_hmac = ?", subjectHMAC).Error; err != nil {
		return err
	}
	if delay := previous.SentAt.Add(s.Limits.CodeResendDelay).Sub(s.Clock.Now()); delay > 0 {
		return apperror.CodeResendTooSoon.Errorf("the previous code is under %s old", s.Limits.CodeResendDelay).WithRetryAfter(delay)
	}
	return nil
}

func (s *Service) getSubjectHMAC(subject CodeSubject) []byte {
	return s.computeHMAC("subject", string(subject.Purpose), subject.UserID.String(), subject.Recipient)
}

func (s *Service) getCodeHMAC(subject CodeSubject, code string) []byte {
	return s.computeHMAC("code", subject.Recipient, code)
}

func (s *Service) getCounterKey(value string) string {
	return hex.EncodeToString(s.computeHMAC("counter", value)[:16])
}

// getClientNetwork groups IPv6 addresses by /64, all of which one device can use.
func getClientNetwork(clientIP netip.Addr) string {
	if clientIP = clientIP.Unmap(); clientIP.Is6() {
		return netip.PrefixFrom(clientIP, 64).Masked().String()
	}
	return clientIP.String()
}
