package test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"verandah/server/api"
	"verandah/server/internal/apperror"
	"verandah/server/test/testserver"
)

func TestGroupCombinesBudgetsOfMembersWithProfiles(t *testing.T) {
	server := testserver.New(t)
	founder := server.CreateVerifiedStudent()
	groupID := server.CreateGroup(founder, server.CreateRoommate(testserver.Object{"budgetWeeklyMax": 320}), server.CreateRoommate(testserver.Object{"budgetWeeklyMax": 350}))

	assert.Equal(t, 670, founder.GetGroup(groupID).CombinedBudgetWeekly)
}

func TestGroupListsSuburbsCommonToEveryMember(t *testing.T) {
	server := testserver.New(t)
	founder := server.CreateRoommate(testserver.Object{"suburbIds": server.GetSuburbIDs("Kingsford", "Randwick", "Coogee")})
	groupID := server.CreateGroup(founder,
		server.CreateRoommate(testserver.Object{"suburbIds": server.GetSuburbIDs("Randwick", "Coogee")}),
		server.CreateRoommate(testserver.Object{"suburbIds": server.GetSuburbIDs("Kingsford", "Randwick")}))

	actual := founder.GetGroup(groupID).CommonSuburbs

	require.Len(t, actual, 1)
	assert.Equal(t, "Randwick", actual[0].Name)
}

func TestGroupStillCountsBudgetOfHiddenProfile(t *testing.T) {
	server := testserver.New(t)
	founder, member := server.CreateRoommate(nil), server.CreateRoommate(nil)
	groupID := server.CreateGroup(founder, member)

	member.SaveRoommateProfile(testserver.Object{"visible": false}).RequireSuccess()

	assert.Equal(t, 600, founder.GetGroup(groupID).CombinedBudgetWeekly)
}

func TestGroupOmitsBlockedAndSuspendedUsers(t *testing.T) {
	server := testserver.New(t)
	users := createRoommates(server, 4)
	viewer, blockedMember, suspendedMember, blockedInvitee := users[0], users[1], users[2], users[3]
	groupID := server.CreateGroup(viewer, blockedMember, suspendedMember)
	viewer.Invite(blockedInvitee, groupID)
	server.CreateBlock(viewer, blockedMember)
	server.CreateBlock(blockedInvitee, viewer)
	suspendMember(server, suspendedMember)

	actual := viewer.GetGroup(groupID)

	assert.Len(t, actual.Members, 1)
	assert.Empty(t, actual.Invitations)
}

func TestGroupHistoryStartsAtAcceptance(t *testing.T) {
	server := testserver.New(t)
	founder, invitee := server.CreateRoommate(nil), server.CreateRoommate(nil)
	groupID, invitationID := founder.StartGroup(invitee)
	founder.SendTexts(groupID, "Before")

	invitee.AnswerInvitation(invitationID, "accept").RequireSuccess()
	founder.SendTexts(groupID, "After")

	assert.Equal(t, []string{"After"}, getChatTexts(invitee.ListMessages(groupID)))
}

func TestGroupChangeReachesMembersSockets(t *testing.T) {
	server := testserver.New(t)
	founder, invitee := server.CreateRoommate(nil), server.CreateRoommate(nil)
	_, invitationID := founder.StartGroup(invitee)
	socket := founder.ConnectSocket()

	invitee.AnswerInvitation(invitationID, "accept").RequireSuccess()

	server.WaitUntil(func() bool {
		return slices.ContainsFunc(testserver.ListEvents[map[string]string](socket, "resource:changed"), func(change map[string]string) bool {
			return change["resource"] == "groups"
		})
	})
}

func TestGroupAndThreadAreClosedToMemberWhoLeft(t *testing.T) {
	server := testserver.New(t)
	founder, member := server.CreateRoommate(nil), server.CreateRoommate(nil)
	groupID := server.CreateGroup(founder, member)

	member.LeaveGroup(groupID)

	assert.Empty(t, testserver.Decode[api.GroupPage](member.Get("/groups")).Items)
	member.Get("/threads/" + groupID.String()).AssertProblem(apperror.ThreadNotFound)
}

func TestGroupIsToldOnceThatMemberLeft(t *testing.T) {
	server := testserver.New(t)
	founder, member := server.CreateRoommate(nil), server.CreateRoommate(nil)
	groupID := server.CreateGroup(founder, member)

	member.LeaveGroup(groupID)
	member.LeaveGroup(groupID)

	assert.ElementsMatch(t, []string{"group_member_joined", "group_member_left"}, founder.ListNotificationTypes())
}

func TestGroupIsDeletedWithLastMember(t *testing.T) {
	server := testserver.New(t)
	founder, member := server.CreateRoommate(nil), server.CreateRoommate(nil)
	groupID := server.CreateGroup(founder, member)

	founder.LeaveGroup(groupID)
	member.LeaveGroup(groupID)

	assert.Zero(t, server.CountRows("groups", "id = ?", groupID))
}

func TestGroupsOfOneUserAreLimited(t *testing.T) {
	server := testserver.New(t)
	founder, invitee := server.CreateRoommate(nil), server.CreateRoommate(nil)
	for range 10 {
		founder.StartGroup(invitee)
	}

	founder.Post("/invitations", testserver.Object{"id": uuid.New(), "inviteeId": invitee.ID}).AssertProblem(apperror.GroupLimitReached)
}

func TestGroupContinuesWithoutDeletedAccount(t *testing.T) {
	server := testserver.New(t)
	founder, member := server.CreateRoommate(nil), server.CreateRoommate(nil)
	groupID := server.CreateGroup(founder, member)

	founder.Delete("/me").RequireSuccess()

	assert.Len(t, member.GetGroup(groupID).Members, 1)
	assert.Contains(t, member.ListNotificationTypes(), "group_member_left")
}

func TestGroupsAndInvitationsKeepNoTraceOfDeletedAccount(t *testing.T) {
	server := testserver.New(t)
	user, other := server.CreateRoommate(nil), server.CreateRoommate(nil)
	server.CreateGroup(other, user)
	other.StartGroup(user)
	soleGroupID, _ := user.StartGroup(other)

	user.Delete("/me").RequireSuccess()
	server.WaitForJobs()

	assert.Empty(t, listTablesContaining(server, user.ID.String()))
	assert.Zero(t, server.CountRows("groups", "id = ?", soleGroupID))
}
