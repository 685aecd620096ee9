package geography

import (
	"slices"
	"strings"
	"sync"

	"github.com/google/uuid"

	"verandah/server/internal/model"
)

// Campus is a university campus.
type Campus struct {
	ID                  uuid.UUID
	Name                string
	University          string
	ShortName           string
	CampusName          string
	Suburb              string
	State               model.State
	StudentEmailDomains []string
	Point
}

// ListCampuses returns every campus. Callers must not modify the result.
var ListCampuses = sync.OnceValue(func() []Campus {
	var campuses []Campus
	for _, row := range readBundledRows("data/campuses.csv") {
		campuses = append(campuses, Campus{
			ID:                  uuid.MustParse(row[0]),
			Name:                row[2] + " " + row[3],
			University:          row[1],
			ShortName:           row[2],
			CampusName:          row[3],
			Suburb:              row[4],
			State:               model.State(row[5]),
			Point:               parseBundledPoint(row[6], row[7]),
			StudentEmailDomains: strings.Split(row[8], ";"),
		})
	}
	return campuses
})

// FindCampus returns the campus with id.
func FindCampus(id uuid.UUID) (Campus, bool) {
	return findFirst(ListCampuses(), func(campus Campus) bool { return campus.ID == id })
}

// FindCampusByName returns the campus with a name such as "UNSW Kensington".
func FindCampusByName(name string) (Campus, bool) {
	return findFirst(ListCampuses(), func(campus Campus) bool { return campus.Name == name })
}

// ListCampusesNear returns the campuses at most radiusMetres from origin.
func ListCampusesNear(origin Point, radiusMetres float64) []Campus {
	return slices.DeleteFunc(slices.Clone(ListCampuses()), func(campus Campus) bool {
		return GetDistanceMetres(origin, campus.Point) > radiusMetres
	})
}

// IsStudentEmailDomain reports whether a university issues student addresses at exactly this lower-case domain.
func IsStudentEmailDomain(domain string) bool {
	return slices.ContainsFunc(ListCampuses(), func(campus Campus) bool {
		return slices.Contains(campus.StudentEmailDomains, domain)
	})
}
