package translation

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"time"
)

const (
	failureThreshold = 3
	openDuration     = 15 * time.Second
)

var errCircuitOpen = fmt.Errorf("%w: engine skipped after %d consecutive failures", ErrUnavailable, failureThreshold)

// circuitBreaker skips a failing engine, so that messages do not each wait for its timeout.
type circuitBreaker struct {
	engine Translator
	now    func() time.Time

	mutex        sync.Mutex
	failureCount int
	nextProbeAt  time.Time
}

func newCircuitBreaker(engine Translator, now func() time.Time) *circuitBreaker {
	return &circuitBreaker{engine: engine, now: now}
}

func (b *circuitBreaker) Translate(ctx context.Context, text, sourceLanguage, targetLanguage string) (string, error) {
	if !b.allowRequest() {
		return "", errCircuitOpen
	}
	translatedText, err := b.engine.Translate(ctx, text, sourceLanguage, targetLanguage)
	b.recordResult(err)
	return translatedText, err
}

// allowRequest admits one probe per openDuration while the circuit is open.
func (b *circuitBreaker) allowRequest() bool {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	if b.failureCount < failureThreshold {
		return true
	}
	if b.now().Before(b.nextProbeAt) {
		return false
	}
	b.nextProbeAt = b.now().Add(openDuration)
	return true
}

func (b *circuitBreaker) recordResult(err error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	switch {
	case err == nil:
		b.failureCount = 0
	case errors.Is(err, errUnsupported), errors.Is(err, context.Canceled):
		// Neither says anything about the engine's health, so a pending probe stays available.
		if b.failureCount >= failureThreshold {
			b.nextProbeAt = b.now()
		}
	default:
		b.failureCount++
		b.nextProbeAt = b.now().Add(openDuration)
	}
}
