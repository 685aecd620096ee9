import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';

const TONES = {
  neutral: { background: 'gray100', foreground: 'gray700', weight: 'medium' },
  info: { background: 'blue100', foreground: 'blue800', weight: 'medium' },
  white: { background: 'white', foreground: 'gray900', weight: 'bold' },
  dark: { background: 'translucentDark', foreground: 'white', weight: 'bold' },
} as const;

type TagProps = {
  label: string;
  icon?: IconComponent;
  /** Replaces `icon` with any element. */
  leading?: ReactNode;
  tone?: keyof typeof TONES;
  size?: 'regular' | 'small';
  style?: StyleProp<ViewStyle>;
};

/** A read-only attribute. */
export function Tag({ label, icon, leading, tone = 'neutral', size = 'regular', style }: TagProps) {
  const { background, foreground, weight } = TONES[tone];
  const isSmall = size === 'small';

  return (
    <View
      style={[styles.tag, isSmall && styles.small, { backgroundColor: colors[background] }, style]}
    >
      {leading ?? (icon && <Icon icon={icon} size={isSmall ? 14 : 16} color={foreground} />)}
      <Text
        variant={isSmall ? 'caption' : 'body'}
        weight={weight}
        color={foreground}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: 32,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
  small: { gap: spacing.xs, minHeight: 28, paddingHorizontal: 9 },
  label: { flexShrink: 1 },
});
