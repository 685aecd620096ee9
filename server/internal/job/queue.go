package job

import (
	"context"
	"database/sql"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverdatabasesql"
	"github.com/riverqueue/river/rivertype"
	"gorm.io/gorm"
)

// Queue inserts and works jobs.
type Queue struct {
	Registry     *Registry
	client       *river.Client[*sql.Tx]
	listenerPool *pgxpool.Pool
}

// NewQueue returns a stopped queue. databaseURL supplies the one connection that listens for new jobs.
func NewQueue(ctx context.Context, pool *sql.DB, databaseURL string, logger *slog.Logger) (*Queue, error) {
	listenerPool, err := pgxpool.New(ctx, databaseURL)
	if err != nil {
		return nil, fmt.Errorf("create job listener pool: %w", err)
	}
	registry := newRegistry()
	client, err := river.NewClient(riverdatabasesql.NewWithPgxListener(pool, listenerPool), &river.Config{
		Workers: registry.workers,
		Queues: map[string]river.QueueConfig{
			river.QueueDefault: {MaxWorkers: 6},
			QueueVideo:         {MaxWorkers: 1},
			QueueReceipt:       {MaxWorkers: 2},
			QueuePush:          {MaxWorkers: 16},
		},
		FetchCooldown:     20 * time.Millisecond,
		FetchPollInterval: 500 * time.Millisecond,
		// A killed instance's job is retried once both this interval and its worker's timeout have passed.
		RescueStuckJobsAfter: time.Minute,
		SoftStopTimeout:      10 * time.Second,
		ErrorHandler:         errorLogger{logger},
		Logger:               slog.New(warningHandler{logger.Handler()}),
	})
	if err != nil {
		listenerPool.Close()
		return nil, fmt.Errorf("create job client: %w", err)
	}
	return &Queue{Registry: registry, client: client, listenerPool: listenerPool}, nil
}

// Enqueue inserts jobs with one statement. Inside a transaction, they run only if it commits.
func (q *Queue) Enqueue(tx *gorm.DB, jobs ...river.JobArgs) error {
	if len(jobs) == 0 {
		return nil
	}
	parameters := make([]river.InsertManyParams, len(jobs))
	for index, arguments := range jobs {
		parameters[index] = river.InsertManyParams{Args: arguments}
	}

	var err error
	if transaction, isTransaction := tx.Statement.ConnPool.(*sql.Tx); isTransaction {
		_, err = q.client.InsertManyTx(tx.Statement.Context, transaction, parameters)
	} else {
		_, err = q.client.InsertMany(tx.Statement.Context, parameters)
	}
	if err != nil {
		return fmt.Errorf("enqueue job of kind %s: %w", jobs[0].Kind(), err)
	}
	return nil
}

// Start begins working jobs.
func (q *Queue) Start(ctx context.Context) error {
	return q.client.Start(ctx)
}

// EnableSchedules makes the leading instance insert the scheduled jobs when they fall due.
func (q *Queue) EnableSchedules() {
	q.client.PeriodicJobs().AddMany(q.Registry.periodicJobs)
}

// Stop waits for running jobs, then cancels the rest, which another instance retries.
func (q *Queue) Stop(ctx context.Context) error {
	defer q.listenerPool.Close()
	return q.client.Stop(ctx)
}

type errorLogger struct {
	logger *slog.Logger
}

func (l errorLogger) HandleError(ctx context.Context, job *rivertype.JobRow, err error) *river.ErrorHandlerResult {
	l.logger.ErrorContext(ctx, "job failed", "kind", job.Kind, "jobId", job.ID, "attempt", job.Attempt, "error", err)
	return nil
}

func (l errorLogger) HandlePanic(ctx context.Context, job *rivertype.JobRow, value any, trace string) *river.ErrorHandlerResult {
	return l.HandleError(ctx, job, fmt.Errorf("panic: %v\n%s", value, trace))
}

// warningHandler drops River's routine progress records.
type warningHandler struct {
	slog.Handler
}

func (h warningHandler) Enabled(ctx context.Context, level slog.Level) bool {
	return level >= slog.LevelWarn && h.Handler.Enabled(ctx, level)
}
