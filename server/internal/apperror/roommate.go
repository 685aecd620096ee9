package apperror

import "net/http"

// Codes for member profiles, groups and invitations. GroupFull, GroupLimitReached and InvitationLimitReached have the parameter maximum.
var (
	MemberNotFound         = define("member_not_found", http.StatusNotFound)
	GroupNotFound          = define("group_not_found", http.StatusNotFound)
	GroupFull              = define("group_full", http.StatusConflict)
	GroupUnavailable       = define("group_unavailable", http.StatusConflict)
	GroupLimitReached      = define("group_limit_reached", http.StatusConflict)
	AlreadyInvited         = define("already_invited", http.StatusConflict)
	InvitationNotFound     = define("invitation_not_found", http.StatusNotFound)
	InvitationClosed       = define("invitation_closed", http.StatusConflict)
	InvitationLimitReached = define("invitation_limit_reached", http.StatusConflict)
)
