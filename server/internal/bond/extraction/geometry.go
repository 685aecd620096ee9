package extraction

import (
	"image"
	"math"
	"slices"
)

const (
	inkThreshold = 150
	// Thin rules are fainter than text.
	ruleThreshold = 205
	// Bounds of the longer side of a glyph, in pixels.
	minGlyphSize = 7
	maxGlyphSize = 120
)

// component is a connected group of ink pixels.
type component struct {
	bounds  image.Rectangle
	indexes []int
}

func (c component) getSize() int {
	return max(c.bounds.Dx(), c.bounds.Dy())
}

func (c component) hasGlyphProportions() bool {
	return 4*min(c.bounds.Dx(), c.bounds.Dy()) >= c.getSize()
}

func findComponents(source raster, threshold uint8) []component {
	var components []component
	isVisited := make([]bool, len(source.pixels))
	width := source.width
	neighborOffsets := []int{-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1}
	for startIndex, pixel := range source.pixels {
		if pixel >= threshold || isVisited[startIndex] {
			continue
		}
		isVisited[startIndex] = true
		current := component{indexes: []int{startIndex}}
		for position := 0; position < len(current.indexes); position++ {
			index := current.indexes[position]
			x, y := index%width, index/width
			current.bounds = current.bounds.Union(image.Rect(x, y, x+1, y+1))
			for _, offset := range neighborOffsets {
				neighbor := index + offset
				if neighbor >= 0 && neighbor < len(isVisited) && !isVisited[neighbor] && source.pixels[neighbor] < threshold {
					isVisited[neighbor] = true
					current.indexes = append(current.indexes, neighbor)
				}
			}
		}
		components = append(components, current)
	}
	return components
}

// selectGlyphs returns the components with the size and proportions of a character, smallest first.
func selectGlyphs(components []component) []component {
	var glyphs []component
	for _, candidate := range components {
		size := candidate.getSize()
		if size >= minGlyphSize && size <= maxGlyphSize && candidate.hasGlyphProportions() {
			glyphs = append(glyphs, candidate)
		}
	}
	slices.SortFunc(glyphs, func(a, b component) int { return a.getSize() - b.getSize() })
	return glyphs
}

// findTextAngle returns the direction of the text lines in radians, from -45° to 135°: the direction
// along which the glyph centres project into the fewest rows.
func findTextAngle(source raster, glyphs []component, glyphSize int) float64 {
	maxDistance, rowHeight := source.width+source.height, max(2, glyphSize/4)
	rowCounts := make([]int, 2*maxDistance/rowHeight+2)
	bestAngle, bestScore := 0.0, 0
	for degrees := -45.0; degrees < 135; degrees += 0.25 {
		angle := degrees * math.Pi / 180
		sin, cos := math.Sincos(angle)
		clear(rowCounts)
		for _, glyph := range glyphs {
			center := glyph.bounds.Min.Add(glyph.bounds.Max).Div(2)
			rowCounts[(maxDistance+int(float64(center.Y)*cos-float64(center.X)*sin))/rowHeight]++
		}
		score := 0
		for index := range len(rowCounts) - 1 {
			glyphCount := rowCounts[index] + rowCounts[index+1]
			score += glyphCount * glyphCount
		}
		// An upright page wins a near tie, because any rotation blurs the glyphs.
		if degrees == 0 {
			score += score / 20
		}
		if score > bestScore {
			bestAngle, bestScore = angle, score
		}
	}
	return bestAngle
}

// eraseRules removes table borders, ruled lines and page edges from an upright image in place, and
// keeps the strokes of characters that touch them.
func eraseRules(target raster, glyphSize int) {
	var ruleIndexes []int
	minRuleLength := 3 * glyphSize
	for _, candidate := range findComponents(target, ruleThreshold) {
		isLargeGlyph := candidate.hasGlyphProportions() && candidate.getSize() < 8*glyphSize
		if candidate.getSize() < minRuleLength || isLargeGlyph {
			continue
		}
		for _, index := range candidate.indexes {
			for _, strides := range [][2]int{{1, target.width}, {target.width, 1}} {
				along, across := strides[0], strides[1]
				isThin := measureRun(target, index, across, 0, glyphSize) <= glyphSize/2
				if isThin && measureRun(target, index, along, across, minRuleLength) >= minRuleLength {
					ruleIndexes = append(ruleIndexes, index)
				}
			}
		}
	}
	for _, index := range ruleIndexes {
		target.pixels[index] = white
	}
}

// measureRun counts the consecutive ink pixels through index at the given stride, up to maxLength.
// Ink that is tolerance indexes to either side also counts, which follows a slightly slanted rule.
func measureRun(source raster, index, stride, tolerance, maxLength int) int {
	length := 1
	for _, step := range []int{-stride, stride} {
		for next := index + step; length < maxLength && next >= tolerance && next+tolerance < len(source.pixels); next += step {
			if min(source.pixels[next-tolerance], source.pixels[next], source.pixels[next+tolerance]) >= ruleThreshold {
				break
			}
			length++
		}
	}
	return length
}
