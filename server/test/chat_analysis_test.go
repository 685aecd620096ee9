package test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"verandah/server/api"
	"verandah/server/internal/app"
	"verandah/server/internal/model"
	"verandah/server/internal/translation"
	"verandah/server/test/testserver"
)

const chatBondRequest = "Please transfer the bond today before the viewing"

type chatTranslatorFunc func(ctx context.Context, text string) (string, error)

func (f chatTranslatorFunc) Translate(ctx context.Context, text, _, _ string) (string, error) {
	return f(ctx, text)
}

func withChatTranslator(translator translation.Translator) testserver.Option {
	return func(dependencies *app.Dependencies) { dependencies.Translator = translator }
}

// deliverChatText sends text from the host and returns it as the seeker reads it.
func deliverChatText(thread testserver.ListingThread, text string) api.Message {
	thread.Host.SendTexts(thread.ID, text)
	return *thread.Seeker.GetThread(thread.ID).LastMessage
}

func TestChatMessageIsTranslatedForEachMember(t *testing.T) {
	server := testserver.New(t)
	sender := server.CreateVerifiedStudent(testserver.WithLanguage("vi"))
	recipient := server.CreateVerifiedStudent(testserver.WithLanguage("th"))
	threadID := server.CreateGroupThread(sender, recipient, server.CreateVerifiedStudent(testserver.WithLanguage("ko")))

	sender.SendTexts(threadID, "Xin chào")

	expected := map[string]string{"en": "[en] Xin chào", "ko": "[ko] Xin chào", "th": "[th] Xin chào"}
	assert.Equal(t, expected, recipient.ListMessages(threadID)[0].Translations)
}

func TestChatLangIsOnlyAHint(t *testing.T) {
	server := testserver.New(t, withChatTranslator(translation.NewPhraseTable()))
	thread := server.CreateListingThread()

	actual := deliverChatText(thread, "Xin chào")

	assert.Equal(t, api.LanguageEn, actual.Lang)
	assert.Contains(t, actual.Translations["en"], "Hello")
}

func TestChatMessageIsDeliveredWhenTranslationFails(t *testing.T) {
	server := testserver.New(t, withChatTranslator(chatTranslatorFunc(func(context.Context, string) (string, error) {
		return "", errors.New("engine is down")
	})))

	actual := deliverChatText(server.CreateListingThread(testserver.WithLanguage("vi")), "Hello")

	assert.Equal(t, "Hello", actual.Text)
	assert.Empty(t, actual.Translations)
}

func TestChatMessageIsDeliveredWhenTranslationTimesOut(t *testing.T) {
	server := testserver.New(t, withChatTranslator(chatTranslatorFunc(func(ctx context.Context, _ string) (string, error) {
		<-ctx.Done()
		return "", ctx.Err()
	})))

	actual := deliverChatText(server.CreateListingThread(testserver.WithLanguage("vi")), "Hello")

	assert.Empty(t, actual.Translations)
}

func TestChatBlockDuringTranslationStopsMessage(t *testing.T) {
	translationStarted, blockCreated := make(chan struct{}), make(chan struct{})
	server := testserver.New(t, withChatTranslator(chatTranslatorFunc(func(_ context.Context, text string) (string, error) {
		close(translationStarted)
		<-blockCreated
		return text, nil
	})))
	thread := server.CreateListingThread()
	go func() {
		defer close(blockCreated)
		<-translationStarted
		server.CreateBlock(thread.Seeker, thread.Host)
	}()

	actual := thread.Host.ConnectSocket().TrySendText(thread.ID, "Hello")

	assert.NotNil(t, actual.Error)
	assert.Zero(t, server.CountRows("messages", "true"))
}

func TestChatFlaggedMessageIsDeliveredWithScamFlagEvent(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()
	seekerSocket := thread.Seeker.ConnectSocket()

	message := thread.Host.SendTexts(thread.ID, chatBondRequest)

	expectedFlags := []api.ScamFlag{api.ScamFlagPaymentBeforeInspection}
	assert.Equal(t, expectedFlags, seekerSocket.ListMessages()[0].ScamFlags)
	assert.Equal(t, []api.ScamFlagEvent{{MessageID: message.ID, ThreadID: thread.ID, Flags: expectedFlags}},
		testserver.ListEvents[api.ScamFlagEvent](seekerSocket, "scam:flag"))
}

