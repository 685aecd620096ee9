package receipt

import (
	"regexp"

	"verandah/server/internal/model"
)

// facts are what the text of a receipt states. A zero value means that it is not stated.
type facts struct {
	hasText       bool
	mentionsBond  bool
	bodyState     model.State
	bondNumber    string
	bondCents     int
	deniesLodging bool
}

const minWordCount = 4

var (
	legibleWordPattern = regexp.MustCompile(`\b[a-z]{4,}\b`)
	notLodgedPattern   = regexp.MustCompile(`(?:\bnot|\bnever|n't)(?: yet)?(?: been| be)?(?: yet)? lodged\b|\byet to be lodged\b|` +
		`\b(?:awaiting|pending) lodge?ment\b|\b(?:lodge?ment|status):? (?:is |was |has been )?(?:pending|rejected|declined|cancelled|failed|unsuccessful)\b`)
	conditionPattern = regexp.MustCompile(`\b(?:if|unless|when|where|that (?:is|are)|offence)\b[^.]*$`)
)

func parseText(text string, expectation Expectation) facts {
	lines := newDocument(text)
	joinedText := lines.joinText()
	bodyState := findBodyState(lines, []bodyAlias{{state: expectation.State, name: expectation.LodgeBody}})
	return facts{
		hasText:       len(legibleWordPattern.FindAllString(joinedText, minWordCount)) == minWordCount,
		mentionsBond:  bondMentionPattern.MatchString(joinedText),
		bodyState:     bodyState,
		bondNumber:    findBondNumber(lines),
		bondCents:     findBondCents(lines, bodyState != ""),
		deniesLodging: deniesLodging(joinedText),
	}
}

// deniesLodging ignores advice such as "Call us if your bond has not been lodged".
func deniesLodging(text string) bool {
	for _, span := range notLodgedPattern.FindAllStringIndex(text, -1) {
		if !conditionPattern.MatchString(text[max(0, span[0]-80):span[0]]) {
			return true
		}
	}
	return false
}
