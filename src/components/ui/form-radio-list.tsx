import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Field, FieldError } from '@/components/ui/field';
import type { Option } from '@/components/ui/option';
import { SelectionIndicator } from '@/components/ui/selection-indicator';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/constants/theme';
import { playSelectionHaptic } from '@/utils/haptics';

type FormRadioListProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  options: readonly Option<string>[];
};

export function FormRadioList<Values extends FieldValues>({
  control,
  name,
  label,
  options,
}: FormRadioListProps<Values>) {
  const { field, fieldState } = useController({ control, name });

  return (
    <Field label={label}>
      {/* Above the options, because a long list would push it off a small screen. */}
      <FieldError message={fieldState.error?.message} />
      <View role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option.value === field.value}
            onPress={() => {
              playSelectionHaptic();
              field.onChange(option.value);
            }}
            style={styles.row}
          >
            <SelectionIndicator isSelected={option.value === field.value} shape="circle" />
            <Column isFlexible>
              <Text variant={option.description ? 'bodyLarge' : 'body'} weight="medium">
                {option.label}
              </Text>
              {option.description ? <Text color="gray600">{option.description}</Text> : null}
            </Column>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
});
