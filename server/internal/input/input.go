// Package input normalises text as people type and paste it.
package input

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

// IsStorable reports whether PostgreSQL accepts text: valid UTF-8 without NUL.
func IsStorable(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}

// TrimText removes leading and trailing spaces and invisible characters.
func TrimText(text string) string {
	return strings.TrimFunc(text, isBlank)
}

// CleanLine trims text and replaces each run of spaces, line breaks and control characters with one space.
// It removes bidirectional overrides and keeps the joiners that Indic scripts and emoji need.
func CleanLine(text string) string {
	words := strings.FieldsFunc(text, func(character rune) bool {
		return unicode.IsSpace(character) || unicode.IsControl(character)
	})
	return TrimText(strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Bidi_Control, character) {
			return -1
		}
		return character
	}, strings.Join(words, " ")))
}

// CompactToASCIIDigits removes spaces, dashes and invisible characters, and converts full-width characters
// and every script's digits to ASCII.
func CompactToASCIIDigits(text string) string {
	return strings.Map(func(character rune) rune {
		switch {
		case isBlank(character) || unicode.Is(unicode.Dash, character):
			return -1
		case unicode.IsDigit(character):
			return '0' + getDigitValue(character)
		default:
			return character
		}
	}, norm.NFKC.String(text))
}

// getDigitValue relies on Unicode encoding each script's digits consecutively from zero.
func getDigitValue(digit rune) rune {
	first := digit
	for unicode.IsDigit(first - 1) {
		first--
	}
	return (digit - first) % 10
}

func isBlank(character rune) bool {
	return unicode.IsSpace(character) || unicode.In(character, unicode.Cf, unicode.Other_Default_Ignorable_Code_Point)
}
