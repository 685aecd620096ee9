package receipt

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// Bounds on the parsed text, which keep the quadratic table look-ups fast for any input.
const (
	maxLineCount  = 1500
	maxLineLength = 400
)

// cell is a run of words that wide gaps separate from the rest of its line.
type cell struct {
	text       string
	lineIndex  int
	start, end int
}

// document is lower-case ASCII text as lines of cells, without blank lines.
type document [][]cell

var (
	cellPattern = regexp.MustCompile(`\S+(?: \S+)*`)
	// Dot leaders, underscores of a form field and table borders all separate cells.
	separatorPattern = regexp.MustCompile(`(?:\. ?){3,}|_+|\||-{3,}|={2,}|\*+`)
	// The second line of a column heading, which separates the heading from its values.
	unitLinePattern = regexp.MustCompile(`^(?:\((?:aud|a?\$)\) ?)+$`)
	// Character confusions of OCR in the words that carry the meaning.
	misreadWords = []struct {
		pattern     *regexp.Regexp
		replacement string
	}{
		{regexp.MustCompile(`\b(?:[b8][o0]nd|bood|boud|bomd|bonc|bona|bord|band|bend|8ond)\b`), "bond"},
		{regexp.MustCompile(`\bbond(number|no|amount|ref|paid)\b`), "bond $1"},
		{regexp.MustCompile(`\bn[uo](?:m|rn|in)[bh][eo]r\b`), "number"},
		{regexp.MustCompile(`\ba(?:m|rn)[o0][uo]nt\b|\bamt\b`), "amount"},
		{regexp.MustCompile(`\bt[o0]ta[l1i]\b`), "total"},
		{regexp.MustCompile(`\b[l1i]odge`), "lodge"},
	}
)

func newDocument(text string) document {
	var lines document
	for line := range strings.Lines(text) {
		line = normalizeLine(line)
		var cells []cell
		for _, span := range cellPattern.FindAllStringIndex(line, -1) {
			current := cell{text: line[span[0]:span[1]], lineIndex: len(lines), start: span[0], end: span[1]}
			if last := len(cells) - 1; last >= 0 && isCurrencyMarker(cells[last].text) {
				cells[last].text, cells[last].end = "$"+current.text, current.end
			} else {
				cells = append(cells, current)
			}
		}
		if len(cells) > 0 && len(lines) < maxLineCount && !unitLinePattern.MatchString(joinCells(cells)) {
			lines = append(lines, cells)
		}
	}
	return lines
}

func isCurrencyMarker(text string) bool {
	return text == "$" || text == "a$" || text == "aud"
}

func normalizeLine(line string) string {
	line = strings.Map(normalizeRune, norm.NFKD.String(strings.ReplaceAll(line, "\t", "  ")))
	line = line[:min(len(line), maxLineLength)]
	line = separatorPattern.ReplaceAllStringFunc(line, func(separator string) string {
		return strings.Repeat(" ", max(2, len(separator)))
	})
	// A colon that wrapped away from its label.
	if value, isFound := strings.CutPrefix(line, ": "); isFound {
		line = value
	}
	for _, misread := range misreadWords {
		line = misread.pattern.ReplaceAllString(line, misread.replacement)
	}
	return line
}

func normalizeRune(character rune) rune {
	switch {
	case unicode.In(character, unicode.Mn, unicode.Cf):
		return -1
	case unicode.Is(unicode.Pd, character), character == '−':
		return '-'
	case character == '’', character == '‘':
		return '\''
	case character == '×':
		return 'x'
	case character == '§':
		return '$'
	case character < ' ', character > '~':
		return ' '
	default:
		return unicode.ToLower(character)
	}
}

// joinText returns the words in reading order on one line.
func (d document) joinText() string {
	var texts []string
	for _, line := range d {
		texts = append(texts, joinCells(line))
	}
	return strings.Join(texts, " ")
}

func joinCells(cells []cell) string {
	texts := make([]string, len(cells))
	for index, current := range cells {
		texts[index] = current.text
	}
	return strings.Join(texts, " ")
}

// findAlignedCell returns the cell in the column of origin that is lineOffset lines below it.
func (d document) findAlignedCell(origin cell, lineOffset int) (cell, bool) {
	lineIndex := origin.lineIndex + lineOffset
	if lineIndex < 0 || lineIndex >= len(d) {
		return cell{}, false
	}
	originLine, line := d[origin.lineIndex], d[lineIndex]
	// Headings and values may be aligned differently, so equal cell counts are matched by index.
	if len(line) == len(originLine) {
		for index, current := range originLine {
			if current.start == origin.start {
				return line[index], true
			}
		}
	}
	var best cell
	bestOverlap := -3
	for _, candidate := range line {
		if overlap := min(candidate.end, origin.end) - max(candidate.start, origin.start); overlap > bestOverlap {
			best, bestOverlap = candidate, overlap
		}
	}
	return best, best.text != ""
}
