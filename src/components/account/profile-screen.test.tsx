import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '@/stores/session-store';
import { createUser } from '@/test/fixtures/user';
import { mockApi, mockApiProblem } from '@/test/mock-api';
import { flushUpdates, renderScreen } from '@/test/render-screen';

import { ChangePhoneScreen } from './change-phone-screen';
import { EditProfileScreen } from './edit-profile-screen';
import { ProfileScreen } from './profile-screen';

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('switching to hosting asks first, then saves the role', async () => {
  const updateSpy = mockApi('PATCH /me', createUser({ role: 'host' }));
  renderScreen(<ProfileScreen />);

  pressButton('Switch to hosting');
  pressButton('Switch');

  expect(await screen.findByText('Host')).toBeOnTheScreen();
  expect(updateSpy).toHaveBeenCalledWith(expect.objectContaining({ body: { role: 'host' } }));
});

test('a moderator cannot switch role', async () => {
  renderScreen(<ProfileScreen />, { user: createUser({ role: 'moderator' }) });
  await flushUpdates();

  expect(screen.queryByText(/^Switch to/)).toBeNull();
});

test('deletion needs the acknowledgement', async () => {
  const deletionSpy = mockApi('DELETE /me', undefined);
  renderScreen(<ProfileScreen />);

  pressButton('Delete account');
  pressButton('Delete for good');

  expect(await screen.findByText('Tick this box to continue.')).toBeOnTheScreen();
  expect(deletionSpy).not.toHaveBeenCalled();
});

test('deletion ends the session on this device', async () => {
  mockApi('DELETE /me', undefined);
  renderScreen(<ProfileScreen />);

  pressButton('Delete account');
  fireEvent.press(screen.getByRole('checkbox'));
  pressButton('Delete for good');

  await waitFor(() => expect(useSessionStore.getState().token).toBeNull());
});

test('a refused profile change keeps the typed text', async () => {
  mockApiProblem('PATCH /me', 'validation_failed', {
    errors: [{ field: 'bio', code: 'field_invalid', parameters: {} }],
  });
  renderScreen(<EditProfileScreen />);

  fireEvent.changeText(screen.getByLabelText('About you'), 'Hello');
  pressButton('Save');

  expect(await screen.findByText(/This doesn’t look right/)).toBeOnTheScreen();
  expect(screen.getByLabelText('About you')).toHaveDisplayValue('Hello');
});

test('a new number that belongs to another account shows the cause', async () => {
  mockApi('POST /me/phone', { phone: '+61491570110', resendAfterSeconds: 30 });
  mockApiProblem('PUT /me/phone', 'phone_in_use');
  renderScreen(<ChangePhoneScreen />);

  fireEvent.changeText(screen.getByLabelText('Mobile number'), '0491570110');
  pressButton('Send code');
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '123456');

  expect(await screen.findByText('That number belongs to another account.')).toBeOnTheScreen();
});
