package main

import (
	"context"
	"fmt"
	"path/filepath"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/prometheus/procfs"
	"golang.org/x/sync/errgroup"

	"verandah/server/test/socketclient"
)

const idleDuration = 2 * time.Second

// resetStatements give each measurement the same 20 messages a thread, all outside the rate limit's window.
var resetStatements = []string{
	"TRUNCATE messages",
	`INSERT INTO messages (id, thread_id, sequence, sender_id, kind, text, lang, sent_at)
	 SELECT gen_random_uuid(), id, sequence, CASE sequence % 2 WHEN 0 THEN initiator_id ELSE recipient_id END,
	        'text', 'Hello', 'en', now() - sequence * interval '1 hour'
	 FROM threads, generate_series(1, 20) sequence`,
	"UPDATE threads SET last_sequence = 20",
	"VACUUM ANALYZE",
	"CHECKPOINT",
}

// capacityRun sends messages through one instance's connected sockets.
type capacityRun struct {
	users       []user
	sockets     []*socketclient.Client
	concurrency int
	// deliveries maps the ID of a message in flight to the channel that receives its time of delivery.
	deliveries sync.Map
}

func runCapacity(ctx context.Context, target *deployment, settings options, serverPaths []string) error {
	users, err := target.createUsers(settings.socketCount)
	if err != nil {
		return err
	}
	for _, serverPath := range serverPaths {
		if err := measureServer(ctx, target, settings, users, serverPath); err != nil {
			return fmt.Errorf("measure %s: %w", serverPath, err)
		}
	}
	return measurePgbench(ctx, target, settings)
}

func (d *deployment) resetMessages() error {
	for _, statement := range resetStatements {
		if err := d.db.Exec(statement).Error; err != nil {
			return err
		}
	}
	return nil
}

func measureServer(ctx context.Context, target *deployment, settings options, users []user, serverPath string) error {
	if err := target.resetMessages(); err != nil {
		return err
	}
	server, err := target.startInstance(ctx, serverPath, 0)
	if err != nil {
		return err
	}
	defer server.kill()
	run := &capacityRun{users: users, sockets: make([]*socketclient.Client, len(users)), concurrency: settings.concurrency}
	err = run.runConcurrently(ctx, len(users), func(ctx context.Context, index int) (err error) {
		run.sockets[index], err = server.connectSocket(ctx, users[index].token, run.recordDelivery)
		return err
	})
	if err != nil {
		return err
	}
	time.Sleep(idleDuration)
	idle, err := server.readUsage()
	if err != nil {
		return err
	}

	// The first message of each user warms up the statement caches and any JIT compiler.
	if _, err := run.sendMessages(ctx, len(users)); err != nil {
		return err
	}
	before, err := server.readUsage()
	if err != nil {
		return err
	}
	startedAt := time.Now()
	latencies, err := run.sendMessages(ctx, settings.messageCount)
	if err != nil {
		return err
	}
	duration := time.Since(startedAt)
	after, err := server.readUsage()
	if err != nil {
		return err
	}

	messageCount := float64(len(latencies))
	fmt.Printf("%s: %.0f messages/s, p50 %s, p99 %s, %.0f µs of CPU a message, %d MB idle, %d MB after sending\n",
		filepath.Base(serverPath), messageCount/duration.Seconds(),
		latencies[len(latencies)/2].Round(100*time.Microsecond), latencies[len(latencies)*99/100].Round(100*time.Microsecond),
		(after.CPUTime()-before.CPUTime())*1e6/messageCount, idle.ResidentMemory()/1e6, after.ResidentMemory()/1e6)
	return nil
}

func (i *instance) readUsage() (procfs.ProcStat, error) {
	process, err := procfs.NewProc(i.command.Process.Pid)
	if err != nil {
		return procfs.ProcStat{}, err
	}
	return process.Stat()
}

// sendMessages returns the sorted times from send to delivery. The users send in turn.
func (r *capacityRun) sendMessages(ctx context.Context, messageCount int) ([]time.Duration, error) {
	latencies := make([]time.Duration, messageCount)
	err := r.runConcurrently(ctx, messageCount, func(ctx context.Context, index int) error {
		// The two users of a thread are half a round apart, so that they do not queue for its lock.
		position := index % len(r.users)
		senderIndex := 2*position%len(r.users) + 2*position/len(r.users)
		messageID, delivery := uuid.New(), make(chan time.Time, 1)
		r.deliveries.Store(messageID, delivery)
		sentAt := time.Now()
		if _, err := sendText(ctx, r.sockets[senderIndex], r.users[senderIndex], messageID, texts[index%len(texts)]); err != nil {
			return err
		}
		select {
		case deliveredAt := <-delivery:
			latencies[index] = deliveredAt.Sub(sentAt)
			return nil
		case <-time.After(requestTimeout):
			return fmt.Errorf("messageId %s was not delivered within %s", messageID, requestTimeout)
		}
	})
	slices.Sort(latencies)
	return latencies, err
}

func (r *capacityRun) recordDelivery(messageID uuid.UUID) {
	if delivery, isFound := r.deliveries.LoadAndDelete(messageID); isFound {
		delivery.(chan time.Time) <- time.Now()
	}
}

// runConcurrently calls work with each index below taskCount, and stops at the first error.
func (r *capacityRun) runConcurrently(ctx context.Context, taskCount int, work func(ctx context.Context, index int) error) error {
	var startedCount atomic.Int64
	group, ctx := errgroup.WithContext(ctx)
	for range r.concurrency {
		group.Go(func() error {
			for index := int(startedCount.Add(1)) - 1; index < taskCount; index = int(startedCount.Add(1)) - 1 {
				if err := work(ctx, index); err != nil {
					return err
				}
			}
			return nil
		})
	}
	return group.Wait()
}
