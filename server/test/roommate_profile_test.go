package test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"verandah/server/api"
	"verandah/server/internal/apperror"
	"verandah/server/test/testserver"
)

func getOwnRoommateProfile(student *testserver.Client) *api.RoommateProfile {
	return testserver.Decode[api.OwnRoommateProfile](student.Get("/me/roommate-profile")).Profile
}

func TestRoommateProfileIsAbsentUntilSaved(t *testing.T) {
	server := testserver.New(t)

	assert.Nil(t, getOwnRoommateProfile(server.CreateVerifiedStudent()))
}

func TestRoommateProfileStoresVisibleFalse(t *testing.T) {
	server := testserver.New(t)
	student := server.CreateRoommate(nil)

	student.SaveRoommateProfile(testserver.Object{"visible": false}).RequireSuccess()

	assert.False(t, getOwnRoommateProfile(student).Visible)
}

func TestRoommateProfileKeepsMoveInAsCalendarDate(t *testing.T) {
	server := testserver.New(t)
	student := server.CreateRoommate(testserver.Object{"moveIn": "2027-02-01"})

	assert.Equal(t, "2027-02-01", getOwnRoommateProfile(student).MoveIn.String())
}

func TestRoommateProfileNeedsVerifiedIDToBePublished(t *testing.T) {
	server := testserver.New(t)

	server.CreateUnverifiedStudent().SaveRoommateProfile(nil).AssertProblem(apperror.VerificationRequired)
}

func TestRoommateProfileIsSavedHiddenWithoutVerifiedID(t *testing.T) {
	server := testserver.New(t)
	student := server.CreateUnverifiedStudent()

	student.SaveRoommateProfile(testserver.Object{"visible": false}).RequireSuccess()

	assert.NotNil(t, getOwnRoommateProfile(student))
}

func TestRoommateProfileRejectsValuesOutsideTheFixedLists(t *testing.T) {
	server := testserver.New(t)
	student := server.CreateVerifiedStudent()

	student.SaveRoommateProfile(testserver.Object{"suburbIds": []int{999_999}}).AssertFieldError("suburbIds", apperror.FieldInvalid)
	student.SaveRoommateProfile(testserver.Object{"lifestyle": []string{"gamer"}}).AssertFieldError("lifestyle", apperror.FieldInvalid)
}

func TestRoommateProfileStoresRepeatedSuburbOnce(t *testing.T) {
	server := testserver.New(t)
	student := server.CreateRoommate(testserver.Object{"suburbIds": server.GetSuburbIDs("Randwick", "Randwick")})

	assert.Len(t, getOwnRoommateProfile(student).Suburbs, 1)
}
