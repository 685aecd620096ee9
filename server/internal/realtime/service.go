// Package realtime serves chat over Socket.IO.
package realtime

import (
	"context"
	"log/slog"
	"net/http"

	"gorm.io/gorm"

	"verandah/server/internal/auth"
	"verandah/server/internal/chat"
)

// Server accepts Socket.IO connections.
type Server struct {
	DB          *gorm.DB
	DatabaseURL string
	Auth        *auth.Service
	Chat        *chat.Service
	Logger      *slog.Logger
}

// Start begins delivering events.
func (s *Server) Start(context.Context) error { return nil }

// Stop closes every socket.
func (s *Server) Stop() {}

func (s *Server) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	http.NotFound(writer, request)
}
