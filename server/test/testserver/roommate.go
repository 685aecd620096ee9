package testserver

import (
	"maps"

	"github.com/google/uuid"

	"verandah/server/api"
	"verandah/server/internal/model"
)

// GetSuburbIDs returns the IDs of suburbs in NSW.
func (s *Server) GetSuburbIDs(names ...string) []int {
	var suburbIDs []int
	for _, name := range names {
		suburbIDs = append(suburbIDs, s.GetSuburb(name, model.StateNSW).ID)
	}
	return suburbIDs
}

// SaveRoommateProfile sends a valid, visible profile with overrides applied.
func (c *Client) SaveRoommateProfile(overrides Object) *Response {
	content := Object{
		"budgetWeeklyMax": 300,
		"suburbIds":       c.Server.GetSuburbIDs("Kingsford"),
		"languages":       []string{"en"},
		"lifestyle":       []string{},
		"moveIn":          "2027-02-01",
		"visible":         true,
	}
	maps.Copy(content, overrides)
	return c.Put("/me/roommate-profile", content)
}

// CreateRoommate returns a verified student with the profile of SaveRoommateProfile.
func (s *Server) CreateRoommate(overrides Object, options ...UserOption) *Client {
	student := s.CreateVerifiedStudent(options...)
	student.SaveRoommateProfile(overrides).RequireSuccess()
	return student
}

// ListRoommateIDs returns the user IDs on every page of GET /roommates with query.
func (c *Client) ListRoommateIDs(query string) []uuid.UUID {
	userIDs := []uuid.UUID{}
	path := "/roommates?" + query
	for pagePath := path; ; {
		page := Decode[api.RoommatePage](c.Get(pagePath))
		for _, roommate := range page.Items {
			userIDs = append(userIDs, roommate.User.ID)
		}
		if page.NextCursor == nil {
			return userIDs
		}
		pagePath = path + "&cursor=" + *page.NextCursor
	}
}

// GetMember requests another user's public profile.
func (c *Client) GetMember(member *Client) *Response {
	return c.Get("/members/" + member.ID.String())
}

// TryInvite sends an invitation to the group with groupID.
func (c *Client) TryInvite(invitee *Client, groupID uuid.UUID) *Response {
	return c.Post("/invitations", Object{"id": uuid.New(), "inviteeId": invitee.ID, "groupId": groupID})
}

// Invite sends an invitation to the group with groupID and returns the invitation's ID.
func (c *Client) Invite(invitee *Client, groupID uuid.UUID) uuid.UUID {
	invitationID := uuid.New()
	c.Post("/invitations", Object{"id": invitationID, "inviteeId": invitee.ID, "groupId": groupID}).RequireSuccess()
	return invitationID
}

// StartGroup invites invitee to a new group.
func (c *Client) StartGroup(invitee *Client) (groupID, invitationID uuid.UUID) {
	invitationID = uuid.New()
	return Decode[api.Group](c.Post("/invitations", Object{"id": invitationID, "inviteeId": invitee.ID})).ID, invitationID
}

// AnswerInvitation sends action, which is accept, decline or withdraw.
func (c *Client) AnswerInvitation(invitationID uuid.UUID, action string) *Response {
	return c.Post("/invitations/"+invitationID.String()+"/"+action, nil)
}

// CreateGroup forms a group through invitations, and returns its ID.
func (s *Server) CreateGroup(founder, secondMember *Client, otherMembers ...*Client) uuid.UUID {
	groupID, invitationID := founder.StartGroup(secondMember)
	secondMember.AnswerInvitation(invitationID, "accept").RequireSuccess()
	for _, member := range otherMembers {
		member.AnswerInvitation(founder.Invite(member, groupID), "accept").RequireSuccess()
	}
	return groupID
}

// GetGroup returns one of the client's groups.
func (c *Client) GetGroup(groupID uuid.UUID) api.Group {
	return Decode[api.Group](c.Get("/groups/" + groupID.String()))
}

// LeaveGroup takes the client out of a group.
func (c *Client) LeaveGroup(groupID uuid.UUID) {
	c.Delete("/groups/" + groupID.String() + "/membership").RequireSuccess()
}

// ListInvitations returns the client's pending invitations.
func (c *Client) ListInvitations() []api.ReceivedInvitation {
	return Decode[api.ReceivedInvitationPage](c.Get("/invitations")).Items
}
