// Package seed fills a development database with fictional users and content.
package seed

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"verandah/server/internal/app"
	"verandah/server/internal/model"
)

// seeder carries what earlier steps created to later ones.
type seeder struct {
	db  *gorm.DB
	app *app.App
	// users is keyed by display name.
	users map[string]*model.User
	// listings is keyed by title.
	listings map[string]*model.Listing
}

// SeedOnce adds the sample data unless the database already has users.
func SeedOnce(ctx context.Context, db *gorm.DB, application *app.App) error {
	// An interrupt must not leave half of the data, which the next start would take for all of it.
	ctx = context.WithoutCancel(ctx)
	s := &seeder{db: db.WithContext(ctx), app: application, users: map[string]*model.User{}, listings: map[string]*model.Listing{}}

	var userCount int64
	if err := s.db.Model(&model.User{}).Count(&userCount).Error; err != nil || userCount > 0 {
		return err
	}
	// A step may use what the earlier ones created.
	for index, runStep := range []func(context.Context) error{
		s.seedUsers,
		s.seedListings,
		s.seedListingViews,
		s.seedListingThreads,
		s.seedIDSubmissions,
		s.seedInspections,
		s.seedRoommateProfiles,
		s.seedGroups,
		s.seedReports,
		s.seedSuspension,
		s.seedPendingVideo,
		s.seedHeldListing,
		s.seedReceiptChecks,
		s.seedSaved,
		s.seedNotifications,
	} {
		if err := runStep(ctx); err != nil {
			return fmt.Errorf("step with index %d: %w", index, err)
		}
	}
	return nil
}
