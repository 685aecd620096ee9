package httpapi

import (
	"context"

	"verandah/server/api"
	"verandah/server/internal/auth"
	"verandah/server/internal/model"
	"verandah/server/internal/report"
)

func (h *Handler) CreateReport(ctx context.Context, request api.CreateReportRequestObject) (api.CreateReportResponseObject, error) {
	created, err := h.Reports.CreateReport(ctx, auth.UserFromContext(ctx).ID, report.Request{
		ID:         request.Body.ID,
		TargetType: model.ReportTargetType(request.Body.TargetType),
		TargetID:   request.Body.TargetID,
		Reason:     model.ReportReason(request.Body.Reason),
		Note:       getValue(request.Body.Note),
	})
	if err != nil {
		return nil, err
	}
	return api.CreateReport201JSONResponse{
		ID:         created.ID,
		TargetType: api.ReportTargetType(created.TargetType),
		TargetID:   created.TargetID,
		Reason:     api.ReportReason(created.Reason),
		Note:       created.Note,
		Status:     api.ReportStatus(created.Status),
		CreatedAt:  created.CreatedAt,
	}, nil
}
