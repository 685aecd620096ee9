// Package verification verifies student email addresses and identity documents.
package verification

import (
	"gorm.io/gorm"

	"verandah/server/internal/auth"
	"verandah/server/internal/clock"
	"verandah/server/internal/job"
	"verandah/server/internal/media"
	"verandah/server/internal/notification"
)

// Service manages verification.
type Service struct {
	DB         *gorm.DB
	Clock      clock.Clock
	MailSender notification.MailSender
	Auth       *auth.Service
	Media      *media.Service
}

// RegisterJobs registers the package's background work.
func (s *Service) RegisterJobs(registry *job.Registry) {
	registry.Schedule(ImageDeletionJobName, "23 * * * *", s.deleteExpiredImages)
}
