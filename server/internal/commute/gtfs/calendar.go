package gtfs

import (
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"
)

// Service is the set of dates on which a trip runs.
type Service struct {
	// Weekdays is indexed by time.Weekday.
	Weekdays            [7]bool
	FirstDate, LastDate Date
	// Exceptions adds (true) or removes (false) single dates.
	Exceptions map[Date]bool
}

// IsActive reports whether the service runs on the calendar date of day.
func (s Service) IsActive(day time.Time) bool {
	date := GetDate(day)
	if isAdded, exists := s.Exceptions[date]; exists {
		return isAdded
	}
	return s.FirstDate <= date && date <= s.LastDate && s.Weekdays[day.Weekday()]
}

// CheckCoverage returns an error if the date of instant, in the feed's zone, is outside the feed.
func (f *Feed) CheckCoverage(instant time.Time) error {
	date := GetDate(instant.In(f.Zone))
	if date > f.LastDate {
		return fmt.Errorf("feed expired: last service date %s is before %s", f.LastDate, date)
	}
	if date < f.FirstDate {
		return fmt.Errorf("feed has not started: first service date %s is after %s", f.FirstDate, date)
	}
	return nil
}

func (p *parser) readCalendar() error {
	weekdayColumns := []string{"sunday", "monday", "tuesday", "wednesday", "thursday", "friday", "saturday"}
	calendar := table{fileName: "calendar.txt", isOptional: true, requiredColumns: append([]string{"service_id", "start_date", "end_date"}, weekdayColumns...)}
	return calendar.read(p.files, func(row []string) error {
		firstDate, startError := parseDate("start_date", row[1])
		lastDate, endError := parseDate("end_date", row[2])
		service := Service{FirstDate: firstDate, LastDate: lastDate, Exceptions: map[Date]bool{}}
		for weekday, value := range row[3:] {
			if value != "0" && value != "1" {
				return fmt.Errorf("%s %q is not 0 or 1", weekdayColumns[weekday], value)
			}
			service.Weekdays[weekday] = value == "1"
		}
		p.feed.Services = append(p.feed.Services, service)
		return errors.Join(startError, endError, addReference(p.serviceIndexes, "service_id", row[0], len(p.feed.Services)-1))
	})
}

func (p *parser) readCalendarDates() error {
	calendarDates := table{fileName: "calendar_dates.txt", isOptional: true, requiredColumns: []string{"service_id", "date", "exception_type"}}
	return calendarDates.read(p.files, func(row []string) error {
		date, err := parseDate("date", row[1])
		if err != nil {
			return err
		}
		if row[2] != "1" && row[2] != "2" {
			return fmt.Errorf("exception_type %q is not 1 or 2", row[2])
		}
		serviceIndex, exists := p.serviceIndexes[row[0]]
		if !exists {
			serviceIndex = len(p.feed.Services)
			p.serviceIndexes[strings.Clone(row[0])] = serviceIndex
			p.feed.Services = append(p.feed.Services, Service{Exceptions: map[Date]bool{}})
		}
		p.feed.Services[serviceIndex].Exceptions[date] = row[2] == "1"
		return nil
	})
}

// readValidity narrows the calendars' range to that of feed_info.txt, outside which a feed is partial.
func (p *parser) readValidity() error {
	var dates []Date
	for _, service := range p.feed.Services {
		if slices.Contains(service.Weekdays[:], true) {
			dates = append(dates, service.FirstDate, service.LastDate)
		}
		for date, isAdded := range service.Exceptions {
			if isAdded {
				dates = append(dates, date)
			}
		}
	}
	if len(dates) == 0 {
		return errors.New("calendar.txt and calendar_dates.txt define no service date")
	}
	p.feed.FirstDate, p.feed.LastDate = slices.Min(dates), slices.Max(dates)

	feedInfo := table{fileName: "feed_info.txt", isOptional: true, optionalColumns: []string{"feed_start_date", "feed_end_date"}}
	return feedInfo.read(p.files, func(row []string) error {
		if row[0] != "" {
			firstDate, err := parseDate("feed_start_date", row[0])
			if err != nil {
				return err
			}
			p.feed.FirstDate = max(p.feed.FirstDate, firstDate)
		}
		if row[1] != "" {
			lastDate, err := parseDate("feed_end_date", row[1])
			if err != nil {
				return err
			}
			p.feed.LastDate = min(p.feed.LastDate, lastDate)
		}
		return nil
	})
}
