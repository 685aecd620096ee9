import { create } from 'zustand';

/** A request that failed for lack of a network and waits for the user's decision. */
type FailedRequest = {
  /** Repeats the request. If it fails for the same reason, it must be added to the store again. */
  retry: () => Promise<unknown>;
  cancel?: () => void;
};

type OfflineState = {
  failedRequests: FailedRequest[];
  isRetrying: boolean;
  hasRetryFailed: boolean;
  isOpen: boolean;
};

const CLOSED_STATE: OfflineState = {
  failedRequests: [],
  isRetrying: false,
  hasRetryFailed: false,
  isOpen: false,
};

export const useOfflineStore = create<OfflineState>(() => CLOSED_STATE);

/** Opens the offline screen. */
export function addFailedRequest(request: FailedRequest): void {
  useOfflineStore.setState((state) => ({
    failedRequests: [...state.failedRequests, request],
    isOpen: true,
  }));
}

/** Repeats every failed request, and closes the offline screen unless one of them fails again. */
export async function retryFailedRequests(): Promise<void> {
  const { failedRequests } = useOfflineStore.getState();
  useOfflineStore.setState({ failedRequests: [], isRetrying: true, hasRetryFailed: false });
  await Promise.allSettled(failedRequests.map((request) => request.retry()));
  useOfflineStore.setState((state) =>
    state.failedRequests.length > 0 ? { isRetrying: false, hasRetryFailed: true } : CLOSED_STATE,
  );
}

/** Closes the offline screen. The requests' callers receive their network errors. */
export function cancelFailedRequests(): void {
  const { failedRequests } = useOfflineStore.getState();
  useOfflineStore.setState(CLOSED_STATE);
  failedRequests.forEach((request) => request.cancel?.());
}
