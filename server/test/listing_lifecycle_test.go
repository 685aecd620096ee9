package test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"verandah/server/api"
	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
	"verandah/server/test/testserver"
)

const listingDay = 24 * time.Hour

func changeListingStatus(host *testserver.Client, listingID uuid.UUID, action string) {
	host.Post(testserver.GetHostListingPath(listingID)+"/"+action, nil).RequireSuccess()
	host.Server.WaitForJobs()
}

func checkInactivityAfter(server *testserver.Server, duration time.Duration) {
	server.Clock.Advance(duration)
	server.RunScheduledJob("check_inactive_listings")
}

func TestSearchFollowsEachStatusChange(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	listing := server.CreateLiveListing(host)

	for _, step := range []struct {
		action        string
		expectedCount int
	}{{"pause", 0}, {"publish", 1}, {"fill", 0}, {"publish", 1}} {
		changeListingStatus(host, listing.ID, step.action)

		assert.Len(t, host.SearchListingIDs(""), step.expectedCount, step.action)
		server.AssertSearchEntriesMatchSource()
	}
}

func TestSearchEntriesFollowAMoveToAnotherCity(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	content := host.NewListingContent()
	listingID := host.PublishListing(content).ID
	carlton := server.GetSuburb("Carlton", model.StateVIC)
	content["suburbId"], content["location"] = carlton.ID, api.Coordinates(carlton.Point)

	host.EditListing(listingID, content)

	assert.Empty(t, host.SearchListingIDs(getCampusQuery(server)))
	server.AssertSearchEntriesMatchSource()
}

func TestDraftCannotBePaused(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()

	host.Post(testserver.GetHostListingPath(host.SaveDraft(testserver.Object{}))+"/pause", nil).AssertProblem(apperror.ListingStatusConflict)
}

func TestFillingNotifiesEachEnquirerOnce(t *testing.T) {
	server := testserver.New(t)
	host, seeker := server.CreateVerifiedHost(), server.CreateVerifiedStudent()
	listing := server.CreateLiveListing(host)
	server.CreateInspection(listing, seeker, model.InspectionDeclined)

	changeListingStatus(host, listing.ID, "fill")
	changeListingStatus(host, listing.ID, "fill")

	assert.Equal(t, []string{"listing_filled"}, seeker.ListNotificationTypes())
}

func TestFillingCancelsActiveInspections(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	listing := server.CreateLiveListing(host)
	server.CreateInspection(listing, server.CreateVerifiedStudent(), model.InspectionConfirmed)

	changeListingStatus(host, listing.ID, "fill")

	assert.Equal(t, 1, server.CountRows("inspections", "status = 'cancelled'"))
}

func TestRemovalDeletesAddressPhotosAndSearchEntries(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	listing := host.PublishListing(host.NewListingContent())

	host.Delete(testserver.GetHostListingPath(listing.ID)).RequireSuccess()
	server.WaitForJobs()

	assert.Zero(t, server.CountRows("listings", "address_line <> ''"))
	assert.Empty(t, server.ListBlobKeys())
	assert.Zero(t, server.CountRows("search_entries", "true"))
}

func TestHostIsAskedOnceAfterThirtyInactiveDays(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	listing := server.CreateLiveListing(host)

	checkInactivityAfter(server, 30*listingDay)
	checkInactivityAfter(server, 6*listingDay)

	assert.Equal(t, []string{"listing_availability_asked"}, host.ListNotificationTypes())
	assert.NotNil(t, host.GetHostListing(listing.ID).PausesAt)
}

func TestUnansweredListingPausesAWeekLater(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	listing := server.CreateLiveListing(host)

	checkInactivityAfter(server, 30*listingDay)
	checkInactivityAfter(server, 7*listingDay)

	assert.Equal(t, api.ListingStatusPaused, host.GetHostListing(listing.ID).Status)
	server.AssertSearchEntriesMatchSource()
}

func TestConfirmingAvailabilityKeepsTheListingLive(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	listing := server.CreateLiveListing(host)
	checkInactivityAfter(server, 30*listingDay)

	changeListingStatus(host, listing.ID, "confirm-availability")
	checkInactivityAfter(server, 7*listingDay)

	assert.Equal(t, api.ListingStatusLive, host.GetHostListing(listing.ID).Status)
}

func TestNewSlotCountsAsHostActivity(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	listing := server.CreateLiveListing(host)
	server.Clock.Advance(20 * listingDay)
	server.CreateSlot(listing, server.Clock.Now().Add(listingDay))

	checkInactivityAfter(server, 20*listingDay)

	assert.Empty(t, host.ListNotificationTypes())
}
