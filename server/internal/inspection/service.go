// Package inspection manages inspection slots and bookings.
package inspection

import (
	"gorm.io/gorm"

	"verandah/server/internal/clock"
	"verandah/server/internal/job"
	"verandah/server/internal/notification"
)

// Service manages slots and inspections.
type Service struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Notifications *notification.Service
}

// RegisterJobs registers the package's background work.
func (s *Service) RegisterJobs(_ *job.Registry) {}
