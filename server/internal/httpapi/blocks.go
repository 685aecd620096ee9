package httpapi

import (
	"context"

	"verandah/server/api"
	"verandah/server/internal/account"
	"verandah/server/internal/auth"
)

func (h *Handler) ListBlockedUsers(ctx context.Context, request api.ListBlockedUsersRequestObject) (api.ListBlockedUsersResponseObject, error) {
	page, err := h.Accounts.ListBlockedUsers(ctx, auth.UserFromContext(ctx).ID, newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListBlockedUsers200JSONResponse{Items: mapSlice(page.Items, newBlockedUserResponse), NextCursor: page.NextCursor}, nil
}

func (h *Handler) BlockUser(ctx context.Context, request api.BlockUserRequestObject) (api.BlockUserResponseObject, error) {
	if err := h.Accounts.BlockUser(ctx, auth.UserFromContext(ctx).ID, request.ID); err != nil {
		return nil, err
	}
	return api.BlockUser204Response{}, nil
}

func (h *Handler) UnblockUser(ctx context.Context, request api.UnblockUserRequestObject) (api.UnblockUserResponseObject, error) {
	if err := h.Accounts.UnblockUser(ctx, auth.UserFromContext(ctx).ID, request.ID); err != nil {
		return nil, err
	}
	return api.UnblockUser204Response{}, nil
}

func newBlockedUserResponse(blockedUser account.BlockedUser) api.BlockedUser {
	return api.BlockedUser{User: newPublicUserResponse(&blockedUser.User), BlockedAt: blockedUser.BlockedAt}
}
