package test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
	"verandah/server/test/testserver"
)

func TestMediaReadersDependOnPurpose(t *testing.T) {
	server := testserver.New(t)
	owner := server.CreateUnverifiedStudent()
	submission := owner.SubmitID(nil)
	photoKey := owner.UploadPhoto(model.MediaListingPhoto)
	var evidenceKeys []uuid.UUID
	server.Transact(func(tx *gorm.DB) (err error) {
		evidenceKeys, err = server.App.Media.RetainAsEvidence(tx, photoKey)
		return err
	})
	readers := map[string]*testserver.Client{
		"anonymous": server.NewAnonymousClient(), "owner": owner, "member": server.CreateVerifiedHost(), "moderator": server.CreateModerator(),
	}
	everyone := []string{"anonymous", "owner", "member", "moderator"}

	for purpose, testCase := range map[model.MediaPurpose]struct {
		key      uuid.UUID
		expected []string
	}{
		model.MediaListingPhoto: {photoKey, everyone},
		model.MediaListingVideo: {owner.UploadVideo(), everyone},
		model.MediaAvatar:       {owner.UploadPhoto(model.MediaAvatar), everyone},
		model.MediaReceipt:      {owner.UploadPhoto(model.MediaReceipt), []string{"owner"}},
		model.MediaIDDocument:   {*submission.DocumentKey, []string{"moderator"}},
		model.MediaIDSelfie:     {*submission.SelfieKey, []string{"moderator"}},
		model.MediaEvidence:     {evidenceKeys[0], []string{"moderator"}},
	} {
		var actual []string
		for name, reader := range readers {
			if reader.GetMedia(testCase.key).Status != http.StatusNotFound {
				actual = append(actual, name)
			}
		}
		assert.ElementsMatch(t, testCase.expected, actual, purpose)
	}
}

func TestPrivateMediaIsNotCached(t *testing.T) {
	student := testserver.New(t).CreateVerifiedStudent()

	actual := student.GetMedia(student.UploadPhoto(model.MediaReceipt))

	assert.Equal(t, "no-store", actual.Header.Get("Cache-Control"))
}

func TestCachedPhotoIsRevalidatedWithoutItsContent(t *testing.T) {
	host := testserver.New(t).CreateVerifiedHost()
	key := host.UploadPhoto(model.MediaListingPhoto)

	actual := host.Send(http.MethodGet, "/media/"+key.String(), http.Header{"If-None-Match": {host.GetMedia(key).Header.Get("ETag")}}, nil)

	assert.Equal(t, http.StatusNotModified, actual.Status)
}

func TestMediaStatusIsReadableOnlyByItsOwner(t *testing.T) {
	server := testserver.New(t)
	key := server.CreateVerifiedHost().UploadPhoto(model.MediaListingPhoto)

	server.CreateVerifiedHost().Get("/media/" + key.String() + "/status").AssertProblem(apperror.NotFound)
}

func TestAttachRefusesUnavailableMedia(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	attachedKey, unattachedKey := host.UploadPhoto(model.MediaListingPhoto), host.UploadPhoto(model.MediaListingPhoto)
	require.NoError(t, server.App.Media.Attach(server.DB, host.ID, model.MediaListingPhoto, attachedKey))

	for name, keys := range map[string][]uuid.UUID{
		"another member's key": {server.CreateVerifiedHost().UploadPhoto(model.MediaListingPhoto)},
		"another purpose":      {host.UploadPhoto(model.MediaReceipt)},
		"unknown key":          {uuid.New()},
		"attached key":         {attachedKey},
		"repeated key":         {unattachedKey, unattachedKey},
	} {
		err := server.App.Media.Attach(server.DB, host.ID, model.MediaListingPhoto, keys...)

		assert.True(t, apperror.HasCode(err, apperror.MediaUnavailable), name)
	}
}

func TestAnotherMembersMediaCannotBeDuplicated(t *testing.T) {
	server := testserver.New(t)
	key := server.CreateVerifiedHost().UploadPhoto(model.MediaListingPhoto)

	_, err := server.App.Media.Duplicate(server.DB, server.CreateVerifiedHost().ID, key)

	assert.True(t, apperror.HasCode(err, apperror.MediaUnavailable))
}
