import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { typography, type ColorName, type FontWeight } from '@/constants/theme';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';

type IconTextProps = {
  icon: IconComponent;
  children: ReactNode;
  variant?: 'caption' | 'body';
  weight?: FontWeight;
  color?: ColorName;
  numberOfLines?: number;
  style?: StyleProp<ViewStyle>;
};

/** Text with an icon aligned to its first line. */
export function IconText({
  icon,
  variant = 'body',
  color = 'gray600',
  style,
  ...textProps
}: IconTextProps) {
  const { fontSize, lineHeight } = typography[variant];

  return (
    <View style={[styles.row, style]}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon icon={icon} size={fontSize + 2} color={color} />
      </View>
      <Text variant={variant} color={color} {...textProps} style={styles.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 6, maxWidth: '100%' },
  icon: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
