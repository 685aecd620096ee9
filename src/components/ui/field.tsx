import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  Platform,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '@/constants/theme';

import { IconText } from './icon-text';
import { Text } from './text';

export type FieldProps = {
  label?: string;
  hint?: string;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
};

export function FieldError({ message }: { message?: string }) {
  // VoiceOver has no live regions.
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message]);

  if (!message) return null;

  return (
    <View accessible role="alert" aria-live="polite">
      <IconText icon={CircleAlert} color="red700">
        {message}
      </IconText>
    </View>
  );
}

/** Puts a label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  containerStyle,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View style={[styles.field, containerStyle]}>
      {label ? (
        <Text weight="medium" color="gray700">
          {label}
        </Text>
      ) : null}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="gray600">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** The outline that text, select and date fields share. The padding offsets the thicker border. */
export const fieldBoxStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    paddingVertical: 1,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.gray500,
    backgroundColor: colors.white,
  },
  focused: {
    paddingHorizontal: 13,
    paddingVertical: 0,
    borderWidth: 2,
    borderColor: colors.lime700,
    boxShadow: shadows.focusRing,
  },
  invalid: {
    paddingHorizontal: 13,
    paddingVertical: 0,
    borderWidth: 2,
    borderColor: colors.red600,
  },
  disabled: { borderColor: colors.gray300, backgroundColor: colors.gray100 },
});

const styles = StyleSheet.create({
  field: { gap: 6 },
});
