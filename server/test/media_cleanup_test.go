package test

import (
	"errors"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"verandah/server/internal/apperror"
	"verandah/server/internal/media"
	"verandah/server/internal/model"
	"verandah/server/test/testserver"
)

func detachMedia(server *testserver.Server, key uuid.UUID) {
	server.Transact(func(tx *gorm.DB) error { return server.App.Media.Detach(tx, key) })
	server.WaitForJobs()
}

func runMediaOrphanChecks(server *testserver.Server) {
	require.NoError(server.T, server.DB.Exec("UPDATE river_job SET state = 'available', scheduled_at = now() WHERE state = 'scheduled'").Error)
	server.WaitForJobs()
}

func TestMediaCleanupDeletesOnlyUnattachedFilesOlderThanADay(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	expiredKey, attachedKey := host.UploadPhoto(model.MediaListingPhoto), host.UploadPhoto(model.MediaListingPhoto)
	require.NoError(t, server.App.Media.Attach(server.DB, host.ID, model.MediaListingPhoto, attachedKey))
	server.Clock.Advance(2 * time.Hour)
	recentKey := host.UploadPhoto(model.MediaListingPhoto)
	server.Clock.Advance(23 * time.Hour)

	server.RunScheduledJob(media.CleanupJobName)

	host.GetMedia(expiredKey).AssertProblem(apperror.NotFound)
	host.GetMedia(attachedKey).RequireSuccess()
	host.GetMedia(recentKey).RequireSuccess()
}

func TestDetachingMediaDeletesEveryVariant(t *testing.T) {
	server := testserver.New(t)

	detachMedia(server, server.CreateVerifiedHost().UploadVideo())

	assert.Empty(t, server.ListBlobKeys())
}

func TestRolledBackDetachKeepsTheMedia(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	key := host.UploadPhoto(model.MediaListingPhoto)

	require.Error(t, server.DB.Transaction(func(tx *gorm.DB) error {
		return errors.Join(server.App.Media.Detach(tx, key), errors.New("later step failed"))
	}))
	server.WaitForJobs()

	host.GetMedia(key).RequireSuccess()
}

func TestDuplicatedMediaOutlivesItsSource(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	key := host.UploadPhoto(model.MediaListingPhoto)
	expected := host.GetMedia(key).Body
	duplicateKey, err := server.App.Media.Duplicate(server.DB, host.ID, key)
	require.NoError(t, err)

	detachMedia(server, key)

	assert.Equal(t, expected, host.GetMedia(duplicateKey).Body)
}

func TestDeleteUserMediaDeletesTheBlobs(t *testing.T) {
	server := testserver.New(t)
	student := server.CreateUnverifiedStudent()
	student.UploadPhoto(model.MediaAvatar)
	student.SubmitID(nil)

	server.Transact(func(tx *gorm.DB) error { return server.App.Media.DeleteUserMedia(tx, student.ID) })
	server.WaitForJobs()

	assert.Empty(t, server.ListBlobKeys())
}

func TestEvidenceOutlivesItsOwnersMedia(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	evidenceKeys, err := server.App.Media.RetainAsEvidence(server.DB, host.UploadPhoto(model.MediaListingPhoto))
	require.NoError(t, err)

	server.Transact(func(tx *gorm.DB) error { return server.App.Media.DeleteUserMedia(tx, host.ID) })
	server.WaitForJobs()

	server.CreateModerator().GetMedia(evidenceKeys[0]).RequireSuccess()
}

func TestMediaBlobsWithoutARowAreDeleted(t *testing.T) {
	server := testserver.New(t)
	server.CreateVerifiedHost().UploadPhoto(model.MediaListingPhoto)
	require.NoError(t, server.DB.Exec("DELETE FROM media").Error)

	runMediaOrphanChecks(server)

	assert.Empty(t, server.ListBlobKeys())
}

func TestOrphanCheckKeepsStoredMedia(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	key := host.UploadPhoto(model.MediaListingPhoto)

	runMediaOrphanChecks(server)

	host.GetMedia(key).RequireSuccess()
}
