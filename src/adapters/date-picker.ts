/** A modal picker, open for as long as it is mounted. Dates are in the device's time zone. */
export type DatePickerProps = {
  value: Date;
  minimumDate?: Date;
  onConfirm: (date: Date) => void;
  onCancel: () => void;
};
