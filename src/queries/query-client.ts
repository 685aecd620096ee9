import { QueryCache, QueryClient, type Query } from '@tanstack/react-query';

import { addFailedRequest } from '@/stores/offline-store';
import { ApiError, isNetworkError } from '@/utils/api-error';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** A network failure does not open the offline screen. */
      isBackground?: boolean;
      /** The data is stored on the device, and is readable offline after a restart. */
      isPersisted?: boolean;
    };
  }
}

const STALE_TIME_MS = 30_000;
// A persisted query leaves the device's storage when it leaves the cache.
const CACHE_TIME_MS = 24 * 60 * 60_000;

function shouldRetry(failureCount: number, error: Error): boolean {
  return failureCount < 1 && error instanceof ApiError && error.status >= 500;
}

/** A failed refetch leaves its data on screen, so only a first load or a next page interrupts. */
function handleQueryError(error: Error, query: Query<unknown, unknown>): void {
  if (!isNetworkError(error) || query.meta?.isBackground || !query.isActive()) return;

  const { data, fetchMeta } = query.state;
  if (data !== undefined && !fetchMeta?.fetchMore) return;
  addFailedRequest({ retry: () => query.fetch(undefined, { meta: fetchMeta ?? undefined }) });
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: handleQueryError }),
    defaultOptions: {
      // A request is always attempted: only its failure shows that the API is unreachable.
      queries: {
        networkMode: 'always',
        gcTime: CACHE_TIME_MS,
        refetchOnReconnect: true,
        retry: shouldRetry,
        staleTime: STALE_TIME_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
