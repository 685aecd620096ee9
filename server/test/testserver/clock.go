package testserver

import (
	"sync"
	"time"

	"verandah/server/internal/clock"
)

// Clock runs at normal speed from the time that a test sets, so rows keep their order of creation.
type Clock struct {
	mutex  sync.Mutex
	offset time.Duration
}

// newClock starts on a fixed Monday, so that fixtures with calendar dates never expire.
func newClock() *Clock {
	testClock := &Clock{}
	testClock.Set(time.Date(2027, time.January, 11, 0, 0, 0, 0, time.UTC))
	return testClock
}

// Now implements clock.Clock.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return clock.System{}.Now().Add(c.offset)
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.offset += duration
}

// Set moves the clock to instant.
func (c *Clock) Set(instant time.Time) {
	c.Advance(instant.Sub(c.Now()))
}
