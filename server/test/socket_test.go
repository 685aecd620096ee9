package test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"verandah/server/api"
	"verandah/server/internal/app"
	"verandah/server/internal/apperror"
	"verandah/server/internal/event"
	"verandah/server/internal/model"
	"verandah/server/test/socketclient"
	"verandah/server/test/testserver"
)

func TestSocketHandshakeRejectsInvalidToken(t *testing.T) {
	server := testserver.New(t)

	_, err := server.NewAnonymousClient().TryConnectSocket()

	assert.Equal(t, &socketclient.ConnectError{Code: string(apperror.Unauthenticated)}, err)
}

func TestSocketClosesOnEveryInstanceWhenSessionsAreRevoked(t *testing.T) {
	server := testserver.New(t)
	student := server.CreateVerifiedStudent()
	localSocket, remoteSocket := student.ConnectSocket(), student.UseServer(server.StartSecondInstance()).ConnectSocket()

	server.Transact(func(tx *gorm.DB) error { return server.App.Auth.RevokeSessions(tx, student.ID) })

	localSocket.WaitUntilClosed()
	remoteSocket.WaitUntilClosed()
}

func TestSocketOfOtherSessionSurvivesSignOut(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()
	signedOutSocket, otherSocket := thread.Seeker.ConnectSocket(), server.SignIn(thread.Seeker.User).ConnectSocket()

	thread.Seeker.Post("/auth/sign-out", nil).RequireSuccess()
	signedOutSocket.WaitUntilClosed()

	assert.Nil(t, otherSocket.JoinThread(thread.ID).Error)
}

func TestSocketEventsCheckSession(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()
	sendingSocket, joiningSocket := thread.Seeker.ConnectSocket(), thread.Seeker.ConnectSocket()

	require.NoError(t, server.DB.Delete(&model.Session{}, "user_id = ?", thread.Seeker.ID).Error)

	server.AssertSocketError(apperror.Unauthenticated, sendingSocket.TrySendText(thread.ID, "Hello").Error)
	server.AssertSocketError(apperror.Unauthenticated, joiningSocket.JoinThread(thread.ID).Error)
}

func TestSocketReceivesMessageFromAnotherInstance(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread(testserver.WithLanguage("vi"))
	hostSocket := thread.Host.UseServer(server.StartSecondInstance()).ConnectSocket()

	thread.Seeker.SendTexts(thread.ID, "Một", "Hai")

	assert.Equal(t, thread.Host.ListMessages(thread.ID), hostSocket.ListMessages())
}

func TestSocketReceivesOnlyItsUsersResourceChanges(t *testing.T) {
	server := testserver.New(t)
	student := server.CreateVerifiedStudent()
	socket, otherSocket := student.ConnectSocket(), server.CreateVerifiedStudent().ConnectSocket()
	expected := api.ResourceChangedEvent{Resource: "inspections"}

	require.NoError(t, event.PublishChange(server.DB, expected.Resource, student.ID))

	assert.Contains(t, testserver.ListEvents[api.ResourceChangedEvent](socket, "resource:changed"), expected)
	assert.NotContains(t, testserver.ListEvents[api.ResourceChangedEvent](otherSocket, "resource:changed"), expected)
}

func TestSocketResynchronizesAfterListenerLosesItsConnection(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()
	hostSocket := thread.Host.ConnectSocket()

	require.NoError(t, server.DB.Exec(
		"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query = ?",
		`listen "`+event.Channel+`"`).Error)
	hostSocket.WaitUntilClosed()
	hostSocket = thread.Host.ConnectSocket()
	thread.Seeker.UseServer(server.StartSecondInstance()).SendTexts(thread.ID, "Hello")

	assert.Len(t, hostSocket.ListMessages(), 1)
}

func TestSocketClosesOnPacketOver64KB(t *testing.T) {
	server := testserver.New(t)
	socket := server.CreateVerifiedStudent().ConnectSocket()

	// The server may close the connection before the write ends.
	_ = socket.WritePacket(`42["message:send","` + strings.Repeat("a", 64<<10) + `"]`)

	socket.WaitUntilClosed()
}

func TestSocketClosesWhenOver128EventsArePending(t *testing.T) {
	service := newHangingService()
	server := testserver.New(t, func(dependencies *app.Dependencies) { dependencies.Translator = service })
	t.Cleanup(service.failCalls)
	thread := server.CreateListingThread()
	socket := thread.Seeker.ConnectSocket()

	for range 129 {
		require.NoError(t, socket.WritePacket(fmt.Sprintf(`42["message:send",{"clientMessageId":%q,"threadId":%q,"text":"Hello"}]`, uuid.New(), thread.ID)))
	}

	socket.WaitUntilClosed()
}

func TestSocketStaysOpenAfterOver128HandledEvents(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()
	socket := thread.Seeker.ConnectSocket()

	for range 130 {
		require.Nil(t, socket.JoinThread(thread.ID).Error)
	}
}

func TestSocketSurvivesEventWithoutPayload(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()
	socket := thread.Seeker.ConnectSocket()

	require.NoError(t, socket.WritePacket(`42["message:send"]`))

	assert.Nil(t, socket.TrySendText(thread.ID, "Hello").Error)
}

func TestSocketMalformedPacketAffectsNoOtherSocket(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()
	socket, hostSocket := thread.Seeker.ConnectSocket(), thread.Host.ConnectSocket()

	require.NoError(t, socket.WritePacket(`42[`))
	socket.WaitUntilClosed()

	assert.Nil(t, hostSocket.TrySendText(thread.ID, "Hello").Error)
}

func TestSocketIsUnregisteredAfterClosing(t *testing.T) {
	server := testserver.New(t)
	socket := server.CreateVerifiedStudent().ConnectSocket()
	require.Equal(t, 1, server.App.Realtime.CountSockets())

	socket.Close()

	server.WaitUntil(func() bool { return server.App.Realtime.CountSockets() == 0 })
}
