package notification

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"gorm.io/gorm"

	"verandah/server/internal/clock"
	"verandah/server/internal/job"
	"verandah/server/internal/model"
)

const (
	// resourceName is the first element of the app's query keys.
	resourceName    = "notifications"
	retentionPeriod = 90 * 24 * time.Hour
	pushJobTimeout  = 30 * time.Second
)

// Service stores and delivers notifications.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
	Jobs  *job.Queue
	// PushSender is nil when push is off.
	PushSender PushSender
	Logger     *slog.Logger
}

// RegisterJobs registers the package's background work.
func (s *Service) RegisterJobs(registry *job.Registry) {
	job.Register(registry, pushJobTimeout, s.fanOutPush)
	job.Register(registry, pushJobTimeout, s.deliverPush)
	registry.Schedule("delete_expired_notifications", "23 * * * *", s.deleteExpiredNotifications)
}

func (s *Service) deleteExpiredNotifications(ctx context.Context) error {
	err := s.DB.WithContext(ctx).Delete(&model.Notification{}, "created_at < ?", s.Clock.Now().Add(-retentionPeriod)).Error
	if err != nil {
		return fmt.Errorf("delete expired notifications: %w", err)
	}
	return nil
}
