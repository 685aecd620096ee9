// Package chat stores threads and messages. The views in its migration decide who sees which.
package chat

import (
	"log/slog"

	"gorm.io/gorm"

	"verandah/server/internal/clock"
	"verandah/server/internal/notification"
	"verandah/server/internal/ratelimit"
	"verandah/server/internal/report"
	"verandah/server/internal/translation"
)

// Service manages threads and messages.
type Service struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Limits        ratelimit.Limits
	Translator    translation.Translator
	Notifications *notification.Service
	Reports       *report.Service
	Logger        *slog.Logger
}
