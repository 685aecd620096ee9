package estimate

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"verandah/server/internal/commute/journey"
	"verandah/server/internal/geography"
)

func readBundledNetwork(t *testing.T) *Network {
	t.Helper()
	network, err := NewBundledNetwork()
	require.NoError(t, err)
	return network
}

// A mistyped coordinate or minute shows as an impossible speed.
func TestBundledLinesHavePlausibleSpeeds(t *testing.T) {
	network := readBundledNetwork(t)
	for _, bundledLine := range network.lines {
		maxSpeedKPH := 80.0
		if bundledLine.mode == journey.ModeTrain || bundledLine.mode == journey.ModeMetro {
			maxSpeedKPH = 130
		}
		for index, to := range bundledLine.stops[1:] {
			from := bundledLine.stops[index]
			metres := geography.GetDistanceMetres(network.stops[from.stopIndex].point, network.stops[to.stopIndex].point)
			speedKPH := metres / 1000 / (to.offset - from.offset).Hours()

			assert.True(t, 3 < speedKPH && speedKPH < maxSpeedKPH, "line %s runs at %.0f km/h from %v", bundledLine.name, speedKPH, network.stops[from.stopIndex].point)
		}
	}
}

func TestEveryCampusHasPlausibleJourneyFromEachDirection(t *testing.T) {
	network := readBundledNetwork(t)
	for _, campus := range geography.ListCampuses() {
		for _, ring := range []struct{ metres, minMinutes, maxMinutes float64 }{{500, 2, 8}, {3000, 8, 47}, {10_000, 15, 100}} {
			for bearing := 0.0; bearing < 2*math.Pi; bearing += math.Pi / 2 {
				origin := geography.OffsetPoint(campus.Point, ring.metres, bearing)

				actual := network.FindJourneys(origin, []geography.Point{campus.Point}, DefaultParameters)[0]

				require.NotNil(t, actual, campus.Name)
				minutes := float64(actual.Minutes)
				assert.True(t, ring.minMinutes <= minutes && minutes <= ring.maxMinutes, "%s from %.0f m: %+v", campus.Name, ring.metres, actual)
			}
		}
	}
}

func TestCampusesWithoutStationAreReachedByListedBusOrTram(t *testing.T) {
	network := readBundledNetwork(t)
	for campusName, cityCentre := range map[string]geography.Point{
		"UNSW Kensington":               {Lat: -33.883, Lng: 151.206},
		"Monash Clayton":                {Lat: -37.818, Lng: 144.967},
		"La Trobe Melbourne (Bundoora)": {Lat: -37.818, Lng: 144.967},
		"UQ St Lucia":                   {Lat: -27.468, Lng: 153.024},
		"Curtin Perth (Bentley)":        {Lat: -31.951, Lng: 115.860},
	} {
		t.Run(campusName, func(t *testing.T) {
			campus, exists := geography.FindCampusByName(campusName)
			require.True(t, exists)

			actual := network.FindJourneys(cityCentre, []geography.Point{campus.Point}, DefaultParameters)[0]

			lastRide := actual.Legs[len(actual.Legs)-2]
			assert.Contains(t, []journey.Mode{journey.ModeBus, journey.ModeTram}, lastRide.Mode)
			assert.NotEmpty(t, lastRide.Line)
			assert.Less(t, actual.Minutes, 65)
		})
	}
}
