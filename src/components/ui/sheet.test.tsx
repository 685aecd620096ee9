import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { Button } from '@/components/ui/button';
import { SelectField } from '@/components/ui/select-field';
import { Sheet } from '@/components/ui/sheet';
import { useDisclosure } from '@/hooks/use-disclosure';
import { mockBackButton } from '@/test/mock-back-button';
import { renderScreen } from '@/test/render-screen';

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
