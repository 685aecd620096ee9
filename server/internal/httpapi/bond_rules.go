package httpapi

import (
	"context"

	"verandah/server/api"
	"verandah/server/internal/auth"
	"verandah/server/internal/model"
)

func (h *Handler) ListBondRules(ctx context.Context, _ api.ListBondRulesRequestObject) (api.ListBondRulesResponseObject, error) {
	rules, err := h.Bond.ListRules(ctx)
	if err != nil {
		return nil, err
	}
	return api.ListBondRules200JSONResponse{Items: mapSlice(rules, newBondRuleResponse)}, nil
}

func (h *Handler) UpdateBondRule(ctx context.Context, request api.UpdateBondRuleRequestObject) (api.UpdateBondRuleResponseObject, error) {
	rule, err := h.Bond.UpdateRule(ctx, auth.UserFromContext(ctx).ID, model.BondRule{
		State:         model.State(request.State),
		MaxWeeks:      request.Body.MaxWeeks,
		LodgeBody:     request.Body.LodgeBody,
		LodgeDays:     request.Body.LodgeDays,
		LodgeDaysUnit: string(request.Body.LodgeDaysUnit),
		WebsiteURL:    request.Body.WebsiteURL,
		Notes:         request.Body.Notes,
	})
	if err != nil {
		return nil, err
	}
	return api.UpdateBondRule200JSONResponse(newBondRuleResponse(rule)), nil
}

func (h *Handler) ListBondRuleChanges(ctx context.Context, request api.ListBondRuleChangesRequestObject) (api.ListBondRuleChangesResponseObject, error) {
	changes, err := h.Bond.ListRuleChanges(ctx, model.State(request.State))
	if err != nil {
		return nil, err
	}
	return api.ListBondRuleChanges200JSONResponse{Items: mapSlice(changes, newBondRuleChangeResponse)}, nil
}

func newBondRuleResponse(rule model.BondRule) api.BondRule {
	return api.BondRule{
		State:         api.State(rule.State),
		MaxWeeks:      rule.MaxWeeks,
		LodgeBody:     rule.LodgeBody,
		LodgeDays:     rule.LodgeDays,
		LodgeDaysUnit: api.LodgeDaysUnit(rule.LodgeDaysUnit),
		WebsiteURL:    rule.WebsiteURL,
		Notes:         rule.Notes,
		UpdatedAt:     rule.UpdatedAt,
	}
}

func newBondRuleChangeResponse(change model.BondRuleChange) api.BondRuleChange {
	response := api.BondRuleChange{ID: change.ID, MaxWeeks: change.Rule.MaxWeeks, CreatedAt: change.CreatedAt}
	if change.Moderator != nil {
		response.ModeratorName = &change.Moderator.DisplayName
	}
	return response
}
