import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';
import { useStatusBarStyle } from '@/hooks/use-status-bar-style';

import { ScreenHeader, type ScreenHeaderProps } from './screen-header';

/** A white screen with a back button. */
export function StackScreen({
  children,
  navigation = 'back',
  ...headerProps
}: ScreenHeaderProps & { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  useStatusBarStyle('dark');

  return (
    <View style={styles.screen}>
      <View style={[styles.header, { paddingTop: Math.max(insets.top + spacing.sm, spacing.lg) }]}>
        <ScreenHeader {...headerProps} navigation={navigation} isOnDark={false} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.white },
  header: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
