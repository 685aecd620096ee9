import CalendarDays from 'lucide-react-native/icons/calendar-days';

import { useAdapters } from '@/adapters/adapters-context';
import { useDisclosure } from '@/hooks/use-disclosure';
import { formatCalendarDate, parseCalendarDate, toCalendarDate } from '@/utils/dates';

import { PickerField, type PickerFieldProps } from './picker-field';

export type DateFieldProps = Omit<PickerFieldProps, 'valueLabel' | 'onPress' | 'icon'> & {
  /** A calendar date, `YYYY-MM-DD`. */
  value: string | null | undefined;
  onChange: (value: string) => void;
  minimumDate?: Date;
  maximumDate?: Date;
};

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps) {
  const { DatePicker } = useAdapters();
  const picker = useDisclosure();

  return (
    <>
      <PickerField
        {...fieldProps}
        icon={CalendarDays}
        valueLabel={value ? formatCalendarDate(value, 'date') : undefined}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <DatePicker
          mode="date"
          value={value ? parseCalendarDate(value) : (minimumDate ?? new Date())}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onCancel={picker.close}
          onConfirm={(date) => {
            picker.close();
            onChange(toCalendarDate(date));
          }}
        />
      )}
    </>
  );
}
