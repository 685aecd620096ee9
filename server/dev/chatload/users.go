package main

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"verandah/server/internal/auth"
	"verandah/server/internal/clock"
	"verandah/server/internal/model"
)

// An ID is idPrefix followed by a 12-digit number, so that pgbench, whose variables are numbers, can name rows.
const (
	idPrefix      = "00000000-0000-4000-8000-"
	firstIDNumber = 100_000_000_000
)

// texts are in the phrase table, so the server translates and checks them without a translation engine.
var texts = []string{
	"Is the room still available?", "When can I see the room?", "Who else lives there?", "Tell me a little about yourself.",
	"Please pick a viewing time in the app.", "Bills are included in the rent.", "我对这个房间感兴趣。", "Khi nào phòng trống?",
}

// user is a verified student. The users at indexes 2n and 2n+1 share a thread and differ in language.
type user struct {
	id       uuid.UUID
	threadID uuid.UUID
	token    string
}

func getID(index int) uuid.UUID {
	return uuid.MustParse(fmt.Sprint(idPrefix, firstIDNumber+index))
}

func (d *deployment) createUsers(userCount int) ([]user, error) {
	if userCount < 2 || userCount%2 != 0 {
		return nil, fmt.Errorf("userCount %d is not a positive even number", userCount)
	}
	users := make([]user, userCount)
	sessions := auth.Service{Clock: clock.System{}, Secret: []byte(d.secret)}
	return users, d.db.Transaction(func(tx *gorm.DB) error {
		now := tx.NowFunc()
		var rows []model.User
		var threads []model.Thread
		var members []model.ThreadMember
		for index := range users {
			users[index] = user{id: getID(index), threadID: getID(index / 2)}
			row := model.User{
				ID: users[index].id, Phone: fmt.Sprintf("+614%08d", index), DisplayName: fmt.Sprint("Member ", index),
				Language: model.LanguageEnglish, IDStatus: model.IDStatusVerified, AdultConfirmedAt: &now,
			}
			if index%2 == 1 {
				row.Language = model.Languages[1+index/2%(len(model.Languages)-1)]
				threads = append(threads, model.Thread{
					ID: users[index].threadID, Type: model.ThreadRoommate, InitiatorID: &users[index-1].id, RecipientID: &row.ID, LastMessageAt: now,
				})
			}
			rows, members = append(rows, row), append(members, model.ThreadMember{ThreadID: users[index].threadID, UserID: row.ID})
		}
		for _, table := range []any{rows, threads, members} {
			if err := tx.CreateInBatches(table, 1000).Error; err != nil {
				return err
			}
		}
		for index := range users {
			token, err := sessions.CreateSession(tx, users[index].id)
			if err != nil {
				return err
			}
			users[index].token = token
		}
		return nil
	})
}
