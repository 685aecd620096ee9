package listing

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"verandah/server/internal/model"
)

// SummaryColumns selects a Summary from a query that has passed through JoinCommute.
const SummaryColumns = `listings.id, listings.title, listings.suburb, listings.state, listings.status, listings.rent_weekly,
	listings.room_type, listings.furnished, listings.bills_included, listings.available_from, listings.verified_badge,
	listings.photos, listings.approximate_lat, listings.approximate_lng,
	commute.minutes AS commute_minutes, commute.source AS commute_source`

// Summary is a listing's card. It has no private field.
type Summary struct {
	ID             uuid.UUID
	Title          string
	Suburb         string
	State          model.State
	Status         model.ListingStatus
	RentWeekly     int
	RoomType       model.RoomType
	Furnished      bool
	BillsIncluded  bool
	AvailableFrom  time.Time
	VerifiedBadge  bool
	Photos         pq.StringArray `gorm:"type:text[]"`
	ApproximateLat float64
	ApproximateLng float64
	CommuteMinutes *int
	CommuteSource  *string
}

// listScanTargets returns the fields in the order of SummaryColumns.
func (s *Summary) listScanTargets() []any {
	return []any{
		&s.ID, &s.Title, &s.Suburb, &s.State, &s.Status, &s.RentWeekly,
		&s.RoomType, &s.Furnished, &s.BillsIncluded, &s.AvailableFrom, &s.VerifiedBadge,
		&s.Photos, &s.ApproximateLat, &s.ApproximateLng,
		&s.CommuteMinutes, &s.CommuteSource,
	}
}

// JoinCommute adds each listing's commute to campusID, as `commute`, to a query that includes the listings table.
func JoinCommute(query *gorm.DB, campusID uuid.UUID) *gorm.DB {
	return query.Joins("LEFT JOIN listing_commutes commute ON commute.listing_id = listings.id AND commute.campus_id = ?", campusID)
}
