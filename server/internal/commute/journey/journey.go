// Package journey defines the result that the estimate and the timetable router share.
package journey

import (
	"math"
	"time"
)

// RidePenalty is the time that an additional ride must save to be chosen. It is not part of the result.
const RidePenalty = 2 * time.Minute

// Mode is the means of travel on one leg.
type Mode string

// The modes of a leg.
const (
	ModeWalk  Mode = "walk"
	ModeBus   Mode = "bus"
	ModeTrain Mode = "train"
	ModeMetro Mode = "metro"
	ModeTram  Mode = "tram"
	ModeFerry Mode = "ferry"
)

// Source is the data that a journey was computed from.
type Source string

// The sources of a journey.
const (
	SourceEstimate  Source = "estimate"
	SourceTimetable Source = "timetable"
)

// Journey has no stop names or coordinates, because they would narrow a listing's location.
type Journey struct {
	// Minutes is door to door, so it exceeds the sum of the legs by the waiting time.
	Minutes        int    `json:"minutes"`
	Source         Source `json:"source"`
	WalkingMinutes int    `json:"walkingMinutes"`
	TransferCount  int    `json:"transferCount"`
	Legs           []Leg  `json:"legs"`
}

// Leg is one walk or one ride. Line is empty for a walk and for an estimated local bus.
type Leg struct {
	Mode    Mode   `json:"mode"`
	Line    string `json:"line"`
	Minutes int    `json:"minutes"`
}

// Segment is a leg before rounding.
type Segment struct {
	Mode     Mode
	Line     string
	Duration time.Duration
}

// New rounds segments to legs, joins consecutive walks and omits walks that round to zero.
func New(source Source, duration time.Duration, segments []Segment) *Journey {
	result := &Journey{Source: source}
	rideCount, legMinutes := 0, 0
	for _, segment := range joinWalks(segments) {
		leg := Leg{Mode: segment.Mode, Line: segment.Line, Minutes: roundToMinutes(segment.Duration)}
		if leg.Mode == ModeWalk {
			result.WalkingMinutes += leg.Minutes
		} else {
			leg.Minutes = max(leg.Minutes, 1)
			rideCount++
		}
		if leg.Minutes > 0 {
			result.Legs = append(result.Legs, leg)
			legMinutes += leg.Minutes
		}
	}
	if len(result.Legs) == 0 {
		return New(source, time.Minute, []Segment{{Mode: ModeWalk, Duration: time.Minute}})
	}
	result.TransferCount = max(rideCount-1, 0)
	// Rounding each leg can add up to more than the rounded total.
	result.Minutes = max(roundToMinutes(duration), legMinutes)
	return result
}

func joinWalks(segments []Segment) []Segment {
	var joined []Segment
	for _, segment := range segments {
		if lastIndex := len(joined) - 1; lastIndex >= 0 && segment.Mode == ModeWalk && joined[lastIndex].Mode == ModeWalk {
			joined[lastIndex].Duration += segment.Duration
		} else {
			joined = append(joined, segment)
		}
	}
	return joined
}

func roundToMinutes(duration time.Duration) int {
	return int(math.Round(duration.Minutes()))
}
