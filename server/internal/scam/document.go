package scam

import "slices"

const (
	// maxNegationDistance and the other distances count letters.
	maxNegationDistance = 40
	maxAmountDistance   = 12
	maxListGap          = 8
)

// document is a text reduced to the concepts that it mentions.
type document struct {
	text string
	// revealedText is text with obfuscated links and email addresses restored.
	revealedText string
	symbols      []symbol
	// matches includes the warnings that statements omits.
	matches    span
	statements []span
}

// span is a run of matches, such as a sentence or a clause.
type span []match

func parseDocument(text string) *document {
	parsed := &document{text: normalizeText(text)}
	parsed.revealedText = revealAddresses(parsed.text)
	parsed.symbols = splitSymbols(parsed.text, defaultLexicon.spelling.correctWord)
	parsed.matches = defaultLexicon.findMatches(parsed.symbols)
	assignClauses(parsed.matches, parsed.symbols)

	sentences := parsed.matches.split(func(current match) int { return current.sentence })
	for index, sentence := range sentences {
		markNegations(sentence)
		markAmounts(sentence)
		isReportedSpeech := sentence.has(stranger) && sentence.has(reported)
		hasVerdict := index+1 < len(sentences) && sentences[index+1].has(verdict)
		if !sentence.has(warning|verdict) && !hasVerdict && !isReportedSpeech {
			parsed.statements = append(parsed.statements, sentence)
		}
	}
	return parsed
}

func assignClauses(matches span, symbols []symbol) {
	conjunctionCount, conjunctionEnd := 0, -1
	for index := range matches {
		current := &matches[index]
		if current.is(conjunction) {
			conjunctionCount++
			conjunctionEnd = current.end
		}
		first := symbols[current.start]
		current.sentence = int(first.sentence)
		current.clause = int(first.clause) + conjunctionCount
		current.isClauseStart = current.start == 0 || current.start == conjunctionEnd || symbols[current.start-1].clause != first.clause
	}
}

func markNegations(sentence span) {
	for _, clause := range sentence.splitClauses() {
		// A time or condition word bounds a negation: "no viewing until you pay" does not negate "pay".
		negatedUntil, segmentStart := -1, 0
		for index := range clause {
			current := &clause[index]
			if current.is(before | after | afterSuffix | consequence) {
				negatedUntil, segmentStart = -1, index
			}
			current.isNegated = current.start < negatedUntil
			if current.is(negation | clauseNegation) {
				negatedUntil = current.end + maxNegationDistance
			}
			if current.is(before) {
				// The object of "without" or "before" is outside a later negation too.
				segmentStart = index + 2
			}
			if current.is(clauseNegation | negationSuffix) {
				for previous := segmentStart; previous <= index; previous++ {
					// "Being abroad I cannot show it" negates the showing, not the location.
					clause[previous].isNegated = !clause[previous].is(abroad | country | away)
				}
			}
		}
	}
	markNegatedLists(sentence)
}

func markAmounts(sentence span) {
	hasDemand := sentence.has(demand) && !sentence.has(milestone)
	for index, current := range sentence {
		if !current.is(amount) {
			continue
		}
		_, hasVerb := sentence.findNearest(index, pay|send|fee, maxAmountDistance)
		_, isInAdvance := sentence.findNearest(index, advance, maxAmountDistance)
		if hasVerb || isInAdvance && hasDemand {
			sentence[index].concepts |= money
		}
	}
}

// markNegatedLists extends a negation across commas: "no gift cards, crypto or vouchers".
func markNegatedLists(sentence span) {
	listEnd := -maxListGap - 1
	for index := range sentence {
		current := &sentence[index]
		switch {
		case current.is(method | channel):
			current.isNegated = current.isNegated || current.start-listEnd <= maxListGap
			if current.isNegated {
				listEnd = current.end
			}
		case current.start >= listEnd && current.is(proposal|contactVerb|pay|send|conjunction):
			listEnd = -maxListGap - 1
		}
	}
}

func (s span) split(getGroup func(match) int) []span {
	var groups []span
	start := 0
	for index := range s {
		if index+1 == len(s) || getGroup(s[index+1]) != getGroup(s[index]) {
			groups = append(groups, s[start:index+1])
			start = index + 1
		}
	}
	return groups
}

func (s span) splitClauses() []span {
	return s.split(func(current match) int { return current.clause })
}

func (s span) has(concepts concept) bool {
	return slices.ContainsFunc(s, func(current match) bool { return current.is(concepts) })
}

// collectConcepts returns one match with all of the span's concepts, for lookups inside a loop.
func (s span) collectConcepts() match {
	var collected match
	for _, current := range s {
		collected.concepts |= current.concepts
	}
	return collected
}

func (s span) affirms(concepts concept) bool {
	return slices.ContainsFunc(s, func(current match) bool { return current.isAffirmed(concepts) })
}

// findNext returns the first match of concepts that starts at most maxDistance letters after s[index].
func (s span) findNext(index int, concepts concept, maxDistance int) (match, bool) {
	for _, candidate := range s[index+1:] {
		if candidate.start-s[index].end > maxDistance {
			break
		}
		if candidate.is(concepts) && candidate.end > s[index].end {
			return candidate, true
		}
	}
	return match{}, false
}

// findPrevious returns the last match of concepts that ends at most maxDistance letters before s[index].
func (s span) findPrevious(index int, concepts concept, maxDistance int) (match, bool) {
	const maxTermLength = 40
	for _, candidate := range slices.Backward(s[:index]) {
		if s[index].start-candidate.start > maxDistance+maxTermLength {
			break
		}
		if candidate.is(concepts) && candidate.start < s[index].start && s[index].start-candidate.end <= maxDistance {
			return candidate, true
		}
	}
	return match{}, false
}

// findNearest returns the closest match of concepts in the clause of s[index].
func (s span) findNearest(index int, concepts concept, maxDistance int) (match, bool) {
	previous, hasPrevious := s.findPrevious(index, concepts, maxDistance)
	next, hasNext := s.findNext(index, concepts, maxDistance)
	hasPrevious = hasPrevious && previous.clause == s[index].clause
	hasNext = hasNext && next.clause == s[index].clause
	if hasPrevious && (!hasNext || s[index].start-previous.end <= next.start-s[index].end) {
		return previous, true
	}
	return next, hasNext
}
