package httpapi

import (
	"context"

	"verandah/server/api"
	"verandah/server/internal/auth"
	"verandah/server/internal/model"
)

func (h *Handler) RequestSignInCode(ctx context.Context, request api.RequestSignInCodeRequestObject) (api.RequestSignInCodeResponseObject, error) {
	phone, err := h.Auth.RequestSignInCode(ctx, request.Body.Phone, model.Language(getValue(request.Body.Language)), getClientIP(ctx))
	if err != nil {
		return nil, err
	}
	return api.RequestSignInCode200JSONResponse{Phone: phone, ResendAfterSeconds: int(h.Auth.Limits.CodeResendDelay.Seconds())}, nil
}

func (h *Handler) VerifySignInCode(ctx context.Context, request api.VerifySignInCodeRequestObject) (api.VerifySignInCodeResponseObject, error) {
	token, user, err := h.Auth.SignIn(ctx, request.Body.Phone, request.Body.Code, model.Language(getValue(request.Body.Language)))
	if err != nil {
		return nil, err
	}
	return api.VerifySignInCode200JSONResponse{Token: token, User: newUserResponse(user)}, nil
}

func (h *Handler) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	if err := h.Auth.SignOut(ctx, auth.CallerFromContext(ctx)); err != nil {
		return nil, err
	}
	return api.SignOut204Response{}, nil
}
