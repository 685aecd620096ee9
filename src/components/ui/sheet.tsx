import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

import { Footer } from './footer';
import { SheetHeader, type SheetHeaderProps } from './sheet-header';
import { SheetModal } from './sheet-modal';

const HEADER_INDICES = [0];

type SheetProps = SheetHeaderProps & {
  isOpen: boolean;
  footer?: ReactNode;
  isFooterRaised?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/**
 * A modal sheet that fits its content and scrolls beyond the screen height. Its children render in a
 * portal, so they do not receive the caller's React contexts.
 */
export function Sheet({
  isOpen,
  footer,
  isFooterRaised,
  contentStyle,
  children,
  ...headerProps
}: SheetProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <SheetModal isOpen={isOpen} onClose={headerProps.onClose} title={headerProps.title}>
      {/* The sheet takes its height from the scroll content, which therefore reserves the footer's. */}
      <BottomSheetScrollView
        stickyHeaderIndices={HEADER_INDICES}
        keyboardShouldPersistTaps="handled"
      >
        <SheetHeader {...headerProps} />
        <View style={[styles.content, contentStyle]}>{children}</View>
        <View style={{ height: footer ? footerHeight : insets.bottom + spacing.sm }} />
      </BottomSheetScrollView>
      {footer ? (
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={styles.footer}
        >
          <Footer isRaised={isFooterRaised}>{footer}</Footer>
        </View>
      ) : null}
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  footer: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
