package httpapi

import (
	"errors"
	"io"
	"mime/multipart"
	"net/http"
	"time"

	"verandah/server/internal/apperror"
	"verandah/server/internal/input"
)

const (
	maxTextPartBytes = 4 << 10
	// uploadStallTimeout matches the app's, and releases the temporary file of a client that has vanished.
	uploadStallTimeout = 30 * time.Second
)

// readNextPart returns nil after the last part.
func readNextPart(reader *multipart.Reader) (*multipart.Part, error) {
	part, err := reader.NextPart()
	if err != nil && !errors.Is(err, io.EOF) {
		return nil, apperror.UploadInterrupted.Errorf("multipart body is incomplete or malformed")
	}
	return part, nil
}

func readFirstPart(reader *multipart.Reader, name string) (*multipart.Part, error) {
	part, err := readNextPart(reader)
	if err == nil && (part == nil || part.FormName() != name) {
		return nil, apperror.NewValidationError(apperror.FieldError{Field: name, Code: apperror.FieldRequired})
	}
	return part, err
}

func readTextPart(part *multipart.Part) (string, error) {
	content, err := io.ReadAll(io.LimitReader(part, maxTextPartBytes+1))
	if err != nil {
		return "", apperror.UploadInterrupted.Errorf("body ended inside a text part")
	}
	if len(content) > maxTextPartBytes || !input.IsStorable(string(content)) {
		return "", newInvalidFieldError(part.FormName())
	}
	return string(content), nil
}

// stallTimeoutBody fails a read that receives nothing for timeout.
type stallTimeoutBody struct {
	io.ReadCloser
	controller *http.ResponseController
	timeout    time.Duration
}

func newStallTimeoutBody(writer http.ResponseWriter, body io.ReadCloser, timeout time.Duration) io.ReadCloser {
	return stallTimeoutBody{ReadCloser: body, controller: http.NewResponseController(writer), timeout: timeout}
}

func (b stallTimeoutBody) Read(buffer []byte) (int, error) {
	if err := b.controller.SetReadDeadline(time.Now().Add(b.timeout)); err != nil {
		return 0, err
	}
	byteCount, err := b.ReadCloser.Read(buffer)
	if err == nil || errors.Is(err, io.EOF) {
		// A deadline that remained would cancel the request's context while the file is processed.
		if deadlineErr := b.controller.SetReadDeadline(time.Time{}); deadlineErr != nil {
			return byteCount, deadlineErr
		}
	}
	return byteCount, err
}
