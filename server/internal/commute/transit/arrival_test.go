package transit_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"verandah/server/internal/commute/gtfs"
	"verandah/server/internal/commute/transit"
	"verandah/server/test/gtfstest"
)

const (
	stopTimesHeader = gtfstest.StopTimesHeader
	transfersHeader = "from_stop_id,to_stop_id,transfer_type,min_transfer_time\n"
	wednesday       = "2027-03-03 08:00"
	unreachable     = "unreachable"
	// changeAtB reaches C at 08:30 with an immediate change at B, and otherwise at 08:50.
	changeAtB = stopTimesHeader + "t1,08:10,,A,1\nt1,08:20,,B,2\nt2,08:20,,B,1\nt2,08:30,,C,2\nt3,08:40,,B,1\nt3,08:50,,C,2\n"
)

// buildTimetable returns the three hours from a local date and time.
func buildTimetable(t testing.TB, startText string, overridesPerFeed ...gtfstest.Files) (*transit.Timetable, time.Time) {
	t.Helper()
	var feeds []*gtfs.Feed
	for _, overrides := range overridesPerFeed {
		feed, err := gtfs.Read(gtfstest.NewFeed(overrides).ToFS(), "feed.zip")
		require.NoError(t, err)
		feeds = append(feeds, feed)
	}
	start, err := time.ParseInLocation("2006-01-02 15:04", startText, feeds[0].Zone)
	require.NoError(t, err)
	return transit.NewNetwork(feeds).BuildTimetable(start, 3*time.Hour), start
}

func findArrival(t *testing.T, originID, destinationID, startText string, overridesPerFeed ...gtfstest.Files) string {
	t.Helper()
	timetable, start := buildTimetable(t, startText, overridesPerFeed...)
	arrival, isReachable := timetable.FindEarliestArrival(timetable.FindStops(originID), timetable.FindStops(destinationID), 0)
	if !isReachable {
		return unreachable
	}
	return start.Add(time.Duration(arrival) * time.Second).Format("15:04")
}

func TestTripCanBeBoardedUntilItsDeparture(t *testing.T) {
	assert.Equal(t, "08:30", findArrival(t, "A", "C", "2027-03-03 08:10", nil))
	assert.Equal(t, unreachable, findArrival(t, "A", "C", "2027-03-03 08:11", nil))
}

func TestWeekdayServiceDoesNotRunOnSaturday(t *testing.T) {
	assert.Equal(t, unreachable, findArrival(t, "A", "C", "2027-03-06 08:00", nil))
}

func TestExceptionRemovesDate(t *testing.T) {
	files := gtfstest.Files{"calendar_dates.txt": "service_id,date,exception_type\nweekday,20270303,2\n"}

	assert.Equal(t, unreachable, findArrival(t, "A", "C", wednesday, files))
}

func TestExceptionAddsDateWithoutCalendar(t *testing.T) {
	files := gtfstest.Files{"calendar.txt": "", "calendar_dates.txt": "service_id,date,exception_type\nweekday,20270306,1\n"}

	assert.Equal(t, "08:30", findArrival(t, "A", "C", "2027-03-06 08:00", files))
}

func TestFridayTripPast2400RunsOnSaturday(t *testing.T) {
	files := gtfstest.Files{"stop_times.txt": stopTimesHeader + "t1,24:50,,A,1\nt1,25:10,,C,2\n"}

	assert.Equal(t, "01:10", findArrival(t, "A", "C", "2027-03-06 00:30", files))
}

func TestTimesKeepLocalClockWhenDaylightSavingEnds(t *testing.T) {
	files := gtfstest.Files{"calendar_dates.txt": "service_id,date,exception_type\nweekday,20270404,1\n"}

	assert.Equal(t, "08:30", findArrival(t, "A", "C", "2027-04-04 08:00", files))
}

func TestFrequencyRepeatsTripUntilBeforeItsEnd(t *testing.T) {
	files := gtfstest.Files{"frequencies.txt": "trip_id,start_time,end_time,headway_secs\nt1,09:00:00,10:00:00,900\n"}

	assert.Equal(t, "09:20", findArrival(t, "A", "C", wednesday, files))
	assert.Equal(t, "10:05", findArrival(t, "A", "C", "2027-03-03 09:31", files))
	assert.Equal(t, unreachable, findArrival(t, "A", "C", "2027-03-03 09:46", files))
}

