package receipt

import "slices"

const maxTableRowCount = 12

// combineKinds resolves a table cell that has both a row label and a column heading.
func combineKinds(rowKind, headingKind amountKind) amountKind {
	isExcludedColumn := headingKind == kindUnrelated || headingKind == kindRentRate
	if rowKind == kindUnlabelled || isExcludedColumn || (!rowKind.isSpecific() && headingKind.isSpecific()) {
		return headingKind
	}
	return rowKind
}

// classifyHeading returns the kind of the heading above an amount, or else of the caption below it.
func classifyHeading(lines document, amountCell cell) amountKind {
	isInRow := len(lines[amountCell.lineIndex]) > 1
	for offset := 1; offset <= maxTableRowCount; offset++ {
		heading, isFound := lines.findAlignedCell(amountCell, -offset)
		if isFound && hasMarkedMoney(heading.text) && isInRow {
			continue
		}
		if !isFound || hasMarkedMoney(joinCells(lines[heading.lineIndex])) {
			break
		}
		headingLine := lines[heading.lineIndex]
		// In a list of labels and values, the cell above a value is another value, not a heading.
		if isInRow && (len(headingLine) == 1 || isLabelValuePair(lines[amountCell.lineIndex])) {
			return kindUnlabelled
		}
		if kind := classifyLabel(heading.text); kind != kindUnlabelled && !isProse(heading.text) {
			return kind
		}
		break
	}
	caption, isFound := lines.findAlignedCell(amountCell, 1)
	if !isFound || isProse(caption.text) || hasMarkedMoney(joinCells(lines[caption.lineIndex])) || isLabelValuePair(lines[amountCell.lineIndex]) {
		return kindUnlabelled
	}
	return classifyLabel(caption.text)
}

func isLabelValuePair(line []cell) bool {
	return len(line) == 2 && classifyLabel(line[0].text) != kindUnlabelled && !hasMarkedMoney(line[0].text)
}

func hasMarkedMoney(text string) bool {
	return slices.ContainsFunc(findMoney(text), func(amount money) bool { return amount.isMarked })
}
