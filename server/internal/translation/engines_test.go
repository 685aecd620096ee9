package translation

import (
	"context"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	messageText = "The lemon tree needs watering"
	apiKey      = "test-api-key"

	libreTranslateReply  = `{"translatedText": "from LibreTranslate", "detectedLanguage": {"language": "en", "confidence": 90.0}}`
	chatCompletionsReply = `{"choices": [{"message": {"role": "assistant", "content": " from chat completions\n"}, "finish_reason": "stop"}]}`
)

type recordedRequest struct {
	authorization string
	body          map[string]any
}

// engineServer serves both engines' documented routes and records translation requests.
type engineServer struct {
	*httptest.Server
	mutex    sync.Mutex
	requests []recordedRequest
}

func startEngineServer(t *testing.T, respond http.HandlerFunc) *engineServer {
	t.Helper()
	server := &engineServer{}
	recordAndRespond := func(writer http.ResponseWriter, request *http.Request) {
		recorded := recordedRequest{authorization: request.Header.Get("Authorization")}
		content, _ := io.ReadAll(request.Body)
		assert.NoError(t, json.Unmarshal(content, &recorded.body))
		server.mutex.Lock()
		server.requests = append(server.requests, recorded)
		server.mutex.Unlock()
		respond(writer, request)
	}
	router := http.NewServeMux()
	router.Handle("GET /languages", replyWith(http.StatusOK,
		`[{"code": "en", "name": "English"}, {"code": "hi"}, {"code": "vi"}, {"code": "zh-Hant"}, {"code": "zh-Hans"}, {"code": "pt"}, {"code": "pt-BR"}]`))
	router.HandleFunc("POST /translate", recordAndRespond)
	router.HandleFunc("POST /v1/chat/completions", recordAndRespond)
	server.Server = httptest.NewServer(router)
	t.Cleanup(server.Close)
	return server
}

func (s *engineServer) getRequests() []recordedRequest {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.requests
}

func replyWith(status int, body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, body)
	}
}

func runForEachEngine(t *testing.T, respond http.HandlerFunc, test func(*testing.T, Translator, *engineServer)) {
	t.Helper()
	t.Run("LibreTranslate", func(t *testing.T) {
		server := startEngineServer(t, respond)
		test(t, New(Config{LibreTranslateURL: server.URL, LibreTranslateAPIKey: apiKey}), server)
	})
	t.Run("ChatCompletions", func(t *testing.T) {
		server := startEngineServer(t, respond)
		test(t, New(Config{ChatCompletionsURL: server.URL, ChatCompletionsAPIKey: apiKey}), server)
	})
}

func TestLibreTranslateReceivesDocumentedRequest(t *testing.T) {
	server := startEngineServer(t, replyWith(http.StatusOK, libreTranslateReply))

	actual, err := New(Config{LibreTranslateURL: server.URL + "/", LibreTranslateAPIKey: apiKey}).Translate(t.Context(), messageText, "en", "vi")

	require.NoError(t, err)
	assert.Equal(t, "from LibreTranslate", actual)
	expected := map[string]any{"q": messageText, "source": "auto", "target": "vi", "format": "text", "api_key": apiKey}
	assert.Equal(t, expected, server.getRequests()[0].body)
}

func TestLibreTranslateTargetsSimplifiedChineseAndBrazilianPortuguese(t *testing.T) {
	for language, expected := range map[string]string{"zh": "zh-Hans", "pt": "pt-BR"} {
		server := startEngineServer(t, replyWith(http.StatusOK, libreTranslateReply))

		_, err := New(Config{LibreTranslateURL: server.URL}).Translate(t.Context(), messageText, "en", language)

		require.NoError(t, err)
		assert.Equal(t, expected, server.getRequests()[0].body["target"])
	}
}

func TestLibreTranslateUsesHintWhenDetectionIsUncertain(t *testing.T) {
	server := startEngineServer(t, replyWith(http.StatusOK, `{"translatedText": "x", "detectedLanguage": {"language": "pt", "confidence": 14}}`))

	_, err := New(Config{LibreTranslateURL: server.URL}).Translate(t.Context(), "tuoi cay chanh", "vi", "en")

	require.NoError(t, err)
	assert.Equal(t, "vi", server.getRequests()[1].body["source"])
}

func TestNepaliGoesToChatCompletions(t *testing.T) {
	libreTranslateServer := startEngineServer(t,
		replyWith(http.StatusOK, `{"translatedText": "read as Hindi", "detectedLanguage": {"language": "hi", "confidence": 95}}`))
	chatServer := startEngineServer(t, replyWith(http.StatusOK, chatCompletionsReply))
	translator := New(Config{LibreTranslateURL: libreTranslateServer.URL, ChatCompletionsURL: chatServer.URL})

	for _, pair := range [][2]string{{"en", "ne"}, {"ne", "en"}} {
		actual, err := translator.Translate(t.Context(), messageText, pair[0], pair[1])

		require.NoError(t, err)
		assert.Equal(t, "from chat completions", actual)
	}
}

