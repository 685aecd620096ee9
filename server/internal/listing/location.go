package listing

import (
	"fmt"
	"math"
	"math/rand/v2"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"verandah/server/internal/geography"
	"verandah/server/internal/model"
)

const (
	minOffsetMetres   = 100
	maxOffsetMetres   = 300
	offsetReuseMetres = 100
)

// getApproximateLocation returns the public centre for a host's pin. Pins within 100 m of one that the host has
// already published share its centre, because several centres for one house would narrow its position.
func getApproximateLocation(tx *gorm.DB, hostID uuid.UUID, pin geography.Point) (geography.Point, error) {
	// Two of the host's listings may be published together.
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", "location_offsets:"+hostID.String()).Error; err != nil {
		return geography.Point{}, fmt.Errorf("lock location offsets of hostId %s: %w", hostID, err)
	}
	var offsets []model.LocationOffset
	if err := tx.Order("created_at").Find(&offsets, "host_id = ?", hostID).Error; err != nil {
		return geography.Point{}, fmt.Errorf("read location offsets of hostId %s: %w", hostID, err)
	}
	for _, offset := range offsets {
		if geography.GetDistanceMetres(pin, geography.Point{Lat: offset.PinLat, Lng: offset.PinLng}) <= offsetReuseMetres {
			return geography.Point{Lat: offset.ApproximateLat, Lng: offset.ApproximateLng}, nil
		}
	}

	// The package-level generator is ChaCha8 with a secret seed, so the offset cannot be predicted.
	centre := geography.OffsetPoint(pin, minOffsetMetres+rand.Float64()*(maxOffsetMetres-minOffsetMetres), rand.Float64()*2*math.Pi)
	offset := model.LocationOffset{HostID: hostID, PinLat: pin.Lat, PinLng: pin.Lng, ApproximateLat: centre.Lat, ApproximateLng: centre.Lng}
	if err := tx.Create(&offset).Error; err != nil {
		return geography.Point{}, fmt.Errorf("store location offset of hostId %s: %w", hostID, err)
	}
	return centre, nil
}
