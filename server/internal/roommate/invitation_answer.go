package roommate

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"verandah/server/internal/access"
	"verandah/server/internal/apperror"
	"verandah/server/internal/database"
	"verandah/server/internal/model"
	"verandah/server/internal/notification"
)

// AcceptInvitation makes inviteeID a member and returns the group.
func (s *Service) AcceptInvitation(ctx context.Context, inviteeID, invitationID uuid.UUID) (Group, error) {
	invitation, err := s.closeInvitation(ctx, inviteeID, invitationID, model.InvitationAccepted)
	if err != nil {
		return Group{}, err
	}
	return s.GetGroup(ctx, inviteeID, invitation.GroupID)
}

// DeclineInvitation refuses an invitation that inviteeID has received.
func (s *Service) DeclineInvitation(ctx context.Context, inviteeID, invitationID uuid.UUID) error {
	_, err := s.closeInvitation(ctx, inviteeID, invitationID, model.InvitationDeclined)
	return err
}

// WithdrawInvitation takes back an invitation to one of memberID's groups, whichever member sent it.
func (s *Service) WithdrawInvitation(ctx context.Context, memberID, invitationID uuid.UUID) error {
	_, err := s.closeInvitation(ctx, memberID, invitationID, model.InvitationWithdrawn)
	return err
}

// closeInvitation moves a pending invitation to status. Repeating the call changes nothing.
func (s *Service) closeInvitation(ctx context.Context, callerID, invitationID uuid.UUID, status model.InvitationStatus) (model.Invitation, error) {
	var invitation model.Invitation
	notFoundError := apperror.InvitationNotFound.Errorf("invitationId %s does not exist or is hidden from the caller", invitationID)

	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := access.LockUser(tx, callerID); err != nil {
			return err
		}
		if err := tx.Take(&invitation, "id = ?", invitationID).Error; err != nil {
			return database.ReplaceNotFound(err, notFoundError)
		}
		group, err := lockGroup(tx, invitation.GroupID)
		if err != nil {
			return err
		}
		// The status may have changed during the wait for the lock.
		if err := tx.Take(&invitation, "id = ?", invitationID).Error; err != nil {
			return database.ReplaceNotFound(err, notFoundError)
		}

		isPermitted := invitation.InviteeID == callerID
		if status == model.InvitationWithdrawn {
			isPermitted = group.hasMember(callerID)
		}
		switch {
		case !isPermitted:
			return notFoundError
		case invitation.Status == status:
			return nil
		case invitation.Status != model.InvitationPending:
			return apperror.InvitationClosed.Errorf("status of invitationId %s is %s, expected pending", invitationID, invitation.Status)
		default:
			return s.applyInvitationStatus(tx, group, invitation, status)
		}
	})
	return invitation, err
}

func (s *Service) applyInvitationStatus(tx *gorm.DB, group lockedGroup, invitation model.Invitation, status model.InvitationStatus) error {
	if err := tx.Model(&model.Invitation{}).Where("id = ?", invitation.ID).Update("status", status).Error; err != nil {
		return fmt.Errorf("set status %s on invitationId %s: %w", status, invitation.ID, err)
	}
	if err := group.publishChange(tx); err != nil {
		return err
	}
	switch status {
	case model.InvitationAccepted:
		return s.joinGroup(tx, group, invitation.InviteeID)
	case model.InvitationDeclined:
		return s.Notifications.Send(tx, notification.Notice{
			UserID: invitation.InviterID, Type: "invitation_declined", ActorID: &invitation.InviteeID, Target: group.getTarget(),
		})
	default:
		return nil
	}
}

func (s *Service) joinGroup(tx *gorm.DB, group lockedGroup, userID uuid.UUID) error {
	if err := group.requireJoinable(tx, userID); err != nil {
		return err
	}
	if err := s.addMember(tx, group.id, userID); err != nil {
		return err
	}
	return s.Notifications.SendToUsers(tx, group.memberIDs, notification.Notice{Type: "group_member_joined", ActorID: &userID, Target: group.getTarget()})
}
