import { fireEvent, screen } from '@testing-library/react-native';

import type { Thread } from '@/api/generated';
import { ChatsScreen } from '@/components/chat/chats-screen';
import { createMessage, createThread, LISTING_PREVIEW } from '@/test/fixtures/chat';
import { createUser } from '@/test/fixtures/user';
import { createPage, mockApi, mockApiProblem } from '@/test/mock-api';
import { flushUpdates, renderScreen } from '@/test/render-screen';

async function renderChats(threads: Thread[], options?: Parameters<typeof renderScreen>[1]) {
  const listSpy = mockApi('GET /threads', createPage(threads));
  mockApi('GET /threads/listings', createPage([LISTING_PREVIEW]));
  const view = renderScreen(<ChatsScreen />, options);
  await flushUpdates(50);
  return { ...view, listSpy };
}

test('a row shows the translated preview and the unread count', async () => {
  const lastMessage = createMessage(2, { text: 'Xin chào', translations: { en: 'Hello' } });
  await renderChats([createThread({ lastMessage, unreadCount: 2 })]);

  expect(screen.getByRole('button', { name: /Unread messages: 2, Hello/ })).toBeOnTheScreen();
});

test('a warning replaces a flagged preview', async () => {
  await renderChats([
    createThread({ lastMessage: createMessage(1, { scamFlags: ['unknown_link'] }) }),
  ]);

  expect(screen.getByText('Possible scam in this chat')).toBeOnTheScreen();
  expect(screen.queryByText('Message 1')).toBeNull();
});

test('a row opens its thread', async () => {
  const { getPathname } = await renderChats([createThread()]);

  fireEvent.press(screen.getByText('Mei Chen'));

  expect(getPathname()).toBe('/threads/thread-1');
});

test('the Rooms segment requests listing threads', async () => {
  const { listSpy } = await renderChats([]);

  fireEvent.press(screen.getByText('Rooms'));
  await flushUpdates(50);

  expect(listSpy.mock.lastCall?.[0].query).toEqual({ type: 'listing' });
});

test('a host combines the route’s listingId with the unread filter', async () => {
  const user = createUser({ role: 'host' });
  const { listSpy } = await renderChats([], { user, url: '/subject?listingId=listing-1' });

  fireEvent.press(screen.getByText('Unread'));
  await flushUpdates(50);

  expect(listSpy.mock.lastCall?.[0].query).toEqual({ listingId: 'listing-1', unread: 'true' });
});

test('a failed load can be retried', async () => {
  mockApiProblem('GET /threads', 'internal_error', { status: 500 });
  renderScreen(<ChatsScreen />);
  await flushUpdates(5_000);
  mockApi('GET /threads', createPage([]));

  fireEvent.press(screen.getByText('Try again'));

  expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
});
