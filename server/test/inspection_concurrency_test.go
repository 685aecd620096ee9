package test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"verandah/server/api"
	"verandah/server/internal/model"
	"verandah/server/test/testserver"
)

const inspectionRaceCount = 8

// raceInspectionRequests sends the requests at once and returns their statuses in order.
func raceInspectionRequests(requests ...func() *testserver.Response) []int {
	statuses := make([]int, len(requests))
	var waitGroup sync.WaitGroup
	for index, sendRequest := range requests {
		waitGroup.Go(func() { statuses[index] = sendRequest().Status })
	}
	waitGroup.Wait()
	return statuses
}

func TestInspectionRequestsOfOneSeekerRaceToOneRequest(t *testing.T) {
	server := testserver.New(t)
	for range inspectionRaceCount {
		booking := server.CreateBooking()
		otherSlot := server.CreateSlot(booking.Listing, booking.Slot.EndsAt)

		actual := raceInspectionRequests(
			func() *testserver.Response { return booking.Seeker.RequestSlot(booking.Slot.ID) },
			func() *testserver.Response { return booking.Seeker.RequestSlot(otherSlot.ID) },
		)

		assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, actual)
	}
}

func TestInspectionAcceptancesOfOneSlotRaceToOneBooking(t *testing.T) {
	server := testserver.New(t)
	for range inspectionRaceCount {
		booking := server.CreateBooking().AdvanceTo(model.InspectionRequested)
		otherID := testserver.Decode[api.Inspection](server.CreateVerifiedStudent().RequestSlot(booking.Slot.ID)).ID

		actual := raceInspectionRequests(
			func() *testserver.Response { return booking.Host.ChangeInspection(booking.ID, "accept") },
			func() *testserver.Response { return booking.Host.ChangeInspection(otherID, "accept") },
		)

		assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, actual)
		assert.Equal(t, 1, server.CountRows("inspections", "slot_id = ? AND status = 'declined'", booking.Slot.ID))
	}
}

func TestInspectionRequestThatRacesAnAcceptanceIsNotLeftWaiting(t *testing.T) {
	server := testserver.New(t)
	for range inspectionRaceCount {
		booking := server.CreateBooking().AdvanceTo(model.InspectionRequested)
		otherSeeker := server.CreateVerifiedStudent()

		raceInspectionRequests(
			func() *testserver.Response { return booking.Host.ChangeInspection(booking.ID, "accept") },
			func() *testserver.Response { return otherSeeker.RequestSlot(booking.Slot.ID) },
		)

		assert.Zero(t, server.CountRows("inspections", "status = 'requested'"))
	}
}

func TestInspectionConfirmationThatRacesACancellationEndsCancelled(t *testing.T) {
	server := testserver.New(t)
	for range inspectionRaceCount {
		booking := server.CreateBooking().AdvanceTo(model.InspectionAccepted)

		actual := raceInspectionRequests(
			func() *testserver.Response { return booking.Seeker.ChangeInspection(booking.ID, "confirm") },
			func() *testserver.Response { return booking.Host.ChangeInspection(booking.ID, "cancel") },
		)

		assert.Contains(t, []int{http.StatusOK, http.StatusConflict}, actual[0])
		assert.Equal(t, model.InspectionCancelled, booking.GetStatus())
		assert.Nil(t, booking.Seeker.GetListing(booking.Listing.ID).Address)
	}
}

func TestInspectionRequestThatRacesABlockIsNotLeftActive(t *testing.T) {
	server := testserver.New(t)
	for range inspectionRaceCount {
		booking := server.CreateBooking()

		raceInspectionRequests(
			func() *testserver.Response { return booking.Seeker.RequestSlot(booking.Slot.ID) },
			func() *testserver.Response {
				return booking.Host.Put("/blocks/"+booking.Seeker.ID.String(), nil).RequireSuccess()
			},
		)

		assert.Zero(t, server.CountRows("inspections", "status = 'requested'"))
	}
}

func TestInspectionConfirmationThatRacesAnAddressChangeRevealsTheFinalAddress(t *testing.T) {
	server := testserver.New(t)
	for range inspectionRaceCount {
		booking := server.CreateBooking().AdvanceTo(model.InspectionAccepted)
		content := booking.Host.NewListingContent()
		content["addressLine"] = "9 Currawong Street"
		var confirmation *testserver.Response

		raceInspectionRequests(
			func() *testserver.Response {
				return booking.Host.Put(testserver.GetHostListingPath(booking.Listing.ID), content)
			},
			func() *testserver.Response {
				confirmation = booking.Seeker.ChangeInspection(booking.ID, "confirm")
				return confirmation
			},
		)

		assert.Equal(t, booking.Seeker.GetListing(booking.Listing.ID).Address, testserver.Decode[api.Inspection](confirmation).Address)
	}
}
