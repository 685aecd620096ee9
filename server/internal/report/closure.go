package report

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
)

// DeletionJobName names the scheduled job that deletes decided reports after their retention period.
const DeletionJobName = "report_deletion"

const (
	reportRetention   = 90 * 24 * time.Hour
	deletionBatchSize = 200
)

// CloseReports sets the status of reportIDs and returns their distinct reporters.
// It returns Conflict unless each one is an open report on targetID.
func (s *Service) CloseReports(tx *gorm.DB, targetID uuid.UUID, reportIDs []uuid.UUID, status model.ReportStatus) ([]uuid.UUID, error) {
	var reports []model.Report
	err := tx.Model(&reports).Clauses(clause.Returning{Columns: []clause.Column{{Name: "reporter_id"}}}).
		Where("id IN ? AND target_id = ? AND status = ?", reportIDs, targetID, model.ReportOpen).
		Updates(model.Report{Status: status, DecidedAt: new(s.Clock.Now())}).Error
	if err != nil {
		return nil, fmt.Errorf("close reports on targetId %s: %w", targetID, err)
	}
	if len(reports) != len(reportIDs) {
		return nil, apperror.Conflict.Errorf("%d of %d reportIds name an open report on targetId %s", len(reports), len(reportIDs), targetID)
	}

	var reporterIDs []uuid.UUID
	for _, report := range reports {
		if report.ReporterID != nil && !slices.Contains(reporterIDs, *report.ReporterID) {
			reporterIDs = append(reporterIDs, *report.ReporterID)
		}
	}
	return reporterIDs, nil
}

func (s *Service) deleteExpiredReports(ctx context.Context) error {
	for {
		var reports []model.Report
		err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			expiredIDs := tx.Model(&model.Report{}).Select("id").Where("decided_at < ?", s.Clock.Now().Add(-reportRetention)).Limit(deletionBatchSize)
			if err := tx.Clauses(clause.Returning{}).Delete(&reports, "id IN (?)", expiredIDs).Error; err != nil {
				return fmt.Errorf("delete expired reports: %w", err)
			}
			var photoKeys []uuid.UUID
			for _, report := range reports {
				photoKeys = append(photoKeys, report.Evidence.PhotoKeys...)
			}
			return s.Media.Detach(tx, photoKeys...)
		})
		if err != nil || len(reports) < deletionBatchSize {
			return err
		}
	}
}
