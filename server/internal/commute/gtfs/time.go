package gtfs

import (
	"fmt"
	"strconv"
	"strings"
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
	hourText, remainder, _ := strings.Cut(value, ":")
	minuteText, secondText, hasSeconds := strings.Cut(remainder, ":")
	if !hasSeconds {
		secondText = "0"
	}
	hour, isHourValid := parseTimeField(hourText, maxHour)
	minute, isMinuteValid := parseTimeField(minuteText, 59)
	second, isSecondValid := parseTimeField(secondText, 59)
	if !isHourValid || !isMinuteValid || !isSecondValid {
		return 0, fmt.Errorf("time %q is not HH:MM:SS with an hour of at most %d", value, maxHour)
	}
	return int32(hour*3600 + minute*60 + second), nil
}

func parseTimeField(text string, maxValue int) (value int, isValid bool) {
	value, err := strconv.Atoi(text)
	return value, err == nil && value >= 0 && value <= maxValue
}

func parseDate(column, value string) (Date, error) {
	day, err := time.Parse("20060102", value)
	if err != nil {
		return 0, fmt.Errorf("%s %q is not a date in the form YYYYMMDD", column, value)
	}
	return GetDate(day), nil
}
