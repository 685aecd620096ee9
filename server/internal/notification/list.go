package notification

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"verandah/server/internal/database"
	"verandah/server/internal/event"
	"verandah/server/internal/model"
)

// maxUnreadCount bounds the work of counting. The app's badge shows 99+.
const maxUnreadCount = 100

var newestFirst = database.TimeOrder{TimeColumn: "notifications.created_at", IDColumn: "notifications.id", IsNewestFirst: true}

// Item is a notification with its text in the reader's language.
type Item struct {
	model.Notification
	Category Category
	Title    string
	Body     string
}

type notificationRow struct {
	model.Notification
	// ActorName is nil if the actor's account is deleted.
	ActorName *string
}

func (row notificationRow) render(language model.Language) Item {
	title, body := embeddedCatalog.renderText(row.Type, string(language), row.ActorName, row.Parameters)
	category := cmp.Or(embeddedCatalog.Types[row.Type].Category, CategoryAccount)
	return Item{Notification: row.Notification, Category: category, Title: title, Body: body}
}

func selectNotifications(db *gorm.DB) *gorm.DB {
	return db.Table("notifications").Select("notifications.*, (SELECT display_name FROM users WHERE id = actor_id) AS actor_name")
}

// ListNotifications returns one page of user's notifications, newest first.
func (s *Service) ListNotifications(ctx context.Context, user *model.User, request database.PageRequest) (database.Page[Item], error) {
	query := selectNotifications(s.DB.WithContext(ctx)).Where("user_id = ?", user.ID)
	rows, err := database.FindPage(query, request, newestFirst, func(row notificationRow) database.Cursor {
		return database.NewTimeCursor(row.CreatedAt, row.ID)
	})
	if err != nil {
		return database.Page[Item]{}, fmt.Errorf("list notifications of userId %s: %w", user.ID, err)
	}
	items := make([]Item, len(rows.Items))
	for index, row := range rows.Items {
		items[index] = row.render(user.Language)
	}
	return database.Page[Item]{Items: items, NextCursor: rows.NextCursor}, nil
}

// CountUnread returns the number of userID's unread notifications, up to maxUnreadCount.
func (s *Service) CountUnread(ctx context.Context, userID uuid.UUID) (int, error) {
	var unreadCount int
	err := s.DB.WithContext(ctx).
		Raw("SELECT count(*) FROM (SELECT FROM notifications WHERE user_id = ? AND NOT is_read LIMIT ?) AS unread", userID, maxUnreadCount).
		Scan(&unreadCount).Error
	if err != nil {
		return 0, fmt.Errorf("count unread notifications of userId %s: %w", userID, err)
	}
	return unreadCount, nil
}

// MarkRead marks one of userID's notifications as read, and with includeOlder every earlier one.
func (s *Service) MarkRead(ctx context.Context, userID, notificationID uuid.UUID, includeOlder bool) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		query := tx.Model(&model.Notification{}).Where("user_id = ? AND NOT is_read", userID)
		if includeOlder {
			query = query.Where("(created_at, id) <= (SELECT created_at, id FROM notifications WHERE id = ? AND user_id = ?)", notificationID, userID)
		} else {
			query = query.Where("id = ?", notificationID)
		}
		result := query.Update("is_read", true)
		if result.Error != nil {
			return fmt.Errorf("mark notificationId %s as read: %w", notificationID, result.Error)
		}
		if result.RowsAffected == 0 {
			return nil
		}
		return event.PublishChange(tx, resourceName, userID)
	})
}
