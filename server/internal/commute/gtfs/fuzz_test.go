package gtfs_test

import (
	"maps"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"verandah/server/internal/commute/gtfs"
	"verandah/server/internal/commute/transit"
	"verandah/server/test/gtfstest"
)

// FuzzRead replaces one file of a valid feed. The result is an error or a feed that can be routed on.
func FuzzRead(f *testing.F) {
	files := gtfstest.NewFeed(gtfstest.Files{
		"stops.txt":          "stop_id,stop_lat,stop_lon,location_type,parent_station\nA,-34.9,138.5,0,S\nB,-34.9,138.55,,S\nC,-34.9,138.6,,\nS,-34.9,138.5,1,\n",
		"calendar_dates.txt": "service_id,date,exception_type\nweekday,20270126,2\n",
		"feed_info.txt":      "feed_start_date,feed_end_date\n20270101,20271231\n",
		"frequencies.txt":    "trip_id,start_time,end_time,headway_secs\nt1,08:00:00,09:00:00,600\n",
		"transfers.txt":      "from_stop_id,to_stop_id,transfer_type,min_transfer_time\nS,C,2,120\nB,B,3,\n",
	})
	fileNames := slices.Sorted(maps.Keys(files))
	for fileIndex, fileName := range fileNames {
		f.Add(uint8(fileIndex), files[fileName])
	}
	f.Fuzz(func(t *testing.T, fileIndex uint8, content string) {
		changed := maps.Clone(files)
		changed[fileNames[int(fileIndex)%len(fileNames)]] = content

		feed, err := gtfs.Read(changed.ToFS(), "feed.zip")
		if err != nil {
			require.ErrorContains(t, err, ".txt")
			return
		}
		timetable := transit.NewNetwork([]*gtfs.Feed{feed}).BuildTimetable(time.Date(2027, 3, 3, 8, 0, 0, 0, feed.Zone), time.Hour)
		arrival, _ := timetable.FindEarliestArrival(timetable.FindStops("A"), timetable.FindStops("C"), 0)
		require.GreaterOrEqual(t, arrival, int32(0))
	})
}
