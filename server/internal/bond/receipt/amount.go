package receipt

import (
	"regexp"
	"slices"
	"strconv"
	"strings"
)

type labelledAmount struct {
	cents int
	kind  amountKind
}

var (
	sentenceEndPattern = regexp.MustCompile(`(?:[a-z]{4}|\d|\)|^)[.!?;] `)
	// "$1,200 bond", "$600 as rent in advance", "$1,200 being the rental bond".
	trailingLabelPattern = regexp.MustCompile(`^\)?,? (?:\(|- )?(?:(?:in|cash|only|was|has|been|is|paid|received|as|for|being|towards?|of|payment|the|a|an|your|his|her|their|my|full|refundable) ){0,7}` +
		`(?:(?:pet |key |holding )?` + bondWords + `(?:` + conjunction + rentWords + `)?|` + rentWords + `(?: in advance)?(?:` + conjunction + bondWords + `)?|(?:\w+ )?fee\b|in advance|(?:in )?total\b)`)
	// The end of a label that directly introduces its amount.
	directLabelPattern = regexp.MustCompile(`\b(?:bond|deposit|rent|advance|total|fee|amount|held|lodged)(?: (?:amount|paid|received|money|of|is|was|aud))*(?: ?\([^()]*\))?[ :=-]*$`)
	nextAmountPattern  = regexp.MustCompile(`^(?::| \$| (?:of|is) \$)`)
	multiplierPattern  = regexp.MustCompile(`(?:\b(\d{1,2}|two|three|four|five|six|eight) ?(?:weeks?|wks?)?'?(?: rent)?,? ?(?:@|x|at) ?)$`)
	multipliedPattern  = regexp.MustCompile(`^(?: ?(?:per week|/ ?w(?:ee)?k|p/?w))? ?x ?(\d{1,2})\b`)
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
	hasOtherCharge := len(centsByKind[kindOtherCharge]) > 0 || combinedPaymentPattern.MatchString(text) || rentMentionPattern.MatchString(text)
	if isAboutBond && !hasOtherCharge {
		for _, kind := range []amountKind{kindTotal, kindPayment} {
			if amounts := centsByKind[kind]; len(amounts) > 0 && !isSumWithRent(slices.Max(amounts), centsByKind) {
				return slices.Max(amounts)
			}
		}
		if amounts := slices.Compact(centsByKind[kindUnlabelled]); len(amounts) == 1 {
			return amounts[0]
		}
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

// isSumWithRent detects a total that is, or includes, an item labelled just "Rent".
func isSumWithRent(totalCents int, centsByKind map[amountKind][]int) bool {
	items := slices.Concat(centsByKind[kindUnlabelled], centsByKind[kindPayment], centsByKind[kindBondDue], []int{0})
	return slices.ContainsFunc(centsByKind[kindRentRate], func(rentCents int) bool {
		return slices.Contains(items, totalCents-rentCents)
	})
}

// labelLineAmounts labels each amount of a line from its sentence, its row and its column.
func labelLineAmounts(lines document, line []cell) []labelledAmount {
	var amounts []labelledAmount
	// label is the text since the previous amount, and rowKind the kind that applies when it says nothing.
	label, rowKind := getWrappedText(lines, line), kindUnlabelled
	for cellIndex, current := range line {
		text := normalizeAmounts(current.text)
		position := 0
		for _, amount := range findMoney(text) {
			if amount.start < position {
				continue
			}
			before, after := getLastSentence(label+text[position:amount.start]), text[amount.end:]
			if before != label+text[position:amount.start] {
				rowKind = kindUnlabelled
			}
			fillsCell := amount.start == 0 && after == ""
			if len(line) == 1 && isProse(text) && !classifyLabel(before).isSpecific() {
				after += " " + getLineText(lines, current.lineIndex+1)
			}
			kind, trailingLength := classifyInSentence(before, after)
			if kind == kindUnlabelled && len(strings.Fields(before)) <= 2 {
				kind = rowKind
			}
			hasOwnLabel := directLabelPattern.MatchString(before) || trailingLength > 0
			if fillsCell || (amount.start == 0 && kind == kindUnlabelled) {
				headingKind := classifyHeading(lines, current)
				hasOwnLabel = hasOwnLabel || (fillsCell && (headingKind == kindBond || (kind == kindBond && headingKind == kindPayment)))
				rowKind, kind = kind, combineKinds(kind, headingKind)
				if kind == kindUnlabelled && cellIndex == 0 && len(line) == 2 {
					kind = classifyLabel(line[1].text)
				}
			} else {
				rowKind = kind
			}
			if !amount.isMarked && !hasOwnLabel {
				continue
			}
			amounts = append(amounts, applyRate(labelledAmount{cents: amount.cents, kind: kind}, before, after))
			label, position = "", min(len(text), amount.end+trailingLength)
		}
		label += text[position:] + " "
	}
	return amounts
}

// classifyInSentence also returns how much of after is the label, which the next amount must not reuse.
func classifyInSentence(before, after string) (kind amountKind, trailingLength int) {
	kind = classifyLabel(before)
	if trailingLabel := trailingLabelPattern.FindString(after); trailingLabel != "" && kind != kindUnrelated {
		labelsNextAmount := nextAmountPattern.MatchString(after[len(trailingLabel):])
		if !kind.isSpecific() || !(labelsNextAmount || directLabelPattern.MatchString(before)) {
			return classifyLabel(trailingLabel), len(trailingLabel)
		}
	}
	return kind, 0
}

// applyRate turns "4 weeks @ $300" into its product, and marks "$300 per week" as rent.
func applyRate(amount labelledAmount, before, after string) labelledAmount {
	match := multiplierPattern.FindStringSubmatch(before)
	if match == nil {
		match = multipliedPattern.FindStringSubmatch(after)
	}
	if match != nil {
		weekCount, err := strconv.Atoi(match[1])
		if err != nil {
			weekCount = numberWordValues[match[1]]
		}
		amount.cents *= weekCount
		if amount.kind == kindRentRate {
			amount.kind = kindOtherCharge
		}
	} else if rateSuffixPattern.MatchString(after) {
		amount.kind = kindRentRate
	}
	return amount
}

// getWrappedText returns the unfinished sentence that line continues, after its last amount.
func getWrappedText(lines document, line []cell) string {
	lineIndex := line[0].lineIndex
	if lineIndex == 0 || len(line) > 1 || len(lines[lineIndex-1]) > 1 || strings.Contains(line[0].text, ":") {
		return ""
	}
	previous := normalizeAmounts(getLineText(lines, lineIndex-1))
	if !isProse(previous) && !strings.HasSuffix(previous, " of") && !strings.HasSuffix(previous, " is") {
		return ""
	}
	for _, amount := range slices.Backward(findMoney(previous)) {
		if amount.isMarked {
			previous = previous[amount.end:]
			previous = previous[len(trailingLabelPattern.FindString(previous)):]
			break
		}
	}
	return getLastSentence(previous + " ")
}

func getLineText(lines document, lineIndex int) string {
	if lineIndex >= len(lines) {
		return ""
	}
	return joinCells(lines[lineIndex])
}

func getLastSentence(text string) string {
	if spans := sentenceEndPattern.FindAllStringIndex(text, -1); len(spans) > 0 {
		return text[spans[len(spans)-1][1]:]
	}
	return text
}
