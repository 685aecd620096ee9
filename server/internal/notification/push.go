package notification

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"gorm.io/gorm"

	"verandah/server/internal/database"
	"verandah/server/internal/job"
	"verandah/server/internal/model"
)

// With River's backoff, the last attempt is about six minutes after the first. A later push would be stale.
var pushInsertOptions = river.InsertOpts{Queue: job.QueuePush, MaxAttempts: 5}

// pushOnlyNotice is a notice without a row in the list.
type pushOnlyNotice struct {
	Type    string     `json:"type"`
	ActorID *uuid.UUID `json:"actorId,omitempty"`
	Target  Target     `json:"target"`
}

type fanOutPushArgs struct {
	UserIDs  []uuid.UUID    `json:"userIds"`
	Category Category       `json:"category"`
	Notice   pushOnlyNotice `json:"notice"`
}

func (fanOutPushArgs) Kind() string { return "fan_out_push" }

func (fanOutPushArgs) InsertOpts() river.InsertOpts { return pushInsertOptions }

// deliverPushArgs names one device, so that a retry does not repeat the push on the others.
// It has either NotificationID or Notice.
type deliverPushArgs struct {
	SessionID      uuid.UUID       `json:"sessionId"`
	NotificationID *uuid.UUID      `json:"notificationId,omitempty"`
	Notice         *pushOnlyNotice `json:"notice,omitempty"`
}

func (deliverPushArgs) Kind() string { return "deliver_push" }

func (deliverPushArgs) InsertOpts() river.InsertOpts { return pushInsertOptions }

type device struct {
	model.DeviceToken
	Language model.Language
}

func (s *Service) fanOutPush(ctx context.Context, pushJob *river.Job[fanOutPushArgs]) error {
	db := s.DB.WithContext(ctx)
	var sessionIDs []uuid.UUID
	err := db.Model(&model.DeviceToken{}).Where("user_id IN ?", pushJob.Args.UserIDs).
		Where("NOT EXISTS (SELECT FROM muted_notification_categories WHERE user_id = device_tokens.user_id AND category = ?)", string(pushJob.Args.Category)).
		Pluck("session_id", &sessionIDs).Error
	if err != nil {
		return fmt.Errorf("find devices: %w", err)
	}
	jobs := make([]river.JobArgs, len(sessionIDs))
	for index, sessionID := range sessionIDs {
		jobs[index] = deliverPushArgs{SessionID: sessionID, Notice: &pushJob.Args.Notice}
	}
	return s.Jobs.Enqueue(db, jobs...)
}

// deliverPush does nothing if, since the job was queued, the session has ended or the notification has been read.
func (s *Service) deliverPush(ctx context.Context, pushJob *river.Job[deliverPushArgs]) error {
	if s.PushSender == nil {
		return nil
	}
	db := s.DB.WithContext(ctx)
	var recipient device
	err := db.Raw(`
		SELECT device_tokens.*, users.language FROM device_tokens
		JOIN sessions ON sessions.id = device_tokens.session_id JOIN users ON users.id = device_tokens.user_id
		WHERE device_tokens.session_id = ? AND sessions.expires_at > ?`, pushJob.Args.SessionID, s.Clock.Now()).Take(&recipient).Error
	if err != nil {
		return database.ReplaceNotFound(err, nil)
	}
	row, err := findPushRow(db, pushJob.Args)
	if err != nil {
		return database.ReplaceNotFound(err, nil)
	}

	err = s.PushSender.SendPush(ctx, newPush(recipient, row.render(recipient.Language)))
	if errors.Is(err, ErrDeviceTokenInvalid) {
		s.Logger.InfoContext(ctx, "removing an invalid device token", "platform", recipient.Platform)
		return db.Delete(&model.DeviceToken{}, "token = ?", recipient.Token).Error
	}
	return err
}

// findPushRow returns the stored notification, or an equivalent without an ID for a push-only notice.
func findPushRow(db *gorm.DB, args deliverPushArgs) (notificationRow, error) {
	var row notificationRow
	if args.Notice == nil {
		err := selectNotifications(db).Where("notifications.id = ? AND NOT is_read", args.NotificationID).Take(&row).Error
		return row, err
	}
	row.Notification = model.Notification{
		Type: args.Notice.Type, TargetType: string(args.Notice.Target.Type), TargetID: args.Notice.Target.getOptionalID(),
	}
	err := db.Raw("SELECT (SELECT display_name FROM users WHERE id = ?)", args.Notice.ActorID).Row().Scan(&row.ActorName)
	return row, err
}

// newPush builds the data that the PushData schema of openapi.yaml describes.
func newPush(recipient device, item Item) Push {
	data := map[string]string{"targetType": item.TargetType}
	if item.TargetID != nil {
		data["targetId"] = item.TargetID.String()
	}
	if item.ID != uuid.Nil {
		data["notificationId"] = item.ID.String()
	}
	return Push{Token: recipient.Token, Platform: Platform(recipient.Platform), Title: item.Title, Body: item.Body, Data: data}
}
