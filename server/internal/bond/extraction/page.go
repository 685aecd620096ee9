package extraction

import (
	"context"
	"image"
	"math"
	"strings"
)

const (
	minGlyphCount = 10
	// Tesseract's page segmentation modes.
	segmentAutomatically = "1"
	segmentAsBlock       = "6"
	segmentAsSparseText  = "11"
	// Mean word confidence, out of 100, below which the page may be upside down or on its side.
	minUprightConfidence = 60
	maxScaledPixelCount  = 9_000_000
)

// strategy is one way to read a page. Each fails on different inputs, so a later one often recovers
// what an earlier one missed.
type strategy struct {
	// glyphSize is the median glyph size in pixels that the page is scaled to.
	glyphSize        int
	segmentationMode string
	usesOriginal     bool
}

var strategies = []strategy{
	{glyphSize: 21, segmentationMode: segmentAsBlock},
	{glyphSize: 28, segmentationMode: segmentAsSparseText},
	{glyphSize: 24, segmentationMode: segmentAutomatically, usesOriginal: true},
}

// page is one image with the measurements that straighten it.
type page struct {
	original  raster
	cleaned   raster
	glyphSize int
	textAngle float64
	// isOriented is set once recognition has settled which way up the text is.
	isOriented bool
}

func newPage(original raster) *page {
	cleaned := removeBackground(original)
	glyphs := selectGlyphs(findComponents(cleaned, inkThreshold))
	if len(glyphs) < minGlyphCount {
		return &page{}
	}
	glyphSize := glyphs[len(glyphs)/2].getSize()
	var textBounds image.Rectangle
	for _, glyph := range glyphs {
		textBounds = textBounds.Union(glyph.bounds)
	}
	textBounds = textBounds.Inset(-3 * glyphSize)
	return &page{
		original:  original.crop(textBounds),
		cleaned:   cleaned.crop(textBounds),
		glyphSize: glyphSize,
		textAngle: findTextAngle(cleaned, glyphs, glyphSize),
	}
}

func recognizePages(ctx context.Context, pages []*page, yield func(Pass) bool) error {
	for _, currentStrategy := range strategies {
		var text strings.Builder
		isReliable := true
		for _, currentPage := range pages {
			if isBlank := currentPage.glyphSize == 0; isBlank {
				continue
			}
			words, err := currentPage.recognize(ctx, currentStrategy)
			if err != nil {
				return err
			}
			text.WriteString(formatLayout(words))
			isReliable = isReliable && areWordsReliable(words)
		}
		if !yield(Pass{Text: text.String(), IsReliable: isReliable}) {
			break
		}
	}
	return nil
}

// recognize reads the page. The first call tries quarter turns until the words are legible.
func (p *page) recognize(ctx context.Context, currentStrategy strategy) ([]word, error) {
	var bestWords []word
	initialAngle := p.textAngle
	for _, quarterTurnCount := range []float64{0, 2, 1, 3} {
		angle := initialAngle + quarterTurnCount*math.Pi/2
		words, err := recognizeWords(ctx, p.straighten(angle, currentStrategy), currentStrategy.segmentationMode)
		if err != nil {
			return nil, err
		}
		if bestWords == nil || getMeanConfidence(words) > getMeanConfidence(bestWords) {
			bestWords, p.textAngle = words, angle
		}
		if p.isOriented || getMeanConfidence(words) >= minUprightConfidence {
			break
		}
	}
	p.isOriented = true
	return bestWords, nil
}

func (p *page) straighten(angle float64, currentStrategy strategy) raster {
	sin, cos := math.Sincos(angle)
	width, height := float64(p.cleaned.width), float64(p.cleaned.height)
	rotatedPixelCount := width*height + (width*width+height*height)*math.Abs(sin*cos)
	scale := min(float64(currentStrategy.glyphSize)/float64(p.glyphSize), math.Sqrt(maxScaledPixelCount/rotatedPixelCount))
	if currentStrategy.usesOriginal {
		return p.original.transform(angle, scale)
	}
	straightened := p.cleaned.transform(angle, scale)
	eraseRules(straightened, currentStrategy.glyphSize)
	return straightened
}
