import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, type EmptyStateProps } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { PagedList } from '@/components/ui/paged-list';
import { SkeletonList } from '@/components/ui/skeleton';
import { spacing } from '@/constants/theme';
import type { ModerationListQuery } from '@/queries/use-moderation';

type ModerationListProps<Item> = {
  query: ModerationListQuery<Item>;
  emptyState: EmptyStateProps;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
};

export function ModerationList<Item>({
  query,
  emptyState,
  getKey,
  renderItem,
}: ModerationListProps<Item>) {
  if (query.isPending) return <SkeletonList variant="card" />;
  if (!query.data) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return (
    <PagedList
      query={query}
      data={query.data}
      keyExtractor={getKey}
      renderItem={({ item }) => renderItem(item)}
      ListEmptyComponent={
        <View style={styles.emptyState}>
          <EmptyState {...emptyState} layout="inline" />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  emptyState: { paddingTop: spacing.xxl * 2 },
});
