// Package seed fills a development database with fictional users and content.
package seed

import (
	"context"
	"fmt"
	"slices"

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

type step struct {
	order int
	run   func(*seeder, context.Context) error
}

var steps []step

// registerStep adds one feature's sample data. Steps run in ascending order.
func registerStep(order int, run func(*seeder, context.Context) error) {
	steps = append(steps, step{order: order, run: run})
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
	for _, step := range slices.SortedStableFunc(slices.Values(steps), func(first, second step) int { return first.order - second.order }) {
		if err := step.run(s, ctx); err != nil {
			return fmt.Errorf("step with order %d: %w", step.order, err)
		}
	}
	return nil
}
