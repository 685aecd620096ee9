package geography

import (
	"cmp"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestSuburbSearchWithoutTextReturnsTheNearestSuburbsInOrder(t *testing.T) {
	for _, name := range []string{"UNSW Kensington", "UWA Crawley"} {
		campus, _ := FindCampusByName(name)
		expected := slices.SortedStableFunc(slices.Values(ListSuburbs()), func(first, second Suburb) int {
			return cmp.Compare(GetDistanceMetres(campus.Point, first.Point), GetDistanceMetres(campus.Point, second.Point))
		})[:maxSuburbResultCount]

		actual := SearchSuburbs(SuburbQuery{Origin: &campus.Point})

		assert.Equal(t, expected, actual, name)
	}
}
