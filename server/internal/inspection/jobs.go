package inspection

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"verandah/server/internal/model"
)

const completionDelay = 2 * time.Hour

// reminderLeadTimes is in chronological order.
var reminderLeadTimes = []time.Duration{24 * time.Hour, 2 * time.Hour}

// getNextReminderTime returns nil when no reminder remains after now.
func getNextReminderTime(startsAt, now time.Time) *time.Time {
	for _, leadTime := range reminderLeadTimes {
		if reminderTime := startsAt.Add(-leadTime); reminderTime.After(now) {
			return &reminderTime
		}
	}
	return nil
}

func (s *Service) advanceInspections(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	return errors.Join(
		processDue(db, gorm.Expr("inspections.status IN ('requested', 'accepted') AND slots.starts_at <= ?", now), s.expireRequest),
		processDue(db, gorm.Expr("inspections.status = 'confirmed' AND slots.ends_at <= ?", now.Add(-completionDelay)), s.completeInspection),
		processDue(db, gorm.Expr("inspections.next_reminder_at <= ? AND slots.starts_at > ?", now, now), s.sendReminder),
	)
}

// processDue runs work on each inspection that still meets isDue once its listing is locked, in its own transaction.
func processDue(db *gorm.DB, isDue clause.Expr, work func(*gorm.DB, *Detail) error) error {
	var candidates []Detail
	if err := selectDetails(db).Where(isDue).Find(&candidates).Error; err != nil {
		return fmt.Errorf("read due inspections: %w", err)
	}

	var failures []error
	for _, candidate := range candidates {
		failures = append(failures, db.Transaction(func(tx *gorm.DB) error {
			if err := lockListing(tx, candidate.ListingID); err != nil {
				return err
			}
			details, err := findDetails(tx, selectDetails(tx).Where(isDue).Where("inspections.id = ?", candidate.ID))
			if err != nil || len(details) == 0 {
				return err
			}
			return work(tx, &details[0])
		}))
	}
	return errors.Join(failures...)
}

// expireRequest notifies the host only of an inspection that they had accepted.
func (s *Service) expireRequest(tx *gorm.DB, detail *Detail) error {
	request := cancellation{reason: model.InspectionExpired}
	if detail.Status == model.InspectionRequested {
		request.silentUserID = detail.HostID
	}
	return s.cancelAndNotify(tx, detail, request)
}

func (s *Service) completeInspection(tx *gorm.DB, detail *Detail) error {
	return s.updateStatus(tx, detail, model.InspectionCompleted, "")
}

// sendReminder tells both parties of a confirmed inspection, and asks the seeker to confirm an accepted one.
func (s *Service) sendReminder(tx *gorm.DB, detail *Detail) error {
	nextReminderTime := getNextReminderTime(detail.StartsAt, s.Clock.Now())
	if err := tx.Model(&model.Inspection{}).Where("id = ?", detail.ID).Update("next_reminder_at", nextReminderTime).Error; err != nil {
		return fmt.Errorf("schedule reminder of inspectionId %s: %w", detail.ID, err)
	}
	if detail.Status == model.InspectionAccepted {
		return s.notifyParties(tx, detail, "inspection_unconfirmed", detail.SeekerID)
	}
	return s.notifyParties(tx, detail, "inspection_reminder", detail.getPartyIDs()...)
}
