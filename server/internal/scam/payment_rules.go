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
func requestsPayment(parsed *document, isSenderHost bool) bool {
	// Students mostly describe their own payments, so theirs must address the recipient.
	sentences := slices.DeleteFunc(slices.Clone(parsed.statements), func(sentence span) bool {
		return !isSenderHost && !isImperative(sentence) && !hasDirectRequest(sentence)
	})
	if demandsEarlyPayment(sentences) {
		return true
	}
	if slices.ContainsFunc(parsed.statements, func(sentence span) bool { return getPaymentOrder(sentence).isDeferred }) {
		return false
	}
	hasLeverage := isSenderHost && parsed.matches.affirms(pressure|access|cannotShow)
	describesTerms := parsed.matches.has(paymentTerms | tenancyStart)
	isRequest := func(clause span) bool {
		switch {
		case clause.has(paymentTerms):
			return false
		case isPaymentInstruction(clause):
			return true
		case hasLeverage && (hasPaymentVerb(clause) || clause.affirms(receive|demand|urgency|pressure)):
			return true
		}
		// A host who brings up paying, with no terms and no deferral, is asking for it.
		isConcrete := clause.affirms(pay) && clause.affirms(money|viewing) || hasPaymentVerb(clause) && clause.affirms(amount) ||
			clause.affirms(money) && clause.affirms(demand) && clause.has(before|viewing|access|urgency) ||
			clause.affirms(fee) && clause.affirms(viewing|access)
		return isSenderHost && (clause.affirms(advanceFee) || !describesTerms && isConcrete)
	}
	return slices.ContainsFunc(sentences, func(sentence span) bool {
		return slices.ContainsFunc(findPaymentClauses(sentence, false), isRequest)
	})
}

func hasDirectRequest(sentence span) bool {
	return slices.ContainsFunc(sentence, func(current match) bool { return current.isAffirmed(demand) && !current.is(obligation) })
}

// demandsEarlyPayment reports whether the sender asks for money now, or as a
// condition of a viewing, the address, the keys or holding the room.
func demandsEarlyPayment(sentences []span) bool {
	mentionsMoney := slices.ContainsFunc(sentences, func(sentence span) bool { return sentence.affirms(money | method | pressure) })
	return slices.ContainsFunc(sentences, func(sentence span) bool {
		if (sentence.affirms(paymentDemand) || withholdsAccess(sentence) || threatensReletting(sentence)) && !sentence.has(question|unrelated) {
			return true
		}
		clauses := findPaymentClauses(sentence, mentionsMoney)
		if len(clauses) == 0 {
			return false
		}
		order := getPaymentOrder(sentence)
		isCondition := order.isPaymentFirst || !order.isDeferred && sentence.affirms(hold) && sentence.affirms(payment)
		return slices.ContainsFunc(clauses, func(clause span) bool {
			// "The bond is $1,200" only states an amount, whatever the other clauses say.
			isStatement := clause.has(paymentTerms) && !clause.affirms(pay|send|receive|demand|hold|before|beforeSuffix)
			return !isStatement && (isCondition || isUrgentPayment(clause))
		})
	})
}

// ignoreListingTerms stops "rent up front" and "bond before the keys" from counting as demands.
func ignoreListingTerms(matches span) {
	for index, current := range matches {
		if current.is(advance | keys) {
			matches[index].concepts &^= urgency | access
		}
	}
}

// isListingTerm recognises "bond required to secure the room", which neither instructs
// the reader nor ties payment to a deadline, a viewing or the address.
func isListingTerm(sentence span) bool {
	isInstruction := isImperative(sentence) && !sentence.has(otherObject) || hasDirectRequest(sentence)
	hasDeadline := sentence.affirms(urgency) && sentence.affirms(demand|hold)
	return !isInstruction && !hasDeadline && !sentence.has(viewing|access|paymentDemand)
}

// findPaymentClauses returns the clauses about money that the recipient would pay.
// With mentionsMoney, "send it" counts as such a clause.
func findPaymentClauses(sentence span, mentionsMoney bool) []span {
	if sentence.has(question | unrelated) {
		return nil
	}
	return slices.DeleteFunc(sentence.splitClauses(), func(clause span) bool {
		refersToMoney := mentionsMoney && clause.affirms(send) && !clause.has(otherObject|access|channel|contactRequest)
		isAboutOtherMoney := clause.has(ownPayment) || clause.has(otherExpense) && !clause.affirms(hold|access|viewing|advanceFee) ||
			clause.has(information) && !clause.affirms(pay)
		return isAboutOtherMoney || !clause.affirms(payment) && !refersToMoney
	})
}

