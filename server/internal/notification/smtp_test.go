package notification

import (
	"context"
	"io"
	"mime"
	"mime/quotedprintable"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var testMail = Mail{To: "linh@student.unsw.edu.au", Subject: "Mã xác minh của bạn", Body: "验证码 123456"}

func TestMailArrivesWithItsUnicodeSubjectAndBody(t *testing.T) {
	server := &smtpServer{}

	require.NoError(t, NewSMTPSender(server.start(t)).SendMail(t.Context(), testMail))

	message := server.readMessage(t)
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	require.NoError(t, err)
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	require.NoError(t, err)
	assert.Equal(t, testMail, Mail{To: message.Header.Get("To"), Subject: subject, Body: strings.TrimSpace(string(body))})
}

func TestMailHasAMessageIDInTheSenderDomain(t *testing.T) {
	server := &smtpServer{}

	require.NoError(t, NewSMTPSender(server.start(t)).SendMail(t.Context(), testMail))

	assert.Regexp(t, `^<[0-9a-f-]{36}@verandah\.example>$`, server.readMessage(t).Header.Get("Message-ID"))
}

func TestServerWithoutSTARTTLSReceivesNoCredentialsOrMail(t *testing.T) {
	server := &smtpServer{isPlaintextOnly: true}

	err := NewSMTPSender(server.start(t)).SendMail(t.Context(), testMail)

	require.ErrorContains(t, err, "does not support STARTTLS")
	assert.Zero(t, server.authenticationCount.Load())
	assert.Zero(t, server.mailCommandCount.Load())
}

func TestUntrustedSMTPCertificateIsRejected(t *testing.T) {
	options := (&smtpServer{}).start(t)
	options.RootCAs = nil

	assert.ErrorContains(t, NewSMTPSender(options).SendMail(t.Context(), testMail), "certificate")
}

func TestWrongSMTPPasswordIsAnError(t *testing.T) {
	options := (&smtpServer{}).start(t)
	options.Password = "wrong"

	assert.ErrorContains(t, NewSMTPSender(options).SendMail(t.Context(), testMail), "server replied with code")
}

func TestDroppedSMTPConnectionIsNotRetried(t *testing.T) {
	server := &smtpServer{closesAtMailCommand: true}

	require.Error(t, NewSMTPSender(server.start(t)).SendMail(t.Context(), testMail))

	assert.EqualValues(t, 1, server.mailCommandCount.Load())
}

func TestSMTPServerThatNeverGreetsTimesOut(t *testing.T) {
	options := newSMTPOptions(listenOnLoopback(t))
	options.Timeout = shortTimeout

	err := NewSMTPSender(options).SendMail(t.Context(), testMail)

	require.Error(t, err)
	assert.Regexp(t, `deadline exceeded|i/o timeout`, err.Error())
}

func TestConnectionToSMTPServerThatNeverGreetsIsClosed(t *testing.T) {
	listener := listenOnLoopback(t)
	options := newSMTPOptions(listener)
	options.Timeout = time.Second
	require.Error(t, NewSMTPSender(options).SendMail(t.Context(), testMail))
	connection, err := listener.Accept()
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close() })
	require.NoError(t, connection.SetDeadline(time.Now().Add(longTimeout)))

	_, err = connection.Read(make([]byte, 1))

	assert.ErrorIs(t, err, io.EOF)
}

func TestCancelledContextEndsTheMailSend(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	err := NewSMTPSender(newSMTPOptions(listenOnLoopback(t))).SendMail(ctx, testMail)

	assert.ErrorIs(t, err, context.Canceled)
}

func TestRecipientThatIsNotABareAddressIsRejected(t *testing.T) {
	sender := NewSMTPSender((&smtpServer{}).start(t))
	for _, to := range []string{"a@uni.example\r\nBcc: b@other.example", "a@uni.example\n", "a@uni.example, b@other.example", "A <a@uni.example>", ""} {
		assert.ErrorContains(t, sender.SendMail(t.Context(), Mail{To: to}), "bare RFC 5322 address", "%q", to)
	}
}

func TestLineBreakInSubjectAddsNoHeader(t *testing.T) {
	server := &smtpServer{}

	require.NoError(t, NewSMTPSender(server.start(t)).SendMail(t.Context(), Mail{To: testMail.To, Subject: "Code\r\nBcc: b@other.example"}))

	assert.Empty(t, server.readMessage(t).Header.Get("Bcc"))
}

func TestRejectedRecipientIsNotInTheError(t *testing.T) {
	server := &smtpServer{recipientError: &smtp.SMTPError{Code: 550, Message: "<" + testMail.To + "> is unknown"}}

	err := NewSMTPSender(server.start(t)).SendMail(t.Context(), testMail)

	require.ErrorContains(t, err, "code 550")
	assert.NotContains(t, err.Error(), "linh")
}

func TestConcurrentMailsAllArrive(t *testing.T) {
	server := &smtpServer{}
	sender := NewSMTPSender(server.start(t))
	var group sync.WaitGroup
	for range 8 {
		group.Go(func() { assert.NoError(t, sender.SendMail(t.Context(), testMail)) })
	}
	group.Wait()

	assert.Len(t, server.receivedMessageBytes, 8)
}
