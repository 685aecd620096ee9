package scam

import "slices"

// proposesUntraceablePayment reports whether the sender asks for or offers a
// payment that cannot be recovered, or one to an account outside Australia.
func proposesUntraceablePayment(parsed *document, isSenderHost bool) bool {
	mentionsPayment := parsed.matches.has(payment)
	return slices.ContainsFunc(parsed.statements, func(sentence span) bool {
		isProposal := mentionsPayment || sentence.has(send|proposal|demand|receive|amount|pressure|hold)
		if sentence.affirms(method) && isProposal && !sentence.has(unrelated) {
			return true
		}
		// "Parents send" is a student's own income, but from a host it names who is to pay.
		if sentence.has(unrelated) && (!isSenderHost || !sentence.affirms(send|pay)) {
			return false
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
	return isFound || sentence[index].is(account)
}
