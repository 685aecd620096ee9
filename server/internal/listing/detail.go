package listing

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"verandah/server/internal/access"
	"verandah/server/internal/apperror"
	"verandah/server/internal/commute"
	"verandah/server/internal/database"
	"verandah/server/internal/geography"
	"verandah/server/internal/model"
)

// Detail is a listing as one viewer sees it.
type Detail struct {
	model.Listing
	CanReadAddress bool
	Journey        *commute.Journey `gorm:"serializer:json"`
	// VideoKey is set only for a verified video.
	VideoKey         *uuid.UUID
	VideoDurationSec int
	Host             model.User `gorm:"-"`
}

// ViewListing returns a listing with its commute to campusID, and counts one view for each viewer and local day.
func (s *Service) ViewListing(ctx context.Context, viewerID, listingID, campusID uuid.UUID) (*Detail, error) {
	db := s.DB.WithContext(ctx)
	detail, err := findDetail(db, viewerID, listingID, campusID)
	if err != nil {
		return nil, err
	}
	if err := db.Take(&detail.Host, "id = ?", detail.HostID).Error; err != nil {
		return nil, database.ReplaceNotFound(err, newNotFoundError(listingID))
	}
	if viewerID != detail.HostID {
		localDate := s.Clock.Now().In(geography.GetListingTimeZone(&detail.Listing)).Format(time.DateOnly)
		err = db.Exec("INSERT INTO listing_views (listing_id, viewer_id, viewed_on) VALUES (?, ?, ?) ON CONFLICT DO NOTHING",
			listingID, viewerID, localDate).Error
		if err != nil {
			return nil, fmt.Errorf("count view of listingId %s: %w", listingID, err)
		}
	}
	return detail, nil
}

// GetListingWithAddress returns the listing only if viewerID may read its address.
func (s *Service) GetListingWithAddress(ctx context.Context, viewerID, listingID uuid.UUID) (*model.Listing, error) {
	detail, err := findDetail(s.DB.WithContext(ctx), viewerID, listingID, uuid.Nil)
	if err != nil {
		return nil, err
	}
	if !detail.CanReadAddress {
		return nil, apperror.AddressHidden.Errorf("the caller holds no confirmed or completed inspection of listingId %s", listingID)
	}
	return &detail.Listing, nil
}

func findDetail(db *gorm.DB, viewerID, listingID, campusID uuid.UUID) (*Detail, error) {
	var detail Detail
	err := JoinCommute(db.Table("listings"), campusID).
		Joins("LEFT JOIN videos ON videos.listing_id = listings.id AND videos.status = 'verified'").
		Joins("LEFT JOIN media ON media.id = videos.media_key").
		Select("listings.*, ? AS can_read_address, commute.journey, videos.media_key AS video_key, media.duration_sec AS video_duration_sec",
			access.CanReadAddress(viewerID)).
		Where("listings.id = ?", listingID).Where(access.CanSeeListing(viewerID)).
		Take(&detail).Error
	if err != nil {
		return nil, database.ReplaceNotFound(err, newNotFoundError(listingID))
	}
	return &detail, nil
}
