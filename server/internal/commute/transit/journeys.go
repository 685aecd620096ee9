package transit

import (
	"slices"
	"time"

	"verandah/server/internal/commute/journey"
	"verandah/server/internal/geography"
)

const (
	ridePenaltySeconds = int32(journey.RidePenalty / time.Second)
	// maxDirectWalkMetres is the longest straight-line distance of a journey made only on foot.
	maxDirectWalkMetres = 3000
)

// FindJourneys leaves origin at the timetable's start, and returns one journey per destination. An
// entry is nil unless both ends are within walking distance of a served stop and connected.
func (t *Timetable) FindJourneys(origin geography.Point, destinations []geography.Point) []*journey.Journey {
	journeys := make([]*journey.Journey, len(destinations))
	originWalks := t.findStopWalks(origin)
	if len(originWalks) == 0 {
		return journeys
	}
	s := t.acquireSearch()
	defer t.searches.Put(s)
	for _, walk := range originWalks {
		s.setReady(walk.otherStop, 0, label{walk.seconds, walk.seconds, noRide})
	}
	s.scan(0)
	for destinationIndex, destination := range destinations {
		if arrival := s.chooseArrival(origin, destination); arrival.time < never {
			journeys[destinationIndex] = s.buildJourney(arrival)
		}
	}
	return journeys
}

func (t *Timetable) findStopWalks(point geography.Point) []footpath {
	var walks []footpath
	for stop, metres := range t.stopIndex.FindWithin(point, journey.MaxStopWalkMetres) {
		if t.isServed[stop] {
			walks = append(walks, footpath{int32(stop), getWalkingSeconds(metres)})
		}
	}
	return walks
}

func (s *search) chooseArrival(origin, destination geography.Point) label {
	best := label{time: never}
	destinationWalks := s.findStopWalks(destination)
	if metres := geography.GetDistanceMetres(origin, destination); metres <= maxDirectWalkMetres && len(destinationWalks) > 0 {
		best = label{getWalkingSeconds(metres), getWalkingSeconds(metres), noRide}
	}
	bestCost := best.time
	for _, walk := range destinationWalks {
		for level, alighted := range s.getLabels(walk.otherStop).alighted {
			if cost := alighted.time + walk.seconds + int32(level)*ridePenaltySeconds; cost < bestCost {
				best, bestCost = label{alighted.time + walk.seconds, alighted.walkSeconds + walk.seconds, alighted.lastRide}, cost
			}
		}
	}
	return best
}

// buildJourney follows the rides backwards. Each walk is the difference between two labels' totals.
func (s *search) buildJourney(arrival label) *journey.Journey {
	var segments []journey.Segment
	current := arrival
	for current.lastRide != noRide {
		lastRide := s.rides[current.lastRide]
		first, last := s.connections[lastRide.connectionIndex], s.connections[lastRide.alightingIndex]
		route := s.routes[first.run]
		segments = append(segments,
			journey.Segment{Mode: journey.ModeWalk, Duration: toDuration(current.walkSeconds - lastRide.from.walkSeconds)},
			journey.Segment{Mode: route.Mode, Line: route.Name, Duration: toDuration(last.arrival - first.departure)},
		)
		current = lastRide.from
	}
	segments = append(segments, journey.Segment{Mode: journey.ModeWalk, Duration: toDuration(current.walkSeconds)})
	slices.Reverse(segments)
	return journey.New(journey.SourceTimetable, toDuration(arrival.time), segments)
}

func getWalkingSeconds(metres float64) int32 {
	return int32(journey.GetWalkingDuration(metres) / time.Second)
}

func toDuration(seconds int32) time.Duration {
	return time.Duration(seconds) * time.Second
}
