package scam

import (
	"encoding/json"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

type labelledMessage struct {
	Language              string `json:"language"`
	Text                  string `json:"text"`
	SenderRole            string `json:"sender_role"`
	IsInspectionConfirmed bool   `json:"inspection_confirmed"`
	ExpectedFlags         []Flag `json:"expected_flags"`
}

func (m labelledMessage) getActualFlags() []Flag {
	return Check(Message{Text: m.Text, IsSenderHost: m.SenderRole == "host", IsInspectionConfirmed: m.IsInspectionConfirmed}).Flags
}

func readCorpus(t testing.TB) []labelledMessage {
	t.Helper()
	paths, err := filepath.Glob("testdata/*.jsonl")
	require.NoError(t, err)
	var messages []labelledMessage
	for _, path := range paths {
		content, err := os.ReadFile(filepath.Clean(path))
		require.NoError(t, err)
		for line := range strings.Lines(string(content)) {
			var message labelledMessage
			require.NoError(t, json.Unmarshal([]byte(line), &message))
			messages = append(messages, message)
		}
	}
	require.NotEmpty(t, messages)
	return messages
}

func measureFlaggedRate(t *testing.T, isScam bool) float64 {
	t.Helper()
	messages := slices.DeleteFunc(readCorpus(t), func(message labelledMessage) bool { return (len(message.ExpectedFlags) > 0) != isScam })
	flaggedCount := 0
	for _, message := range messages {
		isFlagged := len(message.getActualFlags()) > 0
		if isFlagged {
			flaggedCount++
		}
		if isFlagged != isScam {
			t.Log("misclassified:", message.Text)
		}
	}
	return float64(flaggedCount) / float64(len(messages))
}

func TestAtLeast95PercentOfScamsAreFlagged(t *testing.T) {
	assert.GreaterOrEqual(t, measureFlaggedRate(t, true), 0.95)
}

func TestAtMost2PercentOfBenignMessagesAreFlagged(t *testing.T) {
	assert.LessOrEqual(t, measureFlaggedRate(t, false), 0.02)
}

func TestEachFlagIsDetectedInEachLanguage(t *testing.T) {
	detectedFlags := map[string][]Flag{}
	for _, message := range readCorpus(t) {
		if slices.Equal(message.ExpectedFlags, message.getActualFlags()) {
			detectedFlags[message.Language] = append(detectedFlags[message.Language], message.ExpectedFlags...)
		}
	}

	for _, language := range languages {
		assert.Subset(t, detectedFlags[language], allFlags, language)
	}
}

func BenchmarkCheckTypicalMessage(b *testing.B) {
	messages := readCorpus(b)
	for index := 0; b.Loop(); index++ {
		messages[index%len(messages)].getActualFlags()
	}
}

func BenchmarkCheckLongestMessage(b *testing.B) {
	const maxMessageLength = 2000
	for name, fragment := range map[string]string{
		"English":       "The room is sunny and quiet, and the bond is lodged after you sign (usually within ten days). ",
		"Chinese":       "房间采光很好，押金签约之后再交，看房是免费的。",
		"Vietnamese":    "Phòng rất sáng và yên tĩnh, ký hợp đồng xong mới đóng cọc. ",
		"RepeatedTerms": "rent now in china ",
		"Digits":        "1 . ",
	} {
		text := string([]rune(strings.Repeat(fragment, maxMessageLength))[:maxMessageLength])
		b.Run(name, func(b *testing.B) {
			for b.Loop() {
				checkHostMessage(text)
			}
		})
	}
}
