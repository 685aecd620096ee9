package listing

import (
	"fmt"
	"strings"

	"gorm.io/gorm"

	"verandah/server/internal/apperror"
	"verandah/server/internal/database"
	"verandah/server/internal/geography"
	"verandah/server/internal/model"
)

// filterRule is one search filter. Its condition compares the search_entries row `entry` with @value.
type filterRule struct {
	// column is the filter's column in a table that embeds model.SearchFilter.
	column    string
	valueType string
	condition string
	getValue  func(model.SearchFilter) any
}

// groupRules also apply to a row of filter_groups.
var groupRules = []filterRule{
	{"room_type", "text", "entry.room_type = @value", func(f model.SearchFilter) any { return getOptional(f.RoomType) }},
	{"household_gender", "text", "entry.household_gender = @value", func(f model.SearchFilter) any { return getOptional(f.HouseholdGender) }},
	{"max_commute_minutes", "smallint", "entry.commute_minutes <= @value", func(f model.SearchFilter) any { return getOptional(f.MaxCommuteMinutes) }},
}

var filterRules = append([]filterRule{
	{"state", "text", "entry.state = @value", func(f model.SearchFilter) any { return getOptional(f.State) }},
	{"suburb_id", "integer", "entry.suburb_id = @value", func(f model.SearchFilter) any { return getOptional(f.SuburbID) }},
	{"max_rent_weekly", "smallint", "entry.rent_weekly <= @value", func(f model.SearchFilter) any { return getOptional(f.MaxRentWeekly) }},
	{"bills_included", "boolean", "entry.bills_included = @value", func(f model.SearchFilter) any { return getOptional(f.BillsIncluded) }},
	{"furnished", "boolean", "entry.furnished = @value", func(f model.SearchFilter) any { return getOptional(f.Furnished) }},
	{"move_in", "date", "entry.available_from <= @value", func(f model.SearchFilter) any { return getOptional(f.MoveIn) }},
	{"move_in", "date", "coalesce(entry.available_until, 'infinity') >= @value", func(f model.SearchFilter) any { return getOptional(f.MoveIn) }},
}, groupRules...)

func getOptional[Value any](pointer *Value) any {
	if pointer == nil {
		return nil
	}
	return *pointer
}

// applyFilter restricts a query on `search_entries entry` to filter.
func applyFilter(query *gorm.DB, filter model.SearchFilter) *gorm.DB {
	return applyRules(query.Where("entry.campus_id = ?", database.HideFromPlanner(filter.CampusID, "uuid")), filterRules, filter)
}

// selectFilterGroupIDs is a subquery of the filter groups that can hold a match of filter.
func selectFilterGroupIDs(db *gorm.DB, filter model.SearchFilter) *gorm.DB {
	return applyRules(db.Table("filter_groups entry").Select("id"), groupRules, filter)
}

func applyRules(query *gorm.DB, rules []filterRule, filter model.SearchFilter) *gorm.DB {
	for _, rule := range rules {
		if value := rule.getValue(filter); value != nil {
			query = query.Where(strings.Replace(rule.condition, "@value", "?", 1), database.HideFromPlanner(value, rule.valueType))
		}
	}
	return query
}

// GetStoredFilterCondition is applyFilter for filters that are rows: it joins `search_entries entry` to tableName,
// which embeds model.SearchFilter.
func GetStoredFilterCondition(tableName string) string {
	conditions := []string{"entry.campus_id = " + tableName + ".campus_id"}
	for _, rule := range filterRules {
		column := tableName + "." + rule.column
		conditions = append(conditions, fmt.Sprintf("(%s IS NULL OR %s)", column, strings.Replace(rule.condition, "@value", column, 1)))
	}
	return strings.Join(conditions, " AND ")
}

// ValidateFilter rejects what the schema cannot: unknown IDs, and a commute limit without a campus.
func ValidateFilter(filter model.SearchFilter) error {
	var fields []apperror.FieldError
	if _, isFound := geography.FindCampus(filter.CampusID); filter.HasCampus() && !isFound {
		fields = append(fields, apperror.FieldError{Field: "campusId", Code: apperror.FieldInvalid})
	}
	if filter.MaxCommuteMinutes != nil && !filter.HasCampus() {
		fields = append(fields, apperror.FieldError{Field: "maxCommuteMinutes", Code: apperror.CampusRequired})
	}
	if filter.SuburbID != nil {
		if _, isFound := geography.FindSuburb(*filter.SuburbID); !isFound {
			fields = append(fields, apperror.FieldError{Field: "suburbId", Code: apperror.FieldInvalid})
		}
	}
	if len(fields) > 0 {
		return apperror.NewValidationError(fields...)
	}
	return nil
}
