package testserver

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"verandah/server/api"
	"verandah/server/internal/model"
)

// ListingThread is a thread without messages, and its two users.
type ListingThread struct {
	ID      uuid.UUID
	Host    *Client
	Seeker  *Client
	Listing *model.Listing
}

// CreateListingThread creates a host, a listing, a seeker with seekerOptions, and their thread.
func (s *Server) CreateListingThread(seekerOptions ...UserOption) ListingThread {
	host, seeker := s.CreateVerifiedHost(), s.CreateVerifiedStudent(seekerOptions...)
	listing := s.CreateLiveListing(host)
	return ListingThread{ID: seeker.OpenListingThread(listing).ID, Host: host, Seeker: seeker, Listing: listing}
}

// CreateGroupThread creates a group thread that belongs to no group.
func (s *Server) CreateGroupThread(members ...*Client) uuid.UUID {
	threadID := uuid.New()
	memberIDs := make([]uuid.UUID, len(members))
	for index, member := range members {
		memberIDs[index] = member.ID
	}
	s.Transact(func(tx *gorm.DB) error { return s.App.Chat.CreateGroupThread(tx, threadID, memberIDs...) })
	return threadID
}

// OpenListingThread gets or creates the user's thread with the listing's host.
func (c *Client) OpenListingThread(listing *model.Listing) api.Thread {
	return Decode[api.Thread](c.Post("/threads", Object{"listingId": listing.ID}))
}

// SendTexts sends each text through a new socket and returns the last stored message.
func (c *Client) SendTexts(threadID uuid.UUID, texts ...string) (lastMessage api.Message) {
	socket := c.ConnectSocket()
	defer socket.Close()
	for _, text := range texts {
		lastMessage = socket.SendText(threadID, text)
	}
	return lastMessage
}

// GetThread returns one of the user's threads.
func (c *Client) GetThread(threadID uuid.UUID) api.Thread {
	return Decode[api.Thread](c.Get("/threads/" + threadID.String()))
}

// ListThreads returns one page for a query string, which may be empty.
func (c *Client) ListThreads(query string) api.ThreadPage {
	return Decode[api.ThreadPage](c.Get("/threads?" + query))
}

// ListMessages returns a thread's first 100 messages, oldest first.
func (c *Client) ListMessages(threadID uuid.UUID) []api.Message {
	return Decode[api.MessagePage](c.Get("/threads/" + threadID.String() + "/messages?after=0&limit=100")).Items
}

// MarkThreadRead moves the user's read mark to sequence.
func (c *Client) MarkThreadRead(threadID uuid.UUID, sequence int32) {
	c.Put("/threads/"+threadID.String()+"/read-mark", Object{"sequence": sequence}).RequireSuccess()
}

// CountUnreadMessages returns the user's total.
func (c *Client) CountUnreadMessages() int {
	return Decode[api.UnreadMessageCount](c.Get("/threads/unread-count")).Count
}
