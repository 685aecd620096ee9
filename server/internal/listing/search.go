package listing

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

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
	entries, err := order.selectPage(selectMatchingEntries(db, viewerID, request), request.Page)
	if err != nil {
		return SearchPage{}, err
	}

	var results []SearchResult
	err = JoinCommute(db.Table("(?) page", entries).Joins("JOIN listings ON listings.id = page.listing_id"), request.Filter.CampusID).
		Select(SummaryColumns + ", page.sort_value").Order("page.sort_value " + order.direction + ", page.listing_id " + order.direction).
		Find(&results).Error
	if err != nil {
		return SearchPage{}, fmt.Errorf("search listings: %w", err)
	}
	page := SearchPage{Page: database.NewPage(results, request.Page, newSearchCursor)}

	if request.Page.Cursor == "" {
		page.TotalCount = new(len(page.Items))
		if page.NextCursor != nil {
			capped := selectMatchingEntries(db, viewerID, request).Select("1").Limit(maxTotalCount)
			err = db.Table("(?) capped", capped).Select("count(*)").Find(page.TotalCount).Error
		}
	}
	return page, err
}

func selectMatchingEntries(db *gorm.DB, viewerID uuid.UUID, request SearchRequest) *gorm.DB {
	query := applyFilter(db.Table("search_entries entry"), request.Filter).
		Where("entry.listing_id <> ALL (ARRAY(SELECT id FROM listings WHERE host_id = ANY (ARRAY(?))))", access.SelectHiddenUserIDs(viewerID))
	if bounds := request.Bounds; bounds != nil {
		query = query.Where("entry.location <@ box(project_location(?, ?), project_location(?, ?))",
			bounds.SouthWest.Lat, bounds.SouthWest.Lng, bounds.NorthEast.Lat, bounds.NorthEast.Lng)
	}
	return query
}
