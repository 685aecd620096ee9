package main

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"verandah/server/api"
)

var (
	firstMessage  = api.Message{ID: uuid.New(), Sequence: 1}
	secondMessage = api.Message{ID: uuid.New(), Sequence: 2}
	firstAck      = acknowledgement{messageID: firstMessage.ID, sequence: 1}
	secondAck     = acknowledgement{messageID: secondMessage.ID, sequence: 2}
)

func TestVerifyHistoryAcceptsTheAcknowledgedMessages(t *testing.T) {
	assert.NoError(t, verifyHistory([]api.Message{firstMessage, secondMessage}, []acknowledgement{secondAck}, []acknowledgement{firstAck}))
}

func TestVerifyHistoryDetectsALostMessage(t *testing.T) {
	assert.ErrorContains(t, verifyHistory([]api.Message{firstMessage}, []acknowledgement{firstAck, secondAck}), "is not stored")
}

func TestVerifyHistoryDetectsADuplicate(t *testing.T) {
	assert.ErrorContains(t, verifyHistory([]api.Message{firstMessage, firstMessage}, []acknowledgement{firstAck}), "history has 2 messages")
}

func TestVerifyHistoryDetectsReorderedMessages(t *testing.T) {
	assert.ErrorContains(t, verifyHistory([]api.Message{firstMessage, secondMessage}, []acknowledgement{secondAck, firstAck}), "after its sender's")
}
