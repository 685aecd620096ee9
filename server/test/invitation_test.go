package test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"verandah/server/api"
	"verandah/server/internal/app"
	"verandah/server/internal/apperror"
	"verandah/server/test/testserver"
)

func createRoommates(server *testserver.Server, roommateCount int) []*testserver.Client {
	roommates := make([]*testserver.Client, roommateCount)
	for index := range roommates {
		roommates[index] = server.CreateRoommate(nil)
	}
	return roommates
}

func TestInviteeHasNoAccessBeforeAccepting(t *testing.T) {
	server := testserver.New(t)
	founder, invitee := server.CreateRoommate(nil), server.CreateRoommate(nil)
	groupID, _ := founder.StartGroup(invitee)

	invitee.Get("/groups/" + groupID.String()).AssertProblem(apperror.GroupNotFound)
	invitee.Get("/threads/" + groupID.String()).AssertProblem(apperror.ThreadNotFound)
}

func TestInvitationIsListedAndNotified(t *testing.T) {
	server := testserver.New(t)
	founder, invitee := server.CreateRoommate(nil), server.CreateRoommate(nil)

	founder.StartGroup(invitee)

	require.Len(t, invitee.ListInvitations(), 1)
	assert.Equal(t, founder.ID, invitee.ListInvitations()[0].Inviter.ID)
	assert.Equal(t, []string{"invitation_received"}, invitee.ListNotificationTypes())
}

func TestInvitationRetryCreatesOneGroup(t *testing.T) {
	server := testserver.New(t)
	founder, invitee := server.CreateRoommate(nil), server.CreateRoommate(nil)
	groupID, invitationID := founder.StartGroup(invitee)

	actual := testserver.Decode[api.Group](founder.Post("/invitations", testserver.Object{"id": invitationID, "inviteeId": invitee.ID}))

	assert.Equal(t, groupID, actual.ID)
	assert.Len(t, invitee.ListNotifications(), 1)
}

func TestInvitationIsNotSentTwice(t *testing.T) {
	server := testserver.New(t)
	founder, invitee := server.CreateRoommate(nil), server.CreateRoommate(nil)
	groupID, _ := founder.StartGroup(invitee)

	founder.TryInvite(invitee, groupID).AssertProblem(apperror.AlreadyInvited)
}

func TestInvitationNeedsVerifiedID(t *testing.T) {
	server := testserver.New(t)
	request := testserver.Object{"id": uuid.New(), "inviteeId": server.CreateRoommate(nil).ID}

	server.CreateUnverifiedStudent().Post("/invitations", request).AssertProblem(apperror.VerificationRequired)
}

func TestInvitationIsSentByAnyMember(t *testing.T) {
	server := testserver.New(t)
	founder, member, invitee := server.CreateRoommate(nil), server.CreateRoommate(nil), server.CreateRoommate(nil)
	groupID := server.CreateGroup(founder, member)

	invitee.AnswerInvitation(member.Invite(invitee, groupID), "accept").RequireSuccess()

	assert.Len(t, founder.GetGroup(groupID).Members, 3)
}

func TestInvitationIsNotSentByOutsider(t *testing.T) {
	server := testserver.New(t)
	founder, member, invitee := server.CreateRoommate(nil), server.CreateRoommate(nil), server.CreateRoommate(nil)
	groupID := server.CreateGroup(founder, member)

	server.CreateVerifiedStudent().TryInvite(invitee, groupID).AssertProblem(apperror.GroupNotFound)
}

func TestInvitationIsAnsweredOnlyByItsParties(t *testing.T) {
	server := testserver.New(t)
	founder, invitee := server.CreateRoommate(nil), server.CreateRoommate(nil)
	_, invitationID := founder.StartGroup(invitee)

	founder.AnswerInvitation(invitationID, "accept").AssertProblem(apperror.InvitationNotFound)
	for _, action := range []string{"accept", "decline", "withdraw"} {
		server.CreateVerifiedStudent().AnswerInvitation(invitationID, action).AssertProblem(apperror.InvitationNotFound)
	}
}

func TestInvitationAcceptedTwiceNotifiesMembersOnce(t *testing.T) {
	server := testserver.New(t)
	founder, invitee := server.CreateRoommate(nil), server.CreateRoommate(nil)
	_, invitationID := founder.StartGroup(invitee)

	invitee.AnswerInvitation(invitationID, "accept").RequireSuccess()
	invitee.AnswerInvitation(invitationID, "accept").RequireSuccess()

	assert.Equal(t, []string{"group_member_joined"}, founder.ListNotificationTypes())
}

