package translation

import (
	"context"
	"embed"
	"encoding/csv"
	"fmt"
	"io/fs"
	"regexp"
	"strings"
	"sync"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

//go:embed phrases/*.csv
var phraseFiles embed.FS

// politeParticlePattern matches sentence-final Thai and Vietnamese particles that do not change the meaning.
var politeParticlePattern = regexp.MustCompile(`(?:(?:นะ)?(?:ครับ|ค่ะ|คะ)| ạ)[\s.!?]*$`)

// phrase maps a language to its wordings. The first is the output; all are recognised.
type phrase map[string][]string

type phraseEntry struct {
	phrase     phrase
	language   string
	isQuestion bool
}

type phraseTable struct {
	entriesByKey map[string][]phraseEntry
}

var loadPhraseTable = sync.OnceValue(func() *phraseTable {
	phrases, err := readPhrases()
	if err != nil {
		panic(fmt.Sprintf("embedded phrase files are invalid: %v", err))
	}
	table := &phraseTable{entriesByKey: map[string][]phraseEntry{}}
	for _, phrase := range phrases {
		table.addPhrase(phrase)
	}
	return table
})

// NewPhraseTable returns a Translator for the bundled sentences. It matches the
// whole message in any language, ignoring case, spacing and punctuation.
func NewPhraseTable() Translator {
	return loadPhraseTable()
}

func (t *phraseTable) Translate(_ context.Context, text, sourceLanguage, targetLanguage string) (string, error) {
	key := createPhraseKey(text)
	if key == "" {
		// Emoji and punctuation read the same in every language.
		return text, nil
	}
	entry, isFound := selectEntry(t.entriesByKey[key], sourceLanguage, hasQuestionMark(text))
	if !isFound || len(entry.phrase[targetLanguage]) == 0 {
		return "", errUnsupported
	}
	if entry.language == targetLanguage {
		return text, nil
	}
	return entry.phrase[targetLanguage][0], nil
}

// selectEntry resolves a wording that several entries share. The question mark
// ranks first, since some languages word a question and its answer identically.
func selectEntry(entries []phraseEntry, sourceLanguage string, isQuestion bool) (selected phraseEntry, isFound bool) {
	bestScore := -1
	for _, entry := range entries {
		if isQuestion && !entry.isQuestion {
			continue
		}
		score := 0
		if entry.isQuestion == isQuestion {
			score += 4
		}
		switch entry.language {
		case sourceLanguage:
			score += 2
		case "en":
			score++
		}
		if score > bestScore {
			selected, bestScore = entry, score
		}
	}
	return selected, bestScore >= 0
}

func (t *phraseTable) addPhrase(phrase phrase) {
	for _, language := range languages {
		entry := phraseEntry{phrase: phrase, language: language, isQuestion: hasQuestionMark(phrase["en"][0])}
		for _, wording := range phrase[language] {
			key := createPhraseKey(wording)
			t.entriesByKey[key] = append(t.entriesByKey[key], entry)
			// Accents are removed from the table only: text typed with other accents is a different word.
			if unaccentedKey := removeAccents(key); unaccentedKey != key {
				t.entriesByKey[unaccentedKey] = append(t.entriesByKey[unaccentedKey], entry)
			}
		}
	}
}

// languages is the column order of the phrase files, after the key column.
var languages = []string{"en", "zh", "hi", "ne", "es", "vi", "ko", "pt", "th", "id"}

func readPhrases() ([]phrase, error) {
	paths, err := fs.Glob(phraseFiles, "phrases/*.csv")
	if err != nil {
		return nil, err
	}
	var phrases []phrase
	for _, path := range paths {
		content, err := phraseFiles.ReadFile(path)
		if err != nil {
			return nil, err
		}
		reader := csv.NewReader(strings.NewReader(string(content)))
		reader.Comma = '|'
		reader.FieldsPerRecord = len(languages) + 1
		rows, err := reader.ReadAll()
		if err != nil {
			return nil, fmt.Errorf("parse %s: %w", path, err)
		}
		for _, row := range rows[1:] {
			wordings := phrase{}
			for index, language := range languages {
				wordings[language] = strings.Split(row[index+1], ";")
			}
			phrases = append(phrases, wordings)
		}
	}
	return phrases, nil
}

func createPhraseKey(text string) string {
	text = politeParticlePattern.ReplaceAllStringFunc(strings.ToLower(norm.NFKC.String(text)), func(particle string) string {
		if particle == text {
			return particle
		}
		return ""
	})
	return strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.L, unicode.N, unicode.Mn, unicode.Mc) && !unicode.Is(unicode.Variation_Selector, character) {
			return character
		}
		return -1
	}, text)
}

func removeAccents(key string) string {
	return norm.NFC.String(strings.Map(func(character rune) rune {
		switch {
		case character >= '\u0300' && character <= '\u036f':
			return -1
		case character == 'đ':
			return 'd'
		}
		return character
	}, norm.NFD.String(key)))
}

func hasQuestionMark(text string) bool {
	return strings.ContainsAny(text, "?？¿")
}
