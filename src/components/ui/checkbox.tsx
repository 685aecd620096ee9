import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { playSelectionHaptic } from '@/utils/haptics';

import { Field } from './field';
import { SelectionIndicator } from './selection-indicator';
import { Text } from './text';
import { Touchable } from './touchable';

export type CheckboxProps = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  error?: string;
  disabled?: boolean;
};

export function Checkbox({ label, value, onChange, error, disabled }: CheckboxProps) {
  return (
    <Field error={error}>
      <Touchable
        role="checkbox"
        aria-checked={value}
        disabled={disabled}
        onPress={() => {
          playSelectionHaptic();
          onChange(!value);
        }}
        style={styles.row}
      >
        <SelectionIndicator isSelected={value} shape="square" />
        <Text weight="medium" style={styles.label}>
          {label}
        </Text>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  label: { flex: 1 },
});
