package transit_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"verandah/server/internal/commute/journey"
	"verandah/server/internal/geography"
	"verandah/server/test/gtfstest"
)

var (
	stopA = geography.Point{Lat: -34.9, Lng: 138.5}
	stopC = geography.Point{Lat: -34.9, Lng: 138.6}
)

func findJourney(t *testing.T, origin, destination geography.Point, overrides gtfstest.Files) *journey.Journey {
	t.Helper()
	timetable, _ := buildTimetable(t, wednesday, overrides)
	return timetable.FindJourneys(origin, []geography.Point{destination})[0]
}

func TestJourneyIncludesWalkingAndWaiting(t *testing.T) {
	actual := findJourney(t, geography.OffsetPoint(stopA, 320, 0), geography.OffsetPoint(stopC, 128, 0), gtfstest.Files{"stop_times.txt": changeAtB})

	assert.Equal(t, &journey.Journey{
		Minutes: 32, Source: journey.SourceTimetable, WalkingMinutes: 7, TransferCount: 1,
		Legs: []journey.Leg{
			{Mode: journey.ModeWalk, Minutes: 5},
			{Mode: journey.ModeBus, Line: "10", Minutes: 10},
			{Mode: journey.ModeTrain, Line: "Coast", Minutes: 10},
			{Mode: journey.ModeWalk, Minutes: 2},
		},
	}, actual)
}

func TestTransferMustSaveMoreThanRidePenalty(t *testing.T) {
	for expressArrival, expected := range map[string]int{"08:29": 0, "08:25": 1} {
		files := gtfstest.Files{"stop_times.txt": stopTimesHeader +
			"t1,08:10,,A,1\nt1,08:20,,B,2\nt1,08:30,,C,3\nt2,08:21,,B,1\nt2," + expressArrival + ",,C,2\n"}

		assert.Equal(t, expected, findJourney(t, stopA, stopC, files).TransferCount, "express arrives at %s", expressArrival)
	}
}

func TestTripIsBoardedAtStopWithLeastWalking(t *testing.T) {
	files := gtfstest.Files{
		"stops.txt":      "stop_id,stop_lat,stop_lon\nU,-34.9,138.495\nA,-34.9,138.5\nC,-34.9,138.6\n",
		"stop_times.txt": stopTimesHeader + "t1,08:15,,U,1\nt1,08:17,,A,2\nt1,08:30,,C,3\n",
	}

	assert.Zero(t, findJourney(t, stopA, stopC, files).WalkingMinutes)
}

func TestShortJourneyIsWalked(t *testing.T) {
	actual := findJourney(t, stopA, geography.OffsetPoint(stopA, 640, 0), nil)

	assert.Equal(t, []journey.Leg{{Mode: journey.ModeWalk, Minutes: 10}}, actual.Legs)
}

func TestNoJourneyBeyondWalkingDistanceOfServedStop(t *testing.T) {
	assert.Nil(t, findJourney(t, geography.OffsetPoint(stopA, 1300, 0), stopC, nil))
	assert.Nil(t, findJourney(t, stopA, geography.OffsetPoint(stopC, 1300, 0), nil))
}
