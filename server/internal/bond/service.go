// Package bond holds the bond rules and checks receipts.
package bond

import (
	"log/slog"

	"gorm.io/gorm"

	"verandah/server/internal/clock"
	"verandah/server/internal/job"
	"verandah/server/internal/media"
	"verandah/server/internal/notification"
	"verandah/server/internal/ratelimit"
)

// Service manages bond rules and receipt checks.
type Service struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Jobs          *job.Queue
	Limits        ratelimit.Limits
	Media         *media.Service
	Notifications *notification.Service
	Logger        *slog.Logger
}
