import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';

import { Button } from '@/components/ui/button';
import { SelectField } from '@/components/ui/select-field';
import { Sheet } from '@/components/ui/sheet';
import { useDisclosure } from '@/hooks/use-disclosure';
import { renderScreen } from '@/test/render-screen';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

function NestedSheets() {
  const sheet = useDisclosure();

  return (
    <>
      <Button label="Open" onPress={sheet.open} />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title="Outer sheet">
        <SelectField
          label="State"
          options={[{ value: 'VIC', label: 'Victoria' }]}
          value={null}
          onChange={jest.fn()}
        />
      </Sheet>
    </>
  );
}

/** Returns a function that presses Android's back button, which calls the newest listener first. */
function mockBackButton() {
  const listeners = new Set<BackListener>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
  return () =>
    act(
      () =>
        void [...listeners]
          .reverse()
          .some((listener) => listener({ type: 'hardwareBackPress', timeStamp: 0 })),
    );
}

test('a closed sheet can open again', () => {
  renderScreen(<NestedSheets />);
  fireEvent.press(screen.getByRole('button', { name: 'Open' }));
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  fireEvent.press(screen.getByRole('button', { name: 'Open' }));

  expect(screen.getByText('Outer sheet')).toBeOnTheScreen();
});

test('Android back closes only the top sheet', () => {
  const pressBack = mockBackButton();
  renderScreen(<NestedSheets />);
  fireEvent.press(screen.getByRole('button', { name: 'Open' }));
  fireEvent.press(screen.getByRole('button', { name: /^State/ }));

  pressBack();

  expect(screen.queryByText('Victoria')).not.toBeOnTheScreen();
  expect(screen.getByText('Outer sheet')).toBeOnTheScreen();
});

test('navigation closes an open sheet', () => {
  renderScreen(<NestedSheets />);
  fireEvent.press(screen.getByRole('button', { name: 'Open' }));

  act(() => router.push('/notifications'));

  expect(screen.queryByText('Outer sheet', { includeHiddenElements: true })).toBeNull();
});
