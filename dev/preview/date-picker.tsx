import { format, isValid, parse } from 'date-fns';
import { useRef, type CSSProperties } from 'react';
import { useTranslation } from 'react-i18next';

import type { DatePickerProps } from '@/adapters/date-picker';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { colors, fontFamilies, radii, sizes, spacing } from '@/constants/theme';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function PreviewDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const { t } = useTranslation();
  const inputRef = useRef<HTMLInputElement>(null);
  const pattern = INPUT_PATTERNS[mode];
  const title = t(`datePicker.${mode}`);
  const formatLimit = (limit?: Date) =>
    limit && mode === 'date' ? format(limit, pattern) : undefined;

  function confirmDate() {
    if (!inputRef.current?.reportValidity()) return;
    const date = parse(inputRef.current.value, pattern, value);
    if (isValid(date)) onConfirm(date);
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
        type={mode}
        required
        defaultValue={format(value, pattern)}
        min={formatLimit(minimumDate)}
        max={formatLimit(maximumDate)}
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
