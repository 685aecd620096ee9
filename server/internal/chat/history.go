package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"verandah/server/internal/database"
	"verandah/server/internal/model"
)

// Message is a message as ViewerID sees it.
type Message struct {
	model.Message
	ViewerID      uuid.UUID
	SenderName    string
	SharedListing *model.Listing `gorm:"-"`
}

// HistoryRequest selects messages between two exclusive sequence numbers, either of which may be nil.
type HistoryRequest struct {
	Before *int32
	After  *int32
	Limit  int
}

// HistoryPage is one page of a thread. NextSequence is the next page's bound, or nil on the last page.
type HistoryPage struct {
	Messages     []*Message
	NextSequence *int32
}

// ListMessages returns the messages that viewerID may read: oldest first with request.After, otherwise newest first.
func (s *Service) ListMessages(ctx context.Context, viewerID, threadID uuid.UUID, request HistoryRequest) (HistoryPage, error) {
	if _, err := s.GetLastSequence(ctx, viewerID, threadID); err != nil {
		return HistoryPage{}, err
	}
	db := s.DB.WithContext(ctx)
	query := selectMessages(db).Where("viewer_id = ? AND thread_id = ?", viewerID, threadID)
	if request.Before != nil {
		query = query.Where("sequence < ?", *request.Before)
	}
	if request.After != nil {
		query = query.Where("sequence > ?", *request.After).Order("sequence")
	} else {
		query = query.Order("sequence DESC")
	}

	var page HistoryPage
	pageSize := database.PageRequest{Limit: request.Limit}.GetSize()
	if err := query.Limit(pageSize + 1).Find(&page.Messages).Error; err != nil {
		return HistoryPage{}, fmt.Errorf("list messages of threadId %s: %w", threadID, err)
	}
	if len(page.Messages) > pageSize {
		page.Messages = page.Messages[:pageSize]
		page.NextSequence = &page.Messages[pageSize-1].Sequence
	}
	return page, s.LoadSharedListings(ctx, viewerID, page.Messages...)
}

// ListDeliveries returns messageID once for each of viewerIDs who may read it, without its shared listing.
func (s *Service) ListDeliveries(ctx context.Context, messageID uuid.UUID, viewerIDs []uuid.UUID) ([]Message, error) {
	var messages []Message
	err := selectMessages(s.DB.WithContext(ctx)).Where("message.id = ? AND viewer_id = ANY (?)", messageID, pq.Array(viewerIDs)).
		Find(&messages).Error
	if err != nil {
		return nil, fmt.Errorf("read messageId %s: %w", messageID, err)
	}
	return messages, nil
}

// LoadSharedListings sets the SharedListing of messages for viewerID. It runs no query unless one shares a listing.
func (s *Service) LoadSharedListings(ctx context.Context, viewerID uuid.UUID, messages ...*Message) error {
	var references []listingReference
	for _, message := range messages {
		if message.SharedListingID != nil {
			references = append(references, message.getListingReference())
		}
	}
	if len(references) == 0 {
		return nil
	}
	return loadListings(s.DB.WithContext(ctx), viewerID, references)
}

func (m *Message) getListingReference() listingReference {
	return listingReference{id: m.SharedListingID, target: &m.SharedListing}
}

func selectMessages(db *gorm.DB) *gorm.DB {
	return db.Table("visible_messages message").
		Select("message.*, coalesce((SELECT display_name FROM users WHERE id = message.sender_id), '') AS sender_name")
}
