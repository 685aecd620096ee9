package test

import (
	"fmt"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"verandah/server/api"
	"verandah/server/internal/app"
	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
	"verandah/server/test/testserver"
)

func getChatThreadIDs(page api.ThreadPage) []uuid.UUID {
	threadIDs := []uuid.UUID{}
	for _, thread := range page.Items {
		threadIDs = append(threadIDs, thread.ID)
	}
	return threadIDs
}

func deleteChatUser(server *testserver.Server, user *testserver.Client) {
	server.Transact(func(tx *gorm.DB) error {
		if err := server.App.Chat.AnonymizeUserMessages(tx, user.ID); err != nil {
			return err
		}
		return tx.Delete(&model.User{ID: user.ID}).Error
	})
}

func TestThreadOpeningIsIdempotentUnderConcurrency(t *testing.T) {
	server := testserver.New(t)
	seeker, listing := server.CreateVerifiedStudent(), server.CreateLiveListing(server.CreateVerifiedHost())

	var waitGroup sync.WaitGroup
	for range 5 {
		waitGroup.Go(func() { seeker.OpenListingThread(listing) })
	}
	waitGroup.Wait()

	assert.Equal(t, 1, server.CountRows("threads", "true"))
}

func TestThreadOpeningRequiresVerifiedID(t *testing.T) {
	server := testserver.New(t)
	listing := server.CreateLiveListing(server.CreateVerifiedHost())

	server.CreateUnverifiedStudent().Post("/threads", testserver.Object{"listingId": listing.ID}).AssertProblem(apperror.VerificationRequired)
}

func TestThreadOpeningRejectsOwnListing(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()

	host.Post("/threads", testserver.Object{"listingId": server.CreateLiveListing(host).ID}).AssertProblem(apperror.OwnListingThread)
}

func TestThreadOpeningByHostRequiresInspection(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()
	request := testserver.Object{"listingId": thread.Listing.ID, "seekerId": thread.Seeker.ID}
	thread.Host.Post("/threads", request).AssertProblem(apperror.ThreadNotFound)

	server.CreateInspection(thread.Listing, thread.Seeker, model.InspectionRequested)

	assert.Equal(t, thread.ID, testserver.Decode[api.Thread](thread.Host.Post("/threads", request)).ID)
}

func TestThreadDailyLimitAppliesOnlyToNewThreads(t *testing.T) {
	server := testserver.New(t, func(dependencies *app.Dependencies) { dependencies.Limits.ThreadsPerDay = 1 })
	thread := server.CreateListingThread()

	thread.Seeker.Post("/threads", testserver.Object{"listingId": server.CreateLiveListing(thread.Host).ID}).AssertProblem(apperror.RateLimited)
	assert.Equal(t, thread.ID, thread.Seeker.OpenListingThread(thread.Listing).ID)
}

func TestThreadOfTwoRoommatesIsTheSameInBothDirections(t *testing.T) {
	server := testserver.New(t)
	first, second := server.CreateVerifiedStudent(), server.CreateVerifiedStudent()
	expected, err := server.App.Chat.OpenRoommateThread(t.Context(), first.ID, second.ID)
	require.NoError(t, err)

	actual, err := server.App.Chat.OpenRoommateThread(t.Context(), second.ID, first.ID)

	require.NoError(t, err)
	assert.Equal(t, expected.ID, actual.ID)
}

func TestThreadWithoutMessagesIsListedOnlyForInitiator(t *testing.T) {
	thread := testserver.New(t).CreateListingThread()

	assert.Len(t, thread.Seeker.ListThreads("").Items, 1)
	assert.Empty(t, thread.Host.ListThreads("").Items)
}

func TestThreadIsHiddenFromNonMember(t *testing.T) {
	server := testserver.New(t)
	path := "/threads/" + server.CreateListingThread().ID.String()
	nonMember := server.CreateVerifiedStudent()

	nonMember.Get(path).AssertProblem(apperror.ThreadNotFound)
	nonMember.Get(path + "/messages").AssertProblem(apperror.ThreadNotFound)
	nonMember.Put(path+"/read-mark", testserver.Object{"sequence": 1}).AssertProblem(apperror.ThreadNotFound)
}

func TestThreadListHoldsSummary(t *testing.T) {
	thread := testserver.New(t).CreateListingThread()
	thread.Seeker.SendTexts(thread.ID, "One", "Two")

	actual := thread.Host.ListThreads("").Items[0]

	assert.Equal(t, thread.Seeker.DisplayName, actual.OtherMembers[0].DisplayName)
	assert.Equal(t, thread.Listing.Title, actual.Listing.Title)
	assert.Equal(t, "Two", actual.LastMessage.Text)
	assert.Equal(t, 2, actual.UnreadCount)
	assert.True(t, actual.IsCallerHost)
}

