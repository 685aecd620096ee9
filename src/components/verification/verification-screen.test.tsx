import { fireEvent, screen, within } from '@testing-library/react-native';

import type { IdSubmission, User } from '@/api/generated';
import { VerificationScreen } from '@/components/verification/verification-screen';
import { createUser } from '@/test/fixtures/user';
import { createIdSubmission } from '@/test/fixtures/verification';
import { mockApi, mockApiProblem } from '@/test/mock-api';
import { flushUpdates, renderScreen } from '@/test/render-screen';

async function renderVerification(overrides: Partial<User>, latestSubmission?: IdSubmission) {
  const user = createUser(overrides);
  mockApi('GET /verify/id', { idStatus: user.idStatus, latestSubmission });
  const rendered = renderScreen(<VerificationScreen />, { user });
  await flushUpdates();
  return rendered;
}

test('a new student has the phone verified and messaging locked', async () => {
  await renderVerification({ idStatus: 'none' });

  expect(screen.getByText('1 of 3 done')).toBeOnTheScreen();
  expect(within(screen.getByTestId('phone-step')).getByText('Verified')).toBeOnTheScreen();
  expect(screen.getByText(/Messaging is locked/)).toBeOnTheScreen();
});

test('a host has no student email step', async () => {
  await renderVerification({ idStatus: 'none', role: 'host' });

  expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
  expect(screen.queryByTestId('email-step')).not.toBeOnTheScreen();
});

test('a pending ID offers no second submission', async () => {
  await renderVerification({ idStatus: 'pending' }, createIdSubmission());

  expect(screen.getByText('In review')).toBeOnTheScreen();
  expect(within(screen.getByTestId('id-step')).queryByRole('button')).not.toBeOnTheScreen();
});

test('a rejected ID shows its reason', async () => {
  const submission = createIdSubmission({
    status: 'rejected',
    rejectionReason: 'document_expired',
  });
  await renderVerification({ idStatus: 'rejected' }, submission);
  expect(screen.getByText(/document has expired/)).toBeOnTheScreen();
});

test('a rejected ID can be submitted again', async () => {
  const submission = createIdSubmission({
    status: 'rejected',
    rejectionReason: 'document_expired',
  });
  const { getPathname } = await renderVerification({ idStatus: 'rejected' }, submission);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(getPathname()).toBe('/verification/id');
});

test('a pending name change keeps the ID verified', async () => {
  await renderVerification(
    { idStatus: 'verified' },
    createIdSubmission({ displayName: 'Asha Gurung' }),
  );

  const idStep = within(screen.getByTestId('id-step'));
  expect(idStep.getByText('Verified')).toBeOnTheScreen();
  expect(idStep.getByText(/new name, Asha Gurung/)).toBeOnTheScreen();
});

test('a decision updates the current user', async () => {
  mockApi('GET /verify/id', { idStatus: 'verified' });
  mockApi('GET /me', createUser({ idStatus: 'verified' }));

  renderScreen(<VerificationScreen />, { user: createUser({ idStatus: 'pending' }) });

  expect(await screen.findByText('You’re verified')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  mockApiProblem('GET /verify/id', 'internal_error', { status: 500 });
  renderScreen(<VerificationScreen />);
  await flushUpdates(5000);
  mockApi('GET /verify/id', { idStatus: 'verified' });

  fireEvent.press(screen.getByRole('button', { name: /retry|try again/i }));

  expect(await screen.findByText('Your steps')).toBeOnTheScreen();
});
