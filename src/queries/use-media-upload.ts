import { useEffect, useRef, useState } from 'react';

import { useAdapters } from '@/adapters/adapters-context';
import { uploadMedia, type Media, type UploadPurpose } from '@/api/generated';
import { MULTIPART_OPTIONS } from '@/api/multipart';
import { getErrorMessage } from '@/i18n/error-message';
import type { LocalFile } from '@/types/local-file';
import { ApiError, type ApiErrorCode } from '@/utils/api-error';
import { prepareUpload } from '@/utils/prepare-upload';
import { runWithStallTimeout } from '@/utils/stall-timeout';
import { createUuid } from '@/utils/uuid';

/** Sending the same file again cannot succeed after one of these. */
const FILE_ERROR_CODES: readonly ApiErrorCode[] = [
  'file_too_large',
  'request_too_large',
  'image_corrupt',
  'image_format_unsupported',
  'image_too_many_pixels',
  'receipt_format_unsupported',
  'receipt_too_many_pages',
  'video_corrupt',
  'video_format_unsupported',
  'video_too_long',
];

export type MediaUpload = {
  /** Becomes the media key. A retry reuses it, so the server stores the file once. */
  id: string;
  file: LocalFile;
  status: 'uploading' | 'failed';
  /** From 0 to 1. */
  progress: number;
  errorMessage?: string;
  canRetry?: boolean;
};

type MediaUploadOptions = {
  purpose: UploadPurpose;
  onUploaded: (media: Media, file: LocalFile) => void;
};

/**
 * Uploads files one at a time, in the order given. `uploads` lists the unfinished ones.
 * Unmounting cancels them.
 */
export function useMediaUpload({ purpose, onUploaded }: MediaUploadOptions) {
  const { createUploadPart, fileUploadTransport } = useAdapters();
  const [uploads, setUploads] = useState<MediaUpload[]>([]);
  const [controllers] = useState(() => new Map<string, AbortController>());
  const queueRef = useRef(Promise.resolve());
  const onUploadedRef = useRef(onUploaded);

  useEffect(() => {
    onUploadedRef.current = onUploaded;
  });
  useEffect(() => () => controllers.forEach((controller) => controller.abort()), [controllers]);

  function updateUpload(id: string, changes: Partial<MediaUpload>) {
    setUploads((current) =>
      current.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
    );
  }

  function removeUpload(id: string) {
    controllers.delete(id);
    setUploads((current) => current.filter((upload) => upload.id !== id));
  }

  async function sendFile({ id, file }: MediaUpload, signal: AbortSignal): Promise<Media> {
    const part = await createUploadPart(await prepareUpload(file, purpose));
    const response = await runWithStallTimeout(
      (requestOptions) =>
        uploadMedia({
          ...MULTIPART_OPTIONS,
          ...requestOptions,
          adapter: fileUploadTransport,
          query: { id, purpose },
          body: { file: part },
        }),
      { signal, onProgress: (progress) => updateUpload(id, { progress }) },
    );
    return response.data;
  }

  async function runUpload(upload: MediaUpload, signal: AbortSignal) {
    if (signal.aborted) return;
    try {
      const media = await sendFile(upload, signal);
      if (signal.aborted) return;
      onUploadedRef.current(media, upload.file);
      removeUpload(upload.id);
    } catch (error) {
      controllers.delete(upload.id);
      const canRetry = !(error instanceof ApiError && FILE_ERROR_CODES.includes(error.code));
      updateUpload(upload.id, { status: 'failed', errorMessage: getErrorMessage(error), canRetry });
    }
  }

  function enqueueUpload(upload: MediaUpload) {
    const controller = new AbortController();
    controllers.set(upload.id, controller);
    queueRef.current = queueRef.current.then(() => runUpload(upload, controller.signal));
  }

  function startUploads(files: readonly LocalFile[]) {
    const newUploads = files.map((file): MediaUpload => ({
      id: createUuid(),
      file,
      status: 'uploading',
      progress: 0,
    }));
    setUploads((current) => [...current, ...newUploads]);
    newUploads.forEach(enqueueUpload);
  }

  function cancelUpload(id: string) {
    controllers.get(id)?.abort();
    removeUpload(id);
  }

  function retryUpload(id: string) {
    const upload = uploads.find((candidate) => candidate.id === id);
    if (!upload || controllers.has(id)) return;
    updateUpload(id, { status: 'uploading', progress: 0, errorMessage: undefined });
    enqueueUpload(upload);
  }

  return { uploads, startUploads, cancelUpload, retryUpload };
}
