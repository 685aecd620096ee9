package receipt

import (
	"regexp"
	"slices"
	"strings"

	"verandah/server/internal/model"
)

// bodyAlias is a name by which a receipt refers to a state's lodgement body.
type bodyAlias struct {
	state model.State
	name  string
	// isWeak marks an acronym or a general term, which yields to another body's full name.
	isWeak bool
}

// Longer names come first, because a match consumes its words.
var bodyAliases = []bodyAlias{
	{state: "VIC", name: "residential tenancies bond authority"},
	{state: "VIC", name: "residential tenancy bond authority"},
	{state: "VIC", name: "tenancies bond authority"},
	{state: "VIC", name: "rentalbonds vic gov au"},
	{state: "QLD", name: "residential tenancies authority"},
	{state: "QLD", name: "residential tenancy authority"},
	{state: "QLD", name: "rta web services"},
	{state: "SA", name: "consumer and business services"},
	{state: "SA", name: "consumer business services"},
	{state: "SA", name: "commissioner for consumer affairs"},
	{state: "SA", name: "residential bonds online"},
	{state: "NSW", name: "nsw fair trading"},
	{state: "NSW", name: "fair trading nsw"},
	{state: "NSW", name: "rental bonds online"},
	{state: "NSW", name: "rental bond online"},
	{state: "NSW", name: "rental bond board"},
	{state: "WA", name: "bond administrator"},
	{state: "WA", name: "bonds administration"},
	{state: "WA", name: "bond administration"},
	{state: "WA", name: "bondsonline"},
	{state: "WA", name: "bonds online wa"},
	{state: "WA", name: "consumer protection", isWeak: true},
	{state: "WA", name: "dmirs", isWeak: true},
	{state: "WA", name: "demirs", isWeak: true},
	{state: "WA", name: "lgirs", isWeak: true},
	{state: "NSW", name: "fair trading", isWeak: true},
	{state: "NSW", name: "rbo", isWeak: true},
	{state: "VIC", name: "rtba", isWeak: true},
	{state: "QLD", name: "rta", isWeak: true},
	{state: "SA", name: "cbs", isWeak: true},
}

var (
	wordPattern = regexp.MustCompile(`[a-z0-9]+`)
	// Laws and other organisations whose names contain an alias.
	falseAliasPattern = regexp.MustCompile(`tenancies act[ 0-9]*(?:\(\w+\) )?\((?:the )?"?rta"?\)|(?:under|of) the rta\b|` +
		`(?:fair trading|consumer protection) (?:act|laws?|legislation)\b|(?:qld|queensland) (?:office of )?fair trading|` +
		`\b(?:cbs|rta|rbo) (?:realty|real estate|property|properties|rentals|bank|pty)\b`)
)

// findBodyState returns the state of the lodgement body that the document names, or "". Of several
// bodies it takes the first one named in full, which is the letterhead.
func findBodyState(lines document, extraAliases []bodyAlias) model.State {
	aliases := slices.Concat(bodyAliases, extraAliases)
	// A name that wraps inside a column is contiguous only when the column is read downwards.
	texts := []string{lines.joinText()}
	for _, line := range lines {
		for _, current := range line {
			if below, isFound := lines.findAlignedCell(current, 1); isFound && len(line)+len(lines[below.lineIndex]) > 2 {
				texts = append(texts, current.text+" "+below.text)
			}
		}
	}
	words := wordPattern.FindAllString(falseAliasPattern.ReplaceAllString(strings.Join(texts, " end "), " "), -1)

	var best bodyAlias
	bestIndex := len(words)
	for _, alias := range aliases {
		index := consumePhrase(words, wordPattern.FindAllString(strings.ToLower(alias.name), -1))
		if index < 0 {
			continue
		}
		if best.state == "" || (best.isWeak && !alias.isWeak) || (best.isWeak == alias.isWeak && index < bestIndex) {
			best, bestIndex = alias, index
		}
	}
	return best.state
}

// consumePhrase blanks each occurrence of phrase in words and returns the index of the first, or -1.
func consumePhrase(words, phrase []string) int {
	firstIndex := -1
	for index := len(words) - len(phrase); index >= 0 && len(phrase) > 0; index-- {
		if candidate := words[index : index+len(phrase)]; slices.EqualFunc(candidate, phrase, isSimilarWord) {
			clear(candidate)
			firstIndex = index
		}
	}
	return firstIndex
}

// isSimilarWord tolerates one OCR error in six letters. Acronyms must be exact: RTA and RTBA are
// different bodies.
func isSimilarWord(actual, expected string) bool {
	return isWithinEditDistance(actual, expected, len(expected)/6)
}

func isWithinEditDistance(a, b string, maxDistance int) bool {
	for a != "" && b != "" && a[0] == b[0] {
		a, b = a[1:], b[1:]
	}
	if a == "" || b == "" {
		return len(a)+len(b) <= maxDistance
	}
	return maxDistance > 0 && (isWithinEditDistance(a[1:], b[1:], maxDistance-1) ||
		isWithinEditDistance(a[1:], b, maxDistance-1) || isWithinEditDistance(a, b[1:], maxDistance-1))
}
