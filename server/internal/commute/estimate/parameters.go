package estimate

import "time"

// Parameters describe what the line tables omit: waiting, and the local buses that are not listed.
type Parameters struct {
	// WaitFraction is the expected wait as a fraction of a line's headway.
	WaitFraction float64
	// FeederWait is the expected wait for a local bus next to a listed line.
	FeederWait time.Duration
	// FeederWaitPerKM is added for each kilometre from the door to the nearest listed line, because
	// service thins out away from the main corridors.
	FeederWaitPerKM time.Duration
	// FeederSpeedKPH is a local bus's speed along the straight line, in kilometres per hour.
	FeederSpeedKPH float64
}

// DefaultParameters are calibrated on Adelaide only, so the other cities remain a test of the model.
var DefaultParameters = Parameters{
	WaitFraction:    0.4,
	FeederWait:      4 * time.Minute,
	FeederWaitPerKM: 5 * time.Minute,
	FeederSpeedKPH:  11,
}
