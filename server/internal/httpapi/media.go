package httpapi

import (
	"cmp"
	"context"
	"net/http"
	"strconv"
	"time"

	"verandah/server/api"
	"verandah/server/internal/auth"
	"verandah/server/internal/media"
	"verandah/server/internal/model"
)

// maxMultipartOverheadBytes allows for boundaries and part headers in Content-Length.
const maxMultipartOverheadBytes = 64 << 10

func (h *Handler) UploadMedia(ctx context.Context, request api.UploadMediaRequestObject) (api.UploadMediaResponseObject, error) {
	purpose := model.MediaPurpose(request.Params.Purpose)
	if err := media.CheckByteCount(purpose, getHTTPRequest(ctx).ContentLength-maxMultipartOverheadBytes); err != nil {
		return nil, err
	}
	part, err := readFirstPart(request.Body, "file")
	if err != nil {
		return nil, err
	}
	row, err := h.Media.ReceiveUpload(ctx, media.Upload{ID: request.Params.ID, OwnerID: auth.UserFromContext(ctx).ID, Purpose: purpose, Content: part})
	if err != nil {
		return nil, err
	}
	return api.UploadMedia201JSONResponse(newMediaResponse(row)), nil
}

func (h *Handler) GetMediaStatus(ctx context.Context, request api.GetMediaStatusRequestObject) (api.GetMediaStatusResponseObject, error) {
	row, err := h.Media.GetOwnMedia(ctx, auth.UserFromContext(ctx).ID, request.Key)
	if err != nil {
		return nil, err
	}
	return api.GetMediaStatus200JSONResponse(newMediaResponse(row)), nil
}

func (h *Handler) GetMediaContent(ctx context.Context, request api.GetMediaContentRequestObject) (api.GetMediaContentResponseObject, error) {
	variant := cmp.Or(media.Variant(getValue(request.Params.Variant)), media.VariantFull)
	file, err := h.Media.OpenForViewer(ctx, auth.UserFromContext(ctx), request.Key, variant)
	if err != nil {
		return nil, err
	}
	return mediaContentResponse{file: file, request: getHTTPRequest(ctx)}, nil
}

// mediaContentResponse replaces the generated response, which handles neither ranges nor conditional requests.
type mediaContentResponse struct {
	file    *media.File
	request *http.Request
}

func (r mediaContentResponse) VisitGetMediaContentResponse(writer http.ResponseWriter) error {
	header := writer.Header()
	header.Set("Content-Type", r.file.ContentType)
	header.Set("X-Content-Type-Options", "nosniff")
	header.Set("ETag", strconv.Quote(r.file.Version))
	if r.file.IsPublic {
		// The content never changes. The lifetime bounds how long a cache serves a deleted file.
		header.Set("Cache-Control", "public, max-age=86400, immutable")
	} else {
		header.Set("Cache-Control", "no-store")
	}
	http.ServeContent(writer, r.request, "", time.Time{}, r.file)
	return r.file.Close()
}

func newMediaResponse(row model.Media) api.Media {
	return api.Media{
		Key:         row.ID,
		Status:      api.MediaStatus(row.Status),
		FailureCode: omitZero(api.ErrorCode(row.FailureCode)),
		ContentType: row.ContentType,
		ByteCount:   row.ByteCount,
		DurationSec: row.DurationSec,
	}
}
