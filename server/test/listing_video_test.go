package test

import (
	"maps"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"gorm.io/gorm"

	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
	"verandah/server/test/testserver"
)

func verifyListingVideo(server *testserver.Server, listingID uuid.UUID) {
	server.Transact(func(tx *gorm.DB) error {
		var video model.Video
		tx.Take(&video, "listing_id = ?", listingID)
		return server.App.Listings.DecideVideo(tx, &video, true)
	})
}

func publishListingWithVideo(host *testserver.Client) (uuid.UUID, testserver.Object) {
	content := host.NewListingContent()
	maps.Copy(content, testserver.Object{"videoKey": host.UploadVideo(), "isVideoFilmedByHost": true})
	return host.PublishListing(content).ID, content
}

func TestVideoNeedsTheHostsConfirmation(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	content := host.NewListingContent()
	content["videoKey"] = host.UploadVideo()

	actual := host.Post(testserver.GetHostListingPath(host.SaveDraft(content))+"/publish", nil)

	actual.AssertFieldError("isVideoFilmedByHost", apperror.VideoConfirmationRequired)
}

func TestUnreviewedVideoIsHiddenAndEarnsNoBadge(t *testing.T) {
	server := testserver.New(t)
	listingID, _ := publishListingWithVideo(server.CreateVerifiedHost())

	actual := server.CreateUnverifiedStudent().GetListing(listingID)

	assert.Nil(t, actual.Video)
	assert.False(t, actual.VerifiedBadge)
}

func TestOnlyANewAddressVideoOrPhotoClearsTheBadge(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	listingID, content := publishListingWithVideo(host)

	for _, testCase := range []struct {
		field         string
		value         any
		expectedBadge bool
	}{
		{"rentWeekly", 310, true},
		{"addressLine", "2 Banksia Road", false},
		{"photos", []uuid.UUID{host.UploadPhoto(model.MediaListingPhoto)}, false},
		{"videoKey", host.UploadVideo(), false},
	} {
		if !host.GetHostListing(listingID).VerifiedBadge {
			verifyListingVideo(server, listingID)
		}
		content[testCase.field] = testCase.value

		assert.Equal(t, testCase.expectedBadge, host.EditListing(listingID, content).VerifiedBadge, testCase.field)
	}
}
