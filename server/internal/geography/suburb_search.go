package geography

import (
	"cmp"
	"math"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"verandah/server/internal/model"
)

const maxSuburbResultCount = 30

// SuburbQuery selects suburbs. Every field is optional.
type SuburbQuery struct {
	Text   string
	State  model.State
	Origin *Point
}

type suburbMatch struct {
	suburb         *Suburb
	rank           int
	distanceMetres float64
}

// SearchSuburbs returns the suburbs whose name, state and postcode have a word starting with each word of query.Text.
// Whole names come first, then name prefixes; ties go to the nearest to query.Origin.
func SearchSuburbs(query SuburbQuery) []Suburb {
	text := normalizeSearchText(query.Text)
	wordPrefixes := strings.Fields(text)
	for index, word := range wordPrefixes {
		wordPrefixes[index] = " " + word
	}

	var bestMatches []suburbMatch
	suburbs := ListSuburbs()
	for index := range suburbs {
		suburb := &suburbs[index]
		if (query.State != "" && suburb.State != query.State) || !containsAll(suburb.searchText, wordPrefixes) {
			continue
		}
		match := suburbMatch{suburb: suburb, rank: getMatchRank(suburb, text)}
		if query.Origin != nil {
			// The north-south distance is a lower bound that rules out most suburbs without trigonometry.
			match.distanceMetres = earthRadiusMetres * toRadians(math.Abs(suburb.Lat-query.Origin.Lat))
		}
		if len(bestMatches) == maxSuburbResultCount && compareMatches(match, bestMatches[len(bestMatches)-1]) > 0 {
			continue
		}
		if query.Origin != nil {
			match.distanceMetres = GetDistanceMetres(*query.Origin, suburb.Point)
		}
		if position, _ := slices.BinarySearchFunc(bestMatches, match, compareMatches); position < maxSuburbResultCount {
			bestMatches = slices.Insert(bestMatches[:min(len(bestMatches), maxSuburbResultCount-1)], position, match)
		}
	}

	results := make([]Suburb, len(bestMatches))
	for index, match := range bestMatches {
		results[index] = *match.suburb
	}
	return results
}

func compareMatches(first, second suburbMatch) int {
	return cmp.Or(
		cmp.Compare(first.rank, second.rank),
		cmp.Compare(first.distanceMetres, second.distanceMetres),
		cmp.Compare(first.suburb.ID, second.suburb.ID),
	)
}

func getMatchRank(suburb *Suburb, text string) int {
	remainder, isPrefix := strings.CutPrefix(suburb.searchText, text)
	switch {
	case !isPrefix:
		return 2
	case len(remainder) > len(suburb.State)+len(suburb.Postcode)+len("   "):
		return 1
	default:
		return 0
	}
}

func containsAll(text string, parts []string) bool {
	return !slices.ContainsFunc(parts, func(part string) bool { return !strings.Contains(text, part) })
}

var wordSpellings = map[string]string{"mt": "mount", "saint": "st", "nth": "north", "sth": "south"}

// normalizeSearchText returns lower-case, unaccented words, each preceded by one space.
func normalizeSearchText(text string) string {
	letters := strings.Map(func(character rune) rune {
		switch {
		case unicode.IsMark(character) || character == '\'' || character == '’':
			return -1
		case unicode.IsLetter(character) || unicode.IsDigit(character):
			return unicode.ToLower(character)
		default:
			return ' '
		}
	}, norm.NFKD.String(text))

	var normalized strings.Builder
	for word := range strings.FieldsSeq(letters) {
		normalized.WriteString(" " + cmp.Or(wordSpellings[word], word))
	}
	return normalized.String()
}
