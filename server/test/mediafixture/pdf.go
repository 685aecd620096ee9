package mediafixture

import (
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
)

// RepeatPDF returns a PDF that holds copyCount copies of the PDF at sourcePath.
func RepeatPDF(t *testing.T, sourcePath string, copyCount int) []byte {
	t.Helper()
	outputPath := filepath.Join(t.TempDir(), "copies.pdf")
	arguments := append(slices.Repeat([]string{sourcePath}, copyCount), outputPath)
	require.NoError(t, exec.CommandContext(t.Context(), "pdfunite", arguments...).Run())
	content, err := os.ReadFile(outputPath)
	require.NoError(t, err)
	return content
}
