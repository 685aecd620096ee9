package testserver

import (
	"context"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func createDatabase(t *testing.T) *pooledDatabase {
	t.Parallel()
	database, err := createPooledDatabase(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.drop(context.Background())) })
	return database
}

// execute runs statements in a separate session, which stays open.
func execute(t *testing.T, database *pooledDatabase, statements string) *pgx.Conn {
	connection, err := pgx.Connect(t.Context(), database.URL)
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close(context.Background()) })
	_, err = connection.Exec(t.Context(), statements)
	require.NoError(t, err)
	return connection
}

func TestResetDeletesRowsThatReferToEachOther(t *testing.T) {
	database := createDatabase(t)
	execute(t, database, `
		INSERT INTO users (id, phone) VALUES (gen_random_uuid(), '+61491570006');
		INSERT INTO sessions (id, user_id, expires_at) SELECT id, id, now() FROM users`)

	isReusable, err := database.reset(t.Context())

	require.NoError(t, err)
	assert.True(t, isReusable)
	var rowCount int
	require.NoError(t, database.connection.QueryRow(t.Context(),
		"SELECT (SELECT count(*) FROM users) + (SELECT count(*) FROM sessions)").Scan(&rowCount))
	assert.Zero(t, rowCount)
}

func TestResetEndsAnOpenTransaction(t *testing.T) {
	database := createDatabase(t)
	connection := execute(t, database, "BEGIN; INSERT INTO users (id, phone) VALUES (gen_random_uuid(), '+61491570006')")

	_, err := database.reset(t.Context())

	require.NoError(t, err)
	_, err = connection.Exec(t.Context(), "COMMIT")
	assert.Error(t, err)
}

func TestChangedSchemaOrReferenceTableIsNotReusable(t *testing.T) {
	for name, statement := range map[string]string{
		"constraint":  "ALTER TABLE listings ADD CHECK (address_line = '')",
		"trigger":     "DROP TRIGGER moderation_decisions_erase_note ON moderation_decisions",
		"updated row": "UPDATE bond_rules SET max_weeks = 2 WHERE state = 'NSW'",
		"deleted row": "DELETE FROM suburbs WHERE id = (SELECT min(id) FROM suburbs)",
	} {
		t.Run(name, func(t *testing.T) {
			database := createDatabase(t)
			execute(t, database, statement)

			isReusable, err := database.reset(t.Context())

			require.NoError(t, err)
			assert.False(t, isReusable)
		})
	}
}
