package testserver

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"verandah/server/api"
	"verandah/server/internal/model"
	"verandah/server/test/mediafixture"
)

// PostMultipart sends each []byte value of parts as a file named .jpg, and each other value as text.
func (c *Client) PostMultipart(path string, parts Object) *Response {
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	for name, value := range parts {
		if content, isFile := value.([]byte); isFile {
			part, err := writer.CreateFormFile(name, name+".jpg")
			require.NoError(c.Server.T, err)
			_, err = part.Write(content)
			require.NoError(c.Server.T, err)
		} else {
			require.NoError(c.Server.T, writer.WriteField(name, fmt.Sprint(value)))
		}
	}
	require.NoError(c.Server.T, writer.Close())
	return c.Send(http.MethodPost, path, http.Header{"Content-Type": {writer.FormDataContentType()}}, &body)
}

// GetUploadPath returns the path of POST /media.
func GetUploadPath(id uuid.UUID, purpose model.MediaPurpose) string {
	return fmt.Sprintf("/media?id=%s&purpose=%s", id, purpose)
}

// PostMedia uploads content under a new key.
func (c *Client) PostMedia(purpose model.MediaPurpose, content []byte) *Response {
	return c.PostMultipart(GetUploadPath(uuid.New(), purpose), Object{"file": content})
}

// UploadMedia uploads content and returns its key.
func (c *Client) UploadMedia(purpose model.MediaPurpose, content []byte) uuid.UUID {
	return Decode[api.Media](c.PostMedia(purpose, content)).Key
}

// UploadPhoto uploads a photo that differs from every other and returns its key.
func (c *Client) UploadPhoto(purpose model.MediaPurpose) uuid.UUID {
	return c.UploadMedia(purpose, mediafixture.NewJPEG(c.Server.T, 160, 120))
}

// UploadVideo uploads a one-second video with a location tag, waits for its job and returns its key.
func (c *Client) UploadVideo() uuid.UUID {
	key := c.UploadMedia(model.MediaListingVideo, mediafixture.NewVideo(c.Server.T, 1))
	c.Server.WaitForJobs()
	return key
}

// GetMedia downloads the full variant of key.
func (c *Client) GetMedia(key uuid.UUID) *Response {
	return c.Get("/media/" + key.String())
}

// ListBlobKeys returns the key of every object in the bucket.
func (s *Server) ListBlobKeys() []string {
	var keys []string
	iterator := s.Dependencies.Bucket.List(nil)
	for {
		object, err := iterator.Next(s.T.Context())
		if errors.Is(err, io.EOF) {
			return keys
		}
		require.NoError(s.T, err)
		keys = append(keys, object.Key)
	}
}
