package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
)

// RoommateProfile is what a student looks for in a shared home. MoveIn is a calendar date.
type RoommateProfile struct {
	UserID          uuid.UUID `gorm:"primaryKey"`
	BudgetWeeklyMax int
	SuburbIDs       pq.Int64Array  `gorm:"column:suburb_ids;type:integer[]"`
	Languages       pq.StringArray `gorm:"type:text[]"`
	Lifestyle       pq.StringArray `gorm:"type:text[]"`
	MoveIn          time.Time
	Visible         bool
	SavedAt         time.Time
}

// Group is a team of students. Its ID is also the ID of its thread.
type Group struct {
	ID        uuid.UUID
	CreatedAt time.Time
}

// GroupMember is one user's membership of a group.
type GroupMember struct {
	GroupID  uuid.UUID `gorm:"primaryKey"`
	UserID   uuid.UUID `gorm:"primaryKey"`
	JoinedAt time.Time
	User     *User
}

// InvitationStatus is the state of an invitation. Only InvitationPending changes.
type InvitationStatus string

// The invitation states.
const (
	InvitationPending   InvitationStatus = "pending"
	InvitationAccepted  InvitationStatus = "accepted"
	InvitationDeclined  InvitationStatus = "declined"
	InvitationWithdrawn InvitationStatus = "withdrawn"
)

// Invitation asks a user to join a group.
type Invitation struct {
	ID        uuid.UUID
	GroupID   uuid.UUID
	InviterID uuid.UUID
	InviteeID uuid.UUID
	Status    InvitationStatus
	CreatedAt time.Time
	Inviter   *User
	Invitee   *User
}
