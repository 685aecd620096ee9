// Package account manages profiles, blocking, suspension and deletion.
package account

import (
	"gorm.io/gorm"

	"verandah/server/internal/auth"
	"verandah/server/internal/chat"
	"verandah/server/internal/clock"
	"verandah/server/internal/inspection"
	"verandah/server/internal/job"
	"verandah/server/internal/listing"
	"verandah/server/internal/media"
	"verandah/server/internal/notification"
	"verandah/server/internal/roommate"
)

// Service manages accounts.
type Service struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Auth          *auth.Service
	Media         *media.Service
	Notifications *notification.Service
	Chat          *chat.Service
	Inspections   *inspection.Service
	Listings      *listing.Service
	Roommates     *roommate.Service
}

// RegisterJobs registers the package's background work.
func (s *Service) RegisterJobs(_ *job.Registry) {}
