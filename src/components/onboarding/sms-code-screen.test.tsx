import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SmsCodeScreen } from '@/components/onboarding/sms-code-screen';
import { useSessionStore } from '@/stores/session-store';
import { createUser } from '@/test/fixtures/user';
import { mockApi, mockApiProblem } from '@/test/mock-api';
import { flushUpdates, renderScreen } from '@/test/render-screen';

const SESSION = { token: 'new-token', user: createUser() };

function renderCodeScreen() {
  const url = '/sms-code?phone=%2B61491570110&resendAfterSeconds=30';
  return renderScreen(<SmsCodeScreen />, { user: null, route: 'sms-code', url });
}

async function enterCode(text: string) {
  fireEvent.changeText(screen.getByLabelText('Six-digit code'), text);
  await flushUpdates();
}

test('the sixth digit signs in', async () => {
  mockApi('POST /auth/verify', SESSION);
  renderCodeScreen();

  await enterCode('123456');

  await waitFor(() => expect(useSessionStore.getState().token).toBe('new-token'));
});

test.each(['123 456', '१२३४५६', 'Your code is 123-456.'])(
  'a code entered as "%s" is sent as six digits',
  async (text) => {
    const requestSpy = mockApi('POST /auth/verify', SESSION);
    renderCodeScreen();

    await enterCode(text);

    expect(requestSpy.mock.lastCall?.[0].body).toMatchObject({
      phone: '+61491570110',
      code: '123456',
    });
  },
);

test('an incomplete code does not use an attempt', async () => {
  const requestSpy = mockApi('POST /auth/verify', SESSION);
  renderCodeScreen();

  await enterCode('123');
  fireEvent.press(screen.getByRole('button', { name: 'Verify' }));

  expect(await screen.findByText('Enter all six digits.')).toBeOnTheScreen();
  expect(requestSpy).not.toHaveBeenCalled();
});

test.each([
  ['code_incorrect', 'That code isn’t right. Check it and try again.'],
  ['code_expired', 'That code has expired. Ask for a new one.'],
  ['code_attempts_exhausted', 'Too many wrong tries. Ask for a new code.'],
] as const)('%s shows its message', async (code, expected) => {
  mockApiProblem('POST /auth/verify', code);
  renderCodeScreen();

  await enterCode('123456');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('resending counts down first', async () => {
  renderCodeScreen();

  await flushUpdates(6000);

  expect(screen.getByText('Resend code in 0:24')).toBeOnTheScreen();
});

test('a new code can be requested after the countdown', async () => {
  mockApi('POST /auth/phone', { phone: '+61491570110', resendAfterSeconds: 30 });
  renderCodeScreen();

  await flushUpdates(30_000);
  fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByText('We sent you a new code.')).toBeOnTheScreen();
});

test('the field offers the code from the SMS', () => {
  renderCodeScreen();

  expect(screen.getByLabelText('Six-digit code').props).toMatchObject({
    autoComplete: 'one-time-code',
    textContentType: 'oneTimeCode',
  });
});
