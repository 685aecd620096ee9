package httpapi

import (
	"context"

	"verandah/server/api"
	"verandah/server/internal/geography"
	"verandah/server/internal/model"
)

func (h *Handler) ListCampuses(context.Context, api.ListCampusesRequestObject) (api.ListCampusesResponseObject, error) {
	return api.ListCampuses200JSONResponse{Items: mapSlice(geography.ListCampuses(), newCampusResponse)}, nil
}

func (h *Handler) ListSuburbs(_ context.Context, request api.ListSuburbsRequestObject) (api.ListSuburbsResponseObject, error) {
	query := geography.SuburbQuery{Text: getValue(request.Params.Query), State: model.State(getValue(request.Params.State))}
	if campus, isFound := geography.FindCampus(getValue(request.Params.CampusID)); isFound {
		query.Origin = &campus.Point
	}
	return api.ListSuburbs200JSONResponse{Items: mapSlice(geography.SearchSuburbs(query), newSuburbResponse)}, nil
}

func newCampusResponse(campus geography.Campus) api.Campus {
	return api.Campus{
		ID:         campus.ID,
		Name:       campus.Name,
		University: campus.University,
		ShortName:  campus.ShortName,
		CampusName: campus.CampusName,
		Suburb:     campus.Suburb,
		State:      api.State(campus.State),
		Lat:        campus.Lat,
		Lng:        campus.Lng,
	}
}

func newSuburbResponse(suburb geography.Suburb) api.Suburb {
	return api.Suburb{
		ID:       suburb.ID,
		Name:     suburb.Name,
		State:    api.State(suburb.State),
		Postcode: suburb.Postcode,
		Lat:      suburb.Lat,
		Lng:      suburb.Lng,
	}
}
