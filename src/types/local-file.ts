import type { UploadFile } from '@/adapters/upload-part';

/** A file on the device, as a picker or the camera returned it. */
export type LocalFile = UploadFile & { byteCount?: number; durationMs?: number };
