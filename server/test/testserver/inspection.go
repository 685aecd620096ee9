package testserver

import (
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"verandah/server/internal/model"
)

// CreateSlot stores a 20-minute slot.
func (s *Server) CreateSlot(listing *model.Listing, startsAt time.Time) *model.InspectionSlot {
	slot := &model.InspectionSlot{ID: uuid.New(), ListingID: listing.ID, StartsAt: startsAt, EndsAt: startsAt.Add(20 * time.Minute)}
	require.NoError(s.T, s.DB.Create(slot).Error)
	return slot
}

// CreateInspection stores an inspection on a new slot about three days ahead.
func (s *Server) CreateInspection(listing *model.Listing, seeker *Client, status model.InspectionStatus) *model.Inspection {
	slotCount := s.CountRows("inspection_slots", "listing_id = ?", listing.ID)
	slot := s.CreateSlot(listing, s.Clock.Now().Truncate(time.Hour).Add(time.Duration(72+slotCount)*time.Hour))
	inspection := &model.Inspection{ID: uuid.New(), SlotID: slot.ID, ListingID: listing.ID, SeekerID: seeker.ID, Status: status}
	if status == model.InspectionConfirmed || status == model.InspectionCompleted {
		inspection.ConfirmedAt = new(s.Clock.Now())
	}
	require.NoError(s.T, s.DB.Create(inspection).Error)
	return inspection
}
