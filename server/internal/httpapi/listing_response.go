package httpapi

import (
	"verandah/server/api"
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
