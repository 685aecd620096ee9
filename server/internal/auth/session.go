package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"verandah/server/internal/apperror"
	"verandah/server/internal/database"
	"verandah/server/internal/event"
	"verandah/server/internal/model"
)

const sessionLifetime = 180 * 24 * time.Hour

// Caller is an authenticated user and the session that they used.
type Caller struct {
	User      *model.User
	SessionID uuid.UUID
}

// CreateSession stores a session for userID and returns its token.
func (s *Service) CreateSession(tx *gorm.DB, userID uuid.UUID) (string, error) {
	session := model.Session{UserID: userID, ExpiresAt: s.Clock.Now().Add(sessionLifetime)}
	if err := tx.Create(&session).Error; err != nil {
		return "", fmt.Errorf("create session for userId %s: %w", userID, err)
	}
	claims := jwt.RegisteredClaims{ID: session.ID.String(), ExpiresAt: jwt.NewNumericDate(session.ExpiresAt)}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.Secret)
}

// Authenticate returns the caller that token names, unless the session is revoked or the user is suspended.
func (s *Service) Authenticate(ctx context.Context, token string) (Caller, error) {
	caller, err := s.AuthenticateAccount(ctx, token)
	if err == nil && caller.User.SuspendedAt != nil {
		return Caller{}, apperror.AccountSuspended.Errorf("userId %s is suspended", caller.User.ID)
	}
	return caller, err
}

// AuthenticateAccount is Authenticate for the operations that a suspended user may call.
func (s *Service) AuthenticateAccount(ctx context.Context, token string) (Caller, error) {
	unauthenticatedError := &apperror.Error{Code: apperror.Unauthenticated, Detail: "token is missing, invalid, expired or revoked"}

	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.Clock.Now))
	if err != nil {
		return Caller{}, unauthenticatedError
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return Caller{}, unauthenticatedError
	}

	var user model.User
	err = s.DB.WithContext(ctx).Raw("SELECT users.* FROM sessions JOIN users ON users.id = sessions.user_id WHERE sessions.id = ?", sessionID).
		Take(&user).Error
	if err != nil {
		return Caller{}, database.ReplaceNotFound(err, unauthenticatedError)
	}
	return Caller{User: &user, SessionID: sessionID}, nil
}

// SignOut revokes the caller's session and closes its sockets.
func (s *Service) SignOut(ctx context.Context, caller Caller) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return s.RevokeSession(tx, caller.User.ID, caller.SessionID)
	})
}

// RevokeSession revokes one of userID's sessions and closes its sockets.
func (s *Service) RevokeSession(tx *gorm.DB, userID, sessionID uuid.UUID) error {
	if err := tx.Delete(&model.Session{}, "id = ? AND user_id = ?", sessionID, userID).Error; err != nil {
		return fmt.Errorf("delete sessionId %s: %w", sessionID, err)
	}
	return event.Publish(tx, event.Event{Type: event.SessionsRevoked, UserIDs: []uuid.UUID{userID}, ID: sessionID})
}

// RevokeSessions revokes all of userID's sessions and closes their sockets.
func (s *Service) RevokeSessions(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Delete(&model.Session{}, "user_id = ?", userID).Error; err != nil {
		return fmt.Errorf("delete sessions of userId %s: %w", userID, err)
	}
	return event.Publish(tx, event.Event{Type: event.SessionsRevoked, UserIDs: []uuid.UUID{userID}})
}
