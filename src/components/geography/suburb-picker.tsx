import { useTranslation } from 'react-i18next';

import type { Suburb } from '@/api/generated';
import { PickerField, type PickerFieldProps } from '@/components/ui/picker-field';
import { useDisclosure } from '@/hooks/use-disclosure';

import { SuburbSheet, type SuburbScope } from './suburb-sheet';

type SuburbPickerProps = Omit<PickerFieldProps, 'valueLabel' | 'onPress'> &
  SuburbScope & {
    value: Pick<Suburb, 'id' | 'name' | 'state'> | null | undefined;
    onChange: (suburb: Suburb) => void;
  };

export function SuburbPicker({
  value,
  onChange,
  state,
  campusId,
  ...fieldProps
}: SuburbPickerProps) {
  const { t } = useTranslation('ui');
  const sheet = useDisclosure();

  return (
    <>
      <PickerField
        placeholder={t('suburb.title')}
        {...fieldProps}
        valueLabel={value ? `${value.name}, ${value.state}` : undefined}
        onPress={sheet.open}
      />
      <SuburbSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        state={state}
        campusId={campusId}
        selectedIds={value ? [value.id] : []}
        onSelect={onChange}
      />
    </>
  );
}
