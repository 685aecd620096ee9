// Package extraction reads the text of a PDF or an image with Poppler and Tesseract.
package extraction

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"iter"
	"os"
	"os/exec"

	"github.com/gabriel-vasile/mimetype"
)

// Limits of one document.
const (
	MaxFileBytes  = 15 << 20
	maxPixelCount = 50_000_000
	// A PDF can inflate to any amount of text; ten dense pages are about 100 KB.
	maxTextBytes = 256 << 10
)

// Errors that the content of a document causes. A retry gives the same error.
var (
	ErrEncrypted = errors.New("document is encrypted")
	ErrCorrupt   = errors.New("document is corrupt or is not a PDF, JPEG, PNG or WebP file")
	ErrTooLarge  = errors.New("document exceeds MaxFileBytes or maxPixelCount")
)

// Pass is the outcome of one attempt to read a document.
type Pass struct {
	// Text keeps the page layout: two or more spaces separate columns.
	Text string
	// IsReliable reports that another pass is unlikely to read anything differently.
	IsReliable bool
	// IsTextLayer reports text that a PDF contains as characters. It lacks whatever is in an image, such as a logo.
	IsTextLayer bool
}

// ExtractPasses yields passes over content, cheapest first. A pass is computed only when the caller
// asks for it, and the sequence ends at the first error.
func ExtractPasses(ctx context.Context, content []byte) iter.Seq2[Pass, error] {
	return func(yield func(Pass, error) bool) {
		yieldPass := func(pass Pass) bool { return yield(pass, nil) }
		var err error
		switch {
		case len(content) > MaxFileBytes:
			err = ErrTooLarge
		case isPDF(content):
			err = extractPDF(ctx, content, yieldPass)
		default:
			err = extractImage(ctx, content, yieldPass)
		}
		if err != nil {
			yield(Pass{}, err)
		}
	}
}

func isPDF(content []byte) bool {
	return mimetype.Detect(content).Is("application/pdf")
}

func extractImage(ctx context.Context, content []byte, yield func(Pass) bool) error {
	grayImage, err := decodeGrayImage(content)
	if err != nil {
		return err
	}
	return recognizePages(ctx, []*page{newPage(grayImage)}, yield)
}

// runCommand returns the standard output of a program that reads input from its standard input.
func runCommand(ctx context.Context, input []byte, program string, arguments ...string) ([]byte, error) {
	command := exec.CommandContext(ctx, program, arguments...)
	command.Stdin = bytes.NewReader(input)
	// OpenMP threads make Tesseract slower when several jobs share the processor.
	command.Env = append(os.Environ(), "OMP_THREAD_LIMIT=1")
	output, err := command.Output()
	if ctx.Err() != nil {
		return nil, fmt.Errorf("run %s: %w", program, ctx.Err())
	}
	if err != nil {
		return nil, fmt.Errorf("run %s: %w", program, err)
	}
	return output, nil
}
