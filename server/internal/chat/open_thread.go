package chat

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"verandah/server/internal/access"
	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
	"verandah/server/internal/ratelimit"
)

// OpenListingThread returns the thread between a listing's host and a seeker, and creates it if needed.
// A seeker passes no seekerID. The host names a seeker who has requested an inspection.
func (s *Service) OpenListingThread(ctx context.Context, callerID, listingID uuid.UUID, seekerID *uuid.UUID) (Thread, error) {
	db := s.DB.WithContext(ctx)
	listing, err := access.GetVisibleListing(db, callerID, listingID)
	if err != nil {
		return Thread{}, err
	}
	if listing.HostID != callerID {
		seekerID = &callerID
	} else if err := requireInspectionSeeker(db, listingID, seekerID); err != nil {
		return Thread{}, err
	}

	thread := model.Thread{Type: model.ThreadListing, ListingID: &listingID, InitiatorID: seekerID, RecipientID: &listing.HostID}
	return s.openThread(ctx, callerID, thread, gorm.Expr("listing_id = ? AND initiator_id = ?", listingID, *seekerID))
}

// OpenRoommateThread returns the direct thread of two different users, and creates it if needed.
// The caller has checked that callerID may contact otherUserID.
func (s *Service) OpenRoommateThread(ctx context.Context, callerID, otherUserID uuid.UUID) (Thread, error) {
	thread := model.Thread{Type: model.ThreadRoommate, InitiatorID: &callerID, RecipientID: &otherUserID}
	return s.openThread(ctx, callerID, thread, gorm.Expr(
		"type = 'roommate' AND (initiator_id, recipient_id) IN ((?, ?), (?, ?))", callerID, otherUserID, otherUserID, callerID))
}

// openThread inserts thread unless a unique index already holds the one that isSameThread selects.
func (s *Service) openThread(ctx context.Context, callerID uuid.UUID, thread model.Thread, isSameThread clause.Expr) (Thread, error) {
	thread.LastMessageAt = s.Clock.Now()
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		hasBlock, err := access.HasBlockBetween(tx, *thread.InitiatorID, *thread.RecipientID)
		if err != nil {
			return err
		}
		if hasBlock {
			return apperror.ThreadNotFound.Errorf("the thread is hidden from the caller")
		}

		insertion := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&thread)
		if insertion.Error != nil {
			return fmt.Errorf("create thread of type %s: %w", thread.Type, insertion.Error)
		}
		if insertion.RowsAffected == 0 {
			thread = model.Thread{}
			return tx.Where(isSameThread).Take(&thread).Error
		}
		if err := insertMembers(tx, thread, *thread.InitiatorID, *thread.RecipientID); err != nil {
			return err
		}
		return ratelimit.Consume(tx, ratelimit.Counter{Key: "threads:" + callerID.String(), Limit: s.Limits.ThreadsPerDay, Window: 24 * time.Hour})
	})
	if err != nil {
		return Thread{}, err
	}
	return s.GetThread(ctx, callerID, thread.ID)
}

func requireInspectionSeeker(db *gorm.DB, listingID uuid.UUID, seekerID *uuid.UUID) error {
	if seekerID == nil {
		return apperror.OwnListingThread.Errorf("the caller hosts listingId %s and gave no seekerId", listingID)
	}
	var inspectionCount int64
	err := db.Model(&model.Inspection{}).Where("listing_id = ? AND seeker_id = ?", listingID, *seekerID).Count(&inspectionCount).Error
	if err != nil {
		return fmt.Errorf("count inspections of listingId %s: %w", listingID, err)
	}
	if inspectionCount == 0 {
		return apperror.ThreadNotFound.Errorf("seekerId %s has no inspection of listingId %s", *seekerID, listingID)
	}
	return nil
}
