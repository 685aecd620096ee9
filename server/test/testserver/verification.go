package testserver

import (
	"maps"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"verandah/server/api"
	"verandah/server/internal/model"
	"verandah/server/test/mediafixture"
)

// PostID submits a passport and a selfie under the user's name. A nil value in overrides omits that part.
func (c *Client) PostID(overrides Object) *Response {
	parts := Object{
		"id":           uuid.New(),
		"documentType": model.IDDocumentPassport,
		"displayName":  c.DisplayName,
		"document":     mediafixture.NewJPEG(c.Server.T, 160, 120),
		"selfie":       mediafixture.NewJPEG(c.Server.T, 120, 160),
	}
	maps.Copy(parts, overrides)
	maps.DeleteFunc(parts, func(_ string, value any) bool { return value == nil })
	return c.PostMultipart("/verify/id", parts)
}

// SubmitID calls PostID and returns the pending row. overrides may be nil.
func (c *Client) SubmitID(overrides Object) model.IDSubmission {
	var submission model.IDSubmission
	require.NoError(c.Server.T, c.Server.DB.Take(&submission, "id = ?", Decode[api.IDSubmission](c.PostID(overrides)).ID).Error)
	return submission
}

// GetLastMailCode returns the code in the latest mail.
func (s *Server) GetLastMailCode() string {
	messages := s.Mail.ListMessages()
	require.NotEmpty(s.T, messages)
	return codePattern.FindString(messages[len(messages)-1].Body)
}
