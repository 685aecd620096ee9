package roommate

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"verandah/server/internal/access"
	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
	"verandah/server/internal/notification"
	"verandah/server/internal/ratelimit"
)

const (
	maxPendingInvitationsPerGroup = 10
	receivedInvitationPageSize    = 20
)

// InvitationRequest asks InviteeID to join GroupID, or a new group if GroupID is nil. The client generates ID.
type InvitationRequest struct {
	ID        uuid.UUID
	InviteeID uuid.UUID
	GroupID   *uuid.UUID
}

// ReceivedInvitation is an invitation, with its Inviter, and the members of its group.
type ReceivedInvitation struct {
	model.Invitation
	Members []*model.User
}

// CreateInvitation sends an invitation and returns its group. Repeating a request changes nothing.
func (s *Service) CreateInvitation(ctx context.Context, inviterID uuid.UUID, request InvitationRequest) (Group, error) {
	var invitation model.Invitation
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if _, err := access.LockUser(tx, inviterID); err != nil {
			return err
		}
		lookup := tx.Find(&invitation, "id = ?", request.ID)
		if lookup.Error != nil {
			return fmt.Errorf("read invitationId %s: %w", request.ID, lookup.Error)
		}
		if lookup.RowsAffected == 0 {
			invitation, err = s.insertInvitation(tx, inviterID, request)
			return err
		}
		if invitation.InviterID != inviterID || invitation.InviteeID != request.InviteeID {
			return apperror.Conflict.Errorf("id %s belongs to another invitation", request.ID)
		}
		return nil
	})
	if err != nil {
		return Group{}, err
	}
	return s.GetGroup(ctx, inviterID, invitation.GroupID)
}

func (s *Service) insertInvitation(tx *gorm.DB, inviterID uuid.UUID, request InvitationRequest) (model.Invitation, error) {
	invitation := model.Invitation{ID: request.ID, InviterID: inviterID, InviteeID: request.InviteeID, Status: model.InvitationPending}
	invitee, err := findMember(tx, inviterID, request.InviteeID)
	if err != nil {
		return invitation, err
	}
	if !invitee.CanInvite() {
		return invitation, newMemberNotFoundError(invitee.ID)
	}
	counter := ratelimit.Counter{Key: "invitations:" + inviterID.String(), Limit: s.Limits.InvitationsPerDay, Window: 24 * time.Hour}
	if err := ratelimit.Consume(tx, counter); err != nil {
		return invitation, err
	}

	if request.GroupID != nil {
		invitation.GroupID = *request.GroupID
	} else if invitation.GroupID, err = s.createGroup(tx, inviterID); err != nil {
		return invitation, err
	}
	group, err := lockGroup(tx, invitation.GroupID)
	if err != nil {
		return invitation, err
	}
	if err := group.requireInvitable(tx, inviterID, invitee.ID); err != nil {
		return invitation, err
	}
	if err := tx.Create(&invitation).Error; err != nil {
		return invitation, fmt.Errorf("create invitationId %s: %w", request.ID, err)
	}

	group.inviteeIDs = append(group.inviteeIDs, invitee.ID)
	if err := group.publishChange(tx); err != nil {
		return invitation, err
	}
	return invitation, s.Notifications.Send(tx, notification.Notice{
		UserID: invitee.ID, Type: "invitation_received", ActorID: &inviterID, Target: notification.Target{Type: notification.TargetInvitations},
	})
}

func (g lockedGroup) requireInvitable(tx *gorm.DB, inviterID, inviteeID uuid.UUID) error {
	switch {
	case !g.hasMember(inviterID):
		return newGroupNotFoundError(g.id)
	case g.hasMember(inviteeID) || slices.Contains(g.inviteeIDs, inviteeID):
		return apperror.AlreadyInvited.Errorf("inviteeId %s is a member or an invitee of groupId %s", inviteeID, g.id)
	case len(g.inviteeIDs) >= maxPendingInvitationsPerGroup:
		return newLimitError(apperror.InvitationLimitReached, "pending invitations of the group", maxPendingInvitationsPerGroup)
	default:
		return g.requireJoinable(tx, inviteeID)
	}
}

// ListInvitations returns inviteeID's newest pending invitations, except those that a block or a suspension hides.
func (s *Service) ListInvitations(ctx context.Context, inviteeID uuid.UUID) ([]ReceivedInvitation, error) {
	db := s.DB.WithContext(ctx)
	var invitations []model.Invitation
	err := db.InnerJoins("Inviter").Where(isUserVisible("Inviter", inviteeID)).
		Where("NOT EXISTS (SELECT FROM group_members WHERE group_id = invitations.group_id AND user_id IN (?))", access.SelectHiddenUserIDs(inviteeID)).
		Order("invitations.created_at DESC, invitations.id").Limit(receivedInvitationPageSize).
		Find(&invitations, "invitee_id = ? AND status = ?", inviteeID, model.InvitationPending).Error
	if err != nil {
		return nil, fmt.Errorf("list invitations of userId %s: %w", inviteeID, err)
	}

	groupIDs := make([]uuid.UUID, len(invitations))
	for index, invitation := range invitations {
		groupIDs[index] = invitation.GroupID
	}
	members, err := listVisibleMembers(db, inviteeID, groupIDs)
	if err != nil {
		return nil, err
	}
	receivedInvitations := make([]ReceivedInvitation, len(invitations))
	for index, invitation := range invitations {
		receivedInvitations[index] = ReceivedInvitation{Invitation: invitation, Members: members[invitation.GroupID]}
	}
	return receivedInvitations, nil
}
