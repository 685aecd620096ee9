package seed

import (
	"context"
	"fmt"

	"verandah/server/internal/geography"
	"verandah/server/internal/model"
)

// The display names of the test logins.
const (
	verifiedStudentName   = "Linh Tran"
	unverifiedStudentName = "Arjun Mehta"
	hostName              = "Mei Chen"
	moderatorName         = "Grace Okafor"
)

type sampleUser struct {
	displayName string
	phone       string
	role        model.Role
	language    model.Language
	gender      model.Gender
	campusName  string
	email       string
}

// Phones are from the ACMA's list of numbers for fiction, and from the fictional North American 555-01xx range.
var sampleUsers = []sampleUser{
	{verifiedStudentName, "+61491570006", model.RoleStudent, "en", model.GenderFemale, "UNSW Kensington", "linh.sample@student.unsw.edu.au"},
	{unverifiedStudentName, "+61491570156", model.RoleStudent, "en", model.GenderMale, "UniMelb Parkville", ""},
	{hostName, "+61491570157", model.RoleHost, "en", model.GenderFemale, "", ""},
	{moderatorName, "+61491570158", model.RoleModerator, "en", model.GenderFemale, "UNSW Kensington", ""},

	{"Tom Walsh", "+12025550101", model.RoleHost, "en", model.GenderMale, "", ""},
	{"Alex Reid", "+12025550102", model.RoleHost, "en", model.GenderUnspecified, "", ""},
	{"Sara Nasser", "+12025550103", model.RoleHost, "en", model.GenderFemale, "", ""},
	{"Helen Papadakis", "+12025550104", model.RoleHost, "en", model.GenderFemale, "", ""},
	{"Daniel Nguyen", "+12025550105", model.RoleHost, "en", model.GenderMale, "", ""},
	{"Ruth McAllister", "+12025550106", model.RoleHost, "en", model.GenderFemale, "", ""},
	{"Sanjay Rao", "+12025550107", model.RoleHost, "en", model.GenderMale, "", ""},
	{"Olivia Bennett", "+12025550108", model.RoleHost, "en", model.GenderFemale, "", ""},

	{"Anisha Gurung", "+12025550111", model.RoleStudent, "ne", model.GenderFemale, "UNSW Kensington", "anisha.sample@student.unsw.edu.au"},
	{"Mateo Rojas", "+12025550112", model.RoleStudent, "es", model.GenderMale, "UNSW Kensington", "mateo.sample@student.unsw.edu.au"},
	{"Priya Sharma", "+12025550113", model.RoleStudent, "hi", model.GenderFemale, "UNSW Kensington", "priya.sample@student.unsw.edu.au"},
	{"Camila Santos", "+12025550114", model.RoleStudent, "pt", model.GenderFemale, "UTS City", ""},
	{"Jiwoo Kim", "+12025550115", model.RoleStudent, "ko", model.GenderFemale, "UNSW Kensington", ""},
	{"Li Wei", "+12025550116", model.RoleStudent, "zh", model.GenderMale, "USYD Camperdown/Darlington", "wei.sample@uni.sydney.edu.au"},
	{"Niran Chaiyasit", "+12025550117", model.RoleStudent, "th", model.GenderMale, "UniMelb Parkville", ""},
	{"Ayu Lestari", "+12025550118", model.RoleStudent, "id", model.GenderFemale, "UQ St Lucia", ""},
}

func (s *seeder) seedUsers(context.Context) error {
	for _, sample := range sampleUsers {
		user := &model.User{
			DisplayName:      sample.displayName,
			Phone:            sample.phone,
			Role:             sample.role,
			Language:         sample.language,
			Gender:           sample.gender,
			IDStatus:         model.IDStatusVerified,
			AdultConfirmedAt: new(s.db.NowFunc()),
		}
		if sample.displayName == unverifiedStudentName {
			user.IDStatus = model.IDStatusNone
		}
		if sample.email != "" {
			user.Email = &sample.email
		}
		if campus, isFound := geography.FindCampusByName(sample.campusName); isFound {
			user.CampusID = &campus.ID
		}
		if err := s.db.Create(user).Error; err != nil {
			return fmt.Errorf("create user %q: %w", sample.displayName, err)
		}
		s.users[sample.displayName] = user
	}
	return nil
}
