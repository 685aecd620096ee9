package test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"verandah/server/api"
	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
	"verandah/server/test/testserver"
)

func withCampus(server *testserver.Server, name string) testserver.UserOption {
	return func(user *model.User) { user.CampusID = new(server.GetCampus(name).ID) }
}

// insertNewerProfiles adds visible profiles in one suburb that are newer than every existing profile.
func insertNewerProfiles(server *testserver.Server, profileCount int, suburbName string) {
	require.NoError(server.T, server.DB.Exec(`
		WITH student AS (
			INSERT INTO users (phone, display_name, id_status)
			SELECT gen_random_uuid(), 'Student', 'verified' FROM generate_series(1, ?) RETURNING id
		), profile AS (
			INSERT INTO roommate_profiles
			SELECT id, 900, ARRAY[?::integer], '{ko}', '{}', '2027-09-01', true, ?::timestamptz + random() * interval '1 hour' FROM student
			RETURNING *
		)
		INSERT INTO roommate_suburb_entries SELECT user_id, unnest(suburb_ids), saved_at FROM profile`,
		profileCount, server.GetSuburbIDs(suburbName)[0], server.Clock.Now().Add(time.Hour)).Error)
}

func TestRoommatesWithoutMatchIsEmptyArray(t *testing.T) {
	server := testserver.New(t)

	assert.JSONEq(t, `{"items": [], "nextCursor": null}`, string(server.CreateRoommate(nil).Get("/roommates").Body))
}

func TestRoommatesAreOrderedByWhatTheyHaveInCommon(t *testing.T) {
	server := testserver.New(t)
	viewer := server.CreateRoommate(testserver.Object{"lifestyle": []string{"tidy", "quiet"}})
	partialMatch := server.CreateRoommate(testserver.Object{"lifestyle": []string{"tidy"}})
	fullMatch := server.CreateRoommate(testserver.Object{"lifestyle": []string{"tidy", "quiet"}})
	weakMatch := server.CreateRoommate(testserver.Object{"suburbIds": server.GetSuburbIDs("Newtown")})

	assert.Equal(t, []uuid.UUID{fullMatch.ID, partialMatch.ID, weakMatch.ID}, viewer.ListRoommateIDs("limit=1"))
}

func TestRoommatesInAnotherStateComeLast(t *testing.T) {
	server := testserver.New(t)
	viewer := server.CreateRoommate(testserver.Object{"lifestyle": []string{"tidy", "quiet"}})
	interstate := server.CreateRoommate(testserver.Object{
		"suburbIds": []int{server.GetSuburb("Carlton", model.StateVIC).ID}, "lifestyle": []string{"tidy", "quiet"},
	})
	local := server.CreateRoommate(testserver.Object{"suburbIds": server.GetSuburbIDs("Newtown")})

	assert.Equal(t, []uuid.UUID{local.ID, interstate.ID}, viewer.ListRoommateIDs(""))
}

func TestRoommateCardListsCommonTraits(t *testing.T) {
	server := testserver.New(t)
	viewer := server.CreateRoommate(testserver.Object{
		"suburbIds": server.GetSuburbIDs("Kingsford", "Randwick"), "languages": []string{"vi", "en"}, "lifestyle": []string{"tidy", "quiet"},
	})
	server.CreateRoommate(testserver.Object{
		"suburbIds": server.GetSuburbIDs("Randwick", "Coogee"), "languages": []string{"es", "en"}, "lifestyle": []string{"tidy", "social"},
		"budgetWeeklyMax": 340, "moveIn": "2027-02-16",
	})

	actual := testserver.Decode[api.RoommatePage](viewer.Get("/roommates")).Items[0].InCommon

	require.Len(t, actual.Suburbs, 1)
	assert.Equal(t, "Randwick", actual.Suburbs[0].Name)
	assert.Equal(t, api.CommonTraits{
		Suburbs: actual.Suburbs, Languages: []api.Language{"en"}, Lifestyle: []api.LifestyleTag{"tidy"}, IsSimilarBudget: true,
	}, actual)
}

