package test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"verandah/server/api"
	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
	"verandah/server/test/testserver"
)

func postLift(moderator *testserver.Client, userID uuid.UUID) *testserver.Response {
	return moderator.Post("/moderation/suspensions/"+userID.String()+"/lift",
		testserver.Object{"id": uuid.New(), "action": model.ActionLiftSuspension, "reason": model.ReasonAppealAccepted})
}

func TestApprovedIDVerifiesAndNotifiesTheUser(t *testing.T) {
	server := testserver.New(t)
	student := server.CreateUnverifiedStudent()
	student.SubmitID(nil)

	server.CreateModerator().DecideOldestItem(model.ActionApprove, model.ReasonChecksPassed)

	assert.Equal(t, api.IDStatusVerified, testserver.Decode[api.User](student.Get("/me")).IDStatus)
	assert.Equal(t, []string{"id_approved"}, student.ListNotificationTypes())
}

func TestRejectionReasonReachesTheUserInTheirLanguage(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost(testserver.WithLanguage("es"))
	createPendingVideo(server, server.CreateLiveListing(host), model.MediaReady)

	server.CreateModerator().DecideOldestItem(model.ActionReject, model.ReasonVideoUnclear, testserver.Object{"note": "Internal"})

	assert.Equal(t, "El video es muy oscuro, movido o corto. Puedes subir otro.", host.ListNotifications()[0].Body)
}

func TestEveryOfferedDecisionSucceeds(t *testing.T) {
	server := testserver.New(t)
	moderator := server.CreateModerator()
	for kind, createItem := range map[string]func(){
		"report":   func() { createReportedListing(server) },
		"identity": func() { server.CreateUnverifiedStudent().SubmitID(nil) },
		"video": func() {
			createPendingVideo(server, server.CreateLiveListing(server.CreateVerifiedHost()), model.MediaReady)
		},
		"listing": func() { createHeldListing(server, server.CreateVerifiedHost()) },
	} {
		createItem()
		for _, option := range moderator.GetOldestEvidence().Options {
			for _, reason := range option.Reasons {
				if len(moderator.ListQueue("")) == 0 {
					createItem()
				}
				moderator.DecideOldestItem(model.ModerationAction(option.Action), model.ModerationReason(reason))
				require.Empty(t, moderator.ListQueue(""), "%s %s %s", kind, option.Action, reason)
			}
		}
	}
}

func TestApprovedVideoEarnsTheBadge(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	listing := server.CreateLiveListing(host)
	createPendingVideo(server, listing, model.MediaReady)

	server.CreateModerator().DecideOldestItem(model.ActionApprove, model.ReasonChecksPassed)

	assert.True(t, host.GetListing(listing.ID).VerifiedBadge)
}

func TestApprovedIDEarnsTheBadgeForAVerifiedVideo(t *testing.T) {
	server := testserver.New(t)
	host, moderator := server.CreateUnverifiedStudent(), server.CreateModerator()
	listing := server.CreateLiveListing(host)
	createPendingVideo(server, listing, model.MediaReady)
	moderator.DecideOldestItem(model.ActionApprove, model.ReasonChecksPassed)
	host.SubmitID(nil)
	require.False(t, host.GetListing(listing.ID).VerifiedBadge)

	moderator.DecideOldestItem(model.ActionApprove, model.ReasonChecksPassed)

	assert.True(t, host.GetListing(listing.ID).VerifiedBadge)
}

func TestApprovedHeldListingGoesLive(t *testing.T) {
	server := testserver.New(t)
	review, moderator := createHeldListing(server, server.CreateVerifiedHost()), server.CreateModerator()

	moderator.DecideOldestItem(model.ActionApprove, model.ReasonChecksPassed)

	assert.Equal(t, []uuid.UUID{review.ListingID}, moderator.SearchListingIDs(""))
}

