package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"verandah/server/api"
	"verandah/server/internal/app"
	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
	"verandah/server/internal/report"
	"verandah/server/test/testserver"
)

// reportedListing is a live listing with one open report.
type reportedListing struct {
	host, reporter, moderator *testserver.Client
	listing                   *model.Listing
}

func createReportedListing(server *testserver.Server) reportedListing {
	reported := reportedListing{host: server.CreateVerifiedHost(), reporter: server.CreateUnverifiedStudent(), moderator: server.CreateModerator()}
	reported.listing = server.CreateLiveListing(reported.host)
	reported.reporter.CreateReport(model.ReportTargetListing, reported.listing.ID)
	return reported
}

func listEvidenceTexts(server *testserver.Server) (texts []string) {
	for _, message := range server.CreateModerator().GetOldestEvidence().Reports[0].Messages {
		texts = append(texts, message.Text)
	}
	return texts
}

func TestReportByUnverifiedUserIsQueuedAsOpen(t *testing.T) {
	reported := createReportedListing(testserver.New(t))

	actual := reported.moderator.ListQueue("")

	require.Len(t, actual, 1)
	assert.Equal(t, api.ReportStatusOpen, actual[0].Report.Status)
	assert.Equal(t, reported.listing.ID, actual[0].Listing.ID)
}

func TestReportHasNoEffectBeforeADecision(t *testing.T) {
	reported := createReportedListing(testserver.New(t))

	assert.Contains(t, reported.reporter.SearchListingIDs(""), reported.listing.ID)
	assert.Empty(t, reported.host.ListNotifications())
}

func TestRepeatedReportRequestStoresOneReport(t *testing.T) {
	server := testserver.New(t)
	reporter := server.CreateVerifiedStudent()
	body := testserver.Object{"id": uuid.New(), "targetType": "user", "targetId": server.CreateVerifiedHost().ID, "reason": "abuse"}

	reporter.Post("/reports", body).RequireSuccess()
	reporter.Post("/reports", body).RequireSuccess()

	assert.Equal(t, 1, server.CountRows("reports", "true"))
}

func TestReportIDOfAnotherUserIsAConflict(t *testing.T) {
	server := testserver.New(t)
	body := testserver.Object{"id": uuid.New(), "targetType": "user", "targetId": server.CreateVerifiedHost().ID, "reason": "abuse"}
	server.CreateVerifiedStudent().Post("/reports", body).RequireSuccess()

	server.CreateVerifiedStudent().Post("/reports", body).AssertProblem(apperror.Conflict)
}

func TestReportsAreRateLimited(t *testing.T) {
	reported := createReportedListing(testserver.New(t, func(dependencies *app.Dependencies) { dependencies.Limits.ReportsPerDay = 1 }))

	reported.reporter.PostReport(model.ReportTargetUser, reported.host.ID).AssertProblem(apperror.RateLimited)
}

func TestUserCannotReportThemselves(t *testing.T) {
	thread := testserver.New(t).CreateListingThread()
	message := thread.Host.SendTexts(thread.ID, "Hello")

	thread.Host.PostReport(model.ReportTargetUser, thread.Host.ID).AssertProblem(apperror.SelfReport)
	thread.Host.PostReport(model.ReportTargetListing, thread.Listing.ID).AssertProblem(apperror.SelfReport)
	thread.Host.PostReport(model.ReportTargetMessage, message.ID).AssertProblem(apperror.SelfReport)
}

func TestHiddenTargetCannotBeReported(t *testing.T) {
	server := testserver.New(t)
	thread, outsider := server.CreateListingThread(), server.CreateVerifiedStudent()
	message := thread.Host.SendTexts(thread.ID, "Hello")
	draft := server.CreateLiveListing(thread.Host, testserver.WithStatus(model.ListingDraft))
	server.CreateBlock(thread.Seeker, outsider)

	outsider.PostReport(model.ReportTargetMessage, message.ID).AssertProblem(apperror.ReportTargetNotFound)
	outsider.PostReport(model.ReportTargetListing, draft.ID).AssertProblem(apperror.ReportTargetNotFound)
	outsider.PostReport(model.ReportTargetUser, thread.Seeker.ID).AssertProblem(apperror.ReportTargetNotFound)
	outsider.PostReport(model.ReportTargetUser, uuid.New()).AssertProblem(apperror.ReportTargetNotFound)
}

