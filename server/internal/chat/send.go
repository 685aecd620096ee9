package chat

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"
	"unicode/utf8"

	"github.com/google/uuid"

	"verandah/server/internal/access"
	"verandah/server/internal/apperror"
	"verandah/server/internal/database"
	"verandah/server/internal/input"
	"verandah/server/internal/model"
)

const maxMessageLength = 2000

// SendRequest is one message:send event. It has either Text or ListingID.
type SendRequest struct {
	SenderID  uuid.UUID
	SessionID uuid.UUID
	MessageID uuid.UUID
	ThreadID  uuid.UUID
	Text      string
	// Lang is a hint. It defaults to the sender's language.
	Lang      model.Language
	ListingID *uuid.UUID
	// OriginID names the instance that delivers the result to its own sockets.
	OriginID uuid.UUID
}

// SendResult is a stored message, as its sender sees it and without its shared listing.
type SendResult struct {
	Message Message
	// ViewerIDs holds the sender and the recipients. It is empty for a resend, which is not delivered again.
	ViewerIDs []uuid.UUID
}

// UnknownOutcomeError reports an insert that lost its connection or timed out, and so may have committed.
type UnknownOutcomeError struct {
	RecipientIDs []uuid.UUID
	cause        error
}

func (e *UnknownOutcomeError) Error() string { return "outcome is unknown: " + e.cause.Error() }

func (e *UnknownOutcomeError) Unwrap() error { return e.cause }

// SendMessage translates, checks and stores a message, or returns the stored one for a resend.
// A text message without flags or pushes takes one read and one write statement.
func (s *Service) SendMessage(ctx context.Context, request SendRequest) (SendResult, error) {
	request.Text = input.TrimText(request.Text)
	if err := validateSendRequest(request); err != nil {
		return SendResult{}, err
	}
	state, err := s.readSendState(ctx, request)
	if err != nil {
		return SendResult{}, err
	}
	if state.IsResend {
		return s.getStoredMessage(ctx, request)
	}
	if err := s.authorizeSend(request, state); err != nil {
		return SendResult{}, err
	}

	message, err := s.createMessage(ctx, request, state)
	if err != nil {
		return SendResult{}, err
	}
	viewerIDs, err := s.storeMessage(ctx, &message, state, request.OriginID)
	if database.IsViolation(err, "messages_pkey") {
		return s.getStoredMessage(ctx, request)
	}
	if errors.Is(err, context.DeadlineExceeded) || database.IsUnavailable(err) {
		return SendResult{}, &UnknownOutcomeError{RecipientIDs: parseIDs(state.RecipientIDs), cause: err}
	}
	if err != nil {
		return SendResult{}, err
	}
	return SendResult{Message: Message{Message: message, ViewerID: request.SenderID, SenderName: state.SenderName}, ViewerIDs: viewerIDs}, nil
}

func validateSendRequest(request SendRequest) error {
	switch characterCount := utf8.RuneCountInString(request.Text); {
	case request.MessageID == uuid.Nil:
		return apperror.FieldRequired.Errorf("clientMessageId is required")
	case request.Lang != "" && !slices.Contains(model.Languages, request.Lang):
		return apperror.FieldInvalid.Errorf("lang is not one of %v", model.Languages)
	case !input.IsStorable(request.Text):
		return apperror.FieldInvalid.Errorf("text contains NUL or invalid UTF-8")
	case request.ListingID != nil && characterCount > 0:
		return apperror.FieldInvalid.Errorf("text and listingId are mutually exclusive")
	case request.ListingID == nil && characterCount == 0:
		return apperror.MessageEmpty.Errorf("text is blank")
	case characterCount > maxMessageLength:
		return apperror.MessageTooLong.Errorf("text has %d characters, maximum is %d", characterCount, maxMessageLength).
			WithParameters(apperror.Parameters{"maximum": maxMessageLength})
	}
	return nil
}

func (s *Service) createMessage(ctx context.Context, request SendRequest, state sendState) (model.Message, error) {
	message := model.Message{
		ID:           request.MessageID,
		ThreadID:     request.ThreadID,
		SenderID:     &request.SenderID,
		Kind:         model.MessageText,
		Text:         request.Text,
		Lang:         cmp.Or(request.Lang, state.SenderLanguage),
		Translations: map[string]string{},
		ScamFlags:    []string{},
	}
	if request.ListingID != nil {
		message.Kind, message.SharedListingID = model.MessageListing, request.ListingID
		_, err := access.GetVisibleListing(s.DB.WithContext(ctx), request.SenderID, *request.ListingID)
		return message, err
	}
	message.Translations = s.translateText(ctx, message.Text, message.Lang, state.RecipientLanguages)
	s.applyScamRules(&message, state)
	return message, nil
}

func (s *Service) getStoredMessage(ctx context.Context, request SendRequest) (SendResult, error) {
	var message Message
	err := selectMessages(s.DB.WithContext(ctx)).
		Where("message.id = ? AND thread_id = ? AND viewer_id = ? AND sender_id = viewer_id", request.MessageID, request.ThreadID, request.SenderID).
		Take(&message).Error
	if err != nil {
		conflictError := apperror.Conflict.Errorf("clientMessageId %s belongs to another message", request.MessageID)
		return SendResult{}, fmt.Errorf("read resent message: %w", database.ReplaceNotFound(err, conflictError))
	}
	return SendResult{Message: message}, nil
}
