import { fireEvent, screen } from '@testing-library/react-native';

import type { IdStatus } from '@/api/generated';
import { Button } from '@/components/ui/button';
import { VerificationSheetHost } from '@/components/verification/verification-sheet-host';
import { useRequireVerification } from '@/hooks/use-require-verification';
import { createUser } from '@/test/fixtures/user';
import { flushUpdates, renderScreen } from '@/test/render-screen';

async function pressGuardedButton(idStatus: IdStatus) {
  const action = jest.fn();

  function GuardedButton() {
    const requireVerification = useRequireVerification();
    return (
      <>
        <Button label="Message" onPress={() => requireVerification(action)} />
        <VerificationSheetHost />
      </>
    );
  }

  renderScreen(<GuardedButton />, { user: createUser({ idStatus }) });
  fireEvent.press(screen.getByText('Message'));
  await flushUpdates();
  return action;
}

test('a verified user runs the action', async () => {
  expect(await pressGuardedButton('verified')).toHaveBeenCalled();
});

test.each([
  ['none', 'Verify your ID first'],
  ['pending', 'Your ID is in review'],
  ['rejected', 'We couldn’t verify your ID'],
] as const)('ID status %s explains what remains instead', async (idStatus, expectedTitle) => {
  const action = await pressGuardedButton(idStatus);

  expect(action).not.toHaveBeenCalled();
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});
