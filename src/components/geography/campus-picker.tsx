import { useTranslation } from 'react-i18next';

import type { Campus, State } from '@/api/generated';
import { PickerField, type PickerFieldProps } from '@/components/ui/picker-field';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useCampus } from '@/queries/use-campuses';

import { CampusSheet } from './campus-sheet';

type CampusPickerProps = Omit<PickerFieldProps, 'valueLabel' | 'onPress'> & {
  /** The campus ID. */
  value: string | null | undefined;
  onChange: (campus: Campus) => void;
  state?: State | null;
};

export function CampusPicker({ value, onChange, state, ...fieldProps }: CampusPickerProps) {
  const { t } = useTranslation('ui');
  const sheet = useDisclosure();
  const campus = useCampus(value);

  return (
    <>
      <PickerField
        placeholder={t('campus.title')}
        {...fieldProps}
        valueLabel={campus?.name}
        onPress={sheet.open}
      />
      <CampusSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        value={value}
        onSelect={onChange}
        state={state}
      />
    </>
  );
}
