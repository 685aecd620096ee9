package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"verandah/server/internal/model"
)

// Settings is a user's toggles. Every category is on until the user mutes it.
type Settings struct {
	MutedCategories []Category
	IsPushAvailable bool
}

// GetSettings returns userID's settings.
func (s *Service) GetSettings(ctx context.Context, userID uuid.UUID) (Settings, error) {
	settings := Settings{IsPushAvailable: s.PushSender != nil}
	err := s.DB.WithContext(ctx).Model(&model.MutedNotificationCategory{}).Where("user_id = ?", userID).
		Order("category").Pluck("category", &settings.MutedCategories).Error
	if err != nil {
		return Settings{}, fmt.Errorf("read notification settings of userId %s: %w", userID, err)
	}
	return settings, nil
}

// SetCategoryEnabled switches one of userID's categories on or off.
func (s *Service) SetCategoryEnabled(ctx context.Context, userID uuid.UUID, category Category, isEnabled bool) error {
	db := s.DB.WithContext(ctx)
	muted := &model.MutedNotificationCategory{UserID: userID, Category: string(category)}
	if isEnabled {
		return db.Delete(muted).Error
	}
	return db.Clauses(clause.OnConflict{DoNothing: true}).Create(muted).Error
}

// RegisterDeviceToken replaces the token of a session. A phone keeps its token when another user signs in
// on it, so the token is taken from any other session.
func (s *Service) RegisterDeviceToken(ctx context.Context, deviceToken model.DeviceToken) error {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// ON CONFLICT handles one unique key; the lock serialises writers of the other.
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", deviceToken.Token).Error; err != nil {
			return err
		}
		if err := tx.Delete(&model.DeviceToken{}, "token = ? AND session_id <> ?", deviceToken.Token, deviceToken.SessionID).Error; err != nil {
			return err
		}
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&deviceToken).Error
	})
	if err != nil {
		return fmt.Errorf("register device token of sessionId %s: %w", deviceToken.SessionID, err)
	}
	return nil
}
