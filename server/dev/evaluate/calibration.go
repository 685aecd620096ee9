package main

import (
	"math"
	"time"

	"verandah/server/internal/commute/estimate"
	"verandah/server/internal/geography"
)

// parameterSteps changes one parameter by one step, up (1) or down (-1).
var parameterSteps = []func(parameters *estimate.Parameters, direction int){
	func(p *estimate.Parameters, direction int) { p.WaitFraction += 0.05 * float64(direction) },
	func(p *estimate.Parameters, direction int) { p.FeederWait += time.Duration(direction) * time.Minute },
	func(p *estimate.Parameters, direction int) {
		p.FeederWaitPerKM += time.Duration(direction) * time.Minute
	},
	func(p *estimate.Parameters, direction int) { p.FeederSpeedKPH += float64(direction) },
}

// calibrateParameters minimises the total absolute error by coordinate descent.
func calibrateParameters(network *estimate.Network, references []referenceJourney) estimate.Parameters {
	best := estimate.DefaultParameters
	bestError := sumAbsoluteErrors(network, references, best)
	for hasImproved := true; hasImproved; {
		hasImproved = false
		for _, applyStep := range parameterSteps {
			for _, direction := range []int{-1, 1} {
				candidate := best
				applyStep(&candidate, direction)
				if candidate.WaitFraction < 0 || candidate.FeederWait < 0 || candidate.FeederWaitPerKM < 0 {
					continue
				}
				if candidateError := sumAbsoluteErrors(network, references, candidate); candidateError < bestError {
					best, bestError, hasImproved = candidate, candidateError, true
				}
			}
		}
	}
	return best
}

func sumAbsoluteErrors(network *estimate.Network, references []referenceJourney, parameters estimate.Parameters) float64 {
	sum := 0.0
	for _, reference := range references {
		if estimated := network.FindJourneys(reference.Origin, []geography.Point{reference.Destination}, parameters)[0]; estimated != nil {
			sum += math.Abs(float64(estimated.Minutes - reference.TimetableMinutes))
		}
	}
	return sum
}
