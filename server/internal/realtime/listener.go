package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"

	"verandah/server/internal/event"
)

const (
	listenerReconnectDelay = time.Second
	listenerStartTimeout   = 30 * time.Second
)

// eventHandler receives the NOTIFY payloads of every instance.
type eventHandler struct {
	server      *Server
	markStarted func()
}

func (h eventHandler) HandleNotification(ctx context.Context, notification *pgconn.Notification, _ *pgx.Conn) error {
	var published event.Event
	if err := json.Unmarshal([]byte(notification.Payload), &published); err != nil {
		return fmt.Errorf("decode event: %w", err)
	}
	h.server.deliverEvent(ctx, published)
	return nil
}

// HandleBacklog runs after each LISTEN. Messages and revocations may have been missed before it,
// so every app must reconnect, which checks its session and makes it fetch what it lacks.
func (h eventHandler) HandleBacklog(context.Context, string, *pgx.Conn) error {
	for _, target := range h.server.connections.listAll() {
		target.closeTransport()
	}
	h.markStarted()
	return nil
}

func (s *Server) startListener(ctx context.Context) error {
	listener := &pgxlisten.Listener{
		Connect:        func(ctx context.Context) (*pgx.Conn, error) { return pgx.Connect(ctx, s.DatabaseURL) },
		ReconnectDelay: listenerReconnectDelay,
		LogError: func(ctx context.Context, err error) {
			if ctx.Err() == nil {
				s.Logger.Warn("event listener failed", "error", err)
			}
		},
	}
	started, stopped := make(chan struct{}), make(chan struct{})
	listener.Handle(event.Channel, eventHandler{server: s, markStarted: sync.OnceFunc(func() { close(started) })})

	ctx, cancel := context.WithCancel(ctx)
	s.stopListener = func() {
		cancel()
		<-stopped
	}
	go func() {
		defer close(stopped)
		// Listen returns only when ctx ends.
		_ = listener.Listen(ctx)
	}()

	select {
	case <-started:
		return nil
	case <-time.After(listenerStartTimeout):
		s.stopListener()
		return fmt.Errorf("LISTEN on channel %s did not succeed within %s", event.Channel, listenerStartTimeout)
	}
}
