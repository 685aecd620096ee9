import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';
import { playSelectionHaptic } from '@/utils/haptics';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const PALETTES = {
  light: {
    unselected: { background: 'white', border: 'gray300', label: 'gray800', icon: 'gray800' },
    selected: { background: 'gray800', border: 'gray800', label: 'white', icon: 'lime300' },
  },
  dark: {
    unselected: {
      background: 'translucentWhite',
      border: 'transparent',
      label: 'white',
      icon: 'white',
    },
    selected: { background: 'white', border: 'white', label: 'gray800', icon: 'lime700' },
  },
} as const;

type ChipProps = Omit<TouchableProps, 'children' | 'onPress'> & {
  label: string;
  onPress: () => void;
  /** Omit it for a chip that performs an action. */
  isSelected?: boolean;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  isOnDark?: boolean;
  numberOfLines?: number;
};

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  trailingIcon,
  isOnDark = false,
  numberOfLines,
  style,
  ...props
}: ChipProps) {
  const palette = PALETTES[isOnDark ? 'dark' : 'light'][isSelected ? 'selected' : 'unselected'];
  const leadingIcon = isSelected ? Check : icon;

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      {...props}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={[
        styles.chip,
        { backgroundColor: colors[palette.background], borderColor: colors[palette.border] },
        style,
      ]}
    >
      {leadingIcon && (
        <Icon icon={leadingIcon} size={16} strokeWidth={isSelected ? 3 : 2} color={palette.icon} />
      )}
      <Text
        weight={isSelected ? 'bold' : 'medium'}
        color={palette.label}
        align="center"
        numberOfLines={numberOfLines}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={16} color={palette.label} />}
    </Touchable>
  );
}

export function RemovableChip({ label, onRemove }: { label: string; onRemove: () => void }) {
  const { t } = useTranslation('ui');
  return (
    <Chip
      label={label}
      aria-label={t('remove', { name: label })}
      trailingIcon={X}
      onPress={onRemove}
    />
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
