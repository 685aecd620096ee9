import { fireEvent, screen } from '@testing-library/react-native';

import { ShareToGroupSheet } from '@/components/chat/share-to-group-sheet';
import { useOutboxStore } from '@/stores/outbox-store';
import { createThread } from '@/test/fixtures/chat';
import { createPage, mockApi } from '@/test/mock-api';
import { renderScreen } from '@/test/render-screen';

const sheet = <ShareToGroupSheet isOpen onClose={jest.fn()} listingId="listing-1" />;

test('choosing a team queues the listing for its thread', async () => {
  mockApi('GET /threads', createPage([createThread({ id: 'group-1', type: 'group' })]));
  renderScreen(sheet);

  fireEvent.press(await screen.findByText('Mei Chen'));

  expect(useOutboxStore.getState().entries).toMatchObject([
    { threadId: 'group-1', listingId: 'listing-1' },
  ]);
});

test('a student without a team is pointed to roommates', async () => {
  mockApi('GET /threads', createPage([]));

  renderScreen(sheet);

  expect(await screen.findByText('Find roommates')).toBeOnTheScreen();
});
