import type { ReactNode } from 'react';
import {
  RefreshControl,
  ScrollView,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';

import { Footer } from './footer';

type Refetch = Parameters<typeof usePullToRefresh>[0];

const skipRefetch: Refetch = () => Promise.resolve({ error: null });

type ScrollBodyProps = {
  children: ReactNode;
  footer?: ReactNode;
  isFooterRaised?: boolean;
  /** A query's `refetch`, which enables pull to refresh. */
  onRefresh?: Refetch;
  contentStyle?: StyleProp<ViewStyle>;
};

/** The padded, scrolling content of a screen without text fields. */
export function ScrollBody({
  children,
  footer,
  isFooterRaised,
  onRefresh,
  contentStyle,
}: ScrollBodyProps) {
  const insets = useSafeAreaInsets();
  const { isRefreshing, refresh } = usePullToRefresh(onRefresh ?? skipRefetch);

  return (
    <>
      <ScrollView
        refreshControl={
          onRefresh && (
            <RefreshControl
              refreshing={isRefreshing}
              onRefresh={refresh}
              colors={[colors.lime700]}
            />
          )
        }
        style={styles.scroll}
        contentContainerStyle={[
          styles.content,
          !footer && { paddingBottom: insets.bottom + spacing.gutter },
          contentStyle,
        ]}
      >
        {children}
      </ScrollView>
      {footer ? <Footer isRaised={isFooterRaised}>{footer}</Footer> : null}
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.gutter, padding: spacing.gutter },
});
