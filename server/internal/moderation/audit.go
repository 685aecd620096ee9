package moderation

import (
	"context"

	"github.com/google/uuid"

	"verandah/server/internal/database"
	"verandah/server/internal/model"
)

// AuditEntry is a decision with current names. Each is nil once its account or listing is deleted.
type AuditEntry struct {
	model.ModerationDecision
	ModeratorName *string
	SubjectName   *string
	ListingTitle  *string
}

// ListAuditEntries returns decisions, most recent first. It omits those about moderatorID, whose notes may name a reporter.
func (s *Service) ListAuditEntries(ctx context.Context, moderatorID uuid.UUID, request database.PageRequest) (database.Page[AuditEntry], error) {
	query := s.DB.WithContext(ctx).Table("moderation_decisions decision").
		Select("decision.*, moderator.display_name AS moderator_name, subject.display_name AS subject_name, listings.title AS listing_title").
		Joins("LEFT JOIN users moderator ON moderator.id = decision.moderator_id").
		Joins("LEFT JOIN users subject ON subject.id = decision.subject_id").
		Joins("LEFT JOIN listings ON listings.id = decision.listing_id").
		Where("decision.subject_id IS DISTINCT FROM ?", moderatorID)
	order := database.TimeOrder{TimeColumn: "decision.created_at", IDColumn: "decision.id", IsNewestFirst: true}
	return database.FindPage(query, request, order, func(entry AuditEntry) database.Cursor {
		return database.NewTimeCursor(entry.CreatedAt, entry.ID)
	})
}
