package fake

import (
	"context"
	"log/slog"

	"verandah/server/internal/notification"
)

// SMS is a recorded text message.
type SMS struct {
	To   string `json:"to"`
	Text string `json:"text"`
}

// SMSSender records and logs text messages, so that a developer can read sign-in codes.
type SMSSender struct {
	recorder[SMS]
	logger *slog.Logger
}

// NewSMSSender returns an empty SMSSender.
func NewSMSSender(logger *slog.Logger) *SMSSender {
	return &SMSSender{logger: logger}
}

// SendSMS implements notification.SMSSender.
func (s *SMSSender) SendSMS(ctx context.Context, to, text string) error {
	if err := s.recordMessage(SMS{To: to, Text: text}); err != nil {
		return err
	}
	s.logger.InfoContext(ctx, "fake SMS", "to", to, "text", text)
	return nil
}

// MailSender records and logs mail, so that a developer can read student email codes.
type MailSender struct {
	recorder[notification.Mail]
	logger *slog.Logger
}

// NewMailSender returns an empty MailSender.
func NewMailSender(logger *slog.Logger) *MailSender {
	return &MailSender{logger: logger}
}

// SendMail implements notification.MailSender.
func (s *MailSender) SendMail(ctx context.Context, mail notification.Mail) error {
	if err := s.recordMessage(mail); err != nil {
		return err
	}
	s.logger.InfoContext(ctx, "fake mail", "to", mail.To, "subject", mail.Subject, "body", mail.Body)
	return nil
}

// PushSender records and logs push notifications.
type PushSender struct {
	recorder[notification.Push]
	logger *slog.Logger
}

// NewPushSender returns an empty PushSender.
func NewPushSender(logger *slog.Logger) *PushSender {
	return &PushSender{logger: logger}
}

// SendPush implements notification.PushSender.
func (s *PushSender) SendPush(ctx context.Context, push notification.Push) error {
	if err := s.recordMessage(push); err != nil {
		return err
	}
	s.logger.InfoContext(ctx, "fake push", "platform", push.Platform, "title", push.Title, "body", push.Body)
	return nil
}