func TestRoommatesOfViewerWithoutProfileAreRankedByCampusAndLanguage(t *testing.T) {
	server := testserver.New(t)
	campus := withCampus(server, "UNSW Kensington")
	viewer := server.CreateUnverifiedStudent(campus, testserver.WithLanguage("ne"))
	sameLanguage := server.CreateRoommate(testserver.Object{"languages": []string{"ne"}})
	unrelated := server.CreateRoommate(nil)
	sameCampus := server.CreateRoommate(nil, campus)

	assert.Equal(t, []uuid.UUID{sameCampus.ID, sameLanguage.ID, unrelated.ID}, viewer.ListRoommateIDs(""))
}

func TestRoommateFilterSelectsOnlyMatches(t *testing.T) {
	server := testserver.New(t)
	viewer := server.CreateVerifiedStudent()
	match := server.CreateRoommate(testserver.Object{
		"budgetWeeklyMax": 400, "suburbIds": server.GetSuburbIDs("Coogee"), "languages": []string{"ko"},
		"lifestyle": []string{"tidy", "quiet"}, "moveIn": "2027-01-20",
	}, func(user *model.User) { user.Gender = model.GenderFemale })
	other := server.CreateRoommate(testserver.Object{"lifestyle": []string{"tidy"}})
	suburbIDs := server.GetSuburbIDs("Coogee", "Newtown")

	for query, expected := range map[string]uuid.UUID{
		"minBudgetWeekly=400": match.ID,
		"maxBudgetWeekly=300": other.ID,
		fmt.Sprintf("suburbId=%d&suburbId=%d", suburbIDs[0], suburbIDs[1]): match.ID,
		"language=ko&language=th":        match.ID,
		"lifestyle=tidy&lifestyle=quiet": match.ID,
		"moveIn=2027-01-20":              match.ID,
		"gender=female":                  match.ID,
	} {
		assert.Equal(t, []uuid.UUID{expected}, viewer.ListRoommateIDs(query), query)
	}
}

func TestRoommatePagesReachEveryProfileOnceBeyondTheScoredCandidates(t *testing.T) {
	server := testserver.New(t)
	viewer := server.CreateRoommate(nil)
	insertNewerProfiles(server, 270, "Newtown")

	actual := viewer.ListRoommateIDs("limit=45")

	assert.Len(t, actual, 270)
	assert.Equal(t, 270, server.CountRows("users", "id IN ?", actual))
}

func TestSuburbFilterPagesReachEveryProfileInThoseSuburbsOnce(t *testing.T) {
	server := testserver.New(t)
	viewer := server.CreateRoommate(nil)
	suburbIDs := server.GetSuburbIDs("Newtown", "Coogee")
	server.CreateRoommate(testserver.Object{"suburbIds": suburbIDs})
	insertNewerProfiles(server, 70, "Newtown")
	insertNewerProfiles(server, 70, "Coogee")
	insertNewerProfiles(server, 10, "Penrith")

	actual := viewer.ListRoommateIDs(fmt.Sprintf("limit=15&suburbId=%d&suburbId=%d", suburbIDs[0], suburbIDs[1]))

	assert.Len(t, actual, 141)
	assert.Equal(t, 141, server.CountRows("roommate_profiles", "user_id IN ? AND suburb_ids[1] IN ?", actual, suburbIDs))
}

func TestOldProfileInViewersSuburbOutranksManyNewerProfiles(t *testing.T) {
	server := testserver.New(t)
	viewer, neighbour := server.CreateRoommate(nil), server.CreateRoommate(nil)
	insertNewerProfiles(server, 270, "Newtown")

	assert.Equal(t, neighbour.ID, testserver.Decode[api.RoommatePage](viewer.Get("/roommates")).Items[0].User.ID)
}

func TestRoommatesRejectMalformedCursor(t *testing.T) {
	server := testserver.New(t)

	server.CreateVerifiedStudent().Get("/roommates?cursor=page2").AssertProblem(apperror.InvalidCursor)
}
