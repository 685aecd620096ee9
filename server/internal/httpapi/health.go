package httpapi

import (
	"context"
	"time"

	"verandah/server/api"
	"verandah/server/internal/apperror"
)

const readinessTimeout = 2 * time.Second

func (h *Handler) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200JSONResponse{Status: "ok"}, nil
}

func (h *Handler) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := h.db.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, apperror.ServiceUnavailable.Errorf("the database is unreachable").WithCause(err)
	}
	return api.GetReadiness200JSONResponse{Status: "ok"}, nil
}
