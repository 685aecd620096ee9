package video

import (
	"bytes"
	"context"
	"image"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"verandah/server/test/mediafixture"
)

func rewriteFile(t *testing.T, inputPath string) (string, Properties) {
	outputPath := filepath.Join(t.TempDir(), "output.mp4")
	properties, err := Rewrite(t.Context(), inputPath, outputPath)
	require.NoError(t, err)
	return outputPath, properties
}

func readFile(t *testing.T, path string) []byte {
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	return content
}

func hashFrames(t *testing.T, path string) string {
	output, err := exec.CommandContext(t.Context(), "ffmpeg", "-v", "error", "-i", path, "-an", "-f", "md5", "-").Output()
	require.NoError(t, err)
	return string(output)
}

func TestProbeAcceptsSlightOvershootOfMaxDuration(t *testing.T) {
	properties, err := Probe(t.Context(), mediafixture.CreateVideoFile(t, 180.2))

	require.NoError(t, err)
	assert.Equal(t, 180, properties.DurationSeconds)
}

func TestProbeRejects181Seconds(t *testing.T) {
	_, err := Probe(t.Context(), mediafixture.CreateVideoFile(t, 181))

	assert.ErrorIs(t, err, ErrTooLong)
}

func TestProbeRejectsAudioOnlyFile(t *testing.T) {
	_, err := Probe(t.Context(), mediafixture.CreateVideoFile(t, 1, "-vn"))

	assert.ErrorIs(t, err, ErrCorrupt)
}

func TestProbeRejectsOtherContainer(t *testing.T) {
	_, err := Probe(t.Context(), mediafixture.CreateVideoFile(t, 1, "-f", "matroska"))

	assert.ErrorIs(t, err, ErrCorrupt)
}

func TestCancellationIsNotReportedAsCorruption(t *testing.T) {
	path := mediafixture.CreateVideoFile(t, 1)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := Rewrite(ctx, path, filepath.Join(t.TempDir(), "output.mp4"))

	assert.ErrorIs(t, err, context.Canceled)
}

func TestRewriteRemovesLocation(t *testing.T) {
	inputPath := mediafixture.CreateVideoFile(t, 1)
	require.Contains(t, string(readFile(t, inputPath)), mediafixture.Latitude)

	outputPath, _ := rewriteFile(t, inputPath)

	assert.NotContains(t, string(readFile(t, outputPath)), mediafixture.Latitude)
}

func TestRewriteRemovesUserDataFromCopiedStream(t *testing.T) {
	inputPath := mediafixture.CreateVideoFile(t, 1, "-bsf:v", "h264_metadata=sei_user_data=086f3693-b7b3-4f2c-9653-21492feee5b8+coordinates")
	require.Contains(t, string(readFile(t, inputPath)), "coordinates")

	outputPath, _ := rewriteFile(t, inputPath)

	assert.NotContains(t, string(readFile(t, outputPath)), "coordinates")
}

func TestRewriteWritesIndexBeforeMediaData(t *testing.T) {
	outputPath, _ := rewriteFile(t, mediafixture.CreateVideoFile(t, 1))

	content := readFile(t, outputPath)
	assert.Less(t, bytes.Index(content, []byte("moov")), bytes.Index(content, []byte("mdat")))
}

func TestRewriteCopiesCompatibleFrames(t *testing.T) {
	inputPath := mediafixture.CreateVideoFile(t, 1)

	outputPath, _ := rewriteFile(t, inputPath)

	assert.Equal(t, hashFrames(t, inputPath), hashFrames(t, outputPath))
}

func TestRewriteTranscodesIncompatibleStreams(t *testing.T) {
	for name, options := range map[string][]string{
		"MPEG-4 and PCM in MOV": {"-c:v", "mpeg4", "-c:a", "pcm_s16le", "-f", "mov"},
		"4:4:4 of odd size":     {"-pix_fmt", "yuv444p", "-s", "97x65"},
		"HDR HEVC": {
			"-c:v", "libx265", "-pix_fmt", "yuv420p10le",
			"-color_trc", "arib-std-b67", "-color_primaries", "bt2020", "-colorspace", "bt2020nc",
		},
	} {
		t.Run(name, func(t *testing.T) {
			_, actual := rewriteFile(t, mediafixture.CreateVideoFile(t, 1, options...))

			assert.Equal(t, "h264", actual.videoStream.CodecName)
			assert.Equal(t, "High", actual.videoStream.Profile)
			assert.NotEqual(t, "arib-std-b67", actual.videoStream.Transfer)
			assert.Equal(t, "aac", actual.audioStream.CodecName)
		})
	}
}

func TestRewriteAcceptsVideoWithoutAudio(t *testing.T) {
	_, actual := rewriteFile(t, mediafixture.CreateVideoFile(t, 1, "-an"))

	assert.Nil(t, actual.audioStream)
}

func TestPortraitRecordingStaysUpright(t *testing.T) {
	content := mediafixture.NewVideo(t, 1)
	// The display matrix starts 44 bytes after the type of the first track header box.
	rotationMatrix := "\x00\x00\x00\x00\x00\x01\x00\x00\x00\x00\x00\x00\xff\xff\x00\x00\x00\x00\x00\x00"
	copy(content[bytes.Index(content, []byte("tkhd"))+44:], rotationMatrix)
	inputPath := filepath.Join(t.TempDir(), "portrait.mp4")
	require.NoError(t, os.WriteFile(inputPath, content, 0o600))
	outputPath, _ := rewriteFile(t, inputPath)

	poster, err := ExtractPoster(t.Context(), outputPath)

	require.NoError(t, err)
	assert.Equal(t, image.Pt(64, 96), mediafixture.DecodeJPEG(t, poster).Bounds().Size())
}
