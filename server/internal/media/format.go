package media

import (
	"errors"
	"slices"

	"github.com/gabriel-vasile/mimetype"

	"verandah/server/internal/apperror"
	"verandah/server/internal/media/pdf"
	"verandah/server/internal/media/photo"
	"verandah/server/internal/media/video"
	"verandah/server/internal/model"
)

const (
	contentTypeJPEG = "image/jpeg"
	contentTypeMP4  = "video/mp4"
	contentTypePDF  = "application/pdf"

	megabyte = 1 << 20
)

// formatRules holds what one purpose accepts.
type formatRules struct {
	contentTypes    []string
	unsupportedCode apperror.Code
	maxByteCount    int64
	maxPhotoSide    int
}

var (
	photoRules = formatRules{
		contentTypes:    []string{contentTypeJPEG, "image/png", "image/webp"},
		unsupportedCode: apperror.ImageFormatUnsupported,
		maxByteCount:    15 * megabyte,
		maxPhotoSide:    1600,
	}
	videoRules = formatRules{
		contentTypes:    []string{contentTypeMP4, "video/quicktime", "video/x-m4v"},
		unsupportedCode: apperror.VideoFormatUnsupported,
		maxByteCount:    200 * megabyte,
	}
	receiptRules = formatRules{
		contentTypes:    slices.Concat(photoRules.contentTypes, []string{contentTypePDF}),
		unsupportedCode: apperror.ReceiptFormatUnsupported,
		maxByteCount:    15 * megabyte,
		// An A4 page is about 270 dpi at this size, which text recognition needs.
		maxPhotoSide: 3200,
	}
)

func getFormatRules(purpose model.MediaPurpose) formatRules {
	switch purpose {
	case model.MediaListingVideo:
		return videoRules
	case model.MediaReceipt:
		return receiptRules
	default:
		return photoRules
	}
}

// CheckByteCount returns a FileTooLarge error if byteCount exceeds the limit for purpose.
func CheckByteCount(purpose model.MediaPurpose, byteCount int64) error {
	maxByteCount := getFormatRules(purpose).maxByteCount
	if byteCount > maxByteCount {
		return apperror.FileTooLarge.Errorf("file exceeds %d bytes, the limit for purpose %s", maxByteCount, purpose).
			WithParameters(apperror.Parameters{"maxMegabytes": maxByteCount / megabyte})
	}
	return nil
}

// detectContentType reads the type from the content, because names and declared types are often wrong.
func detectContentType(path string, rules formatRules) (string, error) {
	detected, err := mimetype.DetectFile(path)
	if err != nil {
		return "", err
	}
	if !slices.Contains(rules.contentTypes, detected.String()) {
		return "", rules.unsupportedCode.Errorf("content type is %s, expected one of %v", detected, rules.contentTypes).
			WithParameters(apperror.Parameters{"contentType": detected.String()})
	}
	return detected.String(), nil
}

// codeByRefusal gives the photo, video and pdf packages' refusals their API codes.
var codeByRefusal = map[error]apperror.Code{
	photo.ErrCorrupt:       apperror.ImageCorrupt,
	photo.ErrAnimated:      apperror.ImageFormatUnsupported,
	photo.ErrTooManyPixels: apperror.ImageTooManyPixels,
	video.ErrCorrupt:       apperror.VideoCorrupt,
	video.ErrTooLong:       apperror.VideoTooLong,
	pdf.ErrTooManyPages:    apperror.ReceiptTooManyPages,
}

// convertContentError applies codeByRefusal. It returns other errors unchanged.
func convertContentError(err error) error {
	for refusal, code := range codeByRefusal {
		if errors.Is(err, refusal) {
			return code.Errorf("%s", refusal)
		}
	}
	return err
}

// IsContentError reports whether err refuses the file itself, so that sending it again cannot succeed.
func IsContentError(err error) bool {
	return err != nil && slices.Contains([]apperror.Code{
		apperror.FileTooLarge, apperror.ImageFormatUnsupported, apperror.ImageCorrupt, apperror.ImageTooManyPixels,
		apperror.VideoFormatUnsupported, apperror.VideoCorrupt, apperror.VideoTooLong,
		apperror.ReceiptFormatUnsupported, apperror.ReceiptTooManyPages,
	}, apperror.From(err).Code)
}
