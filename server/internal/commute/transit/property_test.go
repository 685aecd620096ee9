package transit_test

import (
	"math"
	"math/rand/v2"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"verandah/server/internal/commute/gtfs"
	"verandah/server/internal/commute/journey"
	"verandah/server/internal/commute/transit"
	"verandah/server/internal/geography"
)

const (
	networkCount       = 2000
	generatedStopCount = 12
	noArrival          = math.MaxInt32 / 2
)

var generatedDayStart = time.Date(2027, 3, 3, 0, 0, 0, 0, time.UTC)

func newDailyFeed() *gtfs.Feed {
	date := gtfs.GetDate(generatedDayStart)
	return &gtfs.Feed{
		Zone: time.UTC, FirstDate: date, LastDate: date,
		Routes:   []gtfs.Route{{Name: "1", Mode: journey.ModeBus}},
		Services: []gtfs.Service{{Exceptions: map[gtfs.Date]bool{date: true}}},
	}
}

// generateFeed favours the hard cases: ties, zero durations, loops, restrictions and one-way
// footpaths. Stops are 11 km apart, so that the only footpaths are the feed's transfers.
func generateFeed(random *rand.Rand) *gtfs.Feed {
	feed := newDailyFeed()
	for fromIndex := range generatedStopCount {
		feed.Stops = append(feed.Stops, gtfs.Stop{Point: geography.Point{Lat: float64(fromIndex) / 10}, ParentIndex: gtfs.NoParent})
		for toIndex := range generatedStopCount {
			if random.IntN(15) == 0 {
				feed.Transfers = append(feed.Transfers, gtfs.Transfer{FromIndex: fromIndex, ToIndex: toIndex, Kind: gtfs.TransferMinimumTime, MinimumSeconds: 60 * random.Int32N(4)})
			}
		}
	}
	startMinuteCount := 1 + random.Int32N(20)
	for range 1 + random.IntN(25) {
		var trip gtfs.Trip
		arrival := 60 * random.Int32N(startMinuteCount)
		for range 2 + random.IntN(5) {
			departure := arrival + 60*(random.Int32N(5)/4)
			trip.StopTimes = append(trip.StopTimes, gtfs.StopTime{
				StopIndex: random.Int32N(generatedStopCount), Arrival: arrival, Departure: departure,
				CanBoard: random.IntN(6) > 0, CanAlight: random.IntN(6) > 0,
			})
			arrival = departure + 60*max(random.Int32N(5)-2, 0)
		}
		feed.Trips = append(feed.Trips, trip)
	}
	return feed
}

type arrivalTimes [generatedStopCount]int32

// findReferenceArrivals rides every trip in every round. Element n holds each stop's earliest
// arrival by vehicle with at most n rides.
func findReferenceArrivals(feed *gtfs.Feed, ready arrivalTimes) []arrivalTimes {
	rounds := []arrivalTimes{newArrivalTimes()}
	for {
		alighted := rounds[len(rounds)-1]
		for _, trip := range feed.Trips {
			isOnBoard := false
			for _, stopTime := range trip.StopTimes {
				if isOnBoard && stopTime.CanAlight {
					alighted[stopTime.StopIndex] = min(alighted[stopTime.StopIndex], stopTime.Arrival)
				}
				isOnBoard = isOnBoard || stopTime.CanBoard && ready[stopTime.StopIndex] <= stopTime.Departure
			}
		}
		if alighted == rounds[len(rounds)-1] {
			return rounds
		}
		rounds = append(rounds, alighted)
		for stop, seconds := range addTransfers(feed, alighted, true) {
			ready[stop] = min(ready[stop], seconds)
		}
	}
}

func addTransfers(feed *gtfs.Feed, before arrivalTimes, appliesChangeTime bool) arrivalTimes {
	after := before
	for _, transfer := range feed.Transfers {
		if appliesChangeTime && transfer.FromIndex == transfer.ToIndex {
			after[transfer.ToIndex] += transfer.MinimumSeconds
		}
	}
	for _, transfer := range feed.Transfers {
		after[transfer.ToIndex] = min(after[transfer.ToIndex], before[transfer.FromIndex]+transfer.MinimumSeconds)
	}
	return after
}

func newArrivalTimes() (times arrivalTimes) {
	for stop := range times {
		times[stop] = noArrival
	}
	return times
}

func TestEarliestArrivalEqualsReferenceSearch(t *testing.T) {
	for seed := range uint64(networkCount) {
		random := rand.New(rand.NewPCG(seed, 0))
		feed := generateFeed(random)
		timetable := transit.NewNetwork([]*gtfs.Feed{feed}).BuildTimetable(generatedDayStart, time.Hour)
		origin, departure := random.Int32N(generatedStopCount), 60*random.Int32N(4)
		start := newArrivalTimes()
		start[origin] = departure
		walked := addTransfers(feed, start, false)
		rounds := findReferenceArrivals(feed, walked)

		for destination, ridden := range addTransfers(feed, rounds[len(rounds)-1], false) {
			actual, _ := timetable.FindEarliestArrival([]int32{origin}, []int32{int32(destination)}, departure)

			require.Equal(t, min(ridden, walked[destination]), actual, "seed %d, destination %d", seed, destination)
		}
	}
}

func TestJourneyCostEqualsReferenceSearch(t *testing.T) {
	const maxComparedRideCount = 4
	penaltySeconds := int32(journey.RidePenalty.Seconds())
	for seed := range uint64(networkCount) {
		feed := generateFeed(rand.New(rand.NewPCG(seed, 1)))
		timetable := transit.NewNetwork([]*gtfs.Feed{feed}).BuildTimetable(generatedDayStart, time.Hour)
		start := newArrivalTimes()
		start[0] = 0
		rounds := findReferenceArrivals(feed, start)

		for destination := 1; destination < generatedStopCount; destination++ {
			actual := timetable.FindJourneys(feed.Stops[0].Point, []geography.Point{feed.Stops[destination].Point})[0]

			require.Equal(t, rounds[len(rounds)-1][destination] < noArrival, actual != nil, "seed %d, destination %d", seed, destination)
			if actual == nil || actual.TransferCount >= maxComparedRideCount {
				continue
			}
			bestRideCount := 0
			for rideCount, arrivals := range rounds[:min(len(rounds), maxComparedRideCount+1)] {
				if arrivals[destination]+int32(rideCount-bestRideCount)*penaltySeconds < rounds[bestRideCount][destination] {
					bestRideCount = rideCount
				}
			}
			// A ride of zero duration is shown as one minute, which can raise the total.
			legMinutes := 0
			for _, leg := range actual.Legs {
				legMinutes += leg.Minutes
			}
			require.Equal(t, bestRideCount-1, actual.TransferCount, "seed %d, destination %d", seed, destination)
			require.Equal(t, max(int(rounds[bestRideCount][destination]/60), legMinutes), actual.Minutes, "seed %d, destination %d", seed, destination)
		}
	}
}
