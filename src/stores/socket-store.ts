import { create } from 'zustand';

/** `isReady` is true from the server's `session:ready` event until the socket disconnects. */
export const useSocketStore = create(() => ({ isReady: false }));

/** Resolves with true once the socket is ready, or with false after `timeoutMs`. */
export function waitUntilSocketReady(timeoutMs: number): Promise<boolean> {
  if (useSocketStore.getState().isReady) return Promise.resolve(true);

  return new Promise((resolve) => {
    const timer = setTimeout(() => settlePromise(false), timeoutMs);
    const unsubscribe = useSocketStore.subscribe(({ isReady }) => isReady && settlePromise(true));

    function settlePromise(isReady: boolean) {
      clearTimeout(timer);
      unsubscribe();
      resolve(isReady);
    }
  });
}
