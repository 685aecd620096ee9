package telemetry

import (
	"context"
	"database/sql"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"verandah/server/dev/localdb"
)

func newMetricsWithDatabase(t *testing.T) (*Metrics, *sql.DB) {
	t.Helper()
	testDatabase, err := localdb.CreateTemporary(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, testDatabase.Drop(context.Background())) })
	db, err := sql.Open("pgx", testDatabase.URL)
	require.NoError(t, err)
	t.Cleanup(func() { _ = db.Close() })

	metrics := NewMetrics()
	metrics.RegisterDatabase(db)
	return metrics, db
}

func TestJobsAreCountedByKindAndState(t *testing.T) {
	metrics, db := newMetricsWithDatabase(t)
	_, err := db.ExecContext(t.Context(), `INSERT INTO river_job (kind, args, max_attempts) VALUES ('sample', '{}', 1), ('sample', '{}', 1)`)
	require.NoError(t, err)

	assert.Contains(t, scrapeMetrics(t, metrics), `verandah_jobs{kind="sample",state="available"} 2`)
}

func TestOtherMetricsAreServedWhileTheDatabaseIsDown(t *testing.T) {
	metrics, db := newMetricsWithDatabase(t)
	require.NoError(t, db.Close())

	assert.Contains(t, scrapeMetrics(t, metrics), "go_goroutines")
}
