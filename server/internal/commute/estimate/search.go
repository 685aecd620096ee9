package estimate

import (
	"math"
	"slices"
	"time"

	"verandah/server/internal/commute/geo"
	"verandah/server/internal/commute/journey"
)

const (
	maxLineRideCount = 4
	// maxFeederMetres limits a local bus to or from a main stop.
	maxFeederMetres = 10_000
	// maxDirectFeederMetres limits a journey by local bus alone, which serves regional campuses.
	maxDirectFeederMetres = 30_000
	// feederWalk is the walk between a door and the stop of a local bus.
	feederWalk = 5 * time.Minute
	// ridePenalty is the time that an additional ride must save. It is not part of the result.
	ridePenalty = 2 * time.Minute
)

// step is the last segment of a path from the origin. Steps are immutable.
type step struct {
	previous *step
	segment  journey.Segment
	elapsed  time.Duration
	// cost is elapsed plus ridePenalty for each ride.
	cost time.Duration
}

func (s *step) addWalk(duration time.Duration) step {
	return step{s, journey.Segment{Mode: journey.ModeWalk, Duration: duration}, s.elapsed + duration, s.cost + duration}
}

func (s *step) addRide(ride journey.Segment, wait time.Duration) step {
	return step{s, ride, s.elapsed + wait + ride.Duration, s.cost + wait + ride.Duration + ridePenalty}
}

func (s *step) hasRide() bool {
	return s.cost > s.elapsed
}

// keepCheaper replaces *best with candidate when candidate costs less.
func keepCheaper(best **step, candidate step) {
	if *best == nil || candidate.cost < (*best).cost {
		stored := candidate
		*best = &stored
	}
}

type search struct {
	*Network
	parameters Parameters
	origin     geo.Point
	// best holds the cheapest path to each stop, or nil.
	best []*step
}

// FindJourneys returns one journey per destination, or nil where the network has none.
func (network *Network) FindJourneys(origin geo.Point, destinations []geo.Point, parameters Parameters) []*journey.Journey {
	s := search{Network: network, parameters: parameters, origin: origin, best: make([]*step, len(network.stops))}
	s.reachFirstStops()
	for range maxLineRideCount {
		s.addRound()
	}
	journeys := make([]*journey.Journey, len(destinations))
	for destinationIndex, destination := range destinations {
		if lastStep := s.reachDestination(destination); lastStep != nil {
			journeys[destinationIndex] = newJourney(lastStep)
		}
	}
	return journeys
}

func (s *search) reachFirstStops() {
	start := &step{}
	feederStop := start.addWalk(feederWalk)
	for stopIndex, metres := range s.stopIndex.FindWithin(s.origin, maxFeederMetres) {
		if metres <= journey.MaxStopWalkMetres {
			keepCheaper(&s.best[stopIndex], start.addWalk(journey.GetWalkingDuration(metres)))
		} else if s.stops[stopIndex].isMainStop {
			keepCheaper(&s.best[stopIndex], s.addFeederRide(&feederStop, metres))
		}
	}
}

// addRound extends the paths by one ride and the walk that may follow it.
func (s *search) addRound() {
	beforeRides := slices.Clone(s.best)
	for lineIndex := range s.lines {
		s.rideLine(&s.lines[lineIndex], beforeRides)
	}
	for stopIndex, arrival := range slices.Clone(s.best) {
		if arrival != beforeRides[stopIndex] {
			for _, walk := range s.stops[stopIndex].transfers {
				keepCheaper(&s.best[walk.stopIndex], arrival.addWalk(walk.duration))
			}
		}
	}
}

func (s *search) rideLine(riddenLine *line, beforeRides []*step) {
	lineWait := time.Duration(float64(riddenLine.headway) * s.parameters.WaitFraction)
	var boarding *step
	var boardingOffset time.Duration
	// bestStartCost is the cost of boarding, projected back to the line's first stop.
	bestStartCost := time.Duration(math.MaxInt64)
	for _, visit := range riddenLine.stops {
		if boarding != nil {
			ride := journey.Segment{Mode: riddenLine.mode, Line: riddenLine.name, Duration: visit.offset - boardingOffset}
			keepCheaper(&s.best[visit.stopIndex], boarding.addRide(ride, lineWait+s.getTransferTime(boarding)))
		}
		if candidate := beforeRides[visit.stopIndex]; candidate != nil {
			if startCost := candidate.cost + s.getTransferTime(candidate) - visit.offset; startCost < bestStartCost {
				boarding, boardingOffset, bestStartCost = candidate, visit.offset, startCost
			}
		}
	}
}

func (s *search) reachDestination(destination geo.Point) *step {
	var best *step
	start := &step{}
	directMetres := geo.GetDistanceMetres(s.origin, destination)
	if directMetres <= journey.MaxDirectWalkMetres {
		keepCheaper(&best, start.addWalk(journey.GetWalkingDuration(directMetres)))
	}
	if directMetres <= maxDirectFeederMetres {
		feederStop := start.addWalk(feederWalk)
		ride := s.addFeederRide(&feederStop, directMetres)
		keepCheaper(&best, ride.addWalk(feederWalk))
	}
	for stopIndex, metres := range s.stopIndex.FindWithin(destination, maxFeederMetres) {
		arrival := s.best[stopIndex]
		// A local bus straight to the destination is the direct case above.
		if arrival == nil || arrival.segment.Mode == journey.ModeBus && arrival.segment.Line == "" {
			continue
		}
		if metres <= journey.MaxStopWalkMetres {
			keepCheaper(&best, arrival.addWalk(journey.GetWalkingDuration(metres)))
		} else if s.stops[stopIndex].isMainStop && arrival.hasRide() && (best == nil || arrival.cost < best.cost) {
			ride := s.addFeederRide(arrival, metres)
			keepCheaper(&best, ride.addWalk(feederWalk))
		}
	}
	return best
}

func (s *search) addFeederRide(from *step, metres float64) step {
	duration := time.Duration(metres / 1000 / s.parameters.FeederSpeedKPH * float64(time.Hour))
	return from.addRide(journey.Segment{Mode: journey.ModeBus, Duration: duration}, s.parameters.FeederWait+s.getTransferTime(from))
}

func (s *search) getTransferTime(from *step) time.Duration {
	if from.hasRide() {
		return s.parameters.TransferTime
	}
	return 0
}

func newJourney(lastStep *step) *journey.Journey {
	var segments []journey.Segment
	for current := lastStep; current.previous != nil; current = current.previous {
		segments = append(segments, current.segment)
	}
	slices.Reverse(segments)
	return journey.New(journey.SourceEstimate, lastStep.elapsed, segments)
}
