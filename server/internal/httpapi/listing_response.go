package httpapi

import (
	openapitypes "github.com/oapi-codegen/runtime/types"

	"verandah/server/api"
	"verandah/server/internal/commute"
	"verandah/server/internal/geography"
	"verandah/server/internal/listing"
	"verandah/server/internal/model"
)

func newListingPreviewResponse(listing *model.Listing) api.ListingPreview {
	preview := api.ListingPreview{
		ID:         listing.ID,
		Title:      listing.Title,
		Suburb:     listing.Suburb,
		State:      api.State(listing.State),
		RentWeekly: listing.RentWeekly,
		Status:     api.ListingStatus(listing.Status),
	}
	if photoKeys := listing.GetPhotoKeys(); len(photoKeys) > 0 {
		preview.PhotoKey = &photoKeys[0]
	}
	return preview
}

// newListingAddressResponse is for callers for whom access.CanReadAddress holds.
func newListingAddressResponse(listing *model.Listing) api.ListingAddress {
	return api.ListingAddress{
		AddressLine: listing.AddressLine,
		Suburb:      listing.Suburb,
		State:       api.State(listing.State),
		Postcode:    listing.Postcode,
		Lat:         listing.Lat,
		Lng:         listing.Lng,
	}
}

func newListingSummaryResponse(summary listing.Summary) api.ListingSummary {
	return api.ListingSummary{
		ID:                  summary.ID,
		Title:               summary.Title,
		Suburb:              summary.Suburb,
		State:               api.State(summary.State),
		Status:              api.ListingStatus(summary.Status),
		RentWeekly:          summary.RentWeekly,
		RoomType:            api.RoomType(summary.RoomType),
		Furnished:           summary.Furnished,
		BillsIncluded:       summary.BillsIncluded,
		AvailableFrom:       openapitypes.Date{Time: summary.AvailableFrom},
		VerifiedBadge:       summary.VerifiedBadge,
		Photos:              convertStrings[string](summary.Photos),
		ApproximateLocation: api.Coordinates{Lat: summary.ApproximateLat, Lng: summary.ApproximateLng},
		CommuteMinutes:      summary.CommuteMinutes,
		CommuteSource:       convertOptionalString[api.CommuteSource](summary.CommuteSource),
	}
}

func newListingResponse(detail *listing.Detail) api.Listing {
	response := api.Listing{
		ID:                  detail.ID,
		Title:               detail.Title,
		Description:         detail.Description,
		Language:            api.Language(detail.Language),
		Suburb:              detail.Suburb,
		Postcode:            detail.Postcode,
		State:               api.State(detail.State),
		Status:              api.ListingStatus(detail.Status),
		RentWeekly:          detail.RentWeekly,
		BondAmount:          *detail.BondAmount,
		RoomType:            api.RoomType(detail.RoomType),
		Furnished:           detail.Furnished,
		BillsIncluded:       detail.BillsIncluded,
		BillsNote:           detail.BillsNote,
		BillsWeeklyEstimate: detail.BillsWeeklyEstimate,
		Amenities:           convertStrings[api.Amenity](detail.Amenities),
		HouseRulePresets:    convertStrings[api.HouseRulePreset](detail.HouseRulePresets),
		HouseRules:          convertStrings[string](detail.HouseRules),
		AvailableFrom:       *newOptionalDate(detail.AvailableFrom),
		AvailableUntil:      newOptionalDate(detail.AvailableUntil),
		MinimumStayWeeks:    detail.MinimumStayWeeks,
		OccupantCount:       detail.OccupantCount,
		HouseholdGender:     api.HouseholdGender(detail.HouseholdGender),
		IsHostResident:      detail.IsHostResident,
		VerifiedBadge:       detail.VerifiedBadge,
		Photos:              convertStrings[string](detail.Photos),
		ApproximateLocation: api.Coordinates{Lat: detail.ApproximateLat, Lng: detail.ApproximateLng},
		TimeZone:            geography.GetListingTimeZone(&detail.Listing).String(),
		Host:                newPublicUserResponse(&detail.Host),
	}
	if detail.VideoKey != nil {
		response.Video = &api.ListingVideo{Key: *detail.VideoKey, DurationSec: detail.VideoDurationSec}
	}
	if detail.Journey != nil {
		response.Commute = new(newCommuteResponse(detail.Journey))
	}
	if detail.CanReadAddress {
		response.Address = new(newListingAddressResponse(&detail.Listing))
	}
	return response
}

func newCommuteResponse(journey *commute.Journey) api.Commute {
	return api.Commute{
		Minutes:        journey.Minutes,
		Source:         api.CommuteSource(journey.Source),
		WalkingMinutes: journey.WalkingMinutes,
		TransferCount:  journey.TransferCount,
		Legs: mapSlice(journey.Legs, func(leg commute.Leg) api.CommuteLeg {
			return api.CommuteLeg{Mode: api.CommuteLegMode(leg.Mode), Line: leg.Line, Minutes: leg.Minutes}
		}),
	}
}
