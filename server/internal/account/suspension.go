package account

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"verandah/server/internal/access"
	"verandah/server/internal/apperror"
)

// SuspendUser hides a user's listings and profile, cancels their inspections and signs them out everywhere.
// Suspending a suspended user changes nothing.
func (s *Service) SuspendUser(tx *gorm.DB, userID uuid.UUID) error {
	user, err := access.LockUser(tx, userID)
	if err != nil || user.SuspendedAt != nil {
		return err
	}
	if err := tx.Model(user).Update("suspended_at", s.Clock.Now()).Error; err != nil {
		return fmt.Errorf("suspend userId %s: %w", userID, err)
	}
	if err := s.Listings.RefreshHostListings(tx, userID); err != nil {
		return err
	}
	if err := s.Inspections.CancelForUser(tx, userID); err != nil {
		return err
	}
	return s.Auth.RevokeSessions(tx, userID)
}

// LiftSuspension makes a suspended user's listings and profile visible again.
func (s *Service) LiftSuspension(tx *gorm.DB, userID uuid.UUID) error {
	user, err := access.LockUser(tx, userID)
	if err != nil {
		return err
	}
	if user.SuspendedAt == nil {
		return apperror.Conflict.Errorf("userId %s is not suspended", userID)
	}
	if err := tx.Model(user).Update("suspended_at", nil).Error; err != nil {
		return fmt.Errorf("lift suspension of userId %s: %w", userID, err)
	}
	return s.Listings.RefreshHostListings(tx, userID)
}
