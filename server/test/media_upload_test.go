package test

import (
	"bufio"
	"bytes"
	"fmt"
	"image"
	"io"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"verandah/server/api"
	"verandah/server/internal/app"
	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
	"verandah/server/test/mediafixture"
	"verandah/server/test/testserver"
)

const mediaPartHeader = "--boundary\r\nContent-Disposition: form-data; name=\"file\"; filename=\"file\"\r\n\r\n"

// sendPartialUpload declares contentLength, sends only content and closes its side of the connection.
func sendPartialUpload(t *testing.T, client *testserver.Client, purpose model.MediaPurpose, contentLength int, content []byte) int {
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(client.Server.URL, "http://"))
	require.NoError(t, err)
	defer connection.Close()
	_, err = fmt.Fprintf(connection,
		"POST %s HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer %s\r\nContent-Length: %d\r\nContent-Type: multipart/form-data; boundary=boundary\r\n\r\n%s%s",
		testserver.GetUploadPath(uuid.New(), purpose), client.Token, contentLength, mediaPartHeader, content)
	require.NoError(t, err)
	require.NoError(t, connection.(*net.TCPConn).CloseWrite())
	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	defer response.Body.Close()
	return response.StatusCode
}

func getMediaImageSize(t *testing.T, response *testserver.Response) image.Point {
	return mediafixture.DecodeJPEG(t, response.RequireSuccess().Body).Bounds().Size()
}

func TestUploadedPhotoIsServedUprightWithoutGPS(t *testing.T) {
	host := testserver.New(t).CreateVerifiedHost()
	key := host.UploadMedia(model.MediaListingPhoto, mediafixture.AddEXIF(mediafixture.NewJPEG(t, 200, 100), 6))

	actual := host.GetMedia(key)

	assert.Equal(t, image.Pt(100, 200), getMediaImageSize(t, actual))
	assert.NotContains(t, string(actual.Body), mediafixture.GPSMarker)
}

func TestUploadedPhotoHasFullAndCardSizes(t *testing.T) {
	host := testserver.New(t).CreateVerifiedHost()

	key := host.UploadMedia(model.MediaListingPhoto, mediafixture.NewJPEG(t, 2000, 1000))

	assert.Equal(t, image.Pt(1600, 800), getMediaImageSize(t, host.GetMedia(key)))
	assert.Equal(t, image.Pt(960, 480), getMediaImageSize(t, host.Get("/media/"+key.String()+"?variant=card")))
}

func TestListingPhotoHasPerceptualHash(t *testing.T) {
	server := testserver.New(t)

	key := server.CreateVerifiedHost().UploadPhoto(model.MediaListingPhoto)

	assert.Equal(t, 1, server.CountRows("media", "id = ? AND perceptual_hash IS NOT NULL", key))
}

func TestReceiptPhotoKeepsResolutionForTextRecognition(t *testing.T) {
	student := testserver.New(t).CreateUnverifiedStudent()

	key := student.UploadMedia(model.MediaReceipt, mediafixture.NewJPEG(t, 3000, 400))

	assert.Equal(t, image.Pt(3000, 400), getMediaImageSize(t, student.GetMedia(key)))
}

func TestReceiptPDFIsStoredUnchanged(t *testing.T) {
	student := testserver.New(t).CreateUnverifiedStudent()
	expected := []byte("%PDF-1.7\ncontent")

	actual := student.GetMedia(student.UploadMedia(model.MediaReceipt, expected))

	assert.Equal(t, expected, actual.Body)
	assert.Equal(t, "application/pdf", actual.Header.Get("Content-Type"))
}

func TestReceiptOfTenPagesIsAccepted(t *testing.T) {
	student := testserver.New(t).CreateUnverifiedStudent()

	actual := student.PostMedia(model.MediaReceipt, mediafixture.RepeatPDF(t, receiptDirectory+matchingReceipt, 10))

	assert.Equal(t, http.StatusCreated, actual.Status)
}

func TestHEICNamedAsJPEGIsRefusedWithItsFormat(t *testing.T) {
	host := testserver.New(t).CreateVerifiedHost()

	problem := host.PostMedia(model.MediaListingPhoto, mediafixture.NewHEIC()).AssertProblem(apperror.ImageFormatUnsupported)

	assert.Equal(t, "image/heic", problem.Parameters["contentType"])
}

