package testserver

import (
	"crypto/x509"
	"io"
	"mime/quotedprintable"
	"net"
	"net/http/httptest"
	"net/mail"
	"net/netip"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"verandah/server/internal/app"
	"verandah/server/internal/notification"
)

// WithSMTPServer sends the server's mail through the production sender to a loopback SMTP server,
// which puts each message's recipient and decoded body on inbox.
func WithSMTPServer(t *testing.T, inbox chan<- notification.Mail) Option {
	return func(dependencies *app.Dependencies) {
		certificateSource := httptest.NewTLSServer(nil)
		certificateSource.Close()
		rootCAs := x509.NewCertPool()
		rootCAs.AddCert(certificateSource.Certificate())

		server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &inboxSession{inbox: inbox}, nil }))
		server.TLSConfig = certificateSource.TLS
		listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
		require.NoError(t, err)
		go func() { _ = server.Serve(listener) }()
		t.Cleanup(func() { _ = server.Close() })

		dependencies.MailSender = notification.NewSMTPSender(notification.SMTPOptions{
			Host:    "127.0.0.1",
			Port:    int(netip.MustParseAddrPort(listener.Addr().String()).Port()),
			From:    mail.Address{Address: "codes@verandah.example"},
			Timeout: time.Minute,
			RootCAs: rootCAs,
		})
	}
}

type inboxSession struct {
	inbox     chan<- notification.Mail
	recipient string
}

func (*inboxSession) Mail(string, *smtp.MailOptions) error { return nil }
func (*inboxSession) Reset()                               {}
func (*inboxSession) Logout() error                        { return nil }

func (s *inboxSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *inboxSession) Data(reader io.Reader) error {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	s.inbox <- notification.Mail{To: s.recipient, Body: string(body)}
	return err
}
