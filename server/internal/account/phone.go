package account

import (
	"context"
	"fmt"
	"net/netip"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"verandah/server/internal/apperror"
	"verandah/server/internal/auth"
	"verandah/server/internal/database"
	"verandah/server/internal/model"
)

// RequestPhoneChangeCode sends a code to the new number and returns it in E.164 form.
// Only the holder of that number learns, in ChangePhone, whether it has an account.
func (s *Service) RequestPhoneChangeCode(ctx context.Context, user *model.User, typedPhone string, clientIP netip.Addr) (string, error) {
	phone, err := auth.NormalizePhone(typedPhone)
	if err != nil {
		return "", err
	}
	if phone == user.Phone {
		return "", apperror.PhoneUnchanged.Errorf("phone is the caller's current number").WithField("phone")
	}
	return phone, s.Auth.SendPhoneCode(ctx, newPhoneChangeSubject(user.ID, phone), user.Language, clientIP)
}

// ChangePhone redeems the new number's code. It signs out the other devices, because the old phone may be lost.
func (s *Service) ChangePhone(ctx context.Context, caller auth.Caller, typedPhone, typedCode string) (*model.User, error) {
	user := caller.User
	phone, err := auth.NormalizePhone(typedPhone)
	if isRepeatedRequest := phone == user.Phone; err != nil || isRepeatedRequest {
		return user, err
	}

	return user, s.Auth.RedeemCode(ctx, newPhoneChangeSubject(user.ID, phone), typedCode, func(tx *gorm.DB) error {
		inUseError := apperror.PhoneInUse.Errorf("phone belongs to another account")
		if err := s.Auth.CheckPhoneNotSuspended(tx, phone); apperror.HasCode(err, apperror.AccountSuspended) {
			return inUseError
		} else if err != nil {
			return err
		}
		if err := tx.Model(user).Update("phone", phone).Error; database.IsViolation(err, "users_phone_key") {
			return inUseError
		} else if err != nil {
			return fmt.Errorf("change phone of userId %s: %w", user.ID, err)
		}
		return s.revokeOtherSessions(tx, caller)
	})
}

func (s *Service) revokeOtherSessions(tx *gorm.DB, caller auth.Caller) error {
	var sessionIDs []uuid.UUID
	if err := tx.Model(&model.Session{}).Where("user_id = ? AND id <> ?", caller.User.ID, caller.SessionID).Pluck("id", &sessionIDs).Error; err != nil {
		return fmt.Errorf("list sessions of userId %s: %w", caller.User.ID, err)
	}
	for _, sessionID := range sessionIDs {
		if err := s.Auth.RevokeSession(tx, caller.User.ID, sessionID); err != nil {
			return err
		}
	}
	return nil
}

func newPhoneChangeSubject(userID uuid.UUID, phone string) auth.CodeSubject {
	return auth.CodeSubject{Purpose: auth.PurposePhoneChange, UserID: userID, Recipient: phone}
}
