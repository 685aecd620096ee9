package main

import (
	"context"
	"errors"
	"fmt"
	"io"

	"gorm.io/gorm"

	"verandah/server/internal/auth"
	"verandah/server/internal/clock"
	"verandah/server/internal/config"
	"verandah/server/internal/database"
	"verandah/server/internal/event"
	"verandah/server/internal/model"
	"verandah/server/migrations"
)

const connectionCount = 16

func withDatabase(databaseURL string, work func(*gorm.DB) error) error {
	db, err := database.Open(databaseURL, connectionCount, clock.System{})
	if err != nil {
		return fmt.Errorf("DATABASE_URL: %w", err)
	}
	return errors.Join(work(db), database.Close(db))
}

func applyMigrations(ctx context.Context, db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return migrations.Apply(ctx, pool)
}

func runMigrations(ctx context.Context, environment map[string]string, output io.Writer) error {
	settings, err := config.LoadDatabase(environment)
	if err != nil {
		return err
	}
	if err := withDatabase(settings.DatabaseURL, func(db *gorm.DB) error { return applyMigrations(ctx, db) }); err != nil {
		return err
	}
	_, err = fmt.Fprintln(output, "The schema is up to date.")
	return err
}

func grantModerator(ctx context.Context, environment map[string]string, typedPhone string, output io.Writer) error {
	settings, err := config.LoadDatabase(environment)
	if err != nil {
		return err
	}
	phone, err := auth.NormalizePhone(typedPhone)
	if err != nil {
		return fmt.Errorf("PHONE: %w", err)
	}

	var user model.User
	err = withDatabase(settings.DatabaseURL, func(db *gorm.DB) error {
		return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			if err := tx.Clauses(database.ForUpdate).Take(&user, "phone = ?", phone).Error; err != nil {
				return database.ReplaceNotFound(err, errors.New("PHONE: no account has this number; sign in to the app with it first"))
			}
			if user.SuspendedAt != nil {
				return fmt.Errorf("PHONE: userId %s is suspended", user.ID)
			}
			if err := tx.Model(&user).Update("role", model.RoleModerator).Error; err != nil {
				return err
			}
			return event.PublishChange(tx, "me", user.ID)
		})
	})
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(output, "%q (userId %s) is a moderator.\n", user.DisplayName, user.ID)
	return err
}
