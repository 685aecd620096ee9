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
	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
	"verandah/server/internal/notification"
	"verandah/server/test/testserver"
)

// newSampleNotice returns a notice in the messages category whose text names actor.
func newSampleNotice(recipient, actor *testserver.Client) notification.Notice {
	return notification.Notice{
		UserID: recipient.ID, Type: "message_received", ActorID: &actor.ID,
		Target: notification.Target{Type: notification.TargetThread, ID: uuid.New()},
	}
}

func sendSampleNotice(recipient, actor *testserver.Client) notification.Notice {
	notice := newSampleNotice(recipient, actor)
	recipient.Server.Transact(func(tx *gorm.DB) error { return recipient.Server.App.Notifications.Send(tx, notice) })
	return notice
}

func createUserWithNotifications(server *testserver.Server, notificationCount int) *testserver.Client {
	recipient, actor := server.CreateVerifiedStudent(), server.CreateVerifiedHost(testserver.WithDisplayName("李 O'Brien"))
	for range notificationCount {
		sendSampleNotice(recipient, actor)
	}
	return recipient
}

func getLatestNotificationText(client *testserver.Client) string {
	latest := client.ListNotifications()[0]
	return latest.Title + " " + latest.Body
}

func TestNotificationIsListedUnreadWithItsTarget(t *testing.T) {
	server := testserver.New(t)
	recipient := server.CreateVerifiedStudent()
	notice := sendSampleNotice(recipient, server.CreateVerifiedHost())

	actual := recipient.ListNotifications()

	require.Len(t, actual, 1)
	assert.False(t, actual[0].IsRead)
	assert.Equal(t, api.NotificationTargetTypeThread, actual[0].TargetType)
	assert.Equal(t, &notice.Target.ID, actual[0].TargetID)
}

func TestNotificationTellsTheRecipientsSocket(t *testing.T) {
	server := testserver.New(t)
	recipient := server.CreateVerifiedStudent()
	socket := recipient.ConnectSocket()

	sendSampleNotice(recipient, server.CreateVerifiedHost())

	actual := testserver.ListEvents[api.ResourceChangedEvent](socket, "resource:changed")
	assert.Contains(t, actual, api.ResourceChangedEvent{Resource: "notifications"})
}

func TestNotificationListHasOnlyTheCallersRows(t *testing.T) {
	server := testserver.New(t)
	createUserWithNotifications(server, 1)

	actual := server.CreateVerifiedStudent().Get("/notifications")

	assert.JSONEq(t, `{"items": [], "nextCursor": null}`, string(actual.Body))
}

func TestNotificationTextFollowsTheReadersCurrentLanguage(t *testing.T) {
	recipient := createUserWithNotifications(testserver.New(t), 1)

	recipient.Patch("/me", testserver.Object{"language": "ko"}).RequireSuccess()

	assert.Regexp(t, `\p{Hangul}`, getLatestNotificationText(recipient))
}

func TestNotificationTextNamesTheActor(t *testing.T) {
	recipient := createUserWithNotifications(testserver.New(t), 1)

	assert.Contains(t, getLatestNotificationText(recipient), "李 O'Brien")
}

func TestNotificationOfADeletedActorNamesADeletedMember(t *testing.T) {
	server := testserver.New(t)
	recipient, actor := server.CreateVerifiedStudent(), server.CreateVerifiedHost()
	sendSampleNotice(recipient, actor)

	require.NoError(t, server.DB.Delete(actor.User).Error)

	assert.Contains(t, getLatestNotificationText(recipient), "A deleted member")
}

func TestNoticeForADeletedUserStillReachesTheOthers(t *testing.T) {
	server := testserver.New(t)
	recipient := server.CreateVerifiedStudent()
	notice := newSampleNotice(recipient, server.CreateVerifiedHost())

	server.Transact(func(tx *gorm.DB) error {
		return server.App.Notifications.SendToUsers(tx, []uuid.UUID{uuid.New(), recipient.ID}, notice)
	})

	assert.Len(t, recipient.ListNotifications(), 1)
}

func TestRolledBackNoticeLeavesNoRowOrPush(t *testing.T) {
	server := testserver.New(t)
	recipient := server.CreateVerifiedStudent()
	recipient.RegisterDevice()
	notice := newSampleNotice(recipient, server.CreateVerifiedHost())

	require.EqualError(t, server.DB.Transaction(func(tx *gorm.DB) error {
		return errors.Join(server.App.Notifications.Send(tx, notice), errors.New("rollback"))
	}), "rollback")

	assert.Empty(t, recipient.ListNotifications())
	assert.Zero(t, server.CountRows("river_job", "kind = 'deliver_push'"))
}

