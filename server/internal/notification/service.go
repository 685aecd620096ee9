package notification

import (
	"log/slog"

	"gorm.io/gorm"

	"verandah/server/internal/clock"
	"verandah/server/internal/job"
)

// Service stores and delivers notifications.
type Service struct {
	DB         *gorm.DB
	Clock      clock.Clock
	Jobs       *job.Queue
	PushSender PushSender
	Logger     *slog.Logger
}

// RegisterJobs registers the package's background work.
func (s *Service) RegisterJobs(_ *job.Registry) {}
