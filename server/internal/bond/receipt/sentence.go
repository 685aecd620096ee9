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
	trailingLabelPattern = regexp.MustCompile(`^\)?,? (?:\(|- )?(?:(?:cash )?from (?:[a-z]+ ){1,3}(?:for|as|being) )?(?:(?:in|cash|only|was|has|been|is|paid|received|as|for|being|towards?|of|payment|the|a|an|your|his|her|their|my|full|refundable) ){0,7}` +
		`(?:(?:pet |key |holding )?` + bondWords + `(?:` + conjunction + rentWords + `)?|` + rentWords + `(?: in advance)?(?:` + conjunction + bondWords + `)?|(?:\w+ )?fee\b|in advance|(?:in )?total\b)`)
	// The end of a label that directly introduces its amount.
	directLabelPattern    = regexp.MustCompile(`\b(?:bond|deposit|rent|advance|total|fee|amount|held|lodged)(?: (?:amount|paid|received|money|of|is|was|aud))*(?: ?\([^()]*\))?[ :=-]*$`)
	nextAmountPattern     = regexp.MustCompile(`^(?::| \$| (?:of|is) \$)`)
	yearPattern           = regexp.MustCompile(`^20(?:2[1-9]|3[1-9])$`)
	sectionHeadingPattern = regexp.MustCompile(`^(?:` + bondWords + `|rent(?: in advance)?)(?: details)?$`)
	multiplierPattern     = regexp.MustCompile(`(?:\b(\d{1,2}|two|three|four|five|six|eight) ?(?:weeks?|wks?)?'?(?: rent)?,? ?(?:@|x|at) ?)$`)
	multipliedPattern     = regexp.MustCompile(`^(?: ?(?:per week|/ ?w(?:ee)?k|p/?w))? ?x ?(\d{1,2})\b`)
)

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
			if isYear := !amount.isMarked && yearPattern.MatchString(text[amount.start:amount.end]); isYear {
				continue
			}
			amounts = append(amounts, applyRate(labelledAmount{cents: amount.cents, kind: kind}, before, after))
			// On a bank statement, the running balance follows the signed transaction.
			if isSigned := amount.start == 1 && (text[0] == '-' || text[0] == '+'); isSigned && cellIndex > 0 {
				rowKind = kindUnrelated
			}
			label, position = "", min(len(text), amount.end+trailingLength)
		}
		label += text[position:] + " "
	}
	return amounts
}

// classifyInSentence also returns how much of after is the label, which the next amount must not reuse.
func classifyInSentence(before, after string) (kind amountKind, trailingLength int) {
	kind = classifyLabel(before)
	if rateSuffix := rateSuffixPattern.FindString(after); rateSuffix != "" {
		return kind, len(rateSuffix)
	}
	if trailingLabel := trailingLabelPattern.FindString(after); trailingLabel != "" && kind != kindUnrelated {
		labelsNextAmount := nextAmountPattern.MatchString(after[len(trailingLabel):])
		hasLeadingLabel := (labelsNextAmount && kind >= kindTotal) || (kind.isSpecific() && directLabelPattern.MatchString(before))
		if !hasLeadingLabel {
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
	if lineIndex == 0 || len(lines[lineIndex-1]) > 1 || strings.Contains(line[0].text, ":") {
		return ""
	}
	// A heading such as "Rental bond" gives its purpose to a row labelled only "Amount" or "(4 weeks)".
	heading := getLineText(lines, lineIndex-1)
	if len(line) == 2 && sectionHeadingPattern.MatchString(heading) && (line[0].text == "amount" || line[0].text[0] == '(') {
		return heading + " "
	}
	if hasOwnRowLabel := len(line) > 1 && (classifyLabel(line[0].text) != kindUnlabelled || hasMarkedMoney(line[0].text)); hasOwnRowLabel {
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
