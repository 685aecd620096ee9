package test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"verandah/server/internal/model"
	"verandah/server/test/testserver"
)

func countInspectionNotices(user *testserver.Client, noticeType string) int {
	return user.Server.CountRows("notifications", "user_id = ? AND type = ?", user.ID, noticeType)
}

func TestInspectionThatIsUnconfirmedAtItsStartIsCancelled(t *testing.T) {
	for _, status := range []model.InspectionStatus{model.InspectionRequested, model.InspectionAccepted} {
		t.Run(string(status), func(t *testing.T) {
			server := testserver.New(t)
			booking := server.CreateBooking().AdvanceTo(status)

			server.RunInspectionJobAt(booking.Slot.StartsAt)

			assert.Equal(t, model.InspectionCancelled, booking.GetStatus())
			assert.Equal(t, 1, countInspectionNotices(booking.Seeker, "inspection_cancelled"))
		})
	}
}

func TestInspectionCompletesTwoHoursAfterItsEnd(t *testing.T) {
	server := testserver.New(t)
	booking := server.CreateBooking().AdvanceTo(model.InspectionConfirmed)

	server.RunInspectionJobAt(booking.Slot.EndsAt.Add(115 * time.Minute))
	require.Equal(t, model.InspectionConfirmed, booking.GetStatus())
	server.RunInspectionJobAt(booking.Slot.EndsAt.Add(120 * time.Minute))

	assert.Equal(t, model.InspectionCompleted, booking.GetStatus())
}

func TestInspectionRemindersReachBothPartiesOnceAtEachLeadTime(t *testing.T) {
	server := testserver.New(t)
	booking := server.CreateBooking().AdvanceTo(model.InspectionConfirmed)

	for _, step := range []struct{ hoursBefore, expectedCount int }{{25, 0}, {24, 1}, {23, 1}, {3, 1}, {2, 2}, {1, 2}} {
		server.RunInspectionJobAt(booking.Slot.StartsAt.Add(-time.Duration(step.hoursBefore) * time.Hour))

		assert.Equal(t, step.expectedCount, countInspectionNotices(booking.Seeker, "inspection_reminder"), step)
		assert.Equal(t, step.expectedCount, countInspectionNotices(booking.Host, "inspection_reminder"), step)
	}
}

func TestInspectionRemindersThatAreBothOverdueAreSentAsOne(t *testing.T) {
	server := testserver.New(t)
	booking := server.CreateBooking().AdvanceTo(model.InspectionConfirmed)

	server.RunInspectionJobAt(booking.Slot.StartsAt.Add(-time.Hour))
	server.RunInspectionJobAt(booking.Slot.StartsAt.Add(-time.Minute))

	assert.Equal(t, 1, countInspectionNotices(booking.Seeker, "inspection_reminder"))
}

func TestInspectionThatIsOnlyAcceptedRemindsTheSeekerToConfirm(t *testing.T) {
	server := testserver.New(t)
	booking := server.CreateBooking().AdvanceTo(model.InspectionAccepted)

	server.RunInspectionJobAt(booking.Slot.StartsAt.Add(-24 * time.Hour))

	assert.Equal(t, []string{"inspection_unconfirmed", "inspection_accepted"}, booking.Seeker.ListNotificationTypes())
}

func TestInspectionThatIsCancelledSendsNoReminder(t *testing.T) {
	server := testserver.New(t)
	booking := server.CreateBooking().AdvanceTo(model.InspectionCancelled)

	server.RunInspectionJobAt(booking.Slot.StartsAt.Add(-time.Hour))

	assert.Zero(t, countInspectionNotices(booking.Seeker, "inspection_reminder"))
}
