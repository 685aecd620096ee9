import type { UseQueryResult } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { ErrorState } from '@/components/ui/error-state';
import { SkeletonList } from '@/components/ui/skeleton';
import { spacing } from '@/constants/theme';

/** Returns a search sheet's loading or error content, or undefined once `query` has data. */
export function renderPickerStatus(query: UseQueryResult) {
  if (query.isPending) return <SkeletonList variant="option" count={8} style={styles.skeleton} />;
  if (query.isLoadingError)
    return <ErrorState layout="compact" error={query.error} onRetry={query.refetch} />;
  return undefined;
}

const styles = StyleSheet.create({
  // Matches the padding and the height of an option row.
  skeleton: { gap: spacing.xl, padding: spacing.md },
});
