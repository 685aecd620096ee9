package notification

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	"net"
	"net/mail"
	"net/textproto"
	"strings"
	"time"

	"github.com/google/uuid"
	gomail "gopkg.in/mail.v2"
)

// The library sets its first deadline after the greeting, so a silent server would hold
// the connection forever. This package variable is its only hook for dialing.
func init() {
	gomail.NetDialTimeout = dialWithDeadline
}

func dialWithDeadline(network, address string, timeout time.Duration) (net.Conn, error) {
	dialer := net.Dialer{Timeout: timeout}
	connection, err := dialer.Dial(network, address)
	if err != nil {
		return nil, err
	}
	if err := connection.SetDeadline(time.Now().Add(timeout)); err != nil {
		return nil, errors.Join(err, connection.Close())
	}
	return connection, nil
}

// SMTPOptions describes a mail submission server. Port 465 uses implicit TLS; any other requires STARTTLS.
type SMTPOptions struct {
	Host     string
	Port     int
	Username string
	Password string
	From     mail.Address
	Timeout  time.Duration
	// RootCAs verifies the server's certificate. If nil, the system's roots do.
	RootCAs *x509.CertPool
}

// SMTPSender sends mail over an encrypted SMTP connection.
type SMTPSender struct {
	options SMTPOptions
}

// NewSMTPSender returns a sender for the server in options.
func NewSMTPSender(options SMTPOptions) *SMTPSender {
	return &SMTPSender{options: options}
}

// SendMail implements MailSender.
func (s *SMTPSender) SendMail(ctx context.Context, outgoing Mail) error {
	// A line break or a display name in the recipient would add headers or recipients.
	if parsed, err := mail.ParseAddress(outgoing.To); err != nil || parsed.Address != outgoing.To {
		return errors.New("send mail: recipient is not a bare RFC 5322 address")
	}
	ctx, cancel := context.WithTimeout(ctx, s.options.Timeout)
	defer cancel()

	// The library takes no context. The goroutine ends at the connection's deadline.
	result := make(chan error, 1)
	go func() { result <- s.newDialer().DialAndSend(s.newMessage(outgoing)) }()

	var err error
	select {
	case err = <-result:
	case <-ctx.Done():
		err = ctx.Err()
	}
	if err != nil {
		return fmt.Errorf("send mail through %s:%d: %w", s.options.Host, s.options.Port, stripSMTPReplyText(err))
	}
	return nil
}

// newDialer returns a dialer for one send, because Dial writes to its receiver.
func (s *SMTPSender) newDialer() *gomail.Dialer {
	dialer := gomail.NewDialer(s.options.Host, s.options.Port, s.options.Username, s.options.Password)
	dialer.StartTLSPolicy = gomail.MandatoryStartTLS
	dialer.TLSConfig = &tls.Config{ServerName: s.options.Host, RootCAs: s.options.RootCAs, MinVersion: tls.VersionTLS12}
	dialer.RetryFailure = false
	dialer.Timeout = s.options.Timeout
	return dialer
}

func (s *SMTPSender) newMessage(outgoing Mail) *gomail.Message {
	from := s.options.From
	fromDomain := from.Address[strings.LastIndex(from.Address, "@")+1:]

	message := gomail.NewMessage()
	message.SetAddressHeader("From", from.Address, from.Name)
	message.SetAddressHeader("To", outgoing.To, "")
	message.SetHeader("Subject", outgoing.Subject)
	message.SetHeader("Message-ID", fmt.Sprintf("<%s@%s>", uuid.NewString(), fromDomain))
	message.SetBody("text/plain", outgoing.Body)
	return message
}

// stripSMTPReplyText keeps only the code of a server's reply, whose text often repeats the recipient.
func stripSMTPReplyText(err error) error {
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		err = sendError.Cause
	}
	if reply, ok := errors.AsType[*textproto.Error](err); ok {
		return fmt.Errorf("server replied with code %d", reply.Code)
	}
	return err
}
