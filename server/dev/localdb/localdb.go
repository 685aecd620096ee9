// Package localdb creates and drops the databases that development and tests use.
package localdb

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"database/sql"
	"errors"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
	_ "github.com/jackc/pgx/v5/stdlib" // Registers the pgx driver.

	"verandah/server/internal/geography"
	"verandah/server/migrations"
)

const (
	developmentDatabaseName = "verandah_dev"
	templateLockID          = 7_100_001
)

// Database is a database on the server that DATABASE_URL or the PG* variables select.
type Database struct {
	Name string
	URL  string
}

// OpenDevelopment returns DATABASE_URL's database, or verandah_dev, after creating and migrating it.
func OpenDevelopment(ctx context.Context) (Database, error) {
	serverURL, err := getServerURL()
	if err != nil {
		return Database{}, err
	}
	name := strings.TrimPrefix(serverURL.Path, "/")
	if name == "" {
		name = developmentDatabaseName
	}

	database := newDatabase(serverURL, name)
	err = withMaintenanceConnection(ctx, func(connection *pgx.Conn) error {
		return createIfMissing(ctx, connection, database)
	})
	if err != nil {
		return Database{}, err
	}
	return database, migrateDatabase(ctx, database)
}

// CreateTemporary returns a new, migrated database. It copies a template that is built once for each schema.
func CreateTemporary(ctx context.Context) (Database, error) {
	serverURL, err := getServerURL()
	if err != nil {
		return Database{}, err
	}
	template := newDatabase(serverURL, "verandah_template_"+hashSchema())
	database := newDatabase(serverURL, "verandah_temporary_"+strings.ToLower(rand.Text()))

	if err := ensureTemplate(ctx, template); err != nil {
		return Database{}, err
	}
	return database, withMaintenanceConnection(ctx, func(connection *pgx.Conn) error {
		_, err := connection.Exec(ctx, "CREATE DATABASE "+database.quoteName()+" TEMPLATE "+template.quoteName())
		return err
	})
}

// Drop removes the database and closes its connections.
func (d Database) Drop(ctx context.Context) error {
	return withMaintenanceConnection(ctx, func(connection *pgx.Conn) error {
		_, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+d.quoteName()+" WITH (FORCE)")
		return err
	})
}

func (d Database) quoteName() string {
	return pgx.Identifier{d.Name}.Sanitize()
}

// ensureTemplate migrates under another name, so that an interrupted run leaves no incomplete template.
func ensureTemplate(ctx context.Context, template Database) error {
	return withMaintenanceConnection(ctx, func(connection *pgx.Conn) error {
		if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock($1)", templateLockID); err != nil {
			return err
		}
		if isPresent, err := hasDatabase(ctx, connection, template); err != nil || isPresent {
			return err
		}
		staging := Database{Name: template.Name + "_staging", URL: strings.Replace(template.URL, template.Name, template.Name+"_staging", 1)}
		if err := createIfMissing(ctx, connection, staging); err != nil {
			return err
		}
		if err := migrateDatabase(ctx, staging); err != nil {
			return errors.Join(err, staging.Drop(ctx))
		}
		_, err := connection.Exec(ctx, "ALTER DATABASE "+staging.quoteName()+" RENAME TO "+template.quoteName())
		return err
	})
}

func createIfMissing(ctx context.Context, connection *pgx.Conn, database Database) error {
	if isPresent, err := hasDatabase(ctx, connection, database); err != nil || isPresent {
		return err
	}
	_, err := connection.Exec(ctx, "CREATE DATABASE "+database.quoteName()+" TEMPLATE template0 ENCODING 'UTF8'")
	return err
}

func hasDatabase(ctx context.Context, connection *pgx.Conn, database Database) (bool, error) {
	var isPresent bool
	err := connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", database.Name).Scan(&isPresent)
	return isPresent, err
}

func migrateDatabase(ctx context.Context, database Database) error {
	pool, err := sql.Open("pgx", database.URL)
	if err != nil {
		return err
	}
	return errors.Join(migrations.Apply(ctx, pool), pool.Close())
}

// hashSchema identifies a template. It includes the operating system's user, because only a template's owner may copy it.
func hashSchema() string {
	digest := sha256.New()
	paths, _ := fs.Glob(migrations.Files, "*.sql")
	for _, path := range paths {
		content, _ := migrations.Files.ReadFile(path)
		digest.Write(content)
	}
	fmt.Fprint(digest, len(geography.ListCampuses()), len(geography.ListSuburbs()), os.Getuid(), os.Getenv("PGUSER"), os.Getenv("DATABASE_URL"))
	return fmt.Sprintf("%x", digest.Sum(nil)[:6])
}

func withMaintenanceConnection(ctx context.Context, work func(*pgx.Conn) error) error {
	serverURL, err := getServerURL()
	if err != nil {
		return err
	}
	connection, err := pgx.Connect(ctx, newDatabase(serverURL, "postgres").URL)
	if err != nil {
		return fmt.Errorf("PostgreSQL is unreachable; start it, or set DATABASE_URL (postgres://USER:PASSWORD@HOST:PORT/%s) "+
			"or the PG* variables for a role with CREATEDB: %w", developmentDatabaseName, err)
	}
	return errors.Join(work(connection), connection.Close(ctx))
}

func getServerURL() (url.URL, error) {
	address := os.Getenv("DATABASE_URL")
	if address == "" {
		return url.URL{Scheme: "postgres"}, nil
	}
	parsed, err := url.Parse(address)
	if err != nil || !strings.HasPrefix(parsed.Scheme, "postgres") {
		return url.URL{}, errors.New("DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE")
	}
	return *parsed, nil
}

func newDatabase(serverURL url.URL, name string) Database {
	serverURL.Path = "/" + name
	return Database{Name: name, URL: serverURL.String()}
}
