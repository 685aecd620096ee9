package auth

import (
	"regexp"
	"strings"

	"github.com/nyaruka/phonenumbers"

	"verandah/server/internal/apperror"
	"verandah/server/internal/input"
)

var (
	phonePunctuation = strings.NewReplacer("(", "", ")", "", ".", "", "/", "")
	phoneDigits      = regexp.MustCompile(`^\+?\d+$`)
	// internationalPrefix is Australia's 0011 or the common 00.
	internationalPrefix = regexp.MustCompile(`^(0011|00)`)
	// legacyMexicanMobile has the 1 that Mexico dropped in 2019 and that contact lists still hold.
	legacyMexicanMobile = regexp.MustCompile(`^\+521(\d{10})$`)
)

// NormalizePhone returns a typed mobile number in E.164 form. A number without a country code is Australian.
func NormalizePhone(typedPhone string) (string, error) {
	invalidError := apperror.PhoneInvalid.Errorf("phone is not a valid number").WithField("phone")

	digits := phonePunctuation.Replace(input.CompactToASCIIDigits(typedPhone))
	if !phoneDigits.MatchString(digits) {
		return "", invalidError
	}
	digits = internationalPrefix.ReplaceAllString(digits, "+")
	digits = legacyMexicanMobile.ReplaceAllString(digits, "+52$1")

	number, err := phonenumbers.Parse(digits, "AU")
	if err != nil || !phonenumbers.IsValidNumber(number) {
		return "", invalidError
	}
	numberType := phonenumbers.GetNumberType(number)
	isMobile := numberType == phonenumbers.MOBILE || numberType == phonenumbers.FIXED_LINE_OR_MOBILE
	if !isMobile || phonenumbers.GetRegionCodeForNumber(number) == phonenumbers.REGION_CODE_FOR_NON_GEO_ENTITY {
		return "", apperror.PhoneNotMobile.Errorf("phone is not a mobile number").WithField("phone")
	}
	return phonenumbers.Format(number, phonenumbers.E164), nil
}