func TestListingOfBlockedHostCanBeReportedWithItsMessages(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()
	thread.Host.SendTexts(thread.ID, "Before the block")
	server.CreateBlock(thread.Seeker, thread.Host)

	thread.Seeker.CreateReport(model.ReportTargetListing, thread.Listing.ID)

	assert.Equal(t, []string{"Before the block"}, listEvidenceTexts(server))
}

func TestBlockingAVictimDoesNotPreventTheirReport(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()
	thread.Host.SendTexts(thread.ID, "Before the block")
	server.CreateBlock(thread.Host, thread.Seeker)

	thread.Seeker.CreateReport(model.ReportTargetUser, thread.Host.ID)

	assert.Equal(t, []string{"Before the block"}, listEvidenceTexts(server))
}

func TestEvidenceOmitsGroupMessagesThatABlockHid(t *testing.T) {
	server := testserver.New(t)
	reporter, blocked := server.CreateVerifiedStudent(), server.CreateVerifiedStudent()
	threadID := server.CreateGroupThread(reporter, blocked, server.CreateVerifiedStudent())
	blocked.SendTexts(threadID, "Before the block")
	server.CreateBlock(reporter, blocked)
	server.Clock.Advance(time.Minute)
	blocked.SendTexts(threadID, "After the block")

	reporter.CreateReport(model.ReportTargetUser, blocked.ID)

	assert.Equal(t, []string{"Before the block"}, listEvidenceTexts(server))
}

func TestMessageEvidenceHoldsTheSurroundingMessages(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()
	thread.Seeker.SendTexts(thread.ID, "Question")
	message := thread.Host.SendTexts(thread.ID, "Insult")
	thread.Seeker.SendTexts(thread.ID, "a", "b", "c", "d", "e", "f")

	thread.Seeker.CreateReport(model.ReportTargetMessage, message.ID)

	assert.Equal(t, []string{"Question", "Insult", "a", "b", "c", "d", "e"}, listEvidenceTexts(server))
}

func TestListingEvidenceHasNoAddress(t *testing.T) {
	server := testserver.New(t)
	createReportedListing(server)

	assert.Zero(t, server.CountRows("reports", "evidence::text LIKE ?", "%"+testserver.ListingAddressLine+"%"))
}

func TestEvidenceSurvivesAccountDeletion(t *testing.T) {
	server := testserver.New(t)
	host, moderator := server.CreateVerifiedHost(), server.CreateModerator()
	content := host.NewListingContent()
	server.CreateVerifiedStudent().CreateReport(model.ReportTargetListing, host.PublishListing(content).ID)

	host.Delete("/me").RequireSuccess()
	server.WaitForJobs()

	actual := moderator.GetOldestEvidence()
	assert.Equal(t, host.DisplayName, actual.Item.SubjectName)
	assert.Equal(t, content["title"], actual.Reports[0].Listing.Title)
	assert.Equal(t, http.StatusOK, moderator.GetMedia(actual.Reports[0].Listing.PhotoKeys[0]).Status)
}

func TestDecidedReportAndItsPhotosAreDeletedAfter90Days(t *testing.T) {
	server := testserver.New(t)
	reported := createReportedListing(server)
	reported.moderator.DecideOldestItem(model.ActionReject, model.ReasonNoViolation)
	server.Clock.Advance(89 * 24 * time.Hour)
	server.RunScheduledJob(report.DeletionJobName)
	require.Equal(t, 1, server.CountRows("media", "purpose = 'evidence'"))

	server.Clock.Advance(2 * 24 * time.Hour)
	server.RunScheduledJob(report.DeletionJobName)

	assert.Zero(t, server.CountRows("reports", "true"))
	assert.Zero(t, server.CountRows("media", "purpose = 'evidence'"))
}
