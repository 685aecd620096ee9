// Package database opens PostgreSQL and holds the query helpers that features share.
package database

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"slices"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/stdlib"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
	"gorm.io/gorm/logger"

	"verandah/server/internal/clock"
)

// ForUpdate locks the selected rows until the transaction ends. Inserts that refer to those rows are not blocked.
var ForUpdate = clause.Locking{Strength: "NO KEY UPDATE"}

func init() {
	// Scan formats each statement with its values for the logger, whatever the logger's settings.
	logger.RecorderParamsFilter = func(_ context.Context, statement string, _ ...any) (string, []any) {
		return statement, nil
	}
}

// Open returns a pool of at most connectionCount connections to databaseURL.
func Open(databaseURL string, connectionCount int, timeSource clock.Clock) (*gorm.DB, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse databaseURL: %w", err)
	}
	return OpenConfig(connectionConfig, connectionCount, timeSource)
}

// OpenConfig is Open for a parsed address. It adds the session's settings to connectionConfig.RuntimeParams.
// GORM's logger is off because it prints bound values; callers log the returned errors.
func OpenConfig(connectionConfig *pgx.ConnConfig, connectionCount int, timeSource clock.Clock) (*gorm.DB, error) {
	connectionConfig.RuntimeParams["timezone"] = "UTC"
	// Compiling a plan takes longer than any of the server's statements takes to run.
	connectionConfig.RuntimeParams["jit"] = "off"

	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(registerTypes))
	pool.SetMaxOpenConns(connectionCount)
	pool.SetMaxIdleConns(connectionCount)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		Logger:                 logger.Discard,
		NowFunc:                timeSource.Now,
		SkipDefaultTransaction: true,
	})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("connect to PostgreSQL: %w", err), pool.Close())
	}
	return db, nil
}

// registerTypes lets pgx send a uuid.UUID's bytes. It would otherwise format each one and parse the result.
func registerTypes(_ context.Context, connection *pgx.Conn) error {
	pgxuuid.Register(connection.TypeMap())
	return nil
}

// Close closes db's connections.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// IsViolation reports whether err is a violation of the named constraint or unique index.
func IsViolation(err error, constraintName string) bool {
	postgresError, isFound := errors.AsType[*pgconn.PgError](err)
	return isFound && postgresError.ConstraintName == constraintName
}

// IsUnavailable reports whether err means that PostgreSQL is unreachable, shutting down or out of connections,
// or has aborted a deadlocked transaction. The same request can succeed later.
func IsUnavailable(err error) bool {
	if postgresError, isFound := errors.AsType[*pgconn.PgError](err); isFound {
		return slices.Contains([]string{"40", "53", "57"}, postgresError.Code[:2])
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError || errors.Is(err, io.ErrUnexpectedEOF)
}

// ReplaceNotFound returns replacement if err is gorm.ErrRecordNotFound, and err otherwise.
func ReplaceNotFound(err, replacement error) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return replacement
	}
	return err
}
