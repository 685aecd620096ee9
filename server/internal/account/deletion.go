package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"verandah/server/internal/access"
	"verandah/server/internal/model"
	"verandah/server/internal/ratelimit"
)

// DeleteAccount removes a user and everything that identifies them, except reports' evidence and,
// for a suspended user, an HMAC of the phone. Foreign keys remove the rows that need no other step.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := access.LockUser(tx, userID)
		if err != nil {
			return err
		}
		if user.SuspendedAt != nil {
			if err := tx.Create(&model.SuspendedPhone{PhoneHMAC: s.Auth.GetPhoneHMAC(user.Phone)}).Error; err != nil {
				return fmt.Errorf("keep suspension of userId %s: %w", userID, err)
			}
		}

		for _, runStep := range []func(*gorm.DB, uuid.UUID) error{
			s.Inspections.CancelForUser,
			s.Roommates.LeaveAllGroups,
			s.Chat.AnonymizeUserMessages,
			s.Media.DeleteUserMedia,
			s.Auth.RevokeSessions,
			ratelimit.DeleteUserCounters,
		} {
			if err := runStep(tx, userID); err != nil {
				return err
			}
		}
		return tx.Delete(user).Error
	})
}
