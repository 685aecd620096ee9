package listing

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"verandah/server/internal/database"
	"verandah/server/internal/model"
)

// sweepBatchSize keeps one run well inside the scheduled jobs' timeout. The next run takes the rest.
const sweepBatchSize = 2000

// changeEachListing calls change, in its own transaction, on each listing that still meets condition once it is locked.
func (s *Service) changeEachListing(ctx context.Context, condition clause.Expr, change listingChange) error {
	db := s.DB.WithContext(ctx)
	var listingIDs []uuid.UUID
	if err := db.Model(&model.Listing{}).Where(condition).Limit(sweepBatchSize).Pluck("id", &listingIDs).Error; err != nil {
		return fmt.Errorf("select listings: %w", err)
	}

	var failures []error
	for _, listingID := range listingIDs {
		failures = append(failures, db.Transaction(func(tx *gorm.DB) error {
			var listing model.Listing
			if err := tx.Clauses(database.ForUpdate).Where(condition).Take(&listing, "id = ?", listingID).Error; err != nil {
				return database.ReplaceNotFound(err, nil)
			}
			return change(tx, &listing)
		}))
		if ctx.Err() != nil {
			break
		}
	}
	return errors.Join(failures...)
}
