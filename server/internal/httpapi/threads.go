package httpapi

import (
	"context"

	"verandah/server/api"
	"verandah/server/internal/auth"
	"verandah/server/internal/chat"
	"verandah/server/internal/model"
)

func (h *Handler) ListThreads(ctx context.Context, request api.ListThreadsRequestObject) (api.ListThreadsResponseObject, error) {
	filter := chat.ThreadFilter{
		Types:        convertStrings[model.ThreadType](getValue(request.Params.Type)),
		ListingID:    request.Params.ListingID,
		IsUnreadOnly: getValue(request.Params.Unread),
	}
	page, err := h.Chat.ListThreads(ctx, auth.UserFromContext(ctx).ID, filter, newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListThreads200JSONResponse{Items: mapSlice(page.Items, newThreadResponse), NextCursor: page.NextCursor}, nil
}

func (h *Handler) OpenListingThread(ctx context.Context, request api.OpenListingThreadRequestObject) (api.OpenListingThreadResponseObject, error) {
	thread, err := h.Chat.OpenListingThread(ctx, auth.UserFromContext(ctx).ID, request.Body.ListingID, request.Body.SeekerID)
	if err != nil {
		return nil, err
	}
	return api.OpenListingThread200JSONResponse(newThreadResponse(&thread)), nil
}

func (h *Handler) GetThread(ctx context.Context, request api.GetThreadRequestObject) (api.GetThreadResponseObject, error) {
	thread, err := h.Chat.GetThread(ctx, auth.UserFromContext(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetThread200JSONResponse(newThreadResponse(&thread)), nil
}

func (h *Handler) GetUnreadMessageCount(ctx context.Context, _ api.GetUnreadMessageCountRequestObject) (api.GetUnreadMessageCountResponseObject, error) {
	unreadCount, err := h.Chat.CountUnreadMessages(ctx, auth.UserFromContext(ctx).ID)
	if err != nil {
		return nil, err
	}
	return api.GetUnreadMessageCount200JSONResponse{Count: unreadCount}, nil
}

func (h *Handler) ListThreadListings(ctx context.Context, _ api.ListThreadListingsRequestObject) (api.ListThreadListingsResponseObject, error) {
	listings, err := h.Chat.ListThreadListings(ctx, auth.UserFromContext(ctx).ID)
	if err != nil {
		return nil, err
	}
	return api.ListThreadListings200JSONResponse{Items: mapSlice(listings, newListingPreviewResponse)}, nil
}

func (h *Handler) ListMessages(ctx context.Context, request api.ListMessagesRequestObject) (api.ListMessagesResponseObject, error) {
	historyRequest := chat.HistoryRequest{Before: request.Params.Before, After: request.Params.After, Limit: getValue(request.Params.Limit)}
	page, err := h.Chat.ListMessages(ctx, auth.UserFromContext(ctx).ID, request.ID, historyRequest)
	if err != nil {
		return nil, err
	}
	return api.ListMessages200JSONResponse{Items: mapSlice(page.Messages, NewMessageResponse), NextCursor: page.NextSequence}, nil
}

func (h *Handler) MarkThreadRead(ctx context.Context, request api.MarkThreadReadRequestObject) (api.MarkThreadReadResponseObject, error) {
	if err := h.Chat.MarkThreadRead(ctx, auth.UserFromContext(ctx).ID, request.ID, request.Body.Sequence); err != nil {
		return nil, err
	}
	return api.MarkThreadRead204Response{}, nil
}

func newThreadResponse(thread *chat.Thread) api.Thread {
	response := api.Thread{
		ID:            thread.ID,
		Type:          api.ThreadType(thread.Type),
		OtherMembers:  mapSlice(thread.OtherMembers, newPublicUserResponse),
		IsCallerHost:  thread.IsViewerHost(),
		CanSend:       thread.CanSend(),
		UnreadCount:   thread.UnreadCount,
		LastMessageAt: thread.LastMessageAt,
	}
	if thread.Listing != nil {
		response.Listing = new(newListingPreviewResponse(thread.Listing))
	}
	if thread.LastMessage != nil {
		response.LastMessage = new(NewMessageResponse(thread.LastMessage))
	}
	return response
}

// NewMessageResponse converts a message for HTTP responses and socket events. A sender does not
// receive their own message's warnings, which would show them how to reword it.
func NewMessageResponse(message *chat.Message) api.Message {
	response := api.Message{
		ID:           message.ID,
		ThreadID:     message.ThreadID,
		Sequence:     message.Sequence,
		SenderID:     message.SenderID,
		SenderName:   message.SenderName,
		Kind:         api.MessageKind(message.Kind),
		Text:         message.Text,
		Lang:         api.Language(message.Lang),
		Translations: message.Translations,
		ScamFlags:    []api.ScamFlag{},
		SentAt:       message.SentAt,
	}
	if !message.IsSentBy(message.ViewerID) {
		response.ScamFlags = convertStrings[api.ScamFlag]([]string(message.ScamFlags))
		response.HasPaymentReminder = message.HasPaymentReminder
	}
	if message.SharedListing != nil {
		response.Listing = new(newListingPreviewResponse(message.SharedListing))
	}
	return response
}
