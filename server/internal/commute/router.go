// Package commute computes public-transport journeys. It uses official GTFS timetables where they
// cover the journey and the date, and the bundled estimate elsewhere.
package commute

import (
	"fmt"
	"log/slog"
	"slices"
	"time"

	"verandah/server/internal/commute/estimate"
	"verandah/server/internal/geography"
)

// Router is safe for concurrent use.
type Router struct {
	bundledNetwork *estimate.Network
	timetables     *timetableCache
}

// NewRouter loads the bundled network and the zip files of feedDirectory, which may be empty. A
// malformed or expired feed is logged and not used. An unreadable directory is an error.
func NewRouter(feedDirectory string, logger *slog.Logger) (*Router, error) {
	bundledNetwork, err := estimate.NewBundledNetwork()
	if err != nil {
		return nil, fmt.Errorf("read bundled network: %w", err)
	}
	feeds, err := readFeeds(feedDirectory, logger)
	if err != nil {
		return nil, err
	}
	return &Router{bundledNetwork: bundledNetwork, timetables: newTimetableCache(feeds, logger)}, nil
}

// FindJourneys returns one journey per destination, or nil where there is none.
func (r *Router) FindJourneys(origin geography.Point, destinations []geography.Point, departure time.Time) []*Journey {
	journeys := r.timetables.getTimetable(departure).FindJourneys(origin, destinations)
	if !slices.Contains(journeys, nil) {
		return journeys
	}
	for destinationIndex, estimated := range r.bundledNetwork.FindJourneys(origin, destinations, estimate.DefaultParameters) {
		if journeys[destinationIndex] == nil {
			journeys[destinationIndex] = estimated
		}
	}
	return journeys
}
