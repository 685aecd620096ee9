package main

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"sync/atomic"

	"github.com/google/uuid"

	"verandah/server/api"
	"verandah/server/test/socketclient"
)

// reconnectingClient behaves as the app does: it fetches the history after each connection,
// and resends a message with the same ID until it is acknowledged.
type reconnectingClient struct {
	user             user
	socket           atomic.Pointer[socketclient.Client]
	receivedIDs      sync.Map
	acknowledgements []acknowledgement
}

type acknowledgement struct {
	messageID uuid.UUID
	sequence  int32
}

// keepConnected tries the instances in turn, as a load balancer does, until ctx ends.
func (c *reconnectingClient) keepConnected(ctx context.Context, instances []*instance, attemptIndex int) {
	_ = retryUntilSuccess(ctx, func() error {
		attemptIndex++
		return c.receiveUntilClosed(ctx, instances[attemptIndex%len(instances)])
	})
}

func (c *reconnectingClient) receiveUntilClosed(ctx context.Context, server *instance) error {
	socket, err := server.connectSocket(ctx, c.user.token, c.recordMessage)
	if err != nil {
		return err
	}
	defer socket.Close()
	history, err := server.listMessages(ctx, c.user)
	if err != nil {
		return err
	}
	for _, message := range history {
		c.recordMessage(message.ID)
	}
	c.socket.Store(socket)
	select {
	case <-socket.Done():
		return socketclient.ErrClosed
	case <-ctx.Done():
		return nil
	}
}

func (c *reconnectingClient) recordMessage(messageID uuid.UUID) {
	c.receivedIDs.Store(messageID, true)
}

func (c *reconnectingClient) sendMessages(ctx context.Context, counters *sendCounters) error {
	for index := range messagesPerSender {
		messageID := uuid.New()
		err := retryUntilSuccess(ctx, func() error {
			socket := c.socket.Load()
			if socket == nil {
				return errors.New("socket is not connected")
			}
			sequence, err := sendText(ctx, socket, c.user, messageID, texts[index%len(texts)])
			if err != nil {
				counters.failedSendCount.Add(1)
				return err
			}
			c.acknowledgements = append(c.acknowledgements, acknowledgement{messageID: messageID, sequence: sequence})
			counters.acknowledgedCount.Add(1)
			return nil
		})
		if err != nil {
			return err
		}
	}
	return nil
}

func (c *reconnectingClient) verifyReceived(expected []acknowledgement) error {
	for _, sent := range expected {
		if _, isReceived := c.receivedIDs.Load(sent.messageID); !isReceived {
			return fmt.Errorf("userId %s did not receive messageId %s", c.user.id, sent.messageID)
		}
	}
	return nil
}

// verifyHistory checks that history holds exactly the acknowledged messages, each at its acknowledged
// sequence number, and each sender's in the order of sending.
func verifyHistory(history []api.Message, acknowledgementsBySender ...[]acknowledgement) error {
	acknowledgedCount := 0
	for _, acknowledgements := range acknowledgementsBySender {
		var previousSequence int32
		for _, sent := range acknowledgements {
			if sent.sequence <= previousSequence {
				return fmt.Errorf("messageId %s has sequence %d, after its sender's %d", sent.messageID, sent.sequence, previousSequence)
			}
			if int(sent.sequence) > len(history) || history[sent.sequence-1].ID != sent.messageID {
				return fmt.Errorf("messageId %s is not stored at sequence %d", sent.messageID, sent.sequence)
			}
			previousSequence = sent.sequence
			acknowledgedCount++
		}
	}
	if len(history) != acknowledgedCount {
		return fmt.Errorf("history has %d messages, expected %d", len(history), acknowledgedCount)
	}
	return nil
}
