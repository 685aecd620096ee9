package listing

import (
	"regexp"
	"slices"
	"strings"

	"golang.org/x/text/unicode/norm"
)

const maxStreetNameWordCount = 3

// addressTokenPattern splits text into words, numbers such as 14a or 3/14, and sentence punctuation.
var addressTokenPattern = regexp.MustCompile(`\$?\d+(?:[/-]\d+)?[a-z]*|[a-z']+|[.;:!?\n]|[^\x00-\x7f]+`)

var streetNumberPattern = regexp.MustCompile(`^\d{1,4}(?:[/-]\d{1,4})?[a-f]?$`)

// streetTypes maps each spelling to the full word.
var streetTypes = map[string]string{
	"street": "street", "st": "street", "road": "road", "rd": "road", "avenue": "avenue", "ave": "avenue", "av": "avenue",
	"lane": "lane", "ln": "lane", "drive": "drive", "dr": "drive", "court": "court", "ct": "court", "place": "place", "pl": "place",
	"parade": "parade", "pde": "parade", "crescent": "crescent", "cres": "crescent", "terrace": "terrace", "tce": "terrace",
	"highway": "highway", "hwy": "highway", "boulevard": "boulevard", "blvd": "boulevard", "circuit": "circuit", "cct": "circuit",
	"esplanade": "esplanade", "grove": "grove", "close": "close", "way": "way",
}

// everydayStreetTypes are also common words ("2 friendly students close to campus"), so they count only in the listing's own street.
var everydayStreetTypes = []string{"close", "way", "place", "terrace", "grove", "drive", "court"}

// nonNameWords show that a number is a quantity, as in "5 minutes from King Street".
var nonNameWords = strings.Fields(`min mins minute minutes hour hours km m metres meters block blocks stop stops walk door doors
	bed beds bedroom bedrooms bath bathroom bathrooms room rooms storey people person students housemates week weeks month months
	year years am pm car cars bus buses tram trams train to from on off in at of a an and or near along with by for is are our
	per quiet street`)

// transitWords precede a route number, as in "tram 96 Nicholson Street".
var transitWords = []string{"route", "bus", "tram", "line", "stop"}

// containsStreetAddress reports whether text names the street of addressLine, or has any numbered street address.
func containsStreetAddress(text, addressLine string) bool {
	tokens := tokenizeAddress(text)
	ownStreet := getStreetTokens(tokenizeAddress(addressLine))
	for index := range tokens {
		if len(ownStreet) > 0 && slices.Equal(tokens[index:min(len(tokens), index+len(ownStreet))], ownStreet) {
			return true
		}
		isRouteNumber := index > 0 && slices.Contains(transitWords, tokens[index-1])
		if !isRouteNumber && startsWithNumberedStreet(tokens[index:]) {
			return true
		}
	}
	return false
}

func tokenizeAddress(text string) []string {
	tokens := addressTokenPattern.FindAllString(strings.ToLower(norm.NFKC.String(text)), -1)
	for index, token := range tokens {
		if streetType, isFound := streetTypes[token]; isFound {
			tokens[index] = streetType
		}
	}
	return tokens
}

// getStreetTokens returns the last word of the street's name and its type, such as "wattlebird", "lane".
func getStreetTokens(addressTokens []string) []string {
	for index := 1; index < len(addressTokens); index++ {
		if streetTypes[addressTokens[index]] != "" && isNameWord(addressTokens[index-1]) {
			return addressTokens[index-1 : index+1]
		}
	}
	return nil
}

func startsWithNumberedStreet(tokens []string) bool {
	if !streetNumberPattern.MatchString(tokens[0]) {
		return false
	}
	for index := 1; index < len(tokens) && index <= maxStreetNameWordCount+1; index++ {
		if index > 1 && streetTypes[tokens[index]] != "" {
			return !slices.Contains(everydayStreetTypes, tokens[index])
		}
		if !isNameWord(tokens[index]) {
			return false
		}
	}
	return false
}

func isNameWord(token string) bool {
	return token[0] >= 'a' && token[0] <= 'z' && !slices.Contains(nonNameWords, token)
}
