package inspection

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"verandah/server/internal/event"
	"verandah/server/internal/model"
)

// cancellation describes the inspections that another change cancels.
type cancellation struct {
	// listings selects the rows to lock. It covers each listing on which a matching request could be in progress.
	listings    clause.Expr
	inspections clause.Expr
	reason      model.InspectionReason
	// silentUserID receives no notification.
	silentUserID uuid.UUID
}

// CancelForListing cancels a listing's inspections that have not started, and notifies their seekers.
func (s *Service) CancelForListing(tx *gorm.DB, listingID uuid.UUID) error {
	var listing model.Listing
	if err := tx.Select("host_id").Take(&listing, "id = ?", listingID).Error; err != nil {
		return fmt.Errorf("read host of listingId %s: %w", listingID, err)
	}
	return s.cancelAll(tx, cancellation{
		listings:     gorm.Expr("id = ?", listingID),
		inspections:  gorm.Expr("inspections.listing_id = ?", listingID),
		reason:       model.InspectionListingClosed,
		silentUserID: listing.HostID,
	})
}

// CancelForUser cancels userID's inspections that have not started, and notifies the other parties.
func (s *Service) CancelForUser(tx *gorm.DB, userID uuid.UUID) error {
	return s.cancelAll(tx, cancellation{
		listings: gorm.Expr("host_id = ? OR id = ANY(ARRAY(SELECT listing_id FROM inspections WHERE seeker_id = ? AND "+isActiveSQL+"))",
			userID, userID),
		inspections:  hasParty(userID),
		reason:       model.InspectionMemberUnavailable,
		silentUserID: userID,
	})
}

// CancelBetweenUsers cancels two users' inspections that have not started, and notifies both.
func (s *Service) CancelBetweenUsers(tx *gorm.DB, firstUserID, secondUserID uuid.UUID) error {
	userIDs := []uuid.UUID{firstUserID, secondUserID}
	return s.cancelAll(tx, cancellation{
		listings:    gorm.Expr("host_id IN ?", userIDs),
		inspections: gorm.Expr("inspections.seeker_id IN ? AND listings.host_id IN ?", userIDs, userIDs),
		reason:      model.InspectionMemberUnavailable,
	})
}

// cancelAll leaves a started inspection to complete: a host may fill the room while its seeker is there.
// It still tells both apps, because the caller's change can hide that inspection's address.
func (s *Service) cancelAll(tx *gorm.DB, request cancellation) error {
	if err := lockListings(tx, request.listings); err != nil {
		return err
	}
	details, err := findDetails(tx, selectDetails(tx).Where(isActiveSQL).Where(request.inspections))
	if err != nil {
		return err
	}
	for _, detail := range details {
		if detail.StartsAt.After(s.Clock.Now()) {
			err = s.cancelAndNotify(tx, &detail, request)
		} else {
			err = event.PublishChange(tx, resourceName, detail.getPartyIDs()...)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) cancelAndNotify(tx *gorm.DB, detail *Detail, request cancellation) error {
	if err := s.updateStatus(tx, detail, model.InspectionCancelled, request.reason); err != nil {
		return err
	}
	recipientIDs := slices.DeleteFunc(detail.getPartyIDs(), func(userID uuid.UUID) bool { return userID == request.silentUserID })
	return s.notifyParties(tx, detail, "inspection_cancelled", recipientIDs...)
}
