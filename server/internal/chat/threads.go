package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"verandah/server/internal/access"
	"verandah/server/internal/apperror"
	"verandah/server/internal/database"
	"verandah/server/internal/model"
)

const maxFilterListingCount = 100

// Thread is a thread as one member sees it.
type Thread struct {
	model.Thread
	ViewerID     uuid.UUID
	UnreadCount  int
	OtherMembers []*model.User  `gorm:"-"`
	Listing      *model.Listing `gorm:"-"`
	LastMessage  *Message       `gorm:"-"`
}

// IsViewerHost reports whether the viewer is the host's side of a listing thread.
func (t *Thread) IsViewerHost() bool {
	return t.Type == model.ThreadListing && t.RecipientID != nil && *t.RecipientID == t.ViewerID
}

// CanSend is false for a two-user thread whose other user is deleted or suspended.
func (t *Thread) CanSend() bool {
	return t.Type == model.ThreadGroup || (len(t.OtherMembers) > 0 && t.OtherMembers[0].SuspendedAt == nil)
}

// ThreadFilter narrows ListThreads. Its zero value selects every thread.
type ThreadFilter struct {
	Types        []model.ThreadType
	ListingID    *uuid.UUID
	IsUnreadOnly bool
}

// ListThreads returns viewerID's threads, most recent message first.
func (s *Service) ListThreads(ctx context.Context, viewerID uuid.UUID, filter ThreadFilter, request database.PageRequest) (database.Page[*Thread], error) {
	db := s.DB.WithContext(ctx)
	query := selectThreads(db, viewerID).Where("last_sequence > 0 OR recipient_id IS DISTINCT FROM viewer_id")
	if len(filter.Types) > 0 {
		query = query.Where("type IN ?", filter.Types)
	}
	if filter.ListingID != nil {
		query = query.Where("listing_id = ?", *filter.ListingID)
	}
	if filter.IsUnreadOnly {
		query = query.Where("unread_count > 0")
	}
	order := database.TimeOrder{TimeColumn: "last_message_at", IDColumn: "id", IsNewestFirst: true}
	page, err := database.FindPage(query, request, order, func(thread *Thread) database.Cursor {
		return database.NewTimeCursor(thread.LastMessageAt, thread.ID)
	})
	if err != nil {
		return page, fmt.Errorf("list threads of userId %s: %w", viewerID, err)
	}
	return page, loadThreadDetails(db, viewerID, page.Items)
}

// GetThread returns one of viewerID's threads.
func (s *Service) GetThread(ctx context.Context, viewerID, threadID uuid.UUID) (Thread, error) {
	db := s.DB.WithContext(ctx)
	var thread Thread
	if err := selectThreads(db, viewerID).Where("id = ?", threadID).Take(&thread).Error; err != nil {
		return Thread{}, database.ReplaceNotFound(err, newThreadNotFoundError(threadID))
	}
	err := loadThreadDetails(db, viewerID, []*Thread{&thread})
	return thread, err
}

// GetLastSequence returns the sequence number of the newest message in one of viewerID's threads.
func (s *Service) GetLastSequence(ctx context.Context, viewerID, threadID uuid.UUID) (int32, error) {
	var thread model.Thread
	err := s.DB.WithContext(ctx).Raw("SELECT last_sequence FROM visible_threads WHERE viewer_id = ? AND id = ?", viewerID, threadID).
		Take(&thread).Error
	return thread.LastSequence, database.ReplaceNotFound(err, newThreadNotFoundError(threadID))
}

// CountUnreadMessages sums the unread counts of viewerID's threads.
func (s *Service) CountUnreadMessages(ctx context.Context, viewerID uuid.UUID) (int, error) {
	var unreadCount int
	if err := selectThreads(s.DB.WithContext(ctx), viewerID).Select("coalesce(sum(unread_count), 0)::integer").Scan(&unreadCount).Error; err != nil {
		return 0, fmt.Errorf("count unread messages of userId %s: %w", viewerID, err)
	}
	return unreadCount, nil
}

// MarkThreadRead advances viewerID's read mark to sequence, or to the newest message if that is earlier.
func (s *Service) MarkThreadRead(ctx context.Context, viewerID, threadID uuid.UUID, sequence int32) error {
	lastSequence, err := s.GetLastSequence(ctx, viewerID, threadID)
	if err != nil {
		return err
	}
	sequence = min(sequence, lastSequence)
	err = s.DB.WithContext(ctx).Model(&model.ThreadMember{ThreadID: threadID, UserID: viewerID}).
		Where("last_read_sequence < ?", sequence).Update("last_read_sequence", sequence).Error
	if err != nil {
		return fmt.Errorf("mark threadId %s as read: %w", threadID, err)
	}
	return nil
}

// ListThreadListings returns hostID's listings that have a thread with messages, newest first.
func (s *Service) ListThreadListings(ctx context.Context, hostID uuid.UUID) ([]*model.Listing, error) {
	var listings []*model.Listing
	err := s.DB.WithContext(ctx).Where("host_id = ?", hostID).Where(access.CanSeeListing(hostID)).
		Where("EXISTS (SELECT FROM threads WHERE listing_id = listings.id AND last_sequence > 0)").
		Order("created_at DESC").Limit(maxFilterListingCount).Find(&listings).Error
	if err != nil {
		return nil, fmt.Errorf("list listings with threads of hostId %s: %w", hostID, err)
	}
	return listings, nil
}

func selectThreads(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return db.Table("thread_summaries").Where("viewer_id = ?", viewerID)
}

func newThreadNotFoundError(threadID uuid.UUID) error {
	return apperror.ThreadNotFound.Errorf("threadId %s does not exist or is hidden from the caller", threadID)
}
