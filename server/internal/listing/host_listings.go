package listing

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"verandah/server/internal/database"
	"verandah/server/internal/model"
)

// Conditions on a query that includes the listings table.
const (
	isInReviewSQL      = "EXISTS (SELECT FROM listing_reviews review WHERE review.listing_id = listings.id AND review.status = 'pending')"
	isAddressLockedSQL = "EXISTS (SELECT FROM inspections WHERE inspections.listing_id = listings.id AND inspections.confirmed_at IS NOT NULL)"
)

// HostListing is a listing as its host sees it.
type HostListing struct {
	model.Listing
	VideoKey            *uuid.UUID
	IsVideoFilmedByHost bool
	// VideoStatus is the file's processing state until it is ready, and the review state after that.
	VideoStatus       *string
	IsInReview        bool
	IsAddressLocked   bool
	ViewCount         int
	ThreadCount       int
	UnreadThreadCount int
}

// ListHostListings returns hostID's listings, newest first.
func (s *Service) ListHostListings(ctx context.Context, hostID uuid.UUID, request database.PageRequest) (database.Page[*HostListing], error) {
	order := database.TimeOrder{TimeColumn: "listings.created_at", IDColumn: "listings.id", IsNewestFirst: true}
	return database.FindPage(selectHostListings(s.DB.WithContext(ctx), hostID), request, order, func(listing *HostListing) database.Cursor {
		return database.NewTimeCursor(listing.CreatedAt, listing.ID)
	})
}

// GetHostListing returns one of hostID's listings.
func (s *Service) GetHostListing(ctx context.Context, hostID, listingID uuid.UUID) (*HostListing, error) {
	return findHostListing(s.DB.WithContext(ctx), hostID, listingID)
}

func findHostListing(db *gorm.DB, hostID, listingID uuid.UUID) (*HostListing, error) {
	var listing HostListing
	if err := selectHostListings(db, hostID).Where("listings.id = ?", listingID).Take(&listing).Error; err != nil {
		return nil, database.ReplaceNotFound(err, newNotFoundError(listingID))
	}
	return &listing, nil
}

func selectHostListings(db *gorm.DB, hostID uuid.UUID) *gorm.DB {
	return db.Table("listings").
		Select(`listings.*, videos.media_key AS video_key, videos.is_filmed_by_host AS is_video_filmed_by_host,
			CASE media.status WHEN 'ready' THEN videos.status ELSE media.status END AS video_status,
			`+isInReviewSQL+` AS is_in_review, `+isAddressLockedSQL+` AS is_address_locked,
			(SELECT count(*) FROM listing_views WHERE listing_id = listings.id) AS view_count,
			enquiries.thread_count, enquiries.unread_thread_count`).
		Joins("LEFT JOIN videos ON videos.listing_id = listings.id").
		Joins("LEFT JOIN media ON media.id = videos.media_key").
		Joins(`CROSS JOIN LATERAL (
			SELECT count(*) AS thread_count, count(*) FILTER (WHERE unread_count > 0) AS unread_thread_count
			FROM thread_summaries WHERE listing_id = listings.id AND viewer_id = listings.host_id AND last_sequence > 0
		) enquiries`).
		Where("listings.host_id = ? AND listings.status <> 'removed'", hostID)
}
