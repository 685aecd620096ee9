package config

import (
	"maps"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func newEnvironment(overrides map[string]string) map[string]string {
	environment := map[string]string{
		"DATABASE_URL":       "postgres://verandah:password@db.example/verandah",
		"SECRET_KEY":         "9f2c41d07be6a3581c0d94e7f2b6a8c35d1e07f4a9b2c6d8e3f5071a4b6c8d9e",
		"MEDIA_DIRECTORY":    "/var/lib/verandah/media",
		"KANNEL_URL":         "http://kannel.example:13013",
		"KANNEL_USERNAME":    "verandah",
		"KANNEL_PASSWORD":    "kannel-password",
		"SMTP_HOST":          "smtp.example",
		"MAIL_FROM":          "Verandah <codes@verandah.example>",
		"LIBRETRANSLATE_URL": "http://translate.example:5000",
	}
	maps.Copy(environment, overrides)
	return environment
}

func TestMinimalEnvironmentListensOnLoopbackWithoutPush(t *testing.T) {
	actual, err := Load(newEnvironment(nil))

	require.NoError(t, err)
	assert.EqualValues(t, "127.0.0.1:8080", actual.ListenAddress)
	assert.EqualValues(t, "127.0.0.1:9464", actual.MetricsListenAddress)
	assert.Nil(t, actual.GorushURL.URL)
}

func TestEachMissingVariableIsNamed(t *testing.T) {
	for variable := range newEnvironment(nil) {
		environment := newEnvironment(nil)
		delete(environment, variable)

		_, err := Load(environment)

		assert.ErrorContains(t, err, variable)
	}
}

func TestMissingVariablesAreReportedTogether(t *testing.T) {
	_, err := Load(newEnvironment(map[string]string{"SECRET_KEY": "", "SMTP_HOST": ""}))

	assert.EqualError(t, err, "SECRET_KEY: is required\nSMTP_HOST: is required")
}

func TestEachInvalidVariableIsNamed(t *testing.T) {
	for _, testCase := range []struct{ variable, value string }{
		{"SECRET_KEY", "short"},
		{"SECRET_KEY", "aaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaab"},
		{"SECRET_KEY", "0123456789abcdef0123456789abcdef"},
		{"DATABASE_URL", "mysql"},
		{"LISTEN_ADDRESS", "8080"},
		{"METRICS_LISTEN_ADDRESS", "localhost:99999"},
		{"TRUSTED_PROXIES", "10.0.0.1,proxy"},
		{"TRUSTED_PROXIES", "0.0.0.0/0"},
		{"DAILY_CODE_LIMIT", "0"},
		{"DAILY_CODE_LIMIT", "many"},
		{"LOG_LEVEL", "loud"},
		{"MEDIA_DIRECTORY", "media"},
		{"S3_BUCKET", "media"},
		{"KANNEL_URL", "kannel.example:13013"},
		{"SMTP_HOST", "smtp.example:587"},
		{"SMTP_PORT", "70000"},
		{"SMTP_USERNAME", "verandah"},
		{"MAIL_FROM", "Verandah"},
		{"CHAT_COMPLETIONS_URL", "http://ollama.example:11434"},
		{"GORUSH_URL", "ftp://gorush.example"},
	} {
		_, err := Load(newEnvironment(map[string]string{testCase.variable: testCase.value}))

		assert.ErrorContains(t, err, testCase.variable, testCase.value)
	}
}

func TestBucketWithoutCredentialsIsRejected(t *testing.T) {
	_, err := Load(newEnvironment(map[string]string{"MEDIA_DIRECTORY": "", "S3_BUCKET": "media", "S3_URL": "https://s3.example"}))

	assert.ErrorContains(t, err, "S3_ACCESS_KEY_ID")
}

func TestErrorDoesNotRepeatACredential(t *testing.T) {
	for variable, value := range map[string]string{
		"SECRET_KEY":   "hunter2",
		"DATABASE_URL": "postgres://verandah:hunter2%zz@db.example/verandah",
		"KANNEL_URL":   "http://kannel.example/?password=hunter2",
	} {
		_, err := Load(newEnvironment(map[string]string{variable: value}))

		require.Error(t, err, variable)
		assert.NotContains(t, err.Error(), "hunter2")
	}
}

func TestSpacesInTheProxyListAreIgnored(t *testing.T) {
	actual, err := Load(newEnvironment(map[string]string{"TRUSTED_PROXIES": "10.0.0.0/8, 192.0.2.7"}))

	require.NoError(t, err)
	assert.Equal(t, []Network{"10.0.0.0/8", "192.0.2.7"}, actual.TrustedProxies)
}

func TestDatabaseCommandsNeedOnlyTheDatabaseURL(t *testing.T) {
	actual, err := LoadDatabase(map[string]string{"DATABASE_URL": "postgres:///verandah"})

	require.NoError(t, err)
	assert.Equal(t, "postgres:///verandah", actual.DatabaseURL)
}
