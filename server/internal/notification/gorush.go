package notification

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"time"
)

const maxGorushResponseBytes = 64 << 10

var gorushPlatformNumbers = map[Platform]int{PlatformIOS: 1, PlatformAndroid: 2}

// invalidTokenReasons are APNs reasons and FCM messages, in lower case, for a token that will never work.
var invalidTokenReasons = []string{
	"unregistered", "baddevicetoken", "expiredtoken",
	"notregistered", "requested entity was not found", "not a valid fcm registration token",
}

// GorushOptions describes a gorush server. It must run with core.sync enabled, or it reports no failure.
type GorushOptions struct {
	BaseURL *url.URL
	// BearerToken is one of the server's api.auth.tokens, or empty if it has none.
	BearerToken string
	// IOSBundleID is the APNs topic.
	IOSBundleID string
	Timeout     time.Duration
}

// GorushSender sends push notifications through a self-hosted gorush server.
type GorushSender struct {
	options GorushOptions
	client  *http.Client
}

type gorushNotification struct {
	Tokens   []string `json:"tokens"`
	Platform int      `json:"platform"`
	Title    string   `json:"title"`
	Message  string   `json:"message"`
	Topic    string   `json:"topic,omitempty"`
	Priority string   `json:"priority"`
	Sound    string   `json:"sound"`
	Data     struct {
		// expo-notifications reads the content's data from the key "body" on both platforms.
		Body map[string]string `json:"body"`
	} `json:"data"`
}

type gorushResponse struct {
	Counts int `json:"counts"`
	Logs   []struct {
		Type  string `json:"type"`
		Error string `json:"error"`
	} `json:"logs"`
}

// NewGorushSender returns a sender for the server in options.
func NewGorushSender(options GorushOptions) *GorushSender {
	return &GorushSender{options: options, client: newGatewayClient(options.Timeout)}
}

// SendPush implements PushSender.
func (s *GorushSender) SendPush(ctx context.Context, push Push) error {
	result, err := s.postNotification(ctx, s.newNotification(push))
	if err != nil {
		return fmt.Errorf("call gorush at %s: %w", s.options.BaseURL.Host, err)
	}
	// gorush answers 200 when delivery fails.
	for _, entry := range result.Logs {
		if entry.Type != "failed-push" {
			continue
		}
		if isInvalidTokenReason(entry.Error) {
			return ErrDeviceTokenInvalid
		}
		// An APNs transport error quotes the request URL, which ends in the token.
		return fmt.Errorf("gorush failed to deliver to platform %s: %s", push.Platform, strings.ReplaceAll(entry.Error, push.Token, "[token]"))
	}
	if result.Counts == 0 {
		return fmt.Errorf("gorush accepted no notification: platform %s is disabled in its configuration", push.Platform)
	}
	return nil
}

func (s *GorushSender) newNotification(push Push) gorushNotification {
	notification := gorushNotification{
		Tokens:   []string{push.Token},
		Platform: gorushPlatformNumbers[push.Platform],
		Title:    push.Title,
		Message:  push.Body,
		Priority: "high",
		Sound:    "default",
	}
	notification.Data.Body = push.Data
	// On Android a topic would broadcast the notification to the topic's subscribers.
	if push.Platform == PlatformIOS {
		notification.Topic = s.options.IOSBundleID
	}
	return notification
}

func (s *GorushSender) postNotification(ctx context.Context, notification gorushNotification) (gorushResponse, error) {
	var result gorushResponse
	body, err := json.Marshal(map[string][]gorushNotification{"notifications": {notification}})
	if err != nil {
		return result, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, s.options.BaseURL.JoinPath("api", "push").String(), bytes.NewReader(body))
	if err != nil {
		return result, stripURL(err)
	}
	request.Header.Set("Content-Type", "application/json")
	if s.options.BearerToken != "" {
		request.Header.Set("Authorization", "Bearer "+s.options.BearerToken)
	}
	response, err := s.client.Do(request)
	if err != nil {
		return result, stripURL(err)
	}
	defer func() { _ = response.Body.Close() }()

	if response.StatusCode != http.StatusOK {
		return result, fmt.Errorf("status %d, expected 200", response.StatusCode)
	}
	if err := json.NewDecoder(io.LimitReader(response.Body, maxGorushResponseBytes)).Decode(&result); err != nil {
		return result, fmt.Errorf("decode response: %w", err)
	}
	return result, nil
}

func isInvalidTokenReason(reason string) bool {
	reason = strings.ToLower(reason)
	return slices.ContainsFunc(invalidTokenReasons, func(known string) bool { return strings.Contains(reason, known) })
}
