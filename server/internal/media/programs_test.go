package media

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func setPathToPrograms(t *testing.T, names ...string) {
	directory := t.TempDir()
	for _, name := range names {
		require.NoError(t, os.WriteFile(filepath.Join(directory, name), nil, 0o700))
	}
	t.Setenv("PATH", directory)
}

func TestCheckProgramsNamesOnlyMissingPrograms(t *testing.T) {
	setPathToPrograms(t, "ffmpeg", "ffprobe", "pdfinfo", "pdftotext")

	assert.ErrorContains(t, CheckPrograms(), "PATH: tesseract, pdftoppm;")
}

func TestCheckProgramsAcceptsCompleteInstallation(t *testing.T) {
	setPathToPrograms(t, requiredPrograms...)

	assert.NoError(t, CheckPrograms())
}
