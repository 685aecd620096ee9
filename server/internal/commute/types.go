package commute

import "verandah/server/internal/commute/journey"

// These aliases spare callers an import of package journey.
type (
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
