package report

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"verandah/server/internal/access"
	"verandah/server/internal/model"
)

// target is the reported user and, depending on the target type, their listing or message.
type target struct {
	user    model.User
	listing *model.Listing
	message *model.Message
}

// findTarget returns gorm.ErrRecordNotFound unless the reporter can see the target, or could before a block.
func findTarget(tx *gorm.DB, reporterID uuid.UUID, request Request) (target, error) {
	switch request.TargetType {
	case model.ReportTargetListing:
		return findListingTarget(tx, reporterID, request.TargetID)
	case model.ReportTargetMessage:
		return findMessageTarget(tx, reporterID, request.TargetID)
	default:
		return findUserTarget(tx, reporterID, request.TargetID)
	}
}

func findListingTarget(tx *gorm.DB, reporterID, listingID uuid.UUID) (reported target, err error) {
	isHiddenByOwnBlock := gorm.Expr("(status IN ('live', 'paused', 'filled') AND host_id IN (?))", selectBlockedUserIDs(reporterID))
	if err := tx.Where("? OR ?", access.CanSeeListing(reporterID), isHiddenByOwnBlock).Take(&reported.listing, "id = ?", listingID).Error; err != nil {
		return reported, err
	}
	err = tx.Take(&reported.user, "id = ?", reported.listing.HostID).Error
	return reported, err
}

func findMessageTarget(tx *gorm.DB, reporterID, messageID uuid.UUID) (reported target, err error) {
	if err := selectReceivedMessages(tx, reporterID).Take(&reported.message, "messages.id = ?", messageID).Error; err != nil {
		return reported, err
	}
	err = tx.Take(&reported.user, "id = ?", reported.message.SenderID).Error
	return reported, err
}

// findUserTarget accepts anyone who shares a thread with the reporter, so that blocking a victim does not prevent their report.
func findUserTarget(tx *gorm.DB, reporterID, userID uuid.UUID) (reported target, err error) {
	err = tx.Where("(suspended_at IS NULL AND id NOT IN (?)) OR id IN (?) OR EXISTS (?)",
		access.SelectHiddenUserIDs(reporterID), selectBlockedUserIDs(reporterID), selectSharedThreads(tx, reporterID, userID)).
		Take(&reported.user, "id = ?", userID).Error
	return reported, err
}

func selectBlockedUserIDs(blockerID uuid.UUID) any {
	return gorm.Expr("SELECT blocked_id FROM blocks WHERE blocker_id = ?", blockerID)
}

func selectSharedThreads(tx *gorm.DB, reporterID, userID uuid.UUID) *gorm.DB {
	return tx.Table("threads").Select("threads.id").
		Joins("JOIN thread_members reporter ON reporter.thread_id = threads.id AND reporter.user_id = ?", reporterID).
		Joins("JOIN thread_members reported ON reported.thread_id = threads.id AND reported.user_id = ?", userID)
}

// selectReceivedMessages selects the messages that reporterID can read, and those that a later block has hidden.
func selectReceivedMessages(tx *gorm.DB, reporterID uuid.UUID) *gorm.DB {
	return tx.Model(&model.Message{}).
		Joins("JOIN thread_members member ON member.thread_id = messages.thread_id AND member.user_id = ?", reporterID).
		Where("messages.sequence > member.joined_sequence AND messages.kind <> ?", model.MessageDeleted).
		Where(`EXISTS (SELECT FROM visible_messages visible WHERE visible.id = messages.id AND visible.viewer_id = member.user_id)
			OR messages.sent_at <= (
				SELECT min(created_at) FROM blocks
				WHERE (blocker_id, blocked_id) IN ((member.user_id, messages.sender_id), (messages.sender_id, member.user_id)))`)
}
