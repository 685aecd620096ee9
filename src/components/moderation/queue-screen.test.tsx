import { fireEvent, screen } from '@testing-library/react-native';

import { QueueScreen } from '@/components/moderation/queue-screen';
import {
  createIdentityItem,
  createReportItem,
  ITEM_ID,
  MODERATOR,
} from '@/test/fixtures/moderation';
import { createPage, mockApi, mockApiProblem } from '@/test/mock-api';
import { renderScreen } from '@/test/render-screen';

function renderQueue() {
  return renderScreen(<QueueScreen />, { user: MODERATOR });
}

test('grouped reports show their count and status', async () => {
  mockApi('GET /moderation/queue', createPage([createReportItem()]));
  renderQueue();

  expect(await screen.findByText('2 reports · Member')).toBeOnTheScreen();
  expect(screen.getByText('Open')).toBeOnTheScreen();
});

test('a filter lists one kind', async () => {
  mockApi('GET /moderation/queue', ({ query }) =>
    createPage(query.kind === 'identity' ? [createIdentityItem()] : []),
  );
  renderQueue();
  await screen.findByText('The queue is clear');

  fireEvent.press(screen.getByText('IDs'));

  expect(await screen.findByText('Passport')).toBeOnTheScreen();
});

test('a verdict button opens the evidence', async () => {
  mockApi('GET /moderation/queue', createPage([createIdentityItem()]));
  const { getPathname, getSearchParams } = renderQueue();

  fireEvent.press(await screen.findByText('Reject ID'));

  expect(getPathname()).toBe(`/moderation/identity/${ITEM_ID}`);
  expect(getSearchParams()).toMatchObject({ verdict: 'reject' });
});

test('the moderator’s own report has no verdict buttons', async () => {
  mockApi('GET /moderation/queue', createPage([createReportItem({ isOwn: true })]));
  renderQueue();

  expect(await screen.findByText(/another moderator must decide/)).toBeOnTheScreen();
  expect(screen.queryByText('Approve report')).toBeNull();
});

test('a failed load can be retried', async () => {
  mockApiProblem('GET /moderation/queue', 'conflict', { status: 409 });
  renderQueue();
  const retryButton = await screen.findByText('Try again');
  mockApi('GET /moderation/queue', createPage([]));

  fireEvent.press(retryButton);

  expect(await screen.findByText('The queue is clear')).toBeOnTheScreen();
});
