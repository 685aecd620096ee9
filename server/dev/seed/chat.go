package seed

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"verandah/server/internal/chat"
	"verandah/server/internal/model"
)

type sampleMessage struct {
	senderName string
	text       string
	age        time.Duration
}

type sampleThread struct {
	seekerName   string
	listingTitle string
	// unreadCount is the number of final messages that their recipient has not read.
	unreadCount int32
	messages    []sampleMessage
}

// Messages that need translating are in the phrase table, so they translate without an engine.
var sampleThreads = []sampleThread{
	{verifiedStudentName, "Loft room near the beach", 1, []sampleMessage{
		{verifiedStudentName, "Hi! Is the room still available?", 19 * time.Minute},
		{"Alex Reid", "Yes, you can move in on 1 February. All bills are included.", 14 * time.Minute},
		{"Alex Reid", "Please transfer the bond today before the viewing.", 12 * time.Minute},
	}},
	{verifiedStudentName, "Sunny room with a study desk", 2, []sampleMessage{
		{verifiedStudentName, "Is the room still available?", 26 * time.Hour},
		{hostName, "Yes, the room is still available.", 25 * time.Hour},
		{verifiedStudentName, "Can I come on the weekend?", 2 * time.Hour},
		{hostName, "Of course. My housemate Jo will be home too.", 40 * time.Minute},
		{hostName, "Please pick a viewing time in the app.", 38 * time.Minute},
	}},
	{verifiedStudentName, "Blue room a short walk from campus", 0, []sampleMessage{
		{verifiedStudentName, "Who else lives there?", 29 * time.Hour},
		{"Tom Walsh", "Two postgrads and me. It's a quiet house.", 28 * time.Hour},
		{verifiedStudentName, "Thanks, that sounds perfect.", 27 * time.Hour},
	}},
	{verifiedStudentName, "Quiet room in a women's flat", 0, []sampleMessage{
		{verifiedStudentName, "Are bills included?", 98 * time.Hour},
		{"Sara Nasser", "Yes, Wi-Fi and power are included.", 96 * time.Hour},
	}},
	{"Li Wei", "Sunny room with a study desk", 1, []sampleMessage{
		{"Li Wei", "你好", 5 * time.Hour},
	}},
	{"Mateo Rojas", "Bright ensuite near the light rail", 0, []sampleMessage{
		{"Mateo Rojas", "Buenos días", 50 * time.Hour},
		{hostName, "Would you like to see the room?", 49 * time.Hour},
		{"Mateo Rojas", "Muchas gracias", 48 * time.Hour},
	}},
}

func (s *seeder) seedListingThreads(ctx context.Context) error {
	for _, sample := range sampleThreads {
		listing, isFound := s.listings[sample.listingTitle]
		if !isFound {
			return fmt.Errorf("no sample listing has title %q", sample.listingTitle)
		}
		thread, err := s.app.Chat.OpenListingThread(ctx, s.users[sample.seekerName].ID, listing.ID, nil)
		if err != nil {
			return err
		}
		if err := s.seedMessages(ctx, thread.ID, sample.messages); err != nil {
			return err
		}
		readSequence := int32(len(sample.messages)) - sample.unreadCount
		if err := s.db.Model(&model.ThreadMember{}).Where("thread_id = ?", thread.ID).Update("last_read_sequence", readSequence).Error; err != nil {
			return err
		}
	}
	return nil
}

// seedMessages sends messages, oldest first, through the real send path and then backdates them. They stay unread.
func (s *seeder) seedMessages(ctx context.Context, threadID uuid.UUID, messages []sampleMessage) error {
	for _, sample := range messages {
		now := s.db.NowFunc()
		session := model.Session{UserID: s.users[sample.senderName].ID, ExpiresAt: now.Add(time.Hour)}
		if err := s.db.Create(&session).Error; err != nil {
			return err
		}
		request := chat.SendRequest{SenderID: session.UserID, SessionID: session.ID, MessageID: uuid.New(), ThreadID: threadID, Text: sample.text}
		if _, err := s.app.Chat.SendMessage(ctx, request); err != nil {
			return fmt.Errorf("send sample message of %q: %w", sample.senderName, err)
		}
		err := s.db.Exec(`
			WITH message AS (UPDATE messages SET sent_at = ? WHERE id = ? RETURNING thread_id, sent_at)
			UPDATE threads SET last_message_at = message.sent_at FROM message WHERE id = message.thread_id`,
			now.Add(-sample.age), request.MessageID).Error
		if err != nil {
			return err
		}
	}
	return nil
}
