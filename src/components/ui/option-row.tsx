import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';
import { playSelectionHaptic } from '@/utils/haptics';

import { Icon } from './icon';
import type { Option } from './option';
import { SelectionIndicator } from './selection-indicator';
import { Text } from './text';
import { Touchable } from './touchable';

type OptionRowProps = {
  option: Option<unknown>;
  isSelected: boolean;
  isMultiple?: boolean;
  onPress: () => void;
};

export function OptionRow({ option, isSelected, isMultiple = false, onPress }: OptionRowProps) {
  const isHighlighted = isSelected && !isMultiple;

  return (
    <Touchable
      role={isMultiple ? 'checkbox' : 'radio'}
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={[styles.row, isHighlighted && styles.highlighted]}
    >
      {option.icon && <Icon icon={option.icon} />}
      <View style={styles.labels}>
        <Text variant="bodyLarge" weight={isSelected ? 'bold' : 'medium'}>
          {option.label}
        </Text>
        {option.description ? <Text color="gray600">{option.description}</Text> : null}
      </View>
      {isMultiple && <SelectionIndicator isSelected={isSelected} shape="square" />}
      {isHighlighted && <Icon icon={Check} color="lime700" strokeWidth={2.5} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  highlighted: { backgroundColor: colors.lime50 },
  labels: { flex: 1 },
});
