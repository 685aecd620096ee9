// Package saved keeps saved listings and saved searches.
package saved

import (
	"gorm.io/gorm"

	"verandah/server/internal/clock"
	"verandah/server/internal/job"
	"verandah/server/internal/notification"
)

// Service manages saved listings and searches.
type Service struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Notifications *notification.Service
}

// RegisterJobs registers the package's background work.
func (s *Service) RegisterJobs(_ *job.Registry) {}
