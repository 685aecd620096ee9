package test

import (
	"context"
	"errors"
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"verandah/server/api"
	"verandah/server/internal/app"
	"verandah/server/internal/apperror"
	"verandah/server/internal/geography"
	"verandah/server/internal/model"
	"verandah/server/test/testserver"
)

type failingTranslator struct{}

func (failingTranslator) Translate(context.Context, string, string, string) (string, error) {
	return "", errors.New("engine is down")
}

func getListingTranslation(reader *testserver.Client, listing *model.Listing) api.ListingTranslation {
	return testserver.Decode[api.ListingTranslation](reader.Get(fmt.Sprintf("/listings/%s/translation", listing.ID)))
}

func TestListingHidesAddressFromSeekerWithoutInspection(t *testing.T) {
	server := testserver.New(t)
	listing := server.CreateLiveListing(server.CreateVerifiedHost())

	actual := string(server.CreateVerifiedStudent().Get("/listings/" + listing.ID.String()).RequireSuccess().Body)

	assert.NotContains(t, actual, testserver.ListingAddressLine)
	assert.NotContains(t, actual, fmt.Sprint(testserver.ListingLat))
}

func TestAddressEndpointRefusesModerator(t *testing.T) {
	server := testserver.New(t)
	listing := server.CreateLiveListing(server.CreateVerifiedHost())

	server.CreateModerator().Get(fmt.Sprintf("/listings/%s/address", listing.ID)).AssertProblem(apperror.AddressHidden)
}

func TestListingShowsAddressToItsHost(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	listing := server.CreateLiveListing(host)

	assert.Equal(t, testserver.ListingAddressLine, host.GetListing(listing.ID).Address.AddressLine)
}

func TestListingOmitsHostPhone(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	listing := server.CreateLiveListing(host)

	actual := server.CreateVerifiedStudent().Get("/listings/" + listing.ID.String()).RequireSuccess()

	assert.NotContains(t, string(actual.Body), host.Phone)
}

func TestApproximateLocationIs100To300MetresFromThePin(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()

	centre := host.GetListing(host.PublishListing(host.NewListingContent()).ID).ApproximateLocation

	actual := geography.GetDistanceMetres(geography.Point(centre), geography.Point{Lat: testserver.ListingLat, Lng: testserver.ListingLng})
	assert.InDelta(t, 200, actual, 100.5)
}

func TestApproximateLocationIsTheSameOnEveryFetch(t *testing.T) {
	server := testserver.New(t)
	host, seeker := server.CreateVerifiedHost(), server.CreateUnverifiedStudent()
	listingID := host.PublishListing(host.NewListingContent()).ID

	centres := map[api.Coordinates]bool{}
	for range 100 {
		centres[seeker.GetListing(listingID).ApproximateLocation] = true
	}

	assert.Len(t, centres, 1)
}

func TestHostsListingsWithin100MetresShareOneApproximateLocation(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	first := host.PublishListing(host.NewListingContent())
	content := host.NewListingContent()
	content["location"] = api.Coordinates{Lat: testserver.ListingLat + 0.0008, Lng: testserver.ListingLng}

	second := host.PublishListing(content)

	assert.Equal(t, host.GetListing(first.ID).ApproximateLocation, host.GetListing(second.ID).ApproximateLocation)
}

func TestPinMovedOver100MetresGetsNewApproximateLocation(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	content := host.NewListingContent()
	listingID := host.PublishListing(content).ID
	previous := host.GetListing(listingID).ApproximateLocation
	content["location"] = api.Coordinates{Lat: testserver.ListingLat + 0.001, Lng: testserver.ListingLng}

	host.EditListing(listingID, content)

	assert.NotEqual(t, previous, host.GetListing(listingID).ApproximateLocation)
}

