package test

import (
	"bytes"
	"image/jpeg"
	"maps"
	"os"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/kovidgoyal/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"verandah/server/api"
	"verandah/server/internal/model"
	"verandah/server/test/mediafixture"
	"verandah/server/test/testserver"
)

func readRoomPhoto(t *testing.T, name string) []byte {
	content, err := os.ReadFile(filepath.Join("..", "dev", "seed", "data", name))
	require.NoError(t, err)
	return content
}

func resizeAndRecompress(t *testing.T, content []byte) []byte {
	var copied bytes.Buffer
	require.NoError(t, jpeg.Encode(&copied, imaging.Resize(mediafixture.DecodeJPEG(t, content), 540, 0, imaging.Linear), &jpeg.Options{Quality: 50}))
	return copied.Bytes()
}

func publishWithPhoto(host *testserver.Client, photo []byte) api.HostListing {
	content := host.NewListingContent()
	content["photos"] = []uuid.UUID{host.UploadMedia(model.MediaListingPhoto, photo)}
	return host.PublishListing(content)
}

func publishAmongLocalListings(server *testserver.Server, localListingCount, rentWeekly int) (*testserver.Client, testserver.Object, api.HostListing) {
	neighbour, host := server.CreateVerifiedHost(), server.CreateVerifiedHost()
	for range localListingCount {
		server.CreateLiveListing(neighbour, testserver.WithRent(300))
	}
	content := host.NewListingContent()
	content["rentWeekly"], content["bondAmount"] = rentWeekly, 0
	return host, content, host.PublishListing(content)
}

func TestResizedCopyOfAnotherHostsPhotoKeepsListingInReview(t *testing.T) {
	server := testserver.New(t)
	photo := readRoomPhoto(t, "bedroom-01.jpg")
	publishWithPhoto(server.CreateVerifiedHost(), photo)

	actual := publishWithPhoto(server.CreateVerifiedHost(), resizeAndRecompress(t, photo))

	assert.Equal(t, api.ListingStatusPending, actual.Status)
	assert.True(t, actual.IsInReview)
}

func TestHostReusingOwnPhotoGoesLiveEvenAfterSomeoneCopiedIt(t *testing.T) {
	server := testserver.New(t)
	host, photo := server.CreateVerifiedHost(), readRoomPhoto(t, "bedroom-01.jpg")
	publishWithPhoto(host, photo)
	publishWithPhoto(server.CreateVerifiedHost(), photo)

	assert.Equal(t, api.ListingStatusLive, publishWithPhoto(host, photo).Status)
}

func TestDistinctRoomPhotosOfDifferentHostsGoLive(t *testing.T) {
	server := testserver.New(t)

	for _, name := range []string{"bedroom-01.jpg", "bedroom-02.jpg", "bedroom-04.jpg", "bedroom-11.jpg", "kitchen-01.jpg", "kitchen-02.jpg"} {
		assert.Equal(t, api.ListingStatusLive, publishWithPhoto(server.CreateVerifiedHost(), readRoomPhoto(t, name)).Status, name)
	}
}

func TestRentUnderHalfTheLocalMedianKeepsListingInReview(t *testing.T) {
	_, _, actual := publishAmongLocalListings(testserver.New(t), 10, 149)

	assert.True(t, actual.IsInReview)
}

func TestRentOfHalfTheLocalMedianGoesLive(t *testing.T) {
	_, _, actual := publishAmongLocalListings(testserver.New(t), 10, 150)

	assert.Equal(t, api.ListingStatusLive, actual.Status)
}

func TestLowRentGoesLiveWithTooFewLocalListings(t *testing.T) {
	_, _, actual := publishAmongLocalListings(testserver.New(t), 9, 100)

	assert.Equal(t, api.ListingStatusLive, actual.Status)
}

func TestCorrectingTheRentEndsTheReview(t *testing.T) {
	host, content, listing := publishAmongLocalListings(testserver.New(t), 10, 100)
	content["rentWeekly"] = 300

	assert.Equal(t, api.ListingStatusLive, host.EditListing(listing.ID, content).Status)
}

func TestApprovedEvidenceDoesNotHoldALaterEdit(t *testing.T) {
	server := testserver.New(t)
	host, content, listing := publishAmongLocalListings(server, 10, 100)
	server.Transact(func(tx *gorm.DB) error {
		var review model.ListingReview
		tx.Take(&review)
		return server.App.Listings.DecideReview(tx, &review, true)
	})
	content["title"] = "Room in exchange for help in the garden"

	assert.Equal(t, api.ListingStatusLive, host.EditListing(listing.ID, content).Status)
}

func TestLowRentIsCheckedAgainAfterAMoveOrARoomTypeChange(t *testing.T) {
	server := testserver.New(t)
	host, finalContent, _ := publishAmongLocalListings(server, 10, 300)
	suburb := server.GetSuburb("Bathurst", model.StateNSW)

	for name, firstValues := range map[string]testserver.Object{
		"move":      {"suburbId": suburb.ID, "location": api.Coordinates{Lat: suburb.Lat, Lng: suburb.Lng}},
		"room type": {"roomType": model.RoomShared},
	} {
		finalContent["rentWeekly"], finalContent["photos"] = 100, []uuid.UUID{host.UploadPhoto(model.MediaListingPhoto)}
		firstContent := maps.Clone(finalContent)
		maps.Copy(firstContent, firstValues)
		listing := host.PublishListing(firstContent)
		require.Equal(t, api.ListingStatusLive, listing.Status, name)

		assert.True(t, host.EditListing(listing.ID, finalContent).IsInReview, name)
	}
}
