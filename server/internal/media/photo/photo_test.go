package photo_test

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/draw"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"verandah/server/internal/media/photo"
	"verandah/server/test/mediafixture"
)

const maxSide = 1600

func tryEncode(t *testing.T, content []byte) (photo.Variants, error) {
	return photo.Encode(t.Context(), bytes.NewReader(content), maxSide)
}

func encodeContent(t *testing.T, content []byte) photo.Variants {
	variants, err := tryEncode(t, content)
	require.NoError(t, err)
	return variants
}

func getSize(t *testing.T, content []byte) image.Point {
	return mediafixture.DecodeJPEG(t, content).Bounds().Size()
}

func getLuminance(source image.Image, x, y int) uint8 {
	return color.GrayModel.Convert(source.At(x, y)).(color.Gray).Y
}

func newPNGChunk(chunkType string, data []byte) []byte {
	body := append([]byte(chunkType), data...)
	chunk := append(binary.BigEndian.AppendUint32(nil, uint32(len(data))), body...)
	return binary.BigEndian.AppendUint32(chunk, crc32.ChecksumIEEE(body))
}

func getHashDistance(t *testing.T, first, second image.Image) (distance int) {
	firstHash := encodeContent(t, mediafixture.EncodeJPEG(t, first)).PerceptualHash
	secondHash := encodeContent(t, mediafixture.EncodeJPEG(t, second)).PerceptualHash
	require.Len(t, firstHash, 256)
	for index := range firstHash {
		if firstHash[index] != secondHash[index] {
			distance++
		}
	}
	return distance
}

func TestLargeImageIsResizedForEachVariant(t *testing.T) {
	variants := encodeContent(t, mediafixture.NewJPEG(t, 2000, 1000))

	assert.Equal(t, image.Pt(1600, 800), getSize(t, variants.Full))
	assert.Equal(t, image.Pt(960, 480), getSize(t, variants.Card))
}

func TestSmallImageIsNotEnlarged(t *testing.T) {
	assert.Equal(t, image.Pt(300, 200), getSize(t, encodeContent(t, mediafixture.NewJPEG(t, 300, 200)).Full))
}

func TestNarrowImageKeepsOnePixel(t *testing.T) {
	assert.Equal(t, 1, getSize(t, encodeContent(t, mediafixture.NewJPEG(t, 4000, 1)).Full).Y)
}

func TestOrientation6IsRotatedClockwise(t *testing.T) {
	leftHalfWhite := image.NewGray(image.Rect(0, 0, 200, 100))
	draw.Draw(leftHalfWhite, image.Rect(0, 0, 100, 100), image.White, image.Point{}, draw.Src)

	actual := mediafixture.DecodeJPEG(t, encodeContent(t, mediafixture.AddEXIF(mediafixture.EncodeJPEG(t, leftHalfWhite), 6)).Full)

	assert.Equal(t, image.Pt(100, 200), actual.Bounds().Size())
	assert.Greater(t, getLuminance(actual, 50, 50), getLuminance(actual, 50, 150))
}

func TestGPSIsRemoved(t *testing.T) {
	variants := encodeContent(t, mediafixture.AddEXIF(mediafixture.NewJPEG(t, 200, 100), 1))

	assert.NotContains(t, string(variants.Full)+string(variants.Card), mediafixture.GPSMarker)
}

func TestMalformedEXIFIsIgnored(t *testing.T) {
	content := mediafixture.AddEXIFSegment(mediafixture.NewJPEG(t, 200, 100), []byte("malformed"))

	assert.Equal(t, image.Pt(200, 100), getSize(t, encodeContent(t, content).Full))
}

func TestTransparencyBecomesWhite(t *testing.T) {
	transparent := mediafixture.EncodePNG(t, image.NewNRGBA(image.Rect(0, 0, 40, 40)))

	actual := mediafixture.DecodeJPEG(t, encodeContent(t, transparent).Full)

	assert.EqualValues(t, 255, getLuminance(actual, 20, 20))
}

func TestTruncatedImageIsCorrupt(t *testing.T) {
	content := mediafixture.NewJPEG(t, 400, 400)

	_, err := tryEncode(t, content[:len(content)/2])

	assert.ErrorIs(t, err, photo.ErrCorrupt)
}

// The PNG signature and the IHDR chunk occupy bytes 0–7 and 8–32.
func TestPixelLimitIsCheckedBeforeDecoding(t *testing.T) {
	content := mediafixture.EncodePNG(t, mediafixture.NewImage(8, 8, 1))
	header := slices.Concat(binary.BigEndian.AppendUint32(nil, 10_000), binary.BigEndian.AppendUint32(nil, 5_001), content[24:29])

	_, err := tryEncode(t, slices.Concat(content[:8], newPNGChunk("IHDR", header), content[33:]))

	assert.ErrorIs(t, err, photo.ErrTooManyPixels)
}

func TestAnimationIsRejected(t *testing.T) {
	content := mediafixture.EncodePNG(t, mediafixture.NewImage(8, 8, 1))
	animationControl := newPNGChunk("acTL", []byte{0, 0, 0, 2, 0, 0, 0, 0})

	_, err := tryEncode(t, slices.Concat(content[:33], animationControl, content[33:]))

	assert.ErrorIs(t, err, photo.ErrAnimated)
}

func TestResizedCopyHasSimilarHash(t *testing.T) {
	assert.Less(t, getHashDistance(t, mediafixture.NewImage(1200, 800, 1), mediafixture.NewImage(600, 400, 1)), 32)
}

func TestDifferentImageHasDistantHash(t *testing.T) {
	assert.Greater(t, getHashDistance(t, mediafixture.NewImage(600, 400, 1), mediafixture.NewImage(600, 400, 2)), 80)
}
