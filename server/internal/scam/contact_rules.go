package scam

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
)

const (
	minPhoneDigitCount = 8
	maxPhoneDigitCount = 15
)

var (
	digitGroupsPattern = regexp.MustCompile(`[+$]?\(?o?\d(?:[ .\-_()*/]{0,3}[\do]){7,}`)
	datePattern        = regexp.MustCompile(`\b(?:\d{1,2}[./-]\d{1,2}[./-](?:2[05]\d\d|[237]\d)|20\d\d[./-]\d{1,2}[./-]\d{1,2})\b|^\d{1,2}[./:]\d\d ?- ?\d{1,2}[./:]\d\d$|^\d{3,4} ?- ?\d{3,4}$`)
	handlePattern      = regexp.MustCompile(`(?:^|[^a-z0-9])@[a-z][a-z0-9_.]{3,}`)
)

// movesOffPlatform reports whether the sender gives or asks for contact details,
// or proposes continuing outside the app.
func movesOffPlatform(parsed *document) bool {
	if hasPhoneNumber(parsed) || hasSpelledPhoneNumber(parsed.matches) || hasEmailAddress(parsed.revealedText) {
		return true
	}
	if strings.Contains(parsed.text, "@") && handlePattern.MatchString(parsed.text) {
		return true
	}
	if parsed.matches.affirms(channel) && strings.Contains(parsed.text, "_") && !strings.Contains(parsed.text, "/") {
		// Beside a channel, an underscore marks a handle.
		return true
	}
	return slices.ContainsFunc(parsed.statements, func(sentence span) bool {
		if sentence.has(unrelated) {
			return false
		}
		proposesChannel := sentence.affirms(messenger) || sentence.affirms(channel) && sentence.affirms(contactVerb)
		return sentence.affirms(contactRequest) || proposesChannel && !sentence.has(channelTopic) || hasChannelHandle(parsed, sentence)
	})
}

// hasChannelHandle recognises a channel followed by a word that mixes letters and digits: "WeChat: room88".
func hasChannelHandle(parsed *document, sentence span) bool {
	return slices.ContainsFunc(sentence, func(current match) bool {
		if !current.isAffirmed(channel) || current.end == len(parsed.symbols) || !isLatinLetter(parsed.symbols[current.end].base) {
			return false
		}
		for _, next := range parsed.symbols[current.end+1:] {
			if next.isWordStart {
				return false
			}
			if isDigit(next.base) {
				return true
			}
		}
		return false
	})
}

func hasPhoneNumber(parsed *document) bool {
	numericRuns := findNumericRuns(parsed.text)
	if numericRuns == "" {
		return false
	}
	mentionsContact := parsed.matches.has(channel | contactVerb | contactRequest)
	hasReferenceLabel := parsed.matches.has(referenceLabel | account)
	return slices.ContainsFunc(digitGroupsPattern.FindAllString(numericRuns, -1), func(candidate string) bool {
		candidate = strings.ReplaceAll(strings.TrimSuffix(candidate, " o"), "o", "0")
		digitCount := countDigits(candidate)
		if digitCount < minPhoneDigitCount || candidate[0] == '$' || datePattern.MatchString(candidate) {
			return false
		}
		isAustralianMobile := digitCount == 10 && strings.HasPrefix(candidate, "04")
		if candidate[0] == '+' || isAustralianMobile {
			return true
		}
		// 1300 and 1800 numbers belong to organisations, such as the bond authorities.
		isServiceNumber := digitCount == 10 && (strings.HasPrefix(candidate, "1300") || strings.HasPrefix(candidate, "1800"))
		isAmount := strings.HasSuffix(candidate, ".000") || strings.HasSuffix(candidate, "00000")
		// Without a trunk prefix or a mention of contact, spaced groups are more often prices.
		isDialable := strings.ContainsAny(candidate[:1], "0(") || strings.HasPrefix(candidate, "61") || mentionsContact ||
			digitCount >= 10 && !strings.Contains(candidate, " ")
		isLaughter := strings.Trim(candidate, candidate[:1]+" ") == "" // Thai writes laughter as "555".
		return isDialable && digitCount <= maxPhoneDigitCount && !hasReferenceLabel && !isServiceNumber && !isAmount && !isLaughter
	})
}

// findNumericRuns returns the parts of text with enough digits for a phone number,
// one per line, so that the slower pattern scans only those. "o" may stand for zero.
func findNumericRuns(text string) string {
	const minDigitCount = 6
	var runs strings.Builder
	for run := range strings.FieldsFuncSeq(text, func(character rune) bool { return unicode.IsLetter(character) && character != 'o' }) {
		if countDigits(run) >= minDigitCount {
			runs.WriteString(run + "\n")
		}
	}
	return runs.String()
}

// hasSpelledPhoneNumber recognises "zero four nine one five seven", with or without numerals between the words.
func hasSpelledPhoneNumber(matches span) bool {
	const minWordCount, maxGap = 5, 2
	wordCount, previousEnd := 0, 0
	for _, current := range matches {
		if !current.is(digit) {
			continue
		}
		if current.start-previousEnd > maxGap {
			wordCount = 0
		}
		wordCount++
		previousEnd = current.end
		if wordCount > minWordCount {
			return true
		}
	}
	return false
}

func countDigits(text string) int {
	digitCount := 0
	for _, character := range text {
		if isDigit(character) {
			digitCount++
		}
	}
	return digitCount
}
