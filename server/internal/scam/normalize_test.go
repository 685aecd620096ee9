package scam

import (
	"strings"
	"testing"
	"unicode"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
)

func TestNormalizeTextConvertsDigitsOfEveryScript(t *testing.T) {
	assert.Equal(t, "09 09 09 09 09 4", normalizeText("०९ ๐๙ ٠٩ ０９ 𝟘𝟡 4️⃣"))
}

func TestTermFileWithUnknownConceptIsRejected(t *testing.T) {
	assert.ErrorContains(t, newLexicon().addTermFile("monee: bond", englishIndex), `unknown concept "monee"`)
}

func TestAlternativesExpandToEveryCombination(t *testing.T) {
	assert.ElementsMatch(t, []string{"a c", "b c", "a ", "b "}, expandAlternatives("(a|b) (c|)"))
}

func FuzzNormalizeText(f *testing.F) {
	for _, seed := range []string{bondRequest, "请先转押金", "đặt cọc trước", "पैसे मत भेजो", "โอนก่อน", "입금 전에", "d3p\u200b0sit\xff", "a[.]b:/@ $1"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		actual := normalizeText(text)

		assert.True(t, utf8.ValidString(actual))
		assert.False(t, strings.ContainsFunc(actual, func(character rune) bool { return unicode.Is(unicode.Cf, character) }))
		assert.NotNil(t, checkHostMessage(text))
	})
}
