package test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"verandah/server/api"
	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
	"verandah/server/test/testserver"
)

func shareChatListing(sender *testserver.Client, threadID uuid.UUID, listing *model.Listing) api.MessageSendAck {
	return sender.ConnectSocket().EmitMessage(testserver.Object{"clientMessageId": uuid.New(), "threadId": threadID, "listingId": listing.ID})
}

func TestGroupThreadHistoryStartsAtJoining(t *testing.T) {
	server := testserver.New(t)
	founder, newMember := server.CreateVerifiedStudent(), server.CreateVerifiedStudent()
	threadID := server.CreateGroupThread(founder)
	founder.SendTexts(threadID, "Before")

	server.Transact(func(tx *gorm.DB) error { return server.App.Chat.AddThreadMember(tx, threadID, newMember.ID) })
	require.Nil(t, newMember.GetThread(threadID).LastMessage)
	founder.SendTexts(threadID, "After")

	assert.Equal(t, []string{"After"}, getChatTexts(newMember.ListMessages(threadID)))
	assert.Equal(t, 1, newMember.CountUnreadMessages())
}

func TestGroupThreadRemovedMemberReceivesNothing(t *testing.T) {
	server := testserver.New(t)
	member, formerMember := server.CreateVerifiedStudent(), server.CreateVerifiedStudent()
	threadID := server.CreateGroupThread(member, formerMember)
	socket := formerMember.ConnectSocket()
	socket.JoinThread(threadID)

	server.Transact(func(tx *gorm.DB) error { return server.App.Chat.RemoveThreadMember(tx, threadID, formerMember.ID) })
	member.SendTexts(threadID, "Hello")

	assert.Empty(t, socket.ListMessages())
}

func TestGroupThreadIsDeletedWhenLastMemberLeaves(t *testing.T) {
	server := testserver.New(t)
	member := server.CreateVerifiedStudent()
	threadID := server.CreateGroupThread(member)

	server.Transact(func(tx *gorm.DB) error { return server.App.Chat.RemoveThreadMember(tx, threadID, member.ID) })

	assert.Zero(t, server.CountRows("threads", "true"))
}

func TestGroupThreadHidesBlockedMemberFromBlockerOnly(t *testing.T) {
	server := testserver.New(t)
	blocker, blocked, otherMember := server.CreateVerifiedStudent(), server.CreateVerifiedStudent(), server.CreateVerifiedStudent()
	threadID := server.CreateGroupThread(blocker, blocked, otherMember)
	blocked.SendTexts(threadID, "Before")
	server.CreateBlock(blocker, blocked)
	blocker.RegisterDevice()
	blockerSocket := blocker.ConnectSocket()

	blocked.SendTexts(threadID, "After")
	server.WaitForJobs()

	assert.Empty(t, blockerSocket.ListMessages())
	assert.Empty(t, blocker.ListMessages(threadID))
	assert.Nil(t, blocker.GetThread(threadID).LastMessage)
	assert.Zero(t, blocker.CountUnreadMessages())
	assert.Empty(t, server.Push.ListMessages())
	assert.Len(t, otherMember.ListMessages(threadID), 2)
}

func TestSharedListingArrivesWithoutAddress(t *testing.T) {
	server := testserver.New(t)
	sender, recipient := server.CreateVerifiedStudent(), server.CreateVerifiedStudent()
	threadID := server.CreateGroupThread(sender, recipient)
	listing := server.CreateLiveListing(server.CreateVerifiedHost())
	server.CreateInspection(listing, sender, model.InspectionConfirmed)
	socket := recipient.ConnectSocket()

	shareChatListing(sender, threadID, listing)

	assert.Equal(t, listing.Title, socket.ListMessages()[0].Listing.Title)
	assert.NotContains(t, string(recipient.Get("/threads/"+threadID.String()+"/messages").Body), testserver.ListingAddressLine)
}

func TestSharedListingOfBlockedHostIsUnavailable(t *testing.T) {
	server := testserver.New(t)
	sender, recipient, host := server.CreateVerifiedStudent(), server.CreateVerifiedStudent(), server.CreateVerifiedHost()
	threadID := server.CreateGroupThread(sender, recipient)
	server.CreateBlock(recipient, host)
	socket := recipient.ConnectSocket()

	ack := shareChatListing(sender, threadID, server.CreateLiveListing(host))

	assert.NotNil(t, ack.Message.Listing)
	assert.Nil(t, socket.ListMessages()[0].Listing)
	assert.Nil(t, recipient.ListMessages(threadID)[0].Listing)
}

func TestSharedListingIsUnavailableAfterRemoval(t *testing.T) {
	server := testserver.New(t)
	sender, listing := server.CreateVerifiedStudent(), server.CreateLiveListing(server.CreateVerifiedHost())
	threadID := server.CreateGroupThread(sender)
	shareChatListing(sender, threadID, listing)

	require.NoError(t, server.DB.Model(listing).Update("status", model.ListingRemoved).Error)

	assert.Nil(t, sender.ListMessages(threadID)[0].Listing)
}

func TestSharedListingMustBeVisibleToSender(t *testing.T) {
	server := testserver.New(t)
	sender := server.CreateVerifiedStudent()
	draft := server.CreateLiveListing(server.CreateVerifiedHost(), testserver.WithStatus(model.ListingDraft))

	actual := shareChatListing(sender, server.CreateGroupThread(sender), draft)

	server.AssertSocketError(apperror.ListingNotFound, actual.Error)
}
