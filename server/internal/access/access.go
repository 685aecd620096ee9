// Package access holds the rules on who may see and do what, for every feature.
package access

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
)

// AddressRevealingStatuses are the inspection states whose seeker may read the listing's address.
var AddressRevealingStatuses = []model.InspectionStatus{model.InspectionConfirmed, model.InspectionCompleted}

// RequireVerifiedID returns an error unless user may message, post and book.
func RequireVerifiedID(user *model.User) error {
	if user.IDStatus != model.IDStatusVerified {
		return apperror.VerificationRequired.Errorf("idStatus is %s, expected verified", user.IDStatus).
			WithParameters(apperror.Parameters{"idStatus": user.IDStatus})
	}
	return nil
}

// CanReadAddress is the address rule, as an SQL condition on a query that includes the listings table.
// Only the host and holders of a confirmed or completed inspection may read the address and exact coordinates.
func CanReadAddress(viewerID uuid.UUID) clause.Expr {
	return gorm.Expr(`(listings.host_id = ? OR EXISTS (
		SELECT FROM inspections revealing
		WHERE revealing.listing_id = listings.id AND revealing.seeker_id = ? AND revealing.status IN ?))`,
		viewerID, viewerID, AddressRevealingStatuses)
}

// SelectHiddenUserIDs is a subquery of the users who have blocked viewerID or whom viewerID has blocked.
// Use it as Where("host_id NOT IN (?)", access.SelectHiddenUserIDs(viewerID)).
func SelectHiddenUserIDs(viewerID uuid.UUID) clause.Expr {
	return gorm.Expr("SELECT blocked_id FROM blocks WHERE blocker_id = ? UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ?",
		viewerID, viewerID)
}

// HasBlockBetween reports whether either user has blocked the other.
func HasBlockBetween(db *gorm.DB, firstUserID, secondUserID uuid.UUID) (bool, error) {
	var hasBlock bool
	if err := db.Raw("SELECT ?::uuid IN (?)", secondUserID, SelectHiddenUserIDs(firstUserID)).Scan(&hasBlock).Error; err != nil {
		return false, fmt.Errorf("read blocks of userId %s: %w", firstUserID, err)
	}
	return hasBlock, nil
}

// CanSeeListing is an SQL condition on a query that includes the listings table. Others see a live, paused or filled
// listing unless its host is suspended or a block separates them. Drafts and removed listings have no public form.
// A pending listing, or one with photos that were added while it was paused or filled, is unchecked:
// others see nothing of it unless they already have an inspection.
func CanSeeListing(viewerID uuid.UUID) clause.Expr {
	return gorm.Expr(`(listings.status NOT IN ('draft', 'removed') AND (listings.host_id = ? OR (
		((listings.status <> 'pending' AND listings.photos <@ coalesce(listings.cleared_photos, listings.photos))
			OR EXISTS (SELECT FROM inspections own WHERE own.listing_id = listings.id AND own.seeker_id = ?))
		AND listings.host_id NOT IN (?)
		AND NOT EXISTS (SELECT FROM users suspended WHERE suspended.id = listings.host_id AND suspended.suspended_at IS NOT NULL))))`,
		viewerID, viewerID, SelectHiddenUserIDs(viewerID))
}

// GetVisibleListing returns the listing if CanSeeListing holds, and a ListingNotFound error otherwise.
func GetVisibleListing(db *gorm.DB, viewerID, listingID uuid.UUID) (*model.Listing, error) {
	var listings []model.Listing
	if err := db.Where("listings.id = ?", listingID).Where(CanSeeListing(viewerID)).Find(&listings).Error; err != nil {
		return nil, fmt.Errorf("read listingId %s: %w", listingID, err)
	}
	if len(listings) == 0 {
		return nil, apperror.ListingNotFound.Errorf("listingId %s does not exist or is hidden from the caller", listingID)
	}
	return &listings[0], nil
}
