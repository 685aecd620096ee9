import { useState, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

import { Footer } from './footer';

/** Keeps a field's error message visible below the caret. */
const CARET_CLEARANCE = 56;

type FormBodyProps = {
  children: ReactNode;
  footer?: ReactNode;
  isFooterRaised?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
};

/** Scrolls the focused field clear of the keyboard, and pins `footer` above it. */
export function FormBody({ children, footer, isFooterRaised, contentStyle }: FormBodyProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={Math.max(0, footerHeight - insets.bottom) + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={[
          styles.content,
          !footer && { paddingBottom: insets.bottom + spacing.gutter },
          contentStyle,
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <Footer isRaised={isFooterRaised}>{footer}</Footer>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.gutter, padding: spacing.gutter },
});
