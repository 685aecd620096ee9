package notification

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
)

// Category groups the notification types that one toggle controls.
type Category string

// Categories of a notification type.
const (
	CategoryMessages      Category = "messages"
	CategoryInspections   Category = "inspections"
	CategoryRoommates     Category = "roommates"
	CategorySavedListings Category = "savedListings"
	// CategoryAccount covers the user's own listings, verification, receipts and moderation decisions.
	CategoryAccount Category = "account"
)

// TargetType names the screen that a notification opens.
type TargetType string

// Target types. The comments name the entity that Target.ID identifies.
const (
	TargetNone         TargetType = "none"
	TargetListing      TargetType = "listing"      // listing
	TargetHostListing  TargetType = "host_listing" // listing
	TargetThread       TargetType = "thread"       // thread
	TargetInspections  TargetType = "inspections"
	TargetSlots        TargetType = "slots" // listing
	TargetVerification TargetType = "verification"
	TargetReceipt      TargetType = "receipt" // receipt check
	TargetGroup        TargetType = "group"   // group
	TargetInvitations  TargetType = "invitations"
	TargetSaved        TargetType = "saved"
)

var (
	targetTypesWithID    = []TargetType{TargetListing, TargetHostListing, TargetThread, TargetSlots, TargetReceipt, TargetGroup}
	targetTypesWithoutID = []TargetType{TargetNone, TargetInspections, TargetVerification, TargetInvitations, TargetSaved}
)

// Target is the screen that a notification opens. The zero value opens none.
type Target struct {
	Type TargetType `json:"type"`
	ID   uuid.UUID  `json:"id,omitzero"`
}

func (t Target) getOptionalID() *uuid.UUID {
	if t.ID == uuid.Nil {
		return nil
	}
	return &t.ID
}

// Notice describes a notification to send.
type Notice struct {
	UserID uuid.UUID
	// Type is a key of "types" in a file in catalog/.
	Type string
	// ActorID is the user whose current name fills {actor}.
	ActorID *uuid.UUID
	// Parameters fill the other placeholders. They appear in pushes and outlive the actor's
	// account, so they must hold no address, message text or person's name.
	Parameters map[string]string
	Target     Target
}

// normalizeTarget returns the target with an explicit type, and with an ID only if the type uses one.
func normalizeTarget(target Target) (Target, error) {
	switch {
	case target.Type == "":
		return Target{Type: TargetNone}, nil
	case slices.Contains(targetTypesWithoutID, target.Type):
		return Target{Type: target.Type}, nil
	case !slices.Contains(targetTypesWithID, target.Type):
		return target, fmt.Errorf("notification target type %q is unknown", target.Type)
	case target.ID == uuid.Nil:
		return target, fmt.Errorf("notification target type %q requires an ID", target.Type)
	default:
		return target, nil
	}
}
