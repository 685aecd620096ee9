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

// InspectionReason says why an inspection is declined or cancelled. It is empty in the other states.
type InspectionReason string

// The reasons. InspectionMemberUnavailable does not distinguish a block from a suspension.
const (
	InspectionByHost            InspectionReason = "by_host"
	InspectionBySeeker          InspectionReason = "by_seeker"
	InspectionSlotTaken         InspectionReason = "slot_taken"
	InspectionExpired           InspectionReason = "expired"
	InspectionListingClosed     InspectionReason = "listing_closed"
	InspectionMemberUnavailable InspectionReason = "member_unavailable"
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
	ID             uuid.UUID
	SlotID         uuid.UUID
	ListingID      uuid.UUID
	SeekerID       uuid.UUID
	Status         InspectionStatus
	Reason         InspectionReason
	ConfirmedAt    *time.Time
	NextReminderAt *time.Time
	CreatedAt      time.Time
}
