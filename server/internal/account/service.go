// Package account manages profiles, blocking, suspension and deletion.
package account

import (
	"gorm.io/gorm"

	"verandah/server/internal/auth"
	"verandah/server/internal/chat"
	"verandah/server/internal/clock"
	"verandah/server/internal/inspection"
	"verandah/server/internal/listing"
	"verandah/server/internal/media"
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
