package geography

import (
	"cmp"
	"slices"
	"strconv"
	"sync"

	"verandah/server/internal/model"
)

// Suburb is a named locality with one postcode.
type Suburb struct {
	ID       int
	Name     string
	State    model.State
	Postcode string
	Point

	searchText string
}

// ListSuburbs returns every suburb in ID order. Callers must not modify the result.
var ListSuburbs = sync.OnceValue(func() []Suburb {
	var suburbs []Suburb
	for _, row := range readBundledRows("data/suburbs.csv") {
		suburbs = append(suburbs, Suburb{
			ID:         must(strconv.Atoi(row[0])),
			Name:       row[1],
			State:      model.State(row[2]),
			Postcode:   row[3],
			Point:      parseBundledPoint(row[4], row[5]),
			searchText: normalizeSearchText(row[1]+" "+row[2]+" "+row[3]) + " ",
		})
	}
	return suburbs
})

// FindSuburb returns the suburb with id.
func FindSuburb(id int) (Suburb, bool) {
	suburbs := ListSuburbs()
	index, isFound := slices.BinarySearchFunc(suburbs, id, func(suburb Suburb, id int) int {
		return cmp.Compare(suburb.ID, id)
	})
	if !isFound {
		return Suburb{}, false
	}
	return suburbs[index], true
}

// FindSuburbByName returns the suburb in state with name and the lowest postcode.
func FindSuburbByName(name string, state model.State) (Suburb, bool) {
	return findFirst(ListSuburbs(), func(suburb Suburb) bool { return suburb.Name == name && suburb.State == state })
}
