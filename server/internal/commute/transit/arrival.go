package transit

// FindEarliestArrival returns the earliest time at any destination stop for a traveller who is at
// the origin stops at departure. One footpath may precede, separate and follow the rides.
func (t *Timetable) FindEarliestArrival(originStops, destinationStops []int32, departure int32) (arrival int32, isReachable bool) {
	s := t.acquireSearch()
	defer t.searches.Put(s)
	for _, stop := range destinationStops {
		s.stops[stop].targetSeconds = 0
		for _, path := range t.incomingFootpaths[stop] {
			s.stops[path.otherStop].targetSeconds = min(s.stops[path.otherStop].targetSeconds, path.seconds)
		}
	}
	// Only the time is needed, so starting at the last level skips the comparison of ride counts.
	s.comparesBoardings = false
	for _, stop := range originStops {
		s.bestArrival = min(s.bestArrival, departure+s.stops[stop].targetSeconds)
		s.setReady(stop, lastLevel, label{departure, 0, noRide})
		for _, path := range t.footpaths[stop] {
			s.setReady(path.otherStop, lastLevel, label{departure + path.seconds, path.seconds, noRide})
		}
	}
	s.scan(departure)
	return s.bestArrival, s.bestArrival < never
}
