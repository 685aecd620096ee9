// Package event tells every server instance about committed changes, through PostgreSQL's NOTIFY.
package event

import (
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Channel is the NOTIFY channel. Its payload is an Event as JSON.
const Channel = "verandah_events"

// maxUserCountPerPayload keeps a payload under NOTIFY's 8,000-byte limit.
const maxUserCountPerPayload = 150

// Type says what happened.
type Type string

// The event types.
const (
	// MessageStored carries the message's ID.
	MessageStored Type = "message_stored"
	// SessionsRevoked carries one session's ID, or no ID when all of the users' sessions are revoked.
	SessionsRevoked Type = "sessions_revoked"
	// ResourceChanged carries the Resource that the users' apps should fetch again.
	ResourceChanged Type = "resource_changed"
)

// Event holds IDs only.
type Event struct {
	Type     Type        `json:"type"`
	UserIDs  []uuid.UUID `json:"userIds"`
	ID       uuid.UUID   `json:"id,omitzero"`
	Resource string      `json:"resource,omitzero"`
	// OriginID names an instance that has already delivered the event to its own sockets.
	OriginID uuid.UUID `json:"originId,omitzero"`
}

// Publish sends event to its users when tx commits.
func Publish(tx *gorm.DB, event Event) error {
	for userIDs := range slices.Chunk(event.UserIDs, maxUserCountPerPayload) {
		event.UserIDs = userIDs
		payload, err := json.Marshal(event)
		if err != nil {
			return err
		}
		if err := tx.Exec("SELECT pg_notify(?, ?)", Channel, string(payload)).Error; err != nil {
			return fmt.Errorf("publish event of type %s: %w", event.Type, err)
		}
	}
	return nil
}

// PublishChange tells the apps of userIDs to fetch resource again. resource is the first element of the app's query keys.
func PublishChange(tx *gorm.DB, resource string, userIDs ...uuid.UUID) error {
	return Publish(tx, Event{Type: ResourceChanged, Resource: resource, UserIDs: userIDs})
}
