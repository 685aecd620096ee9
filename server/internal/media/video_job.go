package media

import (
	"bytes"
	"context"
	"fmt"
	"os"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"verandah/server/internal/apperror"
	"verandah/server/internal/event"
	"verandah/server/internal/job"
	"verandah/server/internal/media/photo"
	"verandah/server/internal/media/video"
	"verandah/server/internal/model"
)

const (
	videoJobTimeout = 15 * time.Minute
	// River's backoff spreads this many attempts over about 40 minutes.
	maxVideoAttemptCount = 7
)

type videoArgs struct {
	StorageID uuid.UUID `json:"storageId"`
}

func (videoArgs) Kind() string { return "media_video" }

func (videoArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: job.QueueVideo, MaxAttempts: maxVideoAttemptCount}
}

func (s *Service) workVideoJob(ctx context.Context, videoJob *river.Job[videoArgs]) error {
	storageID := videoJob.Args.StorageID
	db := s.DB.WithContext(ctx)
	var processingCount int64
	if err := selectProcessing(db.Model(&model.Media{}), storageID).Count(&processingCount).Error; err != nil {
		return err
	}
	if processingCount == 0 {
		return s.deleteVariants(ctx, storageID, variantOriginal)
	}
	if err := s.Jobs.Enqueue(db, newOrphanCheck(storageID)); err != nil {
		return err
	}

	result, err := s.rewriteVideo(ctx, storageID)
	switch err = convertContentError(err); {
	case IsContentError(err):
		result = newVideoFailure(apperror.From(err).Code)
	case err != nil && videoJob.Attempt < videoJob.MaxAttempts:
		return err
	case err != nil:
		s.Logger.ErrorContext(ctx, "last attempt to rewrite a video failed", "storageId", storageID, "error", err)
		result = newVideoFailure(apperror.VideoProcessingFailed)
	}
	return s.finishVideo(context.WithoutCancel(ctx), storageID, result)
}

// rewriteVideo writes the served variants and returns the changes to the row.
func (s *Service) rewriteVideo(ctx context.Context, storageID uuid.UUID) (model.Media, error) {
	input, err := s.downloadOriginal(ctx, storageID)
	if err != nil {
		return model.Media{}, err
	}
	defer input.remove()

	outputPath := input.Name() + ".mp4"
	defer func() { _ = os.Remove(outputPath) }()
	properties, err := video.Rewrite(ctx, input.Name(), outputPath)
	if err != nil {
		return model.Media{}, err
	}
	if err := s.writePoster(ctx, storageID, outputPath); err != nil {
		return model.Media{}, err
	}
	byteCount, err := s.writeVideoFile(ctx, storageID, outputPath)
	return model.Media{Status: model.MediaReady, ByteCount: byteCount, DurationSec: properties.DurationSeconds}, err
}

func (s *Service) downloadOriginal(ctx context.Context, storageID uuid.UUID) (*spoolFile, error) {
	reader, err := s.Bucket.NewReader(ctx, getBlobKey(storageID, variantOriginal), nil)
	if err != nil {
		return nil, newStorageError(err)
	}
	defer reader.Close()
	return createSpoolFile(reader)
}

func (s *Service) writePoster(ctx context.Context, storageID uuid.UUID, videoPath string) error {
	frame, err := video.ExtractPoster(ctx, videoPath)
	if err != nil {
		return err
	}
	variants, err := photo.Encode(ctx, bytes.NewReader(frame), photoRules.maxPhotoSide)
	if err != nil {
		return err
	}
	return s.writePhoto(ctx, storageID, VariantPoster, variants)
}

func (s *Service) writeVideoFile(ctx context.Context, storageID uuid.UUID, path string) (int64, error) {
	file, err := os.Open(path)
	if err != nil {
		return 0, err
	}
	defer file.Close()
	fileInfo, err := file.Stat()
	if err != nil {
		return 0, err
	}
	return fileInfo.Size(), s.writeVariant(ctx, storageID, VariantFull, contentTypeMP4, file)
}

// finishVideo applies the non-zero fields of result, tells the owner's app and deletes the original.
func (s *Service) finishVideo(ctx context.Context, storageID uuid.UUID, result model.Media) error {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var rows []model.Media
		if err := selectProcessing(tx.Model(&rows), storageID).Clauses(clause.Returning{}).Updates(result).Error; err != nil {
			return fmt.Errorf("record video status %s: %w", result.Status, err)
		}
		for _, row := range rows {
			if row.OwnerID != nil {
				return event.PublishChange(tx, "listings", *row.OwnerID)
			}
		}
		return nil
	})
	if err != nil {
		return err
	}
	return s.deleteVariants(ctx, storageID, variantOriginal)
}

func selectProcessing(query *gorm.DB, storageID uuid.UUID) *gorm.DB {
	return query.Where("storage_id = ? AND status = ?", storageID, model.MediaProcessing)
}

func newVideoFailure(code apperror.Code) model.Media {
	return model.Media{Status: model.MediaFailed, FailureCode: string(code)}
}
