package scam

import (
	"slices"
	"strings"
)

// minCollapsedLength keeps short words apart that differ by a doubled letter: "see" and "se".
const minCollapsedLength = 5

var substitutionDecoders = []*strings.Replacer{
	strings.NewReplacer("0", "o", "1", "i", "3", "e", "4", "a", "5", "s", "7", "t", "@", "a", "$", "s", "!", "i"),
	strings.NewReplacer("0", "o", "1", "l", "3", "e", "4", "a", "5", "s", "7", "t", "@", "a", "$", "s", "!", "l"),
}

// spellingIndex maps misspelled and obfuscated Latin words to the words of the terms.
type spellingIndex struct {
	knownWords       map[string]bool
	wordsByCollapsed map[string]string
	wordsByDeletion  map[string]string
}

func newSpellingIndex() spellingIndex {
	return spellingIndex{map[string]bool{}, map[string]string{}, map[string]string{}}
}

func (s spellingIndex) addWord(word string, toleratesTypo bool) {
	s.knownWords[word] = true
	if collapsed := collapseRepeats(word); s.wordsByCollapsed[collapsed] == "" {
		s.wordsByCollapsed[collapsed] = word
	}
	if toleratesTypo {
		for _, variant := range listDeletions(word) {
			s.wordsByDeletion[variant] = word
		}
	}
}

func (s spellingIndex) correctWord(characters []rune) []rune {
	const minLength, maxLength = 3, 24
	isNotASCII := func(character rune) bool { return character > 'z' }
	if len(characters) < minLength || len(characters) > maxLength || slices.ContainsFunc(characters, isNotASCII) {
		return characters
	}
	word := string(characters)
	if s.knownWords[word] {
		return characters
	}
	candidates := []string{word}
	if strings.ContainsAny(word, "013457@$!") {
		if isDigit(characters[0]) && (isDigit(characters[1]) || len(characters) < minCollapsedLength) {
			return characters
		}
		candidates = []string{substitutionDecoders[0].Replace(word), substitutionDecoders[1].Replace(word)}
	}
	for _, candidate := range candidates {
		if corrected := s.findWord(candidate); corrected != "" {
			return []rune(corrected)
		}
	}
	return characters
}

func (s spellingIndex) findWord(word string) string {
	if s.knownWords[word] {
		return word
	}
	collapsed := collapseRepeats(word)
	if known := s.wordsByCollapsed[collapsed]; known != "" && (len(collapsed) >= minCollapsedLength || len(word) > len(collapsed)+1) {
		return known
	}
	// Two words that share a one-letter deletion differ by about one typing error.
	for _, variant := range listDeletions(word) {
		if known := s.wordsByDeletion[variant]; known != "" {
			return known
		}
	}
	return ""
}

// listDeletions returns word and each form of it without one letter other than the first.
func listDeletions(word string) []string {
	const minLength = 6
	if len(word) < minLength {
		return nil
	}
	variants := append(make([]string, 0, len(word)), word)
	for index := 1; index < len(word); index++ {
		variants = append(variants, word[:index]+word[index+1:])
	}
	return variants
}

func collapseRepeats(word string) string {
	return string(slices.Compact([]byte(word)))
}