func TestReportDecisionNotifiesThoseAffected(t *testing.T) {
	for _, test := range []struct {
		action                               model.ModerationAction
		reason                               model.ModerationReason
		expectedStatus, expectedReporterType string
		expectedHostNotificationCount        int
	}{
		{model.ActionWarn, model.ReasonAbuse, "actioned", "report_actioned", 1},
		{model.ActionRemoveListing, model.ReasonScam, "actioned", "report_actioned", 1},
		{model.ActionSuspendUser, model.ReasonScam, "actioned", "report_actioned", 1},
		{model.ActionReject, model.ReasonNoViolation, "dismissed", "report_dismissed", 0},
	} {
		t.Run(string(test.action), func(t *testing.T) {
			server := testserver.New(t)
			reported := createReportedListing(server)

			reported.moderator.DecideOldestItem(test.action, test.reason)

			assert.Equal(t, 1, server.CountRows("reports", "status = ?", test.expectedStatus))
			assert.Equal(t, []string{test.expectedReporterType}, reported.reporter.ListNotificationTypes())
			assert.Equal(t, test.expectedHostNotificationCount, server.CountRows("notifications", "user_id = ?", reported.host.ID))
		})
	}
}

func TestRemovedListingLeavesSearch(t *testing.T) {
	reported := createReportedListing(testserver.New(t))

	reported.moderator.DecideOldestItem(model.ActionRemoveListing, model.ReasonScam)

	assert.Empty(t, reported.reporter.SearchListingIDs(""))
}

func TestSuspendedUserIsListedWithTheReason(t *testing.T) {
	reported := createReportedListing(testserver.New(t))

	reported.moderator.DecideOldestItem(model.ActionSuspendUser, model.ReasonScam)

	actual := testserver.Decode[api.SuspensionPage](reported.moderator.Get("/moderation/suspensions")).Items
	require.Len(t, actual, 1)
	assert.Equal(t, reported.host.ID, actual[0].User.ID)
	assert.Equal(t, new(api.ModerationReasonScam), actual[0].Reason)
}

func TestLiftedSuspensionRestoresTheListings(t *testing.T) {
	reported := createReportedListing(testserver.New(t))
	reported.moderator.DecideOldestItem(model.ActionSuspendUser, model.ReasonScam)
	require.Empty(t, reported.reporter.SearchListingIDs(""))

	postLift(reported.moderator, reported.host.ID).RequireSuccess()

	assert.Equal(t, []uuid.UUID{reported.listing.ID}, reported.reporter.SearchListingIDs(""))
}

func TestLiftingAnUnsuspendedUserIsAConflict(t *testing.T) {
	server := testserver.New(t)

	postLift(server.CreateModerator(), server.CreateVerifiedHost().ID).AssertProblem(apperror.ModerationItemClosed)
}

func TestOneOfTwoConcurrentDecisionsIsAConflict(t *testing.T) {
	server := testserver.New(t)
	createItemOfEachKind(server, server.CreateVerifiedHost())
	moderators := []*testserver.Client{server.CreateModerator(), server.CreateModerator()}

	for range 4 {
		evidence := moderators[0].GetOldestEvidence()
		option := evidence.Options[0]
		actual := make([]int, len(moderators))
		var group sync.WaitGroup
		for index, moderator := range moderators {
			group.Go(func() {
				actual[index] = moderator.PostDecision(evidence, model.ModerationAction(option.Action), model.ModerationReason(option.Reasons[0])).Status
			})
		}
		group.Wait()
		assert.ElementsMatch(t, []int{http.StatusNoContent, http.StatusConflict}, actual, evidence.Item.Kind)
	}
}

func TestRepeatedDecisionRequestAppliesOnce(t *testing.T) {
	reported := createReportedListing(testserver.New(t))
	evidence, sameID := reported.moderator.GetOldestEvidence(), testserver.Object{"id": uuid.New()}

	reported.moderator.PostDecision(evidence, model.ActionWarn, model.ReasonScam, sameID).RequireSuccess()
	reported.moderator.PostDecision(evidence, model.ActionWarn, model.ReasonScam, sameID).RequireSuccess()

	assert.Equal(t, []string{"account_warned"}, reported.host.ListNotificationTypes())
}

