package notification

import (
	"context"
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	testPhone      = "+61491570110"
	kannelPassword = "s3cret&password"
)

func newTestKannelSender(t *testing.T, timeout time.Duration, handler http.HandlerFunc) *KannelSender {
	t.Helper()
	return NewKannelSender(KannelOptions{
		BaseURL: startHTTPServer(t, handler), Username: "verandah", Password: kannelPassword, From: "Verandah", Timeout: timeout,
	})
}

func captureKannelURL(t *testing.T, text string) *url.URL {
	t.Helper()
	requestURLs := make(chan *url.URL, 1)
	sender := newTestKannelSender(t, longTimeout, func(writer http.ResponseWriter, request *http.Request) {
		requestURLs <- request.URL
		writer.WriteHeader(http.StatusAccepted)
	})
	require.NoError(t, sender.SendSMS(t.Context(), testPhone, text))
	return <-requestURLs
}

func TestKannelReceivesEachParameterUnchanged(t *testing.T) {
	actual := captureKannelURL(t, "123456 & to=+1 100%")

	assert.Equal(t, "/cgi-bin/sendsms", actual.Path)
	assert.Equal(t, url.Values{
		"username": {"verandah"}, "password": {kannelPassword}, "from": {"Verandah"},
		"to": {testPhone}, "text": {"123456 & to=+1 100%"},
	}, actual.Query())
}

func TestKannelTextOutsideTheGSMAlphabetIsSentAsUnicode(t *testing.T) {
	for _, text := range []string{"验证码 123456", "Mã của bạn", "`123456`"} {
		actual := captureKannelURL(t, text).Query()

		assert.Equal(t, []string{"2", "UTF-8", text}, []string{actual.Get("coding"), actual.Get("charset"), actual.Get("text")})
	}
}

func TestKannelStatusOtherThanAcceptedIsAnError(t *testing.T) {
	for _, status := range []int{http.StatusOK, http.StatusForbidden, http.StatusServiceUnavailable} {
		sender := newTestKannelSender(t, longTimeout, respondWith(status, ""))

		assert.ErrorContains(t, sender.SendSMS(t.Context(), testPhone, "123456"), "expected 202")
	}
}

func TestKannelRedirectIsNotFollowed(t *testing.T) {
	otherServer := startHTTPServer(t, respondWith(http.StatusAccepted, ""))
	sender := newTestKannelSender(t, longTimeout, http.RedirectHandler(otherServer.String(), http.StatusFound).ServeHTTP)

	assert.ErrorContains(t, sender.SendSMS(t.Context(), testPhone, "123456"), "status 302")
}

func TestKannelTransportErrorHasNoPasswordNumberOrCode(t *testing.T) {
	sender := newTestKannelSender(t, longTimeout, abortConnection)

	err := sender.SendSMS(t.Context(), testPhone, "987654")

	require.Error(t, err)
	assert.NotRegexp(t, `s3cret|491570110|987654`, err.Error())
}

func TestSilentKannelTimesOut(t *testing.T) {
	sender := newTestKannelSender(t, shortTimeout, waitForDisconnect)

	assert.ErrorIs(t, sender.SendSMS(t.Context(), testPhone, "123456"), context.DeadlineExceeded)
}

func TestKannelRecipientListIsRejected(t *testing.T) {
	sender := newTestKannelSender(t, longTimeout, respondWith(http.StatusAccepted, ""))

	assert.ErrorContains(t, sender.SendSMS(t.Context(), testPhone+" +61491570156", "123456"), "E.164")
}
