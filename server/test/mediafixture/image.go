// Package mediafixture generates image and video files for tests.
package mediafixture

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"image/png"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
)

// GPSMarker is the text that AddEXIF stores in the GPS directory.
const GPSMarker = "33.9173S151.2313E"

// NewImage returns an 8×8 grid of colours determined by seed.
func NewImage(width, height int, seed uint64) *image.RGBA {
	const gridSize = 8
	random := rand.New(rand.NewPCG(seed, 0))
	canvas := image.NewRGBA(image.Rect(0, 0, width, height))
	for row := range gridSize {
		for column := range gridSize {
			cell := image.Rect(column*width/gridSize, row*height/gridSize, (column+1)*width/gridSize, (row+1)*height/gridSize)
			fill := color.RGBA{R: uint8(random.Uint32()), G: uint8(random.Uint32()), B: uint8(random.Uint32()), A: 255}
			draw.Draw(canvas, cell, image.NewUniform(fill), image.Point{}, draw.Src)
		}
	}
	return canvas
}

// NewJPEG returns a JPEG file that differs on each call.
func NewJPEG(t testing.TB, width, height int) []byte {
	return EncodeJPEG(t, NewImage(width, height, rand.Uint64()))
}

func EncodeJPEG(t testing.TB, source image.Image) []byte {
	var content bytes.Buffer
	require.NoError(t, jpeg.Encode(&content, source, nil))
	return content.Bytes()
}

func EncodePNG(t testing.TB, source image.Image) []byte {
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, source))
	return content.Bytes()
}

func DecodeJPEG(t testing.TB, content []byte) image.Image {
	decoded, err := jpeg.Decode(bytes.NewReader(content))
	require.NoError(t, err)
	return decoded
}

// AddEXIF inserts an EXIF segment with orientation and a GPS directory into a JPEG file.
func AddEXIF(content []byte, orientation byte) []byte {
	tiff := []byte{
		'M', 'M', 0, 42, 0, 0, 0, 8,
		0, 2, // main directory
		0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, // Orientation
		0x88, 0x25, 0, 4, 0, 0, 0, 1, 0, 0, 0, 38, // GPS directory offset
		0, 0, 0, 0,
		0, 1, // GPS directory
		0, 0x1c, 0, 7, 0, 0, 0, byte(len(GPSMarker)), 0, 0, 0, 56, // GPSAreaInformation
		0, 0, 0, 0,
	}
	return AddEXIFSegment(content, append(tiff, GPSMarker...))
}

// AddEXIFSegment inserts tiff as the EXIF segment of a JPEG file.
func AddEXIFSegment(content, tiff []byte) []byte {
	payload := append([]byte("Exif\x00\x00"), tiff...)
	header := binary.BigEndian.AppendUint16([]byte{0xff, 0xe1}, uint16(len(payload)+2))
	return slices.Concat(content[:2], header, payload, content[2:])
}

// NewHEIC returns the start of a HEIC file.
func NewHEIC() []byte {
	return append([]byte("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"), make([]byte, 64)...)
}
