// Package saved keeps saved listings and saved searches.
package saved

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"verandah/server/internal/apperror"
	"verandah/server/internal/job"
	"verandah/server/internal/notification"
)

// Service manages saved listings and searches.
type Service struct {
	DB            *gorm.DB
	Notifications *notification.Service
}

// RegisterJobs registers the package's background work.
func (s *Service) RegisterJobs(registry *job.Registry) {
	job.Register(registry, time.Minute, s.sendAlerts)
}

// checkLimit returns an error if userID has more than maxCount rows in rows. The caller has locked the user.
func checkLimit(rows *gorm.DB, userID uuid.UUID, maxCount int) error {
	var rowCount int64
	if err := rows.Where("user_id = ?", userID).Count(&rowCount).Error; err != nil {
		return fmt.Errorf("count saved rows of userId %s: %w", userID, err)
	}
	if rowCount > int64(maxCount) {
		return apperror.SavedLimitReached.Errorf("the limit of %d is reached", maxCount).WithParameters(apperror.Parameters{"maximum": maxCount})
	}
	return nil
}
