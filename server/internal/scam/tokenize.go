package scam

import (
	"strings"
	"unicode"
)

// symbol is one letter or digit of the text. Spaces and punctuation become its properties.
type symbol struct {
	base, accented   rune
	clause, sentence int32
	isWordStart      bool
	isUnspaced       bool
	hasCurrencySign  bool
}

// splitSymbols converts normalised text to symbols. correctWord may replace each word.
func splitSymbols(text string, correctWord func([]rune) []rune) []symbol {
	characters := []rune(strings.ReplaceAll(text, "'", ""))
	symbols := make([]symbol, 0, len(characters))
	var clause, sentence int32
	for index := 0; index < len(characters); {
		end := findWordEnd(characters, index)
		if end == index {
			switch {
			case endsSentence(characters, index):
				sentence++
				clause++
			case endsClause(characters, index):
				clause++
			}
			index++
			continue
		}
		isUnspacedWord := isUnspaced(characters[index])
		hasCurrencySign := getCharacter(characters, index-1) == '$' || strings.ContainsRune("$불刀", getCharacter(characters, end))
		for offset, character := range correctWord(characters[index:end]) {
			if character > unicode.MaxLatin1 && unicode.Is(unicode.Inherited, character) {
				continue
			}
			symbols = append(symbols, symbol{
				base: removeAccent(character), accented: character,
				isWordStart: offset == 0, isUnspaced: isUnspacedWord,
				clause: clause, sentence: sentence, hasCurrencySign: hasCurrencySign,
			})
		}
		index = end
	}
	return symbols
}

// findWordEnd returns start if no word begins there. A change of script ends a word,
// and a symbol between Latin letters belongs to it: "wh@tsapp".
func findWordEnd(characters []rune, start int) int {
	isUnspacedWord := isUnspaced(characters[start])
	isDevanagariWord := isDevanagari(characters[start])
	end := start
	for ; end < len(characters); end++ {
		character := characters[end]
		if isWordCharacter(character) && isUnspaced(character) == isUnspacedWord && isDevanagari(character) == isDevanagariWord {
			continue
		}
		isSubstitute := end > start && strings.ContainsRune("@$!*", character) &&
			isLatinLetter(characters[end-1]) && isLatinLetter(getCharacter(characters, end+1))
		if !isSubstitute {
			break
		}
	}
	return end
}

func endsSentence(characters []rune, index int) bool {
	switch characters[index] {
	case '!', '?', '\n':
		return true
	case '.':
		return !isInsideNumber(characters, index) && !isInsideSpelledWord(characters, index)
	}
	return false
}

func endsClause(characters []rune, index int) bool {
	previous, next := getCharacter(characters, index-1), getCharacter(characters, index+1)
	switch characters[index] {
	case ',', ';':
		return !isInsideNumber(characters, index)
	case '-':
		return previous == ' ' && next == ' '
	case ' ':
		// Thai separates clauses, not words, with spaces.
		return isThai(previous) && isThai(next)
	}
	return false
}

func isInsideNumber(characters []rune, index int) bool {
	return isDigit(getCharacter(characters, index-1)) && isDigit(getCharacter(characters, index+1))
}

// isInsideSpelledWord recognises the full stops of "d.e.p.o.s.i.t" and "e.g".
func isInsideSpelledWord(characters []rune, index int) bool {
	return isWordCharacter(getCharacter(characters, index-1)) && !isWordCharacter(getCharacter(characters, index-2)) &&
		isWordCharacter(getCharacter(characters, index+1))
}

func getCharacter(characters []rune, index int) rune {
	if index < 0 || index >= len(characters) {
		return ' '
	}
	return characters[index]
}

func isThai(character rune) bool {
	return character >= '\u0e00' && character <= '\u0e7f'
}

func isDevanagari(character rune) bool {
	return character >= '\u0900' && character <= '\u097f'
}
