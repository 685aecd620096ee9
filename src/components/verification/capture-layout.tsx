import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader } from '@/components/ui/screen-header';
import { colors, spacing } from '@/constants/theme';
import { useHeaderTopPadding } from '@/hooks/use-header-top-padding';
import { useStatusBarStyle } from '@/hooks/use-status-bar-style';

export function CaptureLayout({ title, children }: { title: string; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const paddingTop = useHeaderTopPadding();
  useStatusBarStyle('light');

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop,
          paddingBottom: insets.bottom + spacing.lg,
        },
      ]}
    >
      <ScreenHeader title={title} navigation="close" isOnDark />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.gray900,
  },
});
