import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffectEvent, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import type { DatePickerProps } from '@/adapters/date-picker';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { colors } from '@/constants/theme';

/** Android has a system dialog. It opens once, because reopening it discards the selection. */
export function DialogDatePicker({ value, minimumDate, onConfirm, onCancel }: DatePickerProps) {
  const confirmDate = useEffectEvent(onConfirm);
  const cancelDialog = useEffectEvent(onCancel);
  const [options] = useState({ value, minimumDate });

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [options]);

  return null;
}

/** iOS has only an inline control, which a sheet presents. */
export function SheetDatePicker({ value, minimumDate, onConfirm, onCancel }: DatePickerProps) {
  const { t, i18n } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Sheet
      isOpen
      title={t('datePicker.date')}
      onClose={onCancel}
      footer={<Button label={t('datePicker.confirm')} onPress={() => onConfirm(selectedDate)} />}
    >
      <DateTimePicker
        mode="date"
        display="inline"
        value={selectedDate}
        minimumDate={minimumDate}
        locale={i18n.language}
        accentColor={colors.lime700}
        themeVariant="light"
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
    </Sheet>
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? DialogDatePicker : SheetDatePicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
