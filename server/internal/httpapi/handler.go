// Package httpapi serves the operations of openapi.yaml. A handler converts types and calls one service method.
package httpapi

import (
	"gorm.io/gorm"

	"verandah/server/internal/account"
	"verandah/server/internal/auth"
	"verandah/server/internal/bond"
	"verandah/server/internal/chat"
	"verandah/server/internal/inspection"
	"verandah/server/internal/listing"
	"verandah/server/internal/media"
	"verandah/server/internal/moderation"
	"verandah/server/internal/notification"
	"verandah/server/internal/report"
	"verandah/server/internal/roommate"
	"verandah/server/internal/saved"
	"verandah/server/internal/verification"
)

// Services holds every feature's service.
type Services struct {
	Auth          *auth.Service
	Notifications *notification.Service
	Media         *media.Service
	Reports       *report.Service
	Bond          *bond.Service
	Chat          *chat.Service
	Inspections   *inspection.Service
	Listings      *listing.Service
	Verification  *verification.Service
	Roommates     *roommate.Service
	Saved         *saved.Service
	Accounts      *account.Service
	Moderation    *moderation.Service
}

// Handler implements api.StrictServerInterface, in one file for each resource.
type Handler struct {
	Services
	db *gorm.DB
}
