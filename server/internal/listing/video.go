package listing

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"verandah/server/internal/database"
	"verandah/server/internal/model"
)

func findVideo(tx *gorm.DB, listingID uuid.UUID) (*model.Video, error) {
	var video model.Video
	if err := tx.Take(&video, "listing_id = ?", listingID).Error; err != nil {
		return nil, database.ReplaceNotFound(err, nil)
	}
	return &video, nil
}

// replaceVideo stores edit's video. A new video needs a review, and so does the same one when needsReview is set,
// unless a moderator has rejected it.
func (s *Service) replaceVideo(tx *gorm.DB, listing *model.Listing, edit Edit, needsReview bool) error {
	previous, err := findVideo(tx, listing.ID)
	if err != nil {
		return err
	}
	isSameFile := previous != nil && edit.VideoKey != nil && previous.MediaKey == *edit.VideoKey
	if isSameFile && (!needsReview || previous.Status == model.VideoRejected) {
		return tx.Model(previous).Update("is_filmed_by_host", edit.IsVideoFilmedByHost).Error
	}

	if previous != nil {
		if err := tx.Delete(previous).Error; err != nil {
			return fmt.Errorf("delete videoId %s: %w", previous.ID, err)
		}
		if !isSameFile {
			if err := s.Media.Detach(tx, previous.MediaKey); err != nil {
				return err
			}
		}
	}
	if edit.VideoKey == nil {
		return nil
	}
	if !isSameFile {
		if err := s.Media.Attach(tx, listing.HostID, model.MediaListingVideo, *edit.VideoKey); err != nil {
			return err
		}
	}
	return tx.Create(&model.Video{
		ListingID: listing.ID, MediaKey: *edit.VideoKey, IsFilmedByHost: edit.IsVideoFilmedByHost, Status: model.VideoPending,
	}).Error
}

// DecideVideo records a moderator's decision on a pending video and updates the listing's badge.
func (s *Service) DecideVideo(tx *gorm.DB, video *model.Video, isApproved bool) error {
	listing, err := lockListing(tx, video.ListingID)
	if err != nil {
		return err
	}
	status := model.VideoRejected
	if isApproved {
		status = model.VideoVerified
	}
	if err := decidePending(tx, video, video.ID, string(status)); err != nil {
		return err
	}
	return saveListing(tx, listing)
}
