package model

import (
	"time"

	"github.com/google/uuid"
)

// Role selects a user's screens. Only RoleModerator grants permissions.
type Role string

// The roles.
const (
	RoleStudent   Role = "student"
	RoleHost      Role = "host"
	RoleModerator Role = "moderator"
)

// IDStatus is the state of a user's identity check.
type IDStatus string

// The identity check states.
const (
	IDStatusNone     IDStatus = "none"
	IDStatusPending  IDStatus = "pending"
	IDStatusVerified IDStatus = "verified"
	IDStatusRejected IDStatus = "rejected"
)

// Gender is a user's optional self-description.
type Gender string

// The genders.
const (
	GenderUnspecified Gender = "unspecified"
	GenderFemale      Gender = "female"
	GenderMale        Gender = "male"
	GenderNonBinary   Gender = "non_binary"
)

// User is an account. Phone and Email are stored only after verification.
type User struct {
	ID               uuid.UUID `gorm:"default:gen_random_uuid()"`
	Phone            string
	Email            *string
	Role             Role     `gorm:"default:student"`
	Language         Language `gorm:"default:en"`
	DisplayName      string
	PhotoKey         *uuid.UUID
	Bio              string
	Gender           Gender   `gorm:"default:unspecified"`
	IDStatus         IDStatus `gorm:"default:none"`
	CampusID         *uuid.UUID
	AdultConfirmedAt *time.Time
	SuspendedAt      *time.Time
	CreatedAt        time.Time
}

// IsOnboarded reports whether the user has a name and has confirmed being 18 or over.
func (u *User) IsOnboarded() bool {
	return u.DisplayName != "" && u.AdultConfirmedAt != nil
}

// Session is the row that a token names.
type Session struct {
	ID        uuid.UUID `gorm:"default:gen_random_uuid()"`
	UserID    uuid.UUID
	CreatedAt time.Time
	ExpiresAt time.Time
}

// VerificationCode is the latest code sent for one purpose and recipient.
type VerificationCode struct {
	SubjectHMAC  []byte `gorm:"primaryKey;column:subject_hmac"`
	CodeHMAC     []byte `gorm:"column:code_hmac"`
	AttemptCount int
	SentAt       time.Time
}

// SuspendedPhone keeps a suspension in force after its account is deleted.
type SuspendedPhone struct {
	PhoneHMAC []byte `gorm:"primaryKey;column:phone_hmac"`
	CreatedAt time.Time
}

// Block hides two users from each other.
type Block struct {
	BlockerID uuid.UUID `gorm:"primaryKey"`
	BlockedID uuid.UUID `gorm:"primaryKey"`
	CreatedAt time.Time
}
