package httpapi

import (
	"cmp"
	"context"

	"verandah/server/api"
	"verandah/server/internal/apperror"
	"verandah/server/internal/auth"
	"verandah/server/internal/geography"
	"verandah/server/internal/listing"
	"verandah/server/internal/model"
)

func (h *Handler) SearchListings(ctx context.Context, request api.SearchListingsRequestObject) (api.SearchListingsResponseObject, error) {
	searchRequest, err := newSearchRequest(request.Params)
	if err != nil {
		return nil, err
	}
	page, err := h.Listings.SearchListings(ctx, auth.UserFromContext(ctx).ID, searchRequest)
	if err != nil {
		return nil, err
	}
	return api.SearchListings200JSONResponse{
		Items:      mapSlice(page.Items, func(result listing.SearchResult) api.ListingSummary { return newListingSummaryResponse(result.Summary) }),
		NextCursor: page.NextCursor,
		TotalCount: page.TotalCount,
	}, nil
}

func (h *Handler) GetListing(ctx context.Context, request api.GetListingRequestObject) (api.GetListingResponseObject, error) {
	viewer := auth.UserFromContext(ctx)
	detail, err := h.Listings.ViewListing(ctx, viewer.ID, request.ID, getValue(cmp.Or(request.Params.CampusID, viewer.CampusID)))
	if err != nil {
		return nil, err
	}
	return api.GetListing200JSONResponse(newListingResponse(detail)), nil
}

func (h *Handler) GetListingAddress(ctx context.Context, request api.GetListingAddressRequestObject) (api.GetListingAddressResponseObject, error) {
	revealedListing, err := h.Listings.GetListingWithAddress(ctx, auth.UserFromContext(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetListingAddress200JSONResponse(newListingAddressResponse(revealedListing)), nil
}

func (h *Handler) GetListingTranslation(ctx context.Context, request api.GetListingTranslationRequestObject) (api.GetListingTranslationResponseObject, error) {
	translation, err := h.Listings.TranslateListing(ctx, auth.UserFromContext(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetListingTranslation200JSONResponse{
		Status:      api.ListingTranslationStatus(translation.Status),
		Title:       translation.Title,
		Description: translation.Description,
		BillsNote:   translation.BillsNote,
		HouseRules:  translation.HouseRules,
	}, nil
}

func newSearchRequest(parameters api.SearchListingsParams) (listing.SearchRequest, error) {
	request := listing.SearchRequest{
		Filter: newSearchFilter(api.SearchFilter{
			CampusID:          parameters.CampusID,
			State:             parameters.State,
			SuburbID:          parameters.SuburbID,
			MaxRentWeekly:     parameters.MaxRentWeekly,
			MaxCommuteMinutes: parameters.MaxCommuteMinutes,
			RoomType:          parameters.RoomType,
			BillsIncluded:     parameters.BillsIncluded,
			Furnished:         parameters.Furnished,
			HouseholdGender:   parameters.HouseholdGender,
			MoveIn:            parameters.MoveIn,
		}),
		Sort: listing.Sort(getValue(parameters.Sort)),
		Page: newPageRequest(parameters.Cursor, parameters.Limit),
	}
	if edges := getValue(parameters.Bounds); len(edges) == 4 {
		request.Bounds = &listing.Bounds{SouthWest: geography.Point{Lat: edges[0], Lng: edges[1]}, NorthEast: geography.Point{Lat: edges[2], Lng: edges[3]}}
	}
	switch {
	case parameters.Lat != nil && parameters.Lng != nil:
		request.Origin = &geography.Point{Lat: *parameters.Lat, Lng: *parameters.Lng}
	case parameters.Lat != nil:
		return request, apperror.NewValidationError(apperror.FieldError{Field: "lng", Code: apperror.FieldRequired})
	case parameters.Lng != nil:
		return request, apperror.NewValidationError(apperror.FieldError{Field: "lat", Code: apperror.FieldRequired})
	}
	return request, nil
}

func newSearchFilter(filter api.SearchFilter) model.SearchFilter {
	return model.SearchFilter{
		CampusID:          getValue(filter.CampusID),
		State:             convertOptionalString[model.State](filter.State),
		SuburbID:          filter.SuburbID,
		MaxRentWeekly:     filter.MaxRentWeekly,
		MaxCommuteMinutes: filter.MaxCommuteMinutes,
		RoomType:          convertOptionalString[model.RoomType](filter.RoomType),
		BillsIncluded:     filter.BillsIncluded,
		Furnished:         filter.Furnished,
		HouseholdGender:   convertOptionalString[model.HouseholdGender](filter.HouseholdGender),
		MoveIn:            getOptionalTime(filter.MoveIn),
	}
}
