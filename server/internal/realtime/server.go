// Package realtime serves chat and change events over Socket.IO.
package realtime

import (
	"context"
	"log/slog"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/zishang520/socket.io/servers/socket/v3"
	"github.com/zishang520/socket.io/v3/pkg/types"

	"verandah/server/internal/auth"
	"verandah/server/internal/chat"
)

const (
	maxPacketByteCount = 64 << 10
	handshakeTimeout   = 15 * time.Second
	pingInterval       = 25 * time.Second
	// pingTimeout must exceed pingInterval, or the library drops healthy sockets.
	pingTimeout = 30 * time.Second
	// eventTimeout is below the app's 15 s acknowledgement timeout.
	eventTimeout = 12 * time.Second
)

// Server accepts Socket.IO connections after Start.
type Server struct {
	DatabaseURL string
	Auth        *auth.Service
	Chat        *chat.Service
	Logger      *slog.Logger

	instanceID   uuid.UUID
	socketServer *socket.Server
	handler      http.Handler
	connections  registry
	stopListener func()
}

// Start returns once the server receives every instance's events.
func (s *Server) Start(ctx context.Context) error {
	options := socket.DefaultServerOptions()
	// The library's polling transport has a data race.
	options.SetTransports(types.NewSet(socket.WebSocket))
	options.SetMaxHttpBufferSize(maxPacketByteCount)
	options.SetConnectTimeout(handshakeTimeout)
	options.SetPingInterval(pingInterval)
	options.SetPingTimeout(pingTimeout)
	// React Native sets an Origin of its own. Any origin is safe, because the credential is not a cookie.
	options.SetCors(&types.Cors{Origin: true})

	s.instanceID = uuid.New()
	s.socketServer = socket.NewServer(nil, options)
	s.socketServer.Use(s.authenticateHandshake)
	if err := s.socketServer.On("connection", func(arguments ...any) { s.acceptSocket(arguments[0].(*socket.Socket)) }); err != nil {
		return err
	}
	s.handler = s.socketServer.ServeHandler(options)
	return s.startListener(ctx)
}

// Stop closes every socket. Apps reconnect to another instance and resend unacknowledged messages.
func (s *Server) Stop() {
	s.stopListener()
	s.socketServer.Close(nil)
}

// CountSockets returns the number of authenticated sockets on this instance.
func (s *Server) CountSockets() int {
	return len(s.connections.listAll())
}

func (s *Server) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	s.handler.ServeHTTP(&upgradeWriter{ResponseWriter: writer}, request)
}
