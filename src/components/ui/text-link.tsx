import { StyleSheet } from 'react-native';

import { sizes, type ColorName, type FontWeight, type TextVariant } from '@/constants/theme';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const INLINE_MARGIN = -12;

type TextLinkProps = Omit<TouchableProps, 'children'> & {
  label: string;
  color?: ColorName;
  variant?: TextVariant;
  weight?: FontWeight;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  isUnderlined?: boolean;
  /** Occupies one text line in the layout while keeping the full touch target. */
  isInline?: boolean;
};

export function TextLink({
  label,
  color = 'lime700',
  variant = 'body',
  weight = 'bold',
  icon,
  trailingIcon,
  isUnderlined = false,
  isInline = false,
  style,
  ...props
}: TextLinkProps) {
  return (
    <Touchable {...props} style={[styles.link, isInline && styles.inline, style]}>
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text
        variant={variant}
        weight={weight}
        color={color}
        style={[styles.label, isUnderlined && styles.underlined]}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  inline: { marginVertical: INLINE_MARGIN },
  label: { flexShrink: 1 },
  underlined: { textDecorationLine: 'underline' },
});
