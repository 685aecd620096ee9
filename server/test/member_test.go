package test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"verandah/server/api"
	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
	"verandah/server/test/testserver"
)

func suspendMember(server *testserver.Server, member *testserver.Client) {
	server.Transact(func(tx *gorm.DB) error { return server.App.Accounts.SuspendUser(tx, member.ID) })
}

func openRoommateThread(caller, member *testserver.Client) *testserver.Response {
	return caller.Post("/members/"+member.ID.String()+"/thread", nil)
}

func TestUnavailableProfileIsUnreachable(t *testing.T) {
	for name, makeUnavailable := range map[string]func(viewer, student *testserver.Client){
		"hidden": func(_, student *testserver.Client) {
			student.SaveRoommateProfile(testserver.Object{"visible": false}).RequireSuccess()
		},
		"blocked by the viewer": func(viewer, student *testserver.Client) { viewer.Server.CreateBlock(viewer, student) },
		"blocking the viewer":   func(viewer, student *testserver.Client) { viewer.Server.CreateBlock(student, viewer) },
		"suspended":             func(_, student *testserver.Client) { suspendMember(student.Server, student) },
		"switched to host": func(_, student *testserver.Client) {
			student.Patch("/me", testserver.Object{"role": "host"}).RequireSuccess()
		},
	} {
		t.Run(name, func(t *testing.T) {
			server := testserver.New(t)
			viewer, student := server.CreateRoommate(nil), server.CreateRoommate(nil)
			require.NotEmpty(t, viewer.ListRoommateIDs(""))

			makeUnavailable(viewer, student)

			assert.Empty(t, viewer.ListRoommateIDs(""))
			viewer.GetMember(student).AssertProblem(apperror.MemberNotFound)
			openRoommateThread(viewer, student).AssertProblem(apperror.MemberNotFound)
			viewer.Post("/invitations", testserver.Object{"id": uuid.New(), "inviteeId": student.ID}).AssertProblem(apperror.MemberNotFound)
		})
	}
}

func TestMemberIncludesPublishedRoommateProfile(t *testing.T) {
	server := testserver.New(t)
	student := server.CreateRoommate(testserver.Object{"budgetWeeklyMax": 350})

	actual := testserver.Decode[api.Member](server.CreateUnverifiedStudent().GetMember(student))

	require.NotNil(t, actual.Roommate)
	assert.Equal(t, 350, actual.Roommate.Profile.BudgetWeeklyMax)
}

func TestMemberOmitsPhoneAndEmail(t *testing.T) {
	server := testserver.New(t)
	student := server.CreateRoommate(nil, func(user *model.User) { user.Email = new("ana@student.unsw.edu.au") })

	actual := string(server.CreateVerifiedStudent().GetMember(student).RequireSuccess().Body)

	assert.NotContains(t, actual, student.Phone)
	assert.NotContains(t, actual, *student.Email)
}

func TestMemberOmitsHiddenRoommateProfileFromGroupMember(t *testing.T) {
	server := testserver.New(t)
	viewer, student := server.CreateRoommate(nil), server.CreateRoommate(nil)
	server.CreateGroup(viewer, student)
	student.SaveRoommateProfile(testserver.Object{"visible": false}).RequireSuccess()

	assert.Nil(t, testserver.Decode[api.Member](viewer.GetMember(student)).Roommate)
}

func TestMemberIsHiddenByBlockDespiteSharedGroup(t *testing.T) {
	server := testserver.New(t)
	viewer, student := server.CreateRoommate(nil), server.CreateRoommate(nil)
	server.CreateGroup(viewer, student)
	server.CreateBlock(student, viewer)

	viewer.GetMember(student).AssertProblem(apperror.MemberNotFound)
}

func TestMemberServesHostOfVisibleListingWithoutDirectMessages(t *testing.T) {
	server := testserver.New(t)
	viewer, host := server.CreateVerifiedStudent(), server.CreateVerifiedHost()
	server.CreateLiveListing(host)

	assert.False(t, testserver.Decode[api.Member](viewer.GetMember(host)).CanMessage)
	openRoommateThread(viewer, host).AssertProblem(apperror.MemberNotFound)
}

func TestMemberServesSeekerToHostAfterContact(t *testing.T) {
	server := testserver.New(t)
	host, enquirer, visitor := server.CreateVerifiedHost(), server.CreateVerifiedStudent(), server.CreateVerifiedStudent()
	listing := server.CreateLiveListing(host)
	enquirer.OpenListingThread(listing)
	server.CreateInspection(listing, visitor, model.InspectionRequested)

	host.GetMember(enquirer).RequireSuccess()
	host.GetMember(visitor).RequireSuccess()
}

func TestMemberServesInviterWithoutProfileToInvitee(t *testing.T) {
	server := testserver.New(t)
	inviter, invitee := server.CreateVerifiedStudent(), server.CreateRoommate(nil)
	inviter.StartGroup(invitee)

	assert.True(t, testserver.Decode[api.Member](invitee.GetMember(inviter)).CanMessage)
}

func TestRoommateThreadIsSharedByBothUsers(t *testing.T) {
	server := testserver.New(t)
	sender, recipient := server.CreateVerifiedStudent(), server.CreateRoommate(nil)

	expected := testserver.Decode[api.Thread](openRoommateThread(sender, recipient)).ID

	assert.Equal(t, expected, testserver.Decode[api.Thread](openRoommateThread(recipient, sender)).ID)
}

func TestRoommateThreadNeedsVerifiedID(t *testing.T) {
	server := testserver.New(t)

	openRoommateThread(server.CreateUnverifiedStudent(), server.CreateRoommate(nil)).AssertProblem(apperror.VerificationRequired)
}

func TestMemberCannotMessageOrInviteThemselves(t *testing.T) {
	server := testserver.New(t)
	student := server.CreateRoommate(nil)

	openRoommateThread(student, student).AssertProblem(apperror.MemberNotFound)
	student.Post("/invitations", testserver.Object{"id": uuid.New(), "inviteeId": student.ID}).AssertProblem(apperror.MemberNotFound)
}
