import { FlashList, type FlashListProps } from '@shopify/flash-list';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';

import { Button } from './button';
import { Spinner } from './spinner';
import { Text } from './text';

/** The parts of a `useInfiniteQuery` result that the list needs. A `useQuery` result also fits. */
type PagedQuery = {
  refetch: () => Promise<{ error: unknown }>;
  fetchNextPage?: () => Promise<unknown>;
  hasNextPage?: boolean;
  isFetching: boolean;
  isFetchNextPageError?: boolean;
};

type PagedListProps<Item> = FlashListProps<Item> & { query: PagedQuery };

function ItemSeparator() {
  return <View style={styles.separator} />;
}

function NextPageStatus({ query }: { query: PagedQuery }) {
  const { t } = useTranslation('ui');

  if (!query.hasNextPage) return null;
  if (!query.isFetchNextPageError || query.isFetching) return <Spinner style={styles.status} />;
  return (
    <View style={styles.status}>
      <Text color="gray600" align="center">
        {t('nextPageFailed')}
      </Text>
      <Button
        label={t('retry')}
        icon={RotateCw}
        variant="outline"
        size="small"
        onPress={() => void query.fetchNextPage?.()}
      />
    </View>
  );
}

export function PagedList<Item>({
  query,
  contentContainerStyle,
  ...listProps
}: PagedListProps<Item>) {
  const insets = useSafeAreaInsets();
  const { isRefreshing, refresh } = usePullToRefresh(query.refetch);

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetchNextPageError) void query.fetchNextPage?.();
  }

  return (
    <FlashList
      ItemSeparatorComponent={ItemSeparator}
      ListFooterComponent={<NextPageStatus query={query} />}
      refreshControl={
        <RefreshControl refreshing={isRefreshing} onRefresh={refresh} colors={[colors.lime700]} />
      }
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      // The default anchors the first visible row, which hides rows inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={StyleSheet.flatten([
        styles.content,
        { paddingBottom: insets.bottom + spacing.gutter },
        contentContainerStyle,
      ])}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter },
  separator: { height: spacing.lg },
  status: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.xl },
});
