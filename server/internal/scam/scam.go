// Package scam flags rental scam patterns in text. The vocabulary of each language
// is data under terms/, and the rules that combine it are language-independent.
package scam

import "slices"

// Flag names one scam pattern.
type Flag string

// The flags, in the order in which results list them.
const (
	FlagPaymentBeforeInspection Flag = "payment_before_inspection"
	FlagUntraceablePayment      Flag = "untraceable_payment"
	FlagOffPlatformContact      Flag = "off_platform_contact"
	FlagOverseasLandlord        Flag = "overseas_landlord"
	FlagUnknownLink             Flag = "unknown_link"
)

var allFlags = []Flag{
	FlagPaymentBeforeInspection, FlagUntraceablePayment, FlagOffPlatformContact, FlagOverseasLandlord, FlagUnknownLink,
}

// Message is a chat message with the context that the rules depend on.
type Message struct {
	Text string
	// EnglishTranslation is optional. It can add flags and never removes one.
	EnglishTranslation    string
	IsSenderHost          bool
	IsInspectionConfirmed bool
}

// Result is the outcome of Check.
type Result struct {
	// Flags is never nil.
	Flags []Flag
	// HasPaymentRequest is set whether or not the inspection is confirmed.
	HasPaymentRequest bool
}

// Check applies the rules to a chat message. After a confirmed inspection,
// payment requests and contact details are not flagged.
func Check(message Message) Result {
	documents := []*document{parseDocument(message.Text)}
	if message.EnglishTranslation != "" && message.EnglishTranslation != message.Text {
		documents = append(documents, parseDocument(message.EnglishTranslation))
	}
	matchesRule := func(rule func(*document) bool) bool { return slices.ContainsFunc(documents, rule) }

	hasPaymentRequest := matchesRule(func(parsed *document) bool { return requestsPayment(parsed, message.IsSenderHost) })
	return Result{
		HasPaymentRequest: hasPaymentRequest,
		Flags: collectFlags(map[Flag]bool{
			FlagPaymentBeforeInspection: hasPaymentRequest && !message.IsInspectionConfirmed,
			FlagUntraceablePayment:      matchesRule(func(parsed *document) bool { return proposesUntraceablePayment(parsed, message.IsSenderHost) }),
			FlagOffPlatformContact:      !message.IsInspectionConfirmed && matchesRule(movesOffPlatform),
			FlagOverseasLandlord:        message.IsSenderHost && matchesRule(claimsOverseasLandlord),
			// An engine can respace a URL, so only the original's links count.
			FlagUnknownLink: hasUnknownLink(documents[0].revealedText),
		}),
	}
}

// CheckListingText applies the rules to public listing or profile text, where a flag prevents
// publication. Such text states payment terms and where its author lives, so only a demand for
// early payment and an absence that prevents a viewing are flagged.
func CheckListingText(text string) []Flag {
	parsed := parseDocument(text)
	ignoreListingTerms(parsed.matches)
	refusesViewing := parsed.matches.has(cannotShow) || parsed.matches.has(viewing) && !parsed.matches.affirms(viewing)
	return collectFlags(map[Flag]bool{
		FlagPaymentBeforeInspection: demandsEarlyPayment(slices.DeleteFunc(slices.Clone(parsed.statements), isListingTerm)),
		FlagUntraceablePayment:      proposesUntraceablePayment(parsed, false),
		FlagOffPlatformContact:      movesOffPlatform(parsed),
		FlagOverseasLandlord:        refusesViewing && claimsOverseasLandlord(parsed),
		FlagUnknownLink:             hasUnknownLink(parsed.revealedText),
	})
}

func collectFlags(isRaised map[Flag]bool) []Flag {
	return slices.DeleteFunc(slices.Clone(allFlags), func(flag Flag) bool { return !isRaised[flag] })
}
