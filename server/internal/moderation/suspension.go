package moderation

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"verandah/server/internal/database"
	"verandah/server/internal/model"
)

// Suspension is a suspended user, with the reason and note of the latest decision that suspended them.
type Suspension struct {
	model.User
	Reason *model.ModerationReason
	Note   string
}

// ListSuspensions returns the suspended users, most recent first.
func (s *Service) ListSuspensions(ctx context.Context, request database.PageRequest) (database.Page[Suspension], error) {
	query := s.DB.WithContext(ctx).Table("users").Select("users.*, decision.reason, decision.note").
		Joins(`LEFT JOIN LATERAL (
			SELECT reason, note FROM moderation_decisions WHERE subject_id = users.id AND action = ? ORDER BY created_at DESC LIMIT 1
		) decision ON true`, model.ActionSuspendUser).
		Where("suspended_at IS NOT NULL")
	order := database.TimeOrder{TimeColumn: "suspended_at", IDColumn: "id", IsNewestFirst: true}
	return database.FindPage(query, request, order, func(suspension Suspension) database.Cursor {
		return database.NewTimeCursor(*suspension.SuspendedAt, suspension.ID)
	})
}

// LiftSuspension restores a suspended user, notifies them and adds decision to the audit trail.
func (s *Service) LiftSuspension(ctx context.Context, userID uuid.UUID, decision Decision) error {
	if err := checkDecision(decision, []Option{LiftOption}); err != nil {
		return err
	}
	return s.recordDecision(ctx, decision, func(tx *gorm.DB) (*Item, error) {
		if err := s.Accounts.LiftSuspension(tx, userID); err != nil {
			return nil, err
		}
		item := &Item{Kind: model.ModerationSuspension, SubjectID: &userID}
		return item, s.notifySubject(tx, "suspension_lifted", item, decision)
	})
}
