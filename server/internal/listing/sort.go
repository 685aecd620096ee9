package listing

import (
	"fmt"
	"math"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"verandah/server/internal/apperror"
	"verandah/server/internal/database"
	"verandah/server/internal/geography"
)

// Sort is a search order. The zero value is SortNewest.
type Sort string

// The search orders.
const (
	SortNewest   Sort = "newest"
	SortCommute  Sort = "commute"
	SortRent     Sort = "rent"
	SortDistance Sort = "distance"
)

// sortOrder sorts search entries by key, then by listing ID.
type sortOrder struct {
	key       clause.Expr
	direction string
	// value converts page.sort_key to a non-negative double precision number, which a cursor stores; toKey converts it back.
	value string
	toKey func(value float64) any
	// isNearestFirst marks a GiST scan, which cannot also order by ID.
	isNearestFirst bool
}

func newSortOrder(request SearchRequest) (sortOrder, error) {
	campusRequiredError := apperror.FieldError{Field: "sort", Code: apperror.CampusRequired}
	switch request.Sort {
	case SortRent:
		return newSmallIntegerOrder("entry.rent_weekly"), nil
	case SortCommute:
		if !request.Filter.HasCampus() {
			return sortOrder{}, apperror.NewValidationError(campusRequiredError)
		}
		return newSmallIntegerOrder("entry.commute_minutes"), nil
	case SortDistance:
		if request.Origin != nil {
			return newDistanceOrder(*request.Origin), nil
		}
		if campus, isFound := geography.FindCampus(request.Filter.CampusID); isFound {
			return newDistanceOrder(campus.Point), nil
		}
		return sortOrder{}, apperror.NewValidationError(campusRequiredError)
	default:
		return sortOrder{
			key:       gorm.Expr("entry.published_at"),
			direction: "DESC",
			value:     "(extract(epoch FROM page.sort_key) * 1000000)::float8",
			toKey:     func(value float64) any { return time.UnixMicro(int64(min(value, 1<<53))) },
		}, nil
	}
}

func newSmallIntegerOrder(column string) sortOrder {
	return sortOrder{
		key:       gorm.Expr(column),
		direction: "ASC",
		value:     "page.sort_key::float8",
		toKey:     func(value float64) any { return int(min(value, math.MaxInt16)) },
	}
}

func newDistanceOrder(origin geography.Point) sortOrder {
	return sortOrder{
		key:            gorm.Expr("(project_location(entry.lat, entry.lng) <-> project_location(?, ?))", origin.Lat, origin.Lng),
		direction:      "ASC",
		value:          "page.sort_key",
		toKey:          func(value float64) any { return value },
		isNearestFirst: true,
	}
}

// selectKeysAfter selects listing_id, lat, lng, filter_group_id and sort_key from the entries that follow encodedCursor, which may be empty.
func (o sortOrder) selectKeysAfter(entries *gorm.DB, encodedCursor string) (*gorm.DB, error) {
	entries = entries.Select("entry.listing_id, entry.lat, entry.lng, entry.filter_group_id, ? AS sort_key", o.key)
	if encodedCursor == "" {
		return entries, nil
	}
	cursor, err := database.DecodeCursor(encodedCursor)
	if err != nil {
		return nil, err
	}
	comparison := ">"
	if o.direction == "DESC" {
		comparison = "<"
	}
	value := math.Float64frombits(min(uint64(cursor.Value), math.Float64bits(math.MaxFloat64)))
	return entries.Where("(?, entry.listing_id) "+comparison+" (?, ?)", o.key, o.toKey(value), cursor.ID), nil
}

// getOrdering returns the ORDER BY list for a table of listing_id and sort_key.
func (o sortOrder) getOrdering(tableName string) string {
	return fmt.Sprintf("%[1]s.sort_key %[2]s, %[1]s.listing_id %[2]s", tableName, o.direction)
}

// getIndexScanClauses returns the clauses that read at least the first rowCount rows from the order's index.
func (o sortOrder) getIndexScanClauses(tableName string, rowCount int) string {
	if o.isNearestFirst {
		return fmt.Sprintf("ORDER BY %s.sort_key FETCH FIRST %d ROWS WITH TIES", tableName, rowCount)
	}
	return fmt.Sprintf("ORDER BY %s LIMIT %d", o.getOrdering(tableName), rowCount)
}

func newSearchCursor(result SearchResult) database.Cursor {
	return database.Cursor{Value: int64(math.Float64bits(result.SortValue)), ID: result.ID}
}
