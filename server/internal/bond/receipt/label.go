package receipt

import (
	"regexp"
	"strings"
)

// amountKind is what a label says an amount is for.
type amountKind int

const (
	kindUnlabelled amountKind = iota
	// kindPayment is a sum without a stated purpose: "Amount", "Paid".
	kindPayment
	kindTotal
	kindBond
	// kindBondDue is a bond that is asked for, which may differ from the one paid.
	kindBondDue
	kindBondShare
	kindRentRate
	// kindOtherCharge is paid with the bond but is not part of it: rent in advance, a fee, a pet bond.
	kindOtherCharge
	// kindUnrelated is not a payment: a legal maximum, a balance, a tax column.
	kindUnrelated
)

const (
	bondWords      = `(?:(?:(?:rental|security|tenancy|room) )?(?:bond|deposit)|as security)\b`
	weekCountWords = `(?:\d+|one|two|three|four|five|six|seven|eight|a) ?(?:x )?(?:weeks?|wks?|months?)'?s?'?`
	rentWords      = `(?:(?:first|advance|initial) )?(?:` + weekCountWords + ` (?:of )?|(?:week|month|fortnight)'?s'? )?(?:advance )?rent\b`
	conjunction    = ` ?(?:and|&|\+|plus|/|,|incl\.?|including|includes) ?`
)

var combinedPaymentPattern = regexp.MustCompile(bondWords + conjunction + `(?:` + rentWords + `|` + weekCountWords + `|advance)|` +
	`\brent(?: in advance)?` + conjunction + bondWords + `|\b(?:incl\.?|including|includes|with) (?:the )?bond\b`)

// labelRules are in order of precedence where matches overlap. Otherwise the match nearest to the amount wins.
var labelRules = []struct {
	kind    amountKind
	pattern *regexp.Regexp
}{
	{kindUnrelated, regexp.MustCompile(`\b(?:max(?:imum)?|limit|cap(?:ped)?|exceeds?|more than|up to \D*$|penalt(?:y|ies)|fines?|example|the most|(?:can|may|could) be|previous|refund(?:ed)?)\b.*|\b(?:above|over|less than|under) $`)},
	{kindOtherCharge, combinedPaymentPattern},
	{kindOtherCharge, regexp.MustCompile(`\b(?:pet|key|keys|remote|fob|holding|utility|utilities|card) ` + bondWords + `.*|\bbond (?:clean\w*|loan|(?:\w+ )?fee)\b.*`)},
	{kindBondDue, regexp.MustCompile(`\bbond (?:amount )?(?:required|due|payable|agreed|requested)\b|\b(?:required|agreed) bond\b`)},
	{kindUnrelated, regexp.MustCompile(`\b(?:bond )?(?:balance )?(?:outstanding|owing|unpaid)\b(?: bond)?|\bbond remaining\b`)},
	{kindBondShare, regexp.MustCompile(`\b(?:bond )?(?:share|contribution|instalment|portion)\b(?: of (?:the )?bond)?`)},
	// "Bond, equal to four weeks' rent" describes the size of the bond.
	{kindBond, regexp.MustCompile(`\b` + bondWords + `[ ,:-]*(?:(?:amount|of|is|being|equal to|equals|equivalent to|=)[ :]+)*` + weekCountWords + `(?: of)? rent\b`)},
	{kindBond, regexp.MustCompile(`\b` + bondWords + `(?: total| balance)?|\b(?:amount|sum|total|funds|balance) (?:lodged|held|registered)\b|\blodge?ment amount\b|\bheld in trust[: ]*$|\b(?:lodged|holds?|holding)[: ]*$`)},
	{kindRentRate, regexp.MustCompile(`\b(?:weekly|monthly|fortnightly) rent(?:al)?\b|\brent(?:al)? (?:per|/|p/?) ?(?:week|wk|w)\b|\b(?:per week|rate|unit price)\b`)},
	{kindOtherCharge, regexp.MustCompile(`\b` + weekCountWords + ` (?:of )?rent\b|\brent (?:paid|payment|received|for|from|to|\d)|\b(?:advance(?: rent)?|fees?|charges?|surcharge|cleaning|bills|utilities|internet|parking)\b`)},
	{kindRentRate, regexp.MustCompile(`\brent\b`)},
	{kindUnrelated, regexp.MustCompile(`\b(?:balance|available|gst|tax|change|interest|tendered)\b`)},
	{kindTotal, regexp.MustCompile(`\b(?:sub)?total\b`)},
}

var (
	paymentLabelPattern  = regexp.MustCompile(`\b(?:amount|sum|paid|payment|received|sent|transfer(?:red)?|credit|eftpos|cash|value)\b`)
	parenthesisPattern   = regexp.MustCompile(` ?\([^()]*\) ?`)
	rentInAdvancePattern = regexp.MustCompile(`\brent \(.*(?:weeks|wks|advance|\d/\d)`)
	// Phrases that contain a keyword without labelling an amount.
	nonLabelPattern = regexp.MustCompile(`\b(?:direct|bank|cash) deposit\b|\bdeposit (?:to|into|date)\b|\btax (?:invoice|receipt)\b|\b(?:no|incl?\.?|ex) gst\b|\bgst[ -]free\b|` +
		`\bbond (?:street|st|road|rd|university)\b|\b(?:mrs?|ms|miss|[b-hj-r])\.? bond\b`)
)

// classifyLabel returns the kind of the amount that follows label.
func classifyLabel(label string) amountKind {
	label = nonLabelPattern.ReplaceAllString(label, " ")
	if strings.Contains(label, "bond") {
		label = bondNumberLabelPattern.ReplaceAllString(label, " ")
	}
	if rentInAdvancePattern.MatchString(label) && !strings.Contains(label, "bond") {
		return kindOtherCharge
	}
	// A parenthesis qualifies the label, as in "Bond (4 weeks' rent)", unless it is the only purpose given.
	if kind := matchLabelRules(parenthesisPattern.ReplaceAllString(label, " ")); kind != kindUnlabelled {
		return kind
	}
	if kind := matchLabelRules(label); kind != kindUnlabelled {
		return kind
	}
	if paymentLabelPattern.MatchString(label) {
		return kindPayment
	}
	return kindUnlabelled
}

func matchLabelRules(label string) amountKind {
	kind, nearestEnd := kindUnlabelled, 0
	for _, rule := range labelRules {
		for _, span := range rule.pattern.FindAllStringIndex(label, -1) {
			if span[0] >= nearestEnd {
				kind, nearestEnd = rule.kind, span[1]
			}
		}
	}
	return kind
}

// isSpecific reports whether the kind names a purpose.
func (kind amountKind) isSpecific() bool {
	return kind > kindTotal
}
