package test

import (
	"cmp"
	"context"
	"log/slog"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"verandah/server/api"
	"verandah/server/dev/localdb"
	"verandah/server/internal/apperror"
	"verandah/server/internal/chat"
	"verandah/server/internal/clock"
	"verandah/server/internal/database"
	"verandah/server/internal/event"
	"verandah/server/internal/job"
	"verandah/server/migrations"
	"verandah/server/test/testserver"
)

const isWaitingForLock = "datname = current_database() AND wait_event_type = 'Lock'"

// sendWhileThreadIsLocked sends one message through each socket, and calls whileBlocked once every insert waits for a lock.
func sendWhileThreadIsLocked(thread testserver.ListingThread, whileBlocked func(), sockets ...*testserver.Socket) []api.MessageSendAck {
	server := thread.Host.Server
	acks := make([]api.MessageSendAck, len(sockets))
	var waitGroup sync.WaitGroup
	server.Transact(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT FROM threads WHERE id = ? FOR UPDATE", thread.ID).Error; err != nil {
			return err
		}
		for index, socket := range sockets {
			waitGroup.Go(func() { acks[index] = socket.TrySendText(thread.ID, "Hello") })
		}
		server.WaitUntil(func() bool { return server.CountRows("pg_stat_activity", isWaitingForLock) == len(sockets) })
		whileBlocked()
		return nil
	})
	waitGroup.Wait()
	return acks
}

func TestChatRateLimitHoldsForSimultaneousSendsOnTwoInstances(t *testing.T) {
	server := testserver.New(t, withChatMessageLimit(1))
	thread := server.CreateListingThread()

	acks := sendWhileThreadIsLocked(thread, func() {},
		thread.Seeker.ConnectSocket(), thread.Seeker.UseServer(server.StartSecondInstance()).ConnectSocket())

	require.Len(t, thread.Host.ListMessages(thread.ID), 1)
	server.AssertSocketError(apperror.RateLimited, cmp.Or(acks[0].Error, acks[1].Error))
}

func TestRecipientRefetchesAfterInsertWithUnknownOutcome(t *testing.T) {
	server := testserver.New(t)
	thread := server.CreateListingThread()
	hostSocket := thread.Host.ConnectSocket()

	acks := sendWhileThreadIsLocked(thread, func() {
		require.NoError(t, server.DB.Exec("SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity WHERE "+isWaitingForLock).Error)
	}, thread.Seeker.ConnectSocket())

	server.AssertSocketError(apperror.ServiceUnavailable, acks[0].Error)
	assert.Contains(t, testserver.ListEvents[api.ResourceChangedEvent](hostSocket, "resource:changed"), api.ResourceChangedEvent{Resource: chat.MessagesResource})
}

func TestSignOutRevokesTheTokenOnAnotherInstance(t *testing.T) {
	server := testserver.New(t)
	student := server.CreateVerifiedStudent()
	remoteStudent := student.UseServer(server.StartSecondInstance())
	remoteStudent.Get("/me").RequireSuccess()

	student.Post("/auth/sign-out", nil).RequireSuccess()

	remoteStudent.Get("/me").AssertProblem(apperror.Unauthenticated)
}

func TestResourceChangeReachesSocketOnAnotherInstance(t *testing.T) {
	server := testserver.New(t)
	student := server.CreateVerifiedStudent()
	socket := student.UseServer(server.StartSecondInstance()).ConnectSocket()
	expected := api.ResourceChangedEvent{Resource: "inspections"}

	require.NoError(t, event.PublishChange(server.DB, expected.Resource, student.ID))

	assert.Contains(t, testserver.ListEvents[api.ResourceChangedEvent](socket, "resource:changed"), expected)
}

// openTemporaryDatabase returns a migrated database that no server uses, and its URL.
func openTemporaryDatabase(t *testing.T) (*gorm.DB, string) {
	t.Parallel()
	testDatabase, err := localdb.CreateTemporary(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, testDatabase.Drop(context.Background())) })
	db, err := database.Open(testDatabase.URL, 8, clock.System{})
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db, testDatabase.URL
}

func TestScheduledJobRunsOnceWithTwoInstances(t *testing.T) {
	db, databaseURL := openTemporaryDatabase(t)
	pool, err := db.DB()
	require.NoError(t, err)
	var runCount atomic.Int32
	for range 2 {
		queue, err := job.NewQueue(t.Context(), pool, databaseURL, slog.New(slog.DiscardHandler))
		require.NoError(t, err)
		// Both instances compute the same times, because the schedule rounds to whole seconds.
		queue.Registry.Schedule("count_runs", "@every 1s", func(context.Context) error {
			runCount.Add(1)
			return nil
		})
		queue.EnableSchedules()
		require.NoError(t, queue.Start(context.Background()))
		t.Cleanup(func() { require.NoError(t, queue.Stop(context.Background())) })
	}

	require.Eventually(t, func() bool { return runCount.Load() >= 4 }, time.Minute, 10*time.Millisecond)

	var dueTimes []time.Time
	require.NoError(t, db.Table("river_job").Order("scheduled_at").Pluck("scheduled_at", &dueTimes).Error)
	assert.Equal(t, slices.CompactFunc(slices.Clone(dueTimes), time.Time.Equal), dueTimes)
}

func TestInstancesCanMigrateAnEmptyDatabaseTogether(t *testing.T) {
	db, _ := openTemporaryDatabase(t)
	require.NoError(t, db.Exec("DROP SCHEMA public CASCADE; CREATE SCHEMA public").Error)
	pool, err := db.DB()
	require.NoError(t, err)

	var waitGroup sync.WaitGroup
	for range 3 {
		waitGroup.Go(func() { assert.NoError(t, migrations.Apply(t.Context(), pool)) })
	}
	waitGroup.Wait()

	var versions []int
	require.NoError(t, db.Table("goose_db_version").Where("version_id > 0").Order("version_id").Pluck("version_id", &versions).Error)
	require.NotEmpty(t, versions)
	assert.Equal(t, slices.Compact(slices.Clone(versions)), versions)
}
