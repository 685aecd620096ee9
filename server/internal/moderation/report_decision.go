package moderation

import (
	"slices"

	"gorm.io/gorm"

	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
	"verandah/server/internal/notification"
)

// decideReports closes decision.ReportIDs. A report that arrived during the review stays open.
func (s *Service) decideReports(tx *gorm.DB, item *Item, decision Decision) error {
	if !slices.Contains(decision.ReportIDs, item.ID) {
		return apperror.NewValidationError(apperror.FieldError{Field: "reportIds", Code: apperror.FieldInvalid})
	}
	status, reporterNotice := model.ReportActioned, notification.Notice{Type: "report_actioned"}
	if decision.Action == model.ActionReject {
		status = model.ReportDismissed
		reporterNotice = notification.Notice{Type: "report_dismissed", Parameters: map[string]string{"reason": string(decision.Reason)}}
	}

	reporterIDs, err := s.Reports.CloseReports(tx, item.TargetID, decision.ReportIDs, status)
	if err != nil {
		return err
	}
	if err := s.applyPenalty(tx, item, decision); err != nil {
		return err
	}
	return s.Notifications.SendToUsers(tx, reporterIDs, reporterNotice)
}

func (s *Service) applyPenalty(tx *gorm.DB, item *Item, decision Decision) error {
	switch decision.Action {
	case model.ActionWarn:
		return s.notifySubject(tx, "account_warned", item, decision)
	case model.ActionRemoveListing:
		if err := s.Listings.RemoveListing(tx, item.Listing.ID); err != nil {
			return err
		}
		return s.notifySubject(tx, "listing_removed", item, decision)
	case model.ActionSuspendUser:
		if err := s.Accounts.SuspendUser(tx, item.Subject.ID); err != nil {
			return err
		}
		return s.notifySubject(tx, "account_suspended", item, decision)
	default:
		return nil
	}
}
