import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';

const TONES = {
  neutral: { background: 'gray100', border: 'gray100', title: 'gray900', message: 'gray600' },
  success: { background: 'lime50', border: 'lime100', title: 'gray900', message: 'gray600' },
  info: { background: 'blue50', border: 'blue50', title: 'blue900', message: 'blue900' },
  warning: { background: 'amber100', border: 'amber100', title: 'red900', message: 'red900' },
  danger: { background: 'red50', border: 'red300', title: 'red700', message: 'red700' },
} as const;

type NoticeTone = keyof typeof TONES;

type NoticeProps = ViewProps & {
  tone?: NoticeTone;
  icon?: IconComponent;
  title?: string;
  message?: ReactNode;
};

/** `children` follow the message, for links and other actions. */
export function Notice({
  tone = 'neutral',
  icon,
  title,
  message,
  children,
  style,
  ...props
}: NoticeProps) {
  const palette = TONES[tone];

  return (
    <View
      {...props}
      style={[
        styles.notice,
        { backgroundColor: colors[palette.background], borderColor: colors[palette.border] },
        style,
      ]}
    >
      {icon && <Icon icon={icon} color={palette.title} />}
      <View style={styles.content}>
        {title ? (
          <Text weight="bold" color={palette.title}>
            {title}
          </Text>
        ) : null}
        {message ? <Text color={palette.message}>{message}</Text> : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: 13,
    paddingVertical: 11,
    borderRadius: radii.field,
    borderWidth: 1,
  },
  content: { flex: 1, gap: spacing.xxs },
});
