package test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"gorm.io/gorm"

	"verandah/server/api"
	"verandah/server/internal/model"
	"verandah/server/test/testserver"
)

// inspectionEndingChanges are the changes outside an inspection that cancel it.
var inspectionEndingChanges = map[string]func(*testserver.Booking){
	"listing filled": func(booking *testserver.Booking) {
		booking.Host.Post(testserver.GetHostListingPath(booking.Listing.ID)+"/fill", nil).RequireSuccess()
	},
	"listing removed": func(booking *testserver.Booking) {
		booking.Host.Delete(testserver.GetHostListingPath(booking.Listing.ID)).RequireSuccess()
	},
	"seeker blocked": func(booking *testserver.Booking) {
		booking.Host.Put("/blocks/"+booking.Seeker.ID.String(), nil).RequireSuccess()
	},
	"host suspended": func(booking *testserver.Booking) {
		server := booking.Host.Server
		server.Transact(func(tx *gorm.DB) error { return server.App.Accounts.SuspendUser(tx, booking.Host.ID) })
	},
}

func TestInspectionIsCancelledWithANotificationByOtherChanges(t *testing.T) {
	for name, applyChange := range inspectionEndingChanges {
		t.Run(name, func(t *testing.T) {
			booking := testserver.New(t).CreateBooking().AdvanceTo(model.InspectionConfirmed)

			applyChange(booking)

			assert.Equal(t, model.InspectionCancelled, booking.GetStatus())
			assert.Contains(t, booking.Seeker.ListNotificationTypes(), "inspection_cancelled")
		})
	}
}

func TestInspectionThatHasStartedIsNotCancelledByOtherChanges(t *testing.T) {
	for name, applyChange := range inspectionEndingChanges {
		t.Run(name, func(t *testing.T) {
			server := testserver.New(t)
			booking := server.CreateBooking().AdvanceTo(model.InspectionConfirmed)
			server.Clock.Set(booking.Slot.StartsAt)

			applyChange(booking)

			assert.Equal(t, model.InspectionConfirmed, booking.GetStatus())
		})
	}
}

func TestInspectionIsCancelledWithItsSlot(t *testing.T) {
	booking := testserver.New(t).CreateBooking().AdvanceTo(model.InspectionConfirmed)

	booking.Host.Delete("/host/slots/" + booking.Slot.ID.String()).RequireSuccess()

	assert.Equal(t, model.InspectionCancelled, booking.GetStatus())
	assert.Contains(t, booking.Seeker.ListNotificationTypes(), "inspection_cancelled")
}

func TestInspectionHostIsNotifiedOfTheSeekersAccountDeletion(t *testing.T) {
	booking := testserver.New(t).CreateBooking().AdvanceTo(model.InspectionConfirmed)

	booking.Seeker.Delete("/me").RequireSuccess()

	assert.Contains(t, booking.Host.ListNotificationTypes(), "inspection_cancelled")
}

func TestInspectionAcrossABlockIsHiddenFromBothParties(t *testing.T) {
	server := testserver.New(t)
	booking := server.CreateBooking().AdvanceTo(model.InspectionCompleted)

	server.CreateBlock(booking.Seeker, booking.Host)

	assert.Empty(t, booking.Seeker.ListInspections(api.InspectionPeriodPast))
	assert.Empty(t, booking.Host.ListInspections(api.InspectionPeriodPast))
}
