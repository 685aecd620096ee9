package journey

import "time"

const (
	// MaxStopWalkMetres is the longest straight-line walk to the first stop or from the last one.
	MaxStopWalkMetres = 1200

	walkingMetresPerMinute = 80
	// streetDetourFactor is the ratio of the distance along streets to the straight line.
	streetDetourFactor = 1.25
)

// GetWalkingDuration returns the time to cover a straight-line distance along streets.
func GetWalkingDuration(metres float64) time.Duration {
	return time.Duration(metres * streetDetourFactor / walkingMetresPerMinute * float64(time.Minute))
}
