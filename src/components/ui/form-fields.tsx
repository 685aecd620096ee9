import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { Checkbox, type CheckboxProps } from './checkbox';
import {
  ChipGroup,
  MultiChipGroup,
  type ChipGroupProps,
  type MultiChipGroupProps,
} from './chip-group';
import { DateField, type DateFieldProps } from './date-field';
import { SelectField, type SelectFieldProps } from './select-field';
import { SwitchRow, type SwitchRowProps } from './switch-row';
import { TextField, type TextFieldProps } from './text-field';

type Binding<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

type BoundProps<Props, Values extends FieldValues, Output> = Binding<Values, Output> &
  Omit<Props, 'value' | 'onChange' | 'error'>;

function useFieldBinding<Values extends FieldValues, Output>(binding: Binding<Values, Output>) {
  const { field, fieldState } = useController(binding);
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<Omit<TextFieldProps, 'onChangeText' | 'onBlur' | 'ref'>, Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FormSelectField<Values extends FieldValues, Output, Value>({
  control,
  name,
  ...props
}: BoundProps<SelectFieldProps<Value>, Values, Output>) {
  return <SelectField<Value> {...props} {...useFieldBinding({ control, name })} />;
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<DateFieldProps, Values, Output>) {
  return <DateField {...props} {...useFieldBinding({ control, name })} />;
}

export function FormChipGroup<Values extends FieldValues, Output, Value>({
  control,
  name,
  ...props
}: BoundProps<ChipGroupProps<Value>, Values, Output>) {
  return <ChipGroup<Value> {...props} {...useFieldBinding({ control, name })} />;
}

export function FormMultiChipGroup<Values extends FieldValues, Output, Value>({
  control,
  name,
  ...props
}: BoundProps<MultiChipGroupProps<Value>, Values, Output>) {
  return <MultiChipGroup<Value> {...props} {...useFieldBinding({ control, name })} />;
}

export function FormCheckbox<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<CheckboxProps, Values, Output>) {
  return <Checkbox {...props} {...useFieldBinding({ control, name })} />;
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<SwitchRowProps, Values, Output>) {
  const { value, onChange } = useFieldBinding({ control, name });
  return <SwitchRow {...props} value={value} onChange={onChange} />;
}
