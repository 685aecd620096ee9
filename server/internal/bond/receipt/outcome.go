package receipt

// Result is the verdict on a receipt.
type Result string

// The results. A fail takes precedence over anything that is missing.
const (
	ResultPass Result = "pass"
	ResultWarn Result = "warn"
	ResultFail Result = "fail"
)

// FindingCode identifies a finding, which the app localises together with its next step.
type FindingCode string

// The finding codes.
const (
	FindingAmountMatches     FindingCode = "amount_matches"
	FindingAmountAboveCap    FindingCode = "amount_above_cap"
	FindingAmountMismatch    FindingCode = "amount_mismatch"
	FindingAmountMissing     FindingCode = "amount_missing"
	FindingBodyFound         FindingCode = "body_found"
	FindingBodyOtherState    FindingCode = "body_other_state"
	FindingBodyMissing       FindingCode = "body_missing"
	FindingBondNumberFound   FindingCode = "bond_number_found"
	FindingBondNumberMissing FindingCode = "bond_number_missing"
	FindingNotLodged         FindingCode = "not_lodged"
	FindingNotAReceipt       FindingCode = "not_a_receipt"
	FindingNoText            FindingCode = "no_text"
	FindingFileEncrypted     FindingCode = "file_encrypted"
	FindingFileCorrupt       FindingCode = "file_corrupt"
	FindingFileTooLarge      FindingCode = "file_too_large"
	FindingTooManyPages      FindingCode = "too_many_pages"
	FindingCheckFailed       FindingCode = "check_failed"
)

// Finding is one observation, with the values that were read from the receipt.
type Finding struct {
	Code        FindingCode `json:"code"`
	Result      Result      `json:"result"`
	AmountCents int         `json:"amountCents,omitempty"`
	BondNumber  string      `json:"bondNumber,omitempty"`
	BodyState   string      `json:"bodyState,omitempty"`
}

// Outcome is the worst result among its findings.
type Outcome struct {
	Result   Result
	Findings []Finding
}

// NewWarning returns the outcome for a file that could not be assessed.
func NewWarning(code FindingCode) Outcome {
	return Outcome{Result: ResultWarn, Findings: []Finding{{Code: code, Result: ResultWarn}}}
}

func assess(stated facts, expectation Expectation) Outcome {
	if !stated.mentionsBond && stated.bodyState == "" && stated.bondCents == 0 {
		if !stated.hasText {
			return NewWarning(FindingNoText)
		}
		return NewWarning(FindingNotAReceipt)
	}
	outcome := Outcome{
		Result:   ResultPass,
		Findings: []Finding{assessBody(stated, expectation), assessBondNumber(stated), assessAmount(stated, expectation)},
	}
	if stated.deniesLodging {
		outcome.Findings = append(outcome.Findings, Finding{Code: FindingNotLodged, Result: ResultWarn})
	}
	for _, finding := range outcome.Findings {
		if finding.Result != ResultPass && outcome.Result != ResultFail {
			outcome.Result = finding.Result
		}
	}
	return outcome
}

func assessBody(stated facts, expectation Expectation) Finding {
	switch stated.bodyState {
	case "":
		return Finding{Code: FindingBodyMissing, Result: ResultWarn}
	case expectation.State:
		return Finding{Code: FindingBodyFound, Result: ResultPass, BodyState: stated.bodyState}
	default:
		return Finding{Code: FindingBodyOtherState, Result: ResultWarn, BodyState: stated.bodyState}
	}
}

func assessBondNumber(stated facts) Finding {
	if stated.bondNumber == "" {
		return Finding{Code: FindingBondNumberMissing, Result: ResultWarn}
	}
	return Finding{Code: FindingBondNumberFound, Result: ResultPass, BondNumber: stated.bondNumber}
}

func assessAmount(stated facts, expectation Expectation) Finding {
	switch {
	case stated.bondCents == 0:
		return Finding{Code: FindingAmountMissing, Result: ResultWarn}
	case stated.bondCents > expectation.MaxBondAmount*centsPerDollar:
		return Finding{Code: FindingAmountAboveCap, Result: ResultFail, AmountCents: stated.bondCents}
	case stated.bondCents != expectation.BondAmount*centsPerDollar:
		return Finding{Code: FindingAmountMismatch, Result: ResultWarn, AmountCents: stated.bondCents}
	default:
		return Finding{Code: FindingAmountMatches, Result: ResultPass, AmountCents: stated.bondCents}
	}
}
