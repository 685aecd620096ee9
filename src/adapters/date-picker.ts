/** A modal picker, open for as long as it is mounted. Dates are in the device's time zone. */
export type DatePickerProps = {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (date: Date) => void;
  onCancel: () => void;
};
