import { fireEvent, screen } from '@testing-library/react-native';

import { ThreadScreen } from '@/components/chat/thread-screen';
import { createMessage, createThread, LISTING_PREVIEW } from '@/test/fixtures/chat';
import { mockApi, mockApiProblem } from '@/test/mock-api';
import { renderScreen } from '@/test/render-screen';
import { flushChatUpdates, renderThread, sendText } from '@/test/render-thread';
import * as dates from '@/utils/dates';

const GREETING = createMessage(1, { text: 'Xin chào', lang: 'vi', translations: { en: 'Hello' } });

test('Show original replaces the translation', async () => {
  await renderThread({ messages: [GREETING] });
  expect(screen.getByText('Hello')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Show original'));

  expect(screen.getByText('Xin chào')).toBeOnTheScreen();
  expect(screen.queryByText('Hello')).toBeNull();
});

test('an untranslated foreign message says that translation is unavailable', async () => {
  await renderThread({ messages: [{ ...GREETING, translations: {} }] });

  expect(screen.getByText('Xin chào')).toBeOnTheScreen();
  expect(screen.getByText(/Translation unavailable/)).toBeOnTheScreen();
});

test('a message in the reader’s language has no translation note', async () => {
  await renderThread({ messages: [createMessage(1)] });

  expect(screen.queryByText(/Translat/)).toBeNull();
});

test('the scam banner explains each flag', async () => {
  const scamFlags = ['payment_before_inspection', 'unknown_link'] as const;
  await renderThread({ messages: [createMessage(1, { scamFlags: [...scamFlags] })] });

  expect(screen.getByText(/asks for money before an inspection/)).toBeOnTheScreen();
  expect(screen.getByText(/link to a site we don’t know/)).toBeOnTheScreen();
});

test('a payment reminder is not a scam banner', async () => {
  await renderThread({ messages: [createMessage(1, { hasPaymentReminder: true })] });

  expect(screen.getByText('See the room before you pay')).toBeOnTheScreen();
  expect(screen.queryByText(/may be a scam/)).toBeNull();
});

test('blocking from the banner asks first', async () => {
  const blockSpy = mockApi('PUT /blocks/{id}');
  await renderThread({ messages: [createMessage(1, { scamFlags: ['unknown_link'] })] });

  fireEvent.press(screen.getByText('Block'));
  expect(blockSpy).not.toHaveBeenCalled();
  fireEvent.press(screen.getAllByRole('button', { name: 'Block' }).at(-1)!);
  await flushChatUpdates();

  expect(blockSpy.mock.lastCall?.[0].path).toBe('/blocks/host-1');
});

test('each day has one separator', async () => {
  const sentTimes = ['2020-03-02T01:00:00Z', '2020-03-02T02:00:00Z', '2020-03-03T01:00:00Z'];
  await renderThread({
    messages: sentTimes.map((sentAt, index) => createMessage(index + 1, { sentAt })),
  });

  expect(screen.getAllByText(/Mar 2020/)).toHaveLength(2);
});

test('a group names the sender once for consecutive messages', async () => {
  const messages = [1, 2].map((sequence) => createMessage(sequence, { senderName: 'Priya' }));
  await renderThread({ thread: createThread({ type: 'group' }), messages });

  expect(screen.getAllByText('Priya')).toHaveLength(1);
});

test('a shared listing opens its detail screen', async () => {
  const messages = [createMessage(1, { kind: 'listing', listing: LISTING_PREVIEW })];
  const { getPathname } = await renderThread({ thread: createThread({ type: 'group' }), messages });

  fireEvent.press(screen.getByText('Sunny room'));

  expect(getPathname()).toBe('/listings/listing-1');
});

test('a thread with a deleted member has no composer', async () => {
  await renderThread({ thread: createThread({ otherMembers: [], canSend: false }) });

  expect(screen.getByText('Deleted member')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Write a message')).toBeNull();
});

test('a hidden thread says that it is unavailable', async () => {
  mockApiProblem('GET /threads/{id}', 'thread_not_found', { status: 404 });

  renderScreen(<ThreadScreen />, { route: 'threads/[id]', url: '/threads/1' });

  expect(await screen.findByText('This chat isn’t available')).toBeOnTheScreen();
});

test('opening a thread marks its newest message as read', async () => {
  const { readMarkSpy } = await renderThread({ messages: [createMessage(1), createMessage(2)] });

  expect(readMarkSpy.mock.lastCall?.[0].body).toEqual({ sequence: 2 });
});

test('a host’s quick reply is sent with one tap', async () => {
  const { storeMessage } = await renderThread({ thread: createThread({ isCallerHost: true }) });

  fireEvent.press(screen.getByText('Yes, the room is still available.'));
  await flushChatUpdates();

  expect(storeMessage.mock.lastCall?.[0].text).toBe('Yes, the room is still available.');
});

test('the composer refuses and keeps a message over 2,000 characters', async () => {
  const { storeMessage } = await renderThread();

  await sendText('a'.repeat(2001));

  expect(storeMessage).not.toHaveBeenCalled();
  expect(screen.getByText(/up to 2000 characters/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('a'.repeat(2001));
});

test('typing renders no message row', async () => {
  // Every row formats its time when it renders.
  const formatSpy = jest.spyOn(dates, 'formatInstant');
  await renderThread({ messages: [createMessage(1), createMessage(2)] });
  expect(formatSpy).toHaveBeenCalled();
  formatSpy.mockClear();

  fireEvent.changeText(screen.getByLabelText('Write a message'), 'Hi');
  await flushChatUpdates();

  expect(formatSpy).not.toHaveBeenCalled();
});
