import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

/** Returns the padding that keeps a screen's header clear of the status bar. */
export function useHeaderTopPadding(): number {
  return Math.max(useSafeAreaInsets().top + spacing.sm, spacing.lg);
}
