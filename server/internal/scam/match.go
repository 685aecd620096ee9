package scam

import (
	"slices"
	"unicode"
)

// minDistinctiveLength is the letter count from which a term is unlikely to arise
// by joining adjacent words or by changing an accent.
const minDistinctiveLength = 7

// match is an occurrence of terms. start and end are symbol indexes.
type match struct {
	concepts      concept
	start, end    int
	languageIndex int
	clause        int
	sentence      int
	isClauseStart bool
	isNegated     bool
}

func (m match) is(concepts concept) bool {
	return m.concepts&concepts != 0
}

func (m match) isAffirmed(concepts concept) bool {
	return m.is(concepts) && !m.isNegated
}

// findMatches returns the terms in symbols, ordered by start and then by end.
func (l *lexicon) findMatches(symbols []symbol) []match {
	matches := make([]match, 0, len(symbols)/3)
	for start, first := range symbols {
		if !first.isWordStart && !first.isUnspaced && (!isDigit(symbols[max(start-1, 0)].base) || isDigit(first.base)) {
			continue
		}
		if number, isFound := matchNumber(symbols, start); isFound {
			matches = append(matches, number)
		}
		node, isFound := l.childNodes[trieEdge{rootNode, first.base}]
		for end := start + 1; isFound; end++ {
			for _, candidate := range l.termsByNode[node] {
				if acceptsTerm(candidate, symbols, start, end) {
					matches = append(matches, match{concepts: candidate.concepts, start: start, end: end, languageIndex: candidate.languageIndex})
				}
			}
			if end == len(symbols) || symbols[end].sentence != first.sentence {
				break
			}
			node, isFound = l.childNodes[trieEdge{node, symbols[end].base}]
		}
	}
	return removeHiddenMatches(mergeMatches(removeOtherLanguages(matches, symbols)))
}

func matchNumber(symbols []symbol, start int) (match, bool) {
	if !symbols[start].isWordStart || !isDigit(symbols[start].base) {
		return match{}, false
	}
	end := start + 1
	for end < len(symbols) && !symbols[end].isWordStart && isDigit(symbols[end].base) {
		end++
	}
	if symbols[start].hasCurrencySign {
		return match{concepts: money | amount, start: start, end: end}, true
	}
	isRound := end-start >= 2 && end-start <= 4 && symbols[end-1].base == '0' && symbols[start].base != '0'
	isPartOfLongerNumber := start > 0 && isDigit(symbols[start-1].base)
	if end-start == 2 && symbols[start].base < '4' {
		// 10, 20 and 30 are more often times or dates.
		return match{}, false
	}
	return match{concepts: amount, start: start, end: end}, isRound && !isPartOfLongerNumber
}

func acceptsTerm(candidate term, symbols []symbol, start, end int) bool {
	last := symbols[end-1]
	if last.isUnspaced {
		return last.clause == symbols[start].clause || isThai(last.base)
	}
	if !candidate.isPrefix && end < len(symbols) && !symbols[end].isWordStart {
		return false
	}
	spaceCount, index, isTermAccented, hasOtherAccent := -1, start, false, false
	for _, expected := range candidate.accented {
		actual := symbols[index]
		if actual.isWordStart {
			spaceCount++
		}
		isTermAccented = isTermAccented || expected != actual.base
		hasOtherAccent = hasOtherAccent || actual.accented != actual.base && actual.accented != expected
		index++
	}
	length := end - start
	if length >= minDistinctiveLength {
		return last.clause == symbols[start].clause || candidate.concepts&(paymentDemand|neutral) != 0
	}
	// Omitted accents are accepted, but other accents make another word: "dùng" is not "đừng".
	if hasOtherAccent && (isTermAccented || candidate.languageIndex != englishIndex || length < 4) {
		return false
	}
	return last.clause == symbols[start].clause && (spaceCount <= candidate.spaceCount || length > 2 && spaceCount == length-1)
}

// removeOtherLanguages keeps short Latin terms only from English and the text's main
// other language, because they collide: "no" negates in Spanish but not in Portuguese.
func removeOtherLanguages(matches []match, symbols []symbol) []match {
	var letterCounts, coveredUntil [len(languages)]int
	for _, current := range matches {
		isEnglishWord := current.languageIndex != englishIndex && current.end <= coveredUntil[englishIndex]
		if !isEnglishWord && current.end > coveredUntil[current.languageIndex] {
			letterCounts[current.languageIndex] += current.end - max(current.start, coveredUntil[current.languageIndex])
			coveredUntil[current.languageIndex] = current.end
		}
	}
	const minLetterCount, maxEnglishRatio, maxAmbiguousLength = 4, 4, 9
	requiredCount := max(slices.Max(letterCounts[englishIndex+1:]), minLetterCount, letterCounts[englishIndex]/maxEnglishRatio)
	return slices.DeleteFunc(matches, func(current match) bool {
		isAmbiguous := symbols[current.start].base < unicode.MaxASCII && current.end-current.start <= maxAmbiguousLength
		isOtherLanguage := current.languageIndex != englishIndex && letterCounts[current.languageIndex] < requiredCount
		return current.concepts&^(common|spelling) == 0 || isAmbiguous && isOtherLanguage
	})
}

func mergeMatches(matches []match) []match {
	merged := matches[:0]
	for _, current := range matches {
		if last := len(merged) - 1; last >= 0 && merged[last].start == current.start && merged[last].end == current.end {
			merged[last].concepts |= current.concepts
			continue
		}
		merged = append(merged, current)
	}
	return merged
}

// removeHiddenMatches drops the meanings that a longer, enclosing term overrides.
func removeHiddenMatches(matches []match) []match {
	hidden := make([]concept, len(matches))
	firstOverlapping := 0
	for _, outer := range matches {
		for matches[firstOverlapping].start < outer.start {
			firstOverlapping++
		}
		for index := firstOverlapping; index < len(matches) && matches[index].start < outer.end; index++ {
			if inner := matches[index]; inner.end <= outer.end && inner.end-inner.start < outer.end-outer.start {
				hidden[index] |= getOverriddenConcepts(outer)
			}
		}
	}
	for index := range matches {
		matches[index].concepts &^= hidden[index]
	}
	return slices.DeleteFunc(matches, func(current match) bool { return current.concepts&^neutral == 0 })
}

func getOverriddenConcepts(outer match) concept {
	if outer.is(neutral) {
		return ^concept(0)
	}
	overridden := negation | clauseNegation | negationSuffix | conjunction | digit | before | beforeSuffix | after | afterSuffix | consequence
	if outer.is(money | paymentTerms | account | otherObject | referenceLabel) {
		overridden |= pay | send | hold | urgency | viewing | access
	}
	if outer.is(before | beforeSuffix | deferral) {
		overridden |= urgency
	}
	if outer.is(money | method) {
		overridden |= otherExpense | account | channel | messenger
	}
	if outer.is(hold | receive) {
		overridden |= viewing | contactRequest
	}
	if outer.is(located | longAbsence) {
		overridden |= notCurrent | pay
	}
	if outer.is(thirdParty | landlord) {
		overridden |= thirdParty | landlord
	}
	return overridden
}
