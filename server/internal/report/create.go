package report

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"verandah/server/internal/access"
	"verandah/server/internal/apperror"
	"verandah/server/internal/database"
	"verandah/server/internal/input"
	"verandah/server/internal/model"
	"verandah/server/internal/ratelimit"
)

// Request is a member's report. ID comes from the app.
type Request struct {
	ID         uuid.UUID
	TargetType model.ReportTargetType
	TargetID   uuid.UUID
	Reason     model.ReportReason
	Note       string
}

// CreateReport stores a report with a snapshot of its evidence. A repeated request returns the stored report.
func (s *Service) CreateReport(ctx context.Context, reporterID uuid.UUID, request Request) (*model.Report, error) {
	var report model.Report
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock makes a concurrent retry wait and then find the stored report.
		if _, err := access.LockUser(tx, reporterID); err != nil {
			return err
		}
		err := tx.Take(&report, "id = ? AND reporter_id = ?", request.ID, reporterID).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			report, err = s.insertReport(tx, reporterID, request)
		}
		return err
	})
	if database.IsViolation(err, "reports_pkey") {
		return nil, apperror.Conflict.Errorf("id %s belongs to another report", request.ID)
	}
	return &report, err
}

func (s *Service) insertReport(tx *gorm.DB, reporterID uuid.UUID, request Request) (model.Report, error) {
	counter := ratelimit.Counter{Key: "reports:" + reporterID.String(), Limit: s.Limits.ReportsPerDay, Window: 24 * time.Hour}
	if err := ratelimit.Consume(tx, counter); err != nil {
		return model.Report{}, err
	}
	reported, err := findTarget(tx, reporterID, request)
	if err == nil {
		// The report's foreign key takes this lock too, but only after the evidence's media, which deletion locks second.
		err = tx.Clauses(clause.Locking{Strength: "KEY SHARE"}).Take(&model.User{}, "id = ?", reported.user.ID).Error
	}
	if err != nil {
		notFound := apperror.ReportTargetNotFound.Errorf("targetId %s names no %s that the caller can see", request.TargetID, request.TargetType)
		return model.Report{}, database.ReplaceNotFound(err, notFound)
	}
	if reported.user.ID == reporterID {
		return model.Report{}, apperror.SelfReport.Errorf("targetId %s belongs to the caller", request.TargetID)
	}
	evidence, err := s.captureEvidence(tx, reporterID, reported)
	if err != nil {
		return model.Report{}, fmt.Errorf("capture evidence of targetId %s: %w", request.TargetID, err)
	}

	report := model.Report{
		ID:           request.ID,
		ReporterID:   &reporterID,
		TargetType:   request.TargetType,
		TargetID:     request.TargetID,
		TargetUserID: &reported.user.ID,
		Reason:       request.Reason,
		Note:         input.TrimText(request.Note),
		Evidence:     evidence,
	}
	err = tx.Create(&report).Error
	return report, err
}
