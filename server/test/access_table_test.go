package test

// callerKind is one column of the access table.
type callerKind string

const (
	anonymousCaller  callerKind = "anonymous"
	suspendedCaller  callerKind = "suspended"
	unverifiedCaller callerKind = "unverified member"
	verifiedCaller   callerKind = "verified member"
	moderatorCaller  callerKind = "moderator"
)

var (
	allowAnyone     = []callerKind{anonymousCaller, suspendedCaller, unverifiedCaller, verifiedCaller, moderatorCaller}
	allowAccounts   = []callerKind{suspendedCaller, unverifiedCaller, verifiedCaller, moderatorCaller}
	allowMembers    = []callerKind{unverifiedCaller, verifiedCaller, moderatorCaller}
	allowVerified   = []callerKind{verifiedCaller, moderatorCaller}
	allowModerators = []callerKind{moderatorCaller}
)

// allowedCallersByOperationID states the product's rules. It must not be derived from x-access, which it checks.
var allowedCallersByOperationID = map[string][]callerKind{
	// Health and sign-in.
	"getHealth":         allowAnyone,
	"getReadiness":      allowAnyone,
	"listCampuses":      allowAnyone,
	"requestSignInCode": allowAnyone,
	"verifySignInCode":  allowAnyone,

	// A suspended user can read the reason, sign out and delete the account.
	"getCurrentUser":             allowAccounts,
	"signOut":                    allowAccounts,
	"deleteCurrentUser":          allowAccounts,
	"listNotifications":          allowAccounts,
	"getUnreadNotificationCount": allowAccounts,
	"markNotificationRead":       allowAccounts,

	// Account.
	"updateCurrentUser":       allowMembers,
	"setCurrentUserPhoto":     allowMembers,
	"deleteCurrentUserPhoto":  allowMembers,
	"requestPhoneChangeCode":  allowMembers,
	"changePhone":             allowMembers,
	"getNotificationSettings": allowMembers,
	"setNotificationCategory": allowMembers,
	"registerDeviceToken":     allowMembers,
	"requestStudentEmailCode": allowMembers,
	"confirmStudentEmail":     allowMembers,
	"getIdVerification":       allowMembers,
	"submitId":                allowMembers,

	// Media. A file's purpose decides who may read its content.
	"getMediaContent": allowAnyone,
	"uploadMedia":     allowMembers,
	"getMediaStatus":  allowMembers,

	// Browsing needs no ID.
	"listSuburbs":           allowMembers,
	"searchListings":        allowMembers,
	"getListing":            allowMembers,
	"getListingAddress":     allowMembers,
	"getListingTranslation": allowMembers,
	"listOpenSlots":         allowMembers,
	"listSavedListings":     allowMembers,
	"listSavedListingIDs":   allowMembers,
	"saveListing":           allowMembers,
	"unsaveListing":         allowMembers,
	"listSavedSearches":     allowMembers,
	"saveSearch":            allowMembers,
	"deleteSavedSearch":     allowMembers,
	"listRoommates":         allowMembers,
	"getMember":             allowMembers,

	// Posting needs an ID. Drafting and withdrawing do not.
	"publishHostListing":             allowVerified,
	"createSlots":                    allowVerified,
	"listHostListings":               allowMembers,
	"getHostListing":                 allowMembers,
	"saveHostListing":                allowMembers,
	"duplicateHostListing":           allowMembers,
	"pauseHostListing":               allowMembers,
	"fillHostListing":                allowMembers,
	"confirmHostListingAvailability": allowMembers,
	"removeHostListing":              allowMembers,
	"getSlotSchedule":                allowMembers,
	"removeSlot":                     allowMembers,
	"getOwnRoommateProfile":          allowMembers,
	"saveRoommateProfile":            allowMembers,

	// Booking needs an ID.
	"requestInspection": allowVerified,
	"acceptInspection":  allowVerified,
	"confirmInspection": allowVerified,
	"listInspections":   allowMembers,
	"declineInspection": allowMembers,
	"cancelInspection":  allowMembers,

	// Messaging needs an ID.
	"openListingThread":     allowVerified,
	"openRoommateThread":    allowVerified,
	"createInvitation":      allowVerified,
	"acceptInvitation":      allowVerified,
	"listThreads":           allowMembers,
	"getThread":             allowMembers,
	"getUnreadMessageCount": allowMembers,
	"listThreadListings":    allowMembers,
	"listMessages":          allowMembers,
	"markThreadRead":        allowMembers,
	"listGroups":            allowMembers,
	"getGroup":              allowMembers,
	"leaveGroup":            allowMembers,
	"listInvitations":       allowMembers,
	"declineInvitation":     allowMembers,
	"withdrawInvitation":    allowMembers,

	// Safety tools need no ID.
	"createReport":        allowMembers,
	"listBlockedUsers":    allowMembers,
	"blockUser":           allowMembers,
	"unblockUser":         allowMembers,
	"listBondRules":       allowMembers,
	"listReceiptListings": allowMembers,
	"listReceiptChecks":   allowMembers,
	"createReceiptCheck":  allowMembers,
	"getReceiptCheck":     allowMembers,
	"deleteReceiptCheck":  allowMembers,

	// Moderation.
	"updateBondRule":          allowModerators,
	"listBondRuleChanges":     allowModerators,
	"listModerationQueue":     allowModerators,
	"getModerationEvidence":   allowModerators,
	"decideModerationItem":    allowModerators,
	"listModerationDecisions": allowModerators,
	"listSuspensions":         allowModerators,
	"liftSuspension":          allowModerators,
}
