import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, motion, radii, shadows, spacing } from '@/constants/theme';
import { dismissSnackbar, useSnackbarStore } from '@/stores/snackbar-store';

import { IconButton } from './icon-button';
import { Text } from './text';
import { TextLink } from './text-link';

const DISPLAY_DURATION_MS = 5000;
/** Clears the tab bar and pinned footers. */
const BOTTOM_OFFSET = 84;

export function SnackbarHost() {
  const { t } = useTranslation('ui');
  const insets = useSafeAreaInsets();
  const snackbar = useSnackbarStore((state) => state.snackbar);

  useEffect(() => {
    if (!snackbar) return;
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timer = setTimeout(dismissSnackbar, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [snackbar]);

  if (!snackbar) return null;
  const { message, action } = snackbar;

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <Animated.View
        role="status"
        entering={FadeInDown.duration(motion.fastDurationMs)}
        style={styles.snackbar}
      >
        <Text weight="medium" color="white" style={styles.message}>
          {message}
        </Text>
        {action && (
          <TextLink
            label={action.label}
            color="lime300"
            onPress={() => {
              dismissSnackbar();
              action.onPress();
            }}
          />
        )}
        <IconButton
          icon={X}
          label={t('dismiss')}
          variant="plain"
          color="white"
          onPress={dismissSnackbar}
        />
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 52,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.gray900,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.md, paddingRight: spacing.sm },
});
