package model

import (
	"time"

	"github.com/google/uuid"
)

// SearchFilter selects listings. A nil field, or the nil CampusID, matches every listing.
type SearchFilter struct {
	CampusID          uuid.UUID
	State             *State
	SuburbID          *int
	MaxRentWeekly     *int
	MaxCommuteMinutes *int
	RoomType          *RoomType
	BillsIncluded     *bool
	Furnished         *bool
	HouseholdGender   *HouseholdGender
	MoveIn            *time.Time
}

// HasCampus reports whether the filter names a campus.
func (f SearchFilter) HasCampus() bool {
	return f.CampusID != uuid.Nil
}

// SavedSearch notifies its user when a matching listing goes live.
type SavedSearch struct {
	ID     uuid.UUID
	UserID uuid.UUID
	SearchFilter
	CreatedAt time.Time
}

// SavedListing is a user's bookmark.
type SavedListing struct {
	UserID    uuid.UUID `gorm:"primaryKey"`
	ListingID uuid.UUID `gorm:"primaryKey"`
	CreatedAt time.Time
}
