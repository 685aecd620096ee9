// Package receipt decides whether a bond receipt agrees with a listing. It has no database access.
package receipt

import (
	"cmp"
	"context"
	"errors"
	"time"

	"verandah/server/internal/bond/extraction"
	"verandah/server/internal/media/pdf"
	"verandah/server/internal/model"
)

// Timeout bounds the text extraction of one file.
const Timeout = 90 * time.Second

// Expectation is what the receipt should show. Amounts are in whole dollars.
type Expectation struct {
	State         model.State
	LodgeBody     string
	BondAmount    int
	MaxBondAmount int
}

var findingCodeByError = map[error]string{
	extraction.ErrEncrypted:  FindingFileEncrypted,
	extraction.ErrCorrupt:    FindingFileCorrupt,
	extraction.ErrTooLarge:   FindingFileTooLarge,
	pdf.ErrTooManyPages:      FindingTooManyPages,
	context.DeadlineExceeded: FindingCheckFailed,
}

// CheckFile reads content, a PDF or an image, and assesses it. A fault of the file is a warn outcome
// that names the cause; an error is a fault of the host, for which a retry may succeed.
func CheckFile(ctx context.Context, content []byte, expectation Expectation) (Outcome, error) {
	ctx, cancel := context.WithTimeout(ctx, Timeout)
	defer cancel()

	var passes []facts
	for pass, err := range extraction.ExtractPasses(ctx, content) {
		if errors.Is(err, context.DeadlineExceeded) && len(passes) > 0 {
			break
		}
		if err != nil {
			return getErrorOutcome(err)
		}
		current := parseText(pass.Text, expectation)
		isConfirmed := len(passes) > 0 && current == passes[len(passes)-1] && (current.bondCents > 0 || pass.IsReliable)
		passes = append(passes, current)
		if isConfirmed || isConclusive(pass, mergePasses(passes), expectation) {
			break
		}
	}
	return assessFacts(mergePasses(passes), expectation), nil
}

// isConclusive reports whether no further pass could change the result. OCR can skip a line without
// any loss of confidence, so only a text layer is trusted about a missing bond number.
func isConclusive(pass extraction.Pass, stated facts, expectation Expectation) bool {
	switch assessFacts(stated, expectation).Result {
	case model.ReceiptPass:
		return true
	case model.ReceiptFail:
		return pass.IsReliable
	default:
		return pass.IsReliable && stated.bondCents > 0 && stated.bodyState != "" && (stated.bondNumber != "" || pass.IsTextLayer)
	}
}

func getErrorOutcome(err error) (Outcome, error) {
	for cause, code := range findingCodeByError {
		if errors.Is(err, cause) {
			return NewWarning(code), nil
		}
	}
	return Outcome{}, err
}

// mergePasses takes each fact from the first pass that found it, and the amount that most passes read.
// The earlier pass wins a tie, so one stray reading cannot turn a mismatch into a match.
func mergePasses(passes []facts) facts {
	var merged facts
	voteCounts := map[int]int{}
	for _, pass := range passes {
		merged.hasText = merged.hasText || pass.hasText
		merged.mentionsBond = merged.mentionsBond || pass.mentionsBond
		merged.deniesLodging = merged.deniesLodging || pass.deniesLodging
		merged.bodyState = cmp.Or(merged.bodyState, pass.bodyState)
		merged.bondNumber = cmp.Or(merged.bondNumber, pass.bondNumber)
		if pass.bondCents > 0 {
			voteCounts[pass.bondCents]++
		}
		if voteCounts[pass.bondCents] > voteCounts[merged.bondCents] {
			merged.bondCents = pass.bondCents
		}
	}
	return merged
}
