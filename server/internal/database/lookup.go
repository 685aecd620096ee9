package database

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// FindByIDs reads the rows that ids name with one query. An ID that names no row is absent from the result.
func FindByIDs[Row any](db *gorm.DB, ids []uuid.UUID, getID func(*Row) uuid.UUID) (map[uuid.UUID]*Row, error) {
	var rows []*Row
	if err := db.Find(&rows, "id IN ?", ids).Error; err != nil {
		return nil, fmt.Errorf("read %T by ID: %w", rows, err)
	}
	rowsByID := make(map[uuid.UUID]*Row, len(rows))
	for _, row := range rows {
		rowsByID[getID(row)] = row
	}
	return rowsByID, nil
}
