package receipt

import (
	"regexp"
	"strings"
)

const (
	minBondNumberDigitCount = 5
	numberWords             = `(?:(?:reference|ref\.?|id) )?(?:number\b|num\b|no\b|nr\b|#)|reference\b|ref\b|id\b|identifier\b`
)

var (
	// States number their bonds in different, undocumented formats, so only the label identifies one.
	bondNumberLabelPattern = regexp.MustCompile(`\b(?:bond(?: lodge?ment| registration| record| file| identification)?|lodge?ment|` +
		`rtba|rta|rbo|cbs)(?:'s| details)?[ /]?\(?(?:` + numberWords + `)` +
		`|\b(?:lodged|registered|(?:held|recorded) by)\b[^$]{0,90}? (?:under|with|as) (?:the )?(?:` + numberWords + `)` +
		`|\bbond\b[^$.]{0,40}? (?:allocated|assigned|given|issued|has|carries) (?:the |a )?(?:` + numberWords + `)` +
		`|\b(?:` + numberWords + `) (?:of|for) (?:your|the|this) (?:rental |security )?bond\b` +
		`|\bauthority(?:'s|\. (?:their|its)) (?:` + numberWords + `)`)
	// An authority also numbers the parties: "Agent RTA ID".
	partyIDPattern = regexp.MustCompile(`\b(?:agent|agency|landlord|lessor|owner|provider|tenant|renter|customer)(?:'s)? (?:rtba|rta|rbo|cbs) (?:` + numberWords + `)$`)
	// "Bond 604718253 has been lodged": six digits in a row are not an amount.
	bareBondNumberPattern = regexp.MustCompile(`\bbond(?: record| lodgement)?:? \(?([a-z]{0,3}-?\d{6,}(?:-\d)?|\d{5}/\d{2})(?:$|[ ),]|\.(?: |$))`)
	// Words that may stand between the label and the number.
	labelSuffixPattern = regexp.MustCompile(`^(?: ?\([a-z ]+\))?(?: (?:for|of|issued|assigned|allocated) [a-z ]{1,50}? is\b)?(?:[ .,:;#=>'"(-]|\b(?:is|was)\b)*`)
	identifierPattern  = regexp.MustCompile(`^(?:[a-z]{1,2} )?[a-z$]{0,5}[-/]?\d[\da-z]*(?:[-/][\da-z]+| - ?\d\b|- \d\b| \d{3,4}\b)*`)
	// Dates, amounts, Australian phone numbers and blank form values.
	nonIdentifierPattern    = regexp.MustCompile(`^(?:\d{1,2}[-/]\w{1,3}[-/]\d{2,4}|\d{4}-\d\d-\d\d|(?:0[2-478]|1[38]00)(?: ?\d){6,8}|\D*[0 /-]+|.*xxx.*)$`)
	bondHeadingPattern      = regexp.MustCompile(`^(?:your |rental )?bond (?:details|information|summary):?$`)
	plainNumberLabelPattern = regexp.MustCompile(`^(?:number|no\.?):?$`)
	decimalPartPattern      = regexp.MustCompile(`^[.,]\d`)
	lineEndLabelPattern     = regexp.MustCompile(`\b(?:bond|bond details|reference|under|with)$`)
	nonDigitPattern         = regexp.MustCompile(`\D`)
)

// findBondNumber returns the identifier that the document labels as the bond's, or "".
func findBondNumber(lines document) string {
	for _, line := range lines {
		for index := range line {
			if number := findLabelledNumber(lines, line[index:]); number != "" {
				return number
			}
		}
	}
	if number := findSectionNumber(lines); number != "" {
		return number
	}
	for _, line := range lines {
		for _, current := range line {
			if match := bareBondNumberPattern.FindStringSubmatch(current.text); match != nil {
				return parseIdentifier(match[1])
			}
		}
	}
	return ""
}

// findSectionNumber reads a row labelled only "Number" among the rows under a heading such as "Bond details".
func findSectionNumber(lines document) string {
	isInBondSection := false
	for _, line := range lines {
		if len(line) == 1 {
			isInBondSection = bondHeadingPattern.MatchString(line[0].text)
		} else if isInBondSection && plainNumberLabelPattern.MatchString(line[0].text) {
			return parseIdentifier(line[1].text)
		}
	}
	return ""
}

// findLabelledNumber looks for a label in the first of cells, and for its value after it, below it or above it.
func findLabelledNumber(lines document, cells []cell) string {
	label := cells[0]
	below, hasCellBelow := lines.findAlignedCell(label, 1)
	// Prose and narrow table headings wrap inside the label.
	isWrapped := hasCellBelow && (lineEndLabelPattern.MatchString(label.text) || isProse(label.text))
	text := label.text
	if isWrapped {
		text += " " + below.text
	}
	for _, span := range bondNumberLabelPattern.FindAllStringIndex(text, -1) {
		labelEnd := label
		if span[0] >= len(label.text) {
			break
		}
		if partyIDPattern.MatchString(text[:span[1]]) {
			continue
		}
		if span[1] > len(label.text) {
			// "Description: Bond" above "Reference: 123456" is two fields of a bank transfer.
			if !isProse(label.text) && !strings.HasPrefix(below.text, "number") && !strings.HasPrefix(below.text, "no") {
				continue
			}
			labelEnd = below
		}
		if number := parseIdentifier(text[span[1]:]); number != "" {
			return number
		}
		if endsCell := span[1] > len(label.text) || trimLabelSuffix(label.text[span[1]:]) == ""; endsCell {
			if number := findAdjacentNumber(lines, label, labelEnd); number != "" {
				return number
			}
		}
	}
	return ""
}

func findAdjacentNumber(lines document, labelStart, labelEnd cell) string {
	for _, label := range []cell{labelStart, labelEnd} {
		for _, next := range lines[label.lineIndex] {
			if next.start <= label.start || trimLabelSuffix(next.text) == "" {
				continue
			}
			if number := parseIdentifier(next.text); number != "" {
				return number
			}
			break
		}
	}
	if below, isFound := lines.findAlignedCell(labelEnd, 1); isFound && parseIdentifier(below.text) != "" {
		return parseIdentifier(below.text)
	}
	// A caption under its value, unless that value has a label of its own.
	if above, isFound := lines.findAlignedCell(labelStart, -1); isFound && len(lines[above.lineIndex]) == len(lines[labelStart.lineIndex]) {
		if heading, _ := lines.findAlignedCell(above, -1); !identifierHeadingPattern.MatchString(heading.text) && !isProse(labelStart.text) {
			return parseIdentifier(above.text)
		}
	}
	return ""
}

var identifierHeadingPattern = regexp.MustCompile(`(?:` + numberWords + `|account|abn|bsb|phone|invoice)[.:]?$`)

func trimLabelSuffix(text string) string {
	return text[len(labelSuffixPattern.FindString(text)):]
}

func parseIdentifier(text string) string {
	text = trimLabelSuffix(text)
	identifier := identifierPattern.FindString(text)
	digitCount := len(nonDigitPattern.ReplaceAllString(identifier, ""))
	if digitCount < minBondNumberDigitCount || len(identifier) > 24 ||
		nonIdentifierPattern.MatchString(identifier) || decimalPartPattern.MatchString(text[len(identifier):]) {
		return ""
	}
	// OCR reads a leading S as a dollar sign.
	return strings.ToUpper(strings.NewReplacer("$s", "s", "s$", "s", "$", "s", " - ", "-", "- ", "-").Replace(identifier))
}

// isProse distinguishes part of a sentence from a label or a value.
func isProse(text string) bool {
	return strings.Count(text, " ") >= 4
}