func TestReportThatArrivesDuringAReviewStaysOpen(t *testing.T) {
	server := testserver.New(t)
	reported := createReportedListing(server)
	evidence := reported.moderator.GetOldestEvidence()
	server.Clock.Advance(time.Minute)
	laterReport := server.CreateVerifiedStudent().CreateReport(model.ReportTargetListing, reported.listing.ID)

	reported.moderator.PostDecision(evidence, model.ActionReject, model.ReasonNoViolation).RequireSuccess()

	assert.Equal(t, []uuid.UUID{laterReport.ID}, listQueueIDs(reported.moderator, ""))
}

func TestDecisionCannotCloseAReportOnAnotherTarget(t *testing.T) {
	reported := createReportedListing(testserver.New(t))
	evidence := reported.moderator.GetOldestEvidence()
	evidence.Reports = append(evidence.Reports, api.ReportEvidence{ID: reported.reporter.CreateReport(model.ReportTargetUser, reported.host.ID).ID})

	reported.moderator.PostDecision(evidence, model.ActionReject, model.ReasonNoViolation).AssertProblem(apperror.ModerationItemClosed)

	assert.Len(t, reported.moderator.ListQueue(""), 2)
}

func TestModeratorCannotDecideTheirOwnReport(t *testing.T) {
	reported := createReportedListing(testserver.New(t))
	reported.moderator.CreateReport(model.ReportTargetListing, reported.listing.ID)

	reported.moderator.PostDecision(reported.moderator.GetOldestEvidence(), model.ActionWarn, model.ReasonScam).AssertProblem(apperror.OwnModerationItem)
}

func TestDecisionMustBeOneOfTheOptions(t *testing.T) {
	reported := createReportedListing(testserver.New(t))
	evidence := reported.moderator.GetOldestEvidence()

	reported.moderator.PostDecision(evidence, model.ActionApprove, model.ReasonScam).AssertFieldError("action", apperror.FieldInvalid)
	reported.moderator.PostDecision(evidence, model.ActionWarn, model.ReasonNoViolation).AssertFieldError("reason", apperror.FieldInvalid)
}

func TestReportOnADeletedAccountCanBeApproved(t *testing.T) {
	reported := createReportedListing(testserver.New(t))
	reported.host.Delete("/me").RequireSuccess()

	reported.moderator.DecideOldestItem(model.ActionApprove, model.ReasonScam)

	assert.Equal(t, []string{"report_actioned"}, reported.reporter.ListNotificationTypes())
}

func TestAuditTrailRecordsWhoDecidedWhatAndWhy(t *testing.T) {
	reported := createReportedListing(testserver.New(t))

	reported.moderator.DecideOldestItem(model.ActionWarn, model.ReasonMisleading, testserver.Object{"note": " First offence "})

	actual := reported.moderator.ListAuditTrail()[0]
	assert.Equal(t, api.ModerationDecision{
		ID: actual.ID, CreatedAt: actual.CreatedAt, Kind: "report", Action: "warn", Reason: "misleading", Note: "First offence",
		ModeratorName: &reported.moderator.DisplayName, SubjectName: &reported.host.DisplayName, ListingTitle: &reported.listing.Title,
	}, actual)
}

func TestAuditRowDoesNotIdentifyADeletedUser(t *testing.T) {
	server := testserver.New(t)
	reported := createReportedListing(server)
	reported.moderator.DecideOldestItem(model.ActionWarn, model.ReasonScam, testserver.Object{"note": "Warned " + reported.host.DisplayName})

	reported.host.Delete("/me").RequireSuccess()

	assert.Equal(t, 1, server.CountRows("moderation_decisions", "subject_id IS NULL AND listing_id IS NULL AND note = ''"))
}
