package chat

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"verandah/server/internal/access"
	"verandah/server/internal/database"
	"verandah/server/internal/model"
)

// loadThreadDetails fills the threads' members, last messages and listings, with one query for each.
func loadThreadDetails(db *gorm.DB, viewerID uuid.UUID, threads []*Thread) error {
	if len(threads) == 0 {
		return nil
	}
	threadsByID := make(map[uuid.UUID]*Thread, len(threads))
	threadIDs := make([]uuid.UUID, len(threads))
	for index, thread := range threads {
		threadsByID[thread.ID], threadIDs[index] = thread, thread.ID
	}

	var members []struct {
		ThreadID uuid.UUID
		model.User
	}
	err := db.Raw(`
		SELECT members.thread_id, users.* FROM thread_members members JOIN users ON users.id = members.user_id
		WHERE members.thread_id = ANY (?) AND users.id <> ? AND users.id NOT IN (?)
		ORDER BY users.display_name, users.id`, bindIDs(threadIDs), viewerID, access.SelectHiddenUserIDs(viewerID)).Scan(&members).Error
	if err != nil {
		return fmt.Errorf("read thread members: %w", err)
	}
	for _, member := range members {
		thread := threadsByID[member.ThreadID]
		thread.OtherMembers = append(thread.OtherMembers, &member.User)
	}

	var lastMessages []*Message
	lastMessageQuery := selectMessages(db).Where("viewer_id = ? AND thread_id = thread.id", viewerID).Order("sequence DESC")
	err = db.Raw("SELECT last_message.* FROM unnest(?) thread (id), LATERAL (? LIMIT 1) last_message", bindIDs(threadIDs), lastMessageQuery).
		Scan(&lastMessages).Error
	if err != nil {
		return fmt.Errorf("read last messages: %w", err)
	}
	references := make([]listingReference, 0, len(threads)+len(lastMessages))
	for _, message := range lastMessages {
		threadsByID[message.ThreadID].LastMessage = message
		references = append(references, message.getListingReference())
	}
	for _, thread := range threads {
		references = append(references, listingReference{id: thread.ListingID, target: &thread.Listing})
	}
	return loadListings(db, viewerID, references)
}

// listingReference pairs an optional listing ID with the field that receives the listing.
type listingReference struct {
	id     *uuid.UUID
	target **model.Listing
}

// loadListings resolves references with at most one query. A listing that viewerID cannot see is nil.
func loadListings(db *gorm.DB, viewerID uuid.UUID, references []listingReference) error {
	var listingIDs []uuid.UUID
	for _, reference := range references {
		if reference.id != nil {
			listingIDs = append(listingIDs, *reference.id)
		}
	}
	if len(listingIDs) == 0 {
		return nil
	}

	var listings []*model.Listing
	err := db.Select("id", "title", "suburb", "state", "rent_weekly", "photos", "status").
		Where("id = ANY (?)", bindIDs(listingIDs)).Where(access.CanSeeListing(viewerID)).Find(&listings).Error
	if err != nil {
		return fmt.Errorf("read listings of threads and messages: %w", err)
	}
	listingsByID := make(map[uuid.UUID]*model.Listing, len(listings))
	for _, listing := range listings {
		listingsByID[listing.ID] = listing
	}
	for _, reference := range references {
		if reference.id != nil {
			*reference.target = listingsByID[*reference.id]
		}
	}
	return nil
}

func bindIDs(ids []uuid.UUID) clause.Expr {
	return database.HideFromPlanner(pq.Array(ids), "uuid[]")
}
