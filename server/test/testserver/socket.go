package testserver

import (
	"context"
	"encoding/json"
	"sync"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"verandah/server/api"
	"verandah/server/internal/apperror"
	"verandah/server/internal/event"
	"verandah/server/test/socketclient"
)

// Socket is one user's Socket.IO connection. It records the events that it receives.
type Socket struct {
	*socketclient.Client
	user *Client

	mutex          sync.Mutex
	payloadsByName map[string][]json.RawMessage
}

// ConnectSocket opens a socket that closes when the test ends.
func (c *Client) ConnectSocket() *Socket {
	socket, err := c.TryConnectSocket()
	require.NoError(c.Server.T, err)
	return socket
}

// TryConnectSocket is ConnectSocket for a handshake that may fail.
func (c *Client) TryConnectSocket() (*Socket, error) {
	ctx, cancel := context.WithTimeout(c.Server.T.Context(), waitTimeout)
	defer cancel()
	socket := &Socket{user: c, payloadsByName: map[string][]json.RawMessage{}}
	var err error
	if socket.Client, err = socketclient.Connect(ctx, c.Server.URL, c.Token, socket.recordEvent); err != nil {
		return nil, err
	}
	c.Server.T.Cleanup(socket.Close)
	return socket, nil
}

// EmitMessage emits message:send and returns its acknowledgement.
func (s *Socket) EmitMessage(payload any) (ack api.MessageSendAck) {
	s.emitEvent("message:send", payload, &ack)
	return ack
}

// TrySendText sends text with a new clientMessageId.
func (s *Socket) TrySendText(threadID uuid.UUID, text string) api.MessageSendAck {
	return s.EmitMessage(Object{"clientMessageId": uuid.New(), "threadId": threadID, "text": text, "lang": s.user.Language})
}

// SendText sends text and requires that it is stored.
func (s *Socket) SendText(threadID uuid.UUID, text string) api.Message {
	ack := s.TrySendText(threadID, text)
	require.Nil(s.user.Server.T, ack.Error)
	return *ack.Message
}

// JoinThread emits thread:join and returns its acknowledgement.
func (s *Socket) JoinThread(threadID uuid.UUID) (ack api.ThreadJoinAck) {
	s.emitEvent("thread:join", Object{"threadId": threadID}, &ack)
	return ack
}

// WaitUntilClosed returns when the server has ended the connection.
func (s *Socket) WaitUntilClosed() {
	s.user.Server.WaitUntil(func() bool {
		select {
		case <-s.Done():
			return true
		default:
			return false
		}
	})
}

// ListMessages returns the message:new payloads of everything that was stored before the call.
func (s *Socket) ListMessages() []api.Message {
	return ListEvents[api.Message](s, "message:new")
}

// ListEvents returns the payloads of the events with name that were published before the call.
// It publishes a marker and waits for it, so an event that is absent from the result was not sent.
func ListEvents[Payload any](socket *Socket, name string) []Payload {
	server := socket.user.Server
	marker := api.ResourceChangedEvent{Resource: uuid.NewString()}
	require.NoError(server.T, event.PublishChange(server.DB, marker.Resource, socket.user.ID))
	server.WaitUntil(func() bool {
		for _, change := range decodeEvents[api.ResourceChangedEvent](socket, "resource:changed") {
			if change == marker {
				return true
			}
		}
		return false
	})
	return decodeEvents[Payload](socket, name)
}

// AssertSocketError asserts that an acknowledgement's error has expectedCode.
func (s *Server) AssertSocketError(expectedCode apperror.Code, actual *api.SocketError) {
	s.T.Helper()
	require.NotNil(s.T, actual)
	assert.Equal(s.T, api.ErrorCode(expectedCode), actual.Code)
}

func (s *Socket) emitEvent(name string, payload, ack any) {
	ctx, cancel := context.WithTimeout(s.user.Server.T.Context(), waitTimeout)
	defer cancel()
	require.NoError(s.user.Server.T, s.Emit(ctx, name, payload, ack))
}

func (s *Socket) recordEvent(name string, payload json.RawMessage) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.payloadsByName[name] = append(s.payloadsByName[name], payload)
}

func decodeEvents[Payload any](socket *Socket, name string) []Payload {
	socket.mutex.Lock()
	defer socket.mutex.Unlock()
	payloads := make([]Payload, len(socket.payloadsByName[name]))
	for index, encoded := range socket.payloadsByName[name] {
		require.NoError(socket.user.Server.T, json.Unmarshal(encoded, &payloads[index]))
	}
	return payloads
}
