package test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"verandah/server/api"
	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
	"verandah/server/test/testserver"
)

func TestInspectionActionFromAnotherStatusIsAConflict(t *testing.T) {
	refusedActionsByStatus := map[model.InspectionStatus][]string{
		model.InspectionRequested: {"confirm"},
		model.InspectionAccepted:  {"accept", "decline"},
		model.InspectionConfirmed: {"accept", "decline", "confirm"},
		model.InspectionDeclined:  {"accept", "decline", "confirm", "cancel"},
		model.InspectionCancelled: {"accept", "decline", "confirm", "cancel"},
	}
	for status, actions := range refusedActionsByStatus {
		t.Run(string(status), func(t *testing.T) {
			booking := testserver.New(t).CreateBooking().AdvanceTo(status)
			for _, action := range actions {
				caller := booking.Host
				if action == "confirm" {
					caller = booking.Seeker
				}
				caller.ChangeInspection(booking.ID, action).AssertProblem(apperror.InspectionStatusConflict)
			}
		})
	}
}

func TestInspectionCannotBeAcceptedByItsSeeker(t *testing.T) {
	booking := testserver.New(t).CreateBooking().AdvanceTo(model.InspectionRequested)

	booking.Seeker.ChangeInspection(booking.ID, "accept").AssertProblem(apperror.Forbidden)
}

func TestInspectionCannotBeConfirmedByItsHost(t *testing.T) {
	booking := testserver.New(t).CreateBooking().AdvanceTo(model.InspectionAccepted)

	booking.Host.ChangeInspection(booking.ID, "confirm").AssertProblem(apperror.Forbidden)
}

func TestInspectionIsHiddenFromOtherUsers(t *testing.T) {
	server := testserver.New(t)
	booking := server.CreateBooking().AdvanceTo(model.InspectionConfirmed)
	otherUser := server.CreateVerifiedStudent()

	otherUser.ChangeInspection(booking.ID, "cancel").AssertProblem(apperror.NotFound)
	assert.Empty(t, otherUser.ListInspections(api.InspectionPeriodUpcoming))
}

func TestInspectionAcceptanceDeclinesTheSlotsOtherRequests(t *testing.T) {
	server := testserver.New(t)
	booking := server.CreateBooking()
	otherSeeker := server.CreateVerifiedStudent()
	otherSeeker.RequestSlot(booking.Slot.ID).RequireSuccess()

	booking.AdvanceTo(model.InspectionAccepted)

	assert.Equal(t, new(api.InspectionReasonSlotTaken), otherSeeker.ListInspections(api.InspectionPeriodPast)[0].Reason)
	assert.Equal(t, []string{"inspection_declined"}, otherSeeker.ListNotificationTypes())
}

func TestInspectionChangesNotifyTheOtherParty(t *testing.T) {
	booking := testserver.New(t).CreateBooking().AdvanceTo(model.InspectionCancelled)

	assert.Equal(t, []string{"inspection_confirmed", "inspection_requested"}, booking.Host.ListNotificationTypes())
	assert.Equal(t, []string{"inspection_cancelled", "inspection_accepted"}, booking.Seeker.ListNotificationTypes())
}

func TestInspectionCancellationTellsTheSeekersAppToRefetchTheListing(t *testing.T) {
	server := testserver.New(t)
	booking := server.CreateBooking().AdvanceTo(model.InspectionConfirmed)
	socket := booking.Seeker.ConnectSocket()

	booking.Host.ChangeInspection(booking.ID, "cancel").RequireSuccess()

	actual := testserver.ListEvents[api.ResourceChangedEvent](socket, "resource:changed")
	assert.Subset(t, actual, []api.ResourceChangedEvent{{Resource: "inspections"}, {Resource: "listings"}})
}

func TestInspectionCannotBeCancelledAfterItsStart(t *testing.T) {
	server := testserver.New(t)
	booking := server.CreateBooking().AdvanceTo(model.InspectionConfirmed)
	server.Clock.Set(booking.Slot.StartsAt)

	booking.Seeker.ChangeInspection(booking.ID, "cancel").AssertProblem(apperror.InspectionStarted)
}

func TestInspectionCannotBeConfirmedAfterItsStart(t *testing.T) {
	server := testserver.New(t)
	booking := server.CreateBooking().AdvanceTo(model.InspectionAccepted)
	server.Clock.Set(booking.Slot.StartsAt)

	booking.Seeker.ChangeInspection(booking.ID, "confirm").AssertProblem(apperror.InspectionStarted)
}

func TestInspectionListPagesBothRolesByStartTime(t *testing.T) {
	server := testserver.New(t)
	booking := server.CreateBooking().AdvanceTo(model.InspectionRequested)
	subletListing := server.CreateLiveListing(booking.Seeker)
	earlierSlot := server.CreateSlot(subletListing, booking.Slot.StartsAt.Add(-time.Hour))
	server.CreateVerifiedStudent().RequestSlot(earlierSlot.ID).RequireSuccess()

	firstPage := testserver.Decode[api.InspectionPage](booking.Seeker.Get("/inspections?limit=1"))
	secondPage := testserver.Decode[api.InspectionPage](booking.Seeker.Get("/inspections?limit=1&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, earlierSlot.ID, firstPage.Items[0].SlotID)
	assert.Equal(t, booking.Slot.ID, secondPage.Items[0].SlotID)
}

func TestInspectionConfirmationTurnsAScamFlagIntoAReminder(t *testing.T) {
	server := testserver.New(t)
	booking := server.CreateBooking().AdvanceTo(model.InspectionAccepted)
	thread := testserver.ListingThread{ID: booking.Seeker.OpenListingThread(booking.Listing).ID, Host: booking.Host, Seeker: booking.Seeker}
	require.NotEmpty(t, deliverChatText(thread, chatBondRequest).ScamFlags)

	booking.Seeker.ChangeInspection(booking.ID, "confirm").RequireSuccess()

	actual := deliverChatText(thread, chatBondRequest)
	assert.Empty(t, actual.ScamFlags)
	assert.True(t, actual.HasPaymentReminder)
}

func TestInspectionCancellationRestoresTheScamFlag(t *testing.T) {
	server := testserver.New(t)
	booking := server.CreateBooking().AdvanceTo(model.InspectionCancelled)
	thread := testserver.ListingThread{ID: booking.Seeker.OpenListingThread(booking.Listing).ID, Host: booking.Host, Seeker: booking.Seeker}

	assert.NotEmpty(t, deliverChatText(thread, chatBondRequest).ScamFlags)
}