func TestNotificationPagesAreNewestFirstWithoutOverlap(t *testing.T) {
	recipient := createUserWithNotifications(testserver.New(t), 3)
	expected := recipient.ListNotifications()

	first := testserver.Decode[api.NotificationPage](recipient.Get("/notifications?limit=2"))
	second := testserver.Decode[api.NotificationPage](recipient.Get("/notifications?limit=2&cursor=" + *first.NextCursor))

	assert.Equal(t, expected, append(first.Items, second.Items...))
	assert.True(t, expected[0].CreatedAt.After(expected[2].CreatedAt))
	assert.Nil(t, second.NextCursor)
}

func TestUnreadNotificationCountIsCapped(t *testing.T) {
	recipient := createUserWithNotifications(testserver.New(t), 101)

	assert.Equal(t, 100, recipient.GetUnreadNotificationCount())
}

func TestMarkingOneNotificationLeavesTheOthersUnread(t *testing.T) {
	recipient := createUserWithNotifications(testserver.New(t), 3)

	recipient.Post("/notifications/"+recipient.ListNotifications()[1].ID.String()+"/read", nil).RequireSuccess()

	assert.True(t, recipient.ListNotifications()[1].IsRead)
	assert.Equal(t, 2, recipient.GetUnreadNotificationCount())
}

func TestMarkingOlderNotificationsLeavesANewerOneUnread(t *testing.T) {
	recipient := createUserWithNotifications(testserver.New(t), 3)

	recipient.Post("/notifications/"+recipient.ListNotifications()[1].ID.String()+"/read?includeOlder=true", nil).RequireSuccess()

	assert.False(t, recipient.ListNotifications()[0].IsRead)
	assert.Equal(t, 1, recipient.GetUnreadNotificationCount())
}

func TestAnotherUsersNotificationCannotBeMarkedRead(t *testing.T) {
	server := testserver.New(t)
	recipient := createUserWithNotifications(server, 1)

	server.CreateVerifiedStudent().Post("/notifications/"+recipient.ListNotifications()[0].ID.String()+"/read?includeOlder=true", nil)

	assert.Equal(t, 1, recipient.GetUnreadNotificationCount())
}

func TestSuspendedUserCanReadNotifications(t *testing.T) {
	server := testserver.New(t)
	recipient := createUserWithNotifications(server, 1)

	require.NoError(t, server.DB.Model(recipient.User).Update("suspended_at", server.Clock.Now()).Error)

	assert.Len(t, recipient.ListNotifications(), 1)
}

func TestNotificationOfAMutedCategoryIsListedAsRead(t *testing.T) {
	server := testserver.New(t)
	recipient := server.CreateVerifiedStudent()
	recipient.SetNotificationCategory(api.NotificationCategoryMessages, false)

	sendSampleNotice(recipient, server.CreateVerifiedHost())

	assert.Len(t, recipient.ListNotifications(), 1)
	assert.Zero(t, recipient.GetUnreadNotificationCount())
}

func TestNotificationTogglesAreStoredIndependently(t *testing.T) {
	user := testserver.New(t).CreateVerifiedStudent()
	user.SetNotificationCategory(api.NotificationCategoryMessages, false)
	user.SetNotificationCategory(api.NotificationCategoryRoommates, false)
	user.SetNotificationCategory(api.NotificationCategoryRoommates, false)
	user.SetNotificationCategory(api.NotificationCategoryMessages, true)

	actual := testserver.Decode[api.NotificationSettings](user.Get("/me/notification-settings"))

	assert.Equal(t, []api.NotificationCategory{api.NotificationCategoryRoommates}, actual.MutedCategories)
}

func TestUnknownNotificationCategoryIsRejected(t *testing.T) {
	user := testserver.New(t).CreateVerifiedStudent()

	actual := user.Put("/me/notification-settings/offers", testserver.Object{"isEnabled": false})

	actual.AssertFieldError("category", apperror.FieldInvalid)
}

func TestNotificationsAreDeletedAfterNinetyDays(t *testing.T) {
	server := testserver.New(t)
	createUserWithNotifications(server, 1)
	server.Clock.Advance(2 * 24 * time.Hour)
	recentRecipient := createUserWithNotifications(server, 1)
	server.Clock.Advance(89 * 24 * time.Hour)

	server.RunScheduledJob("delete_expired_notifications")

	var remainingUserIDs []uuid.UUID
	require.NoError(t, server.DB.Model(&model.Notification{}).Pluck("user_id", &remainingUserIDs).Error)
	assert.Equal(t, []uuid.UUID{recentRecipient.ID}, remainingUserIDs)
}
