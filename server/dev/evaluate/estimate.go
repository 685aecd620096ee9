package main

import (
	"encoding/json"
	"errors"
	"flag"
	"fmt"
	"math"
	"math/rand/v2"
	"os"
	"strconv"
	"time"

	"verandah/server/internal/commute"
	"verandah/server/internal/commute/estimate"
	"verandah/server/internal/commute/gtfs"
	"verandah/server/internal/commute/transit"
	"verandah/server/internal/geography"
)

const (
	originRadiusMetres = 15_000
	stopRadiusMetres   = 500
	// maxAttemptsPerOrigin ends the sampling for a campus that the feed does not cover.
	maxAttemptsPerOrigin = 20
)

// referenceJourney is a timetabled journey that the estimate is scored against.
type referenceJourney struct {
	Origin           geography.Point `json:"origin"`
	Destination      geography.Point `json:"destination"`
	TimetableMinutes int             `json:"timetableMinutes"`
}

// evaluateEstimate scores the estimate against a feed, for random origins around each campus.
func evaluateEstimate(arguments []string) error {
	flags := flag.NewFlagSet("estimate", flag.ContinueOnError)
	originCount := flags.Int("origin-count", 200, "origins per campus")
	seed := flags.Uint64("seed", 1, "seed of the random origins")
	isNearStops := flags.Bool("near-stops", false, "draw origins near stops instead of uniformly")
	shouldCalibrate := flags.Bool("calibrate", false, "search for the parameters with the least error")
	if err := flags.Parse(arguments); err != nil {
		return err
	}
	if flags.NArg() < 3 {
		return errors.New("usage: evaluate estimate [-origin-count N] [-seed N] [-near-stops] [-calibrate] FEED_PATH SERVICE_DATE LAT,LNG [LAT,LNG ...]")
	}
	feeds, err := gtfs.ReadFile(flags.Arg(0))
	if err != nil {
		return err
	}
	dayStart, err := parseServiceDate(flags.Arg(1), feeds[0])
	if err != nil {
		return err
	}
	timetable := transit.NewNetwork(feeds).BuildTimetable(dayStart.Add(8*time.Hour), commute.SearchPeriod)
	random := rand.New(rand.NewPCG(*seed, 0))
	var references []referenceJourney
	for _, argument := range flags.Args()[2:] {
		var campus geography.Point
		if _, err := fmt.Sscanf(argument, "%f,%f", &campus.Lat, &campus.Lng); err != nil {
			return fmt.Errorf("campus %q is not LAT,LNG", argument)
		}
		references = append(references, sampleJourneys(timetable, campus, *originCount, newOriginSampler(feeds, campus, *isNearStops, random))...)
	}
	return scoreEstimate(references, *shouldCalibrate)
}

// newOriginSampler draws uniformly from the disc around campus or, if isNearStops, from the
// surroundings of a random stop in it. Stops follow housing; the disc includes parks and farmland.
func newOriginSampler(feeds []*gtfs.Feed, campus geography.Point, isNearStops bool, random *rand.Rand) func() geography.Point {
	var stops []geography.Point
	for _, feed := range feeds {
		for _, stop := range feed.Stops {
			if geography.GetDistanceMetres(campus, stop.Point) <= originRadiusMetres {
				stops = append(stops, stop.Point)
			}
		}
	}
	return func() geography.Point {
		centre, radiusMetres := campus, float64(originRadiusMetres)
		if isNearStops && len(stops) > 0 {
			centre, radiusMetres = stops[random.IntN(len(stops))], stopRadiusMetres
		}
		metres, bearing := radiusMetres*math.Sqrt(random.Float64()), 2*math.Pi*random.Float64()
		return geography.OffsetPoint(centre, metres, bearing)
	}
}

// sampleJourneys rejects origins without a timetabled journey, such as those in the sea.
func sampleJourneys(timetable *transit.Timetable, campus geography.Point, originCount int, sampleOrigin func() geography.Point) []referenceJourney {
	var references []referenceJourney
	for attempt := 0; len(references) < originCount && attempt < originCount*maxAttemptsPerOrigin; attempt++ {
		origin := sampleOrigin()
		if timetabled := timetable.FindJourneys(origin, []geography.Point{campus})[0]; timetabled != nil {
			references = append(references, referenceJourney{origin, campus, timetabled.Minutes})
		}
	}
	return references
}

// evaluateJourneys scores the estimate against a table of scheduled stop-to-stop journeys.
func evaluateJourneys(arguments []string) error {
	if len(arguments) != 1 {
		return errors.New("usage: evaluate journeys JOURNEYS_PATH")
	}
	records, err := readCSVRecords(arguments[0], "origin_latitude", "origin_longitude", "destination_latitude", "destination_longitude", "departure_time", "arrival_time")
	if err != nil {
		return err
	}
	var references []referenceJourney
	for recordIndex, record := range records {
		origin, originError := parsePoint(record["origin_latitude"], record["origin_longitude"])
		destination, destinationError := parsePoint(record["destination_latitude"], record["destination_longitude"])
		departure, departureError := gtfs.ParseTime(record["departure_time"])
		arrival, arrivalError := gtfs.ParseTime(record["arrival_time"])
		if err := errors.Join(originError, destinationError, departureError, arrivalError); err != nil {
			return fmt.Errorf("%s: journey %d: %w", arguments[0], recordIndex+1, err)
		}
		references = append(references, referenceJourney{origin, destination, int(arrival-departure) / 60})
	}
	return scoreEstimate(references, false)
}

func parsePoint(latText, lngText string) (geography.Point, error) {
	lat, latError := strconv.ParseFloat(latText, 64)
	lng, lngError := strconv.ParseFloat(lngText, 64)
	return geography.Point{Lat: lat, Lng: lng}, errors.Join(latError, lngError)
}

func scoreEstimate(references []referenceJourney, shouldCalibrate bool) error {
	network, err := estimate.NewBundledNetwork()
	if err != nil {
		return err
	}
	parameters := estimate.DefaultParameters
	if shouldCalibrate {
		parameters = calibrateParameters(network, references)
		fmt.Fprintf(os.Stderr, "calibrated parameters: %+v\n", parameters)
	}
	encoder := json.NewEncoder(os.Stdout)
	var absoluteErrors []float64
	errorSum := 0.0
	for _, reference := range references {
		estimated := network.FindJourneys(reference.Origin, []geography.Point{reference.Destination}, parameters)[0]
		if err := encoder.Encode(struct {
			referenceJourney
			Estimate *commute.Journey `json:"estimate"`
		}{reference, estimated}); err != nil {
			return err
		}
		if estimated != nil {
			errorMinutes := float64(estimated.Minutes - reference.TimetableMinutes)
			absoluteErrors, errorSum = append(absoluteErrors, math.Abs(errorMinutes)), errorSum+errorMinutes
		}
	}
	if len(absoluteErrors) == 0 {
		return errors.New("no journey has both a timetabled and an estimated duration")
	}
	fmt.Fprintf(os.Stderr, "%d of %d journeys estimated; absolute error median %.0f min, 90th percentile %.0f min; mean error %+.1f min\n",
		len(absoluteErrors), len(references), getQuantile(absoluteErrors, 0.5), getQuantile(absoluteErrors, 0.9), errorSum/float64(len(absoluteErrors)))
	return nil
}
