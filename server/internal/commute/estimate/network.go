// Package estimate computes typical morning-peak journeys on the bundled, frequency-based network.
package estimate

import (
	"embed"
	"io/fs"
	"time"

	"verandah/server/internal/commute/journey"
	"verandah/server/internal/geography"
)

const maxTransferMetres = 600

//go:embed lines
var bundledTables embed.FS

// Network is immutable after construction, so it is safe for concurrent use.
type Network struct {
	stops     []stop
	lines     []line
	stopIndex *geography.Index
}

type stop struct {
	point geography.Point
	// isMainStop is true for a stop of the tables. Only those are served by feeder buses.
	isMainStop bool
	transfers  []transfer
}

type transfer struct {
	stopIndex int
	duration  time.Duration
}

// line is one direction of a table row.
type line struct {
	mode    journey.Mode
	name    string
	headway time.Duration
	stops   []lineStop
}

type lineStop struct {
	stopIndex int
	offset    time.Duration
}

// NewBundledNetwork reads the line tables that are compiled into the server.
func NewBundledNetwork() (*Network, error) {
	tables, err := fs.Sub(bundledTables, "lines")
	if err != nil {
		return nil, err
	}
	return NewNetwork(tables)
}

// NewNetwork reads one directory of tables per city.
func NewNetwork(tables fs.FS) (*Network, error) {
	directories, err := fs.ReadDir(tables, ".")
	if err != nil {
		return nil, err
	}
	network := &Network{}
	for _, directory := range directories {
		if err := network.readCity(tables, directory.Name()); err != nil {
			return nil, err
		}
	}
	network.connectStops()
	return network, nil
}

func (network *Network) addStop(point geography.Point, isMainStop bool) int {
	network.stops = append(network.stops, stop{point: point, isMainStop: isMainStop})
	return len(network.stops) - 1
}

func (network *Network) connectStops() {
	points := make([]geography.Point, len(network.stops))
	for stopIndex, networkStop := range network.stops {
		points[stopIndex] = networkStop.point
	}
	network.stopIndex = geography.NewIndex(points)
	for fromIndex := range network.stops {
		from := &network.stops[fromIndex]
		for toIndex, metres := range network.stopIndex.FindWithin(from.point, maxTransferMetres) {
			if toIndex != fromIndex {
				from.transfers = append(from.transfers, transfer{toIndex, journey.GetWalkingDuration(metres)})
			}
		}
	}
}
