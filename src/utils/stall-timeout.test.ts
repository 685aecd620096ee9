import { runWithStallTimeout } from '@/utils/stall-timeout';

function startTransfer() {
  jest.useFakeTimers();
  const controller = new AbortController();
  const onError = jest.fn();
  let reportProgress = () => {};
  runWithStallTimeout(
    ({ signal, onUploadProgress }) =>
      new Promise((_resolve, reject) => {
        reportProgress = () =>
          onUploadProgress({ loaded: 1, total: 2, bytes: 1, lengthComputable: true });
        signal.addEventListener('abort', () => reject(new Error('aborted')));
      }),
    { signal: controller.signal, onProgress: jest.fn() },
  ).catch(onError);
  return { controller, onError, reportProgress };
}

test('30 seconds without progress interrupt an upload', async () => {
  const { onError } = startTransfer();

  await jest.advanceTimersByTimeAsync(30_000);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'upload_interrupted' }));
});

test('progress restarts the timeout', async () => {
  const { onError, reportProgress } = startTransfer();

  await jest.advanceTimersByTimeAsync(29_000);
  reportProgress();
  await jest.advanceTimersByTimeAsync(29_000);

  expect(onError).not.toHaveBeenCalled();
});

test('cancellation is not reported as a stall', async () => {
  const { controller, onError } = startTransfer();

  controller.abort();
  await jest.advanceTimersByTimeAsync(0);

  expect(onError).toHaveBeenCalledWith(new Error('aborted'));
});
