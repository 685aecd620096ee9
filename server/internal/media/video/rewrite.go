package video

import (
	"context"
	"fmt"
	"slices"
	"strconv"
)

const (
	// Frames up to 1920 pixels a side are within every phone's H.264 decoder limits.
	maxCopiedSide = 1920
	// Transcoding targets 720p, which takes less than half the CPU time of 1080p.
	scaleFilter = "scale='min(1280,iw)':'min(1280,ih)':force_original_aspect_ratio=decrease:force_divisible_by=2"
	// iPhones record HDR by default, which looks grey on SDR players without tone mapping.
	toneMapFilter = "zscale=transfer=linear:npl=203,format=gbrpf32le,zscale=primaries=bt709," +
		"tonemap=mobius:desat=0,zscale=transfer=bt709:matrix=bt709:range=limited"
)

// copiedProfiles lists the 8-bit 4:2:0 H.264 profiles, which phones decode in hardware.
var copiedProfiles = []string{"Constrained Baseline", "Baseline", "Main", "High"}

// Rewrite writes the file at inputPath to outputPath as an H.264 and AAC MP4 file with its index
// first and without metadata, chapters or data tracks. Streams that are already compatible are copied.
func Rewrite(ctx context.Context, inputPath, outputPath string) (Properties, error) {
	input, err := Probe(ctx, inputPath)
	if err != nil {
		return Properties{}, err
	}
	arguments := slices.Concat(
		[]string{"-nostdin", "-y"}, inputOptions, []string{"-i", inputPath},
		buildVideoOptions(input.videoStream),
		buildAudioOptions(input.audioStream),
		[]string{"-map_metadata", "-1", "-map_chapters", "-1", "-movflags", "+faststart"},
		// The header can understate the duration. The extra second lets the final Probe detect that.
		[]string{"-t", strconv.Itoa(MaxDurationSeconds + 1), "-f", "mp4", outputPath},
	)
	if _, err := runProgram(ctx, "ffmpeg", arguments); err != nil {
		return Properties{}, err
	}
	return Probe(ctx, outputPath)
}

func buildVideoOptions(input stream) []string {
	mapOptions := []string{"-map", fmt.Sprintf("0:%d", input.Index)}
	isHDR := input.Transfer == "arib-std-b67" || input.Transfer == "smpte2084"
	if input.CodecName == "h264" && slices.Contains(copiedProfiles, input.Profile) && !isHDR && max(input.Width, input.Height) <= maxCopiedSide {
		// NAL unit type 6 (SEI) is where action cameras and camcorders store coordinates.
		return append(mapOptions, "-c:v", "copy", "-bsf:v", "filter_units=remove_types=6")
	}

	filter := scaleFilter
	if isHDR {
		filter += "," + toneMapFilter
	}
	return append(mapOptions,
		"-vf", filter+",format=yuv420p", "-fpsmax", "30",
		"-c:v", "libx264", "-preset", "veryfast", "-crf", "24", "-maxrate", "4M", "-bufsize", "8M", "-threads", "2",
	)
}

func buildAudioOptions(input *stream) []string {
	if input == nil {
		return nil
	}
	mapOptions := []string{"-map", fmt.Sprintf("0:%d", input.Index)}
	if input.CodecName == "aac" {
		return append(mapOptions, "-c:a", "copy")
	}
	return append(mapOptions, "-c:a", "aac", "-b:a", "128k", "-ac", "2")
}

// ExtractPoster returns a representative upright frame from the first second of the file at path, as JPEG.
func ExtractPoster(ctx context.Context, path string) ([]byte, error) {
	content, err := runProgram(ctx, "ffmpeg", slices.Concat(
		[]string{"-nostdin"}, inputOptions,
		[]string{"-i", path, "-vf", scaleFilter + ",thumbnail=24", "-frames:v", "1", "-q:v", "3", "-f", "mjpeg", "-"},
	))
	if err == nil && len(content) == 0 {
		return nil, ErrCorrupt
	}
	return content, err
}
