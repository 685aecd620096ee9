package test

import (
	"context"
	"errors"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gocloud.dev/blob"
	"gocloud.dev/blob/driver"
	"gocloud.dev/gcerrors"

	"verandah/server/api"
	"verandah/server/internal/app"
	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
	"verandah/server/internal/notification"
	"verandah/server/test/mediafixture"
	"verandah/server/test/testserver"
)

// hangingService stands for any external service. Each call blocks until failCalls, then fails.
type hangingService struct {
	driver.Bucket
	callCount atomic.Int32
	failed    chan struct{}
	failCalls func()
}

func newHangingService() *hangingService {
	failed := make(chan struct{})
	return &hangingService{failed: failed, failCalls: sync.OnceFunc(func() { close(failed) })}
}

func (h *hangingService) blockCall() error {
	h.callCount.Add(1)
	<-h.failed
	return errors.New("service timed out")
}

func (h *hangingService) SendSMS(context.Context, string, string) error { return h.blockCall() }

func (h *hangingService) SendMail(context.Context, notification.Mail) error { return h.blockCall() }

func (h *hangingService) SendPush(context.Context, notification.Push) error { return h.blockCall() }

func (h *hangingService) Translate(context.Context, string, string, string) (string, error) {
	return "", h.blockCall()
}

func (h *hangingService) NewTypedWriter(context.Context, string, string, *driver.WriterOptions) (driver.Writer, error) {
	return nil, h.blockCall()
}

func (h *hangingService) NewRangeReader(context.Context, string, int64, int64, *driver.ReaderOptions) (driver.Reader, error) {
	return nil, h.blockCall()
}

func (*hangingService) ErrorCode(error) gcerrors.ErrorCode { return gcerrors.Unknown }

// runDuringOutage runs action. While action's call hangs, it asserts that the server holds no database
// connection and answers a search. It then fails the call and waits for action to return.
func (h *hangingService) runDuringOutage(server *testserver.Server, action func()) {
	var waitGroup sync.WaitGroup
	defer waitGroup.Wait()
	defer h.failCalls()
	pool, err := server.DB.DB()
	require.NoError(server.T, err)

	waitGroup.Go(action)
	server.WaitUntil(func() bool { return h.callCount.Load() > 0 })
	server.WaitUntil(func() bool { return pool.Stats().InUse == 0 })
	assert.Equal(server.T, http.StatusOK, server.CreateVerifiedStudent().Get("/listings").Status)
}

func TestHangingSMSGatewayFailsOnlyTheCodeRequest(t *testing.T) {
	service := newHangingService()
	server := testserver.New(t, func(dependencies *app.Dependencies) { dependencies.SMSSender = service })

	service.runDuringOutage(server, func() {
		requestSignInCode(server, signInPhone).AssertProblem(apperror.SMSUnavailable)
	})
}

func TestHangingMailServerFailsOnlyTheCodeRequest(t *testing.T) {
	service := newHangingService()
	server := testserver.New(t, func(dependencies *app.Dependencies) { dependencies.MailSender = service })
	student := server.CreateUnverifiedStudent()

	service.runDuringOutage(server, func() {
		requestStudentEmailCode(student, studentEmailAddress).AssertProblem(apperror.MailUnavailable)
	})
}

func TestHangingTranslatorLeavesMessageUntranslated(t *testing.T) {
	service := newHangingService()
	server := testserver.New(t, func(dependencies *app.Dependencies) { dependencies.Translator = service })
	thread := server.CreateListingThread(testserver.WithLanguage("vi"))

	service.runDuringOutage(server, func() {
		assert.Empty(t, thread.Seeker.SendTexts(thread.ID, "Xin chào").Translations)
	})
}

func TestHangingTranslatorLeavesListingUntranslated(t *testing.T) {
	service := newHangingService()
	server := testserver.New(t, func(dependencies *app.Dependencies) { dependencies.Translator = service })
	listing := server.CreateLiveListing(server.CreateVerifiedHost())
	reader := server.CreateUnverifiedStudent(testserver.WithLanguage("vi"))

	service.runDuringOutage(server, func() {
		assert.Equal(t, api.ListingTranslationStatusUnavailable, getListingTranslation(reader, listing).Status)
	})
}

func TestHangingPushGatewayDelaysNoMessage(t *testing.T) {
	service := newHangingService()
	server := testserver.New(t, func(dependencies *app.Dependencies) { dependencies.PushSender = service })
	thread := server.CreateListingThread()
	thread.Host.RegisterDevice()
	hostSocket := thread.Host.ConnectSocket()
	t.Cleanup(service.failCalls)
	thread.Seeker.SendTexts(thread.ID, "One")
	server.WaitUntil(func() bool { return service.callCount.Load() > 0 })

	thread.Seeker.SendTexts(thread.ID, "Two")

	assert.Len(t, hostSocket.ListMessages(), 2)
}

func TestHangingPushGatewayHoldsNoConnection(t *testing.T) {
	service := newHangingService()
	server := testserver.New(t, func(dependencies *app.Dependencies) { dependencies.PushSender = service })
	thread := server.CreateListingThread()
	thread.Host.RegisterDevice()

	service.runDuringOutage(server, func() { thread.Seeker.SendTexts(thread.ID, "Hello") })
}

func TestHangingStorageFailsOnlyTheUpload(t *testing.T) {
	service := newHangingService()
	server := testserver.New(t, func(dependencies *app.Dependencies) { dependencies.Bucket = blob.NewBucket(service) })
	host := server.CreateVerifiedHost()

	service.runDuringOutage(server, func() {
		host.PostMedia(model.MediaListingPhoto, mediafixture.NewJPEG(t, 8, 8)).AssertProblem(apperror.StorageUnavailable)
	})
}

func TestHangingStorageFailsOnlyTheIDSubmission(t *testing.T) {
	service := newHangingService()
	server := testserver.New(t, func(dependencies *app.Dependencies) { dependencies.Bucket = blob.NewBucket(service) })
	student := server.CreateUnverifiedStudent()

	service.runDuringOutage(server, func() {
		student.PostID(nil).AssertProblem(apperror.StorageUnavailable)
	})
}

func TestHangingStorageFailsOnlyTheDownload(t *testing.T) {
	service := newHangingService()
	server := testserver.New(t, func(dependencies *app.Dependencies) { dependencies.Bucket = blob.NewBucket(service) })
	photo := model.Media{ID: uuid.New(), Purpose: model.MediaListingPhoto, Status: model.MediaReady}
	require.NoError(t, server.DB.Create(&photo).Error)

	service.runDuringOutage(server, func() {
		server.NewAnonymousClient().GetMedia(photo.ID).AssertProblem(apperror.StorageUnavailable)
	})
}
