// Package migrations holds the database schema as goose migrations. They have no Down sections: a fault is
// corrected by a later migration, or by restoring a backup.
package migrations

import (
	"context"
	"database/sql"
	"embed"
	"fmt"
	"math"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"github.com/riverqueue/river/riverdriver/riverdatabasesql"
	"github.com/riverqueue/river/rivermigrate"
)

// Files holds the SQL migrations.
//
//go:embed *.sql
var Files embed.FS

// Apply runs the pending migrations. An advisory lock lets several instances call it together.
func Apply(ctx context.Context, pool *sql.DB) error {
	return ApplyUpTo(ctx, pool, math.MaxInt64)
}

// ApplyUpTo is Apply for the migrations up to and including version.
func ApplyUpTo(ctx context.Context, pool *sql.DB, version int64) error {
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(1, 600))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, Files,
		goose.WithSessionLocker(locker),
		goose.WithGoMigrations(
			goose.NewGoMigration(1, &goose.GoFunc{RunDB: createJobTables}, nil),
			// This version must follow the SQL migrations that create the campuses and suburbs tables.
			goose.NewGoMigration(16, &goose.GoFunc{RunTx: upsertGeography}, nil),
		),
	)
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.UpTo(ctx, version); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

func createJobTables(ctx context.Context, pool *sql.DB) error {
	migrator, err := rivermigrate.New(riverdatabasesql.New(pool), nil)
	if err != nil {
		return err
	}
	_, err = migrator.Migrate(ctx, rivermigrate.DirectionUp, nil)
	return err
}
