package estimate

import (
	"encoding/csv"
	"fmt"
	"io/fs"
	"math"
	"path"
	"slices"
	"strconv"
	"strings"
	"time"

	"verandah/server/internal/commute/journey"
	"verandah/server/internal/geography"
)

// streetStopSpacingMetres separates the stops that are generated between a street line's main stops.
const streetStopSpacingMetres = 500

// lineKinds maps a table's kind column to its mode. A street line also stops between its main stops.
var lineKinds = map[string]struct {
	mode         journey.Mode
	isStreetLine bool
}{
	"train":     {journey.ModeTrain, false},
	"metro":     {journey.ModeMetro, false},
	"lightrail": {journey.ModeTram, false},
	"busway":    {journey.ModeBus, false},
	"ferry":     {journey.ModeFerry, false},
	"tram":      {journey.ModeTram, true},
	"bus":       {journey.ModeBus, true},
}

// readCity adds the stops.csv and lines.csv of one directory. Stop names are local to it.
func (network *Network) readCity(tables fs.FS, directory string) error {
	stopIndexes := map[string]int{}
	err := readRows(tables, path.Join(directory, "stops.csv"), func(row []string) error {
		if _, exists := stopIndexes[row[0]]; exists {
			return fmt.Errorf("stop %q is defined twice", row[0])
		}
		point, err := parseStop(row)
		stopIndexes[row[0]] = network.addStop(point, true)
		return err
	})
	if err != nil {
		return err
	}
	return readRows(tables, path.Join(directory, "lines.csv"), func(row []string) error {
		return network.addLine(row, stopIndexes)
	})
}

func readRows(tables fs.FS, fileName string, readRow func(row []string) error) error {
	content, err := fs.ReadFile(tables, fileName)
	if err != nil {
		return err
	}
	reader := csv.NewReader(strings.NewReader(string(content)))
	reader.Comment, reader.FieldsPerRecord, reader.TrimLeadingSpace = '#', -1, true
	rows, err := reader.ReadAll()
	if err != nil {
		return fmt.Errorf("%s: %w", fileName, err)
	}
	for _, row := range rows {
		if err := readRow(row); err != nil {
			return fmt.Errorf("%s: %w", fileName, err)
		}
	}
	return nil
}

func parseStop(row []string) (geography.Point, error) {
	var point geography.Point
	if _, err := fmt.Sscanf(strings.Join(row[1:], " "), "%f %f", &point.Lat, &point.Lng); err != nil {
		return point, fmt.Errorf("stop %q: expected latitude and longitude: %w", row[0], err)
	}
	return point, nil
}

// addLine parses a row such as: train, T1, 5, Central 0, Redfern 3.
func (network *Network) addLine(row []string, stopIndexes map[string]int) error {
	kind, exists := lineKinds[row[0]]
	if !exists || len(row) < 5 {
		return fmt.Errorf("row %q: expected a kind, a name, a headway and at least two stops", row)
	}
	headwayMinutes, err := strconv.Atoi(row[2])
	if err != nil {
		return fmt.Errorf("line %q: headway: %w", row[1], err)
	}
	newLine := line{mode: kind.mode, name: row[1], headway: time.Duration(headwayMinutes) * time.Minute}
	for _, field := range row[3:] {
		separatorIndex := strings.LastIndexByte(field, ' ')
		stopIndex, exists := stopIndexes[field[:max(separatorIndex, 0)]]
		minutes, err := strconv.Atoi(field[separatorIndex+1:])
		if !exists || err != nil {
			return fmt.Errorf("line %q: %q is not a stop of stops.csv followed by minutes", row[1], field)
		}
		next := lineStop{stopIndex, time.Duration(minutes) * time.Minute}
		if len(newLine.stops) > 0 {
			previous := newLine.stops[len(newLine.stops)-1]
			if next.offset <= previous.offset {
				return fmt.Errorf("line %q: minutes do not increase at %q", row[1], field)
			}
			if kind.isStreetLine {
				newLine.stops = append(newLine.stops, network.addStreetStops(previous, next)...)
			}
		}
		newLine.stops = append(newLine.stops, next)
	}
	network.lines = append(network.lines, newLine, reverseLine(newLine))
	return nil
}

func (network *Network) addStreetStops(from, to lineStop) []lineStop {
	start, end := network.stops[from.stopIndex].point, network.stops[to.stopIndex].point
	sectionCount := math.Round(geography.GetDistanceMetres(start, end) / streetStopSpacingMetres)
	var streetStops []lineStop
	for section := 1.0; section < sectionCount; section++ {
		fraction := section / sectionCount
		point := geography.Point{Lat: start.Lat + (end.Lat-start.Lat)*fraction, Lng: start.Lng + (end.Lng-start.Lng)*fraction}
		offset := from.offset + time.Duration(float64(to.offset-from.offset)*fraction)
		streetStops = append(streetStops, lineStop{network.addStop(point, false), offset})
	}
	return streetStops
}

func reverseLine(forward line) line {
	runTime := forward.stops[len(forward.stops)-1].offset
	reversed := forward
	reversed.stops = nil
	for _, visit := range slices.Backward(forward.stops) {
		reversed.stops = append(reversed.stops, lineStop{visit.stopIndex, runTime - visit.offset})
	}
	return reversed
}
