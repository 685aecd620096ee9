import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import type { Suburb } from '@/api/generated';
import { Button } from '@/components/ui/button';
import { Chip, RemovableChip } from '@/components/ui/chip';
import { Field, type FieldProps } from '@/components/ui/field';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/use-disclosure';

import { SuburbSheet, type SuburbScope } from './suburb-sheet';

type MultiSuburbPickerProps = FieldProps &
  SuburbScope & {
    value: readonly Suburb[];
    onChange: (suburbs: Suburb[]) => void;
    maxCount: number;
  };

export function MultiSuburbPicker({
  value,
  onChange,
  maxCount,
  state,
  campusId,
  ...fieldProps
}: MultiSuburbPickerProps) {
  const { t } = useTranslation('ui');
  const sheet = useDisclosure();
  const selectedIds = value.map((suburb) => suburb.id);
  const isFull = value.length >= maxCount;

  function toggleSuburb(suburb: Suburb) {
    if (selectedIds.includes(suburb.id)) onChange(value.filter(({ id }) => id !== suburb.id));
    else if (!isFull) onChange([...value, suburb]);
  }

  return (
    <Field {...fieldProps}>
      <Row gap="sm" isWrapping>
        {value.map((suburb) => (
          <RemovableChip
            key={suburb.id}
            label={suburb.name}
            onRemove={() => toggleSuburb(suburb)}
          />
        ))}
        {!isFull && <Chip label={t('suburb.add')} icon={Plus} onPress={sheet.open} />}
      </Row>
      <SuburbSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        state={state}
        campusId={campusId}
        selectedIds={selectedIds}
        onSelect={toggleSuburb}
        isMultiple
        header={
          <Text aria-live="polite" color="gray600">
            {t(isFull ? 'suburb.limitReached' : 'suburb.selectionCount', {
              selected: value.length,
              maximum: maxCount,
            })}
          </Text>
        }
        footer={<Button label={t('done')} onPress={sheet.close} />}
      />
    </Field>
  );
}
