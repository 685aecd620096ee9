package httpapi

import (
	"context"

	"github.com/google/uuid"

	"verandah/server/api"
	"verandah/server/internal/auth"
	"verandah/server/internal/geography"
	"verandah/server/internal/listing"
	"verandah/server/internal/model"
)

func (h *Handler) ListHostListings(ctx context.Context, request api.ListHostListingsRequestObject) (api.ListHostListingsResponseObject, error) {
	page, err := h.Listings.ListHostListings(ctx, auth.UserFromContext(ctx).ID, newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListHostListings200JSONResponse{Items: mapSlice(page.Items, newHostListingResponse), NextCursor: page.NextCursor}, nil
}

func (h *Handler) GetHostListing(ctx context.Context, request api.GetHostListingRequestObject) (api.GetHostListingResponseObject, error) {
	hostListing, err := h.Listings.GetHostListing(ctx, auth.UserFromContext(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetHostListing200JSONResponse(newHostListingResponse(hostListing)), nil
}

func (h *Handler) SaveHostListing(ctx context.Context, request api.SaveHostListingRequestObject) (api.SaveHostListingResponseObject, error) {
	hostListing, err := h.Listings.SaveListing(ctx, auth.UserFromContext(ctx), request.ID, newListingEdit(request.Body))
	if err != nil {
		return nil, err
	}
	return api.SaveHostListing200JSONResponse(newHostListingResponse(hostListing)), nil
}

func (h *Handler) PublishHostListing(ctx context.Context, request api.PublishHostListingRequestObject) (api.PublishHostListingResponseObject, error) {
	hostListing, err := h.Listings.PublishListing(ctx, auth.UserFromContext(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.PublishHostListing200JSONResponse(newHostListingResponse(hostListing)), nil
}

func (h *Handler) PauseHostListing(ctx context.Context, request api.PauseHostListingRequestObject) (api.PauseHostListingResponseObject, error) {
	hostListing, err := h.Listings.PauseListing(ctx, auth.UserFromContext(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.PauseHostListing200JSONResponse(newHostListingResponse(hostListing)), nil
}

func (h *Handler) FillHostListing(ctx context.Context, request api.FillHostListingRequestObject) (api.FillHostListingResponseObject, error) {
	hostListing, err := h.Listings.FillListing(ctx, auth.UserFromContext(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.FillHostListing200JSONResponse(newHostListingResponse(hostListing)), nil
}

func (h *Handler) ConfirmHostListingAvailability(ctx context.Context, request api.ConfirmHostListingAvailabilityRequestObject) (api.ConfirmHostListingAvailabilityResponseObject, error) {
	hostListing, err := h.Listings.ConfirmAvailability(ctx, auth.UserFromContext(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.ConfirmHostListingAvailability200JSONResponse(newHostListingResponse(hostListing)), nil
}

func (h *Handler) DuplicateHostListing(ctx context.Context, request api.DuplicateHostListingRequestObject) (api.DuplicateHostListingResponseObject, error) {
	hostListing, err := h.Listings.DuplicateListing(ctx, auth.UserFromContext(ctx), request.ID, request.Body.ID)
	if err != nil {
		return nil, err
	}
	return api.DuplicateHostListing200JSONResponse(newHostListingResponse(hostListing)), nil
}

func (h *Handler) RemoveHostListing(ctx context.Context, request api.RemoveHostListingRequestObject) (api.RemoveHostListingResponseObject, error) {
	if err := h.Listings.RemoveOwnListing(ctx, auth.UserFromContext(ctx).ID, request.ID); err != nil {
		return nil, err
	}
	return api.RemoveHostListing204Response{}, nil
}

func newListingEdit(content *api.ListingContent) listing.Edit {
	return listing.Edit{
		ListingContent: model.ListingContent{
			Title:               getValue(content.Title),
			Description:         getValue(content.Description),
			RoomType:            model.RoomType(getValue(content.RoomType)),
			RentWeekly:          getValue(content.RentWeekly),
			BondAmount:          content.BondAmount,
			AvailableFrom:       getOptionalTime(content.AvailableFrom),
			AvailableUntil:      getOptionalTime(content.AvailableUntil),
			MinimumStayWeeks:    content.MinimumStayWeeks,
			Furnished:           getValue(content.Furnished),
			BillsIncluded:       getValue(content.BillsIncluded),
			BillsNote:           getValue(content.BillsNote),
			BillsWeeklyEstimate: content.BillsWeeklyEstimate,
			Amenities:           convertStrings[string](getValue(content.Amenities)),
			HouseRulePresets:    convertStrings[string](getValue(content.HouseRulePresets)),
			HouseRules:          getValue(content.HouseRules),
			OccupantCount:       getValue(content.OccupantCount),
			HouseholdGender:     model.HouseholdGender(getValue(content.HouseholdGender)),
			IsHostResident:      getValue(content.IsHostResident),
			Photos:              mapSlice(getValue(content.Photos), uuid.UUID.String),
			SuburbID:            content.SuburbID,
			AddressLine:         getValue(content.AddressLine),
			Lat:                 getValue(content.Location).Lat,
			Lng:                 getValue(content.Location).Lng,
		},
		VideoKey:            content.VideoKey,
		IsVideoFilmedByHost: getValue(content.IsVideoFilmedByHost),
	}
}

func newHostListingResponse(hostListing *listing.HostListing) api.HostListing {
	response := api.HostListing{
		ID:                hostListing.ID,
		Status:            api.ListingStatus(hostListing.Status),
		Content:           newListingContentResponse(hostListing),
		VideoStatus:       convertOptionalString[api.HostListingVideoStatus](hostListing.VideoStatus),
		VerifiedBadge:     hostListing.VerifiedBadge,
		IsInReview:        hostListing.IsInReview,
		IsAddressLocked:   hostListing.IsAddressLocked,
		ViewCount:         hostListing.ViewCount,
		ThreadCount:       hostListing.ThreadCount,
		UnreadThreadCount: hostListing.UnreadThreadCount,
		UpdatedAt:         hostListing.UpdatedAt,
	}
	if suburb, isFound := geography.FindSuburb(getValue(hostListing.SuburbID)); isFound {
		response.Suburb = new(newSuburbResponse(suburb))
	}
	if hostListing.AvailabilityAskedAt != nil {
		response.PausesAt = new(hostListing.AvailabilityAskedAt.Add(listing.AvailabilityAnswerPeriod))
	}
	return response
}

func newListingContentResponse(hostListing *listing.HostListing) api.ListingContent {
	return api.ListingContent{
		Title:               &hostListing.Title,
		Description:         &hostListing.Description,
		RoomType:            new(api.RoomType(hostListing.RoomType)),
		RentWeekly:          omitZero(hostListing.RentWeekly),
		BondAmount:          hostListing.BondAmount,
		AvailableFrom:       newOptionalDate(hostListing.AvailableFrom),
		AvailableUntil:      newOptionalDate(hostListing.AvailableUntil),
		MinimumStayWeeks:    hostListing.MinimumStayWeeks,
		Furnished:           &hostListing.Furnished,
		BillsIncluded:       &hostListing.BillsIncluded,
		BillsNote:           &hostListing.BillsNote,
		BillsWeeklyEstimate: hostListing.BillsWeeklyEstimate,
		Amenities:           new(convertStrings[api.Amenity](hostListing.Amenities)),
		HouseRulePresets:    new(convertStrings[api.HouseRulePreset](hostListing.HouseRulePresets)),
		HouseRules:          new(convertStrings[string](hostListing.HouseRules)),
		OccupantCount:       &hostListing.OccupantCount,
		HouseholdGender:     new(api.HouseholdGender(hostListing.HouseholdGender)),
		IsHostResident:      &hostListing.IsHostResident,
		Photos:              new(hostListing.GetPhotoKeys()),
		VideoKey:            hostListing.VideoKey,
		IsVideoFilmedByHost: &hostListing.IsVideoFilmedByHost,
		SuburbID:            hostListing.SuburbID,
		AddressLine:         &hostListing.AddressLine,
		Location:            omitZero(api.Coordinates{Lat: hostListing.Lat, Lng: hostListing.Lng}),
	}
}
