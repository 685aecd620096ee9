package notification

import (
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	// longTimeout never expires in a passing test; shortTimeout is for servers that never answer.
	longTimeout  = time.Minute
	shortTimeout = 100 * time.Millisecond
)

func startHTTPServer(t *testing.T, handler http.HandlerFunc) *url.URL {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	baseURL, err := url.Parse(server.URL)
	require.NoError(t, err)
	return baseURL
}

func respondWith(status int, body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, body)
	}
}

func waitForDisconnect(_ http.ResponseWriter, request *http.Request) {
	// The server notices a closed connection only after the body has been read.
	_, _ = io.Copy(io.Discard, request.Body)
	<-request.Context().Done()
}

func abortConnection(http.ResponseWriter, *http.Request) {
	panic(http.ErrAbortHandler)
}
