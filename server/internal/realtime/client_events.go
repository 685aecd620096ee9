package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"runtime/debug"

	"github.com/zishang520/socket.io/servers/socket/v3"

	"verandah/server/api"
	"verandah/server/internal/apperror"
	"verandah/server/internal/chat"
	"verandah/server/internal/database"
	"verandah/server/internal/httpapi"
	"verandah/server/internal/model"
)

// The library runs one socket's events in order, on a goroutine that exists only while it has work.

func (s *Server) handleMessageSend(sender *connection, arguments []any) {
	var payload api.MessageSendEvent
	var ack api.MessageSendAck
	ack.Error = s.runEvent("message:send", arguments, &payload, func(ctx context.Context) error {
		message, err := s.sendMessage(ctx, sender, payload)
		ack.Message = message
		return err
	})
	sendAcknowledgement(sender, arguments, ack, ack.Error)

	status := api.MessageStatusEventStatusSent
	if ack.Error != nil {
		status = api.MessageStatusEventStatusFailed
	}
	sender.emitEvent("message:status", api.MessageStatusEvent{ClientMessageID: payload.ClientMessageID, ThreadID: payload.ThreadID, Status: status})
}

func (s *Server) sendMessage(ctx context.Context, sender *connection, payload api.MessageSendEvent) (*api.Message, error) {
	request := chat.SendRequest{
		SenderID:  sender.userID,
		SessionID: sender.sessionID,
		MessageID: payload.ClientMessageID,
		ThreadID:  payload.ThreadID,
		ListingID: payload.ListingID,
		OriginID:  s.instanceID,
	}
	if payload.Text != nil {
		request.Text = *payload.Text
	}
	if payload.Lang != nil {
		request.Lang = model.Language(*payload.Lang)
	}

	sender.sendMutex.Lock()
	defer sender.sendMutex.Unlock()
	result, err := s.Chat.SendMessage(ctx, request)
	if unknownOutcome, isFound := errors.AsType[*chat.UnknownOutcomeError](err); isFound {
		// This instance ignores its own NOTIFY and a resend is not delivered, so nothing else would tell these apps.
		s.emitResourceChanges(append(unknownOutcome.RecipientIDs, sender.userID), chat.ThreadsResource, chat.MessagesResource)
	}
	if err != nil {
		return nil, err
	}
	for _, viewerID := range result.ViewerIDs {
		delivery := result.Message
		delivery.ViewerID = viewerID
		s.deliverMessage(ctx, delivery, sender)
	}
	if err := s.Chat.LoadSharedListings(ctx, sender.userID, &result.Message); err != nil {
		return nil, err
	}
	return new(httpapi.NewMessageResponse(&result.Message)), nil
}

// handleThreadJoin subscribes to nothing, because a user's sockets receive all of their threads.
// It checks access and tells the app whether it has missed messages.
func (s *Server) handleThreadJoin(member *connection, arguments []any) {
	var payload api.ThreadJoinEvent
	var ack api.ThreadJoinAck
	ack.Error = s.runEvent("thread:join", arguments, &payload, func(ctx context.Context) error {
		if _, err := s.Auth.Authenticate(ctx, member.token); err != nil {
			return err
		}
		lastSequence, err := s.Chat.GetLastSequence(ctx, member.userID, payload.ThreadID)
		if err == nil {
			ack.LastSequence = &lastSequence
		}
		return err
	})
	sendAcknowledgement(member, arguments, ack, ack.Error)
}

// runEvent decodes the first argument into payload, runs handle, and converts its error or panic.
func (s *Server) runEvent(name string, arguments []any, payload any, handle func(context.Context) error) (socketError *api.SocketError) {
	defer func() {
		if recovered := recover(); recovered != nil {
			socketError = s.newSocketError(name, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
		}
	}()
	if !decodePayload(arguments, payload) {
		return s.newSocketError(name, apperror.MalformedRequest.Errorf("payload does not match the schema of %s", name))
	}
	ctx, cancel := context.WithTimeout(context.Background(), eventTimeout)
	defer cancel()
	if err := handle(ctx); err != nil {
		return s.newSocketError(name, err)
	}
	return nil
}

// decodePayload discards the decoder's error, which quotes the payload.
func decodePayload(arguments []any, payload any) bool {
	if len(arguments) == 0 {
		return false
	}
	encoded, err := json.Marshal(arguments[0])
	return err == nil && json.Unmarshal(encoded, payload) == nil
}

// sendAcknowledgement answers an event that asked for an answer, then ends a connection whose session is invalid.
func sendAcknowledgement(client *connection, arguments []any, ack any, socketError *api.SocketError) {
	if len(arguments) > 0 {
		if acknowledge, isRequested := arguments[len(arguments)-1].(socket.Ack); isRequested {
			acknowledge([]any{ack}, nil)
		}
	}
	if socketError != nil && (socketError.Code == api.ErrorCodeUnauthenticated || socketError.Code == api.ErrorCodeAccountSuspended) {
		client.disconnect()
	}
}

func (s *Server) newSocketError(eventName string, err error) *api.SocketError {
	applicationError := apperror.From(err)
	socketError := &api.SocketError{Code: api.ErrorCode(applicationError.Code), Parameters: applicationError.Parameters}
	if socketError.Parameters == nil {
		socketError.Parameters = api.ErrorParameters{}
	}
	if applicationError.Code == apperror.Internal {
		s.Logger.Error("socket event failed", "event", eventName, "error", err)
		if errors.Is(err, context.DeadlineExceeded) || database.IsUnavailable(err) {
			socketError.Code = api.ErrorCodeServiceUnavailable
		}
	}
	return socketError
}
