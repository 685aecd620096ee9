package geography

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"verandah/server/internal/model"
)

func TestSuburbSearchUnderstandsTypedSpellings(t *testing.T) {
	for text, expected := range map[string]string{
		" kingsford ":      "Kingsford",
		"Kingsford NSW":    "Kingsford",
		"ｋｉｎｇｓｆｏｒｄ":        "Kingsford",
		"st. lucia":        "St Lucia",
		"Saint Lucia 4067": "St Lucia",
		"mt waverley":      "Mount Waverley",
		"oconnor":          "O'Connor",
		"carlton":          "Carlton",
		"3053":             "Carlton",
	} {
		actual := SearchSuburbs(SuburbQuery{Text: text})

		require.NotEmpty(t, actual, text)
		assert.Equal(t, expected, actual[0].Name, text)
	}
}

func TestSuburbSearchPrefersTheNearestOfEqualNames(t *testing.T) {
	campus, _ := FindCampusByName("UWA Crawley")

	actual := SearchSuburbs(SuburbQuery{Text: "Kensington", Origin: &campus.Point})

	assert.Equal(t, model.StateWA, actual[0].State)
}

func TestEveryCampusHasASuburbNearby(t *testing.T) {
	for _, campus := range ListCampuses() {
		nearest := SearchSuburbs(SuburbQuery{Origin: &campus.Point})[0]

		assert.Less(t, GetDistanceMetres(campus.Point, nearest.Point), 10_000.0, campus.Name)
	}
}

func TestBrokenHillKeepsCentralTime(t *testing.T) {
	actual := GetListingTimeZone(&model.Listing{State: model.StateNSW, Postcode: "2880"})

	assert.Equal(t, "Australia/Broken_Hill", actual.String())
}
