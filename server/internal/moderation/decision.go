package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"verandah/server/internal/access"
	"verandah/server/internal/apperror"
	"verandah/server/internal/database"
	"verandah/server/internal/input"
	"verandah/server/internal/model"
	"verandah/server/internal/notification"
	"verandah/server/internal/verification"
)

// Decision is a moderator's request. ID comes from the app, so that a retry is not a second decision.
type Decision struct {
	ID          uuid.UUID
	ModeratorID uuid.UUID
	Action      model.ModerationAction
	Reason      model.ModerationReason
	Note        string
	// ReportIDs are the reports that the moderator saw. Only a report item uses them.
	ReportIDs []uuid.UUID
}

// DecideItem applies decision to a queue item, notifies those affected and adds it to the audit trail.
func (s *Service) DecideItem(ctx context.Context, kind model.ModerationKind, itemID uuid.UUID, decision Decision) error {
	return s.recordDecision(ctx, decision, func(tx *gorm.DB) (*Item, error) {
		item, err := getItem(tx, decision.ModeratorID, kind, itemID)
		if err != nil {
			return nil, err
		}
		if item.IsOwnReport {
			return nil, apperror.OwnModerationItem.Errorf("itemId %s includes a report by the caller", itemID)
		}
		if err := checkDecision(decision, listOptions(item)); err != nil {
			return nil, err
		}

		if item.SubjectID != nil {
			if _, err := access.LockUser(tx, *item.SubjectID); err != nil {
				return nil, err
			}
		}
		switch kind {
		case model.ModerationIdentity:
			return item, s.decideIdentity(tx, item, decision)
		case model.ModerationVideo:
			return item, s.decideVideo(tx, item, decision)
		case model.ModerationListing:
			return item, s.decideListing(tx, item, decision)
		default:
			return item, s.decideReports(tx, item, decision)
		}
	})
}

// recordDecision runs apply and stores the audit row in one transaction, unless decision is already stored.
func (s *Service) recordDecision(ctx context.Context, decision Decision, apply func(*gorm.DB) (*Item, error)) error {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var storedCount int64
		err := tx.Model(&model.ModerationDecision{}).
			Where("id = ? AND moderator_id = ? AND action = ?", decision.ID, decision.ModeratorID, decision.Action).Count(&storedCount).Error
		if err != nil || storedCount > 0 {
			return err
		}
		item, err := apply(tx)
		if err != nil {
			return err
		}

		row := model.ModerationDecision{
			ID:          decision.ID,
			ModeratorID: &decision.ModeratorID,
			SubjectID:   item.SubjectID,
			Kind:        item.Kind,
			Action:      decision.Action,
			Reason:      decision.Reason,
			Note:        input.TrimText(decision.Note),
		}
		if item.Listing != nil {
			row.ListingID = &item.Listing.ID
		}
		if err := tx.Create(&row).Error; err != nil {
			return fmt.Errorf("store decisionId %s: %w", decision.ID, err)
		}
		return nil
	})
	if apperror.HasCode(err, apperror.Conflict) || database.IsViolation(err, "moderation_decisions_pkey") {
		return apperror.ModerationItemClosed.Errorf("another decision preceded decisionId %s", decision.ID).WithCause(err)
	}
	return err
}

func (s *Service) decideIdentity(tx *gorm.DB, item *Item, decision Decision) error {
	isApproved := decision.Action == model.ActionApprove
	submission, err := s.Verification.DecideIDSubmission(tx, verification.IDDecision{
		SubmissionID: item.ID, ModeratorID: decision.ModeratorID, IsApproved: isApproved, RejectionReason: model.IDRejectionReason(decision.Reason),
	})
	if err != nil {
		return err
	}
	if err := s.Listings.RefreshHostListings(tx, submission.UserID); err != nil {
		return err
	}
	if isApproved {
		return s.notifySubject(tx, "id_approved", item, decision)
	}
	return s.notifySubject(tx, "id_rejected", item, decision)
}

func (s *Service) decideVideo(tx *gorm.DB, item *Item, decision Decision) error {
	isApproved := decision.Action == model.ActionApprove
	if err := s.Listings.DecideVideo(tx, &model.Video{ID: item.ID, ListingID: *item.ListingID}, isApproved); err != nil {
		return err
	}
	if isApproved {
		return s.notifySubject(tx, "video_approved", item, decision)
	}
	return s.notifySubject(tx, "video_rejected", item, decision)
}

func (s *Service) decideListing(tx *gorm.DB, item *Item, decision Decision) error {
	isApproved := decision.Action == model.ActionApprove
	if err := s.Listings.DecideReview(tx, &model.ListingReview{ID: item.ID, ListingID: *item.ListingID}, isApproved); err != nil {
		return err
	}
	if isApproved {
		return s.notifySubject(tx, "listing_approved", item, decision)
	}
	return s.notifySubject(tx, "listing_removed", item, decision)
}

// notifySubject names neither the moderator nor a reporter.
func (s *Service) notifySubject(tx *gorm.DB, noticeType string, item *Item, decision Decision) error {
	if item.SubjectID == nil {
		return nil
	}
	notice := notification.Notice{UserID: *item.SubjectID, Type: noticeType, Parameters: map[string]string{"reason": string(decision.Reason)}}
	if item.Kind == model.ModerationIdentity {
		notice.Target = notification.Target{Type: notification.TargetVerification}
	}
	if item.Listing != nil {
		notice.Parameters["suburb"] = item.Listing.Suburb
		if noticeType != "listing_removed" {
			notice.Target = notification.Target{Type: notification.TargetHostListing, ID: item.Listing.ID}
		}
	}
	return s.Notifications.Send(tx, notice)
}