func TestUnpublishedListingsAreHiddenFromOthers(t *testing.T) {
	server := testserver.New(t)
	host, seeker := server.CreateVerifiedHost(), server.CreateVerifiedStudent()

	for _, status := range []model.ListingStatus{model.ListingDraft, model.ListingPending, model.ListingRemoved} {
		listing := server.CreateLiveListing(host, testserver.WithStatus(status))
		seeker.Get("/listings/" + listing.ID.String()).AssertProblem(apperror.ListingNotFound)
	}
}

func TestPausedListingWithAnUncheckedPhotoIsHiddenFromOthers(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	listingID := host.PublishListing(host.NewListingContent()).ID
	changeListingStatus(host, listingID, "pause")

	host.EditListing(listingID, host.NewListingContent())

	server.CreateVerifiedStudent().Get("/listings/" + listingID.String()).AssertProblem(apperror.ListingNotFound)
}

func TestBlockedHostsListingIsHiddenByDirectLink(t *testing.T) {
	server := testserver.New(t)
	host, seeker := server.CreateVerifiedHost(), server.CreateVerifiedStudent()
	listing := server.CreateLiveListing(host)
	server.CreateBlock(seeker, host)

	seeker.Get("/listings/" + listing.ID.String()).AssertProblem(apperror.ListingNotFound)
}

func TestDetailCommuteMatchesTheCard(t *testing.T) {
	server := testserver.New(t)
	seeker := server.CreateUnverifiedStudent()
	listing := server.CreateLiveListing(server.CreateVerifiedHost())
	query := "?campusId=" + server.GetCampus("UTS City").ID.String()
	card := testserver.Decode[api.ListingPage](seeker.Get("/listings" + query)).Items[0]

	actual := testserver.Decode[api.Listing](seeker.Get("/listings/" + listing.ID.String() + query)).Commute

	assert.Equal(t, *card.CommuteMinutes, actual.Minutes)
}

func TestViewsCountOncePerViewerAndDayAndExcludeTheHost(t *testing.T) {
	server := testserver.New(t)
	host, seeker := server.CreateVerifiedHost(), server.CreateUnverifiedStudent()
	listing := server.CreateLiveListing(host)

	host.GetListing(listing.ID)
	seeker.GetListing(listing.ID)
	seeker.GetListing(listing.ID)
	server.Clock.Advance(24 * time.Hour)
	seeker.GetListing(listing.ID)

	assert.Equal(t, 2, host.GetHostListing(listing.ID).ViewCount)
}

func TestListingTextIsTranslatedIntoReadersLanguage(t *testing.T) {
	server := testserver.New(t)
	listing := server.CreateLiveListing(server.CreateVerifiedHost(), func(listing *model.Listing) { listing.HouseRules = []string{"No drums"} })

	actual := getListingTranslation(server.CreateUnverifiedStudent(testserver.WithLanguage("vi")), listing)

	assert.Equal(t, api.ListingTranslation{
		Status: api.ListingTranslationStatusTranslated, Title: "[vi] " + listing.Title, Description: "[vi] " + listing.Description,
		HouseRules: []string{"[vi] No drums"},
	}, actual)
}

func TestListingTranslationIsCached(t *testing.T) {
	server := testserver.New(t)
	listing := server.CreateLiveListing(server.CreateVerifiedHost())
	reader := server.CreateUnverifiedStudent(testserver.WithLanguage("vi"))
	expected := getListingTranslation(reader, listing)
	server.Dependencies.Translator = failingTranslator{}

	assert.Equal(t, expected, getListingTranslation(reader.UseServer(server.StartSecondInstance()), listing))
}

func TestFailedListingTranslationReturnsTheOriginal(t *testing.T) {
	server := testserver.New(t, func(dependencies *app.Dependencies) { dependencies.Translator = failingTranslator{} })
	listing := server.CreateLiveListing(server.CreateVerifiedHost())

	actual := getListingTranslation(server.CreateUnverifiedStudent(testserver.WithLanguage("vi")), listing)

	assert.Equal(t, api.ListingTranslationStatusUnavailable, actual.Status)
	assert.Equal(t, listing.Title, actual.Title)
}
