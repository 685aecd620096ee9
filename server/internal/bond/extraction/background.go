package extraction

import "slices"

const (
	// Contrast with the background, out of 255, that maps to white and to black.
	noiseContrast = 24
	inkContrast   = 170
)

// Three-tap filters at these distances compose to a 35-pixel window, which is wider than a pen stroke.
var filterDistances = []int{1, 3, 9, 4}

// removeBackground returns dark text on white, whatever the shadows, fills or colour scheme of source.
// A morphological closing estimates the background of dark text and an opening that of light text.
// Text is sparse, so the estimate nearer to the local mean is the true background.
func removeBackground(source raster) raster {
	closing := applyFilter(applyFilter(source, filterMaximum), filterMinimum)
	opening := applyFilter(applyFilter(source, filterMinimum), filterMaximum)
	localMean := applyFilter(applyFilter(source, filterMean), filterMean)

	result := newRaster(source.width, source.height)
	for index, pixel := range source.pixels {
		light, dark, mean := int(closing.pixels[index]), int(opening.pixels[index]), int(localMean.pixels[index])
		// The lower bounds of the divisors keep sensor noise in dark areas from becoming ink.
		contrast := white * (light - int(pixel)) / max(light, 96)
		if isLightOnDark := 3*(mean-dark) < 2*(light-mean); isLightOnDark {
			contrast = white * (int(pixel) - dark) / max(white-dark, 96)
		}
		ink := white * (contrast - noiseContrast) / (inkContrast - noiseContrast)
		result.pixels[index] = uint8(white - min(white, max(0, ink)))
	}
	return result
}

// applyFilter runs a separable filter along the rows and then the columns. Rows wrap around, which
// affects only the margins.
func applyFilter(source raster, filter func(output, previous, current, next []uint8)) raster {
	input, output := slices.Clone(source.pixels), make([]uint8, len(source.pixels))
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
		output[index] = uint8(max(uint(previous[index]), uint(current[index]), uint(next[index])))
	}
}

func filterMinimum(output, previous, current, next []uint8) {
	for index := range output {
		output[index] = uint8(min(uint(previous[index]), uint(current[index]), uint(next[index])))
	}
}

func filterMean(output, previous, current, next []uint8) {
	for index := range output {
		output[index] = uint8((uint(previous[index]) + uint(current[index]) + uint(next[index]) + 1) / 3)
	}
}
