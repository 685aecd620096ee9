import { fireEvent, screen } from '@testing-library/react-native';

import { OnboardingScreen } from '@/components/onboarding/onboarding-screen';
import { createUser } from '@/test/fixtures/user';
import { createPage, mockApi, mockApiProblem } from '@/test/mock-api';
import { flushUpdates, renderScreen } from '@/test/render-screen';

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushUpdates(10);
}

async function openDetailsStep(roleName = /I’m a student/) {
  mockApi('GET /campuses', createPage([]));
  renderScreen(<OnboardingScreen />, { user: createUser({ isOnboarded: false }) });
  fireEvent.press(screen.getByRole('radio', { name: roleName }));
  await pressButton('Continue');
}

async function submitDetails(displayName: string) {
  fireEvent.changeText(screen.getByLabelText('Your name'), displayName);
  fireEvent.press(screen.getByRole('checkbox', { name: 'I’m 18 or over' }));
  await pressButton('Continue');
}

test('the role, name and age confirmation are saved together', async () => {
  const requestSpy = mockApi('PATCH /me', createUser());
  await openDetailsStep(/I’m a host/);

  await submitDetails(' काव्य ');

  expect(requestSpy.mock.lastCall?.[0].body).toEqual({
    role: 'host',
    displayName: 'काव्य',
    isAdult: true,
    language: 'en',
  });
});

test('a host is not asked for a campus', async () => {
  await openDetailsStep(/I’m a host/);

  expect(screen.queryByText('Your campus')).toBeNull();
});

test('a blank name is refused', async () => {
  await openDetailsStep();

  await submitDetails('  ');

  expect(screen.getByText('Enter your name.')).toBeOnTheScreen();
});

test('a name over the API’s limit is refused with the limit', async () => {
  await openDetailsStep();

  await submitDetails('a'.repeat(61));

  expect(screen.getByText('Use 60 characters or fewer.')).toBeOnTheScreen();
});

test('the age confirmation is required', async () => {
  await openDetailsStep();

  await pressButton('Continue');

  expect(screen.getByText('You must be 18 or over to use Verandah.')).toBeOnTheScreen();
});

test('a server field error appears on its field', async () => {
  mockApiProblem('PATCH /me', 'validation_failed', {
    errors: [{ field: 'displayName', code: 'field_invalid' }],
  });
  await openDetailsStep();

  await submitDetails('O’Brien');

  expect(await screen.findByHintText(/This doesn’t look right/)).toHaveDisplayValue('O’Brien');
});

test('a server failure is shown and keeps the name', async () => {
  mockApiProblem('PATCH /me', 'internal_error', { status: 500 });
  await openDetailsStep();

  await submitDetails('李');

  expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('李');
});

test('going back a step keeps the name', async () => {
  await openDetailsStep();
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Nguyễn');

  await pressButton('Back');
  await pressButton('Continue');

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Nguyễn');
});
