package gtfs_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"verandah/server/internal/commute/gtfs"
	"verandah/server/internal/commute/journey"
	"verandah/server/test/gtfstest"
)

const stopTimesHeader = gtfstest.StopTimesHeader

func readFeed(t testing.TB, overrides gtfstest.Files) *gtfs.Feed {
	t.Helper()
	feed, err := gtfs.Read(gtfstest.NewFeed(overrides).ToFS(), "feed.zip")
	require.NoError(t, err)
	return feed
}

func TestFormattingDoesNotChangeFeed(t *testing.T) {
	rewriteLines := func(rewrite func(line string) string) func(string) string {
		return func(content string) string {
			var rewritten strings.Builder
			for line := range strings.Lines(content) {
				rewritten.WriteString(rewrite(strings.TrimSuffix(line, "\n")) + "\n")
			}
			return rewritten.String()
		}
	}
	quoteFields := rewriteLines(func(line string) string { return `"` + strings.ReplaceAll(line, ",", `","`) + `"` })
	rewriters := map[string]func(content string) string{
		"CRLF":                          strings.NewReplacer("\n", "\r\n").Replace,
		"spaces around values":          strings.NewReplacer(",", " , ").Replace,
		"single-digit hours":            strings.NewReplacer(",08:", ",8:").Replace,
		"quoted fields":                 quoteFields,
		"byte-order mark before quotes": func(content string) string { return "\uFEFF" + quoteFields(content) },
		"blank rows":                    func(content string) string { return content + "\n,,,\n \n" },
		"no final line break":           strings.TrimSpace,
		"extra column":                  rewriteLines(func(line string) string { return "\"note, with\na break\"," + line }),
		"bare quote":                    rewriteLines(func(line string) string { return line + `,the "old" depot` }),
		"reordered columns": rewriteLines(func(line string) string {
			first, remainder, _ := strings.Cut(line, ",")
			return remainder + "," + first
		}),
	}
	expected := readFeed(t, nil)
	for name, rewrite := range rewriters {
		t.Run(name, func(t *testing.T) {
			files := gtfstest.NewFeed(nil)
			for fileName, content := range files {
				files[fileName] = rewrite(content)
			}

			assert.Equal(t, expected, readFeed(t, files))
		})
	}
}

func TestStopTimesMayBeUnsortedAndInterleaved(t *testing.T) {
	actual := readFeed(t, gtfstest.Files{"stop_times.txt": stopTimesHeader +
		"t1,08:30:00,08:30:00,C,3,0,0\nt2,09:00:00,09:00:00,A,1,0,0\nt1,08:10:00,08:10:00,A,1,0,0\nt1,08:20:00,08:20:00,B,2,0,0\n"})

	assert.Equal(t, readFeed(t, nil).Trips[0], actual.Trips[0])
}

func TestBlankTimeIsInterpolatedByDistance(t *testing.T) {
	feed := readFeed(t, gtfstest.Files{"stop_times.txt": stopTimesHeader + "t1,08:00:00,08:00:00,A,1\nt1,,,B,2\nt1,08:30:00,08:30:00,D,3\n"})

	assert.EqualValues(t, 8*3600+600, feed.Trips[0].StopTimes[1].Departure)
}

func TestOnDemandStopTimesAreSkipped(t *testing.T) {
	feed := readFeed(t, gtfstest.Files{"stop_times.txt": "trip_id,arrival_time,departure_time,stop_id,stop_sequence,location_id\n" +
		"t1,08:00:00,08:00:00,A,1,\nt2,,,,1,zone\n"})

	assert.Empty(t, feed.Trips[1].StopTimes)
}

func TestEntranceNeedsNoCoordinate(t *testing.T) {
	feed := readFeed(t, gtfstest.Files{"stops.txt": "stop_id,stop_lat,stop_lon,location_type\nA,-34.9,138.5,\nB,-34.9,138.6,0\nC,-34.9,138.7,\nN,,,3\n"})

	assert.Len(t, feed.Stops, 3)
}

func TestRouteTypeGivesMode(t *testing.T) {
	for routeType, expected := range map[string]journey.Mode{
		"0": journey.ModeTram, "900": journey.ModeTram, "1": journey.ModeMetro, "401": journey.ModeMetro, "2": journey.ModeTrain,
		"106": journey.ModeTrain, "204": journey.ModeBus, "701": journey.ModeBus, "714": journey.ModeBus, "4": journey.ModeFerry, "1200": journey.ModeFerry,
	} {
		feed := readFeed(t, gtfstest.Files{"routes.txt": "route_id,route_type\nr1," + routeType + "\nr2,3\n"})

		assert.Equal(t, expected, feed.Routes[0].Mode, "route_type %s", routeType)
	}
}

