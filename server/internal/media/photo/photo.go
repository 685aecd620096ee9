// Package photo decodes untrusted images and re-encodes them as upright sRGB JPEG files without metadata.
package photo

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	"io"

	"github.com/kovidgoyal/imaging"
	"github.com/kovidgoyal/imaging/prism/meta"
	"github.com/kovidgoyal/imaging/prism/meta/autometa"
	"github.com/kovidgoyal/imaging/prism/meta/icc"
	"golang.org/x/sync/semaphore"
)

const (
	// MaxPixelCount is the largest accepted input resolution.
	MaxPixelCount = 50_000_000
	// CardSide is the longest side of the card variant, in pixels.
	CardSide = 960

	jpegQuality = 85
	// Small images are charged this many pixels, which limits concurrent decodes to 6.
	minPixelWeight = 8_000_000
)

// The reasons for refusing an image.
var (
	ErrCorrupt       = errors.New("image cannot be decoded")
	ErrAnimated      = errors.New("image has animation frames")
	ErrTooManyPixels = fmt.Errorf("image exceeds MaxPixelCount %d", MaxPixelCount)
)

// Variants holds the results of re-encoding one image.
type Variants struct {
	Full           []byte
	Card           []byte
	PerceptualHash string
}

// Concurrent calls decode at most MaxPixelCount pixels in total, because one image of that size takes over 400 MB.
var pixelSemaphore = semaphore.NewWeighted(MaxPixelCount)

// Encode returns the variants of source, whose full variant is at most maxSide pixels on each side.
func Encode(ctx context.Context, source io.Reader, maxSide int) (variants Variants, err error) {
	// The metadata and colour profile parsers can panic on malformed input.
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("%w: %v", ErrCorrupt, recovered)
		}
	}()

	metadata, source, err := autometa.Load(source)
	if err != nil || metadata == nil {
		return Variants{}, errors.Join(ErrCorrupt, err)
	}
	if metadata.HasFrames {
		return Variants{}, ErrAnimated
	}
	pixelCount := uint64(metadata.PixelWidth) * uint64(metadata.PixelHeight)
	if pixelCount > MaxPixelCount {
		return Variants{}, ErrTooManyPixels
	}

	weight := int64(max(pixelCount, minPixelWeight))
	if err := pixelSemaphore.Acquire(ctx, weight); err != nil {
		return Variants{}, err
	}
	defer pixelSemaphore.Release(weight)

	full, err := decodeImage(source, metadata, maxSide)
	if err != nil {
		return Variants{}, errors.Join(ErrCorrupt, err)
	}
	return encodeVariants(full)
}

func decodeImage(source io.Reader, metadata *meta.Data, maxSide int) (image.Image, error) {
	// A malformed EXIF block or colour profile does not make the pixels unusable.
	_, exifErr := metadata.Exif()
	profile, profileErr := metadata.ICCProfile()

	// Colour conversion dominates the time, so RGB images are converted after the resize.
	// Resizing changes grey and CMYK pixels to RGB, so those are converted by the decoder.
	hasRGBProfile := profileErr == nil && profile != nil && profile.Header.DataColorSpace == icc.ColorSpaceRGB
	colorSpace := imaging.SRGB_COLORSPACE
	if hasRGBProfile || profileErr != nil {
		colorSpace = imaging.NO_CHANGE_OF_COLORSPACE
	}

	decoded, err := imaging.Decode(source,
		// The default backends pass undecodable input to ImageMagick.
		imaging.Backends(imaging.GO_IMAGE),
		imaging.AutoOrientation(exifErr == nil),
		imaging.ColorSpace(colorSpace),
		imaging.Background(color.White),
	)
	if err != nil {
		return nil, err
	}
	if decoded.Bounds().Empty() {
		return nil, errors.New("image has no pixels")
	}
	resized := fitImage(decoded, maxSide)
	if hasRGBProfile {
		return imaging.ConvertToSRGB(profile, imaging.Relative, true, resized)
	}
	return resized, nil
}

func fitImage(source image.Image, maxSide int) image.Image {
	return imaging.Fit(source, maxSide, maxSide, imaging.CatmullRom)
}

func encodeVariants(full image.Image) (Variants, error) {
	card := fitImage(full, CardSide)
	fullContent, fullErr := encodeJPEG(full)
	cardContent, cardErr := encodeJPEG(card)
	hash, hashErr := computePerceptualHash(card)
	return Variants{Full: fullContent, Card: cardContent, PerceptualHash: hash}, errors.Join(fullErr, cardErr, hashErr)
}

func encodeJPEG(source image.Image) ([]byte, error) {
	// image/jpeg has a fast path for RGBA. The pixels are opaque, so NRGBA has the same layout.
	pixels := imaging.AsNRGBA(source)
	opaque := &image.RGBA{Pix: pixels.Pix, Stride: pixels.Stride, Rect: pixels.Rect}

	var content bytes.Buffer
	err := jpeg.Encode(&content, opaque, &jpeg.Options{Quality: jpegQuality})
	return content.Bytes(), err
}
