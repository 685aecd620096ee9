package main

import (
	"context"
	"errors"
	"fmt"
	"sync/atomic"
	"time"

	"golang.org/x/sync/errgroup"
)

const (
	senderCount = 200
	// messagesPerSender is under the rate limit.
	messagesPerSender = 50
	totalMessageCount = senderCount * messagesPerSender
	outageDuration    = 3 * time.Second
	catchUpTimeout    = time.Minute
)

// sendCounters is shared by all senders.
type sendCounters struct {
	acknowledgedCount atomic.Int64
	failedSendCount   atomic.Int64
}

// runDurability kills one of two instances after a third of the messages, and crashes PostgreSQL after two thirds.
func runDurability(ctx context.Context, target *deployment, settings options, serverPaths []string) error {
	users, err := target.createUsers(senderCount)
	if err != nil {
		return err
	}
	jobs, err := newJobScenario(ctx, target, users[0], settings.receiptPath)
	if err != nil {
		return err
	}
	first, err := target.startInstance(ctx, serverPaths[0], 0, "PATH="+jobs.stallingSearchPath)
	if err != nil {
		return err
	}
	if err := jobs.startJobs(ctx, first); err != nil {
		return err
	}
	second, err := target.startInstance(ctx, serverPaths[0], 1)
	if err != nil {
		return err
	}

	clientContext, disconnectClients := context.WithCancel(ctx)
	defer disconnectClients()
	var counters sendCounters
	clients := make([]*reconnectingClient, senderCount)
	group, groupContext := errgroup.WithContext(ctx)
	for index := range clients {
		clients[index] = &reconnectingClient{user: users[index]}
		// This covers each placement of a thread's two users on the two instances.
		go clients[index].keepConnected(clientContext, target.instances, index/3)
		group.Go(func() error { return clients[index].sendMessages(groupContext, &counters) })
	}
	var killedAt time.Time
	group.Go(func() error {
		if err := counters.waitForAcknowledgements(groupContext, totalMessageCount/3); err != nil {
			return err
		}
		first.kill()
		killedAt = time.Now()
		fmt.Printf("killed an instance after %d acknowledgements\n", counters.acknowledgedCount.Load())
		return restartPostgres(groupContext, target, &counters)
	})
	if err := group.Wait(); err != nil {
		return err
	}
	fmt.Printf("%d messages acknowledged, after %d failed sends\n", counters.acknowledgedCount.Load(), counters.failedSendCount.Load())

	for index := 0; index < senderCount; index += 2 {
		if err := verifyThread(ctx, second, clients[index], clients[index+1]); err != nil {
			return fmt.Errorf("threadId %s: %w", users[index].threadID, err)
		}
	}
	fmt.Println("each is stored once, in order, and reached its recipient")
	return jobs.verifyJobs(ctx, killedAt)
}

func restartPostgres(ctx context.Context, target *deployment, counters *sendCounters) error {
	if err := counters.waitForAcknowledgements(ctx, 2*totalMessageCount/3); err != nil {
		return err
	}
	target.crashPostgres()
	fmt.Printf("crashed PostgreSQL after %d acknowledgements\n", counters.acknowledgedCount.Load())
	time.Sleep(outageDuration)
	return target.startPostgres(ctx)
}

func (c *sendCounters) waitForAcknowledgements(ctx context.Context, expectedCount int64) error {
	return retryUntilSuccess(ctx, func() error {
		if actualCount := c.acknowledgedCount.Load(); actualCount < expectedCount {
			return fmt.Errorf("acknowledgedCount is %d, expected %d", actualCount, expectedCount)
		}
		return nil
	})
}

func verifyThread(ctx context.Context, server *instance, first, second *reconnectingClient) error {
	history, err := server.listMessages(ctx, first.user)
	if err != nil {
		return err
	}
	if err := verifyHistory(history, first.acknowledgements, second.acknowledgements); err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, catchUpTimeout)
	defer cancel()
	return retryUntilSuccess(ctx, func() error {
		return errors.Join(first.verifyReceived(second.acknowledgements), second.verifyReceived(first.acknowledgements))
	})
}
