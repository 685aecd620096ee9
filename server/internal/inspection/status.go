package inspection

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"verandah/server/internal/access"
	"verandah/server/internal/apperror"
	"verandah/server/internal/event"
	"verandah/server/internal/geography"
	"verandah/server/internal/model"
	"verandah/server/internal/notification"
)

// sourceStatuses maps each status to those from which an inspection can reach it.
var sourceStatuses = map[model.InspectionStatus][]model.InspectionStatus{
	model.InspectionAccepted:  {model.InspectionRequested},
	model.InspectionDeclined:  {model.InspectionRequested},
	model.InspectionConfirmed: {model.InspectionAccepted},
	model.InspectionCancelled: {model.InspectionRequested, model.InspectionAccepted, model.InspectionConfirmed},
	model.InspectionCompleted: {model.InspectionConfirmed},
}

// updateStatus makes one transition and tells both parties' apps.
func (s *Service) updateStatus(tx *gorm.DB, detail *Detail, status model.InspectionStatus, reason model.InspectionReason) error {
	now := s.Clock.Now()
	columns := map[string]any{"status": status, "reason": reason, "next_reminder_at": nil}
	if status == model.InspectionAccepted || status == model.InspectionConfirmed {
		columns["next_reminder_at"] = getNextReminderTime(detail.StartsAt, now)
	}
	if status == model.InspectionConfirmed {
		columns["confirmed_at"] = now
	}

	update := tx.Model(&model.Inspection{}).Where("id = ? AND status IN ?", detail.ID, sourceStatuses[status]).Updates(columns)
	if update.Error != nil {
		return fmt.Errorf("set status %s on inspectionId %s: %w", status, detail.ID, update.Error)
	}
	if update.RowsAffected == 0 {
		return apperror.InspectionStatusConflict.Errorf("status is %s, expected one of %v", detail.Status, sourceStatuses[status])
	}

	if slices.Contains(access.AddressRevealingStatuses, detail.Status) != slices.Contains(access.AddressRevealingStatuses, status) {
		if err := event.PublishChange(tx, "listings", detail.getPartyIDs()...); err != nil {
			return err
		}
	}
	return event.PublishChange(tx, resourceName, detail.getPartyIDs()...)
}

// notifyParties sends a notice that names the suburb and the local time. Its actor is the recipient's other party.
func (s *Service) notifyParties(tx *gorm.DB, detail *Detail, noticeType string, recipientIDs ...uuid.UUID) error {
	target := notification.Target{Type: notification.TargetInspections}
	if noticeType == "inspection_requested" {
		target = notification.Target{Type: notification.TargetSlots, ID: detail.ListingID}
	}
	for _, recipientID := range recipientIDs {
		err := s.Notifications.Send(tx, notification.Notice{
			UserID:  recipientID,
			Type:    noticeType,
			ActorID: new(detail.getOtherPartyID(recipientID)),
			Target:  target,
			Parameters: map[string]string{
				"suburb":                       detail.Listing.Suburb,
				"startsAt":                     detail.StartsAt.UTC().Format(time.RFC3339),
				notification.TimeZoneParameter: geography.GetListingTimeZone(detail.Listing).String(),
			},
		})
		if err != nil {
			return err
		}
	}
	return nil
}
