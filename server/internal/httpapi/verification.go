package httpapi

import (
	"context"
	"mime/multipart"

	"github.com/google/uuid"

	"verandah/server/api"
	"verandah/server/internal/apperror"
	"verandah/server/internal/auth"
	"verandah/server/internal/media"
	"verandah/server/internal/model"
	"verandah/server/internal/verification"
)

func (h *Handler) RequestStudentEmailCode(ctx context.Context, request api.RequestStudentEmailCodeRequestObject) (api.RequestStudentEmailCodeResponseObject, error) {
	email, err := h.Verification.RequestEmailCode(ctx, auth.UserFromContext(ctx), request.Body.Email, getClientIP(ctx))
	if err != nil {
		return nil, err
	}
	return api.RequestStudentEmailCode200JSONResponse{Email: email, ResendAfterSeconds: int(h.Auth.Limits.CodeResendDelay.Seconds())}, nil
}

func (h *Handler) ConfirmStudentEmail(ctx context.Context, request api.ConfirmStudentEmailRequestObject) (api.ConfirmStudentEmailResponseObject, error) {
	user, err := h.Verification.ConfirmEmail(ctx, auth.UserFromContext(ctx).ID, request.Body.Email, request.Body.Code)
	if err != nil {
		return nil, err
	}
	return api.ConfirmStudentEmail200JSONResponse(newUserResponse(user)), nil
}

func (h *Handler) GetIDVerification(ctx context.Context, _ api.GetIDVerificationRequestObject) (api.GetIDVerificationResponseObject, error) {
	user := auth.UserFromContext(ctx)
	submission, err := h.Verification.FindLatestIDSubmission(ctx, user.ID)
	if err != nil {
		return nil, err
	}
	response := api.GetIDVerification200JSONResponse{IDStatus: api.IDStatus(user.IDStatus)}
	if submission.ID != uuid.Nil {
		response.LatestSubmission = new(newIDSubmissionResponse(submission))
	}
	return response, nil
}

func (h *Handler) SubmitID(ctx context.Context, request api.SubmitIDRequestObject) (api.SubmitIDResponseObject, error) {
	form, err := h.readIDForm(ctx, request.Body)
	if err != nil {
		return nil, err
	}
	submission, err := h.Verification.SubmitID(ctx, auth.UserFromContext(ctx).ID, form)
	if err != nil {
		return nil, err
	}
	return api.SubmitID201JSONResponse(newIDSubmissionResponse(submission)), nil
}

// readIDForm accepts the parts in any order and stores each image as it arrives.
// The images of a request that then fails stay unattached and expire.
func (h *Handler) readIDForm(ctx context.Context, reader *multipart.Reader) (verification.IDForm, error) {
	var form verification.IDForm
	isRead := map[string]bool{}
	for {
		part, err := readNextPart(reader)
		if err != nil || part == nil {
			return form, err
		}
		name := part.FormName()
		if isRead[name] {
			return form, newInvalidFieldError(name)
		}
		isRead[name] = true

		switch name {
		case "id":
			form.ID, err = readTextPart(part)
		case "documentType":
			form.DocumentType, err = readTextPart(part)
		case "displayName":
			form.DisplayName, err = readTextPart(part)
		case "document":
			form.DocumentKey, err = h.storeIDImage(ctx, part, model.MediaIDDocument)
		case "selfie":
			form.SelfieKey, err = h.storeIDImage(ctx, part, model.MediaIDSelfie)
		default:
			err = apperror.MalformedRequest.Errorf("body has a part that the operation does not define")
		}
		if err != nil {
			return form, err
		}
	}
}

func (h *Handler) storeIDImage(ctx context.Context, part *multipart.Part, purpose model.MediaPurpose) (uuid.UUID, error) {
	row, err := h.Media.ReceiveUpload(ctx, media.Upload{ID: uuid.New(), OwnerID: auth.UserFromContext(ctx).ID, Purpose: purpose, Content: part})
	if media.IsContentError(err) {
		return uuid.Nil, apperror.From(err).WithField(part.FormName())
	}
	return row.ID, err
}

func newIDSubmissionResponse(submission model.IDSubmission) api.IDSubmission {
	return api.IDSubmission{
		ID:              submission.ID,
		DocumentType:    api.IDDocumentType(submission.DocumentType),
		DisplayName:     submission.DisplayName,
		Status:          api.IDSubmissionStatus(submission.Status),
		RejectionReason: convertOptionalString[api.IDRejectionReason](submission.RejectionReason),
		CreatedAt:       submission.CreatedAt,
	}
}
