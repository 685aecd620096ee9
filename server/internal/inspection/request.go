package inspection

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
	"verandah/server/internal/event"
	"verandah/server/internal/model"
	"verandah/server/internal/ratelimit"
)

// RequestInspection requests a slot of a live listing. Repeating inspectionID returns the stored inspection.
func (s *Service) RequestInspection(ctx context.Context, seekerID, inspectionID, slotID uuid.UUID) (*Detail, error) {
	var detail *Detail
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockActiveUser(tx, seekerID); err != nil {
			return err
		}
		var slot model.InspectionSlot
		if err := tx.Take(&slot, "id = ?", slotID).Error; err != nil {
			return database.ReplaceNotFound(err, newSlotUnavailableError(slotID))
		}
		if err := lockListing(tx, slot.ListingID); err != nil {
			return err
		}

		var err error
		if detail, err = getDetail(tx, seekerID, inspectionID); !apperror.HasCode(err, apperror.NotFound) {
			if err == nil && (detail.SeekerID != seekerID || detail.SlotID != slotID) {
				return newIDInUseError(inspectionID)
			}
			return err
		}
		if err := s.checkSlotRequestable(tx, seekerID, &slot); err != nil {
			return err
		}
		detail, err = s.insertRequest(tx, &model.Inspection{
			ID: inspectionID, SlotID: slotID, ListingID: slot.ListingID, SeekerID: seekerID, Status: model.InspectionRequested,
		})
		return err
	})
	return detail, err
}

// lockActiveUser makes a request wait for the seeker's suspension or deletion, which lock the user before any listing.
func lockActiveUser(tx *gorm.DB, userID uuid.UUID) error {
	err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthShare}).Take(&model.User{}, "id = ? AND suspended_at IS NULL", userID).Error
	return database.ReplaceNotFound(err, apperror.Unauthenticated.Errorf("userId %s is suspended or deleted", userID))
}

func (s *Service) checkSlotRequestable(tx *gorm.DB, seekerID uuid.UUID, slot *model.InspectionSlot) error {
	listing, err := access.GetVisibleListing(tx, seekerID, slot.ListingID)
	if err != nil {
		return err
	}
	if listing.HostID == seekerID {
		return apperror.InspectionOwnListing.Errorf("the caller is the host of listingId %s", listing.ID)
	}
	err = s.selectOpenSlots(tx, listing.ID).Take(&model.InspectionSlot{}, "id = ?", slot.ID).Error
	return database.ReplaceNotFound(err, newSlotUnavailableError(slot.ID))
}

func (s *Service) insertRequest(tx *gorm.DB, inspection *model.Inspection) (*Detail, error) {
	switch err := tx.Create(inspection).Error; {
	case database.IsViolation(err, "inspections_one_active_request_key"):
		return nil, apperror.InspectionAlreadyRequested.Errorf("the caller has an active inspection of listingId %s", inspection.ListingID)
	case database.IsViolation(err, "inspections_pkey"):
		return nil, newIDInUseError(inspection.ID)
	case err != nil:
		return nil, fmt.Errorf("insert inspectionId %s: %w", inspection.ID, err)
	}

	counter := ratelimit.Counter{Key: "inspection_requests:" + inspection.SeekerID.String(), Limit: s.Limits.InspectionsPerDay, Window: 24 * time.Hour}
	if err := ratelimit.Consume(tx, counter); err != nil {
		return nil, err
	}
	detail, err := getDetail(tx, inspection.SeekerID, inspection.ID)
	if err != nil {
		return nil, err
	}
	if err := s.notifyParties(tx, detail, "inspection_requested", detail.HostID); err != nil {
		return nil, err
	}
	return detail, event.PublishChange(tx, resourceName, detail.getPartyIDs()...)
}

func newSlotUnavailableError(slotID uuid.UUID) error {
	return apperror.SlotUnavailable.Errorf("slotId %s is missing, past or booked, or its listing is not live", slotID)
}

func newIDInUseError(id uuid.UUID) error {
	return apperror.Conflict.Errorf("id %s belongs to another row", id)
}
