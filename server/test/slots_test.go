package test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"verandah/server/api"
	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
	"verandah/server/test/testserver"
)

func TestSlotsAreAddedSeveralAtOnce(t *testing.T) {
	booking := testserver.New(t).CreateBooking()

	booking.Host.CreateSlots(booking.Listing.ID, "2027-02-01", "10:20", "10:00").RequireSuccess()

	assert.Len(t, booking.Seeker.ListOpenSlots(booking.Listing.ID), 3)
}

func TestSlotTimeIsLocalToTheListing(t *testing.T) {
	for _, testCase := range []struct {
		suburb              string
		state               model.State
		date, expectedStart string
	}{
		{"Kingsford", model.StateNSW, "2027-04-03", "2027-04-02T23:00:00Z"},
		{"Kingsford", model.StateNSW, "2027-04-04", "2027-04-04T00:00:00Z"},
		{"Carlton", model.StateVIC, "2027-04-03", "2027-04-02T23:00:00Z"},
		{"Carlton", model.StateVIC, "2027-04-04", "2027-04-04T00:00:00Z"},
		{"Toowong", model.StateQLD, "2027-04-03", "2027-04-03T00:00:00Z"},
		{"Toowong", model.StateQLD, "2027-04-04", "2027-04-04T00:00:00Z"},
		{"Norwood", model.StateSA, "2027-04-03", "2027-04-02T23:30:00Z"},
		{"Norwood", model.StateSA, "2027-04-04", "2027-04-04T00:30:00Z"},
		{"Nedlands", model.StateWA, "2027-04-03", "2027-04-03T02:00:00Z"},
		{"Nedlands", model.StateWA, "2027-04-04", "2027-04-04T02:00:00Z"},
	} {
		t.Run(string(testCase.state)+" "+testCase.date, func(t *testing.T) {
			server := testserver.New(t)
			host := server.CreateVerifiedHost()
			listing := server.CreateLiveListing(host, testserver.InSuburb(server.GetSuburb(testCase.suburb, testCase.state)))

			actual := testserver.Decode[api.SlotSchedule](host.CreateSlots(listing.ID, testCase.date, "10:00"))

			assert.Equal(t, testCase.expectedStart, actual.Slots[0].StartsAt.Format(time.RFC3339))
		})
	}
}

func TestSlotTimeThatDaylightSavingSkipsIsRefused(t *testing.T) {
	server := testserver.New(t)
	server.Clock.Set(time.Date(2027, time.September, 20, 0, 0, 0, 0, time.UTC))
	booking := server.CreateBooking()

	actual := booking.Host.CreateSlots(booking.Listing.ID, "2027-10-03", "02:30").AssertProblem(apperror.SlotTimeSkipped)

	assert.Equal(t, "02:30", actual.Parameters["time"])
}

func TestSlotInThePastIsRefused(t *testing.T) {
	booking := testserver.New(t).CreateBooking()

	booking.Host.CreateSlots(booking.Listing.ID, "2027-01-11", "10:59").AssertProblem(apperror.SlotInPast)
}

func TestSlotBeyondNinetyDaysIsRefused(t *testing.T) {
	booking := testserver.New(t).CreateBooking()

	booking.Host.CreateSlots(booking.Listing.ID, "2027-04-12", "10:00").AssertProblem(apperror.SlotTooFarAhead)
}

func TestSlotOverlapRefusesTheWholeRequest(t *testing.T) {
	booking := testserver.New(t).CreateBooking()

	booking.Host.CreateSlots(booking.Listing.ID, "2027-02-01", "09:00", "10:00", "10:10").AssertProblem(apperror.SlotOverlap)

	assert.Len(t, booking.Seeker.ListOpenSlots(booking.Listing.ID), 1)
}

func TestSlotCountIsLimited(t *testing.T) {
	booking := testserver.New(t).CreateBooking()
	var times []string
	for minute := 0; minute < 24*60; minute += 20 {
		times = append(times, fmt.Sprintf("%02d:%02d", minute/60, minute%60))
	}
	booking.Host.CreateSlots(booking.Listing.ID, "2027-02-01", times...).RequireSuccess()

	booking.Host.CreateSlots(booking.Listing.ID, "2027-02-02", times...).AssertProblem(apperror.SlotLimitReached)
}

func TestSlotCreationRetryAddsNothing(t *testing.T) {
	server := testserver.New(t)
	booking := server.CreateBooking()
	path, body := testserver.GetHostListingPath(booking.Listing.ID)+"/slots", testserver.NewSlotCreation("2027-02-01", "10:00")
	booking.Host.Post(path, body).RequireSuccess()

	actual := testserver.Decode[api.SlotSchedule](booking.Host.Post(path, body))

	assert.Len(t, actual.Slots, 2)
}

func TestSlotsOfADraftAreRefused(t *testing.T) {
	host := testserver.New(t).CreateVerifiedHost()

	host.CreateSlots(host.SaveDraft(testserver.Object{}), "2027-02-01", "10:00").AssertProblem(apperror.ListingStatusConflict)
}

func TestSlotsAreManagedOnlyByTheirHost(t *testing.T) {
	server := testserver.New(t)
	booking := server.CreateBooking()

	booking.Seeker.CreateSlots(booking.Listing.ID, "2027-02-01", "10:00").AssertProblem(apperror.ListingNotFound)
	booking.Seeker.Get(testserver.GetHostListingPath(booking.Listing.ID) + "/slots").AssertProblem(apperror.ListingNotFound)
	booking.Seeker.Delete("/host/slots/" + booking.Slot.ID.String()).AssertProblem(apperror.NotFound)
}

func TestSlotScheduleShowsTheSeekersOfRequests(t *testing.T) {
	server := testserver.New(t)
	booking := server.CreateBooking().AdvanceTo(model.InspectionRequested)

	actual := testserver.Decode[api.SlotSchedule](booking.Host.Get(testserver.GetHostListingPath(booking.Listing.ID) + "/slots"))

	require.Len(t, actual.Inspections, 1)
	assert.Equal(t, booking.Seeker.DisplayName, actual.Inspections[0].Seeker.DisplayName)
}

func TestSlotThatIsBookedIsNotOffered(t *testing.T) {
	server := testserver.New(t)
	booking := server.CreateBooking().AdvanceTo(model.InspectionAccepted)

	assert.Empty(t, server.CreateVerifiedStudent().ListOpenSlots(booking.Listing.ID))
}

func TestSlotIsOfferedAgainAfterACancellation(t *testing.T) {
	booking := testserver.New(t).CreateBooking().AdvanceTo(model.InspectionCancelled)

	assert.Len(t, booking.Seeker.ListOpenSlots(booking.Listing.ID), 1)
}

func TestSlotRemovalFreesItsTime(t *testing.T) {
	booking := testserver.New(t).CreateBooking()

	booking.Host.Delete("/host/slots/" + booking.Slot.ID.String()).RequireSuccess()

	assert.Empty(t, booking.Seeker.ListOpenSlots(booking.Listing.ID))
	booking.Host.CreateSlots(booking.Listing.ID, "2027-01-14", "11:00").RequireSuccess()
}

func TestSlotThatHasStartedCannotBeRemoved(t *testing.T) {
	server := testserver.New(t)
	booking := server.CreateBooking().AdvanceTo(model.InspectionConfirmed)
	server.Clock.Set(booking.Slot.StartsAt)

	booking.Host.Delete("/host/slots/" + booking.Slot.ID.String()).AssertProblem(apperror.InspectionStarted)
}
