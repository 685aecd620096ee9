package migrations

import (
	"context"
	"database/sql"
	"encoding/json"
	"fmt"

	"verandah/server/internal/geography"
)

// upsertGeography copies the bundled campuses and suburbs into the tables that foreign keys refer to.
// A release that changes the bundled data registers it again under a new version.
func upsertGeography(ctx context.Context, tx *sql.Tx) error {
	err := executeWithRows(ctx, tx, geography.ListCampuses(), `
		INSERT INTO campuses (id, name, state, lat, lng)
		SELECT * FROM json_to_recordset($1) AS bundled("ID" uuid, "Name" text, "State" text, lat float8, lng float8)
		ON CONFLICT (id) DO UPDATE SET name = excluded.name, lat = excluded.lat, lng = excluded.lng`)
	if err != nil {
		return fmt.Errorf("upsert campuses: %w", err)
	}
	err = executeWithRows(ctx, tx, geography.ListSuburbs(), `
		INSERT INTO suburbs (id, name, state, postcode, lat, lng)
		SELECT * FROM json_to_recordset($1) AS bundled("ID" integer, "Name" text, "State" text, "Postcode" text, lat float8, lng float8)
		ON CONFLICT (id) DO UPDATE SET name = excluded.name, lat = excluded.lat, lng = excluded.lng`)
	if err != nil {
		return fmt.Errorf("upsert suburbs: %w", err)
	}
	return nil
}

func executeWithRows(ctx context.Context, tx *sql.Tx, rows any, statement string) error {
	rowsJSON, err := json.Marshal(rows)
	if err != nil {
		return err
	}
	_, err = tx.ExecContext(ctx, statement, string(rowsJSON))
	return err
}
