package media

import (
	"context"
	"io"

	"github.com/google/uuid"
	"gocloud.dev/gcerrors"

	"verandah/server/internal/apperror"
	"verandah/server/internal/database"
	"verandah/server/internal/model"
)

// File is the open content of one variant. The caller closes it.
type File struct {
	io.ReadSeekCloser
	ContentType string
	// Version changes whenever the content does.
	Version string
	// IsPublic reports whether any caller may read, and therefore cache, the content.
	IsPublic bool
}

// Open returns the full variant of key without checking who asks.
func (s *Service) Open(ctx context.Context, key uuid.UUID) (*File, error) {
	row, err := s.getMedia(ctx, key)
	if err != nil {
		return nil, err
	}
	return s.openVariant(ctx, row, VariantFull)
}

// OpenForViewer returns NotFound unless viewer, who is nil for an anonymous request, may read key.
func (s *Service) OpenForViewer(ctx context.Context, viewer *model.User, key uuid.UUID, variant Variant) (*File, error) {
	row, err := s.getMedia(ctx, key)
	if err != nil {
		return nil, err
	}
	if !canRead(viewer, row) {
		return nil, newNotFoundError(key)
	}
	return s.openVariant(ctx, row, variant)
}

// GetOwnMedia returns the row of one of ownerID's files.
func (s *Service) GetOwnMedia(ctx context.Context, ownerID, key uuid.UUID) (model.Media, error) {
	row, err := s.getMedia(ctx, key)
	if err == nil && !isOwner(row, ownerID) {
		return model.Media{}, newNotFoundError(key)
	}
	return row, err
}

func (s *Service) getMedia(ctx context.Context, key uuid.UUID) (model.Media, error) {
	var row model.Media
	err := s.DB.WithContext(ctx).Take(&row, "id = ?", key).Error
	return row, database.ReplaceNotFound(err, newNotFoundError(key))
}

func (s *Service) openVariant(ctx context.Context, row model.Media, variant Variant) (*File, error) {
	if row.Status != model.MediaReady {
		return nil, newNotFoundError(row.ID)
	}
	blobKey := getBlobKey(row.StorageID, variant)
	reader, err := s.Bucket.NewReader(ctx, blobKey, nil)
	if gcerrors.Code(err) == gcerrors.NotFound {
		return nil, newNotFoundError(row.ID)
	}
	if err != nil {
		return nil, newStorageError(err)
	}
	return &File{ReadSeekCloser: reader, ContentType: reader.ContentType(), Version: blobKey, IsPublic: isPublic(row.Purpose)}, nil
}

func canRead(viewer *model.User, row model.Media) bool {
	switch {
	case isPublic(row.Purpose):
		return true
	case viewer == nil:
		return false
	case row.Purpose == model.MediaReceipt:
		return isOwner(row, viewer.ID)
	default:
		return viewer.Role == model.RoleModerator
	}
}

// isPublic lists the purposes whose only protection is their random key, so that players need no token.
func isPublic(purpose model.MediaPurpose) bool {
	return purpose == model.MediaListingPhoto || purpose == model.MediaListingVideo || purpose == model.MediaAvatar
}

func isOwner(row model.Media, userID uuid.UUID) bool {
	return row.OwnerID != nil && *row.OwnerID == userID
}

func newNotFoundError(key uuid.UUID) error {
	return apperror.NotFound.Errorf("key %s names no readable file", key)
}
