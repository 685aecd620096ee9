package transit

// FindEarliestArrival returns the earliest time at any destination stop for a traveller who is at
// the origin stops at departure. One footpath may precede, separate and follow the rides.
func (t *Timetable) FindEarliestArrival(originStops, destinationStops []int32, departure int32) (arrival int32, isReachable bool) {
	s := t.acquireSearch()
	defer t.searches.Put(s)
	for _, stop := range destinationStops {
		s.targetSeconds[stop] = 0
		for _, path := range t.incomingFootpaths[stop] {
			s.targetSeconds[path.otherStop] = min(s.targetSeconds[path.otherStop], path.seconds)
		}
	}
	for _, stop := range originStops {
		s.bestArrival = min(s.bestArrival, departure+s.targetSeconds[stop])
		s.setReady(stop, 0, label{departure, 0, noRide})
		for _, path := range t.footpaths[stop] {
			s.setReady(path.otherStop, 0, label{departure + path.seconds, path.seconds, noRide})
		}
	}
	s.scan(departure)
	return s.bestArrival, s.bestArrival < never
}
