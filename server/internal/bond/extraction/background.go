package extraction

const (
	// Contrast with the background, out of 255, that maps to white and to black.
	noiseContrast = 24
	inkContrast   = 170
	// A lower bound on the divisor of the contrast, which keeps sensor noise in dark areas from becoming ink.
	minContrastRange = 96

	tileSize = 16
	// Without text to decide it, a tile whose median is below maxDarkTileMedian is assumed to carry light text.
	maxDarkTileMedian = 80
	darkTileBias      = 6
	// Medians that differ by this much mark the edge of a banner or of the page.
	minEdgeContrast = 70
)

// tile summarises the surroundings of one square of the image.
type tile struct {
	median int
	// lightTextScore is positive where thin detail is lighter than the median.
	lightTextScore int
}

// removeBackground returns dark text on white, whatever the shadows, fills or colour scheme of source.
func removeBackground(source raster) raster {
	maxima, minima := poolExtremes(source)
	narrow := estimateBackground(maxima, minima, narrowFilterDistances)
	wide := estimateBackground(maxima, minima, wideFilterDistances)
	tiles := measureTiles(source, narrow)

	result := newRaster(source.width, source.height)
	for row := range tiles {
		for column := range tiles[row] {
			isLightText, isNearEdge := classifyTile(tiles, row, column)
			// The wide window keeps large, bold digits, but takes the margin of a banner for a stroke.
			estimates := wide
			if isNearEdge {
				estimates = narrow
			}
			for y := row * tileSize; y < min((row+1)*tileSize, source.height); y++ {
				for x := column * tileSize; x < min((column+1)*tileSize, source.width); x++ {
					light, dark := estimates.getEstimates(x, y)
					index := y*source.width + x
					result.pixels[index] = normalizePixel(int(source.pixels[index]), light, dark, isLightText)
				}
			}
		}
	}
	return result
}

func normalizePixel(pixel, light, dark int, isLightText bool) uint8 {
	difference, contrastRange := light-pixel, light
	if isLightText {
		difference, contrastRange = pixel-dark, white-dark
	}
	contrast := white * difference / max(contrastRange, minContrastRange)
	ink := white * (contrast - noiseContrast) / (inkContrast - noiseContrast)
	return uint8(white - min(white, max(0, ink)))
}

// measureTiles relies on text being sparse: it is the thin detail that departs from the local median.
func measureTiles(source raster, estimates background) [][]tile {
	var tiles [][]tile
	for top := 0; top < source.height; top += tileSize {
		var tileRow []tile
		for left := 0; left < source.width; left += tileSize {
			median := getLocalMedian(source, left+tileSize/2, top+tileSize/2)
			score := darkTileBias * (maxDarkTileMedian - median)
			for y := top; y < min(top+tileSize, source.height); y += 2 {
				for x := left; x < min(left+tileSize, source.width); x++ {
					pixel := int(source.pixels[y*source.width+x])
					light, dark := estimates.getEstimates(x, y)
					lightness, darkness := max(0, pixel-max(dark, median)), max(0, min(light, median)-pixel)
					score += lightness*lightness - darkness*darkness
				}
			}
			tileRow = append(tileRow, tile{median: median, lightTextScore: score})
		}
		tiles = append(tiles, tileRow)
	}
	return tiles
}

func classifyTile(tiles [][]tile, row, column int) (isLightText, isNearEdge bool) {
	score, minMedian, maxMedian := 0, white, 0
	for y := max(0, row-3); y <= min(len(tiles)-1, row+3); y++ {
		for _, neighbor := range tiles[y][max(0, column-5):min(len(tiles[y]), column+6)] {
			minMedian, maxMedian = min(minMedian, neighbor.median), max(maxMedian, neighbor.median)
			if isSameTextLine := y >= row-1 && y <= row+1; isSameTextLine {
				score += neighbor.lightTextScore
			}
		}
	}
	return score > 0, maxMedian-minMedian >= minEdgeContrast
}

func getLocalMedian(source raster, centerX, centerY int) int {
	const radiusX, radiusY, step = 72, 58, 9
	var histogram [white + 1]int
	sampleCount := 0
	for y := max(0, centerY-radiusY); y < min(source.height, centerY+radiusY); y += step {
		for x := max(0, centerX-radiusX); x < min(source.width, centerX+radiusX); x += step {
			histogram[source.pixels[y*source.width+x]]++
			sampleCount++
		}
	}
	median := 0
	for count := histogram[0]; 2*count < sampleCount; count += histogram[median] {
		median++
	}
	return median
}
