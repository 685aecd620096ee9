package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
)

// ListingStatus is a listing's lifecycle state.
type ListingStatus string

// The listing states. Only ListingLive appears in search, and ListingRemoved is final.
const (
	ListingDraft   ListingStatus = "draft"
	ListingPending ListingStatus = "pending"
	ListingLive    ListingStatus = "live"
	ListingPaused  ListingStatus = "paused"
	ListingFilled  ListingStatus = "filled"
	ListingRemoved ListingStatus = "removed"
)

// RoomType is the kind of room on offer.
type RoomType string

// The room types.
const (
	RoomPrivate RoomType = "private"
	RoomShared  RoomType = "shared"
	RoomEnsuite RoomType = "ensuite"
)

// HouseholdGender describes who lives in the home now.
type HouseholdGender string

// The household genders.
const (
	HouseholdFemale HouseholdGender = "female"
	HouseholdMale   HouseholdGender = "male"
	HouseholdMixed  HouseholdGender = "mixed"
)

// ListingContent is the part of a listing that its host edits. In a draft, a zero or nil value is one not given yet.
type ListingContent struct {
	Title               string
	Description         string
	RoomType            RoomType
	RentWeekly          int
	BondAmount          *int
	AvailableFrom       *time.Time
	AvailableUntil      *time.Time
	MinimumStayWeeks    *int
	Furnished           bool
	BillsIncluded       bool
	BillsNote           string
	BillsWeeklyEstimate *int
	Amenities           pq.StringArray `gorm:"type:text[]"`
	HouseRulePresets    pq.StringArray `gorm:"type:text[]"`
	HouseRules          pq.StringArray `gorm:"type:text[]"`
	OccupantCount       int
	HouseholdGender     HouseholdGender
	IsHostResident      bool
	Photos              pq.StringArray `gorm:"type:text[]"`
	SuburbID            *int

	// AddressLine, Lat and Lng are private; access.CanReadAddress decides who receives them.
	AddressLine string
	Lat         float64
	Lng         float64
}

// Listing is a room on offer.
type Listing struct {
	ID     uuid.UUID
	HostID uuid.UUID
	Status ListingStatus
	ListingContent
	Language      Language
	VerifiedBadge bool

	Suburb         string
	State          State
	Postcode       string
	ApproximateLat float64
	ApproximateLng float64

	ClearedPhotos     pq.StringArray `gorm:"type:text[]"`
	ClearedRentWeekly int

	PublishedAt         *time.Time
	CommutesComputedAt  *time.Time
	HostActiveAt        time.Time
	AvailabilityAskedAt *time.Time
	CreatedAt           time.Time
	UpdatedAt           time.Time `gorm:"autoUpdateTime:false"`
}

// GetPhotoKeys returns Photos as media keys.
func (c *ListingContent) GetPhotoKeys() []uuid.UUID {
	keys := make([]uuid.UUID, len(c.Photos))
	for index, photo := range c.Photos {
		keys[index] = uuid.MustParse(photo)
	}
	return keys
}

// LocationOffset is the approximate location that stands for a host's pins within 100 m of PinLat and PinLng.
type LocationOffset struct {
	ID             uuid.UUID `gorm:"default:gen_random_uuid()"`
	HostID         uuid.UUID
	PinLat         float64
	PinLng         float64
	ApproximateLat float64
	ApproximateLng float64
	CreatedAt      time.Time
}

// VideoStatus is the state of a video's review.
type VideoStatus string

// The video review states.
const (
	VideoPending  VideoStatus = "pending"
	VideoVerified VideoStatus = "verified"
	VideoRejected VideoStatus = "rejected"
)

// Video is a listing's walkthrough.
type Video struct {
	ID             uuid.UUID `gorm:"default:gen_random_uuid()"`
	ListingID      uuid.UUID
	MediaKey       uuid.UUID
	IsFilmedByHost bool
	Status         VideoStatus
	CreatedAt      time.Time
}

// ListingReviewStatus is the state of a fake-listing review.
type ListingReviewStatus string

// The fake-listing review states.
const (
	ListingReviewPending  ListingReviewStatus = "pending"
	ListingReviewApproved ListingReviewStatus = "approved"
	ListingReviewRejected ListingReviewStatus = "rejected"
)

// ListingReview keeps a listing pending until a moderator has seen its Evidence.
type ListingReview struct {
	ID        uuid.UUID `gorm:"default:gen_random_uuid()"`
	ListingID uuid.UUID
	Status    ListingReviewStatus
	Evidence  FakeListingEvidence `gorm:"serializer:json"`
	CreatedAt time.Time
}

// FakeListingEvidence holds what the background checks found.
type FakeListingEvidence struct {
	CopiedPhotos []CopiedPhoto `json:"copiedPhotos,omitempty"`
	LowRent      *LowRent      `json:"lowRent,omitempty"`
}

// CopiedPhoto pairs a listing's photo with another host's earlier, perceptually equal photo.
type CopiedPhoto struct {
	PhotoKey         uuid.UUID `json:"photoKey"`
	OriginalPhotoKey uuid.UUID `json:"originalPhotoKey"`
}

// LowRent records a rent under half the local median.
type LowRent struct {
	RentWeekly       int `json:"rentWeekly"`
	MedianRentWeekly int `json:"medianRentWeekly"`
	ListingCount     int `json:"listingCount"`
}

// ListingTranslation caches one part of a listing's text in one language.
type ListingTranslation struct {
	ListingID  uuid.UUID
	Language   Language
	SourceHash []byte
	Text       string
}
