package roommate

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"verandah/server/internal/access"
	"verandah/server/internal/apperror"
	"verandah/server/internal/database"
	"verandah/server/internal/event"
	"verandah/server/internal/model"
	"verandah/server/internal/notification"
)

const (
	// MaxGroupSize is the largest number of members in a group.
	MaxGroupSize     = 6
	maxGroupsPerUser = 10
)

// lockedGroup is a group whose members and pending invitations no other transaction can change.
type lockedGroup struct {
	id         uuid.UUID
	memberIDs  []uuid.UUID
	inviteeIDs []uuid.UUID
}

// LeaveGroup takes userID out of a group. It does nothing for a user who is not a member.
func (s *Service) LeaveGroup(ctx context.Context, userID, groupID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return s.removeMember(tx, groupID, userID)
	})
}

// LeaveAllGroups prepares the deletion of userID, whose row tx has locked.
func (s *Service) LeaveAllGroups(tx *gorm.DB, userID uuid.UUID) error {
	var groupIDs []uuid.UUID
	// The order keeps two deletions from locking the same groups in opposite orders.
	err := tx.Raw("? UNION SELECT group_id FROM invitations WHERE invitee_id = ? AND status = 'pending' ORDER BY group_id",
		selectGroupIDs(userID), userID).Scan(&groupIDs).Error
	if err != nil {
		return fmt.Errorf("list groups of userId %s: %w", userID, err)
	}
	for _, groupID := range groupIDs {
		group, err := lockGroup(tx, groupID)
		if err != nil {
			return err
		}
		if err := group.publishChange(tx); err != nil {
			return err
		}
		if err := s.removeMember(tx, groupID, userID); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) createGroup(tx *gorm.DB, founderID uuid.UUID) (uuid.UUID, error) {
	group := model.Group{ID: uuid.New()}
	if err := s.Chat.CreateGroupThread(tx, group.ID, founderID); err != nil {
		return uuid.Nil, err
	}
	if err := tx.Create(&group).Error; err != nil {
		return uuid.Nil, fmt.Errorf("create group: %w", err)
	}
	return group.ID, s.addMember(tx, group.ID, founderID)
}

// addMember needs the lock of access.LockUser, so that concurrent joins cannot exceed maxGroupsPerUser.
func (s *Service) addMember(tx *gorm.DB, groupID, userID uuid.UUID) error {
	var groupCount int64
	if err := tx.Model(&model.GroupMember{}).Where("user_id = ?", userID).Count(&groupCount).Error; err != nil {
		return fmt.Errorf("count groups of userId %s: %w", userID, err)
	}
	if groupCount >= maxGroupsPerUser {
		return newLimitError(apperror.GroupLimitReached, "groups of the caller", maxGroupsPerUser)
	}
	if err := tx.Create(&model.GroupMember{GroupID: groupID, UserID: userID, JoinedAt: s.Clock.Now()}).Error; err != nil {
		return fmt.Errorf("add userId %s to groupId %s: %w", userID, groupID, err)
	}
	return s.Chat.AddThreadMember(tx, groupID, userID)
}

func (s *Service) removeMember(tx *gorm.DB, groupID, userID uuid.UUID) error {
	group, err := lockGroup(tx, groupID)
	if err != nil || !group.hasMember(userID) {
		return err
	}
	if err := tx.Delete(&model.GroupMember{GroupID: groupID, UserID: userID}).Error; err != nil {
		return fmt.Errorf("remove userId %s from groupId %s: %w", userID, groupID, err)
	}
	err = tx.Model(&model.Invitation{}).Where("group_id = ? AND inviter_id = ? AND status = ?", groupID, userID, model.InvitationPending).
		Update("status", model.InvitationWithdrawn).Error
	if err != nil {
		return fmt.Errorf("withdraw invitations of userId %s: %w", userID, err)
	}
	// The thread is deleted with its last member, and the group with the thread.
	if err := s.Chat.RemoveThreadMember(tx, groupID, userID); err != nil {
		return err
	}
	if err := group.publishChange(tx); err != nil {
		return err
	}
	// The notice names nobody, because the user may be deleting their account.
	otherMemberIDs := slices.DeleteFunc(group.memberIDs, func(memberID uuid.UUID) bool { return memberID == userID })
	return s.Notifications.SendToUsers(tx, otherMemberIDs, notification.Notice{Type: "group_member_left", Target: group.getTarget()})
}

// lockGroup returns a group without members if groupID does not exist.
func lockGroup(tx *gorm.DB, groupID uuid.UUID) (lockedGroup, error) {
	group := lockedGroup{id: groupID}
	if err := tx.Clauses(database.ForUpdate).Find(&model.Group{}, "id = ?", groupID).Error; err != nil {
		return group, fmt.Errorf("lock groupId %s: %w", groupID, err)
	}
	if err := tx.Model(&model.GroupMember{}).Where("group_id = ?", groupID).Pluck("user_id", &group.memberIDs).Error; err != nil {
		return group, fmt.Errorf("list members of groupId %s: %w", groupID, err)
	}
	err := tx.Model(&model.Invitation{}).Where("group_id = ? AND status = ?", groupID, model.InvitationPending).Pluck("invitee_id", &group.inviteeIDs).Error
	if err != nil {
		return group, fmt.Errorf("list invitees of groupId %s: %w", groupID, err)
	}
	return group, nil
}

func (g lockedGroup) hasMember(userID uuid.UUID) bool {
	return slices.Contains(g.memberIDs, userID)
}

// requireJoinable returns an error if the group is full or a block separates userID from a member.
func (g lockedGroup) requireJoinable(tx *gorm.DB, userID uuid.UUID) error {
	if len(g.memberIDs) >= MaxGroupSize {
		return newLimitError(apperror.GroupFull, "members of the group", MaxGroupSize)
	}
	var blockCount int64
	err := tx.Model(&model.GroupMember{}).Where("group_id = ? AND user_id IN (?)", g.id, access.SelectHiddenUserIDs(userID)).Count(&blockCount).Error
	if err != nil {
		return fmt.Errorf("read blocks of userId %s: %w", userID, err)
	}
	if blockCount > 0 {
		// The message names no cause, because a block is private.
		return apperror.GroupUnavailable.Errorf("userId %s cannot join groupId %s", userID, g.id)
	}
	return nil
}

func (g lockedGroup) publishChange(tx *gorm.DB) error {
	return event.PublishChange(tx, groupsResource, slices.Concat(g.memberIDs, g.inviteeIDs)...)
}

func (g lockedGroup) getTarget() notification.Target {
	return notification.Target{Type: notification.TargetGroup, ID: g.id}
}

func newLimitError(code apperror.Code, subject string, maximum int) error {
	return code.Errorf("the number of %s has reached maximum %d", subject, maximum).WithParameters(apperror.Parameters{"maximum": maximum})
}
