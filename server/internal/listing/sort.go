package listing

import (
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
	// value is key as a non-negative double precision number, which a cursor stores; toKey converts it back.
	value clause.Expr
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
			value:     gorm.Expr("(extract(epoch FROM entry.published_at) * 1000000)::float8"),
			toKey:     func(value float64) any { return time.UnixMicro(int64(min(value, 1<<53))) },
		}, nil
	}
}

func newSmallIntegerOrder(column string) sortOrder {
	return sortOrder{
		key:       gorm.Expr(column),
		direction: "ASC",
		value:     gorm.Expr(column + "::float8"),
		toKey:     func(value float64) any { return int(min(value, math.MaxInt16)) },
	}
}

func newDistanceOrder(origin geography.Point) sortOrder {
	distance := gorm.Expr("(entry.location <-> project_location(?, ?))", origin.Lat, origin.Lng)
	return sortOrder{key: distance, direction: "ASC", value: distance, toKey: func(value float64) any { return value }, isNearestFirst: true}
}

// selectPage returns a subquery of listing_id and sort_value with at least one row more than the page, if there is one.
func (o sortOrder) selectPage(entries *gorm.DB, page database.PageRequest) (clause.Expr, error) {
	if page.Cursor != "" {
		cursor, err := database.DecodeCursor(page.Cursor)
		if err != nil {
			return clause.Expr{}, err
		}
		comparison := ">"
		if o.direction == "DESC" {
			comparison = "<"
		}
		value := math.Float64frombits(min(uint64(cursor.Value), math.Float64bits(math.MaxFloat64)))
		entries = entries.Where("(?, entry.listing_id) "+comparison+" (?, ?)", o.key, o.toKey(value), cursor.ID)
	}
	entries = entries.Select("entry.listing_id, ? AS sort_value", o.value)

	if o.isNearestFirst {
		return gorm.Expr("? ORDER BY sort_value FETCH FIRST (?::integer) ROWS WITH TIES", entries, page.GetSize()+1), nil
	}
	return gorm.Expr("? ORDER BY ? "+o.direction+", entry.listing_id "+o.direction+" LIMIT ?", entries, o.key, page.GetSize()+1), nil
}

func newSearchCursor(result SearchResult) database.Cursor {
	return database.Cursor{Value: int64(math.Float64bits(result.SortValue)), ID: result.ID}
}
