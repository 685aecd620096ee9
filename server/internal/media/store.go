package media

import (
	"bytes"
	"context"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"verandah/server/internal/apperror"
	"verandah/server/internal/media/pdf"
	"verandah/server/internal/media/photo"
	"verandah/server/internal/media/video"
	"verandah/server/internal/model"
	"verandah/server/internal/ratelimit"
)

// storageTimeout bounds the work after the last byte, so that an unresponsive bucket ends as an error.
const storageTimeout = 5 * time.Minute

// Upload is a file to store. ID becomes its media key.
type Upload struct {
	ID      uuid.UUID
	OwnerID uuid.UUID
	Purpose model.MediaPurpose
	Content io.Reader
}

// ReceiveUpload is Store within the owner's rate limit.
func (s *Service) ReceiveUpload(ctx context.Context, upload Upload) (model.Media, error) {
	counter := ratelimit.Counter{Key: "upload:" + upload.OwnerID.String(), Limit: s.Limits.UploadsPerHour, Window: time.Hour}
	if err := ratelimit.Consume(s.DB.WithContext(ctx), counter); err != nil {
		return model.Media{}, err
	}
	return s.Store(ctx, upload)
}

// Store checks, re-encodes and stores upload, or returns the row that its ID already names.
// A video stays MediaProcessing until its job has run. The file expires unless it is attached.
func (s *Service) Store(ctx context.Context, upload Upload) (model.Media, error) {
	// A repeated upload is also read to its end, because phones discard a response that arrives earlier.
	spool, err := spoolUpload(upload)
	if err != nil {
		return model.Media{}, err
	}
	defer spool.remove()

	ctx, cancel := context.WithTimeout(ctx, storageTimeout)
	defer cancel()
	db := s.DB.WithContext(ctx)
	if existing, err := findRepeatedUpload(db, upload); err != nil || existing.ID != uuid.Nil {
		return existing, err
	}

	// The storage ID is not the client's ID, so a concurrent request with that ID cannot replace reviewed content.
	row := model.Media{ID: upload.ID, OwnerID: &upload.OwnerID, StorageID: uuid.New(), Purpose: upload.Purpose, Status: model.MediaReady}
	if err := s.Jobs.Enqueue(db, newOrphanCheck(row.StorageID)); err != nil {
		return model.Media{}, err
	}
	if err := s.writeContent(ctx, &row, spool); err != nil {
		return model.Media{}, convertContentError(err)
	}

	err = db.Transaction(func(tx *gorm.DB) (err error) {
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&row)
		switch {
		case result.Error != nil:
			return fmt.Errorf("create media: %w", result.Error)
		case result.RowsAffected == 0:
			row, err = findRepeatedUpload(tx, upload)
			return err
		case row.Status == model.MediaProcessing:
			return s.Jobs.Enqueue(tx, videoArgs{StorageID: row.StorageID})
		default:
			return nil
		}
	})
	return row, err
}

func spoolUpload(upload Upload) (*spoolFile, error) {
	spool, err := createSpoolFile(io.LimitReader(upload.Content, getFormatRules(upload.Purpose).maxByteCount+1))
	if isFileSystemError(err) {
		return nil, newStorageError(err)
	}
	if err != nil {
		return nil, apperror.UploadInterrupted.Errorf("body ended before the file was complete")
	}
	if err := CheckByteCount(upload.Purpose, spool.byteCount); err != nil {
		spool.remove()
		return nil, err
	}
	return spool, nil
}

// findRepeatedUpload returns the zero value if upload.ID is unused.
func findRepeatedUpload(db *gorm.DB, upload Upload) (model.Media, error) {
	var row model.Media
	result := db.Find(&row, "id = ?", upload.ID)
	if result.Error != nil || result.RowsAffected == 0 {
		return model.Media{}, result.Error
	}
	if !isOwner(row, upload.OwnerID) || row.Purpose != upload.Purpose {
		return model.Media{}, apperror.Conflict.Errorf("id %s names another file", upload.ID)
	}
	return row, nil
}

// writeContent writes the blobs of row and fills in its description of them.
func (s *Service) writeContent(ctx context.Context, row *model.Media, spool *spoolFile) error {
	rules := getFormatRules(row.Purpose)
	contentType, err := detectContentType(spool.Name(), rules)
	if err != nil {
		return err
	}

	switch {
	case row.Purpose == model.MediaListingVideo:
		properties, err := video.Probe(ctx, spool.Name())
		if err != nil {
			return err
		}
		row.Status, row.ContentType, row.ByteCount, row.DurationSec = model.MediaProcessing, contentTypeMP4, spool.byteCount, properties.DurationSeconds
		return s.writeVariant(ctx, row.StorageID, variantOriginal, contentType, spool)
	case contentType == contentTypePDF:
		if err := pdf.CheckPageCount(ctx, spool.Name()); err != nil {
			return err
		}
		row.ContentType, row.ByteCount = contentTypePDF, spool.byteCount
		return s.writeVariant(ctx, row.StorageID, VariantFull, contentType, spool)
	default:
		variants, err := photo.Encode(ctx, spool.File, rules.maxPhotoSide)
		if err != nil {
			return err
		}
		row.ContentType, row.ByteCount = contentTypeJPEG, int64(len(variants.Full))
		if row.Purpose == model.MediaListingPhoto {
			row.PerceptualHash = &variants.PerceptualHash
		}
		return s.writePhoto(ctx, row.StorageID, VariantFull, variants)
	}
}

// writePhoto writes the larger size as fullVariant and the smaller one as VariantCard.
func (s *Service) writePhoto(ctx context.Context, storageID uuid.UUID, fullVariant Variant, variants photo.Variants) error {
	if err := s.writeVariant(ctx, storageID, fullVariant, contentTypeJPEG, bytes.NewReader(variants.Full)); err != nil {
		return err
	}
	return s.writeVariant(ctx, storageID, VariantCard, contentTypeJPEG, bytes.NewReader(variants.Card))
}
