package verification

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
)

func TestTypedFormsOfAnAddressAreEqual(t *testing.T) {
	for _, typedEmail := range []string{
		" O'Neil@Student.UNSW.edu.au ",
		"o’neil@student. unsw. edu. au",
		"o'neil＠student。unsw。edu。au",
		"\u200bo'neil@student.unsw.edu.au.\n",
		"<mailto:o'neil@student.unsw.edu.au>",
		"o'neil+rooms@student.unsw.edu.au",
	} {
		actual, err := normalizeStudentEmail(typedEmail)

		require.NoError(t, err, typedEmail)
		assert.Equal(t, "o'neil@student.unsw.edu.au", actual)
	}
}

func TestUnacceptableAddressNamesItsCause(t *testing.T) {
	for typedEmail, expected := range map[string]apperror.Code{
		"":                                    apperror.EmailInvalid,
		"name":                                apperror.EmailInvalid,
		"@student.unsw.edu.au":                apperror.EmailInvalid,
		"a@example.com,b@student.unsw.edu.au": apperror.EmailInvalid,
		"a@student.unsw.edu.au\r\nBcc: b@example.com": apperror.EmailInvalid,
		"a%example.com@student.unsw.edu.au":           apperror.EmailInvalid,
		"name@student.unsw.edu.au.example.com":        apperror.EmailNotStudent,
		"name@alumni.student.unsw.edu.au":             apperror.EmailNotStudent,
	} {
		_, err := normalizeStudentEmail(typedEmail)

		assert.True(t, apperror.HasCode(err, expected), "%q: %v", typedEmail, err)
	}
}

func TestCodeMailExistsInEveryLanguage(t *testing.T) {
	for _, language := range model.Languages {
		mail := newCodeMail("name@student.unsw.edu.au", "123456", language)

		assert.Contains(t, mail.Subject, "Verandah", language)
		assert.Regexp(t, `Verandah.*\n\n123456\n\n.*10`, mail.Body, language)
	}
}