func TestPickupAndDropOffRulesApplyOnlyToTheirStop(t *testing.T) {
	files := gtfstest.Files{"stop_times.txt": stopTimesHeader + "t1,08:10,,A,1,3,0\nt1,08:20,,B,2,1,1\nt1,08:30,,C,3,0,2\n"}

	assert.Equal(t, unreachable, findArrival(t, "B", "C", wednesday, files))
	assert.Equal(t, unreachable, findArrival(t, "A", "B", wednesday, files))
	assert.Equal(t, "08:30", findArrival(t, "A", "C", wednesday, files))
}

func TestTransferRuleAtOneStop(t *testing.T) {
	for rule, expected := range map[string]string{"": "08:30", "B,B,1,": "08:30", "B,B,2,60": "08:50", "B,B,3,": unreachable} {
		files := gtfstest.Files{"stop_times.txt": changeAtB, "transfers.txt": transfersHeader + rule}

		assert.Equal(t, expected, findArrival(t, "A", "C", wednesday, files), "rule %q", rule)
	}
}

func TestRuleForOneTripDoesNotApplyToItsStop(t *testing.T) {
	files := gtfstest.Files{"stop_times.txt": changeAtB, "transfers.txt": "from_stop_id,to_stop_id,transfer_type,from_trip_id\nB,B,3,t3\n"}

	assert.Equal(t, "08:30", findArrival(t, "A", "C", wednesday, files))
}

func TestTransferBetweenPlatformsOfStation(t *testing.T) {
	for rule, expected := range map[string]string{
		"": "08:35", "S,S,2,600": "08:50", "P1,P2,2,60\nS,S,2,600": "08:35", "S,S,3,": unreachable,
	} {
		files := gtfstest.Files{
			// The platforms are 365 m apart, beyond a generated footpath.
			"stops.txt":      "stop_id,stop_lat,stop_lon,location_type,parent_station\nA,-34.9,138.5,,\nP1,-34.9,138.55,,S\nP2,-34.9,138.554,,S\nS,-34.9,138.552,1,\nC,-34.9,138.6,,\n",
			"stop_times.txt": stopTimesHeader + "t1,08:10,,A,1\nt1,08:20,,P1,2\nt2,08:25,,P2,1\nt2,08:35,,C,2\nt3,08:40,,P2,1\nt3,08:50,,C,2\n",
			"transfers.txt":  transfersHeader + rule,
		}

		assert.Equal(t, expected, findArrival(t, "A", "C", wednesday, files), "rule %q", rule)
	}
}

func TestStationStandsForItsPlatforms(t *testing.T) {
	files := gtfstest.Files{"stops.txt": "stop_id,stop_lat,stop_lon,parent_station\nA,-34.9,138.5,\nB,-34.9,138.55,\nC,-34.9,138.6,S\nS,-34.9,138.601,\n"}

	assert.Equal(t, "08:30", findArrival(t, "A", "S", wednesday, files))
}

func TestFootpathsAreNotChained(t *testing.T) {
	files := gtfstest.Files{"stops.txt": "stop_id,stop_lat,stop_lon\nA,-34.9,138.5\nB,-34.9,138.55\nC,-34.9,138.6\nD,-34.9,138.602\nE,-34.9,138.604\n"}

	assert.Equal(t, "08:33", findArrival(t, "A", "D", wednesday, files))
	assert.Equal(t, unreachable, findArrival(t, "A", "E", wednesday, files))
}

func TestZeroDurationConnectionsMeetInAnyOrder(t *testing.T) {
	files := gtfstest.Files{"stop_times.txt": stopTimesHeader + "t1,08:10,,C,1\nt1,08:10,,D,2\nt2,08:10,,B,1\nt2,08:10,,C,2\nt3,08:10,,A,1\nt3,08:10,,B,2\n"}

	assert.Equal(t, "08:10", findArrival(t, "A", "D", wednesday, files))
}

func TestJourneyCanChangeBetweenFeeds(t *testing.T) {
	secondFeed := gtfstest.Files{
		"stops.txt":      "stop_id,stop_lat,stop_lon\nX,-34.9,138.601\nY,-34.9,138.7\n",
		"stop_times.txt": stopTimesHeader + "t1,08:35,,X,1\nt1,08:45,,Y,2\n",
	}

	assert.Equal(t, "08:45", findArrival(t, "A", "Y", wednesday, nil, secondFeed))
}
