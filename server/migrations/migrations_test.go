package migrations_test

import (
	"context"
	"database/sql"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"verandah/server/dev/localdb"
	"verandah/server/migrations"
)

// openDatabaseAtVersion returns a temporary database that has the migrations up to and including version.
func openDatabaseAtVersion(t *testing.T, version int64) *sql.DB {
	database, err := localdb.CreateTemporary(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Drop(context.Background())) })
	pool, err := sql.Open("pgx", database.URL)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, pool.Close()) })

	_, err = pool.ExecContext(t.Context(), "DROP SCHEMA public CASCADE; CREATE SCHEMA public")
	require.NoError(t, err)
	require.NoError(t, migrations.ApplyUpTo(t.Context(), pool, version))
	return pool
}

func TestUpgradeFromVersion16KeepsTheSearchEntries(t *testing.T) {
	pool := openDatabaseAtVersion(t, 16)
	_, err := pool.ExecContext(t.Context(), `
		INSERT INTO users (phone) VALUES ('+61491570110');
		INSERT INTO listings (id, host_id, status, room_type, rent_weekly, bond_amount, available_from, suburb_id)
		SELECT gen_random_uuid(), id, 'live', 'ensuite', 300, 1200, '2027-02-01', (SELECT min(id) FROM suburbs) FROM users;
		INSERT INTO listing_commutes (listing_id, campus_id, minutes) SELECT listings.id, campuses.id, 20 FROM listings, campuses LIMIT 1;
		INSERT INTO search_entries SELECT * FROM search_entry_source`)
	require.NoError(t, err)

	require.NoError(t, migrations.Apply(t.Context(), pool))

	var matchingRowCount int
	err = pool.QueryRowContext(t.Context(), "SELECT count(*) FROM (TABLE search_entries INTERSECT TABLE search_entry_source) matching").Scan(&matchingRowCount)
	require.NoError(t, err)
	assert.Equal(t, 2, matchingRowCount)
}
