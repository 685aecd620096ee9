package verification

import (
	"context"
	"slices"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"verandah/server/internal/access"
	"verandah/server/internal/apperror"
	"verandah/server/internal/database"
	"verandah/server/internal/input"
	"verandah/server/internal/model"
)

// maxDisplayNameLength equals the DisplayName schema's, which is not applied to multipart bodies.
const maxDisplayNameLength = 60

var documentTypes = []model.IDDocumentType{model.IDDocumentPassport, model.IDDocumentDriverLicence, model.IDDocumentNationalID}

// IDForm holds a submission's unchecked text parts and the media keys of its stored images.
type IDForm struct {
	ID           string
	DocumentType string
	DisplayName  string
	DocumentKey  uuid.UUID
	SelfieKey    uuid.UUID
}

// SubmitID queues form for review, or returns the submission that its ID already names.
// A verified user, who submits to change their name, stays verified.
func (s *Service) SubmitID(ctx context.Context, userID uuid.UUID, form IDForm) (model.IDSubmission, error) {
	submission, err := parseIDForm(userID, form)
	if err != nil {
		return model.IDSubmission{}, err
	}

	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := access.LockUser(tx, userID)
		if err != nil {
			return err
		}
		if user.AdultConfirmedAt == nil {
			return apperror.AdultConfirmationRequired.Errorf("userId %s has not confirmed being 18 or over", userID)
		}
		var existing model.IDSubmission
		if err := tx.Find(&existing, "id = ? AND user_id = ?", submission.ID, userID).Error; err != nil {
			return err
		}
		if existing.ID != uuid.Nil {
			submission = existing
			return s.Media.Detach(tx, form.DocumentKey, form.SelfieKey)
		}
		if err := s.createSubmission(tx, &submission); err != nil {
			return err
		}
		return setUnverifiedStatus(tx, user, model.IDStatusPending)
	})
	return submission, err
}

// FindLatestIDSubmission returns the zero value if the user has never submitted.
func (s *Service) FindLatestIDSubmission(ctx context.Context, userID uuid.UUID) (model.IDSubmission, error) {
	var submission model.IDSubmission
	err := s.DB.WithContext(ctx).Order("created_at DESC").Limit(1).Find(&submission, "user_id = ?", userID).Error
	return submission, err
}

func (s *Service) createSubmission(tx *gorm.DB, submission *model.IDSubmission) error {
	if err := s.Media.Attach(tx, submission.UserID, model.MediaIDDocument, *submission.DocumentKey); err != nil {
		return err
	}
	if err := s.Media.Attach(tx, submission.UserID, model.MediaIDSelfie, *submission.SelfieKey); err != nil {
		return err
	}
	switch err := tx.Create(submission).Error; {
	case database.IsViolation(err, "id_submissions_pending_user_key"):
		return apperror.IDSubmissionPending.Errorf("the caller already has a pending submission")
	case database.IsViolation(err, "id_submissions_pkey"):
		return apperror.Conflict.Errorf("id %s names another submission", submission.ID)
	default:
		return err
	}
}

func parseIDForm(userID uuid.UUID, form IDForm) (model.IDSubmission, error) {
	var fields []apperror.FieldError
	checkField := func(name string, isPresent, isValid bool) {
		if !isPresent {
			fields = append(fields, apperror.FieldError{Field: name, Code: apperror.FieldRequired})
		} else if !isValid {
			fields = append(fields, apperror.FieldError{Field: name, Code: apperror.FieldInvalid})
		}
	}

	id, idErr := uuid.Parse(form.ID)
	documentType := model.IDDocumentType(form.DocumentType)
	displayName := input.CleanLine(form.DisplayName)
	checkField("id", form.ID != "", idErr == nil && id != uuid.Nil)
	checkField("documentType", documentType != "", slices.Contains(documentTypes, documentType))
	checkField("displayName", displayName != "", true)
	checkField("document", form.DocumentKey != uuid.Nil, true)
	checkField("selfie", form.SelfieKey != uuid.Nil, true)
	if utf8.RuneCountInString(displayName) > maxDisplayNameLength {
		fields = append(fields, apperror.FieldError{
			Field: "displayName", Code: apperror.FieldTooLong, Parameters: apperror.Parameters{"maximum": maxDisplayNameLength},
		})
	}
	if len(fields) > 0 {
		return model.IDSubmission{}, apperror.NewValidationError(fields...)
	}

	return model.IDSubmission{
		ID:           id,
		UserID:       userID,
		DocumentType: documentType,
		DisplayName:  displayName,
		DocumentKey:  &form.DocumentKey,
		SelfieKey:    &form.SelfieKey,
		Status:       model.IDStatusPending,
	}, nil
}

// setUnverifiedStatus leaves a verified user unchanged, because their submission is only a name change.
func setUnverifiedStatus(tx *gorm.DB, user *model.User, status model.IDStatus) error {
	if user.IDStatus == model.IDStatusVerified {
		return nil
	}
	return tx.Model(user).Update("id_status", status).Error
}
