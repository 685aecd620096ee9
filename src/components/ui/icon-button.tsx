import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, sizes, type ColorName } from '@/constants/theme';

import { CountBadge } from './count-badge';
import { Icon, type IconComponent } from './icon';
import { Touchable, type TouchableProps } from './touchable';

const VARIANTS = {
  gray: { background: 'gray100', foreground: 'gray800' },
  white: { background: 'white', foreground: 'gray800' },
  translucent: { background: 'translucentWhite', foreground: 'white' },
  lime: { background: 'lime300', foreground: 'gray800' },
  plain: { background: 'transparent', foreground: 'gray800' },
} as const;

export type IconButtonVariant = keyof typeof VARIANTS;

type IconButtonProps = Omit<TouchableProps, 'children'> & {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  variant?: IconButtonVariant;
  /** The diameter of the visible disc. The touch target is never smaller than 44. */
  size?: number;
  color?: ColorName;
  fill?: ColorName;
  badgeCount?: number;
};

export function IconButton({
  icon,
  label,
  variant = 'gray',
  size = sizes.touchTarget,
  color,
  fill,
  badgeCount = 0,
  style,
  ...props
}: IconButtonProps) {
  const { background, foreground } = VARIANTS[variant];

  return (
    <Touchable aria-label={label} {...props} style={[styles.target, style]}>
      <View
        style={[
          styles.disc,
          variant === 'white' && styles.floating,
          { width: size, height: size, backgroundColor: colors[background] },
        ]}
      >
        <Icon icon={icon} size={size < 36 ? 16 : 20} color={color ?? foreground} fill={fill} />
      </View>
      <CountBadge count={badgeCount} isOnDark={variant === 'translucent'} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  floating: { boxShadow: shadows.floating },
  badge: { position: 'absolute', top: -2, right: -4 },
});
