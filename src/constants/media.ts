export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_PHOTO_SIDE = 1600;
/** Text recognition needs more pixels than display does. */
export const MAX_RECEIPT_SIDE = 3200;
export const MAX_PDF_MEGABYTES = 15;
export const MAX_VIDEO_MEGABYTES = 200;
export const MAX_VIDEO_DURATION_SECONDS = 180;

export const UPLOAD_STALL_TIMEOUT_MS = 30_000;
