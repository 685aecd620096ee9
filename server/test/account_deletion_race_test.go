package test

import (
	"sync"
	"testing"

	"gorm.io/gorm"

	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
	"verandah/server/test/testserver"
)

// waitForLockWait returns when statementCount statements on the test's database are waiting for locks.
func waitForLockWait(server *testserver.Server, statementCount int) {
	server.WaitUntil(func() bool {
		return server.CountRows("pg_stat_activity", "datname = current_database() AND wait_event_type = 'Lock'") >= statementCount
	})
}

func TestBlockDuringTheHostsAccountDeletionDoesNotDeadlock(t *testing.T) {
	server := testserver.New(t)
	booking := server.CreateBooking().AdvanceTo(model.InspectionConfirmed)
	var deletion, block *testserver.Response
	var requests sync.WaitGroup

	// Holding the listing's lock starts both requests before either can finish.
	server.Transact(func(tx *gorm.DB) error {
		err := tx.Exec("SELECT FROM listings FOR UPDATE").Error
		requests.Go(func() { deletion = booking.Host.Delete("/me") })
		waitForLockWait(server, 1)
		requests.Go(func() { block = booking.Seeker.Put("/blocks/"+booking.Host.ID.String(), nil) })
		waitForLockWait(server, 2)
		return err
	})
	requests.Wait()

	deletion.RequireSuccess()
	block.AssertProblem(apperror.NotFound)
}

func TestViewOfAListingThatIsBeingDeletedIsNotFound(t *testing.T) {
	server := testserver.New(t)
	listing, viewer := server.CreateLiveListing(server.CreateVerifiedHost()), server.CreateVerifiedStudent()
	var view *testserver.Response
	var requests sync.WaitGroup

	server.Transact(func(tx *gorm.DB) error {
		err := tx.Delete(&model.User{ID: listing.HostID}).Error
		requests.Go(func() { view = viewer.Get("/listings/" + listing.ID.String()) })
		waitForLockWait(server, 1)
		return err
	})
	requests.Wait()

	view.AssertProblem(apperror.NotFound)
}
