import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, gradients, radii, sizes, spacing } from '@/constants/theme';
import { useHeaderTopPadding } from '@/hooks/use-header-top-padding';
import { useStatusBarStyle } from '@/hooks/use-status-bar-style';

import { ScreenHeader, type ScreenHeaderProps } from './screen-header';

type PanelScreenProps = ScreenHeaderProps & {
  /** Content on the slate, below the title row. */
  headerContent?: ReactNode;
  children: ReactNode;
};

/** A slate header under a white, round-topped panel. The panel has no padding of its own. */
export function PanelScreen({
  headerContent,
  children,
  navigation = 'none',
  ...headerProps
}: PanelScreenProps) {
  const paddingTop = useHeaderTopPadding();
  useStatusBarStyle('light');

  return (
    <View style={styles.screen}>
      <LinearGradient {...gradients.slate} style={[styles.header, { paddingTop }]}>
        <ScreenHeader {...headerProps} navigation={navigation} isOnDark />
        {headerContent}
      </LinearGradient>
      <View style={styles.panel}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.white },
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: sizes.panelOverlap + spacing.lg,
  },
  panel: {
    flex: 1,
    marginTop: -sizes.panelOverlap,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.white,
    overflow: 'hidden',
  },
});
