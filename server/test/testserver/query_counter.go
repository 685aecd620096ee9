package testserver

import (
	"context"
	"sync/atomic"
	"time"

	"gorm.io/gorm/logger"
)

type queryCounter struct {
	logger.Interface
	count *atomic.Int64
}

// NewQueryCounter returns a GORM logger that adds each statement to count.
func NewQueryCounter(count *atomic.Int64) logger.Interface {
	return queryCounter{Interface: logger.Discard, count: count}
}

func (c queryCounter) Trace(context.Context, time.Time, func() (string, int64), error) {
	c.count.Add(1)
}
