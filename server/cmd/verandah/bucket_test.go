package main

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"verandah/server/internal/config"
)

func startS3Server(t *testing.T, handler http.HandlerFunc) config.Config {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	settings := config.Config{S3Bucket: "media", S3Region: "us-east-1", S3AccessKeyID: "access-key", S3SecretAccessKey: "secret-key"}
	require.NoError(t, settings.S3URL.UnmarshalText([]byte(server.URL)))
	return settings
}

func TestSilentS3ServerTimesOut(t *testing.T) {
	settings := startS3Server(t, func(_ http.ResponseWriter, request *http.Request) { <-request.Context().Done() })
	bucket, err := openS3Bucket(t.Context(), settings, 100*time.Millisecond)
	require.NoError(t, err)

	_, err = bucket.ReadAll(t.Context(), "key")

	assert.ErrorContains(t, err, "timeout")
}

func TestRejectedS3CredentialsStopStartUp(t *testing.T) {
	settings := startS3Server(t, func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(http.StatusForbidden) })

	_, err := openBucket(t.Context(), settings)

	assert.ErrorContains(t, err, "S3_BUCKET: write a test object")
}
