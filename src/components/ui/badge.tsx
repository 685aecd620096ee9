import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';

const TONES = {
  neutral: { background: 'gray100', foreground: 'gray700' },
  success: { background: 'lime100', foreground: 'lime800' },
  warning: { background: 'amber100', foreground: 'red900' },
  danger: { background: 'red100', foreground: 'red700' },
  info: { background: 'blue100', foreground: 'blue800' },
} as const;

export type BadgeTone = keyof typeof TONES;

type BadgeProps = {
  label: string;
  tone?: BadgeTone;
  icon?: IconComponent;
  style?: StyleProp<ViewStyle>;
};

/** A status label. */
export function Badge({ label, tone = 'neutral', icon, style }: BadgeProps) {
  const { background, foreground } = TONES[tone];

  return (
    <View style={[styles.container, style]}>
      <View style={[styles.badge, { backgroundColor: colors[background] }]}>
        {icon && <Icon icon={icon} size={13} strokeWidth={2.5} color={foreground} />}
        <Text variant="caption" weight="bold" color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The row keeps the badge at its content width inside a column, without overriding `alignItems`.
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 24,
    paddingHorizontal: 9,
    borderRadius: radii.field,
  },
  label: { flexShrink: 1 },
});
