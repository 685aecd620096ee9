package geography

import (
	"time"
	_ "time/tzdata" // The host may have no zone database.

	"verandah/server/internal/model"
)

const brokenHillPostcode = "2880"

var (
	brokenHillTimeZone = must(time.LoadLocation("Australia/Broken_Hill"))
	stateTimeZones     = map[model.State]*time.Location{
		model.StateNSW: must(time.LoadLocation("Australia/Sydney")),
		model.StateVIC: must(time.LoadLocation("Australia/Melbourne")),
		model.StateQLD: must(time.LoadLocation("Australia/Brisbane")),
		model.StateSA:  must(time.LoadLocation("Australia/Adelaide")),
		model.StateWA:  must(time.LoadLocation("Australia/Perth")),
	}
)

// GetListingTimeZone returns the zone of a listing that has a suburb.
func GetListingTimeZone(listing *model.Listing) *time.Location {
	if listing.Postcode == brokenHillPostcode {
		return brokenHillTimeZone
	}
	return stateTimeZones[listing.State]
}
