package notification

import (
	"errors"
	"net/http"
	"net/url"
	"time"
)

// newGatewayClient returns a client that follows no redirect, since a redirect would
// hand the credentials and the message to another host.
func newGatewayClient(timeout time.Duration) *http.Client {
	return &http.Client{
		Timeout:       timeout,
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
}

// stripURL unwraps a url.Error, whose text contains the query string.
func stripURL(err error) error {
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		return urlError.Err
	}
	return err
}
