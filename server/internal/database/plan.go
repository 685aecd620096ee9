package database

import (
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// HideFromPlanner returns value, cast to sqlType, in a subquery. PostgreSQL then reuses one plan for all values,
// where it would otherwise plan each execution, which can take longer than the execution. sqlType is SQL, never user input.
func HideFromPlanner(value any, sqlType string) clause.Expr {
	// The outer cast keeps ANY from treating an array as a subquery of rows.
	return gorm.Expr("(SELECT ?::"+sqlType+")::"+sqlType, value)
}
