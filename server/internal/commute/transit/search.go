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

// search is the reusable state of one scan.
type search struct {
	*Timetable
	// ready holds when a vehicle can be boarded at each stop, and alighted when one can be left.
	// They differ because a footpath may follow a ride but not another footpath.
	ready, alighted []levels
	// earliestReady repeats the last level of ready, so that the scan's first test stays in cache.
	earliestReady []int32
	boardings     []boarding
	rides         []ride
	// boardingChanges lets scanBatch undo a pass.
	boardingChanges []boardingChange
	// targetSeconds is the time from each stop to the only destination, if the search has one.
	targetSeconds []int32
	// bestArrival ends the scan, because no later departure can improve it.
	bestArrival int32
}

func newSearch(timetable *Timetable) *search {
	stopCount := len(timetable.points)
	return &search{
		Timetable: timetable,
		ready:     make([]levels, stopCount), alighted: make([]levels, stopCount),
		earliestReady: make([]int32, stopCount), targetSeconds: make([]int32, stopCount),
		boardings: make([]boarding, len(timetable.routes)),
	}
}

// acquireSearch returns a reset search. The caller returns it to t.searches.
func (t *Timetable) acquireSearch() *search {
	s := t.searches.Get().(*search)
	var unreached levels
	for level := range unreached {
		unreached[level].time = never
	}
	for stop := range s.ready {
		s.ready[stop], s.alighted[stop], s.earliestReady[stop], s.targetSeconds[stop] = unreached, unreached, never, never
	}
	clear(s.boardings)
	s.rides, s.bestArrival = s.rides[:0], never
	return s
}

func (s *search) scan(departure int32) {
	connections := s.connections
	index := sort.Search(len(connections), func(i int) bool { return connections[i].departure >= departure })
	for index < len(connections) && connections[index].departure < s.bestArrival {
		// A batch shares its departure, and either all or none of its connections take zero time.
		first := connections[index]
		isInstant := first.arrival == first.departure
		end := index + 1
		for end < len(connections) && connections[end].departure == first.departure && (!isInstant || connections[end].arrival == first.departure) {
			end++
		}
		s.scanBatch(index, end)
		index = end
	}
}

// scanBatch repeats while a pass makes a stop ready at the batch's own departure time. Connections
// of zero duration, common in timetables rounded to minutes, can feed each other in any order.
func (s *search) scanBatch(start, end int) {
	for {
		s.boardingChanges = s.boardingChanges[:0]
		if needsRepeat := s.scanConnections(start, end); !needsRepeat {
			return
		}
		// Without this, a run boarded late in the batch would count as boarded at its earlier stops.
		for _, change := range slices.Backward(s.boardingChanges) {
			s.boardings[change.run] = change.previous
		}
	}
}

func (s *search) scanConnections(start, end int) (needsRepeat bool) {
	for index := start; index < end; index++ {
		c := &s.connections[index]
		if s.earliestReady[c.fromStop] <= c.departure && c.canBoard {
			s.board(c, int32(index))
		}
		if level := s.boardings[c.run].level; level > 0 && c.canAlight && c.arrival < s.alighted[c.toStop][level].time {
			s.alight(c, int32(index))
			needsRepeat = needsRepeat || c.arrival == c.departure
		}
	}
	return needsRepeat
}

// board enters the run here if that takes fewer rides, or as many rides and less walking.
func (s *search) board(c *connection, connectionIndex int32) {
	ready := &s.ready[c.fromStop]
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

func (s *search) alight(c *connection, connectionIndex int32) {
	current := s.boardings[c.run]
	s.rides = append(s.rides, ride{current, connectionIndex})
	rideIndex, walkSeconds := int32(len(s.rides)-1), current.from.walkSeconds
	s.alighted[c.toStop].improve(current.level, label{c.arrival, walkSeconds, rideIndex})
	s.bestArrival = min(s.bestArrival, c.arrival+s.targetSeconds[c.toStop])
	s.setReady(c.toStop, current.level, label{c.arrival + s.changeSeconds[c.toStop], walkSeconds, rideIndex})
	for _, path := range s.footpaths[c.toStop] {
		s.setReady(path.otherStop, current.level, label{c.arrival + path.seconds, walkSeconds + path.seconds, rideIndex})
	}
}

func (s *search) setReady(stop, level int32, candidate label) {
	s.ready[stop].improve(level, candidate)
	s.earliestReady[stop] = min(s.earliestReady[stop], candidate.time)
}