func TestUnusableUploadGetsItsCodeAndStoresNothing(t *testing.T) {
	photo, video := mediafixture.NewJPEG(t, 400, 400), mediafixture.NewVideo(t, 1)
	server := testserver.New(t)
	host := server.CreateVerifiedHost()

	for _, testCase := range []struct {
		purpose  model.MediaPurpose
		content  []byte
		expected apperror.Code
	}{
		{model.MediaListingPhoto, photo[:len(photo)/2], apperror.ImageCorrupt},
		{model.MediaListingPhoto, []byte{}, apperror.ImageFormatUnsupported},
		{model.MediaAvatar, []byte("%PDF-1.7"), apperror.ImageFormatUnsupported},
		{model.MediaReceipt, []byte("plain text"), apperror.ReceiptFormatUnsupported},
		{model.MediaReceipt, mediafixture.RepeatPDF(t, receiptDirectory+matchingReceipt, 11), apperror.ReceiptTooManyPages},
		{model.MediaListingVideo, photo, apperror.VideoFormatUnsupported},
		{model.MediaListingVideo, video[:len(video)/2], apperror.VideoCorrupt},
		{model.MediaListingVideo, mediafixture.NewVideo(t, 181), apperror.VideoTooLong},
	} {
		host.PostMedia(testCase.purpose, testCase.content).AssertProblem(testCase.expected)
	}

	assert.Empty(t, server.ListBlobKeys())
	assert.Zero(t, server.CountRows("media", "true"))
}

func TestUploadOf201MegabytesIsRefusedBeforeItsTransfer(t *testing.T) {
	host := testserver.New(t).CreateVerifiedHost()

	actual := sendPartialUpload(t, host, model.MediaListingVideo, 201<<20, nil)

	assert.Equal(t, http.StatusRequestEntityTooLarge, actual)
}

func TestOversizedUploadWithoutContentLengthIsRefused(t *testing.T) {
	host := testserver.New(t).CreateVerifiedHost()
	body := io.MultiReader(strings.NewReader(mediaPartHeader), bytes.NewReader(make([]byte, 15<<20+1)), strings.NewReader("\r\n--boundary--\r\n"))
	header := http.Header{"Content-Type": {"multipart/form-data; boundary=boundary"}}

	problem := host.Send(http.MethodPost, testserver.GetUploadPath(uuid.New(), model.MediaListingPhoto), header, body).AssertProblem(apperror.FileTooLarge)

	assert.EqualValues(t, 15, problem.Parameters["maxMegabytes"])
}

func TestDroppedUploadStoresNothing(t *testing.T) {
	server := testserver.New(t)

	actual := sendPartialUpload(t, server.CreateVerifiedStudent(), model.MediaReceipt, 1<<20, []byte("%PDF-1.7\nfirst half"))

	assert.Equal(t, http.StatusBadRequest, actual)
	assert.Empty(t, server.ListBlobKeys())
	assert.Zero(t, server.CountRows("media", "true"))
}

func TestUploadWithoutFilePartNamesTheField(t *testing.T) {
	host := testserver.New(t).CreateVerifiedHost()

	host.PostMultipart(testserver.GetUploadPath(uuid.New(), model.MediaAvatar), nil).AssertFieldError("file", apperror.FieldRequired)
}

func TestIDImageCannotBeUploadedOutsideASubmission(t *testing.T) {
	student := testserver.New(t).CreateUnverifiedStudent()

	student.PostMedia(model.MediaIDDocument, mediafixture.NewJPEG(t, 8, 8)).AssertFieldError("purpose", apperror.FieldInvalid)
}

func TestRepeatedUploadKeepsTheFirstContent(t *testing.T) {
	host := testserver.New(t).CreateVerifiedHost()
	key := host.UploadMedia(model.MediaListingPhoto, mediafixture.NewJPEG(t, 40, 40))

	repeated := host.PostMultipart(testserver.GetUploadPath(key, model.MediaListingPhoto), testserver.Object{"file": mediafixture.NewJPEG(t, 80, 80)})

	assert.Equal(t, key, testserver.Decode[api.Media](repeated).Key)
	assert.Equal(t, image.Pt(40, 40), getMediaImageSize(t, host.GetMedia(key)))
}

func TestUploadCannotReuseAnotherMembersKey(t *testing.T) {
	server := testserver.New(t)
	path := testserver.GetUploadPath(server.CreateVerifiedHost().UploadPhoto(model.MediaListingPhoto), model.MediaListingPhoto)

	server.CreateVerifiedHost().PostMultipart(path, testserver.Object{"file": mediafixture.NewJPEG(t, 8, 8)}).AssertProblem(apperror.Conflict)
}

func TestUploadsAreRateLimited(t *testing.T) {
	host := testserver.New(t, func(dependencies *app.Dependencies) { dependencies.Limits.UploadsPerHour = 1 }).CreateVerifiedHost()
	host.UploadPhoto(model.MediaListingPhoto)

	host.PostMedia(model.MediaListingPhoto, mediafixture.NewJPEG(t, 8, 8)).AssertProblem(apperror.RateLimited)
}

func TestUnavailableStorageIsA503(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	key := host.UploadPhoto(model.MediaListingPhoto)

	require.NoError(t, server.Dependencies.Bucket.Close())

	host.PostMedia(model.MediaListingPhoto, mediafixture.NewJPEG(t, 8, 8)).AssertProblem(apperror.StorageUnavailable)
	host.GetMedia(key).AssertProblem(apperror.StorageUnavailable)
}
