package test

import (
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"verandah/server/api"
	"verandah/server/internal/apperror"
	"verandah/server/internal/database"
	"verandah/server/internal/model"
	"verandah/server/test/testserver"
)

func createPendingVideo(server *testserver.Server, listing *model.Listing, mediaStatus model.MediaStatus) uuid.UUID {
	file := model.Media{OwnerID: &listing.HostID, Purpose: model.MediaListingVideo, Status: mediaStatus, AttachedAt: new(server.Clock.Now())}
	require.NoError(server.T, server.DB.Create(&file).Error)
	video := model.Video{ListingID: listing.ID, MediaKey: file.ID, IsFilmedByHost: true, Status: model.VideoPending}
	require.NoError(server.T, server.DB.Create(&video).Error)
	return video.ID
}

func createHeldListing(server *testserver.Server, host *testserver.Client) *model.ListingReview {
	review := &model.ListingReview{
		ListingID: server.CreateLiveListing(host, testserver.WithStatus(model.ListingPending)).ID,
		Status:    model.ListingReviewPending,
		Evidence:  model.FakeListingEvidence{LowRent: &model.LowRent{RentWeekly: 100, MedianRentWeekly: 300, ListingCount: 12}},
	}
	require.NoError(server.T, server.DB.Create(review).Error)
	return review
}

// createItemOfEachKind returns the IDs of a video, a report, a held listing and an ID about subject, oldest first.
func createItemOfEachKind(server *testserver.Server, subject *testserver.Client) (itemIDs []uuid.UUID) {
	for _, createItem := range []func() uuid.UUID{
		func() uuid.UUID {
			return createPendingVideo(server, server.CreateLiveListing(subject), model.MediaReady)
		},
		func() uuid.UUID {
			return server.CreateVerifiedStudent().CreateReport(model.ReportTargetUser, subject.ID).ID
		},
		func() uuid.UUID { return createHeldListing(server, subject).ID },
		func() uuid.UUID { return subject.SubmitID(testserver.Object{"displayName": "Changed Name"}).ID },
	} {
		server.Clock.Advance(time.Minute)
		itemIDs = append(itemIDs, createItem())
	}
	return itemIDs
}

func listQueueIDs(moderator *testserver.Client, query string) (itemIDs []uuid.UUID) {
	for _, item := range moderator.ListQueue(query) {
		itemIDs = append(itemIDs, item.ID)
	}
	return itemIDs
}

func TestQueuePagesThroughEveryKindOldestFirst(t *testing.T) {
	server := testserver.New(t)
	expected := append(createItemOfEachKind(server, server.CreateVerifiedHost()), createItemOfEachKind(server, server.CreateVerifiedHost())...)
	moderator := server.CreateModerator()

	for _, query := range []string{"", "limit=1", "limit=3"} {
		assert.Equal(t, expected, listQueueIDs(moderator, query), query)
	}
}

func TestQueueFiltersByKind(t *testing.T) {
	server := testserver.New(t)
	itemIDs := append(createItemOfEachKind(server, server.CreateVerifiedHost()), createItemOfEachKind(server, server.CreateVerifiedHost())...)
	moderator := server.CreateModerator()

	for index, kind := range []string{"video", "report", "listing", "identity"} {
		assert.Equal(t, []uuid.UUID{itemIDs[index], itemIDs[index+4]}, listQueueIDs(moderator, "limit=1&kind="+kind), kind)
	}
}

func TestQueueGroupsReportsOnOneTarget(t *testing.T) {
	server := testserver.New(t)
	reported := createReportedListing(server)
	server.CreateVerifiedStudent().CreateReport(model.ReportTargetListing, reported.listing.ID)

	actual := reported.moderator.ListQueue("")

	require.Len(t, actual, 1)
	assert.Equal(t, 2, actual[0].Report.ReportCount)
}

