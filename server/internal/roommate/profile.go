package roommate

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"verandah/server/internal/access"
	"verandah/server/internal/apperror"
	"verandah/server/internal/event"
	"verandah/server/internal/geography"
	"verandah/server/internal/model"
)

// GetProfile returns userID's own profile, or nil if there is none.
func (s *Service) GetProfile(ctx context.Context, userID uuid.UUID) (*model.RoommateProfile, error) {
	var profiles []model.RoommateProfile
	if err := s.DB.WithContext(ctx).Find(&profiles, "user_id = ?", userID).Error; err != nil {
		return nil, fmt.Errorf("read roommate profile of userId %s: %w", userID, err)
	}
	if len(profiles) == 0 {
		return nil, nil
	}
	return &profiles[0], nil
}

// SaveProfile creates or replaces user's profile. A hidden profile needs no verified ID.
func (s *Service) SaveProfile(ctx context.Context, user *model.User, profile model.RoommateProfile) (*model.RoommateProfile, error) {
	if profile.Visible {
		if err := access.RequireVerifiedID(user); err != nil {
			return nil, err
		}
	}
	for _, suburbID := range profile.SuburbIDs {
		if _, isFound := geography.FindSuburb(int(suburbID)); !isFound {
			return nil, apperror.NewValidationError(apperror.FieldError{Field: "suburbIds", Code: apperror.FieldInvalid})
		}
	}
	profile.UserID = user.ID
	profile.SuburbIDs = removeDuplicates(profile.SuburbIDs)
	profile.Languages = removeDuplicates(profile.Languages)
	profile.Lifestyle = removeDuplicates(profile.Lifestyle)
	profile.SavedAt = s.Clock.Now()

	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&profile).Error; err != nil {
			return fmt.Errorf("save roommate profile of userId %s: %w", user.ID, err)
		}
		if err := refreshSuburbEntries(tx, user.ID); err != nil {
			return err
		}
		return publishProfileChange(tx, user.ID)
	})
	return &profile, err
}

func refreshSuburbEntries(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Exec("DELETE FROM roommate_suburb_entries WHERE user_id = ?", userID).Error; err != nil {
		return fmt.Errorf("delete suburb entries of userId %s: %w", userID, err)
	}
	err := tx.Exec(`
		INSERT INTO roommate_suburb_entries (user_id, suburb_id, saved_at)
		SELECT user_id, unnest(suburb_ids), saved_at FROM roommate_profiles WHERE user_id = ? AND visible`, userID).Error
	if err != nil {
		return fmt.Errorf("insert suburb entries of userId %s: %w", userID, err)
	}
	return nil
}

// publishProfileChange also reaches the user's groups, whose combined budget and common suburbs follow the profile.
func publishProfileChange(tx *gorm.DB, userID uuid.UUID) error {
	var memberIDs []uuid.UUID
	err := tx.Model(&model.GroupMember{}).Where("group_id IN (?)", selectGroupIDs(userID)).Distinct().Pluck("user_id", &memberIDs).Error
	if err != nil {
		return fmt.Errorf("list members of the groups of userId %s: %w", userID, err)
	}
	if err := event.PublishChange(tx, groupsResource, memberIDs...); err != nil {
		return err
	}
	return event.PublishChange(tx, roommatesResource, userID)
}

// removeDuplicates keeps the first of equal elements. The result is never nil, which would be stored as NULL.
func removeDuplicates[Element comparable](elements []Element) []Element {
	distinct := []Element{}
	for _, element := range elements {
		if !slices.Contains(distinct, element) {
			distinct = append(distinct, element)
		}
	}
	return distinct
}
