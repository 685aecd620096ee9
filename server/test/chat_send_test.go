package test

import (
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"verandah/server/api"
	"verandah/server/internal/app"
	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
	"verandah/server/test/testserver"
)

func getChatTexts(messages []api.Message) []string {
	texts := []string{}
	for _, message := range messages {
		texts = append(texts, message.Text)
	}
	return texts
}

func withChatMessageLimit(messagesPerMinute int) testserver.Option {
	return func(dependencies *app.Dependencies) { dependencies.Limits.MessagesPerMinute = messagesPerMinute }
}

func TestChatMessageReachesConnectedRecipientOnce(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()
	hostSocket := thread.Host.ConnectSocket()

	expected := thread.Seeker.SendTexts(thread.ID, "Hello")

	assert.Equal(t, []api.Message{expected}, hostSocket.ListMessages())
}

func TestChatMessageReachesOnlyOtherSocketsOfSender(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()
	sendingSocket, otherSocket := thread.Seeker.ConnectSocket(), thread.Seeker.ConnectSocket()

	sendingSocket.SendText(thread.ID, "Hello")

	assert.Equal(t, []string{"Hello"}, getChatTexts(otherSocket.ListMessages()))
	assert.Empty(t, sendingSocket.ListMessages())
}

func TestChatSenderReceivesMessageStatus(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()
	socket := thread.Seeker.ConnectSocket()

	message := socket.SendText(thread.ID, "Hello")
	socket.JoinThread(thread.ID)

	expected := api.MessageStatusEvent{ClientMessageID: message.ID, ThreadID: thread.ID, Status: api.MessageStatusEventStatusSent}
	assert.Equal(t, []api.MessageStatusEvent{expected}, testserver.ListEvents[api.MessageStatusEvent](socket, "message:status"))
}

func TestChatResendReturnsStoredMessage(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()
	hostSocket := thread.Host.ConnectSocket()
	payload := testserver.Object{"clientMessageId": uuid.New(), "threadId": thread.ID, "text": "Hello"}
	expected := thread.Seeker.ConnectSocket().EmitMessage(payload).Message

	actual := thread.Seeker.ConnectSocket().EmitMessage(payload).Message

	require.NotNil(t, actual)
	assert.Equal(t, expected.Sequence, actual.Sequence)
	assert.Len(t, thread.Host.ListMessages(thread.ID), 1)
	assert.Len(t, hostSocket.ListMessages(), 1)
}

func TestChatConcurrentResendsOnTwoInstancesLeaveNoGapOrDuplicate(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()
	sockets := []*testserver.Socket{thread.Seeker.ConnectSocket(), thread.Seeker.UseServer(server.StartSecondInstance()).ConnectSocket()}
	messageIDs := make([]uuid.UUID, 30)
	for index := range messageIDs {
		messageIDs[index] = uuid.New()
	}

	var waitGroup sync.WaitGroup
	for _, socket := range sockets {
		waitGroup.Go(func() {
			for _, messageID := range messageIDs {
				assert.Nil(t, socket.EmitMessage(testserver.Object{"clientMessageId": messageID, "threadId": thread.ID, "text": "Hello"}).Error)
			}
		})
	}
	waitGroup.Wait()

	actual := thread.Host.ListMessages(thread.ID)
	require.Len(t, actual, len(messageIDs))
	for index, message := range actual {
		assert.Equal(t, messageIDs[index], message.ID)
		assert.EqualValues(t, index+1, message.Sequence)
	}
}

func TestChatMessageIDOfAnotherSenderRevealsNothing(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()
	message := thread.Seeker.SendTexts(thread.ID, "Hello")

	actual := server.CreateVerifiedStudent().ConnectSocket().
		EmitMessage(testserver.Object{"clientMessageId": message.ID, "threadId": thread.ID, "text": "Hello"})

	server.AssertSocketError(apperror.Conflict, actual.Error)
	assert.Nil(t, actual.Message)
}

func TestChatMessagesSentWhileRecipientIsOfflineArriveInOrder(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()
	thread.Seeker.SendTexts(thread.ID, "One", "Two", "Three")

	ack := thread.Host.ConnectSocket().JoinThread(thread.ID)

	assert.Equal(t, new(int32(3)), ack.LastSequence)
	assert.Equal(t, []string{"One", "Two", "Three"}, getChatTexts(thread.Host.ListMessages(thread.ID)))
}

func TestChatNonMemberCannotSend(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()

	actual := server.CreateVerifiedStudent().ConnectSocket().TrySendText(thread.ID, "Hello")

	server.AssertSocketError(apperror.ThreadNotFound, actual.Error)
}

