package bond

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"verandah/server/internal/access"
	"verandah/server/internal/model"
)

const maxContactedListingCount = 50

// ContactedListing is the public terms of a listing that a user has asked to inspect or has messaged about.
type ContactedListing struct {
	ID         uuid.UUID
	Title      string
	Suburb     string
	State      model.State
	RentWeekly int
	BondAmount int
}

// ListContactedListings returns the listings that the user can check a receipt against, most recent contact first.
func (s *Service) ListContactedListings(ctx context.Context, userID uuid.UUID) ([]ContactedListing, error) {
	var listings []ContactedListing
	err := selectContactedListings(s.DB.WithContext(ctx), userID).
		Order("contact.contacted_at DESC").Limit(maxContactedListingCount).Find(&listings).Error
	return listings, err
}

func selectContactedListings(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Table("listings").
		Select("listings.id, listings.title, listings.suburb, listings.state, listings.rent_weekly, listings.bond_amount").
		Joins(`JOIN (
			SELECT listing_id, max(created_at) AS contacted_at FROM (
				SELECT listing_id, created_at FROM inspections WHERE seeker_id = ?
				UNION ALL
				SELECT listing_id, created_at FROM threads WHERE initiator_id = ?
			) contacts GROUP BY listing_id
		) contact ON contact.listing_id = listings.id`, userID, userID).
		Where(access.CanSeeListing(userID))
}
