package notification

import (
	"bytes"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"io"
	"log"
	"net"
	"net/http/httptest"
	"net/mail"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

// smtpServer is a loopback submission server. Tests set its fields before start.
type smtpServer struct {
	isPlaintextOnly      bool
	closesAtMailCommand  bool
	recipientError       error
	mailCommandCount     atomic.Int32
	authenticationCount  atomic.Int32
	receivedMessageBytes chan []byte
}

func (s *smtpServer) start(t *testing.T) SMTPOptions {
	t.Helper()
	s.receivedMessageBytes = make(chan []byte, 16)
	server := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		return &smtpSession{server: s, connection: connection}, nil
	}))
	server.AllowInsecureAuth = true
	server.ErrorLog = log.New(io.Discard, "", 0)

	// httptest supplies a certificate for 127.0.0.1.
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	if !s.isPlaintextOnly {
		server.TLSConfig = &tls.Config{Certificates: certificateSource.TLS.Certificates, MinVersion: tls.VersionTLS12}
	}

	listener := listenOnLoopback(t)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })

	options := newSMTPOptions(listener)
	options.RootCAs = x509.NewCertPool()
	options.RootCAs.AddCert(certificateSource.Certificate())
	return options
}

func (s *smtpServer) readMessage(t *testing.T) *mail.Message {
	t.Helper()
	message, err := mail.ReadMessage(bytes.NewReader(<-s.receivedMessageBytes))
	require.NoError(t, err)
	return message
}

func listenOnLoopback(t *testing.T) *net.TCPListener {
	t.Helper()
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	return listener
}

func newSMTPOptions(listener net.Listener) SMTPOptions {
	return SMTPOptions{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, Username: "verandah", Password: "smtp-password",
		From: mail.Address{Name: "Verandah", Address: "codes@verandah.example"}, Timeout: longTimeout,
	}
}

type smtpSession struct {
	server     *smtpServer
	connection *smtp.Conn
}

func (s *smtpSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		s.server.authenticationCount.Add(1)
		if username != "verandah" || password != "smtp-password" {
			return errors.New("invalid credentials")
		}
		return nil
	}), nil
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error {
	s.server.mailCommandCount.Add(1)
	if s.server.closesAtMailCommand {
		return s.connection.Conn().Close()
	}
	return nil
}

func (s *smtpSession) Rcpt(string, *smtp.RcptOptions) error { return s.server.recipientError }

func (s *smtpSession) Data(reader io.Reader) error {
	messageBytes, err := io.ReadAll(reader)
	s.server.receivedMessageBytes <- messageBytes
	return err
}

func (s *smtpSession) Reset() {}

func (s *smtpSession) Logout() error { return nil }
