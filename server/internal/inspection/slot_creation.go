package inspection

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"verandah/server/internal/apperror"
	"verandah/server/internal/database"
	"verandah/server/internal/event"
	"verandah/server/internal/geography"
	"verandah/server/internal/model"
)

const (
	maxFutureSlotCount = 100
	maxLeadDayCount    = 90
	localTimeLayout    = "2006-01-02 15:04"
)

// SlotCreation is a set of slots on one day, in the listing's time zone.
type SlotCreation struct {
	Date     time.Time
	Duration time.Duration
	Starts   []SlotStart
}

// SlotStart is a client-generated ID and a local time, HH:MM.
type SlotStart struct {
	ID   uuid.UUID
	Time string
}

// CreateSlots adds all of creation's slots or none, and returns the schedule. A slot that already exists is left as it is.
func (s *Service) CreateSlots(ctx context.Context, hostID, listingID uuid.UUID, creation SlotCreation) (*Schedule, error) {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		listing, err := getOwnListing(tx.Clauses(database.ForUpdate), hostID, listingID)
		if err != nil {
			return err
		}
		if listing.Status == model.ListingDraft || listing.Status == model.ListingFilled {
			return apperror.ListingStatusConflict.Errorf("status is %s, expected pending, live or paused", listing.Status)
		}

		newStarts, err := excludeStoredSlots(tx, listingID, creation.Starts)
		if err != nil {
			return err
		}
		if err := s.checkSlotCount(tx, listingID, len(newStarts)); err != nil {
			return err
		}
		for _, start := range newStarts {
			if err := s.insertSlot(tx, listing, creation, start); err != nil {
				return err
			}
		}
		return event.PublishChange(tx, resourceName, hostID)
	})
	if err != nil {
		return nil, err
	}
	return s.GetSchedule(ctx, hostID, listingID)
}

func excludeStoredSlots(tx *gorm.DB, listingID uuid.UUID, starts []SlotStart) ([]SlotStart, error) {
	var requestedIDs, storedIDs []uuid.UUID
	for _, start := range starts {
		requestedIDs = append(requestedIDs, start.ID)
	}
	if err := tx.Model(&model.InspectionSlot{}).Where("listing_id = ? AND id IN ?", listingID, requestedIDs).Pluck("id", &storedIDs).Error; err != nil {
		return nil, fmt.Errorf("read slots of listingId %s: %w", listingID, err)
	}
	return slices.DeleteFunc(slices.Clone(starts), func(start SlotStart) bool { return slices.Contains(storedIDs, start.ID) }), nil
}

func (s *Service) checkSlotCount(tx *gorm.DB, listingID uuid.UUID, addedCount int) error {
	var storedCount int64
	if err := selectSlots(tx, listingID).Where("starts_at > ?", s.Clock.Now()).Count(&storedCount).Error; err != nil {
		return fmt.Errorf("count slots of listingId %s: %w", listingID, err)
	}
	if slotCount := int(storedCount) + addedCount; slotCount > maxFutureSlotCount {
		return apperror.SlotLimitReached.Errorf("future slot count %d exceeds %d", slotCount, maxFutureSlotCount).
			WithParameters(apperror.Parameters{"maximum": maxFutureSlotCount})
	}
	return nil
}

func (s *Service) insertSlot(tx *gorm.DB, listing *model.Listing, creation SlotCreation, start SlotStart) error {
	localTime, timeZone := creation.Date.Format(time.DateOnly)+" "+start.Time, geography.GetListingTimeZone(listing)
	newTimeError := func(code apperror.Code, cause string) error {
		return code.Errorf("time %s in %s %s", localTime, timeZone, cause).WithParameters(apperror.Parameters{"time": start.Time})
	}

	startsAt, err := time.ParseInLocation(localTimeLayout, localTime, timeZone)
	switch now := s.Clock.Now(); {
	case err != nil:
		return newTimeError(apperror.ValidationFailed, "is not a local time")
	case !startsAt.After(now):
		return newTimeError(apperror.SlotInPast, "has passed")
	case startsAt.After(now.AddDate(0, 0, maxLeadDayCount)):
		return apperror.SlotTooFarAhead.Errorf("time %s is more than %d days ahead", localTime, maxLeadDayCount).
			WithParameters(apperror.Parameters{"maximum": maxLeadDayCount})
	// Parsing shifts a time that daylight saving skips, and reports no error.
	case startsAt.Format(localTimeLayout) != localTime:
		return newTimeError(apperror.SlotTimeSkipped, "is skipped by daylight saving")
	}

	slot := &model.InspectionSlot{ID: start.ID, ListingID: listing.ID, StartsAt: startsAt, EndsAt: startsAt.Add(creation.Duration)}
	switch err := tx.Create(slot).Error; {
	case database.IsViolation(err, "inspection_slots_no_overlap"):
		return newTimeError(apperror.SlotOverlap, "overlaps another slot")
	case database.IsViolation(err, "inspection_slots_pkey"):
		return newIDInUseError(start.ID)
	case err != nil:
		return fmt.Errorf("insert slotId %s: %w", start.ID, err)
	}
	return nil
}
