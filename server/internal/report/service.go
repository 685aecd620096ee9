// Package report records reports about users, listings and messages.
package report

import (
	"gorm.io/gorm"

	"verandah/server/internal/clock"
	"verandah/server/internal/job"
	"verandah/server/internal/media"
	"verandah/server/internal/ratelimit"
)

// Service creates reports.
type Service struct {
	DB     *gorm.DB
	Clock  clock.Clock
	Limits ratelimit.Limits
	Media  *media.Service
}

// RegisterJobs registers the package's background work.
func (s *Service) RegisterJobs(registry *job.Registry) {
	registry.Schedule(DeletionJobName, "41 * * * *", s.deleteExpiredReports)
}
