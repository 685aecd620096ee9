package scam

import "slices"

// claimsOverseasLandlord reports whether the text says that the sender or the owner
// is abroad now, or is away and cannot show the room.
func claimsOverseasLandlord(parsed *document) bool {
	isUnableToShow := slices.ContainsFunc(parsed.statements, func(sentence span) bool { return sentence.has(cannotShow) })
	for _, sentence := range parsed.statements {
		if sentence.has(cannotShow) && sentence.has(longAbsence) && !sentence.has(thirdParty) {
			return true
		}
		for _, clause := range sentence.splitClauses() {
			if statesAbsence(clause, isUnableToShow, sentence.has(longAbsence)) && isAboutLandlord(sentence, clause) &&
				(isUnableToShow || !clause.has(notCurrent) && !sentence.has(unrelated)) {
				return true
			}
		}
	}
	return false
}

func statesAbsence(clause span, isUnableToShow, isLongAbsence bool) bool {
	for index, current := range clause {
		if !current.isAffirmed(abroad | country | away) {
			continue
		}
		_, isLocated := clause.findNearest(index, located, maxObjectDistance)
		if isAccountLocation(clause, index) && (!isUnableToShow || clause.has(payment|send)) {
			continue
		}
		if isUnableToShow || current.is(abroad|country) && (isLocated || isLongAbsence) || current.is(abroad) && clause.has(landlord) {
			return true
		}
	}
	return false
}

// isAboutLandlord finds the last subject before the clause's location. An omitted
// subject, which several of the languages allow, means the sender.
func isAboutLandlord(sentence, clause span) bool {
	locationIndex := slices.IndexFunc(clause, func(current match) bool { return current.isAffirmed(abroad | country | away) })
	for _, current := range slices.Backward(sentence) {
		if current.start <= clause[locationIndex].start && current.is(landlord|thirdParty) {
			return !current.is(thirdParty)
		}
	}
	// A subject can directly follow the location: "한국에 있는 친구".
	_, hasFollowingSubject := clause.findNext(locationIndex, thirdParty, maxListGap)
	return !hasFollowingSubject || clause.has(landlord)
}
