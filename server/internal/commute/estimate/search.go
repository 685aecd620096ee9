package estimate

import (
	"math"
	"slices"
	"time"

	"verandah/server/internal/commute/journey"
	"verandah/server/internal/geography"
)

const maxLineRideCount = 4

type search struct {
	*Network
	parameters Parameters
	origin     door
	// best holds the cheapest path to each stop, or nil.
	best []*step
	// beforeRides and afterRides are the copies of best that a round reads.
	beforeRides, afterRides []*step
}

// FindJourneys returns one journey per destination, or nil where the network has none.
func (network *Network) FindJourneys(origin geography.Point, destinations []geography.Point, parameters Parameters) []*journey.Journey {
	s := search{Network: network, parameters: parameters, origin: network.newDoor(origin), best: make([]*step, len(network.stops))}
	s.reachFirstStops()
	for range maxLineRideCount {
		s.addRound()
	}
	journeys := make([]*journey.Journey, len(destinations))
	for destinationIndex, destination := range destinations {
		if lastStep := s.reachDestination(network.newDoor(destination)); lastStep != nil {
			journeys[destinationIndex] = newJourney(lastStep)
		}
	}
	return journeys
}

func (s *search) reachFirstStops() {
	start := &step{}
	feederStop := start.addWalk(feederWalk)
	for _, nearby := range s.origin.nearbyStops {
		if nearby.metres <= journey.MaxStopWalkMetres {
			keepCheaper(&s.best[nearby.stopIndex], start.addWalk(journey.GetWalkingDuration(nearby.metres)))
		} else {
			keepCheaper(&s.best[nearby.stopIndex], s.addFeederRide(&feederStop, nearby.metres, s.origin.lineMetres))
		}
	}
}

// addRound extends the paths by one ride and the walk that may follow it.
func (s *search) addRound() {
	s.beforeRides = append(s.beforeRides[:0], s.best...)
	for lineIndex := range s.lines {
		s.rideLine(&s.lines[lineIndex])
	}
	s.afterRides = append(s.afterRides[:0], s.best...)
	for stopIndex, arrival := range s.afterRides {
		if arrival != s.beforeRides[stopIndex] {
			for _, walk := range s.stops[stopIndex].transfers {
				keepCheaper(&s.best[walk.stopIndex], arrival.addWalk(walk.duration))
			}
		}
	}
}

func (s *search) rideLine(riddenLine *line) {
	lineWait := time.Duration(float64(riddenLine.headway) * s.parameters.WaitFraction)
	var boarding *step
	var boardingOffset time.Duration
	// bestStartCost is the cost of boarding, projected back to the line's first stop.
	bestStartCost := time.Duration(math.MaxInt64)
	for _, visit := range riddenLine.stops {
		if boarding != nil {
			ride := journey.Segment{Mode: riddenLine.mode, Line: riddenLine.name, Duration: visit.offset - boardingOffset}
			keepCheaper(&s.best[visit.stopIndex], boarding.addRide(ride, lineWait))
		}
		if candidate := s.beforeRides[visit.stopIndex]; candidate != nil {
			if startCost := candidate.cost - visit.offset; startCost < bestStartCost {
				boarding, boardingOffset, bestStartCost = candidate, visit.offset, startCost
			}
		}
	}
}

func (s *search) reachDestination(destination door) *step {
	best := s.findDirectPath(destination)
	for _, nearby := range destination.nearbyStops {
		arrival := s.best[nearby.stopIndex]
		if arrival == nil || best != nil && arrival.cost >= best.cost {
			continue
		}
		if nearby.metres <= journey.MaxStopWalkMetres {
			keepCheaper(&best, arrival.addWalk(journey.GetWalkingDuration(nearby.metres)))
		} else if arrival.hasRide() {
			ride := s.addFeederRide(arrival, nearby.metres, destination.lineMetres)
			keepCheaper(&best, ride.addWalk(feederWalk))
		}
	}
	return best
}

// findDirectPath returns the cheapest path that uses no listed line, or nil.
func (s *search) findDirectPath(destination door) *step {
	metres := geography.GetDistanceMetres(s.origin.point, destination.point)
	if metres > maxDirectFeederMetres {
		return nil
	}
	start := &step{}
	best := new(start.addWalk(journey.GetWalkingDuration(metres)))
	feederStop := start.addWalk(feederWalk)
	ride := s.addFeederRide(&feederStop, metres, max(s.origin.lineMetres, destination.lineMetres))
	if destination.isRegional() {
		ride = feederStop.addRide(newLocalBusSegment(metres, townBusSpeedKPH), townBusWait)
	}
	keepCheaper(&best, ride.addWalk(feederWalk))
	return best
}

func newJourney(lastStep *step) *journey.Journey {
	var segments []journey.Segment
	for current := lastStep; current.previous != nil; current = current.previous {
		segments = append(segments, current.segment)
	}
	slices.Reverse(segments)
	return journey.New(journey.SourceEstimate, lastStep.elapsed, segments)
}
