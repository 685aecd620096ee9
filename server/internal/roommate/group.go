package roommate

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
)

// Group is a group as one member sees it, without blocked and suspended users.
type Group struct {
	ID uuid.UUID
	// IsFull counts the hidden members too.
	IsFull      bool
	Members     []GroupMember      `gorm:"-"`
	Invitations []model.Invitation `gorm:"-"`
}

// GroupMember is a member and their profile, which may be nil. A hidden profile still counts in its owner's groups.
type GroupMember struct {
	User    *model.User
	Profile *model.RoommateProfile
}

// GetCombinedBudget returns the sum of the members' weekly budgets.
func (g Group) GetCombinedBudget() int {
	combinedBudget := 0
	for _, profile := range g.listProfiles() {
		combinedBudget += profile.BudgetWeeklyMax
	}
	return combinedBudget
}

// ListCommonSuburbIDs returns the suburbs that are in every member's profile.
func (g Group) ListCommonSuburbIDs() []int64 {
	profiles := g.listProfiles()
	if len(profiles) == 0 {
		return nil
	}
	suburbIDs := profiles[0].SuburbIDs
	for _, profile := range profiles[1:] {
		suburbIDs = intersectSlices(suburbIDs, profile.SuburbIDs)
	}
	return suburbIDs
}

func (g Group) listProfiles() []*model.RoommateProfile {
	var profiles []*model.RoommateProfile
	for _, member := range g.Members {
		if member.Profile != nil {
			profiles = append(profiles, member.Profile)
		}
	}
	return profiles
}

// GetGroup returns one of viewerID's groups.
func (s *Service) GetGroup(ctx context.Context, viewerID, groupID uuid.UUID) (Group, error) {
	groups, err := s.ListGroups(ctx, viewerID)
	if err != nil {
		return Group{}, err
	}
	index := slices.IndexFunc(groups, func(group Group) bool { return group.ID == groupID })
	if index < 0 {
		return Group{}, newGroupNotFoundError(groupID)
	}
	return groups[index], nil
}

// ListGroups returns viewerID's groups, newest first. There are at most maxGroupsPerUser.
func (s *Service) ListGroups(ctx context.Context, viewerID uuid.UUID) ([]Group, error) {
	db := s.DB.WithContext(ctx)
	var groups []Group
	err := db.Select("id, (SELECT count(*) FROM group_members WHERE group_id = groups.id) >= ? AS is_full", MaxGroupSize).
		Where("id IN (?)", selectGroupIDs(viewerID)).Order("created_at DESC, id").Find(&groups).Error
	if err != nil {
		return nil, fmt.Errorf("list groups of userId %s: %w", viewerID, err)
	}
	groupIDs := make([]uuid.UUID, len(groups))
	for index, group := range groups {
		groupIDs[index] = group.ID
	}

	members, err := listVisibleMembers(db, viewerID, groupIDs)
	if err != nil {
		return nil, err
	}
	var profiles []model.RoommateProfile
	if err := db.Find(&profiles, "user_id IN (SELECT user_id FROM group_members WHERE group_id IN ?)", groupIDs).Error; err != nil {
		return nil, fmt.Errorf("list profiles in the groups of userId %s: %w", viewerID, err)
	}
	var invitations []model.Invitation
	err = db.InnerJoins("Invitee").Where(isUserVisible("Invitee", viewerID)).Order("invitations.created_at, invitations.id").
		Find(&invitations, "group_id IN ? AND status = ?", groupIDs, model.InvitationPending).Error
	if err != nil {
		return nil, fmt.Errorf("list invitations of the groups of userId %s: %w", viewerID, err)
	}

	profileByUserID := map[uuid.UUID]*model.RoommateProfile{}
	for _, profile := range profiles {
		profileByUserID[profile.UserID] = &profile
	}
	for index, groupID := range groupIDs {
		for _, user := range members[groupID] {
			groups[index].Members = append(groups[index].Members, GroupMember{User: user, Profile: profileByUserID[user.ID]})
		}
	}
	for _, invitation := range invitations {
		group := &groups[slices.Index(groupIDs, invitation.GroupID)]
		group.Invitations = append(group.Invitations, invitation)
	}
	return groups, nil
}

// listVisibleMembers returns the members whom viewerID may see, by group ID and in order of joining.
func listVisibleMembers(db *gorm.DB, viewerID uuid.UUID, groupIDs []uuid.UUID) (map[uuid.UUID][]*model.User, error) {
	var members []model.GroupMember
	err := db.InnerJoins("User").Where(isUserVisible("User", viewerID)).Order("joined_at, user_id").Find(&members, "group_id IN ?", groupIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list members of %d groups: %w", len(groupIDs), err)
	}
	usersByGroupID := map[uuid.UUID][]*model.User{}
	for _, member := range members {
		usersByGroupID[member.GroupID] = append(usersByGroupID[member.GroupID], member.User)
	}
	return usersByGroupID, nil
}

func selectGroupIDs(userID uuid.UUID) clause.Expr {
	return gorm.Expr("SELECT group_id FROM group_members WHERE user_id = ?", userID)
}

func newGroupNotFoundError(groupID uuid.UUID) error {
	return apperror.GroupNotFound.Errorf("groupId %s does not exist or the caller is not a member", groupID)
}
