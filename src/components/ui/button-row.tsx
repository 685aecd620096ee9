import { createContext, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';

export const IsInButtonRowContext = createContext(false);

type ButtonRowProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** Buttons share the row, and stack at full width when their labels do not fit. */
export function ButtonRow({ children, style }: ButtonRowProps) {
  return (
    <View style={[styles.row, style]}>
      <IsInButtonRowContext value>{children}</IsInButtonRowContext>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
