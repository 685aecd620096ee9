// Package notification delivers messages to members: in-app notifications, push, SMS and mail.
package notification

import (
	"context"
	"errors"
)

// SMSSender delivers a text message to a phone number in E.164 format.
// Errors contain neither the number nor the text.
type SMSSender interface {
	SendSMS(ctx context.Context, to, text string) error
}

// Mail is a plain-text mail with one recipient.
type Mail struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Body    string `json:"body"`
}

// MailSender delivers a Mail. Errors contain neither the recipient nor the body.
type MailSender interface {
	SendMail(ctx context.Context, mail Mail) error
}

// Platform names the push service that issued a device token.
type Platform string

// Platforms of a device token.
const (
	PlatformIOS     Platform = "ios"
	PlatformAndroid Platform = "android"
)

// Push is one push notification for one device.
type Push struct {
	Token    string   `json:"token"`
	Platform Platform `json:"platform"`
	Title    string   `json:"title"`
	Body     string   `json:"body"`
	// Data tells the app which screen to open.
	Data map[string]string `json:"data"`
}

// PushSender delivers a Push. It returns ErrDeviceTokenInvalid if the device can never be reached again.
type PushSender interface {
	SendPush(ctx context.Context, push Push) error
}

// ErrDeviceTokenInvalid reports that the push service has permanently rejected a device token.
var ErrDeviceTokenInvalid = errors.New("device token is invalid or unregistered")
