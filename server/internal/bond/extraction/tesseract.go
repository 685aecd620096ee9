package extraction

import (
	"context"
	"image"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"
)

// Confidence thresholds, out of 100.
const (
	maxNoiseConfidence         = 40
	minReliableMeanConfidence  = 88
	minReliableDigitConfidence = 75
)

type word struct {
	text       string
	bounds     image.Rectangle
	confidence float64
	// lineID is the block, paragraph and line number that Tesseract assigned.
	lineID [3]int
}

func (w word) hasDigit() bool {
	return strings.ContainsAny(w.text, "0123456789")
}

func recognizeWords(ctx context.Context, source raster, segmentationMode string) ([]word, error) {
	// The TSV columns are level, page, block, paragraph, line, word, left, top, width, height, confidence, text.
	output, err := runCommand(ctx, source.encodePGM(), "tesseract", "-", "-", "--dpi", "300", "--psm", segmentationMode,
		"-c", "thresholding_method="+getThresholdingMethod(segmentationMode), "-c", "tessedit_create_tsv=1")
	if err != nil {
		return nil, err
	}
	var words []word
	for row := range strings.Lines(string(output)) {
		fields := strings.Split(row, "\t")
		if len(fields) != 12 || fields[0] != "5" || strings.TrimSpace(fields[11]) == "" {
			continue
		}
		var values [11]int
		for index := range values {
			integerPart, _, _ := strings.Cut(fields[index], ".")
			if values[index], err = strconv.Atoi(integerPart); err != nil {
				return nil, err
			}
		}
		words = append(words, word{
			text:       strings.Trim(fields[11], " \r\n‘“[]"),
			bounds:     image.Rect(values[6], values[7], values[6]+values[8], values[7]+values[9]),
			confidence: float64(values[10]),
			lineID:     [3]int(values[2:5]),
		})
	}
	return words, nil
}

// getThresholdingMethod selects Sauvola's local method for the mode that reads the original, which
// still has its shadows, and Otsu's global method otherwise.
func getThresholdingMethod(segmentationMode string) string {
	if segmentationMode == segmentAutomatically {
		return "2"
	}
	return "0"
}

// getMeanConfidence weights words by length, so that specks read as punctuation count for little.
func getMeanConfidence(words []word) float64 {
	total, length := 0.0, 0
	for _, current := range words {
		total += current.confidence * float64(len(current.text))
		length += len(current.text)
	}
	return total / float64(max(1, length))
}

func areWordsReliable(words []word) bool {
	return getMeanConfidence(words) >= minReliableMeanConfidence && !slices.ContainsFunc(words, func(current word) bool {
		return current.hasDigit() && current.confidence < minReliableDigitConfidence
	})
}

// formatLayout arranges words as `pdftotext -layout` does, so that one parser serves both sources.
func formatLayout(words []word) string {
	words = slices.DeleteFunc(slices.Clone(words), func(current word) bool {
		isRuleFragment := strings.Trim(current.text, `|!\/_—~`) == ""
		return isRuleFragment || current.confidence < maxNoiseConfidence && utf8.RuneCountInString(current.text) <= 2 && !current.hasDigit()
	})
	if len(words) == 0 {
		return ""
	}
	characterWidths := make([]int, len(words))
	for index, current := range words {
		characterWidths[index] = current.bounds.Dx() / len(current.text)
	}
	slices.Sort(characterWidths)
	// A narrow column unit keeps long cells from pushing later cells out of alignment.
	columnWidth := max(1, characterWidths[len(words)/2]*3/4)

	var text strings.Builder
	for _, row := range groupRows(words) {
		// The remains of a rule, read as letters, would separate a heading from its value.
		if getMeanConfidence(row) < maxNoiseConfidence && !slices.ContainsFunc(row, word.hasDigit) {
			continue
		}
		line := ""
		for index, current := range row {
			spaceCount := 1
			if index == 0 || isColumnGap(row[index-1], current) {
				spaceCount = max(2, current.bounds.Min.X/columnWidth-len(line))
			}
			line += strings.Repeat(" ", spaceCount) + current.text
		}
		text.WriteString(line + "\n")
	}
	return text.String()
}

func isColumnGap(left, right word) bool {
	return 2*(right.bounds.Min.X-left.bounds.Max.X) > 3*max(left.bounds.Dy(), right.bounds.Dy())
}

// groupRows joins the lines that Tesseract found in separate blocks at the same height.
func groupRows(words []word) [][]word {
	var lines [][]word
	for index, current := range words {
		if index == 0 || current.lineID != words[index-1].lineID {
			lines = append(lines, nil)
		}
		lines[len(lines)-1] = append(lines[len(lines)-1], current)
	}
	slices.SortStableFunc(lines, func(a, b []word) int { return getCenterY(a) - getCenterY(b) })

	var rows [][]word
	for _, line := range lines {
		last := len(rows) - 1
		if last >= 0 && 3*(getCenterY(line)-getCenterY(rows[last])) < 2*max(line[0].bounds.Dy(), rows[last][0].bounds.Dy()) {
			rows[last] = append(rows[last], line...)
			slices.SortFunc(rows[last], func(a, b word) int { return a.bounds.Min.X - b.bounds.Min.X })
		} else {
			rows = append(rows, line)
		}
	}
	return rows
}

func getCenterY(words []word) int {
	total := 0
	for _, current := range words {
		total += current.bounds.Min.Y + current.bounds.Max.Y
	}
	return total / (2 * len(words))
}
