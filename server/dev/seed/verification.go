package seed

import (
	"context"
	"embed"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"verandah/server/internal/media"
	"verandah/server/internal/model"
	"verandah/server/internal/verification"
)

//go:embed identity/*.jpg
var identityImages embed.FS

// seedIDSubmissions adds two students: one with a pending submission and one with a rejected submission.
func (s *seeder) seedIDSubmissions(ctx context.Context) error {
	if _, err := s.createIDApplicant(ctx, "Dewi Putri", "+12025550181", "document.jpg"); err != nil {
		return err
	}
	blurrySubmission, err := s.createIDApplicant(ctx, "Thu Ha Pham", "+12025550182", "document-blurry.jpg")
	if err != nil {
		return err
	}
	return s.db.Transaction(func(tx *gorm.DB) error {
		_, err := s.app.Verification.DecideIDSubmission(tx, verification.IDDecision{
			SubmissionID: blurrySubmission.ID, ModeratorID: s.users[moderatorName].ID, RejectionReason: model.IDRejectionBlurry,
		})
		return err
	})
}

func (s *seeder) createIDApplicant(ctx context.Context, displayName, phone, documentFileName string) (model.IDSubmission, error) {
	user := &model.User{DisplayName: displayName, Phone: phone, AdultConfirmedAt: new(s.db.NowFunc())}
	if err := s.db.Create(user).Error; err != nil {
		return model.IDSubmission{}, fmt.Errorf("create user %q: %w", displayName, err)
	}
	s.users[displayName] = user

	documentKey, err := s.storeIdentityImage(ctx, user.ID, model.MediaIDDocument, documentFileName)
	if err != nil {
		return model.IDSubmission{}, err
	}
	selfieKey, err := s.storeIdentityImage(ctx, user.ID, model.MediaIDSelfie, "selfie.jpg")
	if err != nil {
		return model.IDSubmission{}, err
	}
	return s.app.Verification.SubmitID(ctx, user.ID, verification.IDForm{
		ID: uuid.NewString(), DocumentType: string(model.IDDocumentPassport), DisplayName: displayName, DocumentKey: documentKey, SelfieKey: selfieKey,
	})
}

func (s *seeder) storeIdentityImage(ctx context.Context, ownerID uuid.UUID, purpose model.MediaPurpose, fileName string) (uuid.UUID, error) {
	file, err := identityImages.Open("identity/" + fileName)
	if err != nil {
		return uuid.Nil, err
	}
	defer file.Close()
	row, err := s.app.Media.Store(ctx, media.Upload{ID: uuid.New(), OwnerID: ownerID, Purpose: purpose, Content: file})
	return row.ID, err
}
