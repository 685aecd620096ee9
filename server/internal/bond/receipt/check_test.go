package receipt

import (
	"bytes"
	"context"
	"image"
	"image/png"
	"os"
	"os/exec"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"verandah/server/internal/bond/extraction"
	"verandah/server/internal/media/pdf"
	"verandah/server/internal/model"
	"verandah/server/test/mediafixture"
)

func readTestFile(t *testing.T, name string) []byte {
	t.Helper()
	content, err := os.ReadFile(filepath.Join("testdata", name))
	require.NoError(t, err)
	return content
}

func encodeBlankPNG(t *testing.T, width, height int) []byte {
	t.Helper()
	var buffer bytes.Buffer
	encoder := png.Encoder{CompressionLevel: png.BestSpeed}
	require.NoError(t, encoder.Encode(&buffer, image.NewGray(image.Rect(0, 0, width, height))))
	return buffer.Bytes()
}

func TestEachKindOfFileIsRead(t *testing.T) {
	for name, expectation := range map[string]Expectation{
		"nsw_bond_1200.pdf":                        {State: model.StateNSW, BondAmount: 1200, MaxBondAmount: 1400},
		"nsw_bond_780_dark_screenshot.png":         {State: model.StateNSW, BondAmount: 780, MaxBondAmount: 1400},
		"nsw_bond_1400_rotated_shadowed_photo.jpg": {State: model.StateNSW, BondAmount: 1400, MaxBondAmount: 1400},
		"vic_bond_1303_scan.pdf":                   {State: model.StateVIC, BondAmount: 1303, MaxBondAmount: 1400},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()

			actual, err := CheckFile(t.Context(), readTestFile(t, name), expectation)

			require.NoError(t, err)
			assert.Equal(t, model.ReceiptPass, actual.Result, actual.Findings)
		})
	}
}

func TestUnreadableFileIsWarningThatNamesCause(t *testing.T) {
	for name, testCase := range map[string]struct {
		content      []byte
		expectedCode string
	}{
		"encrypted PDF":   {readTestFile(t, "encrypted.pdf"), FindingFileEncrypted},
		"truncated PDF":   {readTestFile(t, "nsw_bond_1200.pdf")[:200], FindingFileCorrupt},
		"truncated image": {readTestFile(t, "nsw_bond_780_dark_screenshot.png")[:2000], FindingFileCorrupt},
		"empty file":      {nil, FindingFileCorrupt},
		"too many pages":  {mediafixture.RepeatPDF(t, "testdata/nsw_bond_1200.pdf", pdf.MaxPageCount+1), FindingTooManyPages},
		"too many bytes":  {make([]byte, extraction.MaxFileBytes+1), FindingFileTooLarge},
		"too many pixels": {encodeBlankPNG(t, 7100, 7100), FindingFileTooLarge},
		"blank image":     {encodeBlankPNG(t, 400, 300), FindingNoText},
		"one pixel":       {encodeBlankPNG(t, 1, 1), FindingNoText},
		"one row":         {encodeBlankPNG(t, 5000, 1), FindingNoText},
	} {
		t.Run(name, func(t *testing.T) {
			actual, err := CheckFile(t.Context(), testCase.content, nswExpectation)

			require.NoError(t, err)
			assert.Equal(t, NewWarning(testCase.expectedCode), actual)
		})
	}
}

func TestPDFAtPageLimitIsRead(t *testing.T) {
	actual, err := CheckFile(t.Context(), mediafixture.RepeatPDF(t, "testdata/nsw_bond_1200.pdf", pdf.MaxPageCount), nswExpectation)

	require.NoError(t, err)
	assert.Equal(t, model.ReceiptPass, actual.Result)
}

func TestTimeoutIsWarning(t *testing.T) {
	ctx, cancel := context.WithDeadline(t.Context(), time.Time{})
	defer cancel()

	actual, err := CheckFile(ctx, readTestFile(t, "nsw_bond_1200.pdf"), nswExpectation)

	require.NoError(t, err)
	assert.Equal(t, NewWarning(FindingCheckFailed), actual)
}

func TestMissingProgramIsNotBlamedOnFile(t *testing.T) {
	t.Setenv("PATH", t.TempDir())

	_, err := CheckFile(t.Context(), readTestFile(t, "nsw_bond_1200.pdf"), nswExpectation)

	assert.ErrorIs(t, err, exec.ErrNotFound)
}
