package report

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"verandah/server/internal/model"
)

const (
	scamReportFlagCount = 3
	scamReportWindow    = 24 * time.Hour
)

// CreateScamReport opens an automatic report once senderID has three flagged messages in 24 hours,
// unless one is open. Messages from before the previous automatic report do not count again.
func (s *Service) CreateScamReport(tx *gorm.DB, senderID uuid.UUID, senderName string) error {
	var messages []model.Message
	err := tx.Where(`sender_id = ? AND scam_flags <> '{}'
		AND sent_at > greatest(?, (SELECT max(created_at) FROM reports WHERE target_id = ? AND is_automatic))`,
		senderID, s.Clock.Now().Add(-scamReportWindow), senderID).
		Order("sent_at").Limit(scamReportFlagCount).Find(&messages).Error
	if err != nil {
		return fmt.Errorf("list flagged messages of senderId %s: %w", senderID, err)
	}
	if len(messages) < scamReportFlagCount {
		return nil
	}

	scamReport := model.Report{
		IsAutomatic:  true,
		TargetType:   model.ReportTargetUser,
		TargetID:     senderID,
		TargetUserID: &senderID,
		Reason:       model.ReportScam,
		Evidence:     model.ReportEvidence{DisplayName: senderName},
	}
	for _, message := range messages {
		scamReport.Evidence.Messages = append(scamReport.Evidence.Messages, newReportedMessage(message, senderID))
	}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&scamReport).Error; err != nil {
		return fmt.Errorf("create automatic report for senderId %s: %w", senderID, err)
	}
	return nil
}

func newReportedMessage(message model.Message, targetUserID uuid.UUID) model.ReportedMessage {
	reportedMessage := model.ReportedMessage{
		ID:               message.ID,
		IsFromTargetUser: message.IsSentBy(targetUserID),
		Text:             message.Text,
		ScamFlags:        message.ScamFlags,
		SentAt:           message.SentAt,
	}
	if englishText := message.Translations[string(model.LanguageEnglish)]; englishText != message.Text {
		reportedMessage.EnglishTranslation = englishText
	}
	return reportedMessage
}
