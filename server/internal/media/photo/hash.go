package photo

import (
	"fmt"
	"image"
	"strings"

	"github.com/corona10/goimagehash"
)

// A 16×16 hash has 256 bits; the usual 64 bits collide among 100,000 photos.
const hashSide = 16

// computePerceptualHash returns 256 binary digits, the text form of PostgreSQL's bit(256).
func computePerceptualHash(source image.Image) (string, error) {
	hash, err := goimagehash.ExtPerceptionHash(source, hashSide, hashSide)
	if err != nil {
		return "", fmt.Errorf("compute perceptual hash: %w", err)
	}
	var digits strings.Builder
	for _, word := range hash.GetHash() {
		fmt.Fprintf(&digits, "%064b", word)
	}
	return digits.String(), nil
}
