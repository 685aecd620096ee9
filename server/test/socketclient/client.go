// Package socketclient is a minimal Socket.IO 4 client for tests and benchmarks. It supports the
// WebSocket transport, the default namespace, events and acknowledgements.
package socketclient

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"strconv"
	"strings"
	"sync"

	"github.com/gorilla/websocket"
)

// Each prefix is an Engine.IO packet type, followed by a Socket.IO packet type for messages.
const (
	pingPacket         = "2"
	pongPacket         = "3"
	connectPrefix      = "40"
	disconnectPrefix   = "41"
	eventPrefix        = "42"
	ackPrefix          = "43"
	connectErrorPrefix = "44"
)

// ErrClosed is returned for an event whose connection closed before its acknowledgement.
var ErrClosed = errors.New("socket is closed")

// ConnectError is the server's rejection of the handshake.
type ConnectError struct {
	Code string `json:"message"`
}

func (e *ConnectError) Error() string {
	return "handshake rejected with code " + e.Code
}

// EventHandler receives server events in order, on the client's read goroutine.
type EventHandler func(name string, payload json.RawMessage)

// Client is one connection. Its methods are safe for concurrent use.
type Client struct {
	connection  *websocket.Conn
	handleEvent EventHandler
	closed      chan struct{}

	mutex       sync.Mutex
	lastAckID   int
	pendingAcks map[int]chan json.RawMessage
}

// Connect authenticates with token at the HTTP address baseURL and returns after session:ready.
func Connect(ctx context.Context, baseURL, token string, handleEvent EventHandler) (*Client, error) {
	socketURL := "ws" + strings.TrimPrefix(baseURL, "http") + "/socket.io/?EIO=4&transport=websocket"
	connection, response, err := new(websocket.Dialer).DialContext(ctx, socketURL, nil)
	if err != nil {
		return nil, fmt.Errorf("dial %s: %w", socketURL, err)
	}
	_ = response.Body.Close()

	client := &Client{
		connection:  connection,
		handleEvent: handleEvent,
		closed:      make(chan struct{}),
		pendingAcks: map[int]chan json.RawMessage{},
	}
	stopCancellation := context.AfterFunc(ctx, client.Close)
	defer stopCancellation()
	if err := client.performHandshake(token); err != nil {
		client.Close()
		return nil, err
	}
	go client.readPackets()
	return client, nil
}

// Emit sends an event and decodes its acknowledgement into result.
func (c *Client) Emit(ctx context.Context, name string, payload, result any) error {
	arguments, err := json.Marshal([]any{name, payload})
	if err != nil {
		return fmt.Errorf("encode event %s: %w", name, err)
	}
	acknowledgement := make(chan json.RawMessage, 1)
	c.mutex.Lock()
	c.lastAckID++
	ackID := c.lastAckID
	c.pendingAcks[ackID] = acknowledgement
	c.mutex.Unlock()

	if err := c.WritePacket(eventPrefix + strconv.Itoa(ackID) + string(arguments)); err != nil {
		return err
	}
	select {
	case data := <-acknowledgement:
		return json.Unmarshal(data, &[]any{result})
	case <-c.closed:
		return ErrClosed
	case <-ctx.Done():
		return ctx.Err()
	}
}

// WritePacket sends one raw Engine.IO packet.
func (c *Client) WritePacket(packet string) error {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if err := c.connection.WriteMessage(websocket.TextMessage, []byte(packet)); err != nil {
		return errors.Join(ErrClosed, err)
	}
	return nil
}

// Done is closed when either side has ended the connection.
func (c *Client) Done() <-chan struct{} {
	return c.closed
}

// Close ends the connection without a disconnect packet, as a lost network does.
func (c *Client) Close() {
	_ = c.connection.Close()
}

func (c *Client) performHandshake(token string) error {
	if _, _, err := c.connection.ReadMessage(); err != nil {
		return fmt.Errorf("read open packet: %w", err)
	}
	credentials, err := json.Marshal(map[string]string{"token": token})
	if err != nil {
		return fmt.Errorf("encode auth payload: %w", err)
	}
	if err := c.WritePacket(connectPrefix + string(credentials)); err != nil {
		return err
	}
	for {
		_, packet, err := c.connection.ReadMessage()
		if err != nil {
			return fmt.Errorf("wait for session:ready: %w", err)
		}
		if data, isRejected := bytes.CutPrefix(packet, []byte(connectErrorPrefix)); isRejected {
			connectError := &ConnectError{}
			if err := json.Unmarshal(data, connectError); err != nil {
				return fmt.Errorf("decode connect error: %w", err)
			}
			return connectError
		}
		if bytes.HasPrefix(packet, []byte(eventPrefix+`["session:ready"`)) {
			return nil
		}
		if err := c.handlePacket(packet); err != nil {
			return err
		}
	}
}

func (c *Client) readPackets() {
	defer close(c.closed)
	defer c.Close()
	for {
		_, packet, err := c.connection.ReadMessage()
		if err != nil || c.handlePacket(packet) != nil {
			return
		}
	}
}

func (c *Client) handlePacket(packet []byte) error {
	switch {
	case string(packet) == pingPacket:
		return c.WritePacket(pongPacket)
	case bytes.HasPrefix(packet, []byte(disconnectPrefix)):
		return ErrClosed
	case bytes.HasPrefix(packet, []byte(eventPrefix)):
		var name string
		var payload json.RawMessage
		if err := json.Unmarshal(packet[len(eventPrefix):], &[]any{&name, &payload}); err != nil {
			return fmt.Errorf("decode event: %w", err)
		}
		c.handleEvent(name, payload)
	case bytes.HasPrefix(packet, []byte(ackPrefix)):
		return c.handleAck(packet[len(ackPrefix):])
	}
	return nil
}

func (c *Client) handleAck(data []byte) error {
	argumentsIndex := max(bytes.IndexByte(data, '['), 0)
	ackID, err := strconv.Atoi(string(data[:argumentsIndex]))
	if err != nil {
		return fmt.Errorf("decode acknowledgement ID: %w", err)
	}
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if acknowledgement, isPending := c.pendingAcks[ackID]; isPending {
		acknowledgement <- data[argumentsIndex:]
		delete(c.pendingAcks, ackID)
	}
	return nil
}
