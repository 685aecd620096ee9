package extraction

import (
	"bytes"
	"fmt"
	"image"
	"image/draw"
	_ "image/jpeg" // Registers the decoder.
	_ "image/png"  // Registers the decoder.
	"math"

	_ "golang.org/x/image/webp" // Registers the decoder.
)

const (
	white = 255
	// Larger images are reduced: a full A4 page is still legible at this pixel count.
	maxWorkingPixelCount = 6_000_000
)

// raster is a grayscale image whose rows are contiguous.
type raster struct {
	width, height int
	pixels        []uint8
}

func newRaster(width, height int) raster {
	return raster{width: width, height: height, pixels: make([]uint8, width*height)}
}

// decodeGrayImage ignores EXIF orientation, which is often absent or wrong for a page on a table.
// The orientation is derived from the text instead.
func decodeGrayImage(content []byte) (raster, error) {
	config, _, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil || config.Width == 0 || config.Height == 0 {
		return raster{}, ErrCorrupt
	}
	if config.Width*config.Height > maxPixelCount {
		return raster{}, ErrTooLarge
	}
	decoded, _, err := image.Decode(bytes.NewReader(content))
	if err != nil {
		return raster{}, ErrCorrupt
	}

	bounds := decoded.Bounds()
	gray := newRaster(bounds.Dx(), bounds.Dy())
	if photo, isYCbCr := decoded.(*image.YCbCr); isYCbCr {
		for y := range gray.height {
			copy(gray.pixels[y*gray.width:(y+1)*gray.width], photo.Y[y*photo.YStride:])
		}
	} else {
		flattened := image.NewRGBA(bounds)
		draw.Draw(flattened, bounds, image.White, image.Point{}, draw.Src)
		draw.Draw(flattened, bounds, decoded, bounds.Min, draw.Over)
		for index := range gray.pixels {
			rgb := flattened.Pix[index*4:]
			gray.pixels[index] = uint8((77*int(rgb[0]) + 150*int(rgb[1]) + 29*int(rgb[2])) >> 8)
		}
	}
	for len(gray.pixels) > maxWorkingPixelCount {
		scale := max(0.5, 0.99*math.Sqrt(maxWorkingPixelCount/float64(len(gray.pixels))))
		gray = gray.transform(0, scale)
	}
	return gray, nil
}

// transform rotates the direction angle (radians) onto the x axis and scales, with bilinear
// interpolation. The result contains the whole source, on white.
func (source raster) transform(angle, scale float64) raster {
	sin, cos := math.Sincos(angle)
	width, height := float64(source.width), float64(source.height)
	result := newRaster(
		max(1, int(scale*(width*math.Abs(cos)+height*math.Abs(sin)))),
		max(1, int(scale*(width*math.Abs(sin)+height*math.Abs(cos)))),
	)
	sin, cos = sin/scale, cos/scale
	for y := range result.height {
		offsetY := float64(y) - float64(result.height-1)/2
		for x := range result.width {
			offsetX := float64(x) - float64(result.width-1)/2
			result.pixels[y*result.width+x] = source.interpolate(
				(width-1)/2+offsetX*cos-offsetY*sin, (height-1)/2+offsetX*sin+offsetY*cos)
		}
	}
	return result
}

func (source raster) interpolate(x, y float64) uint8 {
	left, top := int(x), int(y)
	if x < 0 || y < 0 || left+1 >= source.width || top+1 >= source.height {
		return white
	}
	weightX, weightY := x-float64(left), y-float64(top)
	pixels := source.pixels[top*source.width+left:]
	upper := float64(pixels[0])*(1-weightX) + float64(pixels[1])*weightX
	lower := float64(pixels[source.width])*(1-weightX) + float64(pixels[source.width+1])*weightX
	return uint8(upper*(1-weightY) + lower*weightY + 0.5)
}

func (source raster) crop(bounds image.Rectangle) raster {
	bounds = bounds.Intersect(image.Rect(0, 0, source.width, source.height))
	result := newRaster(bounds.Dx(), bounds.Dy())
	for y := range result.height {
		copy(result.pixels[y*result.width:(y+1)*result.width], source.pixels[(bounds.Min.Y+y)*source.width+bounds.Min.X:])
	}
	return result
}

// encodePGM uses the one format that Tesseract reads and that costs nothing to write.
func (source raster) encodePGM() []byte {
	return append(fmt.Appendf(nil, "P5\n%d %d\n255\n", source.width, source.height), source.pixels...)
}
