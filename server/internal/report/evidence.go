package report

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"verandah/server/internal/model"
)

const (
	evidenceMessageCount  = 20
	followingMessageCount = 5
)

func (s *Service) captureEvidence(tx *gorm.DB, reporterID uuid.UUID, reported target) (model.ReportEvidence, error) {
	evidence := model.ReportEvidence{DisplayName: reported.user.DisplayName}

	var photoKeys []uuid.UUID
	switch {
	case reported.listing != nil:
		evidence.Listing, photoKeys = model.NewListingSnapshot(reported.listing), reported.listing.GetPhotoKeys()
	case reported.message == nil:
		evidence.Bio = reported.user.Bio
		if reported.user.PhotoKey != nil {
			photoKeys = []uuid.UUID{*reported.user.PhotoKey}
		}
	}

	messages, err := listSurroundingMessages(tx, reporterID, reported)
	if err != nil {
		return evidence, err
	}
	for _, message := range messages {
		reportedMessage := newReportedMessage(message, reported.user.ID)
		reportedMessage.IsFromReporter = message.IsSentBy(reporterID)
		evidence.Messages = append(evidence.Messages, reportedMessage)
	}

	evidence.PhotoKeys, err = s.Media.RetainAsEvidence(tx, photoKeys...)
	return evidence, err
}

// listSurroundingMessages returns, oldest first, the messages around a reported message. For a listing or a user,
// it returns the end of the reporter's thread about that listing, or of their latest thread with that user.
func listSurroundingMessages(tx *gorm.DB, reporterID uuid.UUID, reported target) ([]model.Message, error) {
	query := selectReceivedMessages(tx, reporterID)
	if reported.message != nil {
		query = query.Where("messages.thread_id = ? AND messages.sequence <= ?", reported.message.ThreadID, reported.message.Sequence+followingMessageCount)
	} else {
		thread := selectSharedThreads(tx, reporterID, reported.user.ID).Where("last_sequence > 0").Order("last_message_at DESC").Limit(1)
		if reported.listing != nil {
			thread = thread.Where("listing_id = ?", reported.listing.ID)
		}
		query = query.Where("messages.thread_id = (?)", thread)
	}

	var messages []model.Message
	err := query.Order("messages.sequence DESC").Limit(evidenceMessageCount).Find(&messages).Error
	slices.Reverse(messages)
	return messages, err
}
