package testserver

import (
	"github.com/google/uuid"

	"verandah/server/api"
)

// ListNotifications returns the first page of the user's notifications, newest first.
func (c *Client) ListNotifications() []api.Notification {
	return Decode[api.NotificationPage](c.Get("/notifications")).Items
}

// ListNotificationTypes returns the types of ListNotifications.
func (c *Client) ListNotificationTypes() []string {
	types := []string{}
	for _, item := range c.ListNotifications() {
		types = append(types, item.Type)
	}
	return types
}

// GetUnreadNotificationCount returns the number on the user's bell.
func (c *Client) GetUnreadNotificationCount() int {
	return Decode[api.UnreadNotificationCount](c.Get("/notifications/unread-count")).UnreadCount
}

// RegisterDevice gives the client's session a new push token and returns it.
func (c *Client) RegisterDevice() string {
	token := uuid.NewString()
	c.Put("/me/device-token", Object{"platform": "ios", "token": token}).RequireSuccess()
	return token
}

// SetNotificationCategory switches one of the user's toggles.
func (c *Client) SetNotificationCategory(category api.NotificationCategory, isEnabled bool) {
	c.Put("/me/notification-settings/"+string(category), Object{"isEnabled": isEnabled}).RequireSuccess()
}
