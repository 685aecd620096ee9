package test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"verandah/server/api"
	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
	"verandah/server/test/testserver"
)

func TestInspectionRequestNotifiesTheHostInTheListingsZone(t *testing.T) {
	booking := testserver.New(t).CreateBooking().AdvanceTo(model.InspectionRequested)

	actual := booking.Host.ListNotifications()

	require.Len(t, actual, 1)
	assert.Equal(t, "Kingsford · Thu 14 Jan, 11:00 am (Sydney time)", actual[0].Body)
}

func TestInspectionRequestNeedsAVerifiedID(t *testing.T) {
	server := testserver.New(t)
	booking := server.CreateBooking()

	server.CreateUnverifiedStudent().RequestSlot(booking.Slot.ID).AssertProblem(apperror.VerificationRequired)
}

func TestInspectionRequestNeedsALiveListing(t *testing.T) {
	server := testserver.New(t)
	booking := server.CreateBooking(testserver.WithStatus(model.ListingPaused))

	booking.Seeker.RequestSlot(booking.Slot.ID).AssertProblem(apperror.SlotUnavailable)
}

func TestInspectionRequestAcrossABlockIsRefused(t *testing.T) {
	server := testserver.New(t)
	booking := server.CreateBooking()
	server.CreateBlock(booking.Host, booking.Seeker)

	booking.Seeker.RequestSlot(booking.Slot.ID).AssertProblem(apperror.ListingNotFound)
}

func TestInspectionRequestForAnOwnListingIsRefused(t *testing.T) {
	booking := testserver.New(t).CreateBooking()

	booking.Host.RequestSlot(booking.Slot.ID).AssertProblem(apperror.InspectionOwnListing)
}

func TestInspectionRequestForAStartedSlotIsRefused(t *testing.T) {
	server := testserver.New(t)
	booking := server.CreateBooking()
	server.Clock.Set(booking.Slot.StartsAt)

	booking.Seeker.RequestSlot(booking.Slot.ID).AssertProblem(apperror.SlotUnavailable)
}

func TestInspectionRequestForABookedSlotIsRefused(t *testing.T) {
	server := testserver.New(t)
	booking := server.CreateBooking().AdvanceTo(model.InspectionAccepted)

	server.CreateVerifiedStudent().RequestSlot(booking.Slot.ID).AssertProblem(apperror.SlotUnavailable)
}

func TestInspectionRequestIsLimitedToOneActivePerListing(t *testing.T) {
	server := testserver.New(t)
	booking := server.CreateBooking().AdvanceTo(model.InspectionRequested)
	otherSlot := server.CreateSlot(booking.Listing, booking.Slot.EndsAt)

	booking.Seeker.RequestSlot(otherSlot.ID).AssertProblem(apperror.InspectionAlreadyRequested)
}

func TestInspectionRequestIsAllowedAgainAfterADecline(t *testing.T) {
	server := testserver.New(t)
	booking := server.CreateBooking().AdvanceTo(model.InspectionDeclined)

	actual := testserver.Decode[api.Inspection](booking.Seeker.RequestSlot(booking.Slot.ID))

	assert.Equal(t, api.InspectionStatusRequested, actual.Status)
}

func TestInspectionRequestRetryNotifiesOnce(t *testing.T) {
	booking := testserver.New(t).CreateBooking().AdvanceTo(model.InspectionRequested)

	booking.AdvanceTo(model.InspectionRequested)

	assert.Equal(t, []string{"inspection_requested"}, booking.Host.ListNotificationTypes())
}

func TestInspectionRequestWithAnotherUsersIDIsRefused(t *testing.T) {
	server := testserver.New(t)
	booking := server.CreateBooking().AdvanceTo(model.InspectionRequested)

	actual := server.CreateVerifiedStudent().Post("/inspections", testserver.Object{"id": booking.ID, "slotId": booking.Slot.ID})

	actual.AssertProblem(apperror.Conflict)
}

func TestInspectionRequestsAreRateLimited(t *testing.T) {
	server := testserver.New(t)
	booking := server.CreateBooking()
	for range server.Dependencies.Limits.InspectionsPerDay {
		request := testserver.Decode[api.Inspection](booking.Seeker.RequestSlot(booking.Slot.ID))
		booking.Seeker.ChangeInspection(request.ID, "cancel").RequireSuccess()
	}

	booking.Seeker.RequestSlot(booking.Slot.ID).AssertProblem(apperror.RateLimited)
}
