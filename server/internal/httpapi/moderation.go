package httpapi

import (
	"context"

	"verandah/server/api"
	"verandah/server/internal/auth"
	"verandah/server/internal/model"
	"verandah/server/internal/moderation"
)

func (h *Handler) ListModerationQueue(ctx context.Context, request api.ListModerationQueueRequestObject) (api.ListModerationQueueResponseObject, error) {
	kind := model.ModerationKind(getValue(request.Params.Kind))
	page, err := h.Moderation.ListQueue(ctx, auth.UserFromContext(ctx).ID, kind, newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListModerationQueue200JSONResponse{Items: mapSlice(page.Items, newModerationItemResponse), NextCursor: page.NextCursor}, nil
}

func (h *Handler) GetModerationEvidence(ctx context.Context, request api.GetModerationEvidenceRequestObject) (api.GetModerationEvidenceResponseObject, error) {
	evidence, err := h.Moderation.GetEvidence(ctx, auth.UserFromContext(ctx).ID, model.ModerationKind(request.Kind), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetModerationEvidence200JSONResponse(newModerationEvidenceResponse(evidence)), nil
}

func (h *Handler) DecideModerationItem(ctx context.Context, request api.DecideModerationItemRequestObject) (api.DecideModerationItemResponseObject, error) {
	if err := h.Moderation.DecideItem(ctx, model.ModerationKind(request.Kind), request.ID, newModerationDecision(ctx, request.Body)); err != nil {
		return nil, err
	}
	return api.DecideModerationItem204Response{}, nil
}

func (h *Handler) ListModerationDecisions(ctx context.Context, request api.ListModerationDecisionsRequestObject) (api.ListModerationDecisionsResponseObject, error) {
	page, err := h.Moderation.ListAuditEntries(ctx, auth.UserFromContext(ctx).ID, newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListModerationDecisions200JSONResponse{Items: mapSlice(page.Items, newModerationDecisionResponse), NextCursor: page.NextCursor}, nil
}

func (h *Handler) ListSuspensions(ctx context.Context, request api.ListSuspensionsRequestObject) (api.ListSuspensionsResponseObject, error) {
	page, err := h.Moderation.ListSuspensions(ctx, newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListSuspensions200JSONResponse{Items: mapSlice(page.Items, newSuspensionResponse), NextCursor: page.NextCursor}, nil
}

func (h *Handler) LiftSuspension(ctx context.Context, request api.LiftSuspensionRequestObject) (api.LiftSuspensionResponseObject, error) {
	if err := h.Moderation.LiftSuspension(ctx, request.ID, newModerationDecision(ctx, request.Body)); err != nil {
		return nil, err
	}
	return api.LiftSuspension204Response{}, nil
}

func newModerationDecision(ctx context.Context, body *api.DecisionRequest) moderation.Decision {
	return moderation.Decision{
		ID:          body.ID,
		ModeratorID: auth.UserFromContext(ctx).ID,
		Action:      model.ModerationAction(body.Action),
		Reason:      model.ModerationReason(body.Reason),
		Note:        getValue(body.Note),
		ReportIDs:   getValue(body.ReportIds),
	}
}
