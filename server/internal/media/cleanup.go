package media

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"gorm.io/gorm"

	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
)

// CleanupJobName names the scheduled job that deletes expired files and fails abandoned videos.
const CleanupJobName = "media_cleanup"

const (
	unattachedLifetime  = 24 * time.Hour
	maxProcessingTime   = 12 * time.Hour
	blobDeletionTimeout = time.Minute
	// orphanCheckDelay exceeds both storageTimeout and videoJobTimeout.
	orphanCheckDelay = time.Hour
	cleanupBatchSize = 2000
)

// blobDeletionArgs deletes the blobs of StorageID unless a row refers to them.
type blobDeletionArgs struct {
	StorageID   uuid.UUID `json:"storageId"`
	scheduledAt time.Time
}

func (blobDeletionArgs) Kind() string { return "media_blob_deletion" }

func (a blobDeletionArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{ScheduledAt: a.scheduledAt}
}

// newOrphanCheck returns a job to enqueue before writing blobs. It removes them if the process
// ends, or the row is deleted, before the write is recorded. River schedules by the system clock.
func newOrphanCheck(storageID uuid.UUID) blobDeletionArgs {
	return blobDeletionArgs{StorageID: storageID, scheduledAt: time.Now().Add(orphanCheckDelay)}
}

func (s *Service) workBlobDeletionJob(ctx context.Context, job *river.Job[blobDeletionArgs]) error {
	var rowCount int64
	if err := s.DB.WithContext(ctx).Model(&model.Media{}).Where("storage_id = ?", job.Args.StorageID).Count(&rowCount).Error; err != nil || rowCount > 0 {
		return err
	}
	return s.deleteVariants(ctx, job.Args.StorageID, variantOriginal, VariantFull, VariantCard, VariantPoster)
}

func (s *Service) cleanUpMedia(ctx context.Context) error {
	if err := s.deleteExpiredMedia(ctx); err != nil {
		return err
	}
	return s.failAbandonedVideos(ctx)
}

func (s *Service) deleteExpiredMedia(ctx context.Context) error {
	const isExpired = "attached_at IS NULL AND created_at < ?"
	cutoff := s.Clock.Now().Add(-unattachedLifetime)
	for {
		var keys []uuid.UUID
		db := s.DB.WithContext(ctx)
		if err := db.Model(&model.Media{}).Where(isExpired, cutoff).Limit(cleanupBatchSize).Pluck("id", &keys).Error; err != nil || len(keys) == 0 {
			return err
		}
		// The condition is repeated because a file can be attached between the two statements.
		if err := db.Transaction(func(tx *gorm.DB) error { return s.deleteMedia(tx, "id IN ? AND "+isExpired, keys, cutoff) }); err != nil {
			return err
		}
	}
}

// failAbandonedVideos handles a video whose instance was killed during the job's last attempt.
func (s *Service) failAbandonedVideos(ctx context.Context) error {
	var storageIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Model(&model.Media{}).
		Where("status = ? AND created_at < ?", model.MediaProcessing, s.Clock.Now().Add(-maxProcessingTime)).
		Pluck("storage_id", &storageIDs).Error
	if err != nil {
		return err
	}
	for _, storageID := range storageIDs {
		if err := s.finishVideo(ctx, storageID, newVideoFailure(apperror.VideoProcessingFailed)); err != nil {
			return err
		}
	}
	return nil
}
