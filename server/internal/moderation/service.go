// Package moderation holds the moderators' queue and decisions.
package moderation

import (
	"gorm.io/gorm"

	"verandah/server/internal/account"
	"verandah/server/internal/clock"
	"verandah/server/internal/job"
	"verandah/server/internal/listing"
	"verandah/server/internal/media"
	"verandah/server/internal/notification"
	"verandah/server/internal/report"
	"verandah/server/internal/verification"
)

// Service manages the moderation queue.
type Service struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Media         *media.Service
	Notifications *notification.Service
	Reports       *report.Service
	Verification  *verification.Service
	Listings      *listing.Service
	Accounts      *account.Service
}

// RegisterJobs registers the package's background work.
func (s *Service) RegisterJobs(_ *job.Registry) {}
