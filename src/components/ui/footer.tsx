import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, shadows, spacing } from '@/constants/theme';

type FooterProps = { children: ReactNode; isRaised?: boolean };

/** Holds a screen's or sheet's actions above the home indicator. */
export function Footer({ children, isRaised = false }: FooterProps) {
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.footer,
        isRaised && styles.raised,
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
