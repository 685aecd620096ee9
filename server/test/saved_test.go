package test

import (
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"verandah/server/api"
	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
	"verandah/server/test/testserver"
)

func saveSearch(user *testserver.Client, filter testserver.Object) api.SavedSearch {
	return testserver.Decode[api.SavedSearch](user.Put("/saved/searches/"+uuid.NewString(), filter))
}

func createSavedListing(server *testserver.Server) (seeker, host *testserver.Client, listing *model.Listing) {
	seeker, host = server.CreateUnverifiedStudent(), server.CreateVerifiedHost()
	listing = server.CreateLiveListing(host)
	seeker.Put("/saved/listings/"+listing.ID.String(), nil).RequireSuccess()
	return seeker, host, listing
}

func listSavedListings(user *testserver.Client) []api.ListingSummary {
	return testserver.Decode[api.ListingPage](user.Get("/saved/listings")).Items
}

func TestSavingTwiceKeepsOneSavedListing(t *testing.T) {
	seeker, _, listing := createSavedListing(testserver.New(t))

	seeker.Put("/saved/listings/"+listing.ID.String(), nil).RequireSuccess()

	assert.Equal(t, []uuid.UUID{listing.ID}, testserver.Decode[api.SavedListingIDPage](seeker.Get("/saved/listing-ids")).Items)
}

func TestUnsavedListingLeavesTheList(t *testing.T) {
	seeker, _, listing := createSavedListing(testserver.New(t))

	seeker.Delete("/saved/listings/" + listing.ID.String()).RequireSuccess()

	assert.Empty(t, listSavedListings(seeker))
}

func TestSavedListingShowsThatItIsFilled(t *testing.T) {
	seeker, host, listing := createSavedListing(testserver.New(t))

	changeListingStatus(host, listing.ID, "fill")

	assert.Equal(t, api.ListingStatusFilled, listSavedListings(seeker)[0].Status)
}

func TestSavedListingOfBlockedHostIsHidden(t *testing.T) {
	server := testserver.New(t)
	seeker, host, _ := createSavedListing(server)

	server.CreateBlock(seeker, host)

	assert.Empty(t, listSavedListings(seeker))
}

func TestSeveralMatchingSearchesAndARelistingSendOneAlert(t *testing.T) {
	server := testserver.New(t)
	seeker, host := server.CreateUnverifiedStudent(), server.CreateVerifiedHost()
	saveSearch(seeker, testserver.Object{"maxRentWeekly": 300})
	saveSearch(seeker, testserver.Object{"state": "NSW"})

	listing := host.PublishListing(host.NewListingContent())
	changeListingStatus(host, listing.ID, "pause")
	changeListingStatus(host, listing.ID, "publish")

	assert.Equal(t, []string{"saved_search_matched"}, seeker.ListNotificationTypes())
}

func TestAlertIsSentOnlyWhenEveryFilterMatches(t *testing.T) {
	server := testserver.New(t)
	host, matchingSeeker, otherSeeker := server.CreateVerifiedHost(), server.CreateUnverifiedStudent(), server.CreateUnverifiedStudent()
	campusID := server.GetCampus("UNSW Kensington").ID
	saveSearch(matchingSeeker, testserver.Object{"campusId": campusID, "maxCommuteMinutes": 30, "roomType": "private", "moveIn": "2027-02-01"})
	for _, filter := range []testserver.Object{
		{"campusId": campusID, "maxCommuteMinutes": 1}, {"campusId": server.GetCampus("UWA Crawley").ID}, {"state": "VIC"}, {"suburbId": 1},
		{"maxRentWeekly": 299}, {"roomType": "ensuite"}, {"furnished": true}, {"billsIncluded": true}, {"householdGender": "female"}, {"moveIn": "2027-01-31"},
	} {
		saveSearch(otherSeeker, filter)
	}

	host.PublishListing(host.NewListingContent())

	assert.Len(t, matchingSeeker.ListNotificationTypes(), 1)
	assert.Empty(t, otherSeeker.ListNotificationTypes())
}

func TestEditOfAnOlderListingSendsNoAlert(t *testing.T) {
	server := testserver.New(t)
	seeker, host := server.CreateUnverifiedStudent(), server.CreateVerifiedHost()
	content := host.NewListingContent()
	listing := host.PublishListing(content)
	saveSearch(seeker, testserver.Object{})

	host.EditListing(listing.ID, content)

	assert.Empty(t, seeker.ListNotificationTypes())
}

func TestBlockedHostsListingSendsNoAlert(t *testing.T) {
	server := testserver.New(t)
	seeker, host := server.CreateUnverifiedStudent(), server.CreateVerifiedHost()
	saveSearch(seeker, testserver.Object{})
	server.CreateBlock(seeker, host)

	host.PublishListing(host.NewListingContent())

	assert.Empty(t, seeker.ListNotificationTypes())
}

func TestUserCannotDeleteAnotherUsersSearch(t *testing.T) {
	server := testserver.New(t)
	owner := server.CreateUnverifiedStudent()
	expected := saveSearch(owner, testserver.Object{"moveIn": "2027-02-01"})

	server.CreateUnverifiedStudent().Delete("/saved/searches/" + expected.ID.String())

	assert.Equal(t, []api.SavedSearch{expected}, testserver.Decode[api.SavedSearchPage](owner.Get("/saved/searches")).Items)
}

func TestTwentyFirstSavedSearchIsRefused(t *testing.T) {
	seeker := testserver.New(t).CreateUnverifiedStudent()
	for range 20 {
		saveSearch(seeker, testserver.Object{})
	}

	seeker.Put("/saved/searches/"+uuid.NewString(), testserver.Object{}).AssertProblem(apperror.SavedLimitReached)
}

func TestParallelSavedSearchesCannotExceedTheLimit(t *testing.T) {
	server := testserver.New(t)
	user := server.CreateUnverifiedStudent()

	var requests sync.WaitGroup
	for range 30 {
		requests.Go(func() { user.Put("/saved/searches/"+uuid.NewString(), testserver.Object{}) })
	}
	requests.Wait()

	assert.Equal(t, 20, server.CountRows("saved_searches", "user_id = ?", user.ID))
}
