package apperror

import "net/http"

// Codes for uploads and stored files.
var (
	FileTooLarge             = define("file_too_large", http.StatusRequestEntityTooLarge)
	ImageFormatUnsupported   = define("image_format_unsupported", http.StatusUnsupportedMediaType)
	ImageCorrupt             = define("image_corrupt", http.StatusUnprocessableEntity)
	ImageTooManyPixels       = define("image_too_many_pixels", http.StatusRequestEntityTooLarge)
	VideoFormatUnsupported   = define("video_format_unsupported", http.StatusUnsupportedMediaType)
	VideoCorrupt             = define("video_corrupt", http.StatusUnprocessableEntity)
	VideoTooLong             = define("video_too_long", http.StatusUnprocessableEntity)
	VideoProcessingFailed    = define("video_processing_failed", http.StatusUnprocessableEntity)
	ReceiptFormatUnsupported = define("receipt_format_unsupported", http.StatusUnsupportedMediaType)
	ReceiptTooManyPages      = define("receipt_too_many_pages", http.StatusUnprocessableEntity)
	UploadInterrupted        = define("upload_interrupted", http.StatusBadRequest)
	StorageUnavailable       = define("storage_unavailable", http.StatusServiceUnavailable)
	MediaUnavailable         = define("media_unavailable", http.StatusUnprocessableEntity)
)
