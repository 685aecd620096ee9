package translation

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func translatePhrase(t *testing.T, text, sourceLanguage, targetLanguage string) string {
	t.Helper()
	actual, err := NewPhraseTable().Translate(t.Context(), text, sourceLanguage, targetLanguage)
	require.NoError(t, err, text)
	return actual
}

func TestVietnameseGreetingTranslatesToEnglish(t *testing.T) {
	assert.Equal(t, "Hello", translatePhrase(t, "Xin chào", "vi", "en"))
}

func TestPhraseMatchesAsPeopleTypeIt(t *testing.T) {
	for _, text := range []string{"  XIN   CHÀO!! ", "xin chao", "Xin cha\u0300o", "Xin chào ạ", "Xin chào 👋", "สวัสดีครับ", "你好！"} {
		assert.Equal(t, "Hello", translatePhrase(t, text, "vi", "en"), text)
	}
}

func TestPhraseMatchesInLanguageOtherThanHint(t *testing.T) {
	assert.Equal(t, "房租多少钱？", translatePhrase(t, "how much is the rent", "vi", "zh"))
}

func TestTextInTargetLanguageIsUnchanged(t *testing.T) {
	assert.Equal(t, "thanks!", translatePhrase(t, "thanks!", "vi", "en"))
}

func TestEmojiIsUnchanged(t *testing.T) {
	assert.Equal(t, "👍❤️", translatePhrase(t, "👍❤️", "vi", "en"))
}

func TestQuestionMarkSeparatesQuestionFromStatement(t *testing.T) {
	assert.Equal(t, "Is the bathroom shared?", translatePhrase(t, "O banheiro é compartilhado?", "pt", "en"))
	assert.Equal(t, "The bathroom is shared.", translatePhrase(t, "O banheiro é compartilhado", "pt", "en"))
}

func TestPhraseInsideLongerMessageIsUnavailable(t *testing.T) {
	_, err := NewPhraseTable().Translate(t.Context(), "Hello, pay $500", "en", "vi")

	assert.ErrorIs(t, err, ErrUnavailable)
}

func TestEachWordingTranslatesToItsOwnPhrase(t *testing.T) {
	phrases, err := readPhrases()
	require.NoError(t, err)

	for _, phrase := range phrases {
		for _, language := range languages[1:] {
			for _, wording := range phrase[language] {
				assert.Equal(t, phrase["en"][0], translatePhrase(t, wording, language, "en"), wording)
			}
		}
	}
}
