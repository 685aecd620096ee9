package httpapi

import (
	"context"

	openapitypes "github.com/oapi-codegen/runtime/types"

	"verandah/server/api"
	"verandah/server/internal/auth"
	"verandah/server/internal/geography"
	"verandah/server/internal/model"
	"verandah/server/internal/roommate"
)

func (h *Handler) GetOwnRoommateProfile(ctx context.Context, _ api.GetOwnRoommateProfileRequestObject) (api.GetOwnRoommateProfileResponseObject, error) {
	profile, err := h.Roommates.GetProfile(ctx, auth.UserFromContext(ctx).ID)
	if err != nil || profile == nil {
		return api.GetOwnRoommateProfile200JSONResponse{}, err
	}
	return api.GetOwnRoommateProfile200JSONResponse{Profile: new(newRoommateProfileResponse(profile))}, nil
}

func (h *Handler) SaveRoommateProfile(ctx context.Context, request api.SaveRoommateProfileRequestObject) (api.SaveRoommateProfileResponseObject, error) {
	profile, err := h.Roommates.SaveProfile(ctx, auth.UserFromContext(ctx), model.RoommateProfile{
		BudgetWeeklyMax: request.Body.BudgetWeeklyMax,
		SuburbIDs:       convertSuburbIDs(request.Body.SuburbIds),
		Languages:       convertStrings[string](request.Body.Languages),
		Lifestyle:       convertStrings[string](request.Body.Lifestyle),
		MoveIn:          request.Body.MoveIn.Time,
		Visible:         request.Body.Visible,
	})
	if err != nil {
		return nil, err
	}
	return api.SaveRoommateProfile200JSONResponse{Profile: new(newRoommateProfileResponse(profile))}, nil
}

func (h *Handler) ListRoommates(ctx context.Context, request api.ListRoommatesRequestObject) (api.ListRoommatesResponseObject, error) {
	parameters := request.Params
	filter := roommate.Filter{
		MinBudgetWeekly: getValue(parameters.MinBudgetWeekly),
		MaxBudgetWeekly: getValue(parameters.MaxBudgetWeekly),
		SuburbIDs:       convertSuburbIDs(getValue(parameters.SuburbID)),
		Languages:       convertStrings[string](getValue(parameters.Language)),
		Lifestyle:       convertStrings[string](getValue(parameters.Lifestyle)),
		MoveIn:          getOptionalTime(parameters.MoveIn),
		Gender:          model.Gender(getValue(parameters.Gender)),
	}
	page, err := h.Roommates.ListRoommates(ctx, auth.UserFromContext(ctx), filter, newPageRequest(parameters.Cursor, parameters.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListRoommates200JSONResponse{Items: mapSlice(page.Items, newRoommateResponse), NextCursor: page.NextCursor}, nil
}

func (h *Handler) GetMember(ctx context.Context, request api.GetMemberRequestObject) (api.GetMemberResponseObject, error) {
	member, err := h.Roommates.GetMember(ctx, auth.UserFromContext(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	response := api.GetMember200JSONResponse{
		User:       newPublicUserResponse(&member.User),
		Bio:        member.Bio,
		JoinedAt:   member.CreatedAt,
		CanMessage: member.CanMessage,
		CanInvite:  member.CanInvite(),
	}
	if member.Roommate != nil {
		response.Roommate = new(newRoommateResponse(*member.Roommate))
	}
	return response, nil
}

func (h *Handler) OpenRoommateThread(ctx context.Context, request api.OpenRoommateThreadRequestObject) (api.OpenRoommateThreadResponseObject, error) {
	thread, err := h.Roommates.OpenThread(ctx, auth.UserFromContext(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.OpenRoommateThread200JSONResponse(newThreadResponse(&thread)), nil
}

func newRoommateProfileResponse(profile *model.RoommateProfile) api.RoommateProfile {
	return api.RoommateProfile{
		BudgetWeeklyMax: profile.BudgetWeeklyMax,
		Suburbs:         newSuburbListResponse(profile.SuburbIDs),
		Languages:       convertStrings[api.Language](profile.Languages),
		Lifestyle:       convertStrings[api.LifestyleTag](profile.Lifestyle),
		MoveIn:          openapitypes.Date{Time: profile.MoveIn},
		Visible:         profile.Visible,
	}
}

func newRoommateResponse(match roommate.Roommate) api.Roommate {
	return api.Roommate{
		User:     newPublicUserResponse(match.User),
		Gender:   api.Gender(match.User.Gender),
		CampusID: match.User.CampusID,
		Profile:  newRoommateProfileResponse(&match.Profile.RoommateProfile),
		InCommon: api.CommonTraits{
			IsSameCampus:    match.InCommon.IsSameCampus,
			Suburbs:         newSuburbListResponse(match.InCommon.SuburbIDs),
			Languages:       convertStrings[api.Language](match.InCommon.Languages),
			Lifestyle:       convertStrings[api.LifestyleTag](match.InCommon.Lifestyle),
			IsSimilarBudget: match.InCommon.IsSimilarBudget,
			IsSimilarMoveIn: match.InCommon.IsSimilarMoveIn,
		},
	}
}

func newSuburbListResponse(suburbIDs []int64) []api.Suburb {
	suburbs := []api.Suburb{}
	for _, suburbID := range suburbIDs {
		if suburb, isFound := geography.FindSuburb(int(suburbID)); isFound {
			suburbs = append(suburbs, newSuburbResponse(suburb))
		}
	}
	return suburbs
}

func convertSuburbIDs(suburbIDs []api.SuburbID) []int64 {
	return mapSlice(suburbIDs, func(suburbID api.SuburbID) int64 { return int64(suburbID) })
}
