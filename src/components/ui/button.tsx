import { use } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';
import { playImpactHaptic } from '@/utils/haptics';

import { IsInButtonRowContext } from './button-row';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const VARIANTS = {
  primary: { background: 'lime300', border: 'lime300', foreground: 'gray800' },
  outline: { background: 'white', border: 'gray300', foreground: 'gray800' },
  dark: { background: 'gray800', border: 'gray800', foreground: 'white' },
  danger: { background: 'red600', border: 'red600', foreground: 'white' },
  dangerOutline: { background: 'white', border: 'red300', foreground: 'red700' },
  translucent: { background: 'translucentWhite', border: 'transparent', foreground: 'white' },
} as const;

export type ButtonProps = Omit<TouchableProps, 'children' | 'onPress'> & {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  isLoading?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  isLoading = false,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const isInRow = use(IsInButtonRowContext);
  const { background, border, foreground } = VARIANTS[variant];
  const isSmall = size === 'small';

  function handlePress() {
    if (variant === 'primary' || variant === 'danger') playImpactHaptic();
    onPress();
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      {...props}
      disabled={disabled || isLoading}
      onPress={handlePress}
      style={[
        styles.button,
        isSmall && styles.small,
        isInRow && styles.inRow,
        isLoading && styles.loading,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
    >
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && <Icon icon={icon} size={18} color={foreground} />}
        <Text
          variant={isSmall ? 'body' : 'bodyLarge'}
          weight="bold"
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={16} color={foreground} />}
      </View>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.control,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  inRow: { flexGrow: 1, paddingHorizontal: spacing.md },
  loading: { opacity: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
});
