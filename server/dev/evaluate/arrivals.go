package main

import (
	"encoding/json"
	"errors"
	"fmt"
	"os"
	"time"

	"verandah/server/internal/commute/gtfs"
	"verandah/server/internal/commute/transit"
)

// arrivalPeriod covers a service day and its trips after midnight.
const arrivalPeriod = 32 * time.Hour

type arrivalResult struct {
	// ArrivalTime is null when the destination is unreachable.
	ArrivalTime          *string `json:"arrivalTime"`
	DurationMicroseconds int64   `json:"durationMicroseconds"`
}

type arrivalEvaluator struct {
	feeds        []*gtfs.Feed
	network      *transit.Network
	timetables   map[string]*transit.Timetable
	loadDuration time.Duration
}

// evaluateArrivals answers stop-to-stop queries, and scores them if they have an arrival_time column.
func evaluateArrivals(arguments []string) error {
	if len(arguments) != 2 {
		return errors.New("usage: evaluate arrivals FEED_PATH QUERIES_PATH")
	}
	queries, err := readCSVRecords(arguments[1], "service_date", "origin_stop_id", "destination_stop_id", "departure_time")
	if err != nil {
		return err
	}
	loadStart := time.Now()
	feeds, err := gtfs.ReadFile(arguments[0])
	if err != nil {
		return err
	}
	evaluator := arrivalEvaluator{feeds: feeds, network: transit.NewNetwork(feeds), timetables: map[string]*transit.Timetable{}}
	evaluator.loadDuration = time.Since(loadStart)

	encoder := json.NewEncoder(os.Stdout)
	var microseconds []float64
	scoredCount, matchCount := 0, 0
	for queryIndex, query := range queries {
		result, err := evaluator.answerQuery(query)
		if err != nil {
			return fmt.Errorf("%s: query %d: %w", arguments[1], queryIndex+1, err)
		}
		if err := encoder.Encode(result); err != nil {
			return err
		}
		microseconds = append(microseconds, float64(result.DurationMicroseconds))
		if expected, err := gtfs.ParseTime(query["arrival_time"]); err == nil {
			scoredCount++
			if result.ArrivalTime != nil && *result.ArrivalTime == formatServiceTime(expected) {
				matchCount++
			}
		}
	}
	fmt.Fprintf(os.Stderr, "%d of %d expected arrivals match; loading %d ms; query median %.0f µs, 99th percentile %.0f µs\n",
		matchCount, scoredCount, evaluator.loadDuration.Milliseconds(), getQuantile(microseconds, 0.5), getQuantile(microseconds, 0.99))
	return nil
}

func (e *arrivalEvaluator) answerQuery(query map[string]string) (arrivalResult, error) {
	timetable, dateError := e.getTimetable(query["service_date"])
	departure, timeError := gtfs.ParseTime(query["departure_time"])
	originStops, originError := e.findStops(query, "origin_stop_id")
	destinationStops, destinationError := e.findStops(query, "destination_stop_id")
	if err := errors.Join(dateError, timeError, originError, destinationError); err != nil {
		return arrivalResult{}, err
	}
	queryStart := time.Now()
	arrival, isReachable := timetable.FindEarliestArrival(originStops, destinationStops, departure)
	result := arrivalResult{DurationMicroseconds: time.Since(queryStart).Microseconds()}
	if isReachable {
		result.ArrivalTime = new(formatServiceTime(arrival))
	}
	return result, nil
}

func (e *arrivalEvaluator) findStops(query map[string]string, column string) ([]int32, error) {
	stops := e.network.FindStops(query[column])
	if len(stops) == 0 {
		return nil, fmt.Errorf("%s %q is not in the feed", column, query[column])
	}
	return stops, nil
}

func (e *arrivalEvaluator) getTimetable(serviceDate string) (*transit.Timetable, error) {
	if timetable, exists := e.timetables[serviceDate]; exists {
		return timetable, nil
	}
	dayStart, err := parseServiceDate(serviceDate, e.feeds[0])
	if err != nil {
		return nil, err
	}
	buildStart := time.Now()
	e.timetables[serviceDate] = e.network.BuildTimetable(dayStart, arrivalPeriod)
	e.loadDuration += time.Since(buildStart)
	return e.timetables[serviceDate], nil
}

// parseServiceDate returns the start of the service day, or an error if the feed does not cover it.
func parseServiceDate(serviceDate string, feed *gtfs.Feed) (time.Time, error) {
	day, err := time.ParseInLocation(time.DateOnly, serviceDate, feed.Zone)
	if err != nil {
		return time.Time{}, fmt.Errorf("service date %q is not YYYY-MM-DD", serviceDate)
	}
	if err := feed.CheckCoverage(day); err != nil {
		return time.Time{}, fmt.Errorf("%s: %w", feed.Name, err)
	}
	return gtfs.GetServiceDayStart(day), nil
}

func formatServiceTime(seconds int32) string {
	return fmt.Sprintf("%02d:%02d:%02d", seconds/3600, seconds/60%60, seconds%60)
}
