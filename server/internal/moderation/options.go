package moderation

import (
	"slices"

	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
)

// Option is an action that a moderator may take, with the reasons that it accepts.
type Option struct {
	Action  model.ModerationAction
	Reasons []model.ModerationReason
}

var (
	violationReasons = []model.ModerationReason{
		model.ReasonScam, model.ReasonMisleading, model.ReasonCopiedMedia, model.ReasonAbuse, model.ReasonRulesBroken,
	}

	approvalOption       = Option{model.ActionApprove, []model.ModerationReason{model.ReasonChecksPassed}}
	dismissalOption      = Option{model.ActionReject, []model.ModerationReason{model.ReasonNoViolation, model.ReasonInsufficientEvidence}}
	videoRejectionOption = Option{model.ActionReject, []model.ModerationReason{
		model.ReasonVideoMismatch, model.ReasonVideoUnclear, model.ReasonVideoPrivateDetails, model.ReasonCopiedMedia, model.ReasonRulesBroken,
	}}
	listingRejectionOption = Option{model.ActionReject, []model.ModerationReason{
		model.ReasonCopiedMedia, model.ReasonMisleading, model.ReasonScam, model.ReasonRulesBroken,
	}}

	// LiftOption is the only decision on a suspended user.
	LiftOption = Option{model.ActionLiftSuspension, []model.ModerationReason{model.ReasonAppealAccepted, model.ReasonSuspensionMistaken}}
)

func listOptions(item *Item) []Option {
	switch item.Kind {
	case model.ModerationIdentity:
		rejectionOption := Option{Action: model.ActionReject}
		for _, reason := range model.IDRejectionReasons {
			rejectionOption.Reasons = append(rejectionOption.Reasons, model.ModerationReason(reason))
		}
		return []Option{approvalOption, rejectionOption}
	case model.ModerationVideo:
		return []Option{approvalOption, videoRejectionOption}
	case model.ModerationListing:
		return []Option{approvalOption, listingRejectionOption}
	default:
		return listReportOptions(item)
	}
}

func listReportOptions(item *Item) []Option {
	if item.IsOwnReport {
		return nil
	}
	// A deleted account leaves nothing to act on, but its reporters still hear that they were right.
	if item.Subject == nil {
		return []Option{{model.ActionApprove, violationReasons}, dismissalOption}
	}
	options := []Option{{model.ActionWarn, violationReasons}}
	if item.Listing != nil && item.Listing.Status != model.ListingRemoved {
		options = append(options, Option{model.ActionRemoveListing, violationReasons})
	}
	return append(options, Option{model.ActionSuspendUser, violationReasons}, dismissalOption)
}

func checkDecision(decision Decision, options []Option) error {
	index := slices.IndexFunc(options, func(option Option) bool { return option.Action == decision.Action })
	if index < 0 {
		return apperror.NewValidationError(apperror.FieldError{Field: "action", Code: apperror.FieldInvalid})
	}
	if !slices.Contains(options[index].Reasons, decision.Reason) {
		return apperror.NewValidationError(apperror.FieldError{Field: "reason", Code: apperror.FieldInvalid})
	}
	return nil
}
