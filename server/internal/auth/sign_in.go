package auth

import (
	"context"
	"fmt"
	"net/netip"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
)

// RequestSignInCode sends a sign-in code and returns the phone in E.164 form.
func (s *Service) RequestSignInCode(ctx context.Context, typedPhone string, language model.Language, clientIP netip.Addr) (string, error) {
	phone, err := NormalizePhone(typedPhone)
	if err != nil {
		return "", err
	}
	return phone, s.SendPhoneCode(ctx, CodeSubject{Purpose: PurposeSignIn, Recipient: phone}, language, clientIP)
}

// SignIn redeems a sign-in code and returns a session token. On first use it creates the account, in language.
// A suspended user can sign in, to read the reason and to delete the account.
func (s *Service) SignIn(ctx context.Context, typedPhone, typedCode string, language model.Language) (string, *model.User, error) {
	phone, err := NormalizePhone(typedPhone)
	if err != nil {
		return "", nil, err
	}

	var token string
	user := &model.User{Phone: phone, Language: language}
	err = s.RedeemCode(ctx, CodeSubject{Purpose: PurposeSignIn, Recipient: phone}, typedCode, func(tx *gorm.DB) error {
		if err := s.CheckPhoneNotSuspended(tx, phone); err != nil {
			return err
		}
		// The no-op update makes RETURNING yield an existing account.
		keepExisting := clause.OnConflict{OnConstraint: "users_phone_key", DoUpdates: clause.AssignmentColumns([]string{"phone"})}
		if err := tx.Clauses(keepExisting, clause.Returning{}).Create(user).Error; err != nil {
			return fmt.Errorf("create user: %w", err)
		}
		token, err = s.CreateSession(tx, user.ID)
		return err
	})
	return token, user, err
}

// CheckPhoneNotSuspended returns an error if phone belonged to an account that was deleted while suspended.
func (s *Service) CheckPhoneNotSuspended(tx *gorm.DB, phone string) error {
	var rowCount int64
	if err := tx.Model(&model.SuspendedPhone{}).Where("phone_hmac = ?", s.GetPhoneHMAC(phone)).Count(&rowCount).Error; err != nil {
		return fmt.Errorf("read suspended phones: %w", err)
	}
	if rowCount > 0 {
		return apperror.AccountSuspended.Errorf("phone belongs to a suspended account")
	}
	return nil
}