func TestChatNonMemberCannotJoin(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()

	actual := server.CreateVerifiedStudent().ConnectSocket().JoinThread(thread.ID)

	server.AssertSocketError(apperror.ThreadNotFound, actual.Error)
}

func TestChatMemberWithoutVerifiedIDCannotSend(t *testing.T) {
	server := testserver.New(t)
	student := server.CreateUnverifiedStudent()
	threadID := server.CreateGroupThread(student, server.CreateVerifiedStudent())

	actual := student.ConnectSocket().TrySendText(threadID, "Hello")

	server.AssertSocketError(apperror.VerificationRequired, actual.Error)
}

func TestChatThreadWithSuspendedUserIsClosed(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()
	require.NoError(t, server.DB.Model(&model.User{ID: thread.Host.ID}).Update("suspended_at", server.Clock.Now()).Error)

	actual := thread.Seeker.ConnectSocket().TrySendText(thread.ID, "Hello")

	server.AssertSocketError(apperror.ThreadClosed, actual.Error)
	assert.False(t, thread.Seeker.GetThread(thread.ID).CanSend)
}

func TestChatInvalidPayloadGetsErrorAcknowledgement(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()
	socket := thread.Seeker.ConnectSocket()
	testCases := []struct {
		field        string
		value        any
		expectedCode apperror.Code
	}{
		{"text", " \n\u200b", apperror.MessageEmpty},
		{"text", strings.Repeat("李", 2001), apperror.MessageTooLong},
		{"text", "a\x00b", apperror.FieldInvalid},
		{"text", 7, apperror.MalformedRequest},
		{"lang", "fr", apperror.FieldInvalid},
		{"threadId", "first", apperror.MalformedRequest},
		{"clientMessageId", nil, apperror.FieldRequired},
		{"listingId", thread.Listing.ID, apperror.FieldInvalid},
	}

	for _, testCase := range testCases {
		payload := testserver.Object{"clientMessageId": uuid.New(), "threadId": thread.ID, "text": "Hello"}
		payload[testCase.field] = testCase.value
		server.AssertSocketError(testCase.expectedCode, socket.EmitMessage(payload).Error)
	}
}

func TestChatTextIsStoredUnchanged(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()
	expected := []string{strings.Repeat("😀", 2000), "O'Brien's @text ? $1 %_\\\nकाव्य"}

	thread.Seeker.SendTexts(thread.ID, expected...)

	assert.Equal(t, expected, getChatTexts(thread.Host.ListMessages(thread.ID)))
}

func TestChatRateLimitHoldsAcrossInstances(t *testing.T) {
	server := testserver.New(t, withChatMessageLimit(2))
	thread := server.CreateListingThread()
	thread.Seeker.SendTexts(thread.ID, "One", "Two")

	actual := thread.Seeker.UseServer(server.StartSecondInstance()).ConnectSocket().TrySendText(thread.ID, "Three")

	server.AssertSocketError(apperror.RateLimited, actual.Error)
	assert.Contains(t, actual.Error.Parameters, apperror.RetryAfterParameter)
}

func TestChatRateLimitHoldsForParallelSockets(t *testing.T) {
	server := testserver.New(t, withChatMessageLimit(2))
	thread := server.CreateListingThread()
	var sockets []*testserver.Socket
	for range 8 {
		sockets = append(sockets, thread.Seeker.ConnectSocket())
	}

	var waitGroup sync.WaitGroup
	for _, socket := range sockets {
		waitGroup.Go(func() { socket.TrySendText(thread.ID, "Hello") })
	}
	waitGroup.Wait()

	assert.Len(t, thread.Host.ListMessages(thread.ID), 2)
}

func TestChatRateLimitEndsAfterOneMinute(t *testing.T) {
	server := testserver.New(t, withChatMessageLimit(1))
	thread := server.CreateListingThread()
	thread.Seeker.SendTexts(thread.ID, "One")

	server.Clock.Advance(time.Minute)

	assert.Nil(t, thread.Seeker.ConnectSocket().TrySendText(thread.ID, "Two").Error)
}

func TestChatPushIsInRecipientLanguageWithoutMessageText(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread(testserver.WithLanguage("vi"))
	thread.Seeker.RegisterDevice()
	thread.Host.RegisterDevice()

	thread.Host.SendTexts(thread.ID, "The gate code is 4821")
	server.WaitForJobs()

	pushes := server.Push.ListMessages()
	require.Len(t, pushes, 1)
	assert.Equal(t, thread.Host.DisplayName+" đã gửi cho bạn một tin nhắn.", pushes[0].Body)
}
