package notification

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/riverqueue/river"
	"gorm.io/gorm"

	"verandah/server/internal/event"
)

// The row locks skip a recipient or actor whose account is being deleted; a foreign key
// violation would abort the caller's transaction. A muted category's rows start as read.
const insertNotificationsQuery = `
	WITH inserted AS (
		INSERT INTO notifications (id, user_id, type, actor_id, parameters, target_type, target_id, is_read, created_at)
		SELECT gen_random_uuid(), users.id, @type, (SELECT id FROM users WHERE id = @actorID FOR KEY SHARE),
			CAST(@parameters AS jsonb), @targetType, CAST(@targetID AS uuid),
			EXISTS (SELECT FROM muted_notification_categories WHERE user_id = users.id AND category = @category),
			CAST(@now AS timestamptz)
		FROM users WHERE id = ANY(@userIDs) FOR KEY SHARE
		RETURNING id, user_id, is_read
	)
	SELECT inserted.id AS notification_id, device_tokens.session_id
	FROM inserted JOIN device_tokens USING (user_id)
	WHERE NOT inserted.is_read`

// Send adds notice to its user's list, queues its push and updates the user's badge when tx commits.
func (s *Service) Send(tx *gorm.DB, notice Notice) error {
	return s.SendToUsers(tx, []uuid.UUID{notice.UserID}, notice)
}

// SendToUsers is Send for each of userIDs, with one insert. It ignores notice.UserID.
func (s *Service) SendToUsers(tx *gorm.DB, userIDs []uuid.UUID, notice Notice) error {
	category, target, err := validateNotice(notice)
	if err != nil || len(userIDs) == 0 {
		return err
	}
	parameters, err := json.Marshal(notice.Parameters)
	if err != nil {
		return err
	}

	var deliveries []struct{ NotificationID, SessionID uuid.UUID }
	err = tx.Raw(insertNotificationsQuery, map[string]any{
		"userIDs": pq.Array(userIDs), "type": notice.Type, "category": string(category), "actorID": notice.ActorID,
		"parameters": string(parameters), "targetType": string(target.Type), "targetID": target.getOptionalID(), "now": s.Clock.Now(),
	}).Scan(&deliveries).Error
	if err != nil {
		return fmt.Errorf("insert notifications of type %s: %w", notice.Type, err)
	}

	if s.PushSender != nil {
		jobs := make([]river.JobArgs, len(deliveries))
		for index, delivery := range deliveries {
			jobs[index] = deliverPushArgs{SessionID: delivery.SessionID, NotificationID: &delivery.NotificationID}
		}
		if err := s.Jobs.Enqueue(tx, jobs...); err != nil {
			return err
		}
	}
	return event.PublishChange(tx, resourceName, userIDs...)
}

// QueuePush pushes notice to userIDs without a row in their lists, at the cost of one insert.
// It ignores notice.UserID and takes no parameters, since job arguments hold IDs only.
func (s *Service) QueuePush(tx *gorm.DB, userIDs []uuid.UUID, notice Notice) error {
	if len(notice.Parameters) > 0 {
		return fmt.Errorf("push of type %s has %d parameters, expected none", notice.Type, len(notice.Parameters))
	}
	category, target, err := validateNotice(notice)
	if err != nil || len(userIDs) == 0 || s.PushSender == nil {
		return err
	}
	return s.Jobs.Enqueue(tx, fanOutPushArgs{
		UserIDs:  userIDs,
		Category: category,
		Notice:   pushOnlyNotice{Type: notice.Type, ActorID: notice.ActorID, Target: target},
	})
}

func validateNotice(notice Notice) (Category, Target, error) {
	entry, err := embeddedCatalog.validateParameters(notice.Type, notice.Parameters)
	if err != nil {
		return "", Target{}, err
	}
	target, err := normalizeTarget(notice.Target)
	return entry.Category, target, err
}
