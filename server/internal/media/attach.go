package media

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"verandah/server/internal/apperror"
	"verandah/server/internal/database"
	"verandah/server/internal/model"
)

// Attach exempts files from expiry. It returns MediaUnavailable unless each key names a different unattached
// file that ownerID uploaded for purpose. A file is attached once, because Detach deletes it.
func (s *Service) Attach(tx *gorm.DB, ownerID uuid.UUID, purpose model.MediaPurpose, keys ...uuid.UUID) error {
	if len(keys) == 0 {
		return nil
	}
	result := tx.Model(&model.Media{}).
		Where("id IN ? AND owner_id = ? AND purpose = ? AND attached_at IS NULL", keys, ownerID, purpose).
		Update("attached_at", s.Clock.Now())
	if result.Error != nil {
		return fmt.Errorf("attach media: %w", result.Error)
	}
	if result.RowsAffected != int64(len(keys)) {
		return apperror.MediaUnavailable.Errorf("%d of %d keys name an unattached %s of the caller", result.RowsAffected, len(keys), purpose)
	}
	return nil
}

// Detach deletes files. A job deletes their blobs after tx commits.
func (s *Service) Detach(tx *gorm.DB, keys ...uuid.UUID) error {
	if len(keys) == 0 {
		return nil
	}
	return s.deleteMedia(tx, "id IN ?", keys)
}

// DeleteUserMedia deletes every file of userID. Call it before deleting the user.
func (s *Service) DeleteUserMedia(tx *gorm.DB, userID uuid.UUID) error {
	return s.deleteMedia(tx, "owner_id = ?", userID)
}

// Duplicate returns the key of an unattached copy of one of ownerID's listing photos.
func (s *Service) Duplicate(tx *gorm.DB, ownerID, key uuid.UUID) (uuid.UUID, error) {
	var row model.Media
	// The lock keeps the blobs referenced until the copy is committed.
	err := tx.Clauses(database.ForUpdate).Take(&row, "id = ? AND owner_id = ? AND purpose = ?", key, ownerID, model.MediaListingPhoto).Error
	if err != nil {
		return uuid.Nil, database.ReplaceNotFound(err, apperror.MediaUnavailable.Errorf("key %s names no listing photo of the caller", key))
	}
	row.ID, row.AttachedAt, row.CreatedAt = uuid.New(), nil, s.Clock.Now()
	return row.ID, tx.Create(&row).Error
}

// RetainAsEvidence returns the keys of copies that only moderators can read and that outlive the
// originals and their owner, until Detach. It keeps the order of keys and skips deleted files.
func (s *Service) RetainAsEvidence(tx *gorm.DB, keys ...uuid.UUID) ([]uuid.UUID, error) {
	var rows []model.Media
	if err := tx.Clauses(database.ForUpdate).Order("id").Find(&rows, "id IN ?", keys).Error; err != nil || len(rows) == 0 {
		return nil, err
	}

	now := s.Clock.Now()
	evidenceKeyByKey := map[uuid.UUID]uuid.UUID{}
	for index := range rows {
		row := &rows[index]
		evidenceKeyByKey[row.ID] = uuid.New()
		row.ID, row.OwnerID, row.Purpose = evidenceKeyByKey[row.ID], nil, model.MediaEvidence
		row.PerceptualHash, row.AttachedAt, row.CreatedAt = nil, &now, now
	}

	var evidenceKeys []uuid.UUID
	for _, key := range keys {
		if evidenceKey, isFound := evidenceKeyByKey[key]; isFound {
			evidenceKeys = append(evidenceKeys, evidenceKey)
		}
	}
	return evidenceKeys, tx.Create(&rows).Error
}

func (s *Service) deleteMedia(tx *gorm.DB, condition string, arguments ...any) error {
	var rows []model.Media
	returnStorageID := clause.Returning{Columns: []clause.Column{{Name: "storage_id"}}}
	if err := tx.Clauses(returnStorageID).Where(condition, arguments...).Delete(&rows).Error; err != nil {
		return fmt.Errorf("delete media: %w", err)
	}
	jobs := make([]river.JobArgs, len(rows))
	for index, row := range rows {
		jobs[index] = blobDeletionArgs{StorageID: row.StorageID}
	}
	return s.Jobs.Enqueue(tx, jobs...)
}
