package test

import (
	"sync"
	"testing"

	"gorm.io/gorm"

	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
	"verandah/server/test/testserver"
)

// waitForLockWaits returns when statementCount statements on the test's database are waiting for locks.
func waitForLockWaits(server *testserver.Server, statementCount int) {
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
		waitForLockWaits(server, 1)
		requests.Go(func() { block = booking.Seeker.Put("/blocks/"+booking.Host.ID.String(), nil) })
		waitForLockWaits(server, 2)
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
		waitForLockWaits(server, 1)
		return err
	})
	requests.Wait()

	view.AssertProblem(apperror.NotFound)
}

// raceAccountDeletion stops user's deletion where it deletes their photos, and starts sendRequest at that point.
func raceAccountDeletion(user *testserver.Client, sendRequest func() *testserver.Response) (deletion, response *testserver.Response) {
	server := user.Server
	var requests sync.WaitGroup
	server.Transact(func(tx *gorm.DB) error {
		err := tx.Exec("SELECT FROM media WHERE owner_id = ? FOR KEY SHARE", user.ID).Error
		requests.Go(func() { deletion = user.Delete("/me") })
		waitForLockWaits(server, 1)
		requests.Go(func() { response = sendRequest() })
		waitForLockWaits(server, 2)
		return err
	})
	requests.Wait()
	return deletion, response
}

func TestReportDuringTheHostsAccountDeletionDoesNotDeadlock(t *testing.T) {
	server := testserver.New(t)
	host, reporter := server.CreateVerifiedHost(), server.CreateVerifiedStudent()
	listing := server.CreateLiveListing(host)

	deletion, report := raceAccountDeletion(host, func() *testserver.Response { return reporter.PostReport(model.ReportTargetListing, listing.ID) })

	deletion.RequireSuccess()
	report.AssertProblem(apperror.ReportTargetNotFound)
}

func TestSuspensionDuringTheHostsAccountDeletionDoesNotDeadlock(t *testing.T) {
	server := testserver.New(t)
	host, moderator := server.CreateVerifiedHost(), server.CreateModerator()
	server.CreateVerifiedStudent().CreateReport(model.ReportTargetListing, server.CreateLiveListing(host).ID)
	evidence := moderator.GetOldestEvidence()

	deletion, decision := raceAccountDeletion(host, func() *testserver.Response {
		return moderator.PostDecision(evidence, model.ActionSuspendUser, model.ReasonScam)
	})

	deletion.RequireSuccess()
	decision.AssertProblem(apperror.NotFound)
}
