package account

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"verandah/server/internal/access"
	"verandah/server/internal/apperror"
	"verandah/server/internal/geography"
	"verandah/server/internal/input"
	"verandah/server/internal/listing"
	"verandah/server/internal/model"
)

// ProfileUpdate holds the profile fields to change. A nil field keeps its value.
type ProfileUpdate struct {
	DisplayName *string
	Language    *model.Language
	Role        *model.Role
	CampusID    *uuid.UUID
	IsAdult     *bool
	Bio         *string
	Gender      *model.Gender
}

// UpdateProfile applies update and returns the changed user.
func (s *Service) UpdateProfile(ctx context.Context, userID uuid.UUID, update ProfileUpdate) (*model.User, error) {
	return s.changeUser(ctx, userID, func(_ *gorm.DB, user *model.User) error {
		if fields := s.applyProfileUpdate(user, update); len(fields) > 0 {
			return apperror.NewValidationError(fields...)
		}
		return nil
	})
}

// SetPhoto replaces the user's photo with an uploaded avatar, or removes it if key is nil.
func (s *Service) SetPhoto(ctx context.Context, userID uuid.UUID, key *uuid.UUID) (*model.User, error) {
	return s.changeUser(ctx, userID, func(tx *gorm.DB, user *model.User) error {
		previousKey := user.PhotoKey
		if key != nil && previousKey != nil && *key == *previousKey {
			return nil
		}
		user.PhotoKey = key
		if previousKey != nil {
			if err := s.Media.Detach(tx, *previousKey); err != nil {
				return err
			}
		}
		if key == nil {
			return nil
		}
		return s.Media.Attach(tx, userID, model.MediaAvatar, *key)
	})
}

func (s *Service) changeUser(ctx context.Context, userID uuid.UUID, change func(*gorm.DB, *model.User) error) (*model.User, error) {
	var user *model.User
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if user, err = access.LockUser(tx, userID); err != nil {
			return err
		}
		if err := change(tx, user); err != nil {
			return err
		}
		return tx.Save(user).Error
	})
	return user, err
}

func (s *Service) applyProfileUpdate(user *model.User, update ProfileUpdate) []apperror.FieldError {
	var fields []apperror.FieldError
	addError := func(field string, code apperror.Code) {
		fields = append(fields, apperror.FieldError{Field: field, Code: code})
	}

	if update.DisplayName != nil {
		displayName := input.CleanLine(*update.DisplayName)
		if displayName == "" {
			addError("displayName", apperror.FieldRequired)
		} else if displayName != user.DisplayName && user.IDStatus == model.IDStatusVerified {
			addError("displayName", apperror.VerifiedNameLocked)
		}
		user.DisplayName = displayName
	}
	if update.Role != nil {
		// A moderator who left the role could not return to it from the app.
		if user.Role == model.RoleModerator {
			addError("role", apperror.Forbidden)
		}
		user.Role = *update.Role
	}
	if update.CampusID != nil {
		if _, isFound := geography.FindCampus(*update.CampusID); !isFound {
			addError("campusId", apperror.FieldInvalid)
		}
		user.CampusID = update.CampusID
	}
	if update.IsAdult != nil {
		if !*update.IsAdult {
			addError("isAdult", apperror.AdultConfirmationRequired)
		}
		user.AdultConfirmedAt = new(s.Clock.Now())
	}
	if update.Language != nil {
		user.Language = *update.Language
	}
	if update.Bio != nil {
		user.Bio = input.TrimText(*update.Bio)
		fields = append(fields, listing.CheckPublicText("bio", user.Bio, "")...)
	}
	if update.Gender != nil {
		user.Gender = *update.Gender
	}
	return fields
}
