package estimate_test

import (
	"testing"
	"testing/fstest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"verandah/server/internal/commute/estimate"
	"verandah/server/internal/commute/journey"
	"verandah/server/internal/geography"
)

const stopTable = "West, -34.9, 138.4\nCentre, -34.9, 138.6\nNorth, -34.7, 138.6\n"

var (
	west   = geography.Point{Lat: -34.9, Lng: 138.4}
	centre = geography.Point{Lat: -34.9, Lng: 138.6}
	north  = geography.Point{Lat: -34.7, Lng: 138.6}
	remote = geography.Point{Lat: -30, Lng: 130}

	parameters = estimate.Parameters{WaitFraction: 0.5, FeederWait: 4 * time.Minute, FeederWaitPerKM: time.Minute, FeederSpeedKPH: 12}
)

func readNetwork(lineTable string) (*estimate.Network, error) {
	return estimate.NewNetwork(fstest.MapFS{"city/stops.csv": {Data: []byte(stopTable)}, "city/lines.csv": {Data: []byte(lineTable)}})
}

func findJourney(t *testing.T, lineTable string, origin, destination geography.Point) *journey.Journey {
	t.Helper()
	network, err := readNetwork(lineTable)
	require.NoError(t, err)
	return network.FindJourneys(origin, []geography.Point{destination}, parameters)[0]
}

func TestJourneyWaitsHalfHeadwayForEachRide(t *testing.T) {
	actual := findJourney(t, "train, T1, 10, West 0, Centre 20\nmetro, M1, 4, Centre 0, North 15", geography.OffsetPoint(west, 320, 0), north)

	assert.Equal(t, &journey.Journey{
		Minutes: 5 + 5 + 20 + 2 + 15, Source: journey.SourceEstimate, WalkingMinutes: 5, TransferCount: 1,
		Legs: []journey.Leg{
			{Mode: journey.ModeWalk, Minutes: 5},
			{Mode: journey.ModeTrain, Line: "T1", Minutes: 20},
			{Mode: journey.ModeMetro, Line: "M1", Minutes: 15},
		},
	}, actual)
}

func TestLineRunsInBothDirections(t *testing.T) {
	assert.Equal(t, 25, findJourney(t, "train, T1, 10, West 0, Centre 20", centre, west).Minutes)
}

func TestOnlyStreetLinesStopBetweenMainStops(t *testing.T) {
	midpoint := geography.Point{Lat: -34.9, Lng: 138.5}

	assert.Contains(t, findJourney(t, "bus, 10, 10, West 0, Centre 20", midpoint, centre).Legs, journey.Leg{Mode: journey.ModeBus, Line: "10", Minutes: 10})
	assert.Empty(t, findJourney(t, "busway, 10, 10, West 0, Centre 20", midpoint, centre).Legs[1].Line)
}

func TestFeederReachesLineBeyondWalkingDistance(t *testing.T) {
	actual := findJourney(t, "train, T1, 10, West 0, Centre 20", geography.OffsetPoint(west, 3000, 0), centre)

	assert.Equal(t, []journey.Leg{
		{Mode: journey.ModeWalk, Minutes: 5},
		{Mode: journey.ModeBus, Minutes: 15},
		{Mode: journey.ModeTrain, Line: "T1", Minutes: 20},
	}, actual.Legs)
	assert.Equal(t, 5+(4+3)+15+5+20, actual.Minutes)
}

func TestRegionalCampusIsReachedByTownBus(t *testing.T) {
	assert.Equal(t, 5+15+20+5, findJourney(t, "", geography.OffsetPoint(remote, 6000, 0), remote).Minutes)
}

func TestNoJourneyBeyondRangeOfTownBus(t *testing.T) {
	assert.Nil(t, findJourney(t, "", geography.OffsetPoint(remote, 31_000, 0), remote))
}

func TestJourneyToSamePointIsOneMinuteWalk(t *testing.T) {
	assert.Equal(t, []journey.Leg{{Mode: journey.ModeWalk, Minutes: 1}}, findJourney(t, "", centre, centre).Legs)
}

func TestMalformedLineIsRejected(t *testing.T) {
	for lineTable, expected := range map[string]string{
		"train, T1, 10, West 0, South 5":  `"South 5" is not a stop`,
		"train, T1, 10, West 5, Centre 5": `minutes do not increase at "Centre 5"`,
		"plane, T1, 10, West 0, Centre 5": "expected a kind",
	} {
		_, err := readNetwork(lineTable)

		assert.ErrorContains(t, err, expected)
	}
}
