package transit

import (
	"slices"
	"sort"
)

const (
	// levelCount bounds the ride counts that a search tells apart. Level n holds the best result
	// with at most n rides, and the last level has no limit.
	levelCount = 6
	lastLevel  = levelCount - 1
	noRide     = -1
)

// label is a time at a stop and the path that achieves it.
type label struct {
	time int32
	// walkSeconds is the path's total walking time.
	walkSeconds int32
	// lastRide indexes search.rides, or is noRide.
	lastRide int32
}

type levels [levelCount]label

// improve stores candidate at level and at each higher level where it is earlier.
func (l *levels) improve(level int32, candidate label) {
	for ; level < levelCount && candidate.time < l[level].time; level++ {
		l[level] = candidate
	}
}

// boarding records where a run was entered. Its level is 0 while the run is unreached.
type boarding struct {
	level, connectionIndex int32
	from                   label
}

type ride struct {
	boarding
	alightingIndex int32
}

type boardingChange struct {
	run      int32
	previous boarding
}

// stopState is what the scan reads for every connection. It is small, so that it stays in cache.
type stopState struct {
	earliestReady, lastScannedDeparture int32
	// labelsIndex indexes search.labels. Index 0 is shared by the stops that are unreached.
	labelsIndex int32
	// targetSeconds is the time to the only destination, if the search has one.
	targetSeconds int32
}

// stopLabels holds when a vehicle can be boarded at a stop, and when one can be left there. They
// differ because a footpath may follow a ride but not another footpath.
type stopLabels struct {
	ready, alighted levels
}

// search is the reusable state of one scan.
type search struct {
	*Timetable
	stops     []stopState
	labels    []stopLabels
	boardings []boarding
	rides     []ride
	// boardingChanges lets scanBatch undo a pass.
	boardingChanges []boardingChange
	needsRepeat     bool
	// comparesBoardings looks for a better stop at which to board a run that is already reached.
	comparesBoardings bool
	// bestArrival ends the scan, because no later departure can improve it.
	bestArrival int32
}

func newSearch(timetable *Timetable) *search {
	var unreached levels
	for level := range unreached {
		unreached[level].time = never
	}
	return &search{
		Timetable: timetable,
		stops:     make([]stopState, len(timetable.points)),
		labels:    []stopLabels{{unreached, unreached}},
		boardings: make([]boarding, len(timetable.routes)),
	}
}

// acquireSearch returns a reset search. The caller returns it to t.searches.
func (t *Timetable) acquireSearch() *search {
	s := t.searches.Get().(*search)
	for stop := range s.stops {
		s.stops[stop] = stopState{earliestReady: never, lastScannedDeparture: -1, targetSeconds: never}
	}
	clear(s.boardings)
	s.labels, s.rides, s.bestArrival, s.comparesBoardings = s.labels[:1], s.rides[:0], never, true
	return s
}

func (s *search) getLabels(stop int32) *stopLabels {
	return &s.labels[s.stops[stop].labelsIndex]
}

// getWritableLabels returns a pointer that is valid until the next call.
func (s *search) getWritableLabels(stop int32) *stopLabels {
	if s.stops[stop].labelsIndex == 0 {
		s.stops[stop].labelsIndex = int32(len(s.labels))
		s.labels = append(s.labels, s.labels[0])
	}
	return s.getLabels(stop)
}

func (s *search) scan(departure int32) {
	firstIndex := sort.Search(len(s.batches), func(i int) bool { return s.batches[i].departure >= departure })
	for _, current := range s.batches[firstIndex:] {
		if current.departure >= s.bestArrival {
			return
		}
		s.scanBatch(current)
	}
}

// scanBatch repeats while a pass makes a stop ready for a departure that it has already scanned.
// Connections of zero duration, common in timetables rounded to minutes, can meet in any order.
func (s *search) scanBatch(current batch) {
	for {
		s.boardingChanges, s.needsRepeat = s.boardingChanges[:0], false
		s.scanConnections(current.start, current.end)
		if !s.needsRepeat {
			return
		}
		// Without this, a run boarded late in the batch would count as boarded at its earlier stops.
		for _, change := range slices.Backward(s.boardingChanges) {
			s.boardings[change.run] = change.previous
		}
	}
}

func (s *search) scanConnections(start, end int32) {
	stops, boardings := s.stops, s.boardings
	for offset, c := range s.connections[start:end] {
		from := &stops[c.fromStop]
		from.lastScannedDeparture = c.departure
		if from.earliestReady <= c.departure && c.canBoard && (s.comparesBoardings || boardings[c.run].level == 0) {
			s.board(start + int32(offset))
		}
		if level := boardings[c.run].level; level > 0 && c.canAlight && c.arrival < s.bestArrival {
			if c.arrival < s.getLabels(c.toStop).alighted[level].time {
				s.alight(start + int32(offset))
			}
		}
	}
}

// board enters the run here if that takes fewer rides, or as many rides and less walking.
func (s *search) board(connectionIndex int32) {
	c := &s.connections[connectionIndex]
	ready := &s.getLabels(c.fromStop).ready
	readyLevel := int32(0)
	for ready[readyLevel].time > c.departure {
		readyLevel++
	}
	level, current := min(readyLevel+1, lastLevel), &s.boardings[c.run]
	if current.level == 0 || level < current.level || level == current.level && ready[readyLevel].walkSeconds < current.from.walkSeconds {
		s.boardingChanges = append(s.boardingChanges, boardingChange{c.run, *current})
		*current = boarding{level, connectionIndex, ready[readyLevel]}
	}
}

func (s *search) alight(connectionIndex int32) {
	c := &s.connections[connectionIndex]
	current := s.boardings[c.run]
	s.rides = append(s.rides, ride{current, connectionIndex})
	rideIndex, walkSeconds := int32(len(s.rides)-1), current.from.walkSeconds
	s.getWritableLabels(c.toStop).alighted.improve(current.level, label{c.arrival, walkSeconds, rideIndex})
	s.bestArrival = min(s.bestArrival, c.arrival+s.stops[c.toStop].targetSeconds)
	s.setReady(c.toStop, current.level, label{c.arrival + s.changeSeconds[c.toStop], walkSeconds, rideIndex})
	for _, path := range s.footpaths[c.toStop] {
		s.setReady(path.otherStop, current.level, label{c.arrival + path.seconds, walkSeconds + path.seconds, rideIndex})
	}
}

func (s *search) setReady(stop, level int32, candidate label) {
	if candidate.time >= s.getLabels(stop).ready[level].time {
		return
	}
	s.getWritableLabels(stop).ready.improve(level, candidate)
	state := &s.stops[stop]
	state.earliestReady = min(state.earliestReady, candidate.time)
	s.needsRepeat = s.needsRepeat || candidate.time == state.lastScannedDeparture
}
