// Package auth signs users in with SMS codes and manages their sessions.
package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"errors"
	"strings"

	"gorm.io/gorm"

	"verandah/server/internal/clock"
	"verandah/server/internal/job"
	"verandah/server/internal/model"
	"verandah/server/internal/notification"
	"verandah/server/internal/ratelimit"
)

// Service issues codes and sessions.
type Service struct {
	DB        *gorm.DB
	Clock     clock.Clock
	SMSSender notification.SMSSender
	Limits    ratelimit.Limits
	// Secret signs tokens and keys the stored HMACs.
	Secret []byte
}

// RegisterJobs registers the package's background work.
func (s *Service) RegisterJobs(registry *job.Registry) {
	registry.Schedule("delete_expired_credentials", "7 * * * *", s.deleteExpiredCredentials)
}

// GetPhoneHMAC returns the value that stands for an E.164 phone in suspended_phones.
func (s *Service) GetPhoneHMAC(phone string) []byte {
	return s.computeHMAC("phone", phone)
}

func (s *Service) computeHMAC(parts ...string) []byte {
	digest := hmac.New(sha256.New, s.Secret)
	digest.Write([]byte(strings.Join(parts, "\x00")))
	return digest.Sum(nil)
}

func (s *Service) deleteExpiredCredentials(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	return errors.Join(
		db.Delete(&model.Session{}, "expires_at <= ?", now).Error,
		db.Delete(&model.VerificationCode{}, "sent_at <= ?", now.Add(-codeLifetime)).Error,
		ratelimit.DeleteExpiredCounters(db),
	)
}
