import { fireEvent, screen } from '@testing-library/react-native';

import { StudentEmailScreen } from '@/components/verification/student-email-screen';
import { meKeys } from '@/queries/keys/me';
import { createUser } from '@/test/fixtures/user';
import { mockApi, mockApiProblem } from '@/test/mock-api';
import { flushUpdates, renderScreen } from '@/test/render-screen';

const EMAIL = 'name@student.unsw.edu.au';

async function sendCode(email: string) {
  fireEvent.changeText(screen.getByLabelText('Student email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  await flushUpdates();
}

test('an unknown domain is named and the address is kept', async () => {
  mockApiProblem('POST /verify/email', 'email_not_student', {
    errors: [{ field: 'email', code: 'email_not_student', parameters: { domain: 'example.com' } }],
  });
  renderScreen(<StudentEmailScreen />);

  await sendCode('name@example.com');

  expect(screen.getByText(/example.com isn’t a student email domain/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('name@example.com')).toBeOnTheScreen();
});

test('the code verifies the current user', async () => {
  const expected = createUser({ email: EMAIL, studentEmailVerified: true });
  mockApi('POST /verify/email', { email: EMAIL, resendAfterSeconds: 30 });
  const confirmSpy = mockApi('POST /verify/email/confirm', expected);
  const { queryClient } = renderScreen(<StudentEmailScreen />);
  await sendCode(' Name@Student.UNSW.edu.au ');

  fireEvent.changeText(screen.getByLabelText('Six-digit code'), '123 456');
  await flushUpdates();

  expect(confirmSpy).toHaveBeenCalledWith(
    expect.objectContaining({ body: { email: EMAIL, code: '123456' } }),
  );
  expect(queryClient.getQueryData(meKeys.current)).toEqual(expected);
});
