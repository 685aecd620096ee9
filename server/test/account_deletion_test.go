package test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"verandah/server/api"
	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
	"verandah/server/test/testserver"
)

// listTablesContaining searches every row of every table, so that a new table cannot escape the test.
// Job rows are left out: their arguments hold only IDs, which identify nobody once the user's row is gone.
func listTablesContaining(server *testserver.Server, text string) []string {
	var tableNames, matchingNames []string
	require.NoError(server.T, server.DB.Raw("SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'river_job'").Scan(&tableNames).Error)
	for _, tableName := range tableNames {
		if server.CountRows(pgx.Identifier{tableName}.Sanitize()+" AS stored", "strpos(stored::text, ?) > 0", text) > 0 {
			matchingNames = append(matchingNames, tableName)
		}
	}
	return matchingNames
}

func TestDeletionLeavesNoRowOrBlobThatIdentifiesTheUser(t *testing.T) {
	server := testserver.New(t)
	user, other := server.CreateVerifiedStudent(testserver.WithDisplayName("Zuzana Kovacs")), server.CreateVerifiedHost()
	otherListing := server.CreateLiveListing(other, func(listing *model.Listing) { listing.AddressLine = "2 Banksia Road" })
	ownListing := user.PublishListing(user.NewListingContent())
	user.Put("/me/photo", testserver.Object{"key": user.UploadPhoto(model.MediaAvatar)}).RequireSuccess()
	user.UploadPhoto(model.MediaListingPhoto)
	user.SubmitID(testserver.Object{"displayName": "Zuzana Kovacs-Lee"})
	user.RegisterDevice()
	user.GetListing(otherListing.ID)
	user.Put("/saved/listings/"+otherListing.ID.String(), nil).RequireSuccess()
	saveSearch(user, testserver.Object{})
	user.SendTexts(user.OpenListingThread(otherListing).ID, "Hi, I am Zuzana Kovacs")
	server.CreateInspection(otherListing, user, model.InspectionConfirmed)
	server.CreateInspection(&model.Listing{ID: ownListing.ID}, other, model.InspectionConfirmed)
	user.SaveRoommateProfile(nil).RequireSuccess()
	groupID := server.CreateGroup(user, server.CreateRoommate(nil))
	user.SendTexts(groupID, "Zuzana here")
	user.Invite(server.CreateRoommate(nil), groupID)
	server.CreateRoommate(nil).StartGroup(user)
	runReceiptCheck(user, newListingReceiptRequest(user, otherListing))
	user.CreateReport(model.ReportTargetUser, server.CreateVerifiedHost().ID)
	user.SetNotificationCategory(api.NotificationCategoryMessages, false)
	user.Post("/verify/email", testserver.Object{"email": "zuzana@student.unsw.edu.au"}).RequireSuccess()
	server.CreateBlock(user, server.CreateVerifiedStudent())

	user.Delete("/me").RequireSuccess()
	server.WaitForJobs()

	for _, identifier := range []string{user.ID.String(), user.Phone, "Zuzana", "zuzana", testserver.ListingAddressLine} {
		assert.Empty(t, listTablesContaining(server, identifier), identifier)
	}
	assert.Empty(t, server.ListBlobKeys())
}

func TestDeletionOfAReportedUserKeepsOnlyTheReport(t *testing.T) {
	server := testserver.New(t)
	user := server.CreateVerifiedStudent(testserver.WithDisplayName("Zuzana Kovacs"))
	server.CreateVerifiedStudent().CreateReport(model.ReportTargetUser, user.ID)
	server.CreateModerator().DecideOldestItem(model.ActionSuspendUser, model.ReasonScam, testserver.Object{"note": "Zuzana asked for a deposit"})

	server.SignIn(user.User).Delete("/me").RequireSuccess()

	assert.Equal(t, []string{"reports"}, listTablesContaining(server, user.ID.String()))
	assert.Equal(t, []string{"reports"}, listTablesContaining(server, "Zuzana"))
	assert.Empty(t, listTablesContaining(server, user.Phone))
}

func TestDeletionOfAModeratorLeavesTheirDecisionsAnonymous(t *testing.T) {
	server := testserver.New(t)
	moderator := server.CreateModerator(testserver.WithDisplayName("Zuzana Kovacs"))
	server.CreateUnverifiedStudent().SubmitID(nil)
	moderator.DecideOldestItem(model.ActionApprove, model.ReasonChecksPassed)
	editNSWBondRule(moderator, func(content *api.BondRuleContent) { content.MaxWeeks = 3 }).RequireSuccess()

	moderator.Delete("/me").RequireSuccess()

	assert.Empty(t, listTablesContaining(server, moderator.ID.String()))
	assert.Empty(t, listTablesContaining(server, "Zuzana"))
	assert.Len(t, server.CreateModerator().ListAuditTrail(), 1)
}

func TestDeletionRevokesTokensAndSockets(t *testing.T) {
	user := testserver.New(t).CreateVerifiedStudent()
	socket := user.ConnectSocket()

	user.Delete("/me").RequireSuccess()

	socket.WaitUntilClosed()
	user.Get("/me").AssertProblem(apperror.Unauthenticated)
}

func TestDeletionRemovesListingsFromSearch(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	server.CreateLiveListing(host)

	host.Delete("/me").RequireSuccess()

	assert.Equal(t, []uuid.UUID{}, server.CreateVerifiedStudent().SearchListingIDs(""))
}

func TestThreadWithDeletedHostStillOpens(t *testing.T) {
	thread := testserver.New(t).CreateListingThread()
	thread.Host.SendTexts(thread.ID, "Hello")

	thread.Host.Delete("/me").RequireSuccess()

	assert.Equal(t, api.MessageKindDeleted, thread.Seeker.ListMessages(thread.Seeker.GetThread(thread.ID).ID)[0].Kind)
}

func TestDeletedNumberRegistersAsANewAccount(t *testing.T) {
	server := testserver.New(t)
	user := server.CreateVerifiedStudent()
	user.Delete("/me").RequireSuccess()

	actual := testserver.Decode[api.Session](signInWithPhone(server, user.Phone)).User

	assert.NotEqual(t, user.ID, actual.ID)
	assert.Equal(t, api.IDStatusNone, actual.IDStatus)
}

func TestDeletionDoesNotLiftASuspension(t *testing.T) {
	server := testserver.New(t)
	user := server.CreateVerifiedStudent()
	suspendAccount(user)

	server.SignIn(user.User).Delete("/me").RequireSuccess()

	signInWithPhone(server, user.Phone).AssertProblem(apperror.AccountSuspended)
}
