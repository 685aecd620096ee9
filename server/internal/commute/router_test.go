package commute_test

import (
	"bytes"
	"log/slog"
	"os"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"verandah/server/internal/commute"
	"verandah/server/internal/geography"
	"verandah/server/test/gtfstest"
)

var (
	stopA         = geography.Point{Lat: -34.9, Lng: 138.5}
	stopC         = geography.Point{Lat: -34.9, Lng: 138.6}
	outsideOfFeed = geography.Point{Lat: -35.02, Lng: 138.57}
)

func newRouter(t testing.TB, feeds map[string]gtfstest.Files) (router *commute.Router, log *bytes.Buffer) {
	t.Helper()
	feedDirectory, log := t.TempDir(), &bytes.Buffer{}
	for fileName, overrides := range feeds {
		gtfstest.NewFeed(overrides).WriteZip(t, feedDirectory, fileName)
	}
	router, err := commute.NewRouter(feedDirectory, slog.New(slog.NewTextHandler(log, nil)))
	require.NoError(t, err)
	return router, log
}

func loadZone(t testing.TB, name string) *time.Location {
	t.Helper()
	zone, err := time.LoadLocation(name)
	require.NoError(t, err)
	return zone
}

func getWednesdayDeparture(t testing.TB) time.Time {
	return time.Date(2027, 3, 3, 8, 0, 0, 0, loadZone(t, "Australia/Adelaide"))
}

func TestTimetableTakesOverOnlyWhereItCoversJourney(t *testing.T) {
	router, _ := newRouter(t, map[string]gtfstest.Files{"sa.zip": nil})

	journeys := router.FindJourneys(stopA, []geography.Point{stopC, outsideOfFeed}, getWednesdayDeparture(t))

	assert.Equal(t, commute.SourceTimetable, journeys[0].Source)
	assert.Equal(t, 30, journeys[0].Minutes)
	assert.Equal(t, commute.SourceEstimate, journeys[1].Source)
}

func TestExpiredFeedIsLoggedAndEstimateTakesOver(t *testing.T) {
	router, log := newRouter(t, map[string]gtfstest.Files{"sa.zip": {"feed_info.txt": "feed_end_date\n20270302\n"}})

	journeys := router.FindJourneys(stopA, []geography.Point{stopC}, getWednesdayDeparture(t))

	assert.Equal(t, commute.SourceEstimate, journeys[0].Source)
	assert.Contains(t, log.String(), `file=sa.zip error="feed expired: last service date 2027-03-02 is before 2027-03-03"`)
}

func TestMalformedFeedIsLoggedAndOtherFeedsAreUsed(t *testing.T) {
	router, log := newRouter(t, map[string]gtfstest.Files{"nsw.zip": {"stops.txt": "stop_id\n"}, "sa.zip": nil})

	journeys := router.FindJourneys(stopA, []geography.Point{stopC}, getWednesdayDeparture(t))

	assert.Equal(t, commute.SourceTimetable, journeys[0].Source)
	assert.Contains(t, log.String(), "nsw.zip: stops.txt: the comma-separated header has no column stop_lat")
}

func TestTruncatedDownloadIsLogged(t *testing.T) {
	feedDirectory, log := t.TempDir(), &bytes.Buffer{}
	require.NoError(t, os.WriteFile(filepath.Join(feedDirectory, "sa.zip"), []byte(gtfstest.NewFeed(nil).ToZip(t)[:200]), 0o600))

	_, err := commute.NewRouter(feedDirectory, slog.New(slog.NewTextHandler(log, nil)))

	require.NoError(t, err)
	assert.Contains(t, log.String(), "sa.zip: zip: not a valid zip file")
}

func TestMissingFeedDirectoryIsError(t *testing.T) {
	_, err := commute.NewRouter(filepath.Join(t.TempDir(), "missing"), slog.New(slog.DiscardHandler))

	assert.ErrorIs(t, err, os.ErrNotExist)
}

func TestConcurrentDeparturesEachUseTheirOwnTimetable(t *testing.T) {
	router, _ := newRouter(t, map[string]gtfstest.Files{"sa.zip": nil})
	firstDeparture := getWednesdayDeparture(t)
	var group sync.WaitGroup
	for index := range 44 {
		group.Go(func() {
			delayMinutes := index % 11
			journeys := router.FindJourneys(stopA, []geography.Point{stopC}, firstDeparture.Add(time.Duration(delayMinutes)*time.Minute))

			assert.Equal(t, 30-delayMinutes, journeys[0].Minutes)
		})
	}
	group.Wait()
}

func TestDepartureIsNextWeekdayAt0800InZone(t *testing.T) {
	for _, testCase := range []struct{ name, now, zone, expected string }{
		{"before 08:00", "2027-03-02T06:00:00+11:00", "Australia/Sydney", "2027-03-03T08:00:00+11:00"},
		{"Friday", "2027-03-05T12:00:00+08:00", "Australia/Perth", "2027-03-08T08:00:00+08:00"},
		{"Thursday in UTC and Friday in the zone", "2027-03-04T20:00:00Z", "Australia/Brisbane", "2027-03-08T08:00:00+10:00"},
		{"daylight saving ends", "2027-04-02T12:00:00+10:30", "Australia/Adelaide", "2027-04-05T08:00:00+09:30"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			now, err := time.Parse(time.RFC3339, testCase.now)
			require.NoError(t, err)

			assert.Equal(t, testCase.expected, commute.GetNextWeekdayDeparture(now, loadZone(t, testCase.zone)).Format(time.RFC3339))
		})
	}
}
