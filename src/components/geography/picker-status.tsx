import type { UseQueryResult } from '@tanstack/react-query';

import { ErrorState } from '@/components/ui/error-state';
import { SkeletonList } from '@/components/ui/skeleton';

/** Returns a search sheet's loading or error content, or undefined once `query` has data. */
export function renderPickerStatus(query: UseQueryResult) {
  if (query.isPending) return <SkeletonList />;
  if (query.isLoadingError)
    return <ErrorState layout="compact" error={query.error} onRetry={query.refetch} />;
  return undefined;
}
