package listing

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"verandah/server/internal/access"
	"verandah/server/internal/apperror"
	"verandah/server/internal/database"
	"verandah/server/internal/geography"
	"verandah/server/internal/model"
)

const maxTotalCount = 1000

// Bounds is a map viewport.
type Bounds struct {
	SouthWest geography.Point
	NorthEast geography.Point
}

// SearchRequest selects one page of live listings.
type SearchRequest struct {
	Filter model.SearchFilter
	Bounds *Bounds
	Sort   Sort
	// Origin is the point that SortDistance measures from. It defaults to the campus.
	Origin *geography.Point
	Page   database.PageRequest
}

// SearchResult is a Summary with its position in the sort order.
type SearchResult struct {
	Summary
	SortValue float64
	// MatchCount is the number of results from the start of the page, up to maxTotalCount.
	MatchCount int
}

// SearchPage is a page of results. Only the first page has TotalCount, which stops at 1,000.
type SearchPage struct {
	database.Page[SearchResult]
	TotalCount *int
}

// SearchListings selects one page of IDs from the search_entries indexes, then joins their listings.
func (s *Service) SearchListings(ctx context.Context, viewerID uuid.UUID, request SearchRequest) (SearchPage, error) {
	if err := ValidateFilter(request.Filter); err != nil {
		return SearchPage{}, err
	}
	if bounds := request.Bounds; bounds != nil && (bounds.SouthWest.Lat > bounds.NorthEast.Lat || bounds.SouthWest.Lng > bounds.NorthEast.Lng) {
		return SearchPage{}, apperror.NewValidationError(apperror.FieldError{Field: "bounds", Code: apperror.FieldInvalid})
	}
	db := s.DB.WithContext(ctx)
	order, err := newSortOrder(request)
	if err != nil {
		return SearchPage{}, err
	}
	matches, err := order.selectKeysAfter(selectMatchingEntries(db, viewerID, request.Filter), request.Page.Cursor)
	if err != nil {
		return SearchPage{}, err
	}

	pageRows := db.Table("(?) page", selectPage(db, matches, request, order)).
		Joins("JOIN listings ON listings.id = page.listing_id")
	query := JoinCommute(pageRows, request.Filter.CampusID).
		Select(SummaryColumns + ", page.match_count, " + order.value + " AS sort_value").Order(order.getOrdering("page"))
	results, err := scanResults(query, request.Page.GetSize()+1)
	if err != nil {
		return SearchPage{}, fmt.Errorf("search listings: %w", err)
	}

	page := SearchPage{Page: database.NewPage(results, request.Page, newSearchCursor)}
	if request.Page.Cursor == "" {
		page.TotalCount = new(0)
		if len(results) > 0 {
			page.TotalCount = &results[0].MatchCount
		}
	}
	return page, nil
}

// scanResults replaces GORM's Find, whose reflection took an eighth of a search's CPU time.
func scanResults(query *gorm.DB, maxRowCount int) ([]SearchResult, error) {
	rows, err := query.Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()

	results := make([]SearchResult, 0, maxRowCount)
	var result SearchResult
	targets := append(result.listScanTargets(), &result.MatchCount, &result.SortValue)
	for rows.Next() {
		result = SearchResult{}
		if err := rows.Scan(targets...); err != nil {
			return nil, err
		}
		results = append(results, result)
	}
	return results, rows.Err()
}

// selectPage returns a subquery of listing_id, sort_key and match_count that has the first matches inside
// request.Bounds: a page, and one more if another page follows.
//
// The planner cannot tell a rare combination of filters from a common one, and would read a whole sort index for it.
// So the count decides: below maxTotalCount it has already found every match, and otherwise the sort index soon finds a page.
// Only one of the two branches runs. In the second, coalesce hides the viewport, whose matches the planner underestimates.
// The limits are literals so that PostgreSQL can reuse the plan.
func selectPage(db, matches *gorm.DB, request SearchRequest, order sortOrder) clause.Expr {
	rowCount := request.Page.GetSize() + 1
	isInBounds := gorm.Expr("true")
	if bounds := request.Bounds; bounds != nil {
		isInBounds = gorm.Expr("lat BETWEEN ? AND ? AND lng BETWEEN ? AND ?",
			bounds.SouthWest.Lat, bounds.NorthEast.Lat, bounds.SouthWest.Lng, bounds.NorthEast.Lng)
	}
	// A viewport and a suburb each have an index. Any other count names its filter groups, which excludes
	// no match and selects search_entries_group_index.
	isCounted := isInBounds
	if request.Bounds == nil && request.Filter.SuburbID == nil {
		isCounted = gorm.Expr("filter_group_id = ANY (ARRAY(?))", selectFilterGroupIDs(db, request.Filter))
	}
	statement := fmt.Sprintf(`
		WITH matches AS NOT MATERIALIZED (?),
			counted AS MATERIALIZED (SELECT listing_id, sort_key FROM matches WHERE ? LIMIT %[1]d),
			total AS (SELECT count(*) FROM counted)
		SELECT *, (TABLE total) AS match_count FROM (
			(SELECT * FROM counted WHERE (TABLE total) < %[1]d ORDER BY %[2]s LIMIT %[3]d)
			UNION ALL
			(SELECT listing_id, sort_key FROM matches WHERE (TABLE total) = %[1]d AND coalesce(?, false) %[4]s)
		) branches`, maxTotalCount, order.getOrdering("counted"), rowCount, order.getIndexScanClauses("matches", rowCount))
	return gorm.Expr(statement, matches, isCounted, isInBounds)
}

func selectMatchingEntries(db *gorm.DB, viewerID uuid.UUID, filter model.SearchFilter) *gorm.DB {
	return applyFilter(db.Table("search_entries entry"), filter).
		Where("entry.listing_id <> ALL (ARRAY(SELECT id FROM listings WHERE host_id = ANY (ARRAY(?))))", access.SelectHiddenUserIDs(viewerID))
}
