package listing

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"gorm.io/gorm"

	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
	"verandah/server/internal/notification"
)

type approvalArgs struct {
	ListingID uuid.UUID `json:"listingId"`
}

func (approvalArgs) Kind() string { return "approve_listing" }

// PublishedArgs is the job that follows a listing going live. Package saved works it.
type PublishedArgs struct {
	ListingID uuid.UUID `json:"listingId"`
}

// Kind implements river.JobArgs.
func (PublishedArgs) Kind() string { return "listing_published" }

// prepareForDisplay checks a listing that others can see and sets its approximate location.
func prepareForDisplay(tx *gorm.DB, listing *model.Listing) error {
	if err := checkListing(tx, listing); err != nil {
		return err
	}
	centre, err := getApproximateLocation(tx, listing.HostID, getPin(listing))
	listing.ApproximateLat, listing.ApproximateLng = centre.Lat, centre.Lng
	return err
}

// submitListing makes a listing pending and queues its background checks, which replace any earlier review.
func (s *Service) submitListing(tx *gorm.DB, listing *model.Listing) error {
	if err := prepareForDisplay(tx, listing); err != nil {
		return err
	}
	if err := withdrawReview(tx, listing.ID); err != nil {
		return err
	}
	listing.Status = model.ListingPending
	return s.Jobs.Enqueue(tx, approvalArgs{ListingID: listing.ID})
}

func (s *Service) workApproval(ctx context.Context, job *river.Job[approvalArgs]) error {
	awaitsChecks := gorm.Expr("id = ? AND status = 'pending' AND NOT "+isInReviewSQL, job.Args.ListingID)
	return s.changeEachListing(ctx, awaitsChecks, func(tx *gorm.DB, listing *model.Listing) error {
		evidence, err := findFakeListingEvidence(tx, listing)
		if err != nil {
			return err
		}
		if len(evidence.CopiedPhotos) == 0 && evidence.LowRent == nil {
			return s.makeLive(tx, listing)
		}
		if err := tx.Create(&model.ListingReview{ListingID: listing.ID, Status: model.ListingReviewPending, Evidence: evidence}).Error; err != nil {
			return fmt.Errorf("create review of listingId %s: %w", listing.ID, err)
		}
		if err := s.Notifications.Send(tx, newNotice("listing_in_review", listing, notification.TargetHostListing)); err != nil {
			return err
		}
		return saveListing(tx, listing)
	})
}

func (s *Service) makeLive(tx *gorm.DB, listing *model.Listing) error {
	if err := s.RefreshCommutes(tx, listing); err != nil {
		return err
	}
	listing.Status, listing.ClearedPhotos, listing.ClearedRentWeekly = model.ListingLive, listing.Photos, listing.RentWeekly
	if listing.PublishedAt == nil {
		listing.PublishedAt = new(s.Clock.Now())
	}
	if err := saveListing(tx, listing); err != nil {
		return err
	}
	return s.Jobs.Enqueue(tx, PublishedArgs{ListingID: listing.ID})
}

// DecideReview records a moderator's decision on a pending review: the listing goes live or is removed.
func (s *Service) DecideReview(tx *gorm.DB, review *model.ListingReview, isApproved bool) error {
	listing, err := lockListing(tx, review.ListingID)
	if err != nil {
		return err
	}
	status := model.ListingReviewRejected
	if isApproved {
		status = model.ListingReviewApproved
	}
	if err := decidePending(tx, review, review.ID, string(status)); err != nil {
		return err
	}
	if isApproved {
		return s.makeLive(tx, listing)
	}
	return s.RemoveListing(tx, listing.ID)
}

// decidePending sets the status of row, a review or a video, unless it is no longer pending.
func decidePending(tx *gorm.DB, row any, id uuid.UUID, status string) error {
	result := tx.Model(row).Where("status = 'pending'").Update("status", status)
	if result.Error != nil {
		return fmt.Errorf("set status %s for id %s: %w", status, id, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.Conflict.Errorf("id %s was already decided, withdrawn or replaced", id)
	}
	return nil
}

func withdrawReview(tx *gorm.DB, listingID uuid.UUID) error {
	if err := tx.Delete(&model.ListingReview{}, "listing_id = ? AND status = ?", listingID, model.ListingReviewPending).Error; err != nil {
		return fmt.Errorf("withdraw review of listingId %s: %w", listingID, err)
	}
	return nil
}
