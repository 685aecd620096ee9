import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { DialogDatePicker, SheetDatePicker } from '@/adapters/native/date-picker';
import { renderScreen } from '@/test/render-screen';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const CHOSEN_DATE = new Date(2027, 1, 14);
const CHANGE_EVENT = { nativeEvent: { timestamp: CHOSEN_DATE.getTime(), utcOffset: 0 } };

function createProps() {
  return {
    value: new Date(2027, 1, 1),
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
}

test('the Android dialog confirms the chosen date', () => {
  const props = createProps();
  render(<DialogDatePicker {...props} />);

  jest
    .mocked(DateTimePickerAndroid.open)
    .mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, CHOSEN_DATE);

  expect(props.onConfirm).toHaveBeenCalledWith(CHOSEN_DATE);
});

test('a re-render does not reopen the Android dialog', () => {
  render(<DialogDatePicker {...createProps()} />);

  screen.rerender(<DialogDatePicker {...createProps()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('the iOS sheet confirms the chosen date once, on Done', () => {
  const props = createProps();
  renderScreen(<SheetDatePicker {...props} />);

  fireEvent(
    screen.UNSAFE_getByProps({ display: 'inline' }),
    'valueChange',
    CHANGE_EVENT,
    CHOSEN_DATE,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(props.onConfirm.mock.calls).toEqual([[CHOSEN_DATE]]);
});
