package test

import (
	"bytes"
	"image"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"verandah/server/api"
	"verandah/server/internal/apperror"
	"verandah/server/internal/job"
	"verandah/server/internal/media"
	"verandah/server/internal/model"
	"verandah/server/test/mediafixture"
	"verandah/server/test/testserver"
)

func getMediaStatus(client *testserver.Client, key uuid.UUID) api.Media {
	return testserver.Decode[api.Media](client.Get("/media/" + key.String() + "/status"))
}

// uploadUnprocessedVideo leaves the video's job in a queue that no worker reads, until releaseVideoJob.
func uploadUnprocessedVideo(client *testserver.Client) uuid.UUID {
	server := client.Server
	require.NoError(server.T, server.DB.Exec(`
		CREATE FUNCTION hold_video_job() RETURNS trigger LANGUAGE plpgsql AS $$
		BEGIN NEW.queue = 'held'; NEW.scheduled_at = now() + interval '1 day'; RETURN NEW; END $$;
		CREATE TRIGGER hold_video_job BEFORE INSERT ON river_job
		FOR EACH ROW WHEN (NEW.kind = 'media_video') EXECUTE FUNCTION hold_video_job()`).Error)
	return client.UploadMedia(model.MediaListingVideo, mediafixture.NewVideo(server.T, 1))
}

func releaseVideoJob(server *testserver.Server) {
	require.NoError(server.T, server.DB.Exec(
		"UPDATE river_job SET queue = ?, state = 'available', scheduled_at = now(), finalized_at = NULL WHERE kind = 'media_video'", job.QueueVideo).Error)
	server.WaitForJobs()
}

func TestProcessedVideoHasNoCoordinates(t *testing.T) {
	host := testserver.New(t).CreateVerifiedHost()

	actual := host.GetMedia(host.UploadVideo()).RequireSuccess()

	assert.Equal(t, "video/mp4", actual.Header.Get("Content-Type"))
	assert.NotContains(t, string(actual.Body), mediafixture.Latitude)
}

func TestProcessedVideoAnswersRangeRequest(t *testing.T) {
	host := testserver.New(t).CreateVerifiedHost()

	actual := host.Send(http.MethodGet, "/media/"+host.UploadVideo().String(), http.Header{"Range": {"bytes=0-1"}}, nil)

	assert.Equal(t, http.StatusPartialContent, actual.Status)
	assert.Len(t, actual.Body, 2)
}

func TestProcessedVideoHasPoster(t *testing.T) {
	host := testserver.New(t).CreateVerifiedHost()

	actual := host.Get("/media/" + host.UploadVideo().String() + "?variant=poster")

	assert.Equal(t, image.Pt(96, 64), getMediaImageSize(t, actual))
}

func TestProcessedVideoKeepsNoOriginal(t *testing.T) {
	server := testserver.New(t)

	server.CreateVerifiedHost().UploadVideo()

	assert.NotContains(t, strings.Join(server.ListBlobKeys(), " "), "original")
}

func TestUnprocessedVideoIsNotServed(t *testing.T) {
	host := testserver.New(t).CreateVerifiedHost()

	key := uploadUnprocessedVideo(host)

	assert.Equal(t, api.MediaStatusProcessing, getMediaStatus(host, key).Status)
	host.GetMedia(key).AssertProblem(apperror.NotFound)
	host.Get("/media/"+key.String()+"?variant=original").AssertFieldError("variant", apperror.FieldInvalid)
}

func TestVideoJobReplacesOutputOfInterruptedAttempt(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	key := uploadUnprocessedVideo(host)
	outputKey := strings.Replace(server.ListBlobKeys()[0], "original", "full", 1)
	require.NoError(t, server.Dependencies.Bucket.WriteAll(t.Context(), outputKey, []byte("stale"), nil))

	releaseVideoJob(server)

	assert.Contains(t, string(host.GetMedia(key).RequireSuccess().Body), "moov")
}

func TestRepeatedVideoJobKeepsTheResult(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	key := host.UploadVideo()

	releaseVideoJob(server)

	assert.Equal(t, api.MediaStatusReady, getMediaStatus(host, key).Status)
	host.GetMedia(key).RequireSuccess()
}

func TestVideoJobFailsUndecodableFrames(t *testing.T) {
	host := testserver.New(t).CreateVerifiedHost()
	content := mediafixture.NewVideo(t, 1)
	clear(content[bytes.Index(content, []byte("mdat"))+4 : bytes.Index(content, []byte("moov"))-4])
	key := host.UploadMedia(model.MediaListingVideo, content)

	host.Server.WaitForJobs()

	actual := getMediaStatus(host, key)
	assert.Equal(t, api.MediaStatusFailed, actual.Status)
	assert.Equal(t, new(api.ErrorCodeVideoCorrupt), actual.FailureCode)
}

func TestVideoJobRetriesAfterStorageFailure(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	key := uploadUnprocessedVideo(host)
	bucket, originalKey := server.Dependencies.Bucket, server.ListBlobKeys()[0]
	require.NoError(t, bucket.Copy(t.Context(), "backup", originalKey, nil))
	require.NoError(t, bucket.Delete(t.Context(), originalKey))
	releaseVideoJob(server)
	require.NoError(t, bucket.Copy(t.Context(), originalKey, "backup", nil))

	releaseVideoJob(server)

	assert.Equal(t, api.MediaStatusReady, getMediaStatus(host, key).Status)
}

func TestMediaCleanupFailsAbandonedVideo(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	key := uploadUnprocessedVideo(host)
	server.Clock.Advance(13 * time.Hour)

	server.RunScheduledJob(media.CleanupJobName)

	assert.Equal(t, new(api.ErrorCodeVideoProcessingFailed), getMediaStatus(host, key).FailureCode)
	assert.Empty(t, server.ListBlobKeys())
}
