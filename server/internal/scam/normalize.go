package scam

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// replacements folds look-alike letters and spelling variants that Unicode normalisation keeps apart.
var replacements = createReplacements(
	"аa вb еe ёe кk мm нh оo рp сc тt уy хx іi јj ѕs ԁd ԝw", // Cyrillic
	"αa βb εe ιi κk νv οo ρp τt υu χx",                      // Greek
	"đd ðd ıi łl øo ɑa ɡg",
	"ँं ीि ूु ईइ ऊउ ॉा", // Devanagari vowel length and nasal marks vary between typists.
	"。. ।. ॥. 、, ’' ‘' `' ʼ' –- —- ‐-",
	"錢钱 轉转 帳账 賬账 匯汇 訂订 國国 號号 電电 話话 聯联 寶宝 幣币 禮礼 們们 請请 現现 鑰钥 東东 費费 後后 騙骗 別别 郵邮 機机 約约 簽签 繫系 銀银 戶户",
)

func createReplacements(groups ...string) map[rune]rune {
	result := map[rune]rune{}
	for pair := range strings.FieldsSeq(strings.Join(groups, " ")) {
		characters := []rune(pair)
		result[characters[0]] = characters[1]
	}
	return result
}

// normalizeText lowercases text, removes invisible characters and folds compatibility
// forms, look-alike letters and every script's digits. It keeps accents.
func normalizeText(text string) string {
	return strings.Map(normalizeCharacter, norm.NFKC.String(strings.ToValidUTF8(text, " ")))
}

func normalizeCharacter(character rune) rune {
	const devanagariNukta = '\u093c'
	if !isCommonHanOrHangul(character) {
		character = unicode.ToLower(character)
	}
	if character < unicode.MaxASCII && character != '`' {
		return character
	}
	if replacement, isReplaced := replacements[character]; isReplaced {
		return replacement
	}
	switch {
	case isCommonHanOrHangul(character):
		return character
	case character == devanagariNukta, unicode.In(character, unicode.Cf, unicode.Me, unicode.Variation_Selector):
		return -1
	case unicode.IsDigit(character):
		return convertDigit(character)
	}
	return character
}

// convertDigit relies on Unicode encoding decimal digits in runs of ten that start at zero.
func convertDigit(character rune) rune {
	runStart := character
	for unicode.IsDigit(runStart - 1) {
		runStart--
	}
	return '0' + (character-runStart)%10
}

// removeAccent returns the base letter of an accented Latin letter.
func removeAccent(character rune) rune {
	if character < unicode.MaxASCII || isCommonHanOrHangul(character) || !unicode.Is(unicode.Latin, character) {
		return character
	}
	if decomposition := norm.NFD.PropertiesString(string(character)).Decomposition(); len(decomposition) > 0 && decomposition[0] < unicode.MaxASCII {
		return rune(decomposition[0])
	}
	return character
}

// isUnspaced reports whether terms in the character's script match without word boundaries.
// Korean is included because it attaches particles and its spacing varies.
func isUnspaced(character rune) bool {
	return isCommonHanOrHangul(character) || character >= '\u0e00' && unicode.In(character, unicode.Han, unicode.Hangul, unicode.Thai)
}

// isCommonHanOrHangul covers the two main blocks, whose letters need no Unicode table lookup.
func isCommonHanOrHangul(character rune) bool {
	return character >= '\u4e00' && character <= '\u9fff' || character >= '\uac00' && character <= '\ud7a3'
}

func isDigit(character rune) bool {
	return character >= '0' && character <= '9'
}

func isLatinLetter(character rune) bool {
	return character >= 'a' && character <= 'z'
}

func isWordCharacter(character rune) bool {
	if character < unicode.MaxASCII {
		return isLatinLetter(character) || isDigit(character)
	}
	return isCommonHanOrHangul(character) || unicode.IsLetter(character) || unicode.IsMark(character)
}
