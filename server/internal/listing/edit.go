package listing

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
	"verandah/server/internal/ratelimit"
)

// Edit is a listing's complete new content.
type Edit struct {
	model.ListingContent
	VideoKey            *uuid.UUID
	IsVideoFilmedByHost bool
}

// SaveListing creates a draft with listingID or replaces that listing's content.
// A draft may be incomplete. Any other listing must pass the automated checks, or nothing changes.
func (s *Service) SaveListing(ctx context.Context, host *model.User, listingID uuid.UUID, edit Edit) (*HostListing, error) {
	return s.upsertOwnListing(ctx, host, listingID, func(tx *gorm.DB, listing *model.Listing) error {
		return s.applyEdit(tx, host, listing, edit)
	})
}

// DuplicateListing starts a draft with newID for another room in the house of sourceID.
func (s *Service) DuplicateListing(ctx context.Context, host *model.User, sourceID, newID uuid.UUID) (*HostListing, error) {
	return s.upsertOwnListing(ctx, host, newID, func(tx *gorm.DB, draft *model.Listing) error {
		if isRepeatedRequest := !draft.UpdatedAt.IsZero(); isRepeatedRequest {
			return nil
		}
		source, err := lockOwnListing(tx, host.ID, sourceID)
		if err != nil {
			return err
		}
		edit := Edit{ListingContent: source.ListingContent}
		edit.Photos = pq.StringArray{}
		for _, sourceKey := range source.GetPhotoKeys() {
			key, err := s.Media.Duplicate(tx, host.ID, sourceKey)
			if err != nil {
				return err
			}
			edit.Photos = append(edit.Photos, key.String())
		}
		return s.applyEdit(tx, host, draft, edit)
	})
}

// upsertOwnListing is changeOwnListing for a listing that starts as an empty draft, with a zero UpdatedAt, if it is new.
func (s *Service) upsertOwnListing(ctx context.Context, host *model.User, listingID uuid.UUID, change listingChange) (*HostListing, error) {
	var changed *HostListing
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := s.insertDraft(tx, host, listingID); err != nil {
			return err
		}
		changed, err = s.applyHostChange(tx, host.ID, listingID, change)
		return err
	})
	return changed, err
}

// insertDraft does nothing if listingID exists.
func (s *Service) insertDraft(tx *gorm.DB, host *model.User, listingID uuid.UUID) error {
	insertion := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&model.Listing{
		ID: listingID, HostID: host.ID, Status: model.ListingDraft, Language: host.Language,
		ListingContent: normalizeContent(model.ListingContent{}),
	})
	if insertion.Error != nil {
		return fmt.Errorf("create listingId %s: %w", listingID, insertion.Error)
	}
	if insertion.RowsAffected == 0 {
		return nil
	}
	return ratelimit.Consume(tx, ratelimit.Counter{Key: "listings:" + host.ID.String(), Limit: s.Limits.ListingsPerDay, Window: 24 * time.Hour})
}

func (s *Service) applyEdit(tx *gorm.DB, host *model.User, listing *model.Listing, edit Edit) error {
	previous := *listing
	listing.ListingContent = normalizeContent(edit.ListingContent)
	if err := copySuburb(listing); err != nil {
		return err
	}
	if listing.Title != previous.Title || listing.Description != previous.Description {
		listing.Language = host.Language
	}
	if !slices.Equal(listTextParts(listing), listTextParts(&previous)) {
		if err := tx.Delete(&model.ListingTranslation{}, "listing_id = ?", listing.ID).Error; err != nil {
			return fmt.Errorf("delete translations of listingId %s: %w", listing.ID, err)
		}
	}

	hasMoved := listing.AddressLine != previous.AddressLine || getPin(listing) != getPin(&previous) ||
		listing.Suburb != previous.Suburb || listing.Postcode != previous.Postcode
	if hasMoved {
		if err := checkAddressUnlocked(tx, listing.ID); err != nil {
			return err
		}
	}
	if hasMoved || listing.RoomType != previous.RoomType {
		// The rent was cleared against the median of another area or room type.
		listing.ClearedRentWeekly = 0
	}
	addedPhotos := subtractKeys(listing.GetPhotoKeys(), previous.GetPhotoKeys())
	if err := s.Media.Attach(tx, host.ID, model.MediaListingPhoto, addedPhotos...); err != nil {
		return err
	}
	if err := s.Media.Detach(tx, subtractKeys(previous.GetPhotoKeys(), listing.GetPhotoKeys())...); err != nil {
		return err
	}
	if err := s.replaceVideo(tx, listing, edit, hasMoved || len(addedPhotos) > 0); err != nil {
		return err
	}

	switch listing.Status {
	case model.ListingDraft:
		return nil
	case model.ListingLive, model.ListingPending:
		return s.submitListing(tx, listing)
	default:
		return prepareForDisplay(tx, listing)
	}
}

// checkAddressUnlocked keeps a seeker who confirmed an inspection of one address from reading another.
func checkAddressUnlocked(tx *gorm.DB, listingID uuid.UUID) error {
	var isLocked bool
	if err := tx.Table("listings").Select(isAddressLockedSQL).Where("id = ?", listingID).Scan(&isLocked).Error; err != nil {
		return fmt.Errorf("read inspections of listingId %s: %w", listingID, err)
	}
	if isLocked {
		return apperror.NewValidationError(apperror.FieldError{Field: "addressLine", Code: apperror.AddressLocked})
	}
	return nil
}

func subtractKeys(keys, excludedKeys []uuid.UUID) []uuid.UUID {
	return slices.DeleteFunc(keys, func(key uuid.UUID) bool { return slices.Contains(excludedKeys, key) })
}
