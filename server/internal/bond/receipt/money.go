package receipt

import (
	"regexp"
	"strconv"
	"strings"
)

const centsPerDollar = 100

// money is a number in a text that may be an amount.
type money struct {
	cents      int
	start, end int
	// isMarked reports a currency sign or cents, without which a number needs a label to be an amount.
	isMarked bool
}

var (
	moneyPattern = regexp.MustCompile(`((?:\baud? ?\$?|\ba\$|\$) ?|\bs)?` +
		`(\d{1,2}(?:(?: ?, ?|[. '])\d{3})\b|\d+)(?:[.,] ?(\d\d)\b|\.-)?( ?(?:aud|dollars)\b|\$)?`)
	// A number inside a date, a time, an identifier or a percentage, or one that counts something.
	nonMoneySuffixPattern = regexp.MustCompile(`^(?:[/:.,-]\d|\d|%| ?(?:x\b|weeks?\b|wks?\b|days?\b|months?\b)| \d{3}\b)`)
	rateSuffixPattern     = regexp.MustCompile(`^ ?(?:(?:per|a|each|every|/|p/?) ?(?:calendar )?(?:week|wk|w|fortnight|month|mth)\b|pcm\b|weekly\b)`)
	// OCR reads 0 as o and 1 as l or i.
	misreadDigitsPattern = regexp.MustCompile(`\$ ?[\dli][\doli,]*(?:\.[\do]{2})?\b|\b\d[\do,]{2,}\.[\do]{2}\b`)
	misreadDigitReplacer = strings.NewReplacer("o", "0", "l", "1", "i", "1")

	numberWordValues = map[string]int{
		"one": 1, "two": 2, "three": 3, "four": 4, "five": 5, "six": 6, "seven": 7, "eight": 8, "nine": 9, "ten": 10,
		"eleven": 11, "twelve": 12, "thirteen": 13, "fourteen": 14, "fifteen": 15, "sixteen": 16, "seventeen": 17,
		"eighteen": 18, "nineteen": 19, "twenty": 20, "thirty": 30, "forty": 40, "fifty": 50, "sixty": 60,
		"seventy": 70, "eighty": 80, "ninety": 90,
	}
	amountInWordsPattern = func() *regexp.Regexp {
		words := make([]string, 0, len(numberWordValues))
		for numberWord := range numberWordValues {
			words = append(words, numberWord)
		}
		unit := `(?:` + strings.Join(words, "|") + `)\b`
		return regexp.MustCompile(`\b(?:` + unit + `[ -]){1,2}(?:hundred|thousand)\b(?:,?[ -](?:and )?(?:` + unit + `|hundred\b)){0,5}(?: dollars)?(?: only)?`)
	}()
)

// normalizeAmounts rewrites amounts in words and misread digits as plain figures.
func normalizeAmounts(text string) string {
	text = misreadDigitsPattern.ReplaceAllStringFunc(text, misreadDigitReplacer.Replace)
	return amountInWordsPattern.ReplaceAllStringFunc(text, func(phrase string) string {
		thousands, remainder := 0, 0
		for _, numberWord := range wordPattern.FindAllString(phrase, -1) {
			switch numberWord {
			case "thousand":
				thousands, remainder = remainder, 0
			case "hundred":
				remainder *= 100
			default:
				remainder += numberWordValues[numberWord]
			}
		}
		return "$" + strconv.Itoa(thousands*1000+remainder)
	})
}

func findMoney(text string) []money {
	var amounts []money
	for _, match := range moneyPattern.FindAllStringSubmatchIndex(text, -1) {
		start, end := match[0], match[1]
		hasPrefix, hasCents, hasSuffix := match[2] >= 0 && text[match[2]] != 's', match[6] >= 0, match[8] >= 0
		digits := nonDigitPattern.ReplaceAllString(text[match[4]:match[5]], "")
		isMarked := hasPrefix || hasCents || hasSuffix
		isInsideToken := !hasPrefix && start > 0 && !strings.ContainsRune(" (:=@x-", rune(text[start-1]))
		isCount := nonMoneySuffixPattern.MatchString(text[end:]) && (!isMarked || text[end] != ' ')
		if isInsideToken || isCount || len(digits) > 5 || (!isMarked && (len(digits) < 3 || len(digits) > 4 || digits[0] == '0')) {
			continue
		}
		centDigits := "00"
		if hasCents {
			centDigits = text[match[6]:match[7]]
		}
		if cents, err := strconv.Atoi(digits + centDigits); err == nil {
			amounts = append(amounts, money{cents: cents, start: start, end: end, isMarked: isMarked})
		}
	}
	return amounts
}
