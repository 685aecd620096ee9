package verification

import (
	"context"
	"net/netip"
	"regexp"
	"strings"
	"unicode"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"verandah/server/internal/apperror"
	"verandah/server/internal/auth"
	"verandah/server/internal/database"
	"verandah/server/internal/geography"
	"verandah/server/internal/model"
)

// emailPattern captures the mailbox and the domain. It omits a +tag, which would let one mailbox verify many accounts.
var emailPattern = regexp.MustCompile(`^([a-z0-9_'-]+(?:\.[a-z0-9_'-]+)*)(?:\+[a-z0-9_.+-]*)?@([a-z0-9-]+(?:\.[a-z0-9-]+)+)$`)

var typographyReplacer = strings.NewReplacer("。", ".", "’", "'")

// RequestEmailCode mails a code and returns the normalised address.
// An address in use is refused only at confirmation, so that the response does not reveal who is a member.
func (s *Service) RequestEmailCode(ctx context.Context, user *model.User, typedEmail string, clientIP netip.Addr) (string, error) {
	email, err := normalizeStudentEmail(typedEmail)
	if err != nil {
		return "", err
	}
	return email, s.Auth.IssueCode(ctx, newCodeSubject(user.ID, email), clientIP, func(code string) error {
		if err := s.MailSender.SendMail(ctx, newCodeMail(email, code, user.Language)); err != nil {
			return apperror.MailUnavailable.Errorf("the mail server did not accept the message").WithCause(err)
		}
		return nil
	})
}

// ConfirmEmail redeems the code and makes the address the user's verified student email.
func (s *Service) ConfirmEmail(ctx context.Context, userID uuid.UUID, typedEmail, typedCode string) (*model.User, error) {
	email, err := normalizeStudentEmail(typedEmail)
	if err != nil {
		return nil, err
	}
	user := &model.User{ID: userID}
	return user, s.Auth.RedeemCode(ctx, newCodeSubject(userID, email), typedCode, func(tx *gorm.DB) error {
		err := tx.Model(user).Clauses(clause.Returning{}).Update("email", email).Error
		if database.IsViolation(err, "users_email_key") {
			return apperror.EmailInUse.Errorf("email verifies another account")
		}
		return err
	})
}

func newCodeSubject(userID uuid.UUID, email string) auth.CodeSubject {
	return auth.CodeSubject{Purpose: auth.PurposeStudentEmail, UserID: userID, Recipient: email}
}

// normalizeStudentEmail undoes what keyboards and pasting add: capitals, spaces, invisible and full-width characters.
func normalizeStudentEmail(typedEmail string) (string, error) {
	compact := strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) || unicode.Is(unicode.Cf, character) {
			return -1
		}
		return unicode.ToLower(character)
	}, typographyReplacer.Replace(norm.NFKC.String(typedEmail)))

	match := emailPattern.FindStringSubmatch(strings.TrimPrefix(strings.Trim(compact, "<>.,;"), "mailto:"))
	if match == nil {
		return "", apperror.EmailInvalid.Errorf("email is not an address").WithField("email")
	}
	mailbox, domain := match[1], match[2]
	if !geography.IsStudentEmailDomain(domain) {
		return "", apperror.EmailNotStudent.Errorf("email's domain is not a student domain").
			WithParameters(apperror.Parameters{"domain": domain}).WithField("email")
	}
	return mailbox + "@" + domain, nil
}