func TestQueueQueryCountDoesNotGrowWithItems(t *testing.T) {
	server := testserver.New(t)
	createItemOfEachKind(server, server.CreateVerifiedHost())
	var queryCount atomic.Int64
	service := *server.App.Moderation
	service.DB = server.DB.Session(&gorm.Session{Logger: testserver.NewQueryCounter(&queryCount)})
	countQueries := func() int64 {
		_, err := service.ListQueue(t.Context(), uuid.New(), "", database.PageRequest{})
		require.NoError(t, err)
		return queryCount.Swap(0)
	}
	expected := countQueries()

	createItemOfEachKind(server, server.CreateVerifiedHost())

	assert.Equal(t, expected, countQueries())
}

func TestQueueOmitsVideosThatCannotBeReviewed(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	createPendingVideo(server, server.CreateLiveListing(host), model.MediaProcessing)
	createPendingVideo(server, server.CreateLiveListing(host), model.MediaFailed)
	createPendingVideo(server, server.CreateLiveListing(host, testserver.WithStatus(model.ListingDraft)), model.MediaReady)
	createPendingVideo(server, server.CreateLiveListing(host, testserver.WithStatus(model.ListingRemoved)), model.MediaReady)

	assert.Empty(t, server.CreateModerator().ListQueue(""))
}

func TestModeratorCannotSeeOrDecideItemsAboutThemselves(t *testing.T) {
	server := testserver.New(t)
	moderator := server.CreateModerator()
	createItemOfEachKind(server, moderator)
	items := server.CreateModerator().ListQueue("")
	require.Len(t, items, 4)

	assert.Empty(t, moderator.ListQueue(""))
	for _, item := range items {
		moderator.Get(testserver.GetQueueItemPath(item)).AssertProblem(apperror.OwnModerationItem)
		moderator.PostDecision(api.ModerationEvidence{Item: item}, model.ActionApprove, model.ReasonChecksPassed).AssertProblem(apperror.OwnModerationItem)
	}
}

func TestIDEvidenceHasBothImagesAndTheSubmittedName(t *testing.T) {
	server := testserver.New(t)
	submission := server.CreateUnverifiedStudent().SubmitID(testserver.Object{"displayName": "Nguyễn Thu"})

	actual := server.CreateModerator().GetOldestEvidence().Item

	assert.Equal(t, "Nguyễn Thu", actual.SubjectName)
	assert.Equal(t, &api.IdentityEvidence{DocumentType: "passport", DocumentKey: submission.DocumentKey, SelfieKey: submission.SelfieKey}, actual.Identity)
}

func TestVideoEvidenceHasTheListingPhotos(t *testing.T) {
	server := testserver.New(t)
	listing := server.CreateLiveListing(server.CreateVerifiedHost())
	createPendingVideo(server, listing, model.MediaReady)

	assert.Equal(t, listing.GetPhotoKeys(), server.CreateModerator().GetOldestEvidence().Listing.PhotoKeys)
}

func TestCopiedPhotoIsQueuedBesideItsOriginal(t *testing.T) {
	server := testserver.New(t)
	photo := readRoomPhoto(t, "bedroom-01.jpg")
	publishWithPhoto(server.CreateVerifiedHost(), photo)
	server.Clock.Advance(time.Minute)
	copied := publishWithPhoto(server.CreateVerifiedHost(), resizeAndRecompress(t, photo))

	actual := server.CreateModerator().GetOldestEvidence()

	assert.Equal(t, copied.ID, actual.Item.Listing.ID)
	require.Len(t, actual.Item.Findings.CopiedPhotos, 1)
	assert.Equal(t, actual.Listing.PhotoKeys[0], actual.Item.Findings.CopiedPhotos[0].PhotoKey)
}

func TestAutomaticReportIsQueuedWithAFlaggedMessage(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()
	thread.Host.SendTexts(thread.ID, chatBondRequest, chatBondRequest, chatBondRequest)

	actual := server.CreateModerator().GetOldestEvidence()

	assert.True(t, actual.Reports[0].IsAutomatic)
	assert.Equal(t, chatBondRequest, actual.Item.Report.Excerpt)
}
