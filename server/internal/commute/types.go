package commute

import (
	"verandah/server/internal/commute/journey"
	"verandah/server/internal/geography"
)

// These aliases let callers import this package alone.
type (
	// Point is a WGS 84 coordinate in degrees.
	Point = geography.Point
	// Journey is a door-to-door journey.
	Journey = journey.Journey
	// Leg is one walk or ride of a journey.
	Leg = journey.Leg
	// Mode is the means of travel on a leg.
	Mode = journey.Mode
	// Source is the data that a journey was computed from.
	Source = journey.Source
)

// The sources of a journey.
const (
	SourceEstimate  = journey.SourceEstimate
	SourceTimetable = journey.SourceTimetable
)
