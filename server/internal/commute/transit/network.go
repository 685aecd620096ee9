// Package transit routes on GTFS timetables with the connection scan algorithm.
package transit

import (
	"maps"
	"math"
	"slices"

	"verandah/server/internal/commute/gtfs"
	"verandah/server/internal/geography"
)

const (
	maxFootpathMetres       = 250
	footpathMetresPerMinute = 75
	// never is later than any time, and small enough that adding two of them does not overflow.
	never = math.MaxInt32 / 2
)

// Network joins the stops of several feeds with footpaths. It is immutable.
type Network struct {
	feeds []*gtfs.Feed
	// stopOffsets holds the network index of each feed's first stop.
	stopOffsets []int32
	points      []geography.Point
	stopIndex   *geography.Index
	// footpaths lists the walks from each stop, and incomingFootpaths the walks to it.
	footpaths, incomingFootpaths [][]footpath
	// changeSeconds is the time needed to change vehicles at one stop.
	changeSeconds []int32
}

type footpath struct {
	otherStop, seconds int32
}

// NewNetwork connects nearby stops and the platforms of each station, then applies transfers.txt.
func NewNetwork(feeds []*gtfs.Feed) *Network {
	network := &Network{feeds: feeds}
	for _, feed := range feeds {
		network.stopOffsets = append(network.stopOffsets, int32(len(network.points)))
		for _, stop := range feed.Stops {
			network.points = append(network.points, stop.Point)
		}
	}
	network.stopIndex = geography.NewIndex(network.points)
	network.footpaths = make([][]footpath, len(network.points))
	network.changeSeconds = make([]int32, len(network.points))
	for fromStop, point := range network.points {
		for toStop, metres := range network.stopIndex.FindWithin(point, maxFootpathMetres) {
			if toStop != fromStop {
				network.footpaths[fromStop] = append(network.footpaths[fromStop], footpath{int32(toStop), getFootpathSeconds(metres)})
			}
		}
	}
	for feedIndex, feed := range feeds {
		network.applyTransfers(feed, network.stopOffsets[feedIndex])
	}
	network.incomingFootpaths = make([][]footpath, len(network.points))
	for fromStop, paths := range network.footpaths {
		for _, path := range paths {
			network.incomingFootpaths[path.otherStop] = append(network.incomingFootpaths[path.otherStop], footpath{int32(fromStop), path.seconds})
		}
	}
	return network
}

// FindStops returns the network indexes of a stop_id and, for a station, of its platforms.
func (n *Network) FindStops(stopID string) []int32 {
	for feedIndex, feed := range n.feeds {
		stopIndex := slices.IndexFunc(feed.Stops, func(stop gtfs.Stop) bool { return stop.ID == stopID })
		if stopIndex >= 0 {
			return expandStation(stopIndex, groupPlatforms(feed), n.stopOffsets[feedIndex])
		}
	}
	return nil
}

func (n *Network) applyTransfers(feed *gtfs.Feed, stopOffset int32) {
	platforms := groupPlatforms(feed)
	var transfers []gtfs.Transfer
	for _, stationIndex := range slices.Sorted(maps.Keys(platforms)) {
		transfers = append(transfers, gtfs.Transfer{FromIndex: stationIndex, ToIndex: stationIndex})
	}
	transfers = append(transfers, feed.Transfers...)
	// A later rule replaces an earlier one, and a rule for a platform outranks one for its station.
	countStations := func(transfer gtfs.Transfer) int {
		return min(len(platforms[transfer.FromIndex]), 1) + min(len(platforms[transfer.ToIndex]), 1)
	}
	slices.SortStableFunc(transfers, func(a, b gtfs.Transfer) int { return countStations(b) - countStations(a) })
	for _, transfer := range transfers {
		for _, fromStop := range expandStation(transfer.FromIndex, platforms, stopOffset) {
			for _, toStop := range expandStation(transfer.ToIndex, platforms, stopOffset) {
				n.setTransfer(fromStop, toStop, n.getTransferSeconds(transfer, fromStop, toStop))
			}
		}
	}
}

func (n *Network) getTransferSeconds(transfer gtfs.Transfer, fromStop, toStop int32) int32 {
	switch {
	case transfer.Kind == gtfs.TransferForbidden:
		return never
	case transfer.Kind == gtfs.TransferMinimumTime:
		return transfer.MinimumSeconds
	case transfer.Kind == gtfs.TransferTimed || fromStop == toStop:
		return 0
	default:
		return getFootpathSeconds(geography.GetDistanceMetres(n.points[fromStop], n.points[toStop]))
	}
}

func (n *Network) setTransfer(fromStop, toStop, seconds int32) {
	if fromStop == toStop {
		n.changeSeconds[fromStop] = seconds
		return
	}
	n.footpaths[fromStop] = slices.DeleteFunc(n.footpaths[fromStop], func(path footpath) bool { return path.otherStop == toStop })
	if seconds != never {
		n.footpaths[fromStop] = append(n.footpaths[fromStop], footpath{toStop, seconds})
	}
}

// getFootpathSeconds rounds up to whole minutes, which leaves a margin for finding the stop.
func getFootpathSeconds(metres float64) int32 {
	return 60 * int32(max(1, math.Ceil(metres/footpathMetresPerMinute)))
}

func groupPlatforms(feed *gtfs.Feed) map[int][]int {
	platforms := map[int][]int{}
	for stopIndex, stop := range feed.Stops {
		if stop.ParentIndex != gtfs.NoParent {
			platforms[stop.ParentIndex] = append(platforms[stop.ParentIndex], stopIndex)
		}
	}
	return platforms
}

func expandStation(stopIndex int, platforms map[int][]int, stopOffset int32) []int32 {
	stops := []int32{stopOffset + int32(stopIndex)}
	for _, platformIndex := range platforms[stopIndex] {
		stops = append(stops, stopOffset+int32(platformIndex))
	}
	return stops
}
