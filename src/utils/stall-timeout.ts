import type { AxiosProgressEvent } from 'axios';

import { UPLOAD_STALL_TIMEOUT_MS } from '@/constants/media';
import { ApiError } from '@/utils/api-error';

const TICK_INTERVAL_MS = 1000;

type TransferOptions = {
  signal: AbortSignal;
  /** Receives the sent fraction, from 0 to 1. */
  onProgress: (progress: number) => void;
};

type UploadRequestOptions = {
  signal: AbortSignal;
  timeout: number;
  isBackground: boolean;
  onUploadProgress: (event: AxiosProgressEvent) => void;
};

/** Runs an upload without a total timeout. It fails with `upload_interrupted` when its progress stalls. */
export async function runWithStallTimeout<Result>(
  sendRequest: (requestOptions: UploadRequestOptions) => Promise<Result>,
  { signal, onProgress }: TransferOptions,
): Promise<Result> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  if (signal.aborted) abortRequest();
  signal.addEventListener('abort', abortRequest);

  // Counting ticks excludes the time for which the system suspends the app while the transfer continues.
  let stalledDurationMs = 0;
  const interval = setInterval(() => {
    stalledDurationMs += TICK_INTERVAL_MS;
    if (stalledDurationMs >= UPLOAD_STALL_TIMEOUT_MS) abortRequest();
  }, TICK_INTERVAL_MS);

  try {
    return await sendRequest({
      signal: controller.signal,
      timeout: 0,
      // An upload shows its failure and its own retry control instead of the offline screen.
      isBackground: true,
      onUploadProgress: ({ loaded, total }) => {
        stalledDurationMs = 0;
        if (total) onProgress(Math.min(1, loaded / total));
      },
    });
  } catch (error) {
    const hasStalled = controller.signal.aborted && !signal.aborted;
    throw hasStalled ? new ApiError({ code: 'upload_interrupted' }) : error;
  } finally {
    clearInterval(interval);
    signal.removeEventListener('abort', abortRequest);
  }
}
