package httpapi

import (
	"context"

	"verandah/server/api"
	"verandah/server/internal/auth"
	"verandah/server/internal/geography"
	"verandah/server/internal/inspection"
)

func (h *Handler) ListInspections(ctx context.Context, request api.ListInspectionsRequestObject) (api.ListInspectionsResponseObject, error) {
	isPast := getValue(request.Params.Period) == api.InspectionPeriodPast
	page, err := h.Inspections.ListInspections(ctx, auth.UserFromContext(ctx).ID, isPast, newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListInspections200JSONResponse{Items: mapSlice(page.Items, newInspectionResponse), NextCursor: page.NextCursor}, nil
}

func (h *Handler) RequestInspection(ctx context.Context, request api.RequestInspectionRequestObject) (api.RequestInspectionResponseObject, error) {
	detail, err := h.Inspections.RequestInspection(ctx, auth.UserFromContext(ctx).ID, request.Body.ID, request.Body.SlotID)
	if err != nil {
		return nil, err
	}
	return api.RequestInspection200JSONResponse(newInspectionResponse(*detail)), nil
}

func (h *Handler) AcceptInspection(ctx context.Context, request api.AcceptInspectionRequestObject) (api.AcceptInspectionResponseObject, error) {
	detail, err := h.Inspections.AcceptInspection(ctx, auth.UserFromContext(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.AcceptInspection200JSONResponse(newInspectionResponse(*detail)), nil
}

func (h *Handler) DeclineInspection(ctx context.Context, request api.DeclineInspectionRequestObject) (api.DeclineInspectionResponseObject, error) {
	detail, err := h.Inspections.DeclineInspection(ctx, auth.UserFromContext(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.DeclineInspection200JSONResponse(newInspectionResponse(*detail)), nil
}

func (h *Handler) ConfirmInspection(ctx context.Context, request api.ConfirmInspectionRequestObject) (api.ConfirmInspectionResponseObject, error) {
	detail, err := h.Inspections.ConfirmInspection(ctx, auth.UserFromContext(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.ConfirmInspection200JSONResponse(newInspectionResponse(*detail)), nil
}

func (h *Handler) CancelInspection(ctx context.Context, request api.CancelInspectionRequestObject) (api.CancelInspectionResponseObject, error) {
	detail, err := h.Inspections.CancelInspection(ctx, auth.UserFromContext(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.CancelInspection200JSONResponse(newInspectionResponse(*detail)), nil
}

func newInspectionResponse(detail inspection.Detail) api.Inspection {
	response := api.Inspection{
		ID:          detail.ID,
		SlotID:      detail.SlotID,
		Status:      api.InspectionStatus(detail.Status),
		Reason:      omitZero(api.InspectionReason(detail.Reason)),
		StartsAt:    detail.StartsAt.UTC(),
		DurationMin: int(detail.EndsAt.Sub(detail.StartsAt).Minutes()),
		TimeZone:    geography.GetListingTimeZone(detail.Listing).String(),
		Listing:     newListingPreviewResponse(detail.Listing),
		Host:        newPublicUserResponse(detail.Host),
		Seeker:      newPublicUserResponse(detail.Seeker),
	}
	if detail.CanReadAddress {
		response.Address = new(newListingAddressResponse(detail.Listing))
	}
	return response
}
