package httpapi

import (
	"context"

	"verandah/server/api"
	"verandah/server/internal/account"
	"verandah/server/internal/auth"
	"verandah/server/internal/model"
)

func (h *Handler) GetCurrentUser(ctx context.Context, _ api.GetCurrentUserRequestObject) (api.GetCurrentUserResponseObject, error) {
	return api.GetCurrentUser200JSONResponse(newUserResponse(auth.UserFromContext(ctx))), nil
}

func (h *Handler) UpdateCurrentUser(ctx context.Context, request api.UpdateCurrentUserRequestObject) (api.UpdateCurrentUserResponseObject, error) {
	user, err := h.Accounts.UpdateProfile(ctx, auth.UserFromContext(ctx).ID, account.ProfileUpdate{
		DisplayName: request.Body.DisplayName,
		Language:    convertOptionalString[model.Language](request.Body.Language),
		Role:        convertOptionalString[model.Role](request.Body.Role),
		CampusID:    request.Body.CampusID,
		IsAdult:     request.Body.IsAdult,
		Bio:         request.Body.Bio,
		Gender:      convertOptionalString[model.Gender](request.Body.Gender),
	})
	if err != nil {
		return nil, err
	}
	return api.UpdateCurrentUser200JSONResponse(newUserResponse(user)), nil
}

func (h *Handler) SetCurrentUserPhoto(ctx context.Context, request api.SetCurrentUserPhotoRequestObject) (api.SetCurrentUserPhotoResponseObject, error) {
	user, err := h.Accounts.SetPhoto(ctx, auth.UserFromContext(ctx).ID, &request.Body.Key)
	if err != nil {
		return nil, err
	}
	return api.SetCurrentUserPhoto200JSONResponse(newUserResponse(user)), nil
}

func (h *Handler) DeleteCurrentUserPhoto(ctx context.Context, _ api.DeleteCurrentUserPhotoRequestObject) (api.DeleteCurrentUserPhotoResponseObject, error) {
	user, err := h.Accounts.SetPhoto(ctx, auth.UserFromContext(ctx).ID, nil)
	if err != nil {
		return nil, err
	}
	return api.DeleteCurrentUserPhoto200JSONResponse(newUserResponse(user)), nil
}

func (h *Handler) ChangePhone(ctx context.Context, request api.ChangePhoneRequestObject) (api.ChangePhoneResponseObject, error) {
	user, err := h.Accounts.ChangePhone(ctx, auth.CallerFromContext(ctx), request.Body.Phone, request.Body.Code)
	if err != nil {
		return nil, err
	}
	return api.ChangePhone200JSONResponse(newUserResponse(user)), nil
}

func (h *Handler) RequestPhoneChangeCode(ctx context.Context, request api.RequestPhoneChangeCodeRequestObject) (api.RequestPhoneChangeCodeResponseObject, error) {
	phone, err := h.Accounts.RequestPhoneChangeCode(ctx, auth.UserFromContext(ctx), request.Body.Phone, getClientIP(ctx))
	if err != nil {
		return nil, err
	}
	return api.RequestPhoneChangeCode200JSONResponse{Phone: phone, ResendAfterSeconds: int(h.Auth.Limits.CodeResendDelay.Seconds())}, nil
}

func (h *Handler) DeleteCurrentUser(ctx context.Context, _ api.DeleteCurrentUserRequestObject) (api.DeleteCurrentUserResponseObject, error) {
	if err := h.Accounts.DeleteAccount(ctx, auth.UserFromContext(ctx).ID); err != nil {
		return nil, err
	}
	return api.DeleteCurrentUser204Response{}, nil
}

func newUserResponse(user *model.User) api.User {
	return api.User{
		ID:                   user.ID,
		Phone:                user.Phone,
		Email:                user.Email,
		Role:                 api.Role(user.Role),
		Language:             api.Language(user.Language),
		DisplayName:          user.DisplayName,
		PhotoKey:             user.PhotoKey,
		Bio:                  user.Bio,
		Gender:               api.Gender(user.Gender),
		PhoneVerified:        true,
		StudentEmailVerified: user.Email != nil,
		IDStatus:             api.IDStatus(user.IDStatus),
		CampusID:             user.CampusID,
		IsOnboarded:          user.IsOnboarded(),
		IsSuspended:          user.SuspendedAt != nil,
		CreatedAt:            user.CreatedAt,
	}
}

func newPublicUserResponse(user *model.User) api.PublicUser {
	return api.PublicUser{
		ID:                   user.ID,
		DisplayName:          user.DisplayName,
		PhotoKey:             user.PhotoKey,
		Role:                 api.Role(user.Role),
		IDVerified:           user.IDStatus == model.IDStatusVerified,
		StudentEmailVerified: user.Email != nil,
	}
}
