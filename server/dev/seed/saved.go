package seed

import (
	"context"

	"github.com/google/uuid"

	"verandah/server/internal/model"
)

func (s *seeder) seedSaved(ctx context.Context) error {
	student := s.users[verifiedStudentName]
	for _, title := range []string{"Quiet room in a women's flat", "Coastal room with a sunny deck", "Sunny room with a study desk"} {
		if err := s.app.Saved.SaveListing(ctx, student.ID, s.listings[title].ID); err != nil {
			return err
		}
	}
	filter := model.SearchFilter{CampusID: *student.CampusID, MaxRentWeekly: new(350), MaxCommuteMinutes: new(30)}
	_, err := s.app.Saved.SaveSearch(ctx, student.ID, uuid.New(), filter)
	return err
}
