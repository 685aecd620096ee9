package extraction

const (
	// Contrast with the background, out of 255, that maps to white and to black.
	noiseContrast = 24
	inkContrast   = 170
	// A lower bound on the divisor of the contrast, which keeps sensor noise in dark areas from becoming ink.
	minContrastRange  = 96
	tileSize          = 16
	maxDarkTileMedian = 80
	darkTileBias      = 12
)

// Three-tap filters at these distances and half resolution compose to a 38-pixel window, which is
// wider than a pen stroke.
var filterDistances = []int{1, 3, 5}

// background holds two estimates at half resolution: a morphological closing, which erases dark text,
// and an opening, which erases light text.
type background struct {
	closing, opening raster
}

func (b background) getEstimates(x, y int) (light, dark int) {
	index := y/2*b.closing.width + x/2
	return int(b.closing.pixels[index]), int(b.opening.pixels[index])
}

// removeBackground returns dark text on white, whatever the shadows, fills or colour scheme of source.
func removeBackground(source raster) raster {
	maxima, minima := poolExtremes(source)
	estimates := background{
		closing: applyFilter(applyFilter(maxima, filterMaximum), filterMinimum),
		opening: applyFilter(applyFilter(minima, filterMinimum), filterMaximum),
	}
	polarity := findLightTextTiles(source, estimates)

	result := newRaster(source.width, source.height)
	for y := range source.height {
		for x := range source.width {
			pixel := int(source.pixels[y*source.width+x])
			light, dark := estimates.getEstimates(x, y)
			difference, contrastRange := light-pixel, light
			if polarity.pixels[y/tileSize*polarity.width+x/tileSize] == white {
				difference, contrastRange = pixel-dark, white-dark
			}
			contrast := white * difference / max(contrastRange, minContrastRange)
			ink := white * (contrast - noiseContrast) / (inkContrast - noiseContrast)
			result.pixels[y*source.width+x] = uint8(white - min(white, max(0, ink)))
		}
	}
	return result
}

// findLightTextTiles returns one pixel for each tile, white where the text is lighter than its
// background. Text is sparse, so it is the thin detail that departs from the local median.
func findLightTextTiles(source raster, estimates background) raster {
	tiles := newRaster((source.width+tileSize-1)/tileSize, (source.height+tileSize-1)/tileSize)
	scores := make([]int, len(tiles.pixels))
	for tileIndex := range scores {
		left, top := tileIndex%tiles.width*tileSize, tileIndex/tiles.width*tileSize
		median := getLocalMedian(source, left+tileSize/2, top+tileSize/2)
		// Without text to decide it, a dark tile is assumed to carry light text.
		scores[tileIndex] = darkTileBias * (maxDarkTileMedian - median)
		for y := top; y < min(top+tileSize, source.height); y += 2 {
			for x := left; x < min(left+tileSize, source.width); x++ {
				pixel := int(source.pixels[y*source.width+x])
				light, dark := estimates.getEstimates(x, y)
				lightness, darkness := max(0, pixel-max(dark, median)), max(0, min(light, median)-pixel)
				scores[tileIndex] += lightness*lightness - darkness*darkness
			}
		}
	}
	for tileIndex := range scores {
		column, row := tileIndex%tiles.width, tileIndex/tiles.width
		score := 0
		for y := max(0, row-1); y <= min(tiles.height-1, row+1); y++ {
			for x := max(0, column-5); x <= min(tiles.width-1, column+5); x++ {
				score += scores[y*tiles.width+x]
			}
		}
		if score > 0 {
			tiles.pixels[tileIndex] = white
		}
	}
	return tiles
}

func getLocalMedian(source raster, centerX, centerY int) int {
	const radius, step = 48, 7
	var histogram [white + 1]int
	sampleCount := 0
	for y := max(0, centerY-radius); y < min(source.height, centerY+radius); y += step {
		for x := max(0, centerX-radius); x < min(source.width, centerX+radius); x += step {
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

// poolExtremes returns the maximum and the minimum of each 2×2 block.
func poolExtremes(source raster) (maxima, minima raster) {
	width, height := (source.width+1)/2, (source.height+1)/2
	maxima, minima = newRaster(width, height), newRaster(width, height)
	for y := range height {
		upper, lower := source.pixels[2*y*source.width:], source.pixels[min(2*y+1, source.height-1)*source.width:]
		for x := range width {
			left, right := 2*x, min(2*x+1, source.width-1)
			maxima.pixels[y*width+x] = max(upper[left], upper[right], lower[left], lower[right])
			minima.pixels[y*width+x] = min(upper[left], upper[right], lower[left], lower[right])
		}
	}
	return maxima, minima
}

// applyFilter runs a separable filter along the rows and then the columns, reusing the pixels of source.
// Rows wrap around, which affects only the margins.
func applyFilter(source raster, filter func(output, previous, current, next []uint8)) raster {
	input, output := source.pixels, make([]uint8, len(source.pixels))
	for _, stride := range []int{1, source.width} {
		for _, distance := range filterDistances {
			offset := stride * distance
			if 2*offset >= len(input) {
				continue
			}
			copy(output, input)
			filter(output[offset:len(input)-offset], input, input[offset:], input[2*offset:])
			input, output = output, input
		}
	}
	return raster{width: source.width, height: source.height, pixels: input}
}

func filterMaximum(output, previous, current, next []uint8) {
	for index := range output {
		output[index] = max(previous[index], current[index], next[index])
	}
}

func filterMinimum(output, previous, current, next []uint8) {
	for index := range output {
		output[index] = min(previous[index], current[index], next[index])
	}
}
