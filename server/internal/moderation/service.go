// Package moderation holds the moderators' queue and decisions.
package moderation

import (
	"gorm.io/gorm"

	"verandah/server/internal/account"
	"verandah/server/internal/listing"
	"verandah/server/internal/notification"
	"verandah/server/internal/report"
	"verandah/server/internal/verification"
)

// Service manages the moderation queue.
type Service struct {
	DB            *gorm.DB
	Notifications *notification.Service
	Reports       *report.Service
	Verification  *verification.Service
	Listings      *listing.Service
	Accounts      *account.Service
}