func TestChatSenderDoesNotSeeOwnFlags(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()

	acknowledged := thread.Host.SendTexts(thread.ID, chatBondRequest)

	assert.Empty(t, acknowledged.ScamFlags)
	assert.Empty(t, thread.Host.ListMessages(thread.ID)[0].ScamFlags)
}

func TestChatFlagsOriginalTextInAnyScript(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()

	for _, text := range []string{"请先转押金", "đặt cọc trước", "dat coc truoc"} {
		assert.Contains(t, deliverChatText(thread, text).ScamFlags, api.ScamFlagPaymentBeforeInspection, text)
	}
}

func TestChatFlagsEnglishTranslation(t *testing.T) {
	server := testserver.New(t, withChatTranslator(chatTranslatorFunc(func(context.Context, string) (string, error) {
		return chatBondRequest, nil
	})))

	actual := deliverChatText(server.CreateListingThread(testserver.WithLanguage("ko")), "Bitte überweisen")

	assert.NotEmpty(t, actual.ScamFlags)
}

func TestChatContactDetailsDependOnInspectionStatus(t *testing.T) {
	server := testserver.New(t)
	isFlaggedByStatus := map[model.InspectionStatus]bool{
		model.InspectionRequested: true,
		model.InspectionAccepted:  true,
		model.InspectionDeclined:  true,
		model.InspectionCancelled: true,
		model.InspectionConfirmed: false,
		model.InspectionCompleted: false,
	}

	for status, expected := range isFlaggedByStatus {
		thread := server.CreateListingThread()
		server.CreateInspection(thread.Listing, thread.Seeker, status)
		assert.Equal(t, expected, len(deliverChatText(thread, "Call me on 0491 570 110").ScamFlags) > 0, status)
	}
}

func TestChatIgnoresInspectionsOfOtherSeekersAndListings(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()
	server.CreateInspection(thread.Listing, server.CreateVerifiedStudent(), model.InspectionConfirmed)
	server.CreateInspection(server.CreateLiveListing(thread.Host), thread.Seeker, model.InspectionConfirmed)

	assert.NotEmpty(t, deliverChatText(thread, chatBondRequest).ScamFlags)
}

func TestChatPaymentRequestBeforeConfirmedSlotShowsReminder(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()
	server.CreateInspection(thread.Listing, thread.Seeker, model.InspectionConfirmed)

	actual := deliverChatText(thread, chatBondRequest)

	assert.True(t, actual.HasPaymentReminder)
	assert.Empty(t, actual.ScamFlags)
}

func TestChatPaymentRequestAfterSlotStartShowsNoReminder(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()
	server.CreateInspection(thread.Listing, thread.Seeker, model.InspectionConfirmed)
	server.Clock.Advance(73 * time.Hour)

	assert.False(t, deliverChatText(thread, chatBondRequest).HasPaymentReminder)
}

func TestChatThirdFlagCreatesOpenReportWithEvidence(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()
	thread.Host.SendTexts(thread.ID, chatBondRequest, "Hello", chatBondRequest)
	require.Zero(t, server.CountRows("reports", "true"))
	otherThread := server.CreateVerifiedStudent().OpenListingThread(thread.Listing)

	thread.Host.SendTexts(otherThread.ID, chatBondRequest)

	var actual model.Report
	require.NoError(t, server.DB.Take(&actual, "target_id = ? AND status = 'open' AND reporter_id IS NULL", thread.Host.ID).Error)
	require.Len(t, actual.Evidence.Messages, 3)
	assert.Equal(t, chatBondRequest, actual.Evidence.Messages[2].Text)
}

func TestChatFurtherFlagsCreateNoSecondOpenReport(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()

	for range 7 {
		thread.Host.SendTexts(thread.ID, chatBondRequest)
	}

	assert.Equal(t, 1, server.CountRows("reports", "true"))
}

func TestChatFlagsOlderThan24HoursDoNotCount(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()
	thread.Host.SendTexts(thread.ID, chatBondRequest, chatBondRequest)
	server.Clock.Advance(24 * time.Hour)

	thread.Host.SendTexts(thread.ID, chatBondRequest)

	assert.Zero(t, server.CountRows("reports", "true"))
}

func TestChatFlagsOfDismissedReportDoNotCountAgain(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()
	thread.Host.SendTexts(thread.ID, chatBondRequest, chatBondRequest, chatBondRequest)
	require.NoError(t, server.DB.Exec("UPDATE reports SET status = 'dismissed'").Error)

	thread.Host.SendTexts(thread.ID, chatBondRequest)

	assert.Zero(t, server.CountRows("reports", "status = 'open'"))
}
