package test

import (
	"net/http"
	"os"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"verandah/server/api"
	"verandah/server/internal/apperror"
	"verandah/server/internal/bond"
	"verandah/server/internal/model"
	"verandah/server/test/testserver"
)

const (
	receiptDirectory = "../internal/bond/receipt/testdata/"
	matchingReceipt  = "nsw_bond_1200.pdf"
	excessiveReceipt = "nsw_bond_1300.pdf"
)

// newReceiptRequest uploads a receipt and returns a request with the terms NSW, $300 a week and a $1,200 bond.
func newReceiptRequest(client *testserver.Client, fileName string) api.ReceiptCheckRequest {
	content, err := os.ReadFile(receiptDirectory + fileName)
	require.NoError(client.Server.T, err)
	return api.ReceiptCheckRequest{
		ID: uuid.New(), FileKey: client.UploadMedia(model.MediaReceipt, content),
		State: new(api.StateNSW), RentWeekly: new(300), BondAmount: new(1200),
	}
}

func newListingReceiptRequest(client *testserver.Client, listing *model.Listing) api.ReceiptCheckRequest {
	return api.ReceiptCheckRequest{ID: uuid.New(), FileKey: newReceiptRequest(client, matchingReceipt).FileKey, ListingID: &listing.ID}
}

func getReceiptPath(id uuid.UUID) string {
	return "/bond/receipts/" + id.String()
}

func runReceiptCheck(client *testserver.Client, request api.ReceiptCheckRequest) api.ReceiptCheck {
	client.Post("/bond/receipts", request).RequireSuccess()
	client.Server.WaitForJobs()
	return testserver.Decode[api.ReceiptCheck](client.Get(getReceiptPath(request.ID)))
}

func listReceiptListings(client *testserver.Client) []api.ReceiptListing {
	return testserver.Decode[api.ReceiptListingPage](client.Get("/bond/listings")).Items
}

func TestReceiptAboveCapFailsWithFinding(t *testing.T) {
	student := testserver.New(t).CreateUnverifiedStudent()

	actual := runReceiptCheck(student, newReceiptRequest(student, excessiveReceipt))

	assert.Equal(t, api.ReceiptResultFail, actual.Result)
	assert.Contains(t, actual.Findings, api.ReceiptFinding{
		Code: api.ReceiptFindingCodeAmountAboveCap, Result: api.ReceiptResultFail, AmountCents: new(1300_00),
	})
}

func TestReceiptPhotoIsReadAfterUploadReencodesIt(t *testing.T) {
	student := testserver.New(t).CreateVerifiedStudent()
	request := newReceiptRequest(student, "nsw_bond_780_dark_screenshot.png")
	request.BondAmount = new(780)

	assert.Equal(t, api.ReceiptResultPass, runReceiptCheck(student, request).Result)
}

func TestReceiptIsCheckedAgainstInspectedListing(t *testing.T) {
	server := testserver.New(t)
	student := server.CreateVerifiedStudent()
	listing := server.CreateLiveListing(server.CreateVerifiedHost(), testserver.WithRent(250))
	server.CreateInspection(listing, student, model.InspectionCompleted)

	actual := runReceiptCheck(student, newListingReceiptRequest(student, listing))

	assert.Equal(t, 1000, actual.MaxBondAmount)
	assert.Equal(t, api.ReceiptResultFail, actual.Result)
}

func TestReceiptListingsAreInspectedOrMessagedOnes(t *testing.T) {
	server := testserver.New(t)
	student, host := server.CreateVerifiedStudent(), server.CreateVerifiedHost()
	inspected, messaged := server.CreateLiveListing(host), server.CreateLiveListing(host, testserver.WithStatus(model.ListingFilled))
	server.CreateInspection(server.CreateLiveListing(host), server.CreateVerifiedStudent(), model.InspectionCompleted)
	server.CreateInspection(inspected, student, model.InspectionCancelled)
	server.CreateInspection(inspected, student, model.InspectionCompleted)
	require.NoError(t, server.DB.Exec(`INSERT INTO threads (type, listing_id, initiator_id, recipient_id, last_message_at, created_at)
		VALUES ('listing', ?, ?, ?, now(), now())`, messaged.ID, student.ID, host.ID).Error)

	actual := listReceiptListings(student)

	require.Len(t, actual, 2)
	assert.ElementsMatch(t, []uuid.UUID{inspected.ID, messaged.ID}, []uuid.UUID{actual[0].ID, actual[1].ID})
}

func TestReceiptListingsOmitBlockedHost(t *testing.T) {
	server := testserver.New(t)
	student, host := server.CreateVerifiedStudent(), server.CreateVerifiedHost()
	server.CreateInspection(server.CreateLiveListing(host), student, model.InspectionCompleted)
	server.CreateBlock(host, student)

	assert.Empty(t, listReceiptListings(student))
}

func TestReceiptCheckRefusesUncontactedListing(t *testing.T) {
	server := testserver.New(t)
	student := server.CreateVerifiedStudent()

	response := student.Post("/bond/receipts", newListingReceiptRequest(student, server.CreateLiveListing(server.CreateVerifiedHost())))

	response.AssertFieldError("listingId", apperror.ReceiptListingUnavailable)
}

func TestReceiptCheckWithoutListingRequiresTerms(t *testing.T) {
	student := testserver.New(t).CreateVerifiedStudent()
	request := newReceiptRequest(student, matchingReceipt)
	request.RentWeekly = nil

	student.Post("/bond/receipts", request).AssertFieldError("rentWeekly", apperror.FieldRequired)
}

