package receipt

import "verandah/server/internal/model"

// The finding codes, which the app localises together with a next step.
const (
	FindingAmountMatches     = "amount_matches"
	FindingAmountAboveCap    = "amount_above_cap"
	FindingAmountMismatch    = "amount_mismatch"
	FindingAmountMissing     = "amount_missing"
	FindingBodyFound         = "body_found"
	FindingBodyOtherState    = "body_other_state"
	FindingBodyMissing       = "body_missing"
	FindingBondNumberFound   = "bond_number_found"
	FindingBondNumberMissing = "bond_number_missing"
	FindingNotLodged         = "not_lodged"
	FindingNotAReceipt       = "not_a_receipt"
	FindingNoText            = "no_text"
	FindingFileEncrypted     = "file_encrypted"
	FindingFileCorrupt       = "file_corrupt"
	FindingFileTooLarge      = "file_too_large"
	FindingTooManyPages      = "too_many_pages"
	FindingCheckFailed       = "check_failed"
)

// Outcome is the worst result among its findings.
type Outcome struct {
	Result   model.ReceiptResult
	Findings []model.ReceiptFinding
}

// NewWarning returns the outcome for a file that could not be assessed.
func NewWarning(code string) Outcome {
	return Outcome{Result: model.ReceiptWarn, Findings: []model.ReceiptFinding{{Code: code, Result: model.ReceiptWarn}}}
}

func assessFacts(stated facts, expectation Expectation) Outcome {
	if !stated.mentionsBond && stated.bodyState == "" && stated.bondCents == 0 {
		if !stated.hasText {
			return NewWarning(FindingNoText)
		}
		return NewWarning(FindingNotAReceipt)
	}
	outcome := Outcome{
		Result:   model.ReceiptPass,
		Findings: []model.ReceiptFinding{assessBody(stated, expectation), assessBondNumber(stated), assessAmount(stated, expectation)},
	}
	if stated.deniesLodging {
		outcome.Findings = append(outcome.Findings, model.ReceiptFinding{Code: FindingNotLodged, Result: model.ReceiptWarn})
	}
	for _, finding := range outcome.Findings {
		if finding.Result != model.ReceiptPass && outcome.Result != model.ReceiptFail {
			outcome.Result = finding.Result
		}
	}
	return outcome
}

func assessBody(stated facts, expectation Expectation) model.ReceiptFinding {
	switch stated.bodyState {
	case "":
		return model.ReceiptFinding{Code: FindingBodyMissing, Result: model.ReceiptWarn}
	case expectation.State:
		return model.ReceiptFinding{Code: FindingBodyFound, Result: model.ReceiptPass, BodyState: stated.bodyState}
	default:
		return model.ReceiptFinding{Code: FindingBodyOtherState, Result: model.ReceiptWarn, BodyState: stated.bodyState}
	}
}

func assessBondNumber(stated facts) model.ReceiptFinding {
	if stated.bondNumber == "" {
		return model.ReceiptFinding{Code: FindingBondNumberMissing, Result: model.ReceiptWarn}
	}
	return model.ReceiptFinding{Code: FindingBondNumberFound, Result: model.ReceiptPass, BondNumber: stated.bondNumber}
}

func assessAmount(stated facts, expectation Expectation) model.ReceiptFinding {
	switch {
	case stated.bondCents == 0:
		return model.ReceiptFinding{Code: FindingAmountMissing, Result: model.ReceiptWarn}
	case stated.bondCents > expectation.MaxBondAmount*centsPerDollar:
		return model.ReceiptFinding{Code: FindingAmountAboveCap, Result: model.ReceiptFail, AmountCents: stated.bondCents}
	case stated.bondCents != expectation.BondAmount*centsPerDollar:
		return model.ReceiptFinding{Code: FindingAmountMismatch, Result: model.ReceiptWarn, AmountCents: stated.bondCents}
	default:
		return model.ReceiptFinding{Code: FindingAmountMatches, Result: model.ReceiptPass, AmountCents: stated.bondCents}
	}
}
