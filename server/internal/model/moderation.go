package model

import (
	"time"

	"github.com/google/uuid"
)

// ModerationKind is what a moderator decides on.
type ModerationKind string

// The moderation kinds. Only ModerationSuspension is not a kind of queue item.
const (
	ModerationReport     ModerationKind = "report"
	ModerationIdentity   ModerationKind = "identity"
	ModerationVideo      ModerationKind = "video"
	ModerationListing    ModerationKind = "listing"
	ModerationSuspension ModerationKind = "suspension"
)

// ModerationAction is the effect of a decision.
type ModerationAction string

// The moderation actions.
const (
	ActionApprove        ModerationAction = "approve"
	ActionReject         ModerationAction = "reject"
	ActionWarn           ModerationAction = "warn"
	ActionRemoveListing  ModerationAction = "remove_listing"
	ActionSuspendUser    ModerationAction = "suspend_user"
	ActionLiftSuspension ModerationAction = "lift_suspension"
)

// ModerationReason is a code that the app and the notification localise. Each IDRejectionReason is also one.
type ModerationReason string

// The moderation reasons.
const (
	ReasonChecksPassed         ModerationReason = "checks_passed"
	ReasonVideoMismatch        ModerationReason = "video_mismatch"
	ReasonVideoUnclear         ModerationReason = "video_unclear"
	ReasonVideoPrivateDetails  ModerationReason = "video_private_details"
	ReasonCopiedMedia          ModerationReason = "copied_media"
	ReasonMisleading           ModerationReason = "misleading"
	ReasonScam                 ModerationReason = "scam"
	ReasonAbuse                ModerationReason = "abuse"
	ReasonRulesBroken          ModerationReason = "rules_broken"
	ReasonNoViolation          ModerationReason = "no_violation"
	ReasonInsufficientEvidence ModerationReason = "insufficient_evidence"
	ReasonAppealAccepted       ModerationReason = "appeal_accepted"
	ReasonSuspensionMistaken   ModerationReason = "suspension_mistaken"
)

// ModerationDecision is one row of the audit trail. SubjectID is the user whom it affects, and only moderators read Note.
type ModerationDecision struct {
	ID          uuid.UUID
	ModeratorID *uuid.UUID
	SubjectID   *uuid.UUID
	ListingID   *uuid.UUID
	Kind        ModerationKind
	Action      ModerationAction
	Reason      ModerationReason
	Note        string
	CreatedAt   time.Time
}