func TestReceiptCheckUsesEditedCap(t *testing.T) {
	server := testserver.New(t)
	student := server.CreateVerifiedStudent()
	editNSWBondRule(server.CreateModerator(), func(content *api.BondRuleContent) { content.MaxWeeks = 2 }).RequireSuccess()

	assert.Equal(t, api.ReceiptResultFail, runReceiptCheck(student, newReceiptRequest(student, matchingReceipt)).Result)
}

func TestEncryptedReceiptIsWarningWithThatCause(t *testing.T) {
	student := testserver.New(t).CreateVerifiedStudent()

	actual := runReceiptCheck(student, newReceiptRequest(student, "encrypted.pdf"))

	assert.Equal(t, []api.ReceiptFinding{{Code: api.ReceiptFindingCodeFileEncrypted, Result: api.ReceiptResultWarn}}, actual.Findings)
}

func TestFinishedReceiptCheckNotifiesOwner(t *testing.T) {
	student := testserver.New(t).CreateVerifiedStudent()

	runReceiptCheck(student, newReceiptRequest(student, matchingReceipt))

	assert.Equal(t, []string{"receipt_pass"}, student.ListNotificationTypes())
}

func TestReceiptCheckWithLostJobDoesNotStayPending(t *testing.T) {
	server := testserver.New(t)
	student := server.CreateVerifiedStudent()
	check := runReceiptCheck(student, newReceiptRequest(student, matchingReceipt))
	require.NoError(t, server.DB.Exec("UPDATE receipt_checks SET result = 'pending', findings = '[]'").Error)

	server.Clock.Advance(11 * time.Minute)
	server.RunScheduledJob(bond.ExpiryJobName)

	actual := testserver.Decode[api.ReceiptCheck](student.Get(getReceiptPath(check.ID)))
	assert.Equal(t, []api.ReceiptFinding{{Code: api.ReceiptFindingCodeCheckFailed, Result: api.ReceiptResultWarn}}, actual.Findings)
}

func TestReceiptCheckWithMissingFileDoesNotStayPending(t *testing.T) {
	server := testserver.New(t)
	student := server.CreateVerifiedStudent()
	request := newReceiptRequest(student, matchingReceipt)
	for _, key := range server.ListBlobKeys() {
		require.NoError(t, server.Dependencies.Bucket.Delete(t.Context(), key))
	}

	student.Post("/bond/receipts", request).RequireSuccess()

	server.WaitUntil(func() bool { return server.CountRows("receipt_checks", "result = 'warn'") == 1 })
	assert.Contains(t, server.Logs.String(), "receipt check failed")
}

func TestConcurrentRetriesCreateOneReceiptCheck(t *testing.T) {
	server := testserver.New(t)
	student := server.CreateVerifiedStudent()
	request := newReceiptRequest(student, matchingReceipt)

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { assert.Equal(t, http.StatusOK, student.Post("/bond/receipts", request).Status) })
	}
	group.Wait()

	assert.Equal(t, 1, server.CountRows("receipt_checks", "true"))
}

func TestOnlyOwnerReachesReceiptCheck(t *testing.T) {
	server := testserver.New(t)
	student, moderator := server.CreateVerifiedStudent(), server.CreateModerator()
	check := runReceiptCheck(student, newReceiptRequest(student, matchingReceipt))
	requestWithSameID := newReceiptRequest(moderator, matchingReceipt)
	requestWithSameID.ID = check.ID

	moderator.Get(getReceiptPath(check.ID)).AssertProblem(apperror.NotFound)
	moderator.Delete(getReceiptPath(check.ID)).AssertProblem(apperror.NotFound)
	moderator.Post("/bond/receipts", requestWithSameID).AssertProblem(apperror.Conflict)
	assert.Equal(t, http.StatusNotFound, moderator.GetMedia(check.FileKey).Status)
	assert.Empty(t, testserver.Decode[api.ReceiptCheckPage](moderator.Get("/bond/receipts")).Items)
}

func TestReceiptCheckRefusesAnotherUsersFile(t *testing.T) {
	server := testserver.New(t)
	request := newReceiptRequest(server.CreateVerifiedStudent(), matchingReceipt)

	server.CreateVerifiedStudent().Post("/bond/receipts", request).AssertProblem(apperror.MediaUnavailable)
}

func TestDeletingReceiptCheckDeletesItsFile(t *testing.T) {
	server := testserver.New(t)
	student := server.CreateVerifiedStudent()
	check := runReceiptCheck(student, newReceiptRequest(student, matchingReceipt))

	student.Delete(getReceiptPath(check.ID)).RequireSuccess()
	server.WaitForJobs()

	student.Get(getReceiptPath(check.ID)).AssertProblem(apperror.NotFound)
	assert.Empty(t, server.ListBlobKeys())
}

func TestReceiptChecksArePagedNewestFirst(t *testing.T) {
	student := testserver.New(t).CreateVerifiedStudent()
	older := runReceiptCheck(student, newReceiptRequest(student, matchingReceipt))
	newer := runReceiptCheck(student, newReceiptRequest(student, excessiveReceipt))

	firstPage := testserver.Decode[api.ReceiptCheckPage](student.Get("/bond/receipts?limit=1"))
	secondPage := testserver.Decode[api.ReceiptCheckPage](student.Get("/bond/receipts?limit=1&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []api.ReceiptCheck{newer, older}, append(firstPage.Items, secondPage.Items...))
}

func TestReceiptChecksAreRateLimited(t *testing.T) {
	student := testserver.New(t).CreateVerifiedStudent()
	for range student.Server.Dependencies.Limits.ReceiptChecksPerHour {
		student.Post("/bond/receipts", newReceiptRequest(student, matchingReceipt)).RequireSuccess()
	}

	student.Post("/bond/receipts", newReceiptRequest(student, matchingReceipt)).AssertProblem(apperror.RateLimited)
}
