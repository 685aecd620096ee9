// Package inspection manages inspection slots and bookings.
//
// A transaction locks the listing before it changes a slot or an inspection. Listing edits hold the same lock,
// so a confirmation cannot race an address change.
package inspection

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"verandah/server/internal/clock"
	"verandah/server/internal/database"
	"verandah/server/internal/job"
	"verandah/server/internal/model"
	"verandah/server/internal/notification"
	"verandah/server/internal/ratelimit"
)

// ScheduledJobName names the job that expires, completes and reminds of inspections.
const ScheduledJobName = "advance_inspections"

const (
	resourceName = "inspections"
	// The statuses are literals so that the planner can use the partial indexes.
	isActiveSQL = "inspections.status IN ('requested', 'accepted', 'confirmed')"
)

// Service manages slots and inspections.
type Service struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Limits        ratelimit.Limits
	Notifications *notification.Service
}

// RegisterJobs registers the package's background work.
func (s *Service) RegisterJobs(registry *job.Registry) {
	registry.Schedule(ScheduledJobName, "* * * * *", s.advanceInspections)
}

// lockListings locks in ID order, which prevents deadlocks between callers that lock several.
func lockListings(tx *gorm.DB, condition clause.Expr) error {
	var listingIDs []uuid.UUID
	if err := tx.Model(&model.Listing{}).Clauses(database.ForUpdate).Where(condition).Order("id").Pluck("id", &listingIDs).Error; err != nil {
		return fmt.Errorf("lock listings: %w", err)
	}
	return nil
}

func lockListing(tx *gorm.DB, listingID uuid.UUID) error {
	return lockListings(tx, gorm.Expr("id = ?", listingID))
}
