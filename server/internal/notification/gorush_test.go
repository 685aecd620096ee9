package notification

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const gorushSuccessBody = `{"success":"ok","counts":1,"logs":[]}`

func newTestPush(platform Platform) Push {
	return Push{Token: "device-token-1", Platform: platform, Title: "标题", Body: "Body", Data: map[string]string{"targetType": "inspections"}}
}

func newTestGorushSender(t *testing.T, timeout time.Duration, handler http.HandlerFunc) *GorushSender {
	t.Helper()
	return NewGorushSender(GorushOptions{BaseURL: startHTTPServer(t, handler), BearerToken: "api-token", IOSBundleID: "au.example.app", Timeout: timeout})
}

func captureGorushRequest(t *testing.T, push Push) (*http.Request, string) {
	t.Helper()
	requests, bodies := make(chan *http.Request, 1), make(chan string, 1)
	sender := newTestGorushSender(t, longTimeout, func(writer http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		requests <- request
		bodies <- string(body)
		_, _ = io.WriteString(writer, gorushSuccessBody)
	})
	require.NoError(t, sender.SendPush(t.Context(), push))
	return <-requests, <-bodies
}

func sendWithGorushFailure(t *testing.T, reason string) error {
	t.Helper()
	body := fmt.Sprintf(`{"success":"ok","counts":1,"logs":[{"type":"failed-push","error":%q}]}`, reason)
	return newTestGorushSender(t, longTimeout, respondWith(http.StatusOK, body)).SendPush(t.Context(), newTestPush(PlatformIOS))
}

func TestGorushReceivesAnIOSNotificationWithItsTopic(t *testing.T) {
	request, body := captureGorushRequest(t, newTestPush(PlatformIOS))

	assert.Equal(t, "/api/push", request.URL.Path)
	assert.JSONEq(t, `{"notifications":[{"tokens":["device-token-1"],"platform":1,"title":"标题","message":"Body",
		"topic":"au.example.app","priority":"high","sound":"default","data":{"body":{"targetType":"inspections"}}}]}`, body)
}

func TestGorushAndroidNotificationHasNoTopic(t *testing.T) {
	_, body := captureGorushRequest(t, newTestPush(PlatformAndroid))

	assert.Contains(t, body, `"platform":2`)
	assert.NotContains(t, body, "topic")
}

func TestGorushRequestCarriesTheBearerToken(t *testing.T) {
	request, _ := captureGorushRequest(t, newTestPush(PlatformIOS))

	assert.Equal(t, "Bearer api-token", request.Header.Get("Authorization"))
}

func TestGorushUnregisteredDeviceIsAnInvalidToken(t *testing.T) {
	for _, reason := range []string{"Unregistered", "BadDeviceToken", "NotRegistered", "Requested entity was not found."} {
		assert.ErrorIs(t, sendWithGorushFailure(t, reason), ErrDeviceTokenInvalid, reason)
	}
}

func TestGorushTemporaryFailureIsAnErrorThatKeepsTheToken(t *testing.T) {
	err := sendWithGorushFailure(t, "ServiceUnavailable")

	require.ErrorContains(t, err, "ServiceUnavailable")
	assert.NotErrorIs(t, err, ErrDeviceTokenInvalid)
}

func TestGorushErrorHasNoDeviceToken(t *testing.T) {
	err := sendWithGorushFailure(t, `Post "/3/device/device-token-1": EOF`)

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "device-token-1")
}

func TestGorushUnexpectedResponseIsAnError(t *testing.T) {
	for expected, handler := range map[string]http.HandlerFunc{
		"is disabled":     respondWith(http.StatusOK, `{"success":"ok","counts":0,"logs":[]}`),
		"status 401":      respondWith(http.StatusUnauthorized, `{}`),
		"decode response": respondWith(http.StatusOK, `<html>`),
	} {
		assert.ErrorContains(t, newTestGorushSender(t, longTimeout, handler).SendPush(t.Context(), newTestPush(PlatformIOS)), expected)
	}
}

func TestSilentGorushTimesOut(t *testing.T) {
	sender := newTestGorushSender(t, shortTimeout, waitForDisconnect)

	assert.ErrorIs(t, sender.SendPush(t.Context(), newTestPush(PlatformIOS)), context.DeadlineExceeded)
}
