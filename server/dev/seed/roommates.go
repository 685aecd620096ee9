package seed

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"verandah/server/internal/geography"
	"verandah/server/internal/model"
	"verandah/server/internal/roommate"
)

type sampleProfile struct {
	displayName     string
	budgetWeeklyMax int
	daysUntilMoveIn int
	suburbNames     []string
	languages       []string
	lifestyle       []string
	bio             string
}

var sampleProfiles = []sampleProfile{
	{verifiedStudentName, 340, 22, []string{"Kingsford", "Randwick", "Kensington"}, []string{"vi", "en"}, []string{"early_riser", "non_smoker", "tidy", "loves_cooking"},
		"Second-year commerce student from Da Nang. I cook most nights and always make too much."},
	{"Anisha Gurung", 330, 22, []string{"Kingsford", "Kensington", "Randwick"}, []string{"ne", "en"}, []string{"early_riser", "non_smoker", "quiet", "vegetarian"},
		"Starting a master of public health. I like a calm home, morning walks and momo on Sundays."},
	{"Mateo Rojas", 350, 29, []string{"Randwick", "Coogee"}, []string{"es", "en"}, []string{"tidy", "loves_cooking", "social", "sporty"},
		"Civil engineering student from Medellín. Football on Saturdays, arepas for whoever is home."},
	{"Priya Sharma", 320, 25, []string{"Kingsford", "Randwick", "Maroubra"}, []string{"hi", "en"}, []string{"non_smoker", "vegetarian", "no_alcohol"},
		"Studying IT and working two evenings a week. Easy-going, and happy to share a cleaning roster."},
	{"Camila Santos", 360, 30, []string{"Randwick", "Kingsford", "Surry Hills"}, []string{"pt", "es", "en"}, []string{"social", "pet_friendly", "tidy"},
		"Design student from Recife. I bring plants, a rice cooker and a good playlist."},
	{"Jiwoo Kim", 380, 24, []string{"Kensington", "Zetland"}, []string{"ko", "en"}, []string{"night_owl", "tidy", "quiet", "non_smoker"},
		"Architecture student, often in the studio until late. Quiet when I get home."},
	{"Li Wei", 420, 45, []string{"Newtown", "Camperdown", "Glebe"}, []string{"zh", "en"}, []string{"night_owl", "loves_cooking", "sporty"},
		"Data science postgrad. Looking for two or three people to rent a whole house with."},
	{"Niran Chaiyasit", 300, 35, []string{"Carlton", "Brunswick"}, []string{"th", "en"}, []string{"loves_cooking", "social", "pet_friendly"},
		"Food science student from Chiang Mai. I cycle everywhere."},
	{"Ayu Lestari", 280, 40, []string{"St Lucia", "Toowong"}, []string{"id", "en"}, []string{"halal", "early_riser", "no_alcohol", "non_smoker"},
		"PhD student in marine biology, hoping to share with other women."},
}

var sampleGroupMessages = []sampleMessage{
	{"Priya Sharma", "नमस्ते", 6 * time.Hour},
	{"Camila Santos", "Bom dia", 5 * time.Hour},
	{verifiedStudentName, "Nice to meet you", 4 * time.Hour},
	{"Camila Santos", "Até amanhã", 65 * time.Minute},
}

func (s *seeder) seedRoommateProfiles(ctx context.Context) error {
	for _, sample := range sampleProfiles {
		user := s.users[sample.displayName]
		campus, _ := geography.FindCampus(*user.CampusID)
		profile := model.RoommateProfile{
			BudgetWeeklyMax: sample.budgetWeeklyMax,
			Languages:       sample.languages,
			Lifestyle:       sample.lifestyle,
			MoveIn:          s.db.NowFunc().AddDate(0, 0, sample.daysUntilMoveIn),
			Visible:         true,
		}
		for _, suburbName := range sample.suburbNames {
			suburb, isFound := geography.FindSuburbByName(suburbName, campus.State)
			if !isFound {
				return fmt.Errorf("no suburb in %s has name %q", campus.State, suburbName)
			}
			profile.SuburbIDs = append(profile.SuburbIDs, int64(suburb.ID))
		}
		if _, err := s.app.Roommates.SaveProfile(ctx, user, profile); err != nil {
			return err
		}
		if err := s.db.Model(user).Update("bio", sample.bio).Error; err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) seedGroups(ctx context.Context) error {
	student := s.users[verifiedStudentName]
	var groupID *uuid.UUID
	for _, inviteeName := range []string{"Priya Sharma", "Camila Santos"} {
		request := roommate.InvitationRequest{ID: uuid.New(), InviteeID: s.users[inviteeName].ID, GroupID: groupID}
		if _, err := s.app.Roommates.CreateInvitation(ctx, student.ID, request); err != nil {
			return err
		}
		group, err := s.app.Roommates.AcceptInvitation(ctx, request.InviteeID, request.ID)
		if err != nil {
			return err
		}
		groupID = &group.ID
	}
	if err := s.seedMessages(ctx, *groupID, sampleGroupMessages); err != nil {
		return err
	}
	_, err := s.app.Roommates.CreateInvitation(ctx, s.users["Jiwoo Kim"].ID, roommate.InvitationRequest{ID: uuid.New(), InviteeID: student.ID})
	return err
}
