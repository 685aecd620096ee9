package scam

import "slices"

const (
	maxObjectDistance = 30
	maxCueDistance    = 45

	payment   = money | pay
	milestone = viewing | tenancyStart
)

// paymentOrder is how a sentence orders payment and seeing the room.
type paymentOrder struct {
	isPaymentFirst bool
	isDeferred     bool
}

// requestsPayment reports whether the sender asks for money without deferring it.
func requestsPayment(parsed *document) bool {
	if demandsEarlyPayment(parsed) {
		return true
	}
	if slices.ContainsFunc(parsed.statements, func(sentence span) bool { return getPaymentOrder(sentence).isDeferred }) {
		return false
	}
	return slices.ContainsFunc(parsed.statements, func(sentence span) bool {
		return !sentence.has(question|unrelated) && slices.ContainsFunc(sentence.splitClauses(), isPaymentInstruction)
	})
}

// demandsEarlyPayment reports whether the sender asks for money now, or as a
// condition of a viewing, the address, the keys or holding the room.
func demandsEarlyPayment(parsed *document) bool {
	mentionsMoney := parsed.matches.affirms(money)
	return slices.ContainsFunc(parsed.statements, func(sentence span) bool {
		if sentence.has(question | unrelated) {
			return false
		}
		if sentence.affirms(paymentDemand) {
			return true
		}
		clauses := slices.DeleteFunc(sentence.splitClauses(), func(clause span) bool {
			refersToMoney := mentionsMoney && clause.affirms(send) && !clause.has(otherObject|access|channel|contactRequest)
			return clause.has(ownPayment) || !clause.affirms(payment) && !refersToMoney
		})
		if len(clauses) == 0 {
			return false
		}
		order := getPaymentOrder(sentence)
		if order.isPaymentFirst || slices.ContainsFunc(clauses, isUrgentPayment) {
			return true
		}
		return !order.isDeferred && sentence.affirms(hold) && sentence.affirms(payment)
	})
}

// isPaymentInstruction recognises "please pay the bond" and "send $500 to my account".
func isPaymentInstruction(clause span) bool {
	if clause.has(ownPayment | paymentTerms) {
		return false
	}
	hasVerb := clause.affirms(pay) || clause.affirms(send) && clause.affirms(money) && !clause.has(otherObject)
	isImperative := slices.ContainsFunc(clause, func(current match) bool {
		return current.isClauseStart && current.isAffirmed(pay|send)
	})
	return hasVerb && (clause.affirms(demand) || clause.affirms(money) && (isImperative || clause.affirms(account)))
}

// isUrgentPayment requires the urgency to modify the payment: "come today and pay later" is not urgent.
func isUrgentPayment(clause span) bool {
	if getPaymentOrder(clause).isDeferred && clause.has(milestone) {
		return false
	}
	if !clause.affirms(pay|send|demand) && clause.has(paymentTerms) {
		return false
	}
	for index, current := range clause {
		if !current.isAffirmed(urgency) {
			continue
		}
		modified, isFound := clause.findNearest(index, payment|send|milestone, maxCueDistance)
		if isFound && modified.isAffirmed(payment|send) {
			return true
		}
	}
	return false
}

func getPaymentOrder(sentence span) paymentOrder {
	order := paymentOrder{isDeferred: sentence.has(deferral)}
	for index, current := range sentence {
		var object match
		switch {
		case current.is(before | after):
			object, _ = sentence.findNext(index, payment|milestone|access, maxObjectDistance)
		case current.is(beforeSuffix | afterSuffix):
			object, _ = sentence.findPrevious(index, payment|milestone|access, maxObjectDistance)
		case current.is(urgency):
			// "See the room first" defers whatever payment the sentence mentions.
			modified, _ := sentence.findNearest(index, payment|send|milestone, maxListGap)
			order.isDeferred = order.isDeferred || modified.isAffirmed(viewing)
			continue
		default:
			continue
		}
		isBefore := current.is(before | beforeSuffix)
		switch {
		case isBefore && object.is(viewing|access) && !sentence.has(tenancyStart):
			order.isPaymentFirst = true
		case isBefore && object.is(payment) && (sentence.has(cannotShow) || withholdsAccess(sentence)):
			order.isPaymentFirst = true
		case !isBefore && object.isAffirmed(payment) && sentence.has(viewing|access|hold):
			order.isPaymentFirst = true
		case isBefore && object.is(payment|tenancyStart), !isBefore && object.is(milestone):
			order.isDeferred = true
		}
	}
	// "After you sign and pay, you get the keys" has both orders, and the deferral governs.
	order.isPaymentFirst = order.isPaymentFirst && !order.isDeferred
	return order
}

// withholdsAccess recognises the first half of "no address until you pay".
func withholdsAccess(sentence span) bool {
	index := slices.IndexFunc(sentence, func(current match) bool { return current.is(viewing | access | hold) })
	return index >= 0 && sentence[index].isNegated && !sentence[:index].has(pay)
}

// proposesUntraceablePayment reports whether the sender asks for or offers a
// payment that cannot be recovered, or one to an account outside Australia.
func proposesUntraceablePayment(parsed *document) bool {
	mentionsPayment := parsed.matches.has(payment)
	return slices.ContainsFunc(parsed.statements, func(sentence span) bool {
		if sentence.has(unrelated) {
			return false
		}
		if sentence.affirms(method) && (mentionsPayment || sentence.has(send|proposal|demand)) {
			return true
		}
		for index, current := range sentence {
			if current.isAffirmed(abroad|country) && isAccountLocation(sentence, index) && (mentionsPayment || sentence.has(send)) {
				return true
			}
		}
		return false
	})
}

// isAccountLocation reports whether the foreign location at index describes a bank account.
func isAccountLocation(sentence span, index int) bool {
	const maxAccountDistance = 14
	_, isFound := sentence.findNearest(index, account, maxAccountDistance)
	return isFound
}
