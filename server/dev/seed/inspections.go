package seed

import (
	"context"
	"time"

	"github.com/google/uuid"

	"verandah/server/internal/geography"
	"verandah/server/internal/model"
)

const (
	sampleSlotDuration = 20 * time.Minute
	// titleWithoutSlots shows "Ask for a time".
	titleWithoutSlots = "Loft room near the beach"
)

var (
	sampleSlotDayOffsets = []int{2, 3, 4, 6, 8}
	sampleSlotTimes      = []struct{ hour, minute int }{{10, 0}, {10, 30}, {11, 0}, {14, 0}, {14, 30}, {17, 30}}
)

type sampleInspection struct {
	seekerName string
	title      string
	slotIndex  int
	status     model.InspectionStatus
}

var sampleInspections = []sampleInspection{
	{verifiedStudentName, "Bright ensuite near the light rail", 1, model.InspectionAccepted},
	{verifiedStudentName, "Blue room a short walk from campus", 11, model.InspectionConfirmed},
	{verifiedStudentName, "Modern room by the station", 15, model.InspectionRequested},
	{verifiedStudentName, "Cosy single near the shops", 0, model.InspectionDeclined},
	{"Mateo Rojas", "Sunny room with a study desk", 5, model.InspectionConfirmed},
	{"Anisha Gurung", "Sunny room with a study desk", 7, model.InspectionRequested},
	{"Jiwoo Kim", "Sunny room with a study desk", 7, model.InspectionRequested},
}

func (s *seeder) seedInspections(ctx context.Context) error {
	slotsByTitle := map[string][]model.InspectionSlot{}
	for title, listing := range s.listings {
		if title != titleWithoutSlots && listing.State != "" {
			slots := s.newSampleSlots(listing)
			if err := s.db.Create(slots).Error; err != nil {
				return err
			}
			slotsByTitle[title] = slots
		}
	}
	for _, sample := range sampleInspections {
		if err := s.seedInspection(ctx, sample, slotsByTitle[sample.title][sample.slotIndex].ID); err != nil {
			return err
		}
	}
	return s.seedCompletedInspection()
}

func (s *seeder) newSampleSlots(listing *model.Listing) []model.InspectionSlot {
	today := s.db.NowFunc().In(geography.GetListingTimeZone(listing))
	var slots []model.InspectionSlot
	for _, dayOffset := range sampleSlotDayOffsets {
		for _, clock := range sampleSlotTimes {
			startsAt := time.Date(today.Year(), today.Month(), today.Day()+dayOffset, clock.hour, clock.minute, 0, 0, today.Location())
			slots = append(slots, model.InspectionSlot{ID: uuid.New(), ListingID: listing.ID, StartsAt: startsAt, EndsAt: startsAt.Add(sampleSlotDuration)})
		}
	}
	return slots
}

func (s *seeder) seedInspection(ctx context.Context, sample sampleInspection, slotID uuid.UUID) error {
	service := s.app.Inspections
	detail, err := service.RequestInspection(ctx, s.users[sample.seekerName].ID, uuid.New(), slotID)
	if err != nil || sample.status == model.InspectionRequested {
		return err
	}
	if sample.status == model.InspectionDeclined {
		_, err = service.DeclineInspection(ctx, detail.HostID, detail.ID)
		return err
	}
	if _, err = service.AcceptInspection(ctx, detail.HostID, detail.ID); err != nil || sample.status == model.InspectionAccepted {
		return err
	}
	_, err = service.ConfirmInspection(ctx, detail.SeekerID, detail.ID)
	return err
}

// seedCompletedInspection writes rows, because the service refuses a past slot.
func (s *seeder) seedCompletedInspection() error {
	listing := s.listings["Terrace room near cafes and trains"]
	slot := s.newSampleSlots(listing)[0]
	slot.StartsAt, slot.EndsAt = slot.StartsAt.AddDate(0, 0, -7), slot.EndsAt.AddDate(0, 0, -7)
	if err := s.db.Create(&slot).Error; err != nil {
		return err
	}
	return s.db.Create(&model.Inspection{
		ID: uuid.New(), SlotID: slot.ID, ListingID: listing.ID, SeekerID: s.users[verifiedStudentName].ID,
		Status: model.InspectionCompleted, ConfirmedAt: new(slot.StartsAt.AddDate(0, 0, -1)),
	}).Error
}
