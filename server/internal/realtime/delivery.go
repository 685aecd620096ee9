package realtime

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"verandah/server/api"
	"verandah/server/internal/chat"
	"verandah/server/internal/event"
	"verandah/server/internal/httpapi"
)

// deliverEvent passes a committed event to this instance's sockets.
func (s *Server) deliverEvent(ctx context.Context, published event.Event) {
	if published.OriginID == s.instanceID {
		return
	}
	connectedUserIDs := slices.DeleteFunc(published.UserIDs, func(userID uuid.UUID) bool { return len(s.connections.listForUser(userID)) == 0 })
	if len(connectedUserIDs) == 0 {
		return
	}

	switch published.Type {
	case event.MessageStored:
		s.deliverStoredMessage(ctx, published.ID, connectedUserIDs)
	case event.ResourceChanged:
		s.emitResourceChanges(connectedUserIDs, published.Resource)
	case event.SessionsRevoked:
		s.forEachConnection(connectedUserIDs, func(target *connection) {
			if published.ID == uuid.Nil || published.ID == target.sessionID {
				s.connections.removeConnection(target)
				target.disconnect()
			}
		})
	}
}

func (s *Server) emitResourceChanges(userIDs []uuid.UUID, resources ...string) {
	s.forEachConnection(userIDs, func(target *connection) {
		for _, resource := range resources {
			target.emitEvent("resource:changed", api.ResourceChangedEvent{Resource: resource})
		}
	})
}

// deliverStoredMessage reads a message that another instance stored.
func (s *Server) deliverStoredMessage(ctx context.Context, messageID uuid.UUID, userIDs []uuid.UUID) {
	ctx, cancel := context.WithTimeout(ctx, eventTimeout)
	defer cancel()
	deliveries, err := s.Chat.ListDeliveries(ctx, messageID, userIDs)
	if err != nil {
		s.handleDeliveryFailure(userIDs, err)
		return
	}
	for _, delivery := range deliveries {
		s.deliverMessage(ctx, delivery, nil)
	}
}

// deliverMessage emits message to its viewer's sockets, except to sender, which gets an acknowledgement.
func (s *Server) deliverMessage(ctx context.Context, message chat.Message, sender *connection) {
	targets := s.connections.listForUser(message.ViewerID)
	if len(targets) == 0 || (len(targets) == 1 && targets[0] == sender) {
		return
	}
	if err := s.Chat.LoadSharedListings(ctx, message.ViewerID, &message); err != nil {
		s.handleDeliveryFailure([]uuid.UUID{message.ViewerID}, err)
		return
	}
	payload := httpapi.NewMessageResponse(&message)
	for _, target := range targets {
		if target == sender {
			continue
		}
		target.emitEvent("message:new", payload)
		if len(payload.ScamFlags) > 0 {
			target.emitEvent("scam:flag", api.ScamFlagEvent{MessageID: payload.ID, ThreadID: payload.ThreadID, Flags: payload.ScamFlags})
		}
	}
}

// handleDeliveryFailure makes the users' apps reconnect, after which they fetch what they missed.
func (s *Server) handleDeliveryFailure(userIDs []uuid.UUID, err error) {
	s.Logger.Error("message delivery failed", "error", err)
	s.forEachConnection(userIDs, (*connection).closeTransport)
}

func (s *Server) forEachConnection(userIDs []uuid.UUID, visit func(*connection)) {
	for _, userID := range userIDs {
		for _, target := range s.connections.listForUser(userID) {
			visit(target)
		}
	}
}
