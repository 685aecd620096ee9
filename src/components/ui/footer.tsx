import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, shadows, spacing } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/use-window-size';

type FooterProps = { children: ReactNode; isRaised?: boolean };

/** Holds a screen's or sheet's actions above the home indicator. */
export function Footer({ children, isRaised = false }: FooterProps) {
  const insets = useSafeAreaInsets();
  // In a short window most content scrolls under the footer, which then needs an edge.
  const isShortWindow = useIsShortWindow();

  return (
    <View
      style={[
        styles.footer,
        (isRaised || isShortWindow) && styles.raised,
        { paddingBottom: insets.bottom + spacing.md },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    backgroundColor: colors.white,
  },
  raised: { borderTopWidth: 1, borderTopColor: colors.gray200, boxShadow: shadows.footer },
});
