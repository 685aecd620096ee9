package inspection

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// CancelForListing cancels a listing's active inspections.
func (s *Service) CancelForListing(tx *gorm.DB, listingID uuid.UUID) error {
	return s.cancelWhere(tx, gorm.Expr("listings.id = ?", listingID))
}

// CancelForUser cancels the active inspections in which userID is the seeker or the host.
func (s *Service) CancelForUser(tx *gorm.DB, userID uuid.UUID) error {
	return s.cancelWhere(tx, gorm.Expr("? IN (inspections.seeker_id, listings.host_id)", userID))
}

// CancelBetweenUsers cancels the active inspections between two users.
func (s *Service) CancelBetweenUsers(tx *gorm.DB, firstUserID, secondUserID uuid.UUID) error {
	userIDs := []uuid.UUID{firstUserID, secondUserID}
	return s.cancelWhere(tx, gorm.Expr("inspections.seeker_id IN ? AND listings.host_id IN ?", userIDs, userIDs))
}

func (s *Service) cancelWhere(tx *gorm.DB, condition clause.Expr) error {
	err := tx.Exec(`UPDATE inspections SET status = 'cancelled' FROM listings
		WHERE listings.id = inspections.listing_id AND inspections.status IN ('requested', 'accepted', 'confirmed') AND (?)`, condition).Error
	if err != nil {
		return fmt.Errorf("cancel inspections: %w", err)
	}
	return nil
}
