import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createInspection, createSlot, mockInspections } from '@/test/fixtures/inspection';
import { createListing } from '@/test/fixtures/listing';
import { createUser } from '@/test/fixtures/user';
import { useVerificationSheetStore } from '@/stores/verification-sheet-store';
import { createPage, mockApi, mockApiProblem } from '@/test/mock-api';
import { renderScreen } from '@/test/render-screen';

import { RequestInspectionButton } from './request-inspection-button';

const BUTTON = <RequestInspectionButton listing={createListing()} />;
const SUBMIT_LABEL = 'Request Mon 1 Feb, 10:00 am';

async function submitRequest() {
  mockApi('GET /listings/{id}/slots', createPage([createSlot()]));
  renderScreen(BUTTON);
  fireEvent.press(await screen.findByText('Request inspection'));
  fireEvent.press(await screen.findByText('10:00 am'));
  fireEvent.press(screen.getByText(SUBMIT_LABEL));
}

beforeEach(() => void mockInspections());

test('requesting a slot shows the success state', async () => {
  mockApi('POST /inspections', createInspection());

  await submitRequest();

  expect(await screen.findByText('We’ll let you know when Mei Chen answers.')).toBeOnTheScreen();
});

test('a retry after a failure repeats the same ID', async () => {
  const firstAttempt = mockApiProblem('POST /inspections', 'service_unavailable', { status: 503 });
  await submitRequest();
  await screen.findByText(/unavailable right now/);
  const secondAttempt = mockApi('POST /inspections', createInspection());

  fireEvent.press(screen.getByText(SUBMIT_LABEL));

  await waitFor(() => expect(secondAttempt.mock.calls).toEqual(firstAttempt.mock.calls));
});

test('a slot that someone else has booked says so', async () => {
  mockApiProblem('POST /inspections', 'slot_unavailable', { status: 409 });

  await submitRequest();

  expect(await screen.findByText(/no longer available/)).toBeOnTheScreen();
});

test('a listing without slots offers to ask for a time', async () => {
  mockApi('GET /listings/{id}/slots', createPage([]));
  renderScreen(BUTTON);

  fireEvent.press(await screen.findByText('Request inspection'));

  expect(await screen.findByText('Ask for a time')).toBeOnTheScreen();
});

test('an active request shows its status instead of the slots', async () => {
  mockInspections(createInspection());
  renderScreen(BUTTON);

  fireEvent.press(await screen.findByText('View request'));

  expect(await screen.findByText('Waiting for host')).toBeOnTheScreen();
});

test('an unverified user is asked to verify first', async () => {
  renderScreen(BUTTON, { user: createUser({ idStatus: 'none' }) });

  fireEvent.press(await screen.findByText('Request inspection'));

  expect(useVerificationSheetStore.getState().isOpen).toBe(true);
});
