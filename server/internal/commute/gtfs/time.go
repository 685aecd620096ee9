package gtfs

import (
	"fmt"
	"time"
)

const (
	// MaxTripDays bounds how far a time may pass its service day. Long-distance trains take days.
	MaxTripDays = 7
	maxHour     = MaxTripDays * 24
)

// Date is a calendar date written as the number YYYYMMDD, so dates compare as integers.
type Date int

// GetDate returns the calendar date of an instant in its own zone.
func GetDate(instant time.Time) Date {
	year, month, day := instant.Date()
	return Date(year*10_000 + int(month)*100 + day)
}

func (d Date) String() string {
	return fmt.Sprintf("%04d-%02d-%02d", int(d)/10_000, int(d)/100%100, int(d)%100)
}

// GetServiceDayStart returns noon minus 12 hours, which is not midnight when daylight saving changes.
func GetServiceDayStart(day time.Time) time.Time {
	return time.Date(day.Year(), day.Month(), day.Day(), 12, 0, 0, 0, day.Location()).Add(-12 * time.Hour)
}

// ParseTime converts H:MM:SS or H:MM to seconds. The hour may exceed 23.
func ParseTime(value string) (int32, error) {
	var fields [3]int32
	fieldIndex, digitCount := 0, 0
	for _, character := range []byte(value) {
		switch {
		case '0' <= character && character <= '9' && digitCount < 3:
			fields[fieldIndex] = fields[fieldIndex]*10 + int32(character-'0')
			digitCount++
		case character == ':' && digitCount > 0 && fieldIndex < 2:
			fieldIndex, digitCount = fieldIndex+1, 0
		default:
			return 0, newTimeError(value)
		}
	}
	if fieldIndex == 0 || digitCount == 0 || fields[0] > maxHour || fields[1] > 59 || fields[2] > 59 {
		return 0, newTimeError(value)
	}
	return fields[0]*3600 + fields[1]*60 + fields[2], nil
}

func newTimeError(value string) error {
	return fmt.Errorf("time %q is not HH:MM:SS with an hour of at most %d", value, maxHour)
}

func parseDate(column, value string) (Date, error) {
	day, err := time.Parse("20060102", value)
	if err != nil {
		return 0, fmt.Errorf("%s %q is not a date in the form YYYYMMDD", column, value)
	}
	return GetDate(day), nil
}