func TestThreadListPagesByMostRecentMessage(t *testing.T) {
	server := testserver.New(t)
	student := server.CreateVerifiedStudent()
	first, second, third := server.CreateGroupThread(student), server.CreateGroupThread(student), server.CreateGroupThread(student)
	student.SendTexts(first, "Hello")

	firstPage := student.ListThreads("limit=2")
	secondPage := student.ListThreads("limit=2&cursor=" + *firstPage.NextCursor)

	assert.Equal(t, []uuid.UUID{first, third}, getChatThreadIDs(firstPage))
	assert.Equal(t, []uuid.UUID{second}, getChatThreadIDs(secondPage))
}

func TestThreadListFilters(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()
	unreadThreadID := thread.Seeker.OpenListingThread(server.CreateLiveListing(thread.Host)).ID
	groupThreadID := server.CreateGroupThread(thread.Seeker)
	thread.Host.SendTexts(unreadThreadID, "Hello")

	for query, expected := range map[string]uuid.UUID{
		"type=roommate&type=group":                groupThreadID,
		"listingId=" + thread.Listing.ID.String(): thread.ID,
		"unread=true": unreadThreadID,
	} {
		assert.Equal(t, []uuid.UUID{expected}, getChatThreadIDs(thread.Seeker.ListThreads(query)), query)
	}
}

func TestThreadListingsHaveMessages(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()
	thread.Seeker.OpenListingThread(server.CreateLiveListing(thread.Host))
	thread.Seeker.SendTexts(thread.ID, "Hello")

	actual := testserver.Decode[api.ThreadListingPage](thread.Host.Get("/threads/listings")).Items

	require.Len(t, actual, 1)
	assert.Equal(t, thread.Listing.ID, actual[0].ID)
}

func TestThreadHistoryPagesInBothDirections(t *testing.T) {
	thread := testserver.New(t).CreateListingThread()
	thread.Seeker.SendTexts(thread.ID, "1", "2", "3", "4", "5")

	for query, expected := range map[string]struct {
		texts      []string
		nextCursor *int32
	}{
		"":         {[]string{"5", "4"}, new(int32(4))},
		"before=3": {[]string{"2", "1"}, nil},
		"after=1":  {[]string{"2", "3"}, new(int32(3))},
		"after=5":  {[]string{}, nil},
	} {
		actual := testserver.Decode[api.MessagePage](thread.Host.Get(fmt.Sprintf("/threads/%s/messages?limit=2&%s", thread.ID, query)))
		assert.Equal(t, expected.texts, getChatTexts(actual.Items), query)
		assert.Equal(t, expected.nextCursor, actual.NextCursor, query)
	}
}

func TestThreadUnreadCountExcludesOwnMessages(t *testing.T) {
	thread := testserver.New(t).CreateListingThread()

	thread.Seeker.SendTexts(thread.ID, "Hello")

	assert.Zero(t, thread.Seeker.CountUnreadMessages())
}

func TestThreadReadMarkNeverMovesBack(t *testing.T) {
	thread := testserver.New(t).CreateListingThread()
	thread.Seeker.SendTexts(thread.ID, "1", "2", "3")

	thread.Host.MarkThreadRead(thread.ID, 2)
	thread.Host.MarkThreadRead(thread.ID, 1)

	assert.Equal(t, 1, thread.Host.CountUnreadMessages())
}

func TestThreadReadMarkDoesNotCoverFutureMessages(t *testing.T) {
	thread := testserver.New(t).CreateListingThread()
	thread.Host.MarkThreadRead(thread.ID, 1000)

	thread.Seeker.SendTexts(thread.ID, "Hello")

	assert.Equal(t, 1, thread.Host.CountUnreadMessages())
}

func TestThreadUnreadMessageOfDeletedSenderCanBeRead(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()
	thread.Host.SendTexts(thread.ID, "Hello")
	deleteChatUser(server, thread.Host)

	thread.Seeker.MarkThreadRead(thread.ID, thread.Seeker.ListMessages(thread.ID)[0].Sequence)

	assert.Zero(t, thread.Seeker.CountUnreadMessages())
}

func TestThreadKeepsNothingThatIdentifiesDeletedSender(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread(testserver.WithLanguage("vi"), testserver.WithDisplayName("Linh"))
	thread.Seeker.SendTexts(thread.ID, "Tôi là Linh")

	deleteChatUser(server, thread.Seeker)

	response := thread.Host.Get("/threads/" + thread.ID.String())
	assert.Equal(t, api.MessageKindDeleted, testserver.Decode[api.Thread](response).LastMessage.Kind)
	assert.NotContains(t, string(response.Body), "Linh")
	assert.NotContains(t, string(response.Body), thread.Seeker.ID.String())
}

func TestThreadIsDeletedWithItsLastUser(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()

	deleteChatUser(server, thread.Seeker)
	deleteChatUser(server, thread.Host)

	assert.Zero(t, server.CountRows("threads", "true"))
}
