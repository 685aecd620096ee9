package testserver

import (
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"verandah/server/api"
	"verandah/server/internal/inspection"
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
	row := &model.Inspection{ID: uuid.New(), SlotID: slot.ID, ListingID: listing.ID, SeekerID: seeker.ID, Status: status}
	if status == model.InspectionConfirmed || status == model.InspectionCompleted {
		row.ConfirmedAt = new(s.Clock.Now())
	}
	require.NoError(s.T, s.DB.Create(row).Error)
	return row
}

// Booking is a live listing with one open slot about three days ahead, and a verified seeker who has not requested it.
type Booking struct {
	Host    *Client
	Seeker  *Client
	Listing *model.Listing
	Slot    *model.InspectionSlot
	// ID is the ID under which Seeker requests Slot.
	ID uuid.UUID
}

// CreateBooking stores a Booking's users, listing and slot.
func (s *Server) CreateBooking(options ...ListingOption) *Booking {
	host := s.CreateVerifiedHost()
	listing := s.CreateLiveListing(host, options...)
	slot := s.CreateSlot(listing, s.Clock.Now().Truncate(time.Hour).Add(72*time.Hour))
	return &Booking{Host: host, Seeker: s.CreateVerifiedStudent(), Listing: listing, Slot: slot, ID: uuid.New()}
}

// AdvanceTo requests the slot and takes the inspection to status through the API. It cancels only after confirming.
func (b *Booking) AdvanceTo(status model.InspectionStatus) *Booking {
	b.Seeker.Post("/inspections", Object{"id": b.ID, "slotId": b.Slot.ID}).RequireSuccess()
	switch status {
	case model.InspectionRequested:
		return b
	case model.InspectionDeclined:
		b.Host.ChangeInspection(b.ID, "decline").RequireSuccess()
		return b
	}
	b.Host.ChangeInspection(b.ID, "accept").RequireSuccess()
	if status != model.InspectionAccepted {
		b.Seeker.ChangeInspection(b.ID, "confirm").RequireSuccess()
	}
	switch status {
	case model.InspectionCancelled:
		b.Host.ChangeInspection(b.ID, "cancel").RequireSuccess()
	case model.InspectionCompleted:
		b.Host.Server.RunInspectionJobAt(b.Slot.EndsAt.Add(2 * time.Hour))
	}
	return b
}

// GetStatus reads the stored status.
func (b *Booking) GetStatus() model.InspectionStatus {
	var row model.Inspection
	require.NoError(b.Host.Server.T, b.Host.Server.DB.Take(&row, "id = ?", b.ID).Error)
	return row.Status
}

// RunInspectionJobAt moves the clock to instant and runs the job that expires, completes and reminds.
func (s *Server) RunInspectionJobAt(instant time.Time) {
	s.Clock.Set(instant)
	s.RunScheduledJob(inspection.ScheduledJobName)
}

// RequestSlot requests a slot under a new ID.
func (c *Client) RequestSlot(slotID uuid.UUID) *Response {
	return c.Post("/inspections", Object{"id": uuid.New(), "slotId": slotID})
}

// ChangeInspection posts action, which is accept, decline, confirm or cancel.
func (c *Client) ChangeInspection(inspectionID uuid.UUID, action string) *Response {
	return c.Post("/inspections/"+inspectionID.String()+"/"+action, nil)
}

// ListInspections returns the first page of period.
func (c *Client) ListInspections(period api.InspectionPeriod) []api.Inspection {
	return Decode[api.InspectionPage](c.Get("/inspections?period=" + string(period))).Items
}

// ListOpenSlots returns the slots that the user can request.
func (c *Client) ListOpenSlots(listingID uuid.UUID) []api.Slot {
	return Decode[api.SlotPage](c.Get("/listings/" + listingID.String() + "/slots")).Items
}

// NewSlotCreation returns a request body for 20-minute slots at local times.
func NewSlotCreation(date string, times ...string) Object {
	starts := make([]api.SlotStart, len(times))
	for index, localTime := range times {
		starts[index] = api.SlotStart{ID: uuid.New(), Time: localTime}
	}
	return Object{"date": date, "durationMin": 20, "slots": starts}
}

// CreateSlots posts NewSlotCreation's body.
func (c *Client) CreateSlots(listingID uuid.UUID, date string, times ...string) *Response {
	return c.Post(GetHostListingPath(listingID)+"/slots", NewSlotCreation(date, times...))
}
