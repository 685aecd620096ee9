package receipt

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"verandah/server/internal/model"
)

func getFindingCodes(outcome Outcome) []string {
	var codes []string
	for _, finding := range outcome.Findings {
		if finding.Result != model.ReceiptPass {
			codes = append(codes, finding.Code)
		}
	}
	return codes
}

func TestResultFollowsFromFindings(t *testing.T) {
	const body, number = "NSW Fair Trading\n", "Bond number S482913-6\n"
	for name, testCase := range map[string]struct {
		text           string
		expectedResult model.ReceiptResult
		expectedCodes  []string
	}{
		"all three at the cap":   {body + number + "Bond $1,200", model.ReceiptPass, nil},
		"total above the cap":    {body + number + "Bond $1,200\nRent in advance $600\nTotal $1,800", model.ReceiptPass, nil},
		"one cent above the cap": {body + number + "Bond $1,200.01", model.ReceiptFail, []string{FindingAmountAboveCap}},
		"fail takes precedence":  {"Bond $1,300", model.ReceiptFail, []string{FindingBodyMissing, FindingBondNumberMissing, FindingAmountAboveCap}},
		"lower amount":           {body + number + "Bond $900", model.ReceiptWarn, []string{FindingAmountMismatch}},
		"no amount":              {body + number, model.ReceiptWarn, []string{FindingAmountMissing}},
		"no bond number":         {body + "Bond $1,200", model.ReceiptWarn, []string{FindingBondNumberMissing}},
		"body of another state":  {"RTBA\n" + number + "Bond $1,200", model.ReceiptWarn, []string{FindingBodyOtherState}},
		"not lodged":             {body + number + "Bond $1,200\nNot yet lodged", model.ReceiptWarn, []string{FindingNotLodged}},
		"another document":       {"Thank you for shopping with Fresh Mart\nTotal $1,900.00", model.ReceiptWarn, []string{FindingNotAReceipt}},
		"no text":                {"", model.ReceiptWarn, []string{FindingNoText}},
	} {
		t.Run(name, func(t *testing.T) {
			actual := assessFacts(parseText(testCase.text, nswExpectation), nswExpectation)

			assert.Equal(t, testCase.expectedResult, actual.Result)
			assert.Equal(t, testCase.expectedCodes, getFindingCodes(actual))
		})
	}
}

func TestAmountThatMostPassesReadWins(t *testing.T) {
	actual := mergePasses([]facts{{bondCents: 51200_00}, {bondCents: 1200_00}, {bondCents: 1200_00}})

	assert.Equal(t, 1200_00, actual.bondCents)
}

func TestSingleLaterPassDoesNotOverrideAmount(t *testing.T) {
	actual := mergePasses([]facts{{bondCents: 1300_00}, {bondCents: 1200_00}})

	assert.Equal(t, 1300_00, actual.bondCents)
}
