package auth

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"verandah/server/internal/apperror"
)

func TestTypedPhoneIsNormalizedToE164(t *testing.T) {
	for typedPhone, expected := range map[string]string{
		"0491 570 110":                "+61491570110",
		"491570110":                   "+61491570110",
		"+61 0491 570 110":            "+61491570110",
		"+61 (0)491-570-110":          "+61491570110",
		"61491570110":                 "+61491570110",
		"0061491570110":               "+61491570110",
		"\u202a+61 491 570 110\u202c": "+61491570110",
		"＋６１４９１５７０１１０":                "+61491570110",
		"०४९१ ५७० ११०":                "+61491570110",
		"๐๔๙๑๕๗๐๑๑๐":                  "+61491570110",
		"+1 201 555 0123":             "+12015550123",
		"0011 1 201 555 0123":         "+12015550123",
		"+52 1 55 1234 5678":          "+525512345678",
	} {
		actual, err := NormalizePhone(typedPhone)

		assert.NoError(t, err, typedPhone)
		assert.Equal(t, expected, actual, typedPhone)
	}
}

func TestInvalidPhoneIsRejected(t *testing.T) {
	for _, typedPhone := range []string{"", "491 570", "0491 570 110 ext 2", "0491 JRZ 110", "+999 1234567", "+"} {
		_, err := NormalizePhone(typedPhone)

		assert.True(t, apperror.HasCode(err, apperror.PhoneInvalid), typedPhone)
	}
}

func TestPhoneThatIsNotAMobileIsRejected(t *testing.T) {
	for _, typedPhone := range []string{"02 5550 1234", "1800 160 401", "+881 6 1234 5678"} {
		_, err := NormalizePhone(typedPhone)

		assert.True(t, apperror.HasCode(err, apperror.PhoneNotMobile), typedPhone)
	}
}
