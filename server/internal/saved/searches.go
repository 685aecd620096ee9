package saved

import (
	"context"
	"fmt"
	"strconv"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"verandah/server/internal/access"
	"verandah/server/internal/apperror"
	"verandah/server/internal/database"
	"verandah/server/internal/listing"
	"verandah/server/internal/model"
	"verandah/server/internal/notification"
)

const maxSearchCount = 20

// SaveSearch stores filter under searchID. A repeated request returns the stored search.
func (s *Service) SaveSearch(ctx context.Context, userID, searchID uuid.UUID, filter model.SearchFilter) (model.SavedSearch, error) {
	var stored model.SavedSearch
	if err := listing.ValidateFilter(filter); err != nil {
		return stored, err
	}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := access.LockUser(tx, userID); err != nil {
			return err
		}
		search := model.SavedSearch{ID: searchID, UserID: userID, SearchFilter: filter}
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&search).Error; err != nil {
			return err
		}
		if err := tx.Take(&stored, "id = ? AND user_id = ?", searchID, userID).Error; err != nil {
			return database.ReplaceNotFound(err, apperror.Conflict.Errorf("id %s is already in use", searchID))
		}
		return checkLimit(tx.Model(&model.SavedSearch{}), userID, maxSearchCount)
	})
	return stored, err
}

// ListSearches returns all of userID's saved searches, latest first.
func (s *Service) ListSearches(ctx context.Context, userID uuid.UUID) ([]model.SavedSearch, error) {
	var searches []model.SavedSearch
	err := s.DB.WithContext(ctx).Order("created_at DESC").Find(&searches, "user_id = ?", userID).Error
	return searches, err
}

// DeleteSearch removes one of userID's saved searches, if it exists.
func (s *Service) DeleteSearch(ctx context.Context, userID, searchID uuid.UUID) error {
	return s.DB.WithContext(ctx).Delete(&model.SavedSearch{}, "id = ? AND user_id = ?", searchID, userID).Error
}

// sendAlerts notifies each user with a matching search that is older than the listing, once for each listing.
func (s *Service) sendAlerts(ctx context.Context, job *river.Job[listing.PublishedArgs]) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var published model.Listing
		if err := tx.Take(&published, "id = ?", job.Args.ListingID).Error; err != nil {
			return database.ReplaceNotFound(err, nil)
		}

		var userIDs []uuid.UUID
		err := tx.Raw(`
			INSERT INTO saved_search_alerts (listing_id, user_id)
			SELECT DISTINCT entry.listing_id, saved_searches.user_id
			FROM search_entries entry JOIN saved_searches ON `+listing.GetStoredFilterCondition("saved_searches")+`
			WHERE entry.listing_id = ? AND saved_searches.created_at <= entry.published_at
			  AND saved_searches.user_id <> ? AND saved_searches.user_id NOT IN (?)
			  AND saved_searches.user_id NOT IN (SELECT id FROM users WHERE suspended_at IS NOT NULL)
			ON CONFLICT DO NOTHING RETURNING user_id`,
			published.ID, published.HostID, access.SelectHiddenUserIDs(published.HostID)).Scan(&userIDs).Error
		if err != nil {
			return fmt.Errorf("match saved searches with listingId %s: %w", published.ID, err)
		}
		return s.Notifications.SendToUsers(tx, userIDs, notification.Notice{
			Type:       "saved_search_matched",
			Parameters: map[string]string{"suburb": published.Suburb, "rentWeekly": strconv.Itoa(published.RentWeekly)},
			Target:     notification.Target{Type: notification.TargetListing, ID: published.ID},
		})
	})
}
