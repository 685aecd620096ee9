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
	DecidedAt    *time.Time
	CreatedAt    time.Time
}

// ReportEvidence is a snapshot that outlives edits and account deletion.
type ReportEvidence struct {
	DisplayName string           `json:"displayName"`
	Bio         string           `json:"bio,omitempty"`
	Listing     *ListingSnapshot `json:"listing,omitempty"`
	// PhotoKeys name evidence copies of the listing's photos, or of the user's profile photo.
	PhotoKeys []uuid.UUID       `json:"photoKeys,omitempty"`
	Messages  []ReportedMessage `json:"messages,omitempty"`
}

// ListingSnapshot is a listing's public text and price. It has no address.
type ListingSnapshot struct {
	Title       string   `json:"title"`
	Description string   `json:"description"`
	BillsNote   string   `json:"billsNote"`
	HouseRules  []string `json:"houseRules"`
	Suburb      string   `json:"suburb"`
	State       State    `json:"state"`
	RoomType    RoomType `json:"roomType"`
	RentWeekly  int      `json:"rentWeekly"`
	BondAmount  *int     `json:"bondAmount"`
}

// NewListingSnapshot copies the fields of listing that a moderator reviews.
func NewListingSnapshot(listing *Listing) *ListingSnapshot {
	return &ListingSnapshot{
		Title:       listing.Title,
		Description: listing.Description,
		BillsNote:   listing.BillsNote,
		HouseRules:  listing.HouseRules,
		Suburb:      listing.Suburb,
		State:       listing.State,
		RoomType:    listing.RoomType,
		RentWeekly:  listing.RentWeekly,
		BondAmount:  listing.BondAmount,
	}
}

// ReportedMessage is one message in a ReportEvidence.
type ReportedMessage struct {
	ID                 uuid.UUID `json:"id"`
	IsFromTargetUser   bool      `json:"isFromTargetUser"`
	IsFromReporter     bool      `json:"isFromReporter,omitempty"`
	Text               string    `json:"text"`
	EnglishTranslation string    `json:"englishTranslation,omitempty"`
	ScamFlags          []string  `json:"scamFlags,omitempty"`
	SentAt             time.Time `json:"sentAt"`
}
