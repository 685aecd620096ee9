package httpapi

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"verandah/server/api"
	"verandah/server/internal/auth"
	"verandah/server/internal/geography"
	"verandah/server/internal/model"
	"verandah/server/internal/saved"
)

func (h *Handler) ListSavedListings(ctx context.Context, request api.ListSavedListingsRequestObject) (api.ListSavedListingsResponseObject, error) {
	user, parameters := auth.UserFromContext(ctx), request.Params
	page, err := h.Saved.ListListings(ctx, user.ID, getValue(cmp.Or(parameters.CampusID, user.CampusID)), newPageRequest(parameters.Cursor, parameters.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListSavedListings200JSONResponse{
		Items:      mapSlice(page.Items, func(item saved.Listing) api.ListingSummary { return newListingSummaryResponse(item.Summary) }),
		NextCursor: page.NextCursor,
	}, nil
}

func (h *Handler) ListSavedListingIDs(ctx context.Context, _ api.ListSavedListingIDsRequestObject) (api.ListSavedListingIDsResponseObject, error) {
	listingIDs, err := h.Saved.ListListingIDs(ctx, auth.UserFromContext(ctx).ID)
	if err != nil {
		return nil, err
	}
	return api.ListSavedListingIDs200JSONResponse{Items: append([]uuid.UUID{}, listingIDs...)}, nil
}

func (h *Handler) SaveListing(ctx context.Context, request api.SaveListingRequestObject) (api.SaveListingResponseObject, error) {
	if err := h.Saved.SaveListing(ctx, auth.UserFromContext(ctx).ID, request.ID); err != nil {
		return nil, err
	}
	return api.SaveListing204Response{}, nil
}

func (h *Handler) UnsaveListing(ctx context.Context, request api.UnsaveListingRequestObject) (api.UnsaveListingResponseObject, error) {
	if err := h.Saved.UnsaveListing(ctx, auth.UserFromContext(ctx).ID, request.ID); err != nil {
		return nil, err
	}
	return api.UnsaveListing204Response{}, nil
}

func (h *Handler) ListSavedSearches(ctx context.Context, _ api.ListSavedSearchesRequestObject) (api.ListSavedSearchesResponseObject, error) {
	searches, err := h.Saved.ListSearches(ctx, auth.UserFromContext(ctx).ID)
	if err != nil {
		return nil, err
	}
	return api.ListSavedSearches200JSONResponse{Items: mapSlice(searches, newSavedSearchResponse)}, nil
}

func (h *Handler) SaveSearch(ctx context.Context, request api.SaveSearchRequestObject) (api.SaveSearchResponseObject, error) {
	search, err := h.Saved.SaveSearch(ctx, auth.UserFromContext(ctx).ID, request.ID, newSearchFilter(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.SaveSearch200JSONResponse(newSavedSearchResponse(search)), nil
}

func (h *Handler) DeleteSavedSearch(ctx context.Context, request api.DeleteSavedSearchRequestObject) (api.DeleteSavedSearchResponseObject, error) {
	if err := h.Saved.DeleteSearch(ctx, auth.UserFromContext(ctx).ID, request.ID); err != nil {
		return nil, err
	}
	return api.DeleteSavedSearch204Response{}, nil
}

func newSavedSearchResponse(search model.SavedSearch) api.SavedSearch {
	response := api.SavedSearch{
		ID:        search.ID,
		CreatedAt: search.CreatedAt,
		Filter: api.SearchFilter{
			CampusID:          omitZero(search.CampusID),
			State:             convertOptionalString[api.State](search.State),
			SuburbID:          search.SuburbID,
			MaxRentWeekly:     search.MaxRentWeekly,
			MaxCommuteMinutes: search.MaxCommuteMinutes,
			RoomType:          convertOptionalString[api.RoomType](search.RoomType),
			BillsIncluded:     search.BillsIncluded,
			Furnished:         search.Furnished,
			HouseholdGender:   convertOptionalString[api.HouseholdGender](search.HouseholdGender),
			MoveIn:            newOptionalDate(search.MoveIn),
		},
	}
	if suburb, isFound := geography.FindSuburb(getValue(search.SuburbID)); isFound {
		response.Suburb = new(newSuburbResponse(suburb))
	}
	return response
}
