package test

import (
	"errors"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"verandah/server/api"
	"verandah/server/internal/app"
	"verandah/server/internal/notification"
	"verandah/server/test/testserver"
)

func queueSamplePush(actor *testserver.Client, recipients ...*testserver.Client) {
	var userIDs []uuid.UUID
	for _, recipient := range recipients {
		userIDs = append(userIDs, recipient.ID)
	}
	actor.Server.Transact(func(tx *gorm.DB) error {
		return actor.Server.App.Notifications.QueuePush(tx, userIDs, newSampleNotice(recipients[0], actor))
	})
}

func listPushedTokens(server *testserver.Server) []string {
	server.WaitForJobs()
	var tokens []string
	for _, push := range server.Push.ListMessages() {
		tokens = append(tokens, push.Token)
	}
	return tokens
}

func TestPushHasTheListRowsTextAndTarget(t *testing.T) {
	server := testserver.New(t)
	recipient := server.CreateVerifiedStudent(testserver.WithLanguage("vi"))
	token := recipient.RegisterDevice()

	sendSampleNotice(recipient, server.CreateVerifiedHost())
	server.WaitForJobs()

	row := recipient.ListNotifications()[0]
	assert.Equal(t, []notification.Push{{
		Token: token, Platform: notification.PlatformIOS, Title: row.Title, Body: row.Body,
		Data: map[string]string{"targetType": "thread", "targetId": row.TargetID.String(), "notificationId": row.ID.String()},
	}}, server.Push.ListMessages())
}

func TestPushReachesEachOfAUsersDevices(t *testing.T) {
	server := testserver.New(t)
	recipient := server.CreateVerifiedStudent()
	expected := []string{recipient.RegisterDevice(), server.SignIn(recipient.User).RegisterDevice()}

	sendSampleNotice(recipient, server.CreateVerifiedHost())

	assert.ElementsMatch(t, expected, listPushedTokens(server))
}

func TestPushOnlyNoticeNamesTheActorAndAddsNoRow(t *testing.T) {
	server := testserver.New(t)
	recipient := server.CreateVerifiedStudent()
	recipient.RegisterDevice()

	queueSamplePush(server.CreateVerifiedHost(testserver.WithDisplayName("Mei Chen")), recipient)

	require.Len(t, listPushedTokens(server), 1)
	push := server.Push.ListMessages()[0]
	assert.Contains(t, push.Title+push.Body, "Mei Chen")
	assert.NotContains(t, push.Data, "notificationId")
	assert.Empty(t, recipient.ListNotifications())
}

func TestPushOnlyNoticeSkipsOnlyTheUserWhoMutedItsCategory(t *testing.T) {
	server := testserver.New(t)
	mutingUser, otherUser := server.CreateVerifiedStudent(), server.CreateVerifiedStudent()
	mutingUser.RegisterDevice()
	mutingUser.SetNotificationCategory(api.NotificationCategoryMessages, false)
	expected := otherUser.RegisterDevice()
	otherUser.SetNotificationCategory(api.NotificationCategoryRoommates, false)

	queueSamplePush(server.CreateVerifiedHost(), mutingUser, otherUser)

	assert.Equal(t, []string{expected}, listPushedTokens(server))
}

func TestListedNoticeOfAMutedCategoryIsNotPushed(t *testing.T) {
	server := testserver.New(t)
	recipient := server.CreateVerifiedStudent()
	recipient.RegisterDevice()
	recipient.SetNotificationCategory(api.NotificationCategoryMessages, false)

	sendSampleNotice(recipient, server.CreateVerifiedHost())

	assert.Empty(t, listPushedTokens(server))
}

func TestRevokedSessionReceivesNoPush(t *testing.T) {
	server := testserver.New(t)
	recipient := server.CreateVerifiedStudent()
	recipient.RegisterDevice()
	server.Transact(func(tx *gorm.DB) error { return server.App.Auth.RevokeSessions(tx, recipient.ID) })

	sendSampleNotice(recipient, server.CreateVerifiedHost())

	assert.Empty(t, listPushedTokens(server))
}

func TestExpiredSessionReceivesNoPush(t *testing.T) {
	server := testserver.New(t)
	recipient := server.CreateVerifiedStudent()
	recipient.RegisterDevice()
	server.Clock.Advance(365 * 24 * time.Hour)

	sendSampleNotice(recipient, server.CreateVerifiedHost())

	assert.Empty(t, listPushedTokens(server))
}

func TestPhoneThatChangesUserReceivesNoPushForThePreviousUser(t *testing.T) {
	server := testserver.New(t)
	previousUser := server.CreateVerifiedStudent()
	token := previousUser.RegisterDevice()
	server.CreateVerifiedStudent().Put("/me/device-token", testserver.Object{"platform": "ios", "token": token}).RequireSuccess()

	sendSampleNotice(previousUser, server.CreateVerifiedHost())

	assert.Empty(t, listPushedTokens(server))
}

func TestNewDeviceTokenReplacesTheSessionsPreviousToken(t *testing.T) {
	server := testserver.New(t)
	recipient := server.CreateVerifiedStudent()
	recipient.RegisterDevice()
	expected := recipient.RegisterDevice()

	sendSampleNotice(recipient, server.CreateVerifiedHost())

	assert.Equal(t, []string{expected}, listPushedTokens(server))
}

func TestFailedPushIsRetried(t *testing.T) {
	server := testserver.New(t)
	recipient := server.CreateVerifiedStudent()
	expected := recipient.RegisterDevice()
	server.Push.SetError(errors.New("gateway is down"))
	sendSampleNotice(recipient, server.CreateVerifiedHost())
	server.WaitUntil(func() bool { return server.CountRows("river_job", "kind = 'deliver_push' AND errors IS NOT NULL") == 1 })

	server.Push.SetError(nil)
	server.WaitUntil(func() bool { return len(server.Push.ListMessages()) > 0 })

	assert.Equal(t, []string{expected}, listPushedTokens(server))
}

func TestInvalidDeviceTokenIsRemoved(t *testing.T) {
	server := testserver.New(t)
	recipient := server.CreateVerifiedStudent()
	recipient.RegisterDevice()
	server.Push.SetError(notification.ErrDeviceTokenInvalid)

	sendSampleNotice(recipient, server.CreateVerifiedHost())
	server.WaitForJobs()

	assert.Zero(t, server.CountRows("device_tokens", "user_id = ?", recipient.ID))
}

func TestPushJobArgumentsHoldNoTokenOrName(t *testing.T) {
	server := testserver.New(t)
	recipient, actor := server.CreateVerifiedStudent(), server.CreateVerifiedHost(testserver.WithDisplayName("Mei Chen"))
	token := recipient.RegisterDevice()

	sendSampleNotice(recipient, actor)
	queueSamplePush(actor, recipient)

	require.Len(t, listPushedTokens(server), 2)
	assert.Zero(t, server.CountRows("river_job", "args::text ~ ?", token+"|Mei Chen"))
}

func TestServerWithoutAPushGatewayKeepsOnlyTheList(t *testing.T) {
	server := testserver.New(t, func(dependencies *app.Dependencies) { dependencies.PushSender = nil })
	recipient := server.CreateVerifiedStudent()
	recipient.RegisterDevice()

	sendSampleNotice(recipient, server.CreateVerifiedHost())

	assert.False(t, testserver.Decode[api.NotificationSettings](recipient.Get("/me/notification-settings")).IsPushAvailable)
	assert.Equal(t, 1, recipient.GetUnreadNotificationCount())
	assert.Zero(t, server.CountRows("river_job", "kind = 'deliver_push'"))
}
