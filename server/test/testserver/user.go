package testserver

import (
	"fmt"
	"regexp"
	"sync/atomic"

	"github.com/stretchr/testify/require"

	"verandah/server/internal/geography"
	"verandah/server/internal/model"
)

var (
	userCount   atomic.Int64
	codePattern = regexp.MustCompile(`\d{6}`)
)

// UserOption changes a user before it is stored.
type UserOption func(*model.User)

// WithLanguage sets the user's language.
func WithLanguage(language model.Language) UserOption {
	return func(user *model.User) { user.Language = language }
}

// WithDisplayName sets the user's name.
func WithDisplayName(displayName string) UserOption {
	return func(user *model.User) { user.DisplayName = displayName }
}

// CreateVerifiedStudent returns a signed-in student whose ID is verified.
func (s *Server) CreateVerifiedStudent(options ...UserOption) *Client {
	return s.createUser(model.RoleStudent, model.IDStatusVerified, options)
}

// CreateUnverifiedStudent returns a signed-in student with only a verified phone.
func (s *Server) CreateUnverifiedStudent(options ...UserOption) *Client {
	return s.createUser(model.RoleStudent, model.IDStatusNone, options)
}

// CreateVerifiedHost returns a signed-in host whose ID is verified.
func (s *Server) CreateVerifiedHost(options ...UserOption) *Client {
	return s.createUser(model.RoleHost, model.IDStatusVerified, options)
}

// CreateModerator returns a signed-in moderator.
func (s *Server) CreateModerator(options ...UserOption) *Client {
	return s.createUser(model.RoleModerator, model.IDStatusVerified, options)
}

func (s *Server) createUser(role model.Role, idStatus model.IDStatus, options []UserOption) *Client {
	number := userCount.Add(1)
	user := &model.User{
		Phone:            fmt.Sprintf("+614910%05d", number),
		Role:             role,
		IDStatus:         idStatus,
		DisplayName:      fmt.Sprintf("Member %d", number),
		AdultConfirmedAt: new(s.Clock.Now()),
	}
	for _, option := range options {
		option(user)
	}
	require.NoError(s.T, s.DB.Create(user).Error)
	return s.SignIn(user)
}

// SignIn returns a client with a new session for user.
func (s *Server) SignIn(user *model.User) *Client {
	token, err := s.App.Auth.CreateSession(s.DB, user.ID)
	require.NoError(s.T, err)
	return &Client{User: user, Token: token, Server: s}
}

// CreateBlock stores a block without its side effects.
func (s *Server) CreateBlock(blocker, blocked *Client) {
	require.NoError(s.T, s.DB.Create(&model.Block{BlockerID: blocker.ID, BlockedID: blocked.ID}).Error)
}

// GetLastSMSCode returns the code in the latest SMS.
func (s *Server) GetLastSMSCode() string {
	messages := s.SMS.ListMessages()
	require.NotEmpty(s.T, messages)
	return codePattern.FindString(messages[len(messages)-1].Text)
}

// GetCampus returns the campus with a name such as "UNSW Kensington".
func (s *Server) GetCampus(name string) geography.Campus {
	campus, isFound := geography.FindCampusByName(name)
	require.True(s.T, isFound, "no campus has name %q", name)
	return campus
}

// GetSuburb returns the suburb in state with name.
func (s *Server) GetSuburb(name string, state model.State) geography.Suburb {
	suburb, isFound := geography.FindSuburbByName(name, state)
	require.True(s.T, isFound, "no suburb in %s has name %q", state, name)
	return suburb
}
