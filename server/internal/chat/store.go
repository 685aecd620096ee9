package chat

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"verandah/server/internal/event"
	"verandah/server/internal/model"
	"verandah/server/internal/notification"
)

// InsertMessageSQL is the second of a send's two statements. The thread's row lock orders its messages,
// and a duplicate ID undoes the whole statement, so sequence numbers have no gaps. Membership, blocks and the
// rate limit are checked again, because translation can take seconds. The sender's advisory lock makes that
// limit exact across instances.
const InsertMessageSQL = `
WITH rate_limit AS (
    SELECT get_rate_limited_since(@senderID, @windowStart, @allowedCount) AS since
    FROM pg_advisory_xact_lock(uuid_hash_extended(@senderID, 0))
), thread AS (
    UPDATE threads SET last_sequence = last_sequence + 1, last_message_at = @sentAt
    WHERE id = @threadID AND EXISTS (SELECT FROM visible_threads WHERE id = @threadID AND viewer_id = @senderID)
      AND (SELECT since FROM rate_limit) IS NULL
    RETURNING id, last_sequence, last_message_at
), message AS (
    INSERT INTO messages (id, thread_id, sequence, sent_at, sender_id, kind, text, lang, translations, scam_flags,
                          has_payment_reminder, shared_listing_id)
    SELECT @messageID, id, last_sequence, last_message_at, @senderID, @kind, @text, @lang, @translations, @scamFlags,
           @hasPaymentReminder, @sharedListingID
    FROM thread
    RETURNING sequence, pg_notify(@channel, @event)
)
SELECT (SELECT since FROM rate_limit) AS rate_limited_since, (SELECT sequence FROM message),
       ARRAY(SELECT user_id FROM thread_recipients WHERE thread_id = @threadID AND sender_id = @senderID) AS recipient_ids`

var insertMessageStatement = newStatement(InsertMessageSQL)

// storeMessage sets the message's Sequence and SentAt, and returns its recipients followed by its sender.
func (s *Service) storeMessage(ctx context.Context, message *model.Message, state sendState, originID uuid.UUID) ([]uuid.UUID, error) {
	senderID := *message.SenderID
	storedEvent := event.Event{Type: event.MessageStored, ID: message.ID, UserIDs: append(parseIDs(state.RecipientIDs), senderID), OriginID: originID}
	message.SentAt = s.Clock.Now()
	isFlagged := len(message.ScamFlags) > 0
	isPushed := state.HasPushRecipient && s.Notifications.PushSender != nil

	if !isFlagged && !isPushed {
		recipientIDs, err := s.insertMessage(s.DB.WithContext(ctx), message, storedEvent)
		return append(recipientIDs, senderID), err
	}
	var recipientIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if recipientIDs, err = s.insertMessage(tx, message, storedEvent); err != nil {
			return err
		}
		if isFlagged {
			if err := s.Reports.CreateScamReport(tx, senderID, state.SenderName); err != nil {
				return err
			}
		}
		if !isPushed {
			return nil
		}
		return s.Notifications.QueuePush(tx, recipientIDs, notification.Notice{
			Type:    "message_received",
			ActorID: &senderID,
			Target:  notification.Target{Type: notification.TargetThread, ID: message.ThreadID},
		})
	})
	return append(recipientIDs, senderID), err
}

func (s *Service) insertMessage(db *gorm.DB, message *model.Message, storedEvent event.Event) ([]uuid.UUID, error) {
	translations, err := json.Marshal(message.Translations)
	if err != nil {
		return nil, err
	}
	eventPayload, err := json.Marshal(storedEvent)
	if err != nil {
		return nil, err
	}

	var rateLimitedSince *time.Time
	var sequence *int32
	var recipientIDs pq.StringArray
	err = insertMessageStatement.queryRow(db, map[string]any{
		"messageID":          message.ID,
		"threadID":           message.ThreadID,
		"senderID":           *message.SenderID,
		"sentAt":             message.SentAt,
		"windowStart":        message.SentAt.Add(-rateLimitWindow),
		"allowedCount":       s.Limits.MessagesPerMinute,
		"kind":               string(message.Kind),
		"text":               message.Text,
		"lang":               string(message.Lang),
		"translations":       string(translations),
		"scamFlags":          []string(message.ScamFlags),
		"hasPaymentReminder": message.HasPaymentReminder,
		"sharedListingID":    message.SharedListingID,
		"channel":            event.Channel,
		"event":              string(eventPayload),
	}).Scan(&rateLimitedSince, &sequence, &recipientIDs)
	switch {
	case err != nil:
		return nil, fmt.Errorf("insert messageId %s: %w", message.ID, err)
	case rateLimitedSince != nil:
		return nil, s.newRateLimitError(*rateLimitedSince)
	case sequence == nil:
		return nil, newThreadNotFoundError(message.ThreadID)
	}
	message.Sequence = *sequence
	return parseIDs(recipientIDs), nil
}
