package scam

import (
	"slices"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/language"
	"golang.org/x/text/language/display"
)

// excludedRegions are Australia, its territories, and places whose names are also given names or common words.
var excludedRegions = []string{"AU", "CX", "CC", "NF", "HM", "GE", "JO", "JE", "RE", "DM", "GD", "TD", "UN", "EZ", "ZZ"}

// listForeignCountries returns the CLDR country names in languageCode, without
// names so short that they occur inside other words.
func listForeignCountries(languageCode string) []string {
	namer := display.Regions(language.MustParse(languageCode))
	var names []string
	for _, region := range display.Values.Regions() {
		if !region.IsCountry() || slices.Contains(excludedRegions, region.String()) {
			continue
		}
		name := namer.Name(region)
		firstCharacter, _ := utf8.DecodeRuneInString(name)
		minLength := 5
		if unicode.In(firstCharacter, unicode.Han, unicode.Hangul) {
			minLength = 3
		}
		if utf8.RuneCountInString(name) >= minLength {
			names = append(names, name)
		}
	}
	return names
}
