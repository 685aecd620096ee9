import { max } from 'date-fns/max';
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
};

export function DateField({ value, onChange, minimumDate, ...fieldProps }: DateFieldProps) {
  const { DatePicker } = useAdapters();
  const picker = useDisclosure();
  const selectedDate = value ? parseCalendarDate(value) : new Date();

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
          // iOS shows `minimumDate` in place of an earlier value without reporting the change.
          value={minimumDate ? max([selectedDate, minimumDate]) : selectedDate}
          minimumDate={minimumDate}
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
