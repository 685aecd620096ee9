package roommate

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"verandah/server/internal/access"
	"verandah/server/internal/apperror"
	"verandah/server/internal/chat"
	"verandah/server/internal/database"
	"verandah/server/internal/model"
)

// Member is a user as one viewer sees them.
type Member struct {
	model.User
	CanMessage bool
	// Roommate is nil unless the user's profile is published.
	Roommate *Roommate `gorm:"-"`
}

// CanInvite reports whether the viewer may invite the member. Only a student has a screen for invitations.
func (m *Member) CanInvite() bool {
	return m.CanMessage && m.Role == model.RoleStudent
}

// GetMember returns userID's public profile if viewer may see it.
func (s *Service) GetMember(ctx context.Context, viewer *model.User, userID uuid.UUID) (*Member, error) {
	db := s.DB.WithContext(ctx)
	member, err := findMember(db, viewer.ID, userID)
	if err != nil {
		return nil, err
	}
	var profiles []Profile
	if err := selectProfiles(db, viewer.ID).Find(&profiles, "user_id = ?", userID).Error; err != nil {
		return nil, fmt.Errorf("read roommate profile of userId %s: %w", userID, err)
	}
	if len(profiles) == 0 {
		return member, nil
	}
	viewerProfile, err := s.getViewerProfile(ctx, viewer)
	if err != nil {
		return nil, err
	}
	member.Roommate = &Roommate{User: &member.User, Profile: profiles[0], InCommon: findCommonTraits(viewerProfile, profiles[0])}
	return member, nil
}

// OpenThread returns the direct thread of callerID and userID, and creates it if needed.
func (s *Service) OpenThread(ctx context.Context, callerID, userID uuid.UUID) (chat.Thread, error) {
	member, err := findMember(s.DB.WithContext(ctx), callerID, userID)
	if err != nil {
		return chat.Thread{}, err
	}
	if !member.CanMessage {
		return chat.Thread{}, newMemberNotFoundError(userID)
	}
	return s.Chat.OpenRoommateThread(ctx, callerID, userID)
}

func findMember(db *gorm.DB, viewerID, userID uuid.UUID) (*Member, error) {
	var member Member
	err := db.Table("users").Select("users.*, users.id <> ? AND ? AS can_message", viewerID, isRoommateContact(viewerID)).
		Where("users.id = ?", userID).Where(isUserVisible("users", viewerID)).
		Where("users.id = ? OR ? OR ?", viewerID, isRoommateContact(viewerID), isListingContact(viewerID)).
		Take(&member).Error
	if err != nil {
		return nil, database.ReplaceNotFound(err, newMemberNotFoundError(userID))
	}
	return &member, nil
}

// isUserVisible is an SQL condition on the users row named tableAlias: not suspended, and no block with viewerID.
func isUserVisible(tableAlias string, viewerID uuid.UUID) clause.Expr {
	return gorm.Expr("? IS NULL AND ? NOT IN (?)",
		clause.Column{Table: tableAlias, Name: "suspended_at"}, clause.Column{Table: tableAlias, Name: "id"}, access.SelectHiddenUserIDs(viewerID))
}

// isRoommateContact is an SQL condition on the users table: the user has a published profile, or shares
// a roommate thread, a group or a pending invitation with viewerID.
func isRoommateContact(viewerID uuid.UUID) clause.Expr {
	return gorm.Expr(`(
		EXISTS (SELECT FROM published_roommate_profiles WHERE user_id = users.id)
		OR ?
		OR EXISTS (
			SELECT FROM invitations JOIN group_members USING (group_id)
			WHERE status = 'pending' AND ((invitee_id = users.id AND user_id = ?) OR (invitee_id = ? AND user_id = users.id))))`,
		hasSharedThread(viewerID, model.ThreadRoommate, model.ThreadGroup), viewerID, viewerID)
}

// isListingContact is an SQL condition on the users table: the user hosts a listing that viewerID can see,
// or shares a listing thread or an inspection with viewerID.
func isListingContact(viewerID uuid.UUID) clause.Expr {
	return gorm.Expr(`(
		EXISTS (SELECT FROM listings WHERE listings.host_id = users.id AND ?)
		OR ?
		OR EXISTS (
			SELECT FROM inspections JOIN listings ON listings.id = inspections.listing_id
			WHERE (seeker_id = users.id AND host_id = ?) OR (seeker_id = ? AND host_id = users.id)))`,
		access.CanSeeListing(viewerID), hasSharedThread(viewerID, model.ThreadListing), viewerID, viewerID)
}

func hasSharedThread(viewerID uuid.UUID, threadTypes ...model.ThreadType) clause.Expr {
	return gorm.Expr(`EXISTS (
		SELECT FROM thread_members own JOIN thread_members other USING (thread_id) JOIN threads ON threads.id = thread_id
		WHERE own.user_id = ? AND other.user_id = users.id AND threads.type IN ?)`, viewerID, threadTypes)
}

func newMemberNotFoundError(userID uuid.UUID) error {
	return apperror.MemberNotFound.Errorf("userId %s does not exist or is hidden from the caller", userID)
}
