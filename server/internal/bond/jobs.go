package bond

import (
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"gorm.io/gorm"

	"verandah/server/internal/bond/receipt"
	"verandah/server/internal/event"
	"verandah/server/internal/job"
	"verandah/server/internal/model"
	"verandah/server/internal/notification"
)

// ExpiryJobName names the scheduled job that ends the checks whose own job was lost.
const ExpiryJobName = "expire_receipt_checks"

const (
	maxAttemptCount    = 2
	maxPendingDuration = 10 * time.Minute
	// The job outlasts the extraction, so that it can still store a timeout as a result.
	checkJobTimeout = receipt.Timeout + 30*time.Second
)

type checkReceiptArgs struct {
	CheckID uuid.UUID `json:"checkId"`
}

func (checkReceiptArgs) Kind() string { return "check_receipt" }

func (checkReceiptArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: job.QueueReceipt, MaxAttempts: maxAttemptCount}
}

// RegisterJobs registers the package's background work.
func (s *Service) RegisterJobs(registry *job.Registry) {
	job.Register(registry, checkJobTimeout, s.runCheck)
	registry.Schedule(ExpiryJobName, "* * * * *", s.expireChecks)
}

func (s *Service) runCheck(ctx context.Context, checkJob *river.Job[checkReceiptArgs]) error {
	var check model.ReceiptCheck
	err := s.DB.WithContext(ctx).Take(&check, "id = ? AND result = ?", checkJob.Args.CheckID, model.ReceiptPending).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return err
	}

	outcome, err := s.assessFile(ctx, check)
	if err != nil {
		if checkJob.Attempt < checkJob.MaxAttempts {
			return err
		}
		s.Logger.ErrorContext(ctx, "receipt check failed", "checkId", check.ID, "error", err)
		outcome = receipt.NewWarning(receipt.FindingCheckFailed)
	}
	return s.storeOutcome(ctx, check, outcome)
}

func (s *Service) assessFile(ctx context.Context, check model.ReceiptCheck) (receipt.Outcome, error) {
	var rule model.BondRule
	if err := s.DB.WithContext(ctx).Select("lodge_body").Take(&rule, "state = ?", check.State).Error; err != nil {
		return receipt.Outcome{}, err
	}
	file, err := s.Media.Open(ctx, check.FileKey)
	if err != nil {
		return receipt.Outcome{}, err
	}
	content, err := io.ReadAll(file)
	if err := errors.Join(err, file.Close()); err != nil {
		return receipt.Outcome{}, fmt.Errorf("read fileKey %s: %w", check.FileKey, err)
	}
	return receipt.CheckFile(ctx, content, receipt.Expectation{
		State: check.State, LodgeBody: rule.LodgeBody, BondAmount: check.BondAmount, MaxBondAmount: check.GetMaxBondAmount(),
	})
}

// storeOutcome does nothing for a check that is already finished or deleted.
func (s *Service) storeOutcome(ctx context.Context, check model.ReceiptCheck, outcome receipt.Outcome) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		update := tx.Model(&check).Where("result = ?", model.ReceiptPending).
			Updates(model.ReceiptCheck{Result: outcome.Result, Findings: outcome.Findings})
		if update.Error != nil || update.RowsAffected == 0 {
			return update.Error
		}
		if err := event.PublishChange(tx, "receipts", check.UserID); err != nil {
			return err
		}
		return s.Notifications.Send(tx, notification.Notice{
			UserID: check.UserID,
			Type:   "receipt_" + string(outcome.Result),
			Target: notification.Target{Type: notification.TargetReceipt, ID: check.ID},
		})
	})
}

func (s *Service) expireChecks(ctx context.Context) error {
	var checks []model.ReceiptCheck
	err := s.DB.WithContext(ctx).Find(&checks, "result = 'pending' AND created_at < ?", s.Clock.Now().Add(-maxPendingDuration)).Error
	for _, check := range checks {
		err = errors.Join(err, s.storeOutcome(ctx, check, receipt.NewWarning(receipt.FindingCheckFailed)))
	}
	return err
}
