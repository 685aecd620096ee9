package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
)

// maxReportCount bounds one review. Later reports on the target return as a new item.
const maxReportCount = 50

// Evidence is what a moderator needs to decide an Item.
type Evidence struct {
	Item
	Options []Option
	// ViolationCount is the number of earlier decisions that upheld a report on the subject.
	ViolationCount int64
	Reports        []ReportDetail
}

// ReportDetail is a report with its reporter's current name, which is nil for an automatic report or a deleted account.
type ReportDetail struct {
	model.Report
	ReporterName *string
}

// GetEvidence returns an undecided item with its evidence and the decisions that moderatorID may make.
func (s *Service) GetEvidence(ctx context.Context, moderatorID uuid.UUID, kind model.ModerationKind, itemID uuid.UUID) (*Evidence, error) {
	db := s.DB.WithContext(ctx)
	item, err := getItem(db, moderatorID, kind, itemID)
	if err != nil {
		return nil, err
	}
	evidence := &Evidence{Item: *item, Options: listOptions(item)}

	err = db.Model(&model.ModerationDecision{}).
		Where("subject_id = ? AND kind = ? AND action <> ?", item.SubjectID, model.ModerationReport, model.ActionReject).
		Count(&evidence.ViolationCount).Error
	if err != nil {
		return nil, fmt.Errorf("count violations for itemId %s: %w", itemID, err)
	}
	if kind != model.ModerationReport {
		return evidence, nil
	}

	err = db.Table("reports").Select("reports.*, users.display_name AS reporter_name").
		Joins("LEFT JOIN users ON users.id = reporter_id").
		Where("target_id = ? AND status = ?", item.TargetID, model.ReportOpen).
		Order("reports.created_at, reports.id").Limit(maxReportCount).Find(&evidence.Reports).Error
	if err != nil {
		return nil, fmt.Errorf("list reports on targetId %s: %w", item.TargetID, err)
	}
	return evidence, nil
}

func getItem(db *gorm.DB, moderatorID uuid.UUID, kind model.ModerationKind, itemID uuid.UUID) (*Item, error) {
	var items []Item
	if err := selectItems(db, moderatorID, kind).Where("id = ?", itemID).Find(&items).Error; err != nil {
		return nil, fmt.Errorf("read itemId %s: %w", itemID, err)
	}
	if len(items) == 0 {
		return nil, apperror.ModerationItemClosed.Errorf("itemId %s names no undecided item of kind %s", itemID, kind)
	}
	if subjectID := items[0].SubjectID; subjectID != nil && *subjectID == moderatorID {
		return nil, apperror.OwnModerationItem.Errorf("itemId %s is about the caller", itemID)
	}
	return &items[0], loadSubjectsAndListings(db, items)
}
