import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { Chip } from './chip';
import { Field, type FieldProps } from './field';
import type { Option } from './option';

type ChipLayoutProps<Value> = FieldProps & {
  options: readonly Option<Value>[];
  /** `wrap` keeps content widths, `fill` stretches each row, and `grid` makes two columns. */
  layout?: 'wrap' | 'fill' | 'grid';
  isOnDark?: boolean;
};

export type ChipGroupProps<Value> = ChipLayoutProps<Value> & {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

export type MultiChipGroupProps<Value> = ChipLayoutProps<Value> & {
  value: readonly Value[];
  onChange: (value: Value[]) => void;
};

type ChipListProps<Value> = ChipLayoutProps<Value> & {
  chipRole: 'radio' | 'checkbox';
  selectedValues: readonly (Value | null | undefined)[];
  onPress: (value: Value) => void;
};

function ChipList<Value>({
  options,
  layout = 'wrap',
  isOnDark,
  chipRole,
  selectedValues,
  onPress,
  ...fieldProps
}: ChipListProps<Value>) {
  return (
    <Field {...fieldProps}>
      <View
        role={chipRole === 'radio' ? 'radiogroup' : 'group'}
        aria-label={fieldProps.label}
        style={styles.list}
      >
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role={chipRole}
            label={option.label}
            icon={option.icon}
            isSelected={selectedValues.includes(option.value)}
            isOnDark={isOnDark}
            onPress={() => onPress(option.value)}
            style={layout !== 'wrap' && styles[layout]}
          />
        ))}
      </View>
    </Field>
  );
}

export function ChipGroup<Value>({ value, onChange, ...props }: ChipGroupProps<Value>) {
  return <ChipList {...props} chipRole="radio" selectedValues={[value]} onPress={onChange} />;
}

export function MultiChipGroup<Value>({ value, onChange, ...props }: MultiChipGroupProps<Value>) {
  function toggleValue(toggledValue: Value) {
    onChange(
      value.includes(toggledValue)
        ? value.filter((item) => item !== toggledValue)
        : [...value, toggledValue],
    );
  }

  return <ChipList {...props} chipRole="checkbox" selectedValues={value} onPress={toggleValue} />;
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  fill: { flexGrow: 1, minWidth: sizes.touchTarget, paddingHorizontal: spacing.sm },
  grid: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: spacing.sm },
});
