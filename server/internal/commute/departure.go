package commute

import "time"

const departureHour = 8

// GetNextWeekdayDeparture returns 08:00 on the first weekday after the date that now has in zone.
func GetNextWeekdayDeparture(now time.Time, zone *time.Location) time.Time {
	year, month, day := now.In(zone).Date()
	departure := time.Date(year, month, day+1, departureHour, 0, 0, 0, zone)
	for departure.Weekday() == time.Saturday || departure.Weekday() == time.Sunday {
		departure = departure.AddDate(0, 0, 1)
	}
	return departure
}
