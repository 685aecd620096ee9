// Package fake has in-memory SMS, mail and push senders for development and tests.
package fake

import (
	"slices"
	"sync"
)

// maxMessageCount bounds the memory of a long-running development server or benchmark.
const maxMessageCount = 1000

// recorder keeps the latest messages of a sender. It is safe for concurrent use.
type recorder[Message any] struct {
	mutex    sync.Mutex
	messages []Message
	err      error
}

// ListMessages returns the recorded messages, oldest first. The result is never nil.
func (r *recorder[Message]) ListMessages() []Message {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return append([]Message{}, r.messages...)
}

// SetError makes every later send fail with err. A nil err restores delivery.
func (r *recorder[Message]) SetError(err error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.err = err
}

func (r *recorder[Message]) recordMessage(message Message) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.err != nil {
		return r.err
	}
	if len(r.messages) == maxMessageCount {
		r.messages = slices.Delete(r.messages, 0, 1)
	}
	r.messages = append(r.messages, message)
	return nil
}
