package test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"verandah/server/api"
	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
	"verandah/server/test/testserver"
)

func TestIncompleteDraftIsSaved(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateUnverifiedStudent()

	actual := host.GetHostListing(host.SaveDraft(testserver.Object{"title": "  Sunny\nroom "}))

	assert.Equal(t, api.ListingStatusDraft, actual.Status)
	assert.Equal(t, "Sunny room", *actual.Content.Title)
}

func TestRepeatedSaveCreatesOneDraft(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	content := host.NewListingContent()

	host.EditListing(host.SaveDraft(content), content)

	assert.Len(t, testserver.Decode[api.HostListingPage](host.Get("/host/listings")).Items, 1)
}

func TestSubmittedListingIsPendingThenLive(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	listingID := host.SaveDraft(host.NewListingContent())

	submitted := testserver.Decode[api.HostListing](host.Post(testserver.GetHostListingPath(listingID)+"/publish", nil))
	server.WaitForJobs()

	assert.Equal(t, api.ListingStatusPending, submitted.Status)
	assert.Equal(t, []uuid.UUID{listingID}, host.SearchListingIDs(getCampusQuery(server)+"&maxCommuteMinutes=30"))
}

func TestFailedCheckNamesTheFieldAndKeepsTheDraft(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()

	for _, testCase := range []struct {
		field        string
		value        any
		expectedCode apperror.Code
	}{
		{"title", " ", apperror.FieldRequired},
		{"photos", []string{}, apperror.PhotoRequired},
		{"bondAmount", 1201, apperror.BondExceedsCap},
		{"availableUntil", "2027-01-31", apperror.AvailableUntilTooEarly},
		{"location", api.Coordinates{Lat: -33.81, Lng: 151.0}, apperror.PinOutsideSuburb},
		{"description", "Find us on Wattlebird Ln.", apperror.TextContainsAddress},
		{"description", "Text me on 0491 570 110", apperror.TextContainsContactDetails},
		{"houseRules", []string{"Pay the rent by gift card"}, apperror.TextContainsScamPattern},
	} {
		content := host.NewListingContent()
		content[testCase.field] = testCase.value
		listingID := host.SaveDraft(content)

		host.Post(testserver.GetHostListingPath(listingID)+"/publish", nil).AssertFieldError(testCase.field, testCase.expectedCode)

		assert.Equal(t, api.ListingStatusDraft, host.GetHostListing(listingID).Status)
	}
}

func TestBondCapErrorGivesTheMaximum(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	content := host.NewListingContent()
	content["bondAmount"] = 1300

	actual := host.Post(testserver.GetHostListingPath(host.SaveDraft(content))+"/publish", nil).AssertFieldError("bondAmount", apperror.BondExceedsCap)

	assert.EqualValues(t, 1200, actual.Parameters["maxBondAmount"])
}

func TestThirteenthPhotoIsRefusedAndTheDraftIsIntact(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	content := host.NewListingContent()
	expected := host.GetHostListing(host.SaveDraft(content))
	photos := make([]uuid.UUID, 13)
	for index := range photos {
		photos[index] = uuid.New()
	}
	content["photos"] = photos

	host.Put(testserver.GetHostListingPath(expected.ID), content).AssertFieldError("photos", apperror.FieldTooMany)

	assert.Equal(t, expected, host.GetHostListing(expected.ID))
}

func TestRefusedEditLeavesLiveListingUnchanged(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	expected := host.PublishListing(host.NewListingContent())
	content := host.NewListingContent()
	content["bondAmount"] = 5000

	host.Put(testserver.GetHostListingPath(expected.ID), content).AssertFieldError("bondAmount", apperror.BondExceedsCap)

	assert.Equal(t, expected, host.GetHostListing(expected.ID))
}

func TestEditStoresFalse(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	content := host.NewListingContent()
	content["furnished"] = true
	listingID := host.PublishListing(content).ID
	content["furnished"] = false

	host.EditListing(listingID, content)

	assert.False(t, host.GetListing(listingID).Furnished)
}

func TestAnotherHostCannotChangeAListing(t *testing.T) {
	server := testserver.New(t)
	path := testserver.GetHostListingPath(server.CreateLiveListing(server.CreateVerifiedHost()).ID)
	otherHost := server.CreateVerifiedHost()

	for _, response := range []*testserver.Response{
		otherHost.Get(path), otherHost.Put(path, testserver.Object{}), otherHost.Delete(path),
		otherHost.Post(path+"/publish", nil), otherHost.Post(path+"/pause", nil), otherHost.Post(path+"/fill", nil),
		otherHost.Post(path+"/confirm-availability", nil), otherHost.Post(path+"/duplicate", testserver.Object{"id": uuid.New()}),
	} {
		response.AssertProblem(apperror.ListingNotFound)
	}
}

func TestHostCannotAttachAnotherMembersPhoto(t *testing.T) {
	server := testserver.New(t)
	content := server.CreateVerifiedHost().NewListingContent()

	server.CreateVerifiedHost().Put(testserver.GetHostListingPath(uuid.New()), content).AssertProblem(apperror.MediaUnavailable)
}

func TestAddressCannotChangeAfterAConfirmedInspection(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	content := host.NewListingContent()
	listingID := host.PublishListing(content).ID
	server.CreateInspection(&model.Listing{ID: listingID}, server.CreateVerifiedStudent(), model.InspectionConfirmed)
	content["addressLine"] = "2 Banksia Road"

	host.Put(testserver.GetHostListingPath(listingID), content).AssertFieldError("addressLine", apperror.AddressLocked)
}

func TestDuplicateIsADraftThatOutlivesItsSource(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	sourcePath := testserver.GetHostListingPath(host.PublishListing(host.NewListingContent()).ID)

	actual := testserver.Decode[api.HostListing](host.Post(sourcePath+"/duplicate", testserver.Object{"id": uuid.New()}))
	host.Delete(sourcePath).RequireSuccess()
	server.WaitForJobs()

	assert.Equal(t, api.ListingStatusDraft, actual.Status)
	assert.Equal(t, testserver.ListingAddressLine, *actual.Content.AddressLine)
	host.GetMedia((*actual.Content.Photos)[0]).RequireSuccess()
}

func TestRepeatedDuplicateRequestCreatesOneDraft(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	path := testserver.GetHostListingPath(host.PublishListing(host.NewListingContent()).ID) + "/duplicate"
	body := testserver.Object{"id": uuid.New()}

	first, second := testserver.Decode[api.HostListing](host.Post(path, body)), testserver.Decode[api.HostListing](host.Post(path, body))

	assert.Equal(t, first.Content, second.Content)
}

func TestFailedListingWriteLogsNoAddress(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	server.DB.Exec("ALTER TABLE listings ADD CHECK (address_line = '')")

	host.Put(testserver.GetHostListingPath(uuid.New()), host.NewListingContent()).AssertProblem(apperror.Internal)

	assert.Contains(t, server.Logs.String(), "violates check constraint")
	assert.NotContains(t, server.Logs.String(), "Wattlebird")
}
