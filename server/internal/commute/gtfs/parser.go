package gtfs

import (
	"errors"
	"fmt"
	"io/fs"
	"strconv"
	"strings"
	"time"

	"verandah/server/internal/geography"
)

// excludedIndex marks an identifier that is defined but not routed on, such as a school route's trip.
const excludedIndex = -1

type parser struct {
	files                                                  fs.FS
	feed                                                   *Feed
	stopIndexes, routeIndexes, serviceIndexes, tripIndexes map[string]int
}

// Read parses the text files at the root of files. An error names the feed, file, line and value.
func Read(files fs.FS, name string) (*Feed, error) {
	p := parser{
		files: files, feed: &Feed{Name: name},
		stopIndexes: map[string]int{}, routeIndexes: map[string]int{}, serviceIndexes: map[string]int{}, tripIndexes: map[string]int{},
	}
	for _, readPart := range []func() error{
		p.readZone, p.readStops, p.readRoutes, p.readCalendar, p.readCalendarDates, p.readValidity,
		p.readTrips, p.readStopTimes, p.completeTrips, p.readFrequencies, p.readTransfers,
	} {
		if err := readPart(); err != nil {
			return nil, fmt.Errorf("%s: %w", name, err)
		}
	}
	return p.feed, nil
}

func (p *parser) readZone() error {
	agencies := table{fileName: "agency.txt", requiredColumns: []string{"agency_timezone"}}
	err := agencies.read(p.files, func(row []string) (err error) {
		// GTFS requires every agency of a feed to have the same zone.
		if p.feed.Zone == nil {
			p.feed.Zone, err = time.LoadLocation(row[0])
		}
		return err
	})
	if err == nil && p.feed.Zone == nil {
		return errors.New("agency.txt: no row has an agency_timezone")
	}
	return err
}

func (p *parser) readStops() error {
	stops := table{fileName: "stops.txt", requiredColumns: []string{"stop_id", "stop_lat", "stop_lon"}, optionalColumns: []string{"location_type", "parent_station"}}
	var parentIDs []string
	err := stops.read(p.files, func(row []string) error {
		if isEntranceOrNode := row[3] == "2" || row[3] == "3" || row[3] == "4"; isEntranceOrNode {
			return addReference(p.stopIndexes, "stop_id", row[0], excludedIndex)
		}
		lat, latError := strconv.ParseFloat(row[1], 64)
		lng, lngError := strconv.ParseFloat(row[2], 64)
		point := geography.Point{Lat: lat, Lng: lng}
		if latError != nil || lngError != nil || !point.IsValid() {
			return fmt.Errorf("stop_lat %q and stop_lon %q are not a coordinate", row[1], row[2])
		}
		p.feed.Stops = append(p.feed.Stops, Stop{ID: strings.Clone(row[0]), Point: point, ParentIndex: NoParent})
		parentIDs = append(parentIDs, row[4])
		return addReference(p.stopIndexes, "stop_id", row[0], len(p.feed.Stops)-1)
	})
	for stopIndex, parentID := range parentIDs {
		// An undefined parent loses nothing but the station's rules; footpaths come from coordinates.
		if parentIndex, exists := p.stopIndexes[parentID]; exists && parentID != "" && parentIndex != excludedIndex {
			p.feed.Stops[stopIndex].ParentIndex = parentIndex
		}
	}
	return err
}

func (p *parser) readTrips() error {
	trips := table{fileName: "trips.txt", requiredColumns: []string{"trip_id", "route_id", "service_id"}}
	return trips.read(p.files, func(row []string) error {
		routeIndex, routeError := findReference(p.routeIndexes, "route_id", row[1])
		serviceIndex, serviceError := findReference(p.serviceIndexes, "service_id", row[2])
		if err := errors.Join(routeError, serviceError); err != nil {
			return err
		}
		if routeIndex == excludedIndex {
			return addReference(p.tripIndexes, "trip_id", row[0], excludedIndex)
		}
		p.feed.Trips = append(p.feed.Trips, Trip{RouteIndex: routeIndex, ServiceIndex: serviceIndex})
		return addReference(p.tripIndexes, "trip_id", row[0], len(p.feed.Trips)-1)
	})
}

func (p *parser) readFrequencies() error {
	frequencies := table{fileName: "frequencies.txt", isOptional: true, requiredColumns: []string{"trip_id", "start_time", "end_time", "headway_secs"}}
	return frequencies.read(p.files, func(row []string) error {
		tripIndex, tripError := findReference(p.tripIndexes, "trip_id", row[0])
		start, startError := ParseTime(row[1])
		end, endError := ParseTime(row[2])
		headwaySeconds, headwayError := parseInterval("headway_secs", row[3])
		if err := errors.Join(tripError, startError, endError, headwayError); err != nil || tripIndex == excludedIndex {
			return err
		}
		if headwaySeconds == 0 {
			return errors.New("headway_secs is 0")
		}
		trip := &p.feed.Trips[tripIndex]
		trip.Frequencies = append(trip.Frequencies, Frequency{start, end, headwaySeconds})
		return nil
	})
}

// readTransfers keeps the rules between stops. Rules for one route or trip would be wrong for the rest.
func (p *parser) readTransfers() error {
	transfers := table{fileName: "transfers.txt", isOptional: true, requiredColumns: []string{"transfer_type"}, optionalColumns: []string{
		"from_stop_id", "to_stop_id", "min_transfer_time", "from_route_id", "to_route_id", "from_trip_id", "to_trip_id",
	}}
	kinds := map[string]TransferKind{"": TransferRecommended, "0": TransferRecommended, "1": TransferTimed, "2": TransferMinimumTime, "3": TransferForbidden}
	return transfers.read(p.files, func(row []string) error {
		if isSpecific := strings.Join(row[4:], "") != ""; isSpecific {
			return nil
		}
		kind, exists := kinds[row[0]]
		if !exists {
			return fmt.Errorf("transfer_type %q between stops is not 0 to 3", row[0])
		}
		fromIndex, fromError := findReference(p.stopIndexes, "from_stop_id", row[1])
		toIndex, toError := findReference(p.stopIndexes, "to_stop_id", row[2])
		if err := errors.Join(fromError, toError); err != nil || fromIndex == excludedIndex || toIndex == excludedIndex {
			return err
		}
		transfer := Transfer{FromIndex: fromIndex, ToIndex: toIndex, Kind: kind}
		var err error
		if row[3] != "" {
			transfer.MinimumSeconds, err = parseInterval("min_transfer_time", row[3])
		} else if kind == TransferMinimumTime {
			transfer.Kind = TransferRecommended
		}
		p.feed.Transfers = append(p.feed.Transfers, transfer)
		return err
	})
}

func parseInterval(column, value string) (int32, error) {
	seconds, err := parseCount(column, value)
	if seconds > maxHour*3600 {
		return 0, fmt.Errorf("%s %d exceeds %d seconds", column, seconds, maxHour*3600)
	}
	return seconds, err
}
