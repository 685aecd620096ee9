// Package gtfs reads the parts of a GTFS Schedule feed that routing needs.
package gtfs

import (
	"time"

	"verandah/server/internal/commute/journey"
	"verandah/server/internal/geography"
)

// NoParent is the ParentIndex of a stop outside a station.
const NoParent = -1

// Feed refers to its records by slice index. Its times are seconds since GetServiceDayStart.
type Feed struct {
	// Name identifies the feed in logs and errors.
	Name      string
	Zone      *time.Location
	Stops     []Stop
	Routes    []Route
	Services  []Service
	Trips     []Trip
	Transfers []Transfer
	// FirstDate and LastDate bound the dates for which the feed is complete.
	FirstDate, LastDate Date
}

// Stop is a stop, platform or station.
type Stop struct {
	ID          string
	Point       geography.Point
	ParentIndex int
}

// Route is a line as passengers know it.
type Route struct {
	Name string
	Mode journey.Mode
}

// Trip is one run of a vehicle or, with Frequencies, a template for several.
type Trip struct {
	RouteIndex   int
	ServiceIndex int
	StopTimes    []StopTime
	Frequencies  []Frequency
}

// StopTime uses 32-bit fields because a state's feed has millions of them.
type StopTime struct {
	StopIndex, Sequence int32
	Arrival, Departure  int32
	CanBoard, CanAlight bool
}

// Frequency starts a trip every HeadwaySeconds from Start until before End.
type Frequency struct {
	Start, End, HeadwaySeconds int32
}

// TransferKind is a transfer_type that applies to a pair of stops.
type TransferKind int

// The values are those of transfer_type.
const (
	TransferRecommended TransferKind = iota
	TransferTimed
	TransferMinimumTime
	TransferForbidden
)

// Transfer is a rule between two stops or stations.
type Transfer struct {
	FromIndex, ToIndex int
	Kind               TransferKind
	MinimumSeconds     int32
}
