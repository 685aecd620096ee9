import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import { useHeaderTopPadding } from '@/hooks/use-header-top-padding';
import { useStatusBarStyle } from '@/hooks/use-status-bar-style';

import { ScreenHeader, type ScreenHeaderProps } from './screen-header';

/** A white screen with a back button. */
export function StackScreen({
  children,
  navigation = 'back',
  ...headerProps
}: ScreenHeaderProps & { children: ReactNode }) {
  const paddingTop = useHeaderTopPadding();
  useStatusBarStyle('dark');

  return (
    <View style={styles.screen}>
      <View style={[styles.header, { paddingTop }]}>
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
