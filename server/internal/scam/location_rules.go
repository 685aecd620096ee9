package scam

import "slices"

// claimsOverseasLandlord reports whether the text says that the sender or the owner
// is abroad now, or is away and cannot show the room.
func claimsOverseasLandlord(parsed *document) bool {
	isUnableToShow := slices.ContainsFunc(parsed.statements, func(sentence span) bool { return sentence.has(cannotShow) })
	for _, sentence := range parsed.statements {
		for _, clause := range sentence.splitClauses() {
			if statesAbsence(clause, isUnableToShow) && isAboutLandlord(sentence, clause) &&
				(isUnableToShow || !sentence.has(notCurrent|unrelated)) {
				return true
			}
		}
	}
	return false
}

func statesAbsence(clause span, isUnableToShow bool) bool {
	for index, current := range clause {
		if !current.isAffirmed(abroad | country | away) {
			continue
		}
		_, isLocated := clause.findNearest(index, located, maxObjectDistance)
		if isAccountLocation(clause, index) && !isUnableToShow {
			continue
		}
		if isUnableToShow || current.is(abroad) && (isLocated || clause.has(landlord)) || current.is(country) && isLocated {
			return true
		}
	}
	return false
}

// isAboutLandlord finds the last subject before the clause's location. An omitted
// subject, which several of the languages allow, means the sender.
func isAboutLandlord(sentence, clause span) bool {
	location := clause[slices.IndexFunc(clause, func(current match) bool { return current.isAffirmed(abroad | country | away) })]
	for _, current := range slices.Backward(sentence) {
		if current.start <= location.start && current.is(landlord|thirdParty) {
			return !current.is(thirdParty)
		}
	}
	return !clause.has(thirdParty) || clause.has(landlord)
}