// isPaymentInstruction recognises "please pay the bond" and "send $500 to my account".
func isPaymentInstruction(clause span) bool {
	return hasPaymentVerb(clause) && (clause.affirms(demand) || clause.affirms(money) && (isImperative(clause) || clause.affirms(account)))
}

func hasPaymentVerb(clause span) bool {
	return clause.affirms(pay) || clause.affirms(send) && clause.affirms(money) && !clause.has(otherObject)
}

func isImperative(matches span) bool {
	return slices.ContainsFunc(matches, func(current match) bool { return current.isClauseStart && current.isAffirmed(pay|send) })
}

// isUrgentPayment requires the urgency to modify the payment: "come today and pay later" is not urgent.
func isUrgentPayment(clause span) bool {
	if getPaymentOrder(clause).isDeferred && clause.has(milestone) {
		return false
	}
	// "The rent now includes Wi-Fi" needs a verb to be a request; "bond first" does not.
	hasVerb := clause.affirms(pay | send | demand | advanceFee)
	describesTerms := clause.has(paymentTerms) && !clause.has(demand)
	for index, current := range clause {
		isRequest := hasVerb
		if current.is(advance) {
			isRequest = !describesTerms
		}
		if !isRequest || !current.isAffirmed(urgency) {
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
	mentioned := sentence.collectConcepts()
	for index, current := range sentence {
		var object match
		switch {
		case current.is(before | after):
			if next, _ := sentence.findNext(index, payment|receive|milestone|access, maxObjectDistance); next.clause == current.clause {
				object = next
			}
		case current.is(beforeSuffix | afterSuffix | consequence):
			object, _ = sentence.findPrevious(index, payment|receive|milestone|access, maxObjectDistance)
		case current.is(urgency):
			// "See the room first" defers whatever payment the sentence mentions.
			modified, _ := sentence.findNearest(index, payment|send|milestone, maxListGap)
			order.isDeferred = order.isDeferred || modified.isAffirmed(viewing)
			continue
		default:
			continue
		}
		if current.is(beforeSuffix) && current.is(viewing) {
			// The term includes its object.
			object = current
		}
		isBefore := current.is(before | beforeSuffix)
		switch {
		case isBefore && object.is(viewing|access) && !mentioned.is(tenancyStart):
			order.isPaymentFirst = true
		case isBefore && object.is(payment) && mentioned.is(cannotShow):
			order.isPaymentFirst = true
		case !isBefore && object.isAffirmed(payment|receive) && mentioned.is(viewing|access|hold):
			order.isPaymentFirst = true
		case isBefore && object.is(payment|tenancyStart) && mentioned.is(milestone|hold), current.is(after|afterSuffix) && object.is(milestone):
			order.isDeferred = true
		}
	}
	// "After you sign and pay, you get the keys" has both orders, and the deferral governs.
	order.isPaymentFirst = order.isPaymentFirst && !order.isDeferred
	return order
}

// withholdsAccess recognises "no address until you pay" and "if the money is not in, I will not hold it".
func withholdsAccess(sentence span) bool {
	if !sentence.has(payment) || sentence.has(tenancyStart|deferral|ownPayment) {
		return false
	}
	negationCount, isWithheld, isConditional := 0, false, false
	for index, current := range sentence {
		switch {
		case current.is(negation | clauseNegation | negationSuffix):
			negationCount++
		case current.is(before | after):
			object, _ := sentence.findNext(index, payment|milestone|access, maxObjectDistance)
			isConditional = isConditional || object.is(payment)
		case current.is(beforeSuffix) && !current.is(viewing):
			object, _ := sentence.findPrevious(index, payment|milestone|access, maxObjectDistance)
			isConditional = isConditional || object.is(payment)
		}
		isWithheld = isWithheld || current.isNegated && current.is(access|hold|viewing) && !current.is(reletting)
	}
	// "Do not pay if you have not seen it" also has two negations, so those need more than a viewing.
	return isWithheld && (isConditional || negationCount > 1 && sentence.has(access|hold) && !sentence.has(viewing))
}

// threatensReletting recognises "if the bond is not in tonight, it goes to someone else".
func threatensReletting(sentence span) bool {
	index := slices.IndexFunc(sentence, func(current match) bool { return current.is(reletting) })
	if index < 0 || sentence.has(viewing|tenancyStart|deferral) {
		return false
	}
	condition := sentence[:index]
	// A negation directly before the threat is a reassurance: "I will not give it to someone else".
	_, isReassurance := sentence.findPrevious(index, negation, 2)
	return !isReassurance && condition.has(payment) && condition.has(negation|clauseNegation|negationSuffix)
}
