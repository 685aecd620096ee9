// Package job runs background work on River, with PostgreSQL as the queue. Job arguments hold IDs only.
package job

import (
	"context"
	"fmt"
	"time"

	"github.com/riverqueue/river"
	"github.com/robfig/cron/v3"
)

// Queues keep slow work from delaying other work. Arguments select one in their InsertOpts method.
const (
	QueueVideo   = "video"
	QueueReceipt = "receipt"
	QueuePush    = "push"
)

const scheduledJobTimeout = 10 * time.Minute

// Registry collects the features' workers and schedules before the Queue starts.
type Registry struct {
	workers        *river.Workers
	periodicJobs   []*river.PeriodicJob
	scheduledWorks map[string]func(context.Context) error
}

// ScheduledArgs runs the scheduled job with Name once.
type ScheduledArgs struct {
	Name string `json:"name"`
}

// Kind implements river.JobArgs.
func (ScheduledArgs) Kind() string { return "scheduled" }

// InsertOpts disables retries, because the next scheduled run repeats the work.
func (ScheduledArgs) InsertOpts() river.InsertOpts { return river.InsertOpts{MaxAttempts: 1} }

func newRegistry() *Registry {
	registry := &Registry{workers: river.NewWorkers(), scheduledWorks: map[string]func(context.Context) error{}}
	Register(registry, scheduledJobTimeout, func(ctx context.Context, job *river.Job[ScheduledArgs]) error {
		work, isFound := registry.scheduledWorks[job.Args.Name]
		if !isFound {
			return fmt.Errorf("no scheduled job has name %q", job.Args.Name)
		}
		return work(ctx)
	})
	return registry
}

type functionWorker[Args river.JobArgs] struct {
	river.WorkerDefaults[Args]
	timeout time.Duration
	work    func(context.Context, *river.Job[Args]) error
}

func (w *functionWorker[Args]) Timeout(*river.Job[Args]) time.Duration { return w.timeout }

func (w *functionWorker[Args]) Work(ctx context.Context, job *river.Job[Args]) error {
	return w.work(ctx, job)
}

// Register sets the function that works jobs of type Args. A job may run more than once, so work must be idempotent.
func Register[Args river.JobArgs](registry *Registry, timeout time.Duration, work func(context.Context, *river.Job[Args]) error) {
	river.AddWorker(registry.workers, &functionWorker[Args]{timeout: timeout, work: work})
}

// Schedule runs work on one instance at each time of cronExpression. It panics on an invalid expression.
// A run that falls due while no instance is up is skipped, so work must handle everything that is overdue.
func (r *Registry) Schedule(name, cronExpression string, work func(context.Context) error) {
	schedule, err := cron.ParseStandard(cronExpression)
	if err != nil {
		panic(fmt.Sprintf("scheduled job %q has invalid cronExpression %q: %v", name, cronExpression, err))
	}
	r.scheduledWorks[name] = work
	r.periodicJobs = append(r.periodicJobs, river.NewPeriodicJob(schedule, func() (river.JobArgs, *river.InsertOpts) {
		return ScheduledArgs{Name: name}, nil
	}, nil))
}
