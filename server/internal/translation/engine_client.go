package translation

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"time"
)

const (
	requestTimeout   = 10 * time.Second
	maxResponseBytes = 256 << 10
)

// engineClient exchanges JSON with one engine. Its errors omit URLs and response
// bodies, because those can contain credentials or the message text.
type engineClient struct {
	engineName  string
	bearerToken string
	httpClient  *http.Client
}

func newEngineClient(engineName, bearerToken string) engineClient {
	return engineClient{
		engineName:  engineName,
		bearerToken: bearerToken,
		httpClient: &http.Client{
			Timeout: requestTimeout,
			// A redirect would send the message and the API key to a server that was not configured.
			CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
		},
	}
}

func (c engineClient) sendRequest(ctx context.Context, method, url string, requestBody, responseBody any) error {
	var encodedBody bytes.Buffer
	if requestBody != nil {
		if err := json.NewEncoder(&encodedBody).Encode(requestBody); err != nil {
			return c.newError("request body is not encodable")
		}
	}
	request, err := http.NewRequestWithContext(ctx, method, url, &encodedBody)
	if err != nil {
		return c.newError("URL is invalid")
	}
	request.Header.Set("Content-Type", "application/json")
	if c.bearerToken != "" {
		request.Header.Set("Authorization", "Bearer "+c.bearerToken)
	}

	response, err := c.httpClient.Do(request)
	if err != nil {
		return c.wrapTransportError(ctx, err)
	}
	defer func() { _ = response.Body.Close() }()
	if response.StatusCode == http.StatusBadRequest {
		// A 400 concerns one text, which must not disable the engine for other senders.
		return fmt.Errorf("%w: %s returned status 400", errUnsupported, c.engineName)
	}
	if response.StatusCode != http.StatusOK {
		return c.newError(fmt.Sprintf("returned status %d", response.StatusCode))
	}
	content, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	if err != nil {
		return c.wrapTransportError(ctx, err)
	}
	if json.Unmarshal(content, responseBody) != nil {
		return c.newError(fmt.Sprintf("response is not the expected JSON of at most %d bytes", maxResponseBytes))
	}
	return nil
}

func (c engineClient) wrapTransportError(ctx context.Context, err error) error {
	cause := ctx.Err()
	if networkError, isNetworkError := errors.AsType[*net.OpError](err); cause == nil && isNetworkError {
		cause = networkError
	}
	if cause == nil {
		return c.newError("request failed or timed out")
	}
	return fmt.Errorf("%w: %s request failed: %w", ErrUnavailable, c.engineName, cause)
}

func (c engineClient) newError(reason string) error {
	return fmt.Errorf("%w: %s %s", ErrUnavailable, c.engineName, reason)
}
