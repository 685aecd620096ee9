// Package listing publishes and searches rooms.
package listing

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"verandah/server/internal/apperror"
	"verandah/server/internal/clock"
	"verandah/server/internal/commute"
	"verandah/server/internal/database"
	"verandah/server/internal/event"
	"verandah/server/internal/inspection"
	"verandah/server/internal/job"
	"verandah/server/internal/media"
	"verandah/server/internal/model"
	"verandah/server/internal/notification"
	"verandah/server/internal/ratelimit"
	"verandah/server/internal/translation"
)

// Service manages listings.
type Service struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Jobs          *job.Queue
	Limits        ratelimit.Limits
	Router        *commute.Router
	Translator    translation.Translator
	Media         *media.Service
	Notifications *notification.Service
	Inspections   *inspection.Service
}

// RegisterJobs registers the package's background work.
func (s *Service) RegisterJobs(registry *job.Registry) {
	job.Register(registry, time.Minute, s.workApproval)
	registry.Schedule("refresh_commutes", "*/10 * * * *", s.refreshExpiringCommutes)
	registry.Schedule("check_inactive_listings", "17 * * * *", s.checkInactiveListings)
}

// lockListing locks a listing in any state. Every change to a listing starts with it.
func lockListing(tx *gorm.DB, listingID uuid.UUID) (*model.Listing, error) {
	var listing model.Listing
	if err := tx.Clauses(database.ForUpdate).Take(&listing, "id = ?", listingID).Error; err != nil {
		return nil, database.ReplaceNotFound(err, newNotFoundError(listingID))
	}
	return &listing, nil
}

// lockOwnListing locks a listing that hostID owns and has not removed.
func lockOwnListing(tx *gorm.DB, hostID, listingID uuid.UUID) (*model.Listing, error) {
	listing, err := lockListing(tx, listingID)
	if err == nil && (listing.HostID != hostID || listing.Status == model.ListingRemoved) {
		return nil, newNotFoundError(listingID)
	}
	return listing, err
}

// saveListing writes a locked listing with everything that derives from it. Every change to a listing ends with it.
func saveListing(tx *gorm.DB, listing *model.Listing) error {
	err := tx.Raw(`SELECT EXISTS (SELECT FROM videos WHERE listing_id = ? AND status = 'verified')
		AND EXISTS (SELECT FROM users WHERE id = ? AND id_status = 'verified')`, listing.ID, listing.HostID).
		Scan(&listing.VerifiedBadge).Error
	if err != nil {
		return fmt.Errorf("compute badge of listingId %s: %w", listing.ID, err)
	}
	if err := tx.Save(listing).Error; err != nil {
		return fmt.Errorf("save listingId %s: %w", listing.ID, err)
	}
	if err := RefreshSearchEntries(tx, listing.ID); err != nil {
		return err
	}
	return event.PublishChange(tx, "listings", listing.HostID)
}

// RefreshHostListings updates the badges and search entries of hostID's listings, after a change of ID status or suspension.
func (s *Service) RefreshHostListings(tx *gorm.DB, hostID uuid.UUID) error {
	var listings []*model.Listing
	if err := tx.Clauses(database.ForUpdate).Order("id").Find(&listings, "host_id = ? AND status <> 'removed'", hostID).Error; err != nil {
		return fmt.Errorf("lock listings of hostId %s: %w", hostID, err)
	}
	for _, listing := range listings {
		if err := saveListing(tx, listing); err != nil {
			return err
		}
	}
	return nil
}

// RefreshSearchEntries makes a locked listing's search entries equal to the view search_entry_source.
// It keeps the unchanged ones, because writing an entry updates eight indexes.
func RefreshSearchEntries(tx *gorm.DB, listingID uuid.UUID) error {
	err := tx.Exec(`DELETE FROM search_entries entry
		WHERE listing_id = ? AND entry <> ALL (ARRAY(SELECT source FROM search_entry_source source WHERE listing_id = ?))`, listingID, listingID).Error
	if err != nil {
		return fmt.Errorf("delete search entries of listingId %s: %w", listingID, err)
	}
	err = tx.Exec("INSERT INTO search_entries SELECT * FROM search_entry_source WHERE listing_id = ? ON CONFLICT DO NOTHING", listingID).Error
	if err != nil {
		return fmt.Errorf("insert search entries of listingId %s: %w", listingID, err)
	}
	return nil
}

func newNotFoundError(listingID uuid.UUID) error {
	return apperror.ListingNotFound.Errorf("listingId %s does not exist or is hidden from the caller", listingID)
}

func newNotice(noticeType string, listing *model.Listing, targetType notification.TargetType) notification.Notice {
	return notification.Notice{
		UserID:     listing.HostID,
		Type:       noticeType,
		Parameters: map[string]string{"suburb": listing.Suburb},
		Target:     notification.Target{Type: targetType, ID: listing.ID},
	}
}
