import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { WelcomeScreen } from '@/components/onboarding/welcome-screen';
import { mockApi, mockApiProblem } from '@/test/mock-api';
import { flushUpdates, renderScreen } from '@/test/render-screen';

const DELIVERY = { phone: '+61491570110', resendAfterSeconds: 30 };

function renderWelcomeScreen() {
  return renderScreen(<WelcomeScreen />, { user: null });
}

async function submitPhone(text: string) {
  fireEvent.changeText(screen.getByLabelText('Mobile number'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  await flushUpdates();
}

test('a sent code opens the code screen for the normalised number', async () => {
  mockApi('POST /auth/phone', DELIVERY);
  const { getPathname, getSearchParams } = renderWelcomeScreen();

  await submitPhone('0491 570 110');

  await waitFor(() => expect(getPathname()).toBe('/sms-code'));
  expect(getSearchParams()).toMatchObject({ phone: '+61491570110' });
});

test('the chosen country supplies the country code', async () => {
  const requestSpy = mockApi('POST /auth/phone', DELIVERY);
  renderWelcomeScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Country code: Australia +61' }));
  fireEvent.changeText(screen.getByLabelText('Search by name or code'), 'united st');
  fireEvent.press(screen.getByRole('radio', { name: 'United States (+1)' }));
  await submitPhone('201 555 0123');

  expect(requestSpy.mock.lastCall?.[0].body).toEqual({ phone: '+12015550123', language: 'en' });
});

test('an empty number is refused without a request', async () => {
  const requestSpy = mockApi('POST /auth/phone', DELIVERY);
  renderWelcomeScreen();

  await submitPhone(' ');

  expect(screen.getByText('Enter your mobile number.')).toBeOnTheScreen();
  expect(requestSpy).not.toHaveBeenCalled();
});

test('an invalid number shows its error and stays in the field', async () => {
  mockApiProblem('POST /auth/phone', 'phone_invalid');
  renderWelcomeScreen();

  await submitPhone('491 570');

  expect(await screen.findByText(/Enter a full mobile number/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('491 570');
});

test('a rate limit says how long to wait', async () => {
  mockApiProblem('POST /auth/phone', 'rate_limited', {
    status: 429,
    parameters: { retryAfterSeconds: 1490 },
  });
  renderWelcomeScreen();

  await submitPhone('0491 570 110');

  expect(await screen.findByText('Too many tries. Try again in 25 minutes.')).toBeOnTheScreen();
});

test('a number that has just received a code returns to the code screen', async () => {
  mockApiProblem('POST /auth/phone', 'code_resend_too_soon', {
    status: 429,
    parameters: { retryAfterSeconds: 12 },
  });
  const { getSearchParams } = renderWelcomeScreen();

  await submitPhone('0491 570 110');

  await waitFor(() => expect(getSearchParams()).toMatchObject({ resendAfterSeconds: '12' }));
});
