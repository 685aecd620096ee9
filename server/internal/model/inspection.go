package model

import (
	"time"

	"github.com/google/uuid"
)

// InspectionStatus is an inspection's lifecycle state.
type InspectionStatus string

// The inspection states.
const (
	InspectionRequested InspectionStatus = "requested"
	InspectionAccepted  InspectionStatus = "accepted"
	InspectionDeclined  InspectionStatus = "declined"
	InspectionConfirmed InspectionStatus = "confirmed"
	InspectionCancelled InspectionStatus = "cancelled"
	InspectionCompleted InspectionStatus = "completed"
)

// InspectionSlot is a time at which a host offers to show a listing.
type InspectionSlot struct {
	ID        uuid.UUID
	ListingID uuid.UUID
	StartsAt  time.Time
	EndsAt    time.Time
	RemovedAt *time.Time
	CreatedAt time.Time
}

// Inspection is a seeker's request for a slot.
type Inspection struct {
	ID          uuid.UUID
	SlotID      uuid.UUID
	ListingID   uuid.UUID
	SeekerID    uuid.UUID
	Status      InspectionStatus
	ConfirmedAt *time.Time
	CreatedAt   time.Time
}
