package model

import (
	"time"

	"github.com/google/uuid"
)

// Notification is a row of a user's in-app notification list.
type Notification struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	Type       string
	ActorID    *uuid.UUID
	Parameters map[string]string `gorm:"serializer:json"`
	TargetType string
	TargetID   *uuid.UUID
	IsRead     bool
	CreatedAt  time.Time
}

// MutedNotificationCategory is a category that a user has switched off.
type MutedNotificationCategory struct {
	UserID   uuid.UUID `gorm:"primaryKey"`
	Category string    `gorm:"primaryKey"`
}

// DeviceToken is the APNs or FCM token of the phone that holds a session.
type DeviceToken struct {
	SessionID uuid.UUID `gorm:"primaryKey"`
	UserID    uuid.UUID
	Platform  string
	Token     string
}
