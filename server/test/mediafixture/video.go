package mediafixture

import (
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
)

// Latitude is part of the location tag of every generated video.
const Latitude = "-33.9173"

// CreateVideoFile writes an H.264 and AAC file with a location tag and returns its path.
// outputOptions are ffmpeg options that override these defaults.
func CreateVideoFile(t testing.TB, durationSeconds float64, outputOptions ...string) string {
	path := filepath.Join(t.TempDir(), "input.mp4")
	arguments := slices.Concat(
		[]string{"-v", "error", "-f", "lavfi", "-i", "testsrc=size=96x64:rate=5", "-f", "lavfi", "-i", "anullsrc=r=8000:cl=mono"},
		[]string{"-t", fmt.Sprint(durationSeconds), "-c:v", "libx264", "-pix_fmt", "yuv420p", "-c:a", "aac"},
		[]string{"-metadata", "location=" + Latitude + "+151.2313/", "-movflags", "use_metadata_tags"},
		outputOptions, []string{path},
	)
	output, err := exec.CommandContext(t.Context(), "ffmpeg", arguments...).CombinedOutput()
	require.NoError(t, err, string(output))
	return path
}

// NewVideo returns the content of a file from CreateVideoFile.
func NewVideo(t testing.TB, durationSeconds float64, outputOptions ...string) []byte {
	content, err := os.ReadFile(CreateVideoFile(t, durationSeconds, outputOptions...))
	require.NoError(t, err)
	return content
}