func TestSchoolOnlyRoutesAreExcluded(t *testing.T) {
	for route, expectedTripCount := range map[string]int{
		"712,Crosstown": 2, "3,North Port School Service": 2, "3,Hills Loop (students only)": 2,
		"3,Hills High School to City": 3, "713,Valley School Bus": 3,
	} {
		feed := readFeed(t, gtfstest.Files{"routes.txt": "route_id,route_type,route_long_name\nr1," + route + "\nr2,3,Coast\n"})

		assert.Len(t, feed.Trips, expectedTripCount, route)
	}
}

func TestFeedInfoNarrowsCoverage(t *testing.T) {
	feed := readFeed(t, gtfstest.Files{"feed_info.txt": "feed_start_date,feed_end_date\n20270201,20270301\n"})

	assert.ErrorContains(t, feed.CheckCoverage(time.Date(2027, 1, 31, 8, 0, 0, 0, feed.Zone)), "first service date 2027-02-01")
	assert.NoError(t, feed.CheckCoverage(time.Date(2027, 3, 1, 8, 0, 0, 0, feed.Zone)))
	assert.ErrorContains(t, feed.CheckCoverage(time.Date(2027, 3, 2, 8, 0, 0, 0, feed.Zone)), "expired: last service date 2027-03-01")
}

func TestMalformedFeedErrorNamesFileAndCause(t *testing.T) {
	for _, testCase := range []struct{ fileName, content, expected string }{
		{"agency.txt", "agency_timezone\nMars/Olympus\n", "line 2: unknown time zone Mars/Olympus"},
		{"stops.txt", "stop_id;stop_lat;stop_lon\n", "header has no column stop_id"},
		{"stops.txt", "stop_id,stop_lat,stop_lon\nA,NaN,138\n", `line 2: stop_lat "NaN"`},
		{"stops.txt", "stop_id,stop_lat,stop_lon\nA,-34,138\nA,-35,138\n", `line 3: stop_id "A" is defined twice`},
		{"calendar.txt", "", "define no service date"},
		{"calendar_dates.txt", "service_id,date,exception_type\nweekday,2027-01-26,2\n", `date "2027-01-26" is not a date`},
		{"trips.txt", "route_id,service_id,trip_id\nr9,weekday,t1\n", `route_id "r9" is not defined`},
		{"stop_times.txt", stopTimesHeader, "no trip has a stop time"},
		{"stop_times.txt", stopTimesHeader + "t9,08:00:00,08:00:00,A,1\n", `trip_id "t9" is not defined`},
		{"stop_times.txt", stopTimesHeader + "t1,08:00:00,08:00:00,Z,1\n", `stop_id "Z" is not defined`},
		{"stop_times.txt", stopTimesHeader + "t1,8:00 PM,8:00 PM,A,1\n", `time "8:00 PM"`},
		{"stop_times.txt", stopTimesHeader + "t1,08:10:00,,A,1\nt1,08:00:00,,B,2\n", "time decreases at stop_sequence 2"},
		{"stop_times.txt", stopTimesHeader + "t1,08:10:00,,A,1\nt1,,,B,2\n", "last stop and has no time"},
		{"frequencies.txt", "trip_id,start_time,end_time,headway_secs\nt1,08:00:00,09:00:00,0\n", "headway_secs is 0"},
	} {
		t.Run(testCase.expected, func(t *testing.T) {
			_, err := gtfs.Read(gtfstest.NewFeed(gtfstest.Files{testCase.fileName: testCase.content}).ToFS(), "feed.zip")

			assert.ErrorContains(t, err, "feed.zip: "+testCase.fileName)
			assert.ErrorContains(t, err, testCase.expected)
		})
	}
}

func TestFeedMayBeInSubdirectory(t *testing.T) {
	files := gtfstest.Files{"__MACOSX/gtfs/._stops.txt": "\x00"}
	for fileName, content := range gtfstest.NewFeed(nil) {
		files["gtfs/"+fileName] = content
	}

	feeds, err := gtfs.ReadFile(files.WriteZip(t, t.TempDir(), "sa.zip"))

	require.NoError(t, err)
	require.Len(t, feeds, 1)
	assert.Equal(t, readFeed(t, nil).Trips, feeds[0].Trips)
}

func TestNestedArchivesAreSeparateFeeds(t *testing.T) {
	nested := gtfstest.NewFeed(nil).ToZip(t)

	feeds, err := gtfs.ReadFile(gtfstest.Files{"1/google_transit.zip": nested, "2/google_transit.zip": nested}.WriteZip(t, t.TempDir(), "vic.zip"))

	require.NoError(t, err)
	require.Len(t, feeds, 2)
	assert.Equal(t, "vic.zip/2/google_transit.zip", feeds[1].Name)
}

func TestArchiveWithoutFeedIsRejected(t *testing.T) {
	_, err := gtfs.ReadFile(gtfstest.Files{"stops.csv": ""}.WriteZip(t, t.TempDir(), "stops.zip"))

	assert.EqualError(t, err, "stops.zip: the archive has no stops.txt")
}
