package httpapi

import (
	"context"
	"time"

	"verandah/server/api"
	"verandah/server/internal/auth"
	"verandah/server/internal/geography"
	"verandah/server/internal/inspection"
	"verandah/server/internal/model"
)

func (h *Handler) ListOpenSlots(ctx context.Context, request api.ListOpenSlotsRequestObject) (api.ListOpenSlotsResponseObject, error) {
	slots, err := h.Inspections.ListOpenSlots(ctx, auth.UserFromContext(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.ListOpenSlots200JSONResponse{Items: mapSlice(slots, newSlotResponse)}, nil
}

func (h *Handler) GetSlotSchedule(ctx context.Context, request api.GetSlotScheduleRequestObject) (api.GetSlotScheduleResponseObject, error) {
	schedule, err := h.Inspections.GetSchedule(ctx, auth.UserFromContext(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetSlotSchedule200JSONResponse(newSlotScheduleResponse(schedule)), nil
}

func (h *Handler) CreateSlots(ctx context.Context, request api.CreateSlotsRequestObject) (api.CreateSlotsResponseObject, error) {
	schedule, err := h.Inspections.CreateSlots(ctx, auth.UserFromContext(ctx).ID, request.ID, inspection.SlotCreation{
		Date:     request.Body.Date.Time,
		Duration: time.Duration(request.Body.DurationMin) * time.Minute,
		Starts:   mapSlice(request.Body.Slots, func(start api.SlotStart) inspection.SlotStart { return inspection.SlotStart(start) }),
	})
	if err != nil {
		return nil, err
	}
	return api.CreateSlots200JSONResponse(newSlotScheduleResponse(schedule)), nil
}

func (h *Handler) RemoveSlot(ctx context.Context, request api.RemoveSlotRequestObject) (api.RemoveSlotResponseObject, error) {
	if err := h.Inspections.RemoveSlot(ctx, auth.UserFromContext(ctx).ID, request.ID); err != nil {
		return nil, err
	}
	return api.RemoveSlot204Response{}, nil
}

func newSlotResponse(slot model.InspectionSlot) api.Slot {
	return api.Slot{ID: slot.ID, StartsAt: slot.StartsAt.UTC(), DurationMin: int(slot.EndsAt.Sub(slot.StartsAt).Minutes())}
}

func newSlotScheduleResponse(schedule *inspection.Schedule) api.SlotSchedule {
	return api.SlotSchedule{
		Listing:     newListingPreviewResponse(schedule.Listing),
		TimeZone:    geography.GetListingTimeZone(schedule.Listing).String(),
		Slots:       mapSlice(schedule.Slots, newSlotResponse),
		Inspections: mapSlice(schedule.Inspections, newInspectionResponse),
	}
}
