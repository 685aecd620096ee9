package verification

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"verandah/server/internal/access"
	"verandah/server/internal/apperror"
	"verandah/server/internal/database"
	"verandah/server/internal/event"
	"verandah/server/internal/model"
)

// ImageDeletionJobName names the scheduled job that deletes ID images after their retention period.
const ImageDeletionJobName = "id_image_deletion"

const (
	imageRetention         = 30 * 24 * time.Hour
	imageDeletionBatchSize = 1000
)

// IDDecision is a moderator's decision. RejectionReason is ignored when IsApproved is true.
type IDDecision struct {
	SubmissionID    uuid.UUID
	ModeratorID     uuid.UUID
	IsApproved      bool
	RejectionReason model.IDRejectionReason
}

// DecideIDSubmission records decision and updates the user's status; approval also applies the submitted name.
// It returns Forbidden for the moderator's own submission and Conflict for a second decision.
func (s *Service) DecideIDSubmission(tx *gorm.DB, decision IDDecision) (model.IDSubmission, error) {
	changes := model.IDSubmission{Status: model.IDStatusVerified, DecidedAt: new(s.Clock.Now())}
	if !decision.IsApproved {
		if !slices.Contains(model.IDRejectionReasons, decision.RejectionReason) {
			return model.IDSubmission{}, apperror.NewValidationError(apperror.FieldError{Field: "reason", Code: apperror.FieldInvalid})
		}
		changes.Status, changes.RejectionReason = model.IDStatusRejected, &decision.RejectionReason
	}

	var submission model.IDSubmission
	if err := tx.Take(&submission, "id = ?", decision.SubmissionID).Error; err != nil {
		return submission, database.ReplaceNotFound(err, apperror.NotFound.Errorf("submission %s does not exist", decision.SubmissionID))
	}
	if submission.UserID == decision.ModeratorID {
		return submission, apperror.Forbidden.Errorf("submission %s is the moderator's own", submission.ID)
	}
	user, err := access.LockUser(tx, submission.UserID)
	if err != nil {
		return submission, err
	}

	result := tx.Model(&submission).Clauses(clause.Returning{}).Where("status = ?", model.IDStatusPending).Updates(changes)
	if result.Error != nil {
		return submission, result.Error
	}
	if result.RowsAffected == 0 {
		return submission, apperror.Conflict.Errorf("submission %s is already decided", submission.ID)
	}

	if decision.IsApproved {
		err = tx.Model(user).Updates(model.User{IDStatus: model.IDStatusVerified, DisplayName: submission.DisplayName}).Error
	} else {
		err = setUnverifiedStatus(tx, user, model.IDStatusRejected)
	}
	if err != nil {
		return submission, err
	}
	return submission, event.PublishChange(tx, "me", user.ID)
}

func (s *Service) deleteExpiredImages(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	for {
		var keys []uuid.UUID
		err := db.Raw(`
			SELECT unnest(array_remove(ARRAY[document_key, selfie_key], NULL)) FROM id_submissions
			WHERE (document_key IS NOT NULL OR selfie_key IS NOT NULL) AND decided_at < ? LIMIT ?`,
			s.Clock.Now().Add(-imageRetention), imageDeletionBatchSize).Scan(&keys).Error
		if err != nil || len(keys) == 0 {
			return err
		}
		if err := db.Transaction(func(tx *gorm.DB) error { return s.Media.Detach(tx, keys...) }); err != nil {
			return err
		}
	}
}
