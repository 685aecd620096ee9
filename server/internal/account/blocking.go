package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"verandah/server/internal/access"
	"verandah/server/internal/apperror"
	"verandah/server/internal/database"
	"verandah/server/internal/model"
)

// BlockedUser is a user and the time of the caller's block.
type BlockedUser struct {
	model.User
	BlockedAt time.Time
}

// BlockUser hides the two users from each other and cancels their inspections. Repeating it changes nothing.
func (s *Service) BlockUser(ctx context.Context, blockerID, blockedID uuid.UUID) error {
	if blockerID == blockedID {
		return apperror.SelfBlock.Errorf("userId %s is the caller", blockedID)
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := access.LockUsers(tx, blockerID, blockedID); err != nil {
			return err
		}
		insertion := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&model.Block{BlockerID: blockerID, BlockedID: blockedID})
		if database.IsViolation(insertion.Error, "blocks_blocked_id_fkey") {
			return apperror.NotFound.Errorf("userId %s does not exist", blockedID)
		}
		if insertion.Error != nil || insertion.RowsAffected == 0 {
			return insertion.Error
		}
		if err := s.Inspections.CancelBetweenUsers(tx, blockerID, blockedID); err != nil {
			return err
		}
		return s.Chat.PublishVisibilityChange(tx, blockerID, blockedID)
	})
}

// UnblockUser removes blockerID's block, if any. A block in the other direction stays.
func (s *Service) UnblockUser(ctx context.Context, blockerID, blockedID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		deletion := tx.Delete(&model.Block{}, "blocker_id = ? AND blocked_id = ?", blockerID, blockedID)
		if deletion.Error != nil || deletion.RowsAffected == 0 {
			return deletion.Error
		}
		return s.Chat.PublishVisibilityChange(tx, blockerID, blockedID)
	})
}

// ListBlockedUsers returns the users whom blockerID has blocked, most recent first.
func (s *Service) ListBlockedUsers(ctx context.Context, blockerID uuid.UUID, request database.PageRequest) (database.Page[BlockedUser], error) {
	query := s.DB.WithContext(ctx).Table("blocks").Select("users.*, blocks.created_at AS blocked_at").
		Joins("JOIN users ON users.id = blocks.blocked_id").Where("blocks.blocker_id = ?", blockerID)
	order := database.TimeOrder{TimeColumn: "blocks.created_at", IDColumn: "blocks.blocked_id", IsNewestFirst: true}
	page, err := database.FindPage(query, request, order, func(user BlockedUser) database.Cursor {
		return database.NewTimeCursor(user.BlockedAt, user.ID)
	})
	if err != nil {
		return page, fmt.Errorf("list blocks of userId %s: %w", blockerID, err)
	}
	return page, nil
}
