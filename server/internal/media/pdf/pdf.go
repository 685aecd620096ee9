// Package pdf inspects untrusted PDF files with Poppler.
package pdf

import (
	"context"
	"errors"
	"fmt"
	"os/exec"
	"regexp"
	"strconv"
	"time"
)

// MaxPageCount is the largest number of pages in a receipt.
const MaxPageCount = 10

const inspectionTimeout = 10 * time.Second

// ErrTooManyPages refuses a document with more than MaxPageCount pages.
var ErrTooManyPages = fmt.Errorf("document exceeds MaxPageCount %d", MaxPageCount)

// pageCountPattern matches the last such line, because the document's own title and author precede it.
var pageCountPattern = regexp.MustCompile(`(?sm).*^Pages: +(\d+)$`)

// CheckPageCount returns ErrTooManyPages if the file at path is too long. It accepts a corrupt or encrypted
// file, whose receipt check names that cause.
func CheckPageCount(ctx context.Context, path string) error {
	ctx, cancel := context.WithTimeout(ctx, inspectionTimeout)
	defer cancel()
	output, err := exec.CommandContext(ctx, "pdfinfo", path).Output()
	if _, isUnreadable := errors.AsType[*exec.ExitError](err); isUnreadable {
		return nil
	}
	if err != nil {
		return fmt.Errorf("run pdfinfo: %w", err)
	}
	match := pageCountPattern.FindSubmatch(output)
	if match == nil {
		return errors.New("pdfinfo printed no page count")
	}
	pageCount, err := strconv.Atoi(string(match[1]))
	if err == nil && pageCount > MaxPageCount {
		return ErrTooManyPages
	}
	return err
}
