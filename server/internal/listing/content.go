package listing

import (
	"cmp"
	"slices"

	"github.com/lib/pq"

	"verandah/server/internal/apperror"
	"verandah/server/internal/geography"
	"verandah/server/internal/input"
	"verandah/server/internal/model"
)

func normalizeContent(content model.ListingContent) model.ListingContent {
	content.Title = input.CleanLine(content.Title)
	content.Description = input.TrimText(content.Description)
	content.BillsNote = input.CleanLine(content.BillsNote)
	content.AddressLine = input.CleanLine(content.AddressLine)
	content.RoomType = cmp.Or(content.RoomType, model.RoomPrivate)
	content.HouseholdGender = cmp.Or(content.HouseholdGender, model.HouseholdMixed)
	if content.BillsIncluded {
		content.BillsWeeklyEstimate = nil
	}
	// cleanLines also turns nil, which the driver would store as NULL, into an empty array.
	for _, lines := range []*pq.StringArray{&content.HouseRules, &content.HouseRulePresets, &content.Amenities, &content.Photos} {
		*lines = cleanLines(*lines)
	}
	return content
}

// cleanLines drops empty and repeated lines.
func cleanLines(lines []string) pq.StringArray {
	cleaned := pq.StringArray{}
	for _, line := range lines {
		if line = input.CleanLine(line); line != "" && !slices.Contains(cleaned, line) {
			cleaned = append(cleaned, line)
		}
	}
	return cleaned
}

func copySuburb(listing *model.Listing) error {
	var suburb geography.Suburb
	if listing.SuburbID != nil {
		var isFound bool
		if suburb, isFound = geography.FindSuburb(*listing.SuburbID); !isFound {
			return apperror.NewValidationError(apperror.FieldError{Field: "suburbId", Code: apperror.FieldInvalid})
		}
	}
	listing.Suburb, listing.State, listing.Postcode = suburb.Name, suburb.State, suburb.Postcode
	return nil
}
