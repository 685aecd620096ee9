import { useRef, type CSSProperties } from 'react';
import { useTranslation } from 'react-i18next';

import type { DatePickerProps } from '@/adapters/date-picker';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { colors, fontFamilies, radii, sizes, spacing } from '@/constants/theme';
import { parseCalendarDate, toCalendarDate } from '@/utils/dates';

export function PreviewDatePicker({ value, minimumDate, onConfirm, onCancel }: DatePickerProps) {
  const { t } = useTranslation();
  const inputRef = useRef<HTMLInputElement>(null);
  const title = t('datePicker.date');

  function confirmDate() {
    if (inputRef.current?.reportValidity()) onConfirm(parseCalendarDate(inputRef.current.value));
  }

  return (
    <Sheet
      isOpen
      title={title}
      onClose={onCancel}
      footer={<Button label={t('datePicker.confirm')} onPress={confirmDate} />}
    >
      <input
        ref={inputRef}
        aria-label={title}
        data-testid="date-picker-input"
        type="date"
        required
        defaultValue={toCalendarDate(value)}
        min={minimumDate && toCalendarDate(minimumDate)}
        style={inputStyle}
      />
    </Sheet>
  );
}

const inputStyle: CSSProperties = {
  height: sizes.control,
  paddingInline: spacing.lg,
  border: `1px solid ${colors.gray500}`,
  borderRadius: radii.field,
  font: `16px ${fontFamilies.regular}`,
};
