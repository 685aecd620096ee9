package gtfs

import (
	"cmp"
	"regexp"
	"strings"

	"verandah/server/internal/commute/journey"
)

const (
	routeTypeSchoolBus = 712
	// routeTypeSchoolAndPublicBus is open to everyone, whatever its name says.
	routeTypeSchoolAndPublicBus = 713
)

// schoolOnlyPattern finds school routes that a publisher gives the plain bus type. A school's name
// alone is not enough, because public routes end at schools too.
var schoolOnlyPattern = regexp.MustCompile(`(?i)\bschool (bus|buses|services?|specials?)$|^school (bus|buses|services?|specials?)\b|\bstudents only\b`)

func (p *parser) readRoutes() error {
	routes := table{fileName: "routes.txt", requiredColumns: []string{"route_id", "route_type"}, optionalColumns: []string{"route_short_name", "route_long_name", "route_desc"}}
	return routes.read(p.files, func(row []string) error {
		routeType, err := parseCount("route_type", row[1])
		if err != nil {
			return err
		}
		mode, isPublicTransport := getMode(routeType)
		if !isPublicTransport || isSchoolOnly(routeType, row[3], row[4]) {
			return addReference(p.routeIndexes, "route_id", row[0], excludedIndex)
		}
		p.feed.Routes = append(p.feed.Routes, Route{Name: strings.Clone(cmp.Or(row[2], row[3])), Mode: mode})
		return addReference(p.routeIndexes, "route_id", row[0], len(p.feed.Routes)-1)
	})
}

func isSchoolOnly(routeType int32, longName, description string) bool {
	if routeType == routeTypeSchoolAndPublicBus {
		return false
	}
	return routeType == routeTypeSchoolBus || schoolOnlyPattern.MatchString(longName) || schoolOnlyPattern.MatchString(description)
}

// getMode maps basic and extended route types. Flights, taxis and hire cars are not public transport.
func getMode(routeType int32) (mode journey.Mode, isPublicTransport bool) {
	switch routeType {
	case 0, 5, 6, 7:
		return journey.ModeTram, true
	case 1, 12:
		return journey.ModeMetro, true
	case 2:
		return journey.ModeTrain, true
	case 3, 11:
		return journey.ModeBus, true
	case 4:
		return journey.ModeFerry, true
	}
	switch routeType / 100 {
	case 1, 3:
		return journey.ModeTrain, true
	case 2, 7, 8:
		return journey.ModeBus, true
	case 4, 5, 6:
		return journey.ModeMetro, true
	case 9, 13, 14:
		return journey.ModeTram, true
	case 10, 12:
		return journey.ModeFerry, true
	}
	return "", false
}
