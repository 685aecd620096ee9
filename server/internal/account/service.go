// Package account manages profiles, blocking, suspension and deletion.
package account

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"verandah/server/internal/apperror"
	"verandah/server/internal/auth"
	"verandah/server/internal/chat"
	"verandah/server/internal/clock"
	"verandah/server/internal/database"
	"verandah/server/internal/inspection"
	"verandah/server/internal/listing"
	"verandah/server/internal/media"
	"verandah/server/internal/model"
	"verandah/server/internal/roommate"
)

// Service manages accounts.
type Service struct {
	DB          *gorm.DB
	Clock       clock.Clock
	Auth        *auth.Service
	Media       *media.Service
	Chat        *chat.Service
	Inspections *inspection.Service
	Listings    *listing.Service
	Roommates   *roommate.Service
}

func lockUser(tx *gorm.DB, userID uuid.UUID) (*model.User, error) {
	var user model.User
	if err := tx.Clauses(database.ForUpdate).Take(&user, "id = ?", userID).Error; err != nil {
		return nil, database.ReplaceNotFound(err, apperror.NotFound.Errorf("userId %s does not exist", userID))
	}
	return &user, nil
}
