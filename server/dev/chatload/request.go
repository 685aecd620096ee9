package main

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"time"

	"github.com/google/uuid"

	"verandah/server/api"
	"verandah/server/internal/model"
	"verandah/server/test/socketclient"
)

// requestTimeout is the app's timeout for requests and acknowledgements.
const requestTimeout = 15 * time.Second

var httpClient = &http.Client{Timeout: requestTimeout, Transport: &http.Transport{}}

func (i *instance) getJSON(ctx context.Context, token, path string, result any) error {
	return i.sendRequest(ctx, token, http.MethodGet, path, "", nil, result)
}

func (i *instance) postJSON(ctx context.Context, token, path string, body any) error {
	encoded, err := json.Marshal(body)
	if err != nil {
		return err
	}
	return i.sendRequest(ctx, token, http.MethodPost, path, "application/json", bytes.NewReader(encoded), new(any))
}

func (i *instance) uploadMedia(ctx context.Context, token string, purpose model.MediaPurpose, content []byte) (uuid.UUID, error) {
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	if err := writer.WriteField("file", string(content)); err != nil {
		return uuid.Nil, err
	}
	if err := writer.Close(); err != nil {
		return uuid.Nil, err
	}
	key := uuid.New()
	path := fmt.Sprintf("/media?id=%s&purpose=%s", key, purpose)
	return key, i.sendRequest(ctx, token, http.MethodPost, path, writer.FormDataContentType(), &body, new(any))
}

// listMessages returns the whole history of the user's thread, oldest first.
func (i *instance) listMessages(ctx context.Context, reader user) ([]api.Message, error) {
	var messages []api.Message
	for after := new(int32); after != nil; {
		var page api.MessagePage
		if err := i.getJSON(ctx, reader.token, fmt.Sprintf("/threads/%s/messages?limit=100&after=%d", reader.threadID, *after), &page); err != nil {
			return nil, err
		}
		messages, after = append(messages, page.Items...), page.NextCursor
	}
	return messages, nil
}

func (i *instance) sendRequest(ctx context.Context, token, method, path, contentType string, body io.Reader, result any) error {
	request, err := http.NewRequestWithContext(ctx, method, i.url+path, body)
	if err != nil {
		return err
	}
	request.Header = http.Header{"Authorization": {"Bearer " + token}, "Content-Type": {contentType}}
	response, err := httpClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	if err != nil {
		return err
	}
	if response.StatusCode >= http.StatusMultipleChoices {
		return fmt.Errorf("%s %s has status %d: %s", method, path, response.StatusCode, content)
	}
	return json.Unmarshal(content, result)
}

// connectSocket calls handleMessage with the ID of each message:new.
func (i *instance) connectSocket(ctx context.Context, token string, handleMessage func(uuid.UUID)) (*socketclient.Client, error) {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	return socketclient.Connect(ctx, i.url, token, func(name string, payload json.RawMessage) {
		var message struct{ ID uuid.UUID }
		if name == "message:new" && json.Unmarshal(payload, &message) == nil {
			handleMessage(message.ID)
		}
	})
}

// sendText returns the sequence number in the message's acknowledgement.
func sendText(ctx context.Context, socket *socketclient.Client, sender user, messageID uuid.UUID, text string) (int32, error) {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	var ack struct {
		Message struct{ Sequence int32 }
		Error   *api.SocketError
	}
	err := socket.Emit(ctx, "message:send", api.MessageSendEvent{ClientMessageID: messageID, ThreadID: sender.threadID, Text: &text}, &ack)
	if err == nil && ack.Error != nil {
		err = fmt.Errorf("acknowledgement has error code %s", ack.Error.Code)
	}
	return ack.Message.Sequence, err
}
