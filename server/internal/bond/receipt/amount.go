package receipt

import (
	"regexp"
	"slices"
)

var (
	bondMentionPattern = regexp.MustCompile(`\bbonds?\b|\b(?:security|rental|room) deposit\b`)
	rentMentionPattern = regexp.MustCompile(`\b(?:for|description|reference|ref|message|being|purpose|details|note|re|type):? ` + rentWords + `|\brent (?:receipt|payment|in advance)\b`)
)

// findBondCents returns the bond that the document states, or 0.
func findBondCents(lines document, hasBody bool) int {
	centsByKind := map[amountKind][]int{}
	for _, line := range lines {
		for _, amount := range labelLineAmounts(lines, line) {
			if amount.cents > 0 {
				centsByKind[amount.kind] = append(centsByKind[amount.kind], amount.cents)
			}
		}
	}
	// Of several bond amounts the largest is the whole, and it is the one that can exceed the cap.
	if bonds := removeSumsWithCharges(centsByKind[kindBond], centsByKind[kindOtherCharge]); len(bonds) > 0 {
		return slices.Max(bonds)
	}

	// An amount without a purpose is the bond only if the document is about a bond and nothing else.
	text := lines.joinText()
	isAboutBond := hasBody || bondMentionPattern.MatchString(nonLabelPattern.ReplaceAllString(text, " "))
	mentionsRentPayment := combinedPaymentPattern.MatchString(text) || rentMentionPattern.MatchString(text)
	if isAboutBond && !mentionsRentPayment && len(centsByKind[kindOtherCharge]) == 0 {
		for _, kind := range []amountKind{kindTotal, kindPayment} {
			if amounts := centsByKind[kind]; len(amounts) > 0 && !isSumWithRent(slices.Max(amounts), centsByKind) {
				return slices.Max(amounts)
			}
		}
		if amounts := slices.Compact(centsByKind[kindUnlabelled]); len(amounts) == 1 {
			return amounts[0]
		}
	}
	if paymentCents := findPaymentBeforeFee(centsByKind); isAboutBond && !mentionsRentPayment && paymentCents > 0 {
		return paymentCents
	}
	if bonds := centsByKind[kindBondDue]; len(bonds) > 0 {
		return slices.Max(bonds)
	}
	totalCents := 0
	for _, shareCents := range centsByKind[kindBondShare] {
		totalCents += shareCents
	}
	return totalCents
}

// removeSumsWithCharges drops a "Total held" that adds a charge, such as a pet bond, to the bond.
func removeSumsWithCharges(bonds, charges []int) []int {
	return slices.DeleteFunc(slices.Clone(bonds), func(bondCents int) bool {
		return slices.ContainsFunc(charges, func(chargeCents int) bool {
			// Two equal halves are instalments that happen to equal the rent in advance.
			return bondCents-chargeCents > chargeCents && slices.Contains(bonds, bondCents-chargeCents)
		})
	})
}

// findPaymentBeforeFee returns the payment to which a fee is added to make the total, or 0.
func findPaymentBeforeFee(centsByKind map[amountKind][]int) int {
	for _, paymentCents := range centsByKind[kindPayment] {
		for _, feeCents := range centsByKind[kindOtherCharge] {
			if slices.Contains(centsByKind[kindTotal], paymentCents+feeCents) {
				return paymentCents
			}
		}
	}
	return 0
}

// isSumWithRent detects a total that is, or includes, an item labelled just "Rent".
func isSumWithRent(totalCents int, centsByKind map[amountKind][]int) bool {
	items := slices.Concat(centsByKind[kindUnlabelled], centsByKind[kindPayment], centsByKind[kindBondDue], []int{0})
	return slices.ContainsFunc(centsByKind[kindRentRate], func(rentCents int) bool {
		return slices.Contains(items, totalCents-rentCents)
	})
}
