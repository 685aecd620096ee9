import { useCallback, useState } from 'react';

import { addFailedRequest } from '@/stores/offline-store';
import { isNetworkError } from '@/utils/api-error';

type Refetch = () => Promise<{ error: unknown }>;

async function refetchInForeground(refetch: Refetch): Promise<void> {
  const { error } = await refetch();
  if (isNetworkError(error)) addFailedRequest({ retry: () => refetchInForeground(refetch) });
}

/**
 * Returns the props of a refresh control. Unlike a background refetch, a pull shows the spinner
 * and opens the offline screen if it fails for lack of a network.
 */
export function usePullToRefresh(refetch: Refetch) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refresh = useCallback(() => {
    setIsRefreshing(true);
    void refetchInForeground(refetch).finally(() => setIsRefreshing(false));
  }, [refetch]);

  return { isRefreshing, refresh };
}
