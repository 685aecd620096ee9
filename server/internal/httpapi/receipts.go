package httpapi

import (
	"context"

	"verandah/server/api"
	"verandah/server/internal/auth"
	"verandah/server/internal/bond"
	"verandah/server/internal/model"
)

func (h *Handler) ListReceiptListings(ctx context.Context, _ api.ListReceiptListingsRequestObject) (api.ListReceiptListingsResponseObject, error) {
	listings, err := h.Bond.ListContactedListings(ctx, auth.UserFromContext(ctx).ID)
	if err != nil {
		return nil, err
	}
	return api.ListReceiptListings200JSONResponse{Items: mapSlice(listings, newReceiptListingResponse)}, nil
}

func (h *Handler) CreateReceiptCheck(ctx context.Context, request api.CreateReceiptCheckRequestObject) (api.CreateReceiptCheckResponseObject, error) {
	check, err := h.Bond.CreateCheck(ctx, auth.UserFromContext(ctx).ID, bond.CheckRequest{
		ID:         request.Body.ID,
		FileKey:    request.Body.FileKey,
		ListingID:  request.Body.ListingID,
		State:      model.State(getValue(request.Body.State)),
		RentWeekly: getValue(request.Body.RentWeekly),
		BondAmount: getValue(request.Body.BondAmount),
	})
	if err != nil {
		return nil, err
	}
	return api.CreateReceiptCheck200JSONResponse(newReceiptCheckResponse(check)), nil
}

func (h *Handler) ListReceiptChecks(ctx context.Context, request api.ListReceiptChecksRequestObject) (api.ListReceiptChecksResponseObject, error) {
	page, err := h.Bond.ListChecks(ctx, auth.UserFromContext(ctx).ID, newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListReceiptChecks200JSONResponse{Items: mapSlice(page.Items, newReceiptCheckResponse), NextCursor: page.NextCursor}, nil
}

func (h *Handler) GetReceiptCheck(ctx context.Context, request api.GetReceiptCheckRequestObject) (api.GetReceiptCheckResponseObject, error) {
	check, err := h.Bond.GetCheck(ctx, auth.UserFromContext(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetReceiptCheck200JSONResponse(newReceiptCheckResponse(check)), nil
}

func (h *Handler) DeleteReceiptCheck(ctx context.Context, request api.DeleteReceiptCheckRequestObject) (api.DeleteReceiptCheckResponseObject, error) {
	if err := h.Bond.DeleteCheck(ctx, auth.UserFromContext(ctx).ID, request.ID); err != nil {
		return nil, err
	}
	return api.DeleteReceiptCheck204Response{}, nil
}

func newReceiptListingResponse(listing bond.ContactedListing) api.ReceiptListing {
	return api.ReceiptListing{
		ID:         listing.ID,
		Title:      listing.Title,
		Suburb:     listing.Suburb,
		State:      api.State(listing.State),
		RentWeekly: listing.RentWeekly,
		BondAmount: listing.BondAmount,
	}
}

func newReceiptCheckResponse(check model.ReceiptCheck) api.ReceiptCheck {
	return api.ReceiptCheck{
		ID:            check.ID,
		FileKey:       check.FileKey,
		ListingID:     check.ListingID,
		Suburb:        omitZero(check.Suburb),
		State:         api.State(check.State),
		RentWeekly:    check.RentWeekly,
		BondAmount:    check.BondAmount,
		MaxWeeks:      check.MaxWeeks,
		MaxBondAmount: check.GetMaxBondAmount(),
		Result:        api.ReceiptResult(check.Result),
		Findings:      mapSlice(check.Findings, newReceiptFindingResponse),
		CreatedAt:     check.CreatedAt,
	}
}

func newReceiptFindingResponse(finding model.ReceiptFinding) api.ReceiptFinding {
	return api.ReceiptFinding{
		Code:        api.ReceiptFindingCode(finding.Code),
		Result:      api.ReceiptResult(finding.Result),
		AmountCents: omitZero(finding.AmountCents),
		BondNumber:  omitZero(finding.BondNumber),
		BodyState:   omitZero(api.State(finding.BodyState)),
	}
}
