package listing

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"verandah/server/internal/access"
	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
	"verandah/server/internal/notification"
)

// listingChange modifies a locked listing.
type listingChange func(tx *gorm.DB, listing *model.Listing) error

// PublishListing submits a draft, or resumes a paused or filled listing.
func (s *Service) PublishListing(ctx context.Context, hostID, listingID uuid.UUID) (*HostListing, error) {
	return s.changeOwnListing(ctx, hostID, listingID, func(tx *gorm.DB, listing *model.Listing) error {
		switch listing.Status {
		case model.ListingLive, model.ListingPending:
			return nil
		case model.ListingFilled:
			// A room that is offered again counts as new.
			listing.PublishedAt = nil
		}
		return s.submitListing(tx, listing)
	})
}

// PauseListing takes a live listing out of search. Its inspections stand.
func (s *Service) PauseListing(ctx context.Context, hostID, listingID uuid.UUID) (*HostListing, error) {
	return s.changeOwnListing(ctx, hostID, listingID, func(_ *gorm.DB, listing *model.Listing) error {
		return setStatus(listing, model.ListingPaused, model.ListingLive)
	})
}

// FillListing marks a listing as filled, cancels its inspections and notifies everyone who enquired.
func (s *Service) FillListing(ctx context.Context, hostID, listingID uuid.UUID) (*HostListing, error) {
	return s.changeOwnListing(ctx, hostID, listingID, func(tx *gorm.DB, listing *model.Listing) error {
		if listing.Status == model.ListingFilled {
			return nil
		}
		if err := setStatus(listing, model.ListingFilled, model.ListingLive, model.ListingPaused); err != nil {
			return err
		}
		if err := s.Inspections.CancelForListing(tx, listing.ID); err != nil {
			return err
		}

		var waitingUserIDs []uuid.UUID
		err := tx.Raw(`SELECT user_id FROM (
				SELECT initiator_id AS user_id FROM threads WHERE listing_id = ? AND initiator_id IS NOT NULL AND last_sequence > 0
				UNION SELECT seeker_id FROM inspections WHERE listing_id = ?
			) waiting WHERE user_id NOT IN (?)`, listing.ID, listing.ID, access.SelectHiddenUserIDs(hostID)).Scan(&waitingUserIDs).Error
		if err != nil {
			return fmt.Errorf("read enquirers of listingId %s: %w", listing.ID, err)
		}
		return s.Notifications.SendToUsers(tx, waitingUserIDs, newNotice("listing_filled", listing, notification.TargetListing))
	})
}

// ConfirmAvailability answers "Still available?". Like every change by the host, it restarts the inactivity period.
func (s *Service) ConfirmAvailability(ctx context.Context, hostID, listingID uuid.UUID) (*HostListing, error) {
	return s.changeOwnListing(ctx, hostID, listingID, func(*gorm.DB, *model.Listing) error { return nil })
}

// RemoveOwnListing is RemoveListing for the listing's host.
func (s *Service) RemoveOwnListing(ctx context.Context, hostID, listingID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		listing, err := lockListing(tx, listingID)
		if err != nil {
			return err
		}
		if listing.HostID != hostID {
			return newNotFoundError(listingID)
		}
		return s.RemoveListing(tx, listingID)
	})
}

// RemoveListing ends a listing for good: it cancels the inspections and deletes the address, photos and video.
// The title, suburb and rent stay, so that threads and past inspections can still name it.
func (s *Service) RemoveListing(tx *gorm.DB, listingID uuid.UUID) error {
	listing, err := lockListing(tx, listingID)
	if err != nil || listing.Status == model.ListingRemoved {
		return err
	}
	if err := s.Inspections.CancelForListing(tx, listing.ID); err != nil {
		return err
	}
	if err := s.Media.Detach(tx, listing.GetPhotoKeys()...); err != nil {
		return err
	}
	if err := s.replaceVideo(tx, listing, Edit{}, false); err != nil {
		return err
	}
	if err := withdrawReview(tx, listing.ID); err != nil {
		return err
	}
	listing.Status, listing.Photos = model.ListingRemoved, pq.StringArray{}
	listing.AddressLine, listing.Lat, listing.Lng = "", 0, 0
	return saveListing(tx, listing)
}

func (s *Service) changeOwnListing(ctx context.Context, hostID, listingID uuid.UUID, change listingChange) (*HostListing, error) {
	var changed *HostListing
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		changed, err = s.applyHostChange(tx, hostID, listingID, change)
		return err
	})
	return changed, err
}

func (s *Service) applyHostChange(tx *gorm.DB, hostID, listingID uuid.UUID, change listingChange) (*HostListing, error) {
	listing, err := lockOwnListing(tx, hostID, listingID)
	if err != nil {
		return nil, err
	}
	if err := change(tx, listing); err != nil {
		return nil, err
	}
	now := s.Clock.Now()
	listing.UpdatedAt, listing.HostActiveAt, listing.AvailabilityAskedAt = now, now, nil
	if err := saveListing(tx, listing); err != nil {
		return nil, err
	}
	return findHostListing(tx, hostID, listingID)
}

// setStatus also accepts a listing that already has status, so that a repeated request succeeds.
func setStatus(listing *model.Listing, status model.ListingStatus, allowedStatuses ...model.ListingStatus) error {
	if listing.Status != status && !slices.Contains(allowedStatuses, listing.Status) {
		return apperror.ListingStatusConflict.Errorf("status is %s, expected one of %v", listing.Status, allowedStatuses)
	}
	listing.Status = status
	return nil
}
