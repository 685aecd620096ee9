import { useDisclosure } from '@/hooks/use-disclosure';

import type { Option } from './option';
import { OptionSheet } from './option-sheet';
import { PickerField, type PickerFieldProps } from './picker-field';

export type SelectFieldProps<Value> = Omit<PickerFieldProps, 'valueLabel' | 'onPress'> & {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const sheet = useDisclosure();

  return (
    <>
      <PickerField
        {...fieldProps}
        valueLabel={options.find((option) => option.value === value)?.label}
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={fieldProps.label}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
