package httpapi

import (
	"context"

	"verandah/server/api"
	"verandah/server/internal/auth"
	"verandah/server/internal/model"
	"verandah/server/internal/notification"
)

func (h *Handler) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	page, err := h.Notifications.ListNotifications(ctx, auth.UserFromContext(ctx), newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListNotifications200JSONResponse{Items: mapSlice(page.Items, newNotificationResponse), NextCursor: page.NextCursor}, nil
}

func (h *Handler) GetUnreadNotificationCount(ctx context.Context, _ api.GetUnreadNotificationCountRequestObject) (api.GetUnreadNotificationCountResponseObject, error) {
	unreadCount, err := h.Notifications.CountUnread(ctx, auth.UserFromContext(ctx).ID)
	if err != nil {
		return nil, err
	}
	return api.GetUnreadNotificationCount200JSONResponse{UnreadCount: unreadCount}, nil
}

func (h *Handler) MarkNotificationRead(ctx context.Context, request api.MarkNotificationReadRequestObject) (api.MarkNotificationReadResponseObject, error) {
	if err := h.Notifications.MarkRead(ctx, auth.UserFromContext(ctx).ID, request.ID, getValue(request.Params.IncludeOlder)); err != nil {
		return nil, err
	}
	return api.MarkNotificationRead204Response{}, nil
}

func (h *Handler) GetNotificationSettings(ctx context.Context, _ api.GetNotificationSettingsRequestObject) (api.GetNotificationSettingsResponseObject, error) {
	settings, err := h.Notifications.GetSettings(ctx, auth.UserFromContext(ctx).ID)
	if err != nil {
		return nil, err
	}
	return api.GetNotificationSettings200JSONResponse{
		MutedCategories: convertStrings[api.NotificationCategory](settings.MutedCategories),
		IsPushAvailable: settings.IsPushAvailable,
	}, nil
}

func (h *Handler) SetNotificationCategory(ctx context.Context, request api.SetNotificationCategoryRequestObject) (api.SetNotificationCategoryResponseObject, error) {
	err := h.Notifications.SetCategoryEnabled(ctx, auth.UserFromContext(ctx).ID, notification.Category(request.Category), request.Body.IsEnabled)
	if err != nil {
		return nil, err
	}
	return api.SetNotificationCategory204Response{}, nil
}

func (h *Handler) RegisterDeviceToken(ctx context.Context, request api.RegisterDeviceTokenRequestObject) (api.RegisterDeviceTokenResponseObject, error) {
	caller := auth.CallerFromContext(ctx)
	err := h.Notifications.RegisterDeviceToken(ctx, model.DeviceToken{
		SessionID: caller.SessionID, UserID: caller.User.ID, Platform: string(request.Body.Platform), Token: request.Body.Token,
	})
	if err != nil {
		return nil, err
	}
	return api.RegisterDeviceToken204Response{}, nil
}

func newNotificationResponse(item notification.Item) api.Notification {
	return api.Notification{
		ID:         item.ID,
		Type:       item.Type,
		Category:   api.NotificationCategory(item.Category),
		Title:      item.Title,
		Body:       item.Body,
		TargetType: api.NotificationTargetType(item.TargetType),
		TargetID:   item.TargetID,
		IsRead:     item.IsRead,
		CreatedAt:  item.CreatedAt,
	}
}
