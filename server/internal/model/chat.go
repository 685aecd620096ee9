package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
)

// ThreadType is what a thread is about.
type ThreadType string

// The thread types.
const (
	ThreadListing  ThreadType = "listing"
	ThreadRoommate ThreadType = "roommate"
	ThreadGroup    ThreadType = "group"
)

// Thread is a conversation. A group thread has its group's ID, and no InitiatorID or RecipientID.
// In a listing thread, InitiatorID is the seeker and RecipientID the host.
type Thread struct {
	ID            uuid.UUID `gorm:"default:gen_random_uuid()"`
	Type          ThreadType
	ListingID     *uuid.UUID
	InitiatorID   *uuid.UUID
	RecipientID   *uuid.UUID
	LastSequence  int32
	LastMessageAt time.Time
	CreatedAt     time.Time
}

// ThreadMember gives a user the thread's messages after JoinedSequence.
type ThreadMember struct {
	ThreadID         uuid.UUID `gorm:"primaryKey"`
	UserID           uuid.UUID `gorm:"primaryKey"`
	JoinedSequence   int32
	LastReadSequence int32
}

// MessageKind is what a message holds.
type MessageKind string

// The message kinds. MessageDeleted replaces the messages of a deleted account.
const (
	MessageText    MessageKind = "text"
	MessageListing MessageKind = "listing"
	MessageDeleted MessageKind = "deleted"
)

// Message is one message in a thread. Its ID comes from the sender's app.
type Message struct {
	ID                 uuid.UUID
	ThreadID           uuid.UUID
	Sequence           int32
	SenderID           *uuid.UUID
	Kind               MessageKind
	Text               string
	Lang               Language
	Translations       map[string]string `gorm:"serializer:json;default:'{}'"`
	ScamFlags          pq.StringArray    `gorm:"type:text[];default:'{}'"`
	HasPaymentReminder bool
	SharedListingID    *uuid.UUID
	SentAt             time.Time
}

// IsSentBy reports whether userID is the sender.
func (m *Message) IsSentBy(userID uuid.UUID) bool {
	return m.SenderID != nil && *m.SenderID == userID
}
