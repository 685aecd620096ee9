// Package gtfstest builds small GTFS feeds for tests.
package gtfstest

import (
	"archive/zip"
	"bytes"
	"maps"
	"os"
	"path/filepath"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/require"
)

// StopTimesHeader is the header of the default stop_times.txt.
const StopTimesHeader = "trip_id,arrival_time,departure_time,stop_id,stop_sequence,pickup_type,drop_off_type\n"

// Files maps file names to their content.
type Files map[string]string

// NewFeed returns a feed with overrides applied. Its stops A to D lie west to east in Adelaide,
// about 4.5 km apart. Trip t1 of bus 10 leaves A at 08:10 and reaches C at 08:30 on weekdays in 2027.
func NewFeed(overrides Files) Files {
	files := Files{
		"agency.txt": "agency_name,agency_timezone\nMetro,Australia/Adelaide\n",
		"stops.txt":  "stop_id,stop_lat,stop_lon\nA,-34.9,138.50\nB,-34.9,138.55\nC,-34.9,138.60\nD,-34.9,138.65\n",
		"routes.txt": "route_id,route_short_name,route_long_name,route_type\nr1,10,Crosstown,3\nr2,,Coast,2\n",
		"calendar.txt": "service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date\n" +
			"weekday,1,1,1,1,1,0,0,20270101,20271231\n",
		"trips.txt":      "route_id,service_id,trip_id\nr1,weekday,t1\nr2,weekday,t2\nr2,weekday,t3\n",
		"stop_times.txt": StopTimesHeader + "t1,08:10:00,08:10:00,A,1,0,0\nt1,08:20:00,08:20:00,B,2,0,0\nt1,08:30:00,08:30:00,C,3,0,0\n",
	}
	maps.Copy(files, overrides)
	return files
}

// ToFS returns the files as a file system.
func (files Files) ToFS() fstest.MapFS {
	fileSystem := fstest.MapFS{}
	for name, content := range files {
		fileSystem[name] = &fstest.MapFile{Data: []byte(content)}
	}
	return fileSystem
}

// ToZip returns the content of a zip file.
func (files Files) ToZip(t testing.TB) string {
	t.Helper()
	var buffer bytes.Buffer
	writer := zip.NewWriter(&buffer)
	require.NoError(t, writer.AddFS(files.ToFS()))
	require.NoError(t, writer.Close())
	return buffer.String()
}

// WriteZip writes the files to a zip file in directory and returns its path.
func (files Files) WriteZip(t testing.TB, directory, fileName string) string {
	t.Helper()
	filePath := filepath.Join(directory, fileName)
	require.NoError(t, os.WriteFile(filePath, []byte(files.ToZip(t)), 0o600))
	return filePath
}
