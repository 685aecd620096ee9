package commute

import (
	"fmt"
	"log/slog"
	"os"
	"path/filepath"
	"sync"
	"time"

	"verandah/server/internal/commute/gtfs"
	"verandah/server/internal/commute/transit"
)

const (
	// SearchPeriod is how long after the departure a timetable journey may still be under way.
	SearchPeriod = 4 * time.Hour
	// maxCachedTimetables holds one departure per time zone, for two dates around midnight.
	maxCachedTimetables = 8
)

func readFeeds(feedDirectory string, logger *slog.Logger) ([]*gtfs.Feed, error) {
	if feedDirectory == "" {
		return nil, nil
	}
	entries, err := os.ReadDir(feedDirectory)
	if err != nil {
		return nil, fmt.Errorf("read feedDirectory: %w", err)
	}
	var feeds []*gtfs.Feed
	for _, entry := range entries {
		if !gtfs.IsFeedFileName(entry.Name()) {
			continue
		}
		fileFeeds, err := gtfs.ReadFile(filepath.Join(feedDirectory, entry.Name()))
		if err != nil {
			logUnusableFeed(logger, entry.Name(), err)
			continue
		}
		for _, feed := range fileFeeds {
			logger.Info("transit feed loaded", "file", feed.Name, "firstDate", feed.FirstDate.String(), "lastDate", feed.LastDate.String())
		}
		feeds = append(feeds, fileFeeds...)
	}
	logUncoveredFeeds(logger, feeds, time.Now())
	return feeds, nil
}

func logUncoveredFeeds(logger *slog.Logger, feeds []*gtfs.Feed, instant time.Time) {
	for _, feed := range feeds {
		if err := feed.CheckCoverage(instant); err != nil {
			logUnusableFeed(logger, feed.Name, err)
		}
	}
}

func logUnusableFeed(logger *slog.Logger, fileName string, cause error) {
	logger.Warn("transit feed not used; commutes in its area are estimates", "file", fileName, "error", cause)
}

// timetableCache builds the timetable of each departure once. A day's listings share few departures.
type timetableCache struct {
	feeds   []*gtfs.Feed
	network *transit.Network
	logger  *slog.Logger

	mutex sync.Mutex
	// getters is keyed by Unix time. Each builds outside the mutex, so it blocks no other departure.
	getters map[int64]func() *transit.Timetable
	// keys lists the keys of getters, oldest first.
	keys []int64
}

func newTimetableCache(feeds []*gtfs.Feed, logger *slog.Logger) *timetableCache {
	return &timetableCache{feeds: feeds, network: transit.NewNetwork(feeds), logger: logger, getters: map[int64]func() *transit.Timetable{}}
}

func (c *timetableCache) getTimetable(departure time.Time) *transit.Timetable {
	c.mutex.Lock()
	key := departure.Unix()
	getter, exists := c.getters[key]
	if !exists {
		getter = sync.OnceValue(func() *transit.Timetable {
			// A feed can expire while the server runs.
			logUncoveredFeeds(c.logger, c.feeds, departure)
			return c.network.BuildTimetable(departure, SearchPeriod)
		})
		c.getters[key], c.keys = getter, append(c.keys, key)
		if len(c.keys) > maxCachedTimetables {
			delete(c.getters, c.keys[0])
			c.keys = c.keys[1:]
		}
	}
	c.mutex.Unlock()
	return getter()
}
