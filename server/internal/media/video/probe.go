// Package video inspects and rewrites untrusted MP4 and MOV files with ffprobe and ffmpeg.
package video

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"math"
	"os/exec"
	"slices"
)

const (
	// MaxDurationSeconds is the longest accepted duration, after rounding to whole seconds.
	// Phones that stop recording at 3 minutes overshoot by a few frames.
	MaxDurationSeconds = 180
	// maxPixelCount admits 8K frames.
	maxPixelCount = 8192 * 4320
)

// The reasons for refusing a video.
var (
	ErrCorrupt = errors.New("video cannot be decoded")
	ErrTooLong = fmt.Errorf("video exceeds MaxDurationSeconds %d", MaxDurationSeconds)
)

// Forcing the format stops ffmpeg from interpreting the file as a playlist that names other files.
var inputOptions = []string{"-v", "error", "-protocol_whitelist", "file", "-f", "mov"}

// Properties describes the streams that Rewrite keeps.
type Properties struct {
	DurationSeconds int
	videoStream     stream
	audioStream     *stream
}

type stream struct {
	Index       int    `json:"index"`
	CodecType   string `json:"codec_type"`
	CodecName   string `json:"codec_name"`
	Profile     string `json:"profile"`
	Transfer    string `json:"color_transfer"`
	Width       int    `json:"width"`
	Height      int    `json:"height"`
	Disposition struct {
		AttachedPicture int `json:"attached_pic"`
	} `json:"disposition"`
}

type probeOutput struct {
	Streams []stream `json:"streams"`
	Format  struct {
		Duration float64 `json:"duration,string"`
	} `json:"format"`
}

// Probe reads the headers of the file at path. It returns ErrCorrupt or ErrTooLong for an unacceptable file.
func Probe(ctx context.Context, path string) (Properties, error) {
	content, err := runProgram(ctx, "ffprobe", slices.Concat(inputOptions, []string{"-of", "json", "-show_format", "-show_streams", path}))
	if err != nil {
		return Properties{}, err
	}
	var output probeOutput
	if err := json.Unmarshal(content, &output); err != nil {
		return Properties{}, fmt.Errorf("parse ffprobe output: %w", err)
	}

	videoStream := findStream(output.Streams, "video")
	if videoStream == nil || output.Format.Duration <= 0 || videoStream.Width*videoStream.Height > maxPixelCount {
		return Properties{}, ErrCorrupt
	}
	durationSeconds := max(1, int(math.Round(output.Format.Duration)))
	if durationSeconds > MaxDurationSeconds {
		return Properties{}, ErrTooLong
	}
	return Properties{
		DurationSeconds: durationSeconds,
		videoStream:     *videoStream,
		audioStream:     findStream(output.Streams, "audio"),
	}, nil
}

// findStream skips cover pictures and streams with an unknown codec, such as an iPhone's spatial audio.
func findStream(streams []stream, codecType string) *stream {
	for _, candidate := range streams {
		if candidate.CodecType == codecType && candidate.CodecName != "" && candidate.Disposition.AttachedPicture == 0 {
			return &candidate
		}
	}
	return nil
}

// runProgram returns ErrCorrupt if the program rejects its input. A program that is missing or
// ends by a signal returns another error, because a later attempt can succeed.
// Standard error is discarded: it can quote the file's location tags.
func runProgram(ctx context.Context, name string, arguments []string) ([]byte, error) {
	output, err := exec.CommandContext(ctx, name, arguments...).Output()
	if ctx.Err() != nil {
		return nil, ctx.Err()
	}
	// ffmpeg handles SIGINT and SIGTERM itself and then exits with this code.
	const interruptedExitCode = 255
	if exitErr, ok := errors.AsType[*exec.ExitError](err); ok && exitErr.Exited() && exitErr.ExitCode() != interruptedExitCode {
		return nil, fmt.Errorf("%w: %s exit code %d", ErrCorrupt, name, exitErr.ExitCode())
	}
	if err != nil {
		return nil, fmt.Errorf("run %s: %w", name, err)
	}
	return output, nil
}
