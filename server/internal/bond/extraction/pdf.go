package extraction

import (
	"bytes"
	"context"
	"errors"
	"os/exec"
	"strconv"
	"strings"

	"verandah/server/internal/media/pdf"
)

const (
	// A page with fewer words is a scan, perhaps with a scanner's stamp in its text layer.
	minTextLayerWordCount = 15
	// The longer side of a rendered page in pixels: about 190 dpi for A4.
	renderedPageSize = "2200"
)

func extractPDF(ctx context.Context, content []byte, yield func(Pass) bool) error {
	pageTexts, err := extractTextLayer(ctx, content)
	if err != nil {
		return err
	}
	textLayer := Pass{Text: strings.Join(pageTexts, "\n"), IsReliable: true, IsTextLayer: true}
	for _, pageText := range pageTexts {
		if len(strings.Fields(pageText)) < minTextLayerWordCount {
			textLayer.IsReliable = false
		}
	}
	if len(textLayer.Text) > maxTextBytes {
		return ErrTooLarge
	}
	if strings.TrimSpace(textLayer.Text) != "" && !yield(textLayer) {
		return nil
	}

	pages := make([]*page, len(pageTexts))
	for index := range pages {
		if pages[index], err = renderPage(ctx, content, index+1); err != nil {
			return err
		}
	}
	return recognizePages(ctx, pages, yield)
}

// extractTextLayer returns the text of each page. It reads one page past the limit to detect an excess.
func extractTextLayer(ctx context.Context, content []byte) ([]string, error) {
	output, err := runCommand(ctx, content, "pdftotext", "-layout", "-l", strconv.Itoa(pdf.MaxPageCount+1), "-", "-")
	if err != nil {
		return nil, classifyPopplerError(err)
	}
	// A form feed ends each page.
	pageTexts := strings.Split(strings.TrimSuffix(string(output), "\f"), "\f")
	if len(pageTexts) > pdf.MaxPageCount {
		return nil, pdf.ErrTooManyPages
	}
	return pageTexts, nil
}

func renderPage(ctx context.Context, content []byte, pageNumber int) (*page, error) {
	output, err := runCommand(ctx, content, "pdftoppm", "-f", strconv.Itoa(pageNumber), "-singlefile",
		"-scale-to", renderedPageSize, "-gray", "-jpeg", "-jpegopt", "quality=95", "-")
	if err != nil {
		return nil, classifyPopplerError(err)
	}
	grayImage, err := decodeGrayImage(output)
	if err != nil {
		return nil, err
	}
	return newPage(grayImage), nil
}

// classifyPopplerError separates faults of the document from faults of the host, such as a missing program.
func classifyPopplerError(err error) error {
	exitError, isExitError := errors.AsType[*exec.ExitError](err)
	switch {
	case !isExitError:
		return err
	case bytes.Contains(exitError.Stderr, []byte("Incorrect password")):
		return ErrEncrypted
	default:
		return ErrCorrupt
	}
}
