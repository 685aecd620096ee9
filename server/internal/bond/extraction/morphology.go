package extraction

import "slices"

// Three-tap filters at these distances and half resolution compose to windows of 14 and 38 pixels.
// A stroke narrower than the window counts as text.
var (
	narrowFilterDistances = []int{1, 2}
	wideFilterDistances   = []int{1, 3, 5}
)

// background holds two estimates at half resolution: a morphological closing, which erases dark text,
// and an opening, which erases light text.
type background struct {
	closing, opening raster
}

func (b background) getEstimates(x, y int) (light, dark int) {
	index := y/2*b.closing.width + x/2
	return int(b.closing.pixels[index]), int(b.opening.pixels[index])
}

func estimateBackground(maxima, minima raster, distances []int) background {
	return background{
		closing: applyFilter(applyFilter(maxima, distances, filterMaximum), distances, filterMinimum),
		opening: applyFilter(applyFilter(minima, distances, filterMinimum), distances, filterMaximum),
	}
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

// applyFilter runs a separable filter along the rows and then the columns.
// Rows wrap around, which affects only the margins.
func applyFilter(source raster, distances []int, filter func(output, previous, current, next []uint8)) raster {
	input, output := slices.Clone(source.pixels), make([]uint8, len(source.pixels))
	for _, stride := range []int{1, source.width} {
		for _, distance := range distances {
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
