package testserver

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"

	"verandah/server/dev/localdb"
)

// schemaCatalogs are the system catalogs that describe the schema.
var schemaCatalogs = []string{"pg_class", "pg_attribute", "pg_constraint", "pg_trigger", "pg_rewrite", "pg_proc", "pg_type"}

// pooledDatabase is a temporary database with a record of the state in which the migrations left it.
type pooledDatabase struct {
	localdb.Database
	connection  *pgx.Conn
	emptyTables []string
	// referenceTables are the tables that the migrations fill, such as bond_rules.
	referenceTables    []string
	initialFingerprint string
}

func createPooledDatabase(ctx context.Context) (*pooledDatabase, error) {
	temporary, err := localdb.CreateTemporary(ctx)
	if err != nil {
		return nil, err
	}
	connection, err := pgx.Connect(ctx, temporary.URL)
	if err != nil {
		return nil, errors.Join(err, temporary.Drop(ctx))
	}
	database := &pooledDatabase{Database: temporary, connection: connection}
	if err := errors.Join(database.disableSynchronousCommit(ctx), database.recordInitialState(ctx)); err != nil {
		return nil, errors.Join(err, database.drop(ctx))
	}
	return database, nil
}

// disableSynchronousCommit stops commits from waiting for the disk. It changes only what survives a crash of PostgreSQL.
func (d *pooledDatabase) disableSynchronousCommit(ctx context.Context) error {
	_, err := d.connection.Exec(ctx,
		"ALTER DATABASE "+pgx.Identifier{d.Name}.Sanitize()+" SET synchronous_commit = off; SET synchronous_commit = off")
	return err
}

func (d *pooledDatabase) recordInitialState(ctx context.Context) error {
	err := d.connection.QueryRow(ctx, `
		SELECT array_agg(relid::regclass::text) FILTER (WHERE pg_relation_size(relid) = 0),
		       array_agg(relid::regclass::text) FILTER (WHERE pg_relation_size(relid) > 0)
		FROM pg_stat_user_tables`).Scan(&d.emptyTables, &d.referenceTables)
	if err != nil {
		return fmt.Errorf("list tables: %w", err)
	}
	d.initialFingerprint, err = d.readFingerprint(ctx)
	return err
}

// reset deletes a test's rows. isReusable is false if the test changed the schema or a reference table.
func (d *pooledDatabase) reset(ctx context.Context) (isReusable bool, err error) {
	if err := d.terminateOtherSessions(ctx); err != nil {
		return false, err
	}
	if fingerprint, err := d.readFingerprint(ctx); err != nil || fingerprint != d.initialFingerprint {
		return false, err
	}
	return true, d.deleteRows(ctx)
}

// terminateOtherSessions ends any statement that outlived its client and could still write.
func (d *pooledDatabase) terminateOtherSessions(ctx context.Context) error {
	for ; ; time.Sleep(time.Millisecond) {
		var sessionCount int
		err := d.connection.QueryRow(ctx, `
			SELECT count(pg_terminate_backend(pid)) FROM pg_stat_activity
			WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`).Scan(&sessionCount)
		if err != nil || sessionCount == 0 {
			return err
		}
	}
}

// readFingerprint summarises the schema and the reference tables. xmin is the transaction that last wrote a row,
// so an insert, update or delete changes the result.
func (d *pooledDatabase) readFingerprint(ctx context.Context) (fingerprint string, err error) {
	var summaries []string
	for _, table := range slices.Concat(schemaCatalogs, d.referenceTables) {
		summaries = append(summaries, "(SELECT sum(xmin::text::bigint) FROM "+table+")")
	}
	err = d.connection.QueryRow(ctx, "SELECT ROW("+strings.Join(summaries, ", ")+")::text").Scan(&fingerprint)
	return fingerprint, err
}

// deleteRows uses one statement, so foreign keys are checked once every table is empty. TRUNCATE would recreate each table's files.
func (d *pooledDatabase) deleteRows(ctx context.Context) error {
	deletions := make([]string, len(d.emptyTables))
	for index, table := range d.emptyTables {
		deletions[index] = fmt.Sprintf("deletion_%d AS (DELETE FROM %s)", index, table)
	}
	_, err := d.connection.Exec(ctx, "WITH "+strings.Join(deletions, ", ")+" SELECT")
	return err
}

func (d *pooledDatabase) drop(ctx context.Context) error {
	return errors.Join(d.connection.Close(ctx), d.Drop(ctx))
}
