package model

import (
	"time"

	"github.com/google/uuid"
)

// ReportTargetType is the kind of thing that a report is about.
type ReportTargetType string

// The report target types.
const (
	ReportTargetUser    ReportTargetType = "user"
	ReportTargetListing ReportTargetType = "listing"
	ReportTargetMessage ReportTargetType = "message"
)

// ReportReason is the reporter's category.
type ReportReason string

// The report reasons.
const (
	ReportScam  ReportReason = "scam"
	ReportFake  ReportReason = "fake"
	ReportAbuse ReportReason = "abuse"
	ReportOther ReportReason = "other"
)

// ReportStatus is the state of a report's review.
type ReportStatus string

// The report states.
const (
	ReportOpen      ReportStatus = "open"
	ReportActioned  ReportStatus = "actioned"
	ReportDismissed ReportStatus = "dismissed"
)

// Report asks moderators to review a user, listing or message. An automatic report has no ReporterID.
type Report struct {
	ID           uuid.UUID `gorm:"default:gen_random_uuid()"`
	ReporterID   *uuid.UUID
	IsAutomatic  bool
	TargetType   ReportTargetType
	TargetID     uuid.UUID
	TargetUserID *uuid.UUID
	Reason       ReportReason
	Note         string
	Evidence     ReportEvidence `gorm:"serializer:json"`
	Status       ReportStatus   `gorm:"default:open"`
	CreatedAt    time.Time
}

// ReportEvidence is a snapshot that outlives edits and account deletion.
type ReportEvidence struct {
	DisplayName string            `json:"displayName"`
	Messages    []ReportedMessage `json:"messages,omitempty"`
}

// ReportedMessage is one message in a ReportEvidence.
type ReportedMessage struct {
	ID                 uuid.UUID `json:"id"`
	IsFromTargetUser   bool      `json:"isFromTargetUser"`
	Text               string    `json:"text"`
	EnglishTranslation string    `json:"englishTranslation,omitempty"`
	ScamFlags          []string  `json:"scamFlags,omitempty"`
	SentAt             time.Time `json:"sentAt"`
}
