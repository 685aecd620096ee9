import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createRoommateProfile } from '@/test/fixtures/roommate';
import { createUser } from '@/test/fixtures/user';
import { mockApi, mockApiProblem } from '@/test/mock-api';
import { renderScreen } from '@/test/render-screen';

import { RoommateProfileScreen } from './roommate-profile-screen';

const PROFILE = createRoommateProfile();

beforeEach(() => {
  mockApi('GET /me/roommate-profile', { profile: PROFILE });
  mockApi('PATCH /me', createUser());
});

async function saveProfile() {
  const saveRequest = mockApi('PUT /me/roommate-profile', { profile: PROFILE });
  fireEvent.press(await screen.findByText('Save profile'));
  await waitFor(() => expect(saveRequest).toHaveBeenCalled());
  return saveRequest.mock.lastCall?.[0].body;
}

test('a budget typed with a separator is saved as a number', async () => {
  renderScreen(<RoommateProfileScreen />);

  fireEvent.changeText(await screen.findByLabelText('Maximum budget'), '$1,200');

  expect(await saveProfile()).toMatchObject({ budgetWeeklyMax: 1200 });
});

test('the switch hides the profile', async () => {
  renderScreen(<RoommateProfileScreen />);

  fireEvent(await screen.findByRole('switch'), 'press');

  expect(await saveProfile()).toMatchObject({ visible: false });
});

test("an unverified student's profile is saved hidden", async () => {
  renderScreen(<RoommateProfileScreen />, { user: createUser({ idStatus: 'none' }) });

  expect(await saveProfile()).toMatchObject({ visible: false });
});

test('a new profile names its missing suburb', async () => {
  mockApi('GET /me/roommate-profile', {});
  renderScreen(<RoommateProfileScreen />);

  fireEvent.press(await screen.findByText('Save profile'));

  expect(await screen.findByText('Choose at least one suburb.')).toBeOnTheScreen();
});

test('a rejected bio stays in the form and publishes nothing', async () => {
  const saveRequest = mockApi('PUT /me/roommate-profile', { profile: PROFILE });
  mockApiProblem('PATCH /me', 'validation_failed', {
    status: 422,
    errors: [{ field: 'bio', code: 'field_invalid', parameters: {} }],
  });
  renderScreen(<RoommateProfileScreen />, { user: createUser({ bio: 'Call 0491 570 110' }) });

  fireEvent.press(await screen.findByText('Save profile'));

  await screen.findByText(/doesn’t look right/);
  expect(screen.getByDisplayValue('Call 0491 570 110')).toBeOnTheScreen();
  expect(saveRequest).not.toHaveBeenCalled();
});

test('going back with changes asks first', async () => {
  renderScreen(<RoommateProfileScreen />);
  fireEvent.changeText(await screen.findByLabelText('Maximum budget'), '400');

  fireEvent.press(screen.getByLabelText('Back'));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
