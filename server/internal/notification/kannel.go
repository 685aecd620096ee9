package notification

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"regexp"
	"time"
)

var (
	// Kannel reads a space in "to" as a separator between recipients.
	e164Pattern = regexp.MustCompile(`^\+[1-9]\d{6,14}$`)
	// Printable ASCII without the grave accent, which the GSM 03.38 alphabet lacks.
	gsmTextPattern = regexp.MustCompile(`^[\n\x20-\x5f\x61-\x7e]*$`)
)

// KannelOptions describes a sendsms-user of a Kannel smsbox.
type KannelOptions struct {
	BaseURL  *url.URL
	Username string
	Password string
	// From is the sender ID. Kannel uses its global-sender if From is empty.
	From    string
	Timeout time.Duration
}

// KannelSender sends SMS through a self-hosted Kannel gateway.
type KannelSender struct {
	options KannelOptions
	client  *http.Client
}

// NewKannelSender returns a sender for the gateway in options.
func NewKannelSender(options KannelOptions) *KannelSender {
	return &KannelSender{options: options, client: newGatewayClient(options.Timeout)}
}

// SendSMS implements SMSSender.
func (s *KannelSender) SendSMS(ctx context.Context, to, text string) error {
	if !e164Pattern.MatchString(to) {
		return errors.New("send SMS: recipient is not in E.164 format")
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, s.buildURL(to, text), nil)
	if err != nil {
		return fmt.Errorf("build Kannel request: %w", stripURL(err))
	}
	response, err := s.client.Do(request)
	if err != nil {
		return fmt.Errorf("call Kannel at %s: %w", s.options.BaseURL.Host, stripURL(err))
	}
	defer func() { _ = response.Body.Close() }()
	// Draining the body lets the client reuse the connection.
	_, _ = io.CopyN(io.Discard, response.Body, 1024)

	if response.StatusCode != http.StatusAccepted {
		return fmt.Errorf("call Kannel at %s: status %d, expected 202", s.options.BaseURL.Host, response.StatusCode)
	}
	return nil
}

func (s *KannelSender) buildURL(to, text string) string {
	query := url.Values{
		"username": {s.options.Username},
		"password": {s.options.Password},
		"to":       {to},
		"text":     {text},
	}
	if s.options.From != "" {
		query.Set("from", s.options.From)
	}
	if !gsmTextPattern.MatchString(text) {
		query.Set("coding", "2")
		query.Set("charset", "UTF-8")
	}
	endpoint := s.options.BaseURL.JoinPath("cgi-bin", "sendsms")
	endpoint.RawQuery = query.Encode()
	return endpoint.String()
}
