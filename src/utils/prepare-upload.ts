import type { UploadPurpose } from '@/api/generated';
import {
  BYTES_PER_MEGABYTE,
  MAX_PDF_MEGABYTES,
  MAX_PHOTO_SIDE,
  MAX_RECEIPT_SIDE,
  MAX_VIDEO_DURATION_SECONDS,
  MAX_VIDEO_MEGABYTES,
} from '@/constants/media';
import type { LocalFile } from '@/types/local-file';
import { ApiError } from '@/utils/api-error';
import { compressPhoto } from '@/utils/compress-photo';

function checkSize(file: LocalFile, maxMegabytes: number) {
  if ((file.byteCount ?? 0) > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new ApiError({ code: 'file_too_large', parameters: { maxMegabytes } });
  }
}

function isPdf(file: LocalFile): boolean {
  return file.type === 'application/pdf' || /\.pdf$/i.test(file.name);
}

/** Compresses a photo, or throws the server's error code for an undecodable one. */
export function preparePhoto(file: LocalFile, maxSide = MAX_PHOTO_SIDE): Promise<LocalFile> {
  return compressPhoto(file, maxSide).catch(() => {
    throw new ApiError({ code: 'image_corrupt' });
  });
}

/** Returns the file to send. A file that the server would refuse fails here, before any transfer. */
export async function prepareUpload(file: LocalFile, purpose: UploadPurpose): Promise<LocalFile> {
  if (purpose === 'listing_video') {
    if (Math.round((file.durationMs ?? 0) / 1000) > MAX_VIDEO_DURATION_SECONDS) {
      throw new ApiError({ code: 'video_too_long' });
    }
    checkSize(file, MAX_VIDEO_MEGABYTES);
    return file;
  }
  if (purpose === 'receipt' && isPdf(file)) {
    checkSize(file, MAX_PDF_MEGABYTES);
    return file;
  }
  return preparePhoto(file, purpose === 'receipt' ? MAX_RECEIPT_SIDE : MAX_PHOTO_SIDE);
}
