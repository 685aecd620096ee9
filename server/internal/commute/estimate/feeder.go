package estimate

import (
	"time"

	"verandah/server/internal/commute/journey"
	"verandah/server/internal/geography"
)

// A feeder is a local bus that the tables do not list.
const (
	// maxFeederMetres limits a feeder to or from a main stop.
	maxFeederMetres = 10_000
	// maxDirectFeederMetres limits a journey by feeder alone.
	maxDirectFeederMetres = 30_000
	// feederWalk is the walk between a door and a feeder's stop.
	feederWalk = 5 * time.Minute
	// maxLineMetres caps the distance that Parameters.FeederWaitPerKM applies to.
	maxLineMetres = 5_000

	// A regional campus is assumed to have a half-hourly town bus, on roads without city traffic.
	townBusWait     = 15 * time.Minute
	townBusSpeedKPH = 18
)

// door is one end of a journey.
type door struct {
	point geography.Point
	// nearbyStops are the stops within walking distance and the main stops within reach of a feeder.
	nearbyStops []nearbyStop
	// lineMetres is the distance to the nearest listed stop, at most maxLineMetres.
	lineMetres float64
}

type nearbyStop struct {
	stopIndex int
	metres    float64
}

func (network *Network) newDoor(point geography.Point) door {
	result := door{point: point, lineMetres: maxLineMetres}
	for stopIndex, metres := range network.stopIndex.FindWithin(point, maxFeederMetres) {
		result.lineMetres = min(result.lineMetres, metres)
		if metres <= journey.MaxStopWalkMetres || network.stops[stopIndex].isMainStop {
			result.nearbyStops = append(result.nearbyStops, nearbyStop{stopIndex, metres})
		}
	}
	return result
}

func (d door) isRegional() bool {
	return len(d.nearbyStops) == 0
}

func (s *search) addFeederRide(from *step, metres, lineMetres float64) step {
	wait := s.parameters.FeederWait + time.Duration(lineMetres/1000*float64(s.parameters.FeederWaitPerKM))
	return from.addRide(newLocalBusSegment(metres, s.parameters.FeederSpeedKPH), wait)
}

func newLocalBusSegment(metres, speedKPH float64) journey.Segment {
	return journey.Segment{Mode: journey.ModeBus, Duration: time.Duration(metres / 1000 / speedKPH * float64(time.Hour))}
}
