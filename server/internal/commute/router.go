// Package commute computes public-transport journeys.
package commute

import (
	"fmt"
	"log/slog"
	"time"

	"verandah/server/internal/commute/estimate"
)

// Router is safe for concurrent use.
type Router struct {
	bundledNetwork *estimate.Network
}

// NewRouter loads the bundled network.
func NewRouter(feedDirectory string, logger *slog.Logger) (*Router, error) {
	bundledNetwork, err := estimate.NewBundledNetwork()
	if err != nil {
		return nil, fmt.Errorf("read bundled network: %w", err)
	}
	return &Router{bundledNetwork: bundledNetwork}, nil
}

// FindJourneys returns one journey per destination, or nil where there is none.
func (r *Router) FindJourneys(origin Point, destinations []Point, departure time.Time) []*Journey {
	return r.bundledNetwork.FindJourneys(origin, destinations, estimate.DefaultParameters)
}
