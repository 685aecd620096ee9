package httpapi

import (
	"github.com/google/uuid"

	"verandah/server/api"
	"verandah/server/internal/model"
	"verandah/server/internal/moderation"
)

func newModerationItemResponse(item moderation.Item) api.ModerationItem {
	response := api.ModerationItem{
		ID: item.ID, Kind: api.ModerationItemKind(item.Kind), CreatedAt: item.CreatedAt, SubjectName: item.ReportEvidence.DisplayName,
	}
	if item.Subject != nil {
		response.Subject, response.SubjectName = new(newPublicUserResponse(item.Subject)), item.Subject.DisplayName
	}
	if item.Listing != nil {
		response.Listing = new(newListingPreviewResponse(item.Listing))
	}

	switch item.Kind {
	case model.ModerationIdentity:
		response.SubjectName = item.SubmittedName
		response.Identity = &api.IdentityEvidence{DocumentType: api.IDDocumentType(item.DocumentType), DocumentKey: item.DocumentKey, SelfieKey: item.SelfieKey}
	case model.ModerationVideo:
		response.Video = &api.ListingVideo{Key: item.VideoKey, DurationSec: item.VideoDurationSec}
	case model.ModerationListing:
		response.Findings = &api.ListingFindings{
			CopiedPhotos: mapSlice(item.Findings.CopiedPhotos, func(photo model.CopiedPhoto) api.CopiedPhoto {
				return api.CopiedPhoto{PhotoKey: photo.PhotoKey, OriginalPhotoKey: photo.OriginalPhotoKey}
			}),
		}
		if lowRent := item.Findings.LowRent; lowRent != nil {
			response.Findings.LowRent = &api.LowRent{RentWeekly: lowRent.RentWeekly, MedianRentWeekly: lowRent.MedianRentWeekly, ListingCount: lowRent.ListingCount}
		}
	default:
		response.Report = &api.ReportGroup{
			Status:      api.ReportStatusOpen,
			TargetType:  api.ReportTargetType(item.TargetType),
			TargetID:    item.TargetID,
			Reason:      api.ReportReason(item.ReportReason),
			ReportCount: item.ReportCount,
			Excerpt:     item.GetExcerpt(),
			IsOwn:       item.IsOwnReport,
		}
	}
	return response
}

func newModerationEvidenceResponse(evidence *moderation.Evidence) api.ModerationEvidence {
	response := api.ModerationEvidence{
		Item:               newModerationItemResponse(evidence.Item),
		Options:            mapSlice(evidence.Options, newDecisionOptionResponse),
		ViolationCount:     evidence.ViolationCount,
		IsSubjectSuspended: evidence.Subject != nil && evidence.Subject.SuspendedAt != nil,
		Reports:            mapSlice(evidence.Reports, newReportEvidenceResponse),
	}
	if evidence.Listing != nil && evidence.Kind != model.ModerationReport {
		response.Listing = newListingEvidenceResponse(model.NewListingSnapshot(evidence.Listing), evidence.Listing.GetPhotoKeys())
	}
	return response
}

func newListingEvidenceResponse(snapshot *model.ListingSnapshot, photoKeys []uuid.UUID) *api.ListingEvidence {
	return &api.ListingEvidence{
		Title:       snapshot.Title,
		Description: snapshot.Description,
		BillsNote:   snapshot.BillsNote,
		HouseRules:  convertStrings[string](snapshot.HouseRules),
		Suburb:      snapshot.Suburb,
		State:       api.State(snapshot.State),
		RoomType:    api.RoomType(snapshot.RoomType),
		RentWeekly:  snapshot.RentWeekly,
		BondAmount:  snapshot.BondAmount,
		PhotoKeys:   append([]uuid.UUID{}, photoKeys...),
	}
}

func newReportEvidenceResponse(report moderation.ReportDetail) api.ReportEvidence {
	response := api.ReportEvidence{
		ID:           report.ID,
		IsAutomatic:  report.IsAutomatic,
		ReporterName: report.ReporterName,
		Reason:       api.ReportReason(report.Reason),
		Note:         report.Note,
		CreatedAt:    report.CreatedAt,
		Bio:          report.Evidence.Bio,
		Messages:     mapSlice(report.Evidence.Messages, newReportedMessageResponse),
	}
	if report.Evidence.Listing != nil {
		response.Listing = newListingEvidenceResponse(report.Evidence.Listing, report.Evidence.PhotoKeys)
	} else if len(report.Evidence.PhotoKeys) > 0 {
		response.ProfilePhotoKey = &report.Evidence.PhotoKeys[0]
	}
	return response
}

func newReportedMessageResponse(message model.ReportedMessage) api.ReportedMessage {
	sender := api.ReportedMessageSenderOther
	if message.IsFromTargetUser {
		sender = api.ReportedMessageSenderSubject
	} else if message.IsFromReporter {
		sender = api.ReportedMessageSenderReporter
	}
	return api.ReportedMessage{
		ID:                 message.ID,
		Sender:             sender,
		Text:               message.Text,
		EnglishTranslation: omitZero(message.EnglishTranslation),
		ScamFlags:          convertStrings[api.ScamFlag](message.ScamFlags),
		SentAt:             message.SentAt,
	}
}

func newDecisionOptionResponse(option moderation.Option) api.DecisionOption {
	return api.DecisionOption{Action: api.ModerationAction(option.Action), Reasons: convertStrings[api.ModerationReason](option.Reasons)}
}

func newModerationDecisionResponse(entry moderation.AuditEntry) api.ModerationDecision {
	return api.ModerationDecision{
		ID:            entry.ID,
		Kind:          api.ModerationDecisionKind(entry.Kind),
		Action:        api.ModerationAction(entry.Action),
		Reason:        api.ModerationReason(entry.Reason),
		Note:          entry.Note,
		CreatedAt:     entry.CreatedAt,
		ModeratorName: entry.ModeratorName,
		SubjectName:   entry.SubjectName,
		ListingTitle:  entry.ListingTitle,
	}
}

func newSuspensionResponse(suspension moderation.Suspension) api.Suspension {
	return api.Suspension{
		User:        newPublicUserResponse(&suspension.User),
		SuspendedAt: *suspension.SuspendedAt,
		Reason:      convertOptionalString[api.ModerationReason](suspension.Reason),
		Note:        suspension.Note,
		LiftOption:  newDecisionOptionResponse(moderation.LiftOption),
	}
}
