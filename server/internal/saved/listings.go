package saved

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"verandah/server/internal/access"
	"verandah/server/internal/database"
	"verandah/server/internal/listing"
	"verandah/server/internal/model"
)

const maxListingCount = 200

// Listing is a saved listing's card.
type Listing struct {
	listing.Summary
	SavedAt time.Time
}

// SaveListing saves a listing that userID can see. Saving it again changes nothing.
func (s *Service) SaveListing(ctx context.Context, userID, listingID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := access.LockUser(tx, userID); err != nil {
			return err
		}
		if _, err := access.GetVisibleListing(tx, userID, listingID); err != nil {
			return err
		}
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&model.SavedListing{UserID: userID, ListingID: listingID}).Error; err != nil {
			return err
		}
		return checkLimit(selectVisibleListings(tx, userID), userID, maxListingCount)
	})
}

// UnsaveListing removes a listing from userID's saved listings, if it is there.
func (s *Service) UnsaveListing(ctx context.Context, userID, listingID uuid.UUID) error {
	return s.DB.WithContext(ctx).Delete(&model.SavedListing{}, "user_id = ? AND listing_id = ?", userID, listingID).Error
}

// ListListingIDs returns the IDs of all the listings that ListListings pages through.
func (s *Service) ListListingIDs(ctx context.Context, userID uuid.UUID) ([]uuid.UUID, error) {
	var listingIDs []uuid.UUID
	err := selectVisibleListings(s.DB.WithContext(ctx), userID).Pluck("listings.id", &listingIDs).Error
	return listingIDs, err
}

// ListListings returns userID's saved listings, latest first, with paused and filled ones included.
func (s *Service) ListListings(ctx context.Context, userID, campusID uuid.UUID, request database.PageRequest) (database.Page[Listing], error) {
	query := listing.JoinCommute(selectVisibleListings(s.DB.WithContext(ctx), userID), campusID).
		Select(listing.SummaryColumns + ", saved.created_at AS saved_at")
	order := database.TimeOrder{TimeColumn: "saved.created_at", IDColumn: "saved.listing_id", IsNewestFirst: true}
	return database.FindPage(query, request, order, func(item Listing) database.Cursor { return database.NewTimeCursor(item.SavedAt, item.ID) })
}

func selectVisibleListings(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Table("saved_listings saved").Joins("JOIN listings ON listings.id = saved.listing_id").
		Where("saved.user_id = ?", userID).Where(access.CanSeeListing(userID))
}
