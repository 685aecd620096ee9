// Package roommate manages roommate profiles and groups.
package roommate

import (
	"gorm.io/gorm"

	"verandah/server/internal/chat"
	"verandah/server/internal/clock"
	"verandah/server/internal/notification"
	"verandah/server/internal/ratelimit"
)

// The app's query key prefixes, for event.PublishChange.
const (
	roommatesResource = "roommates"
	groupsResource    = "groups"
)

// Service manages roommate profiles and groups.
type Service struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Limits        ratelimit.Limits
	Chat          *chat.Service
	Notifications *notification.Service
}
