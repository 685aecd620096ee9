package fake

import (
	"errors"
	"log/slog"
	"strconv"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var discardLogger = slog.New(slog.DiscardHandler)

func TestListMessagesIsNotNilWithoutMessages(t *testing.T) {
	assert.NotNil(t, NewSMSSender(discardLogger).ListMessages())
}

func TestOldestMessageIsDroppedAtTheLimit(t *testing.T) {
	sender := NewSMSSender(discardLogger)
	for index := range maxMessageCount + 1 {
		require.NoError(t, sender.SendSMS(t.Context(), "+61491570110", strconv.Itoa(index)))
	}

	actual := sender.ListMessages()

	require.Len(t, actual, maxMessageCount)
	assert.Equal(t, "1", actual[0].Text)
	assert.Equal(t, strconv.Itoa(maxMessageCount), actual[maxMessageCount-1].Text)
}

func TestFailedSendIsNotRecorded(t *testing.T) {
	sender := NewSMSSender(discardLogger)
	expected := errors.New("gateway is down")
	sender.SetError(expected)

	actual := sender.SendSMS(t.Context(), "+61491570110", "123456")

	require.ErrorIs(t, actual, expected)
	assert.Empty(t, sender.ListMessages())
}

func TestConcurrentSendsAreAllRecorded(t *testing.T) {
	sender := NewSMSSender(discardLogger)
	var group sync.WaitGroup
	for range 50 {
		group.Go(func() { assert.NoError(t, sender.SendSMS(t.Context(), "+61491570110", "123456")) })
	}
	group.Wait()

	assert.Len(t, sender.ListMessages(), 50)
}