func TestInvitationDeclineTellsInviter(t *testing.T) {
	server := testserver.New(t)
	founder, invitee := server.CreateRoommate(nil), server.CreateRoommate(nil)
	groupID, invitationID := founder.StartGroup(invitee)

	invitee.AnswerInvitation(invitationID, "decline").RequireSuccess()

	assert.Empty(t, founder.GetGroup(groupID).Invitations)
	assert.Equal(t, []string{"invitation_declined"}, founder.ListNotificationTypes())
}

func TestInvitationCannotBeAcceptedAfterWithdrawal(t *testing.T) {
	server := testserver.New(t)
	founder, member, invitee := server.CreateRoommate(nil), server.CreateRoommate(nil), server.CreateRoommate(nil)
	groupID := server.CreateGroup(founder, member)
	invitationID := founder.Invite(invitee, groupID)

	member.AnswerInvitation(invitationID, "withdraw").RequireSuccess()

	invitee.AnswerInvitation(invitationID, "accept").AssertProblem(apperror.InvitationClosed)
}

func TestInvitationIsWithdrawnWhenInviterLeaves(t *testing.T) {
	server := testserver.New(t)
	founder, member, invitee := server.CreateRoommate(nil), server.CreateRoommate(nil), server.CreateRoommate(nil)
	groupID := server.CreateGroup(founder, member)
	founder.Invite(invitee, groupID)

	founder.LeaveGroup(groupID)

	assert.Empty(t, invitee.ListInvitations())
}

func TestInvitationIsRefusedAcrossBlockWithAnyMember(t *testing.T) {
	server := testserver.New(t)
	founder, member, invitee := server.CreateRoommate(nil), server.CreateRoommate(nil), server.CreateRoommate(nil)
	groupID := server.CreateGroup(founder, member)
	server.CreateBlock(member, invitee)

	founder.TryInvite(invitee, groupID).AssertProblem(apperror.GroupUnavailable)
}

func TestInvitationIsVoidedByLaterBlock(t *testing.T) {
	server := testserver.New(t)
	founder, member, invitee := server.CreateRoommate(nil), server.CreateRoommate(nil), server.CreateRoommate(nil)
	groupID := server.CreateGroup(founder, member)
	invitationID := founder.Invite(invitee, groupID)

	server.CreateBlock(invitee, member)

	assert.Empty(t, invitee.ListInvitations())
	invitee.AnswerInvitation(invitationID, "accept").AssertProblem(apperror.GroupUnavailable)
}

func TestInvitationToFullGroupIsRefused(t *testing.T) {
	server := testserver.New(t)
	members := createRoommates(server, 6)
	groupID := server.CreateGroup(members[0], members[1], members[2:]...)

	members[0].TryInvite(server.CreateRoommate(nil), groupID).AssertProblem(apperror.GroupFull)
}

func TestInvitationsAcceptedConcurrentlyCannotExceedSixMembers(t *testing.T) {
	server := testserver.New(t)
	members, invitees := createRoommates(server, 5), createRoommates(server, 4)
	groupID := server.CreateGroup(members[0], members[1], members[2:]...)
	invitationIDs := make([]uuid.UUID, len(invitees))
	for index, invitee := range invitees {
		invitationIDs[index] = members[0].Invite(invitee, groupID)
	}

	statuses := make([]int, len(invitees))
	var requests sync.WaitGroup
	for index, invitee := range invitees {
		requests.Go(func() { statuses[index] = invitee.AnswerInvitation(invitationIDs[index], "accept").Status })
	}
	requests.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict, http.StatusConflict, http.StatusConflict}, statuses)
	assert.Len(t, members[0].GetGroup(groupID).Members, 6)
}

func TestInvitationsPendingInOneGroupAreLimited(t *testing.T) {
	server := testserver.New(t)
	founder, invitees := server.CreateRoommate(nil), createRoommates(server, 11)
	groupID, _ := founder.StartGroup(invitees[0])
	for _, invitee := range invitees[1:10] {
		founder.Invite(invitee, groupID)
	}

	founder.TryInvite(invitees[10], groupID).AssertProblem(apperror.InvitationLimitReached)
}

func TestInvitationsAreRateLimited(t *testing.T) {
	server := testserver.New(t, func(dependencies *app.Dependencies) { dependencies.Limits.InvitationsPerDay = 1 })
	founder, member, invitee := server.CreateRoommate(nil), server.CreateRoommate(nil), server.CreateRoommate(nil)
	groupID := server.CreateGroup(founder, member)

	founder.TryInvite(invitee, groupID).AssertProblem(apperror.RateLimited)
}
