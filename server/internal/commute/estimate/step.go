package estimate

import (
	"time"

	"verandah/server/internal/commute/journey"
)

// step is the last segment of a path from the origin. Steps are immutable.
type step struct {
	previous *step
	segment  journey.Segment
	elapsed  time.Duration
	// cost is elapsed plus journey.RidePenalty for each ride.
	cost time.Duration
}

func (s *step) addWalk(duration time.Duration) step {
	return step{s, journey.Segment{Mode: journey.ModeWalk, Duration: duration}, s.elapsed + duration, s.cost + duration}
}

func (s *step) addRide(ride journey.Segment, wait time.Duration) step {
	return step{s, ride, s.elapsed + wait + ride.Duration, s.cost + wait + ride.Duration + journey.RidePenalty}
}

func (s *step) hasRide() bool {
	return s.cost > s.elapsed
}

// keepCheaper replaces *best with candidate when candidate costs less.
func keepCheaper(best **step, candidate step) {
	if *best == nil || candidate.cost < (*best).cost {
		*best = new(candidate)
	}
}
