package listing

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"verandah/server/internal/model"
	"verandah/server/internal/notification"
)

const (
	inactivityPeriod = 30 * 24 * time.Hour
	// AvailabilityAnswerPeriod is how long "Still available?" may stay unanswered before the listing pauses.
	AvailabilityAnswerPeriod = 7 * 24 * time.Hour
)

func (s *Service) checkInactiveListings(ctx context.Context) error {
	now := s.Clock.Now()
	unasked := gorm.Expr("status = 'live' AND host_active_at < ? AND availability_asked_at IS NULL", now.Add(-inactivityPeriod))
	unanswered := gorm.Expr("status = 'live' AND availability_asked_at < ?", now.Add(-AvailabilityAnswerPeriod))
	return errors.Join(s.changeEachListing(ctx, unasked, s.escalateInactivity), s.changeEachListing(ctx, unanswered, s.escalateInactivity))
}

// escalateInactivity asks "Still available?", or pauses the listing if that was already asked.
// A message or a new slot from the host counts as activity, like an edit.
func (s *Service) escalateInactivity(tx *gorm.DB, listing *model.Listing) error {
	var lastActiveAt time.Time
	err := tx.Raw(`SELECT greatest(@activeAt,
			(SELECT max(created_at) FROM inspection_slots WHERE listing_id = @listingID),
			(SELECT max(sent_at) FROM messages JOIN threads ON threads.id = messages.thread_id
			 WHERE threads.listing_id = @listingID AND messages.sender_id = @hostID))::timestamptz`,
		map[string]any{"activeAt": listing.HostActiveAt, "listingID": listing.ID, "hostID": listing.HostID}).Row().Scan(&lastActiveAt)
	if err != nil {
		return fmt.Errorf("read host activity of listingId %s: %w", listing.ID, err)
	}

	now := s.Clock.Now()
	switch {
	case now.Sub(lastActiveAt) < inactivityPeriod:
		listing.HostActiveAt, listing.AvailabilityAskedAt = lastActiveAt, nil
	case listing.AvailabilityAskedAt == nil:
		listing.AvailabilityAskedAt = &now
		err = s.Notifications.Send(tx, newNotice("listing_availability_asked", listing, notification.TargetHostListing))
	default:
		listing.Status, listing.AvailabilityAskedAt = model.ListingPaused, nil
		err = s.Notifications.Send(tx, newNotice("listing_paused_inactive", listing, notification.TargetHostListing))
	}
	if err != nil {
		return err
	}
	return saveListing(tx, listing)
}