func TestChatCompletionsReceivesDocumentedRequest(t *testing.T) {
	for _, path := range []string{"", "/v1/", "/v1/chat/completions"} {
		server := startEngineServer(t, replyWith(http.StatusOK, chatCompletionsReply))
		translator := New(Config{ChatCompletionsURL: server.URL + path, ChatCompletionsModel: "test-model", ChatCompletionsAPIKey: apiKey})

		_, err := translator.Translate(t.Context(), messageText, "en", "ne")

		require.NoError(t, err)
		actual := server.getRequests()[0]
		assert.Equal(t, "Bearer "+apiKey, actual.authorization)
		assert.Equal(t, "test-model", actual.body["model"])
		assert.Contains(t, actual.body["messages"], map[string]any{"role": "user", "content": messageText})
	}
}

func TestChatCompletionsReasoningIsRemoved(t *testing.T) {
	server := startEngineServer(t, replyWith(http.StatusOK, `{"choices": [{"message": {"content": "<think>\nhm</think>\nresult"}}]}`))

	actual, err := New(Config{ChatCompletionsURL: server.URL}).Translate(t.Context(), messageText, "en", "ne")

	require.NoError(t, err)
	assert.Equal(t, "result", actual)
}

func TestPhraseNeedsNoEngine(t *testing.T) {
	runForEachEngine(t, replyWith(http.StatusOK, "{}"), func(t *testing.T, translator Translator, server *engineServer) {
		_, err := translator.Translate(t.Context(), "Hello", "en", "vi")

		require.NoError(t, err)
		assert.Empty(t, server.getRequests())
	})
}

func TestEngineFailureIsUnavailableWithoutTextOrKey(t *testing.T) {
	errorBody := `{"error": "` + messageText + apiKey + `"}`
	for name, respond := range map[string]http.HandlerFunc{
		"BadRequest":  replyWith(http.StatusBadRequest, errorBody),
		"InvalidKey":  replyWith(http.StatusForbidden, errorBody),
		"RateLimited": replyWith(http.StatusTooManyRequests, errorBody),
		"ServerError": replyWith(http.StatusInternalServerError, errorBody),
		"Redirect":    http.RedirectHandler("/languages", http.StatusTemporaryRedirect).ServeHTTP,
		"NotJSON":     replyWith(http.StatusOK, messageText),
		"Empty":       replyWith(http.StatusOK, "{}"),
		"NUL":         replyWith(http.StatusOK, `{"translatedText": "a\u0000", "choices": [{"message": {"content": "a\u0000"}}]}`),
		"Truncated":   replyWith(http.StatusOK, `{"choices": [{"message": {"content": "a"}, "finish_reason": "length"}]}`),
		"Oversized":   replyWith(http.StatusOK, `{"translatedText": "`+strings.Repeat("a", maxResponseBytes)+`"}`),
	} {
		t.Run(name, func(t *testing.T) {
			runForEachEngine(t, respond, func(t *testing.T, translator Translator, _ *engineServer) {
				_, err := translator.Translate(t.Context(), messageText, "en", "vi")

				require.ErrorIs(t, err, ErrUnavailable)
				assert.NotContains(t, err.Error(), messageText)
				assert.NotContains(t, err.Error(), apiKey)
			})
		})
	}
}

func TestUnresponsiveEngineStopsAtDeadline(t *testing.T) {
	waitForDisconnect := func(_ http.ResponseWriter, request *http.Request) { <-request.Context().Done() }
	runForEachEngine(t, waitForDisconnect, func(t *testing.T, translator Translator, _ *engineServer) {
		ctx, cancel := context.WithTimeout(t.Context(), 50*time.Millisecond)
		defer cancel()

		_, err := translator.Translate(ctx, messageText, "en", "vi")

		require.ErrorIs(t, err, ErrUnavailable)
		assert.ErrorIs(t, err, context.DeadlineExceeded)
	})
}

func TestFailingEngineIsSkippedAfterThreshold(t *testing.T) {
	runForEachEngine(t, replyWith(http.StatusBadGateway, ""), func(t *testing.T, translator Translator, server *engineServer) {
		for range failureThreshold + 2 {
			_, _ = translator.Translate(t.Context(), messageText, "en", "vi")
		}

		assert.Len(t, server.getRequests(), failureThreshold)
	})
}

func TestRejectedTextDoesNotDisableEngine(t *testing.T) {
	runForEachEngine(t, replyWith(http.StatusBadRequest, ""), func(t *testing.T, translator Translator, server *engineServer) {
		for range failureThreshold + 2 {
			_, _ = translator.Translate(t.Context(), messageText, "en", "vi")
		}

		assert.Len(t, server.getRequests(), failureThreshold+2)
	})
}

func TestSkippedEngineIsRetriedAfterOpenDuration(t *testing.T) {
	server := startEngineServer(t, replyWith(http.StatusOK, libreTranslateReply))
	now := time.Now()
	breaker := newCircuitBreaker(newLibreTranslate(server.URL, ""), func() time.Time { return now })
	for range failureThreshold {
		breaker.recordResult(ErrUnavailable)
	}
	now = now.Add(openDuration)

	for range 2 {
		_, err := breaker.Translate(t.Context(), messageText, "en", "vi")

		assert.NoError(t, err)
	}
}
