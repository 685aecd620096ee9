package listing

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"verandah/server/internal/commute"
	"verandah/server/internal/geography"
	"verandah/server/internal/model"
)

const (
	campusRadiusMetres = 100_000
	// commuteRefreshAge leaves a day to refresh a commute before its 7-day expiry.
	commuteRefreshAge = 6 * 24 * time.Hour
)

type commuteRow struct {
	CampusID uuid.UUID        `json:"campus_id"`
	Journey  *commute.Journey `json:"journey"`
}

// RefreshCommutes routes a locked listing to each campus within 100 km, and updates its search entries if a journey changed.
// It routes from the approximate location, because minutes to several campuses would reveal the exact one.
func (s *Service) RefreshCommutes(tx *gorm.DB, listing *model.Listing) error {
	origin := geography.Point{Lat: listing.ApproximateLat, Lng: listing.ApproximateLng}
	campuses := geography.ListCampusesNear(origin, campusRadiusMetres)
	destinations := make([]geography.Point, len(campuses))
	for index, campus := range campuses {
		destinations[index] = campus.Point
	}
	now := s.Clock.Now()
	journeys := s.Router.FindJourneys(origin, destinations, commute.GetNextWeekdayDeparture(now, geography.GetListingTimeZone(listing)))

	rows := make([]commuteRow, len(campuses))
	for index, campus := range campuses {
		rows[index] = commuteRow{CampusID: campus.ID, Journey: journeys[index]}
	}
	rowsJSON, err := json.Marshal(rows)
	if err != nil {
		return err
	}

	var hasChanged bool
	err = tx.Raw(`
		WITH computed AS (SELECT * FROM jsonb_to_recordset(@rows) AS row(campus_id uuid, journey jsonb)),
		deleted AS (
			DELETE FROM listing_commutes WHERE listing_id = @listingID AND campus_id NOT IN (SELECT campus_id FROM computed) RETURNING 1
		), written AS (
			INSERT INTO listing_commutes (listing_id, campus_id, minutes, source, journey)
			SELECT @listingID, campus_id, (journey->>'minutes')::smallint, journey->>'source', journey FROM computed
			ON CONFLICT (listing_id, campus_id) DO UPDATE SET minutes = excluded.minutes, source = excluded.source, journey = excluded.journey
			WHERE listing_commutes.journey IS DISTINCT FROM excluded.journey RETURNING 1
		), stamped AS (UPDATE listings SET commutes_computed_at = @now WHERE id = @listingID)
		SELECT EXISTS (SELECT FROM deleted) OR EXISTS (SELECT FROM written)`,
		map[string]any{"rows": string(rowsJSON), "listingID": listing.ID, "now": now}).Scan(&hasChanged).Error
	if err != nil {
		return fmt.Errorf("store commutes of listingId %s: %w", listing.ID, err)
	}
	listing.CommutesComputedAt = &now
	if !hasChanged {
		return nil
	}
	return RefreshSearchEntries(tx, listing.ID)
}

func (s *Service) refreshExpiringCommutes(ctx context.Context) error {
	expiring := gorm.Expr("status = 'live' AND commutes_computed_at < ?", s.Clock.Now().Add(-commuteRefreshAge))
	return s.changeEachListing(ctx, expiring, s.RefreshCommutes)
}
