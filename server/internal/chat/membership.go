package chat

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"verandah/server/internal/database"
	"verandah/server/internal/event"
	"verandah/server/internal/model"
)

// The app's query key prefixes, for event.PublishChange.
const (
	ThreadsResource  = "threads"
	MessagesResource = "messages"
)

// CreateGroupThread creates a group's thread, whose ID is groupID.
func (s *Service) CreateGroupThread(tx *gorm.DB, groupID uuid.UUID, memberIDs ...uuid.UUID) error {
	thread := model.Thread{ID: groupID, Type: model.ThreadGroup, LastMessageAt: s.Clock.Now()}
	if err := tx.Create(&thread).Error; err != nil {
		return fmt.Errorf("create thread for groupId %s: %w", groupID, err)
	}
	if err := insertMembers(tx, thread, memberIDs...); err != nil {
		return err
	}
	return event.PublishChange(tx, ThreadsResource, memberIDs...)
}

// AddThreadMember gives userID the group thread's messages from now on. It ignores an existing member.
func (s *Service) AddThreadMember(tx *gorm.DB, threadID, userID uuid.UUID) error {
	thread, err := lockThread(tx, threadID)
	if err != nil {
		return err
	}
	if err := insertMembers(tx, thread, userID); err != nil {
		return err
	}
	memberIDs, err := listMemberIDs(tx, threadID)
	if err != nil {
		return err
	}
	return event.PublishChange(tx, ThreadsResource, memberIDs...)
}

// RemoveThreadMember ends userID's access to a group thread, and deletes the thread with its last member.
func (s *Service) RemoveThreadMember(tx *gorm.DB, threadID, userID uuid.UUID) error {
	thread, err := lockThread(tx, threadID)
	if err != nil {
		return err
	}
	if err := tx.Delete(&model.ThreadMember{ThreadID: threadID, UserID: userID}).Error; err != nil {
		return fmt.Errorf("remove userId %s from threadId %s: %w", userID, threadID, err)
	}
	memberIDs, err := listMemberIDs(tx, threadID)
	if err != nil {
		return err
	}
	if len(memberIDs) == 0 {
		if err := tx.Delete(&thread).Error; err != nil {
			return fmt.Errorf("delete threadId %s: %w", threadID, err)
		}
	}
	return event.PublishChange(tx, ThreadsResource, append(memberIDs, userID)...)
}

// AnonymizeUserMessages prepares the deletion of userID in tx. It erases the text as well as the sender,
// because text often names its author. Scam flags stay, so that the recipient keeps the warning.
func (s *Service) AnonymizeUserMessages(tx *gorm.DB, userID uuid.UUID) error {
	// The lock makes a concurrent message wait for the deletion, and then fail its foreign key.
	if err := tx.Exec("SELECT FROM users WHERE id = ? FOR UPDATE", userID).Error; err != nil {
		return fmt.Errorf("lock userId %s: %w", userID, err)
	}
	var otherMemberIDs []uuid.UUID
	err := tx.Raw(`
		SELECT DISTINCT user_id FROM thread_members
		WHERE user_id <> @userID AND thread_id IN (
			SELECT thread_id FROM thread_members WHERE user_id = @userID
			UNION SELECT thread_id FROM messages WHERE sender_id = @userID)`,
		map[string]any{"userID": userID}).Scan(&otherMemberIDs).Error
	if err != nil {
		return fmt.Errorf("list thread members of userId %s: %w", userID, err)
	}

	err = tx.Exec(`
		DELETE FROM threads
		WHERE id IN (SELECT thread_id FROM thread_members WHERE user_id = ?)
		  AND NOT EXISTS (SELECT FROM thread_members WHERE thread_id = threads.id AND user_id <> ?)`, userID, userID).Error
	if err != nil {
		return fmt.Errorf("delete threads with only userId %s: %w", userID, err)
	}
	err = tx.Exec(`
		UPDATE messages
		SET sender_id = NULL, kind = 'deleted', text = '', lang = 'en', translations = '{}', shared_listing_id = NULL
		WHERE sender_id = ?`, userID).Error
	if err != nil {
		return fmt.Errorf("anonymize messages of userId %s: %w", userID, err)
	}
	return s.PublishVisibilityChange(tx, otherMemberIDs...)
}

// PublishVisibilityChange makes the apps of userIDs fetch their threads and messages again.
func (s *Service) PublishVisibilityChange(tx *gorm.DB, userIDs ...uuid.UUID) error {
	if err := event.PublishChange(tx, ThreadsResource, userIDs...); err != nil {
		return err
	}
	return event.PublishChange(tx, MessagesResource, userIDs...)
}

func lockThread(tx *gorm.DB, threadID uuid.UUID) (model.Thread, error) {
	var thread model.Thread
	if err := tx.Clauses(database.ForUpdate).Take(&thread, "id = ?", threadID).Error; err != nil {
		return thread, fmt.Errorf("lock threadId %s: %w", threadID, err)
	}
	return thread, nil
}

func insertMembers(tx *gorm.DB, thread model.Thread, userIDs ...uuid.UUID) error {
	members := make([]model.ThreadMember, len(userIDs))
	for index, userID := range userIDs {
		members[index] = model.ThreadMember{
			ThreadID: thread.ID, UserID: userID, JoinedSequence: thread.LastSequence, LastReadSequence: thread.LastSequence,
		}
	}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&members).Error; err != nil {
		return fmt.Errorf("add members to threadId %s: %w", thread.ID, err)
	}
	return nil
}

func listMemberIDs(tx *gorm.DB, threadID uuid.UUID) ([]uuid.UUID, error) {
	var memberIDs []uuid.UUID
	if err := tx.Model(&model.ThreadMember{}).Where("thread_id = ?", threadID).Pluck("user_id", &memberIDs).Error; err != nil {
		return nil, fmt.Errorf("list members of threadId %s: %w", threadID, err)
	}
	return memberIDs, nil
}
