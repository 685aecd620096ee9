// Package testserver runs the real server on its own PostgreSQL database for one test, and builds fixtures.
package testserver

import (
	"context"
	"log/slog"
	"net"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gocloud.dev/blob/memblob"
	"gorm.io/gorm"

	"verandah/server/dev/fake"
	"verandah/server/internal/app"
	"verandah/server/internal/commute"
	"verandah/server/internal/database"
	"verandah/server/internal/job"
	"verandah/server/internal/ratelimit"
	"verandah/server/test/translator"
)

const (
	connectionCount = 8
	waitTimeout     = 60 * time.Second
)

var loadRouter = sync.OnceValues(func() (*commute.Router, error) {
	return commute.NewRouter("", slog.New(slog.DiscardHandler))
})

// Server is a running instance with its fakes. Scheduled jobs run only through RunScheduledJob.
type Server struct {
	T            *testing.T
	URL          string
	App          *app.App
	Dependencies app.Dependencies
	DB           *gorm.DB
	Clock        *Clock
	SMS          *fake.SMSSender
	Mail         *fake.MailSender
	Push         *fake.PushSender
	Logs         *LogBuffer
}

// Option replaces a dependency before the server starts.
type Option func(*app.Dependencies)

// New starts a server and marks the test as parallel.
func New(t *testing.T, options ...Option) *Server {
	t.Helper()
	databases.registerTest(t)
	t.Parallel()

	databaseURL := databases.acquireDatabase(t)
	router, err := loadRouter()
	require.NoError(t, err)

	discardLogger := slog.New(slog.DiscardHandler)
	server := &Server{
		T:     t,
		Clock: newClock(),
		SMS:   fake.NewSMSSender(discardLogger),
		Mail:  fake.NewMailSender(discardLogger),
		Push:  fake.NewPushSender(discardLogger),
		Logs:  &LogBuffer{},
	}
	t.Cleanup(func() {
		if t.Failed() {
			t.Log(server.Logs.String())
		}
	})
	server.Dependencies = app.Dependencies{
		DatabaseURL: databaseURL,
		Bucket:      memblob.OpenBucket(nil),
		Clock:       server.Clock,
		Logger:      slog.New(slog.NewTextHandler(server.Logs, nil)),
		Secret:      []byte("secret for tests, at least 32 bytes long"),
		Limits:      ratelimit.GetDefaultLimits(),
		SMSSender:   server.SMS,
		MailSender:  server.Mail,
		PushSender:  server.Push,
		Translator:  translator.Prefixing{},
		Router:      router,
	}
	for _, option := range options {
		option(&server.Dependencies)
	}
	server.start()
	return server
}

// StartSecondInstance starts another instance on the same database, bucket, clock and fakes.
func (s *Server) StartSecondInstance() *Server {
	second := *s
	second.start()
	return &second
}

func (s *Server) start() {
	var err error
	s.DB, err = database.Open(s.Dependencies.DatabaseURL, connectionCount, s.Clock)
	require.NoError(s.T, err)
	s.Dependencies.DB = s.DB
	s.App, err = app.New(s.T.Context(), s.Dependencies)
	require.NoError(s.T, err)

	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(s.T, err)
	s.URL = "http://" + listener.Addr().String()
	ctx, cancel := context.WithCancel(context.Background())
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- s.App.Serve(ctx, listener) }()
	s.T.Cleanup(func() {
		// Shutdown waits 5 s for a connection that was dialled and never used.
		httpClient.CloseIdleConnections()
		cancel()
		require.NoError(s.T, <-serveErrors)
		require.NoError(s.T, database.Close(s.DB))
	})
}

// WaitForJobs returns when no job is due or running.
func (s *Server) WaitForJobs() {
	s.T.Helper()
	s.WaitUntil(func() bool {
		return s.CountRows("river_job", "state = 'running' OR (state = 'available' AND scheduled_at <= now())") == 0
	})
}

// RunScheduledJob runs the job that Registry.Schedule registered under name, and the jobs that it enqueues.
func (s *Server) RunScheduledJob(name string) {
	s.T.Helper()
	require.NoError(s.T, s.App.Jobs.Enqueue(s.DB, job.ScheduledArgs{Name: name}))
	s.WaitForJobs()
	require.Zero(s.T, s.CountRows("river_job", "kind = 'scheduled' AND state <> 'completed'"), "scheduled job %q failed", name)
}

// WaitUntil polls isMet and fails the test after a timeout.
func (s *Server) WaitUntil(isMet func() bool) {
	s.T.Helper()
	for deadline := time.Now().Add(waitTimeout); !isMet(); time.Sleep(10 * time.Millisecond) {
		require.True(s.T, time.Now().Before(deadline), "condition was not met within %s", waitTimeout)
	}
}

// CountRows counts the rows of table that meet an SQL condition.
func (s *Server) CountRows(table, condition string, arguments ...any) int {
	s.T.Helper()
	var rowCount int64
	require.NoError(s.T, s.DB.Table(table).Where(condition, arguments...).Count(&rowCount).Error)
	return int(rowCount)
}

// Transact runs work in a transaction and fails the test on an error.
func (s *Server) Transact(work func(tx *gorm.DB) error) {
	s.T.Helper()
	require.NoError(s.T, s.DB.Transaction(work))
}
