package test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"verandah/server/api"
	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
	"verandah/server/test/testserver"
)

func putBlock(blocker, blocked *testserver.Client) {
	blocker.Put("/blocks/"+blocked.ID.String(), nil).RequireSuccess()
}

func TestBlockStopsMessagesInBothDirections(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()

	putBlock(thread.Seeker, thread.Host)

	for _, user := range []*testserver.Client{thread.Seeker, thread.Host} {
		socket := user.ConnectSocket()
		server.AssertSocketError(apperror.ThreadNotFound, socket.TrySendText(thread.ID, "Hello").Error)
		server.AssertSocketError(apperror.ThreadNotFound, socket.JoinThread(thread.ID).Error)
	}
}

func TestBlockHidesThreadFromBothUsers(t *testing.T) {
	thread := testserver.New(t).CreateListingThread()
	thread.Host.SendTexts(thread.ID, "Hello")

	putBlock(thread.Host, thread.Seeker)

	assert.Empty(t, thread.Host.ListThreads("").Items)
	assert.Empty(t, thread.Seeker.ListThreads("").Items)
	assert.Zero(t, thread.Seeker.CountUnreadMessages())
}

func TestBlockPreventsThreadAboutAnotherListing(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()

	putBlock(thread.Host, thread.Seeker)

	thread.Seeker.Post("/threads", testserver.Object{"listingId": server.CreateLiveListing(thread.Host).ID}).AssertProblem(apperror.ListingNotFound)
}

func TestBlockCancelsInspectionsBetweenUsers(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()
	inspection := server.CreateInspection(thread.Listing, thread.Seeker, model.InspectionConfirmed)

	putBlock(thread.Host, thread.Seeker)

	assert.Equal(t, 1, server.CountRows("inspections", "id = ? AND status = 'cancelled'", inspection.ID))
}

func TestBlockNeedsNoVerifiedID(t *testing.T) {
	server := testserver.New(t)

	putBlock(server.CreateUnverifiedStudent(), server.CreateVerifiedHost())

	assert.Equal(t, 1, server.CountRows("blocks", "true"))
}

func TestBlockOfSelfIsRejected(t *testing.T) {
	student := testserver.New(t).CreateVerifiedStudent()

	student.Put("/blocks/"+student.ID.String(), nil).AssertProblem(apperror.SelfBlock)
}

func TestBlockOfUnknownUserIsNotFound(t *testing.T) {
	testserver.New(t).CreateVerifiedStudent().Put("/blocks/"+uuid.NewString(), nil).AssertProblem(apperror.NotFound)
}

func TestBlockListHoldsEachOwnBlockOnce(t *testing.T) {
	server := testserver.New(t)
	student, host := server.CreateVerifiedStudent(), server.CreateVerifiedHost()
	putBlock(student, host)
	putBlock(student, host)
	putBlock(server.CreateVerifiedHost(), student)

	actual := testserver.Decode[api.BlockedUserPage](student.Get("/blocks")).Items

	require.Len(t, actual, 1)
	assert.Equal(t, host.DisplayName, actual[0].User.DisplayName)
}

func TestUnblockRestoresThread(t *testing.T) {
	thread := testserver.New(t).CreateListingThread()
	thread.Host.SendTexts(thread.ID, "Hello")
	putBlock(thread.Seeker, thread.Host)

	thread.Seeker.Delete("/blocks/" + thread.Host.ID.String()).RequireSuccess()

	assert.Len(t, thread.Seeker.ListMessages(thread.ID), 1)
}

func TestUnblockByBlockedUserChangesNothing(t *testing.T) {
	thread := testserver.New(t).CreateListingThread()
	putBlock(thread.Seeker, thread.Host)

	thread.Host.Delete("/blocks/" + thread.Seeker.ID.String()).RequireSuccess()

	thread.Host.Get("/threads/" + thread.ID.String()).AssertProblem(apperror.ThreadNotFound)
}
