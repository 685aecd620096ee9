package inspection

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"verandah/server/internal/access"
	"verandah/server/internal/apperror"
	"verandah/server/internal/database"
	"verandah/server/internal/event"
	"verandah/server/internal/model"
)

// Schedule is a listing's slots that have not ended, with their active inspections.
type Schedule struct {
	Listing     *model.Listing
	Slots       []model.InspectionSlot
	Inspections []Detail
}

// ListOpenSlots returns the slots that a seeker can request, earliest first.
func (s *Service) ListOpenSlots(ctx context.Context, viewerID, listingID uuid.UUID) ([]model.InspectionSlot, error) {
	db := s.DB.WithContext(ctx)
	if _, err := access.GetVisibleListing(db, viewerID, listingID); err != nil {
		return nil, err
	}
	var slots []model.InspectionSlot
	if err := s.selectOpenSlots(db, listingID).Order("starts_at").Find(&slots).Error; err != nil {
		return nil, fmt.Errorf("read open slots of listingId %s: %w", listingID, err)
	}
	return slots, nil
}

// GetSchedule returns the schedule of one of hostID's listings.
func (s *Service) GetSchedule(ctx context.Context, hostID, listingID uuid.UUID) (*Schedule, error) {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	listing, err := getOwnListing(db, hostID, listingID)
	if err != nil {
		return nil, err
	}
	schedule := &Schedule{Listing: listing}
	if err := selectSlots(db, listingID).Order("starts_at").Find(&schedule.Slots, "ends_at > ?", now).Error; err != nil {
		return nil, fmt.Errorf("read slots of listingId %s: %w", listingID, err)
	}
	schedule.Inspections, err = findDetails(db,
		selectForViewer(db, hostID).Where(isActiveSQL).Where("inspections.listing_id = ? AND slots.ends_at > ?", listingID, now))
	return schedule, err
}

// RemoveSlot removes a slot that has not started and cancels its inspections. Repeating it changes nothing.
func (s *Service) RemoveSlot(ctx context.Context, hostID, slotID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var slot model.InspectionSlot
		if err := tx.Take(&slot, "id = ? AND listing_id IN (SELECT id FROM listings WHERE host_id = ?)", slotID, hostID).Error; err != nil {
			return database.ReplaceNotFound(err, apperror.NotFound.Errorf("slotId %s is not one of the caller's slots", slotID))
		}
		if slot.RemovedAt != nil {
			return nil
		}
		if !slot.StartsAt.After(s.Clock.Now()) {
			return newStartedError(slotID)
		}

		err := s.cancelAll(tx, cancellation{
			listings:     gorm.Expr("id = ?", slot.ListingID),
			inspections:  gorm.Expr("inspections.slot_id = ?", slotID),
			reason:       model.InspectionByHost,
			silentUserID: hostID,
		})
		if err != nil {
			return err
		}
		if err := tx.Model(&slot).Update("removed_at", s.Clock.Now()).Error; err != nil {
			return fmt.Errorf("remove slotId %s: %w", slotID, err)
		}
		return event.PublishChange(tx, resourceName, hostID)
	})
}

func selectSlots(db *gorm.DB, listingID uuid.UUID) *gorm.DB {
	return db.Model(&model.InspectionSlot{}).Where("listing_id = ? AND removed_at IS NULL", listingID)
}

func (s *Service) selectOpenSlots(db *gorm.DB, listingID uuid.UUID) *gorm.DB {
	return selectSlots(db, listingID).Where("starts_at > ?", s.Clock.Now()).
		Where("EXISTS (SELECT FROM listings WHERE id = ? AND status = 'live')", listingID).
		Where("NOT EXISTS (SELECT FROM inspections WHERE slot_id = inspection_slots.id AND status IN ('accepted', 'confirmed'))")
}

func getOwnListing(db *gorm.DB, hostID, listingID uuid.UUID) (*model.Listing, error) {
	var listing model.Listing
	if err := db.Take(&listing, "id = ? AND host_id = ? AND status <> 'removed'", listingID, hostID).Error; err != nil {
		return nil, database.ReplaceNotFound(err, apperror.ListingNotFound.Errorf("listingId %s is not one of the caller's listings", listingID))
	}
	return &listing, nil
}
