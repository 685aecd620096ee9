package inspection

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"verandah/server/internal/access"
	"verandah/server/internal/apperror"
	"verandah/server/internal/database"
	"verandah/server/internal/model"
)

// Detail is an inspection with its slot's times, its listing and its two parties.
type Detail struct {
	model.Inspection
	StartsAt time.Time
	EndsAt   time.Time
	HostID   uuid.UUID
	// CanReadAddress is set only by selectForViewer.
	CanReadAddress bool
	Listing        *model.Listing `gorm:"-"`
	Host           *model.User    `gorm:"-"`
	Seeker         *model.User    `gorm:"-"`
}

const detailColumns = "inspections.*, slots.starts_at, slots.ends_at, listings.host_id"

// ListInspections returns userID's active inspections, earliest first, or the others, latest first.
func (s *Service) ListInspections(ctx context.Context, userID uuid.UUID, isPast bool, request database.PageRequest) (database.Page[Detail], error) {
	db := s.DB.WithContext(ctx)
	query := selectForViewer(db, userID).Where("("+isActiveSQL+") = ?", !isPast)
	order := database.TimeOrder{TimeColumn: "slots.starts_at", IDColumn: "inspections.id", IsNewestFirst: isPast}
	page, err := database.FindPage(query, request, order, func(detail Detail) database.Cursor {
		return database.NewTimeCursor(detail.StartsAt, detail.ID)
	})
	if err != nil {
		return page, fmt.Errorf("list inspections of userId %s: %w", userID, err)
	}
	page.Items, err = loadRelations(db, page.Items)
	return page, err
}

func selectDetails(db *gorm.DB) *gorm.DB {
	return db.Table("inspections").Select(detailColumns).
		Joins("JOIN inspection_slots slots ON slots.id = inspections.slot_id").
		Joins("JOIN listings ON listings.id = inspections.listing_id")
}

// selectForViewer selects viewerID's inspections, except those with a blocked or suspended party.
func selectForViewer(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	hiddenUserIDs := access.SelectHiddenUserIDs(viewerID)
	return selectDetails(db).
		Select(detailColumns+", (inspections.status IN ? AND ? AND ?) AS can_read_address",
			access.AddressRevealingStatuses, access.CanReadAddress(viewerID), access.CanSeeListing(viewerID)).
		Where(hasParty(viewerID)).
		Where("inspections.seeker_id NOT IN (?) AND listings.host_id NOT IN (?)", hiddenUserIDs, hiddenUserIDs).
		Where("NOT EXISTS (SELECT FROM users WHERE users.id IN (inspections.seeker_id, listings.host_id) AND users.suspended_at IS NOT NULL)")
}

// hasParty tests two columns of one table, because an OR across the join could use no index.
func hasParty(userID uuid.UUID) clause.Expr {
	return gorm.Expr("(inspections.seeker_id = ? OR inspections.listing_id = ANY(ARRAY(SELECT id FROM listings WHERE host_id = ?)))", userID, userID)
}

func getDetail(db *gorm.DB, viewerID, inspectionID uuid.UUID) (*Detail, error) {
	details, err := findDetails(db, selectForViewer(db, viewerID).Where("inspections.id = ?", inspectionID))
	if err != nil {
		return nil, err
	}
	if len(details) == 0 {
		return nil, newNotFoundError(inspectionID)
	}
	return &details[0], nil
}

func findDetails(db, query *gorm.DB) ([]Detail, error) {
	var details []Detail
	if err := query.Order("inspections.created_at").Find(&details).Error; err != nil {
		return nil, fmt.Errorf("read inspections: %w", err)
	}
	return loadRelations(db, details)
}

// loadRelations leaves out an inspection whose party's account was deleted after details were read.
func loadRelations(db *gorm.DB, details []Detail) ([]Detail, error) {
	if len(details) == 0 {
		return nil, nil
	}
	var listingIDs, userIDs []uuid.UUID
	for _, detail := range details {
		listingIDs = append(listingIDs, detail.ListingID)
		userIDs = append(userIDs, detail.HostID, detail.SeekerID)
	}
	listingsByID, err := database.FindByIDs(db, listingIDs, func(listing *model.Listing) uuid.UUID { return listing.ID })
	if err != nil {
		return nil, err
	}
	usersByID, err := database.FindByIDs(db, userIDs, func(user *model.User) uuid.UUID { return user.ID })
	if err != nil {
		return nil, err
	}

	var loaded []Detail
	for _, detail := range details {
		detail.Listing, detail.Host, detail.Seeker = listingsByID[detail.ListingID], usersByID[detail.HostID], usersByID[detail.SeekerID]
		if detail.Listing != nil && detail.Host != nil && detail.Seeker != nil {
			loaded = append(loaded, detail)
		}
	}
	return loaded, nil
}

func (d *Detail) getPartyIDs() []uuid.UUID {
	return []uuid.UUID{d.SeekerID, d.HostID}
}

func (d *Detail) getOtherPartyID(userID uuid.UUID) uuid.UUID {
	if userID == d.HostID {
		return d.SeekerID
	}
	return d.HostID
}

func newNotFoundError(inspectionID uuid.UUID) error {
	return apperror.NotFound.Errorf("inspectionId %s does not exist or is hidden from the caller", inspectionID)
}
