// Package listing publishes and searches rooms.
package listing

import (
	"gorm.io/gorm"

	"verandah/server/internal/clock"
	"verandah/server/internal/commute"
	"verandah/server/internal/inspection"
	"verandah/server/internal/job"
	"verandah/server/internal/media"
	"verandah/server/internal/notification"
	"verandah/server/internal/translation"
)

// Service manages listings.
type Service struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Jobs          *job.Queue
	Router        *commute.Router
	Translator    translation.Translator
	Media         *media.Service
	Notifications *notification.Service
	Inspections   *inspection.Service
}

// RegisterJobs registers the package's background work.
func (s *Service) RegisterJobs(_ *job.Registry) {}
