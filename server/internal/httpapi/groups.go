package httpapi

import (
	"context"

	"verandah/server/api"
	"verandah/server/internal/auth"
	"verandah/server/internal/model"
	"verandah/server/internal/roommate"
)

func (h *Handler) ListGroups(ctx context.Context, _ api.ListGroupsRequestObject) (api.ListGroupsResponseObject, error) {
	groups, err := h.Roommates.ListGroups(ctx, auth.UserFromContext(ctx).ID)
	if err != nil {
		return nil, err
	}
	return api.ListGroups200JSONResponse{Items: mapSlice(groups, newGroupResponse)}, nil
}

func (h *Handler) GetGroup(ctx context.Context, request api.GetGroupRequestObject) (api.GetGroupResponseObject, error) {
	group, err := h.Roommates.GetGroup(ctx, auth.UserFromContext(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetGroup200JSONResponse(newGroupResponse(group)), nil
}

func (h *Handler) LeaveGroup(ctx context.Context, request api.LeaveGroupRequestObject) (api.LeaveGroupResponseObject, error) {
	if err := h.Roommates.LeaveGroup(ctx, auth.UserFromContext(ctx).ID, request.ID); err != nil {
		return nil, err
	}
	return api.LeaveGroup204Response{}, nil
}

func (h *Handler) ListInvitations(ctx context.Context, _ api.ListInvitationsRequestObject) (api.ListInvitationsResponseObject, error) {
	invitations, err := h.Roommates.ListInvitations(ctx, auth.UserFromContext(ctx).ID)
	if err != nil {
		return nil, err
	}
	return api.ListInvitations200JSONResponse{Items: mapSlice(invitations, newReceivedInvitationResponse)}, nil
}

func (h *Handler) CreateInvitation(ctx context.Context, request api.CreateInvitationRequestObject) (api.CreateInvitationResponseObject, error) {
	group, err := h.Roommates.CreateInvitation(ctx, auth.UserFromContext(ctx).ID, roommate.InvitationRequest{
		ID: request.Body.ID, InviteeID: request.Body.InviteeID, GroupID: request.Body.GroupID,
	})
	if err != nil {
		return nil, err
	}
	return api.CreateInvitation200JSONResponse(newGroupResponse(group)), nil
}

func (h *Handler) AcceptInvitation(ctx context.Context, request api.AcceptInvitationRequestObject) (api.AcceptInvitationResponseObject, error) {
	group, err := h.Roommates.AcceptInvitation(ctx, auth.UserFromContext(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.AcceptInvitation200JSONResponse(newGroupResponse(group)), nil
}

func (h *Handler) DeclineInvitation(ctx context.Context, request api.DeclineInvitationRequestObject) (api.DeclineInvitationResponseObject, error) {
	if err := h.Roommates.DeclineInvitation(ctx, auth.UserFromContext(ctx).ID, request.ID); err != nil {
		return nil, err
	}
	return api.DeclineInvitation204Response{}, nil
}

func (h *Handler) WithdrawInvitation(ctx context.Context, request api.WithdrawInvitationRequestObject) (api.WithdrawInvitationResponseObject, error) {
	if err := h.Roommates.WithdrawInvitation(ctx, auth.UserFromContext(ctx).ID, request.ID); err != nil {
		return nil, err
	}
	return api.WithdrawInvitation204Response{}, nil
}

func newGroupResponse(group roommate.Group) api.Group {
	return api.Group{
		ID:                   group.ID,
		Members:              mapSlice(group.Members, newGroupMemberResponse),
		Invitations:          mapSlice(group.Invitations, newGroupInvitationResponse),
		IsFull:               group.IsFull,
		CombinedBudgetWeekly: group.GetCombinedBudget(),
		CommonSuburbs:        newSuburbListResponse(group.ListCommonSuburbIDs()),
	}
}

func newGroupMemberResponse(member roommate.GroupMember) api.GroupMember {
	response := api.GroupMember{User: newPublicUserResponse(member.User)}
	if member.Profile != nil {
		response.BudgetWeeklyMax = &member.Profile.BudgetWeeklyMax
	}
	return response
}

func newGroupInvitationResponse(invitation model.Invitation) api.GroupInvitation {
	return api.GroupInvitation{ID: invitation.ID, Invitee: newPublicUserResponse(invitation.Invitee), CreatedAt: invitation.CreatedAt}
}

func newReceivedInvitationResponse(invitation roommate.ReceivedInvitation) api.ReceivedInvitation {
	return api.ReceivedInvitation{
		ID:        invitation.ID,
		Inviter:   newPublicUserResponse(invitation.Inviter),
		Members:   mapSlice(invitation.Members, newPublicUserResponse),
		CreatedAt: invitation.CreatedAt,
	}
}
