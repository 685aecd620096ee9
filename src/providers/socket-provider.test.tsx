import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import type { MessageListItem } from '@/components/chat/message-list-items';
import { useOutboxStore } from '@/stores/outbox-store';
import { useSessionStore } from '@/stores/session-store';
import { createMessage } from '@/test/fixtures/chat';
import { flushChatUpdates, renderThread, sendText } from '@/test/render-thread';

const RESEND_LABEL = 'Not sent · Tap to resend';
const LONGEST_TIMEOUT_MS = 15_000;

/** FlashList recycles cells, so only its `data` has the order on screen. */
function listShownMessages(): string[] {
  const items: MessageListItem[] = screen.UNSAFE_getByProps({ testID: 'message-list' }).props.data;
  return items.map(({ content }) => content.text);
}

// An unfinished flush would block the next test's outbox.
afterEach(() => flushChatUpdates(LONGEST_TIMEOUT_MS));

test('an acknowledged message is shown once, as sent', async () => {
  await renderThread();

  await sendText('Hello');

  expect(screen.getAllByText('Hello')).toHaveLength(1);
  expect(screen.getByText(/· Sent/)).toBeOnTheScreen();
});

test('messages written offline fail, then go out in order after reconnecting', async () => {
  const { socket, storedMessages, runServerAction } = await renderThread({ isConnected: false });
  await sendText('One');
  await sendText('Two');
  await flushChatUpdates(LONGEST_TIMEOUT_MS);
  expect(screen.getAllByText(RESEND_LABEL)).toHaveLength(2);

  await runServerAction(() => socket.completeHandshake());

  expect(storedMessages.map(({ text }) => text)).toEqual(['One', 'Two']);
});

test('a lost acknowledgement is resent with the same clientMessageId', async () => {
  const { socket, storeMessage, runServerAction } = await renderThread();
  storeMessage.mockReturnValueOnce(new Promise(() => {}));
  await sendText('Hello');
  await flushChatUpdates(LONGEST_TIMEOUT_MS);

  await runServerAction(() => socket.completeHandshake());

  expect(storeMessage).toHaveBeenCalledTimes(2);
  expect(storeMessage.mock.calls[1]).toEqual(storeMessage.mock.calls[0]);
});

test('Tap to resend sends a failed message', async () => {
  const { storeMessage, storedMessages } = await renderThread();
  storeMessage.mockReturnValueOnce({ error: { code: 'service_unavailable', parameters: {} } });
  await sendText('Hello');

  fireEvent.press(screen.getByText(RESEND_LABEL));
  await flushChatUpdates();

  expect(storedMessages).toHaveLength(1);
});

test('a new message does not overtake a failed one', async () => {
  const { storeMessage, storedMessages } = await renderThread();
  storeMessage.mockReturnValueOnce({ error: { code: 'rate_limited', parameters: {} } });
  await sendText('One');

  await sendText('Two');

  expect(storedMessages.map(({ text }) => text)).toEqual(['One', 'Two']);
});

test('a permanently rejected message does not hold later ones', async () => {
  const { storeMessage, storedMessages } = await renderThread();
  storeMessage.mockReturnValueOnce({ error: { code: 'message_empty', parameters: {} } });
  await sendText('One');

  await sendText('Two');

  expect(storedMessages.map(({ text }) => text)).toEqual(['Two']);
  expect(screen.getByText('Delete unsent message')).toBeOnTheScreen();
});

test('the outbox survives a restart', async () => {
  const { unmount } = await renderThread({ isConnected: false });
  await sendText('Hello');
  await flushChatUpdates(LONGEST_TIMEOUT_MS);
  unmount();
  const persistedState = await AsyncStorage.getItem('user:outbox');
  useOutboxStore.setState({ entries: [] });
  await AsyncStorage.setItem('user:outbox', persistedState ?? '');
  await useOutboxStore.persist.rehydrate();

  const { storedMessages } = await renderThread();

  expect(storedMessages.map(({ text }) => text)).toEqual(['Hello']);
});

test('messages missed while offline appear in order after reconnecting', async () => {
  const { socket, storedMessages, runServerAction } = await renderThread();
  await runServerAction(() => socket.closeConnection());
  storedMessages.push(createMessage(1), createMessage(2), createMessage(3));

  await runServerAction(() => socket.completeHandshake());

  expect(listShownMessages()).toEqual(['Message 1', 'Message 2', 'Message 3']);
});

test('a gap in sequence numbers fetches the missing message', async () => {
  const { socket, storedMessages, runServerAction } = await renderThread();
  storedMessages.push(createMessage(1), createMessage(2));

  await runServerAction(() => socket.emit('message:new', createMessage(2)));

  expect(listShownMessages()).toEqual(['Message 1', 'Message 2']);
});

test('a message delivered twice is shown once', async () => {
  const { socket, runServerAction } = await renderThread();

  await runServerAction(() => socket.emit('message:new', createMessage(1)));
  await runServerAction(() => socket.emit('message:new', createMessage(1)));

  expect(listShownMessages()).toEqual(['Message 1']);
});

test('resource:changed invalidates the queries under that prefix', async () => {
  const { socket, queryClient, runServerAction } = await renderThread();
  queryClient.setQueryData(['inspections', 'upcoming'], []);

  await runServerAction(() => socket.emit('resource:changed', { resource: 'inspections' }));

  expect(queryClient.getQueryState(['inspections', 'upcoming'])?.isInvalidated).toBe(true);
});

test('a handshake with a revoked token expires the session', async () => {
  const { socket, runServerAction } = await renderThread({ isConnected: false });
  socket.active = false;

  await runServerAction(() => socket.emit('connect_error', new Error('unauthenticated')));

  expect(useSessionStore.getState().isExpired).toBe(true);
});

test('a handshake that fails on the server is retried', async () => {
  const { socket, runServerAction } = await renderThread({ isConnected: false });
  socket.active = false;

  await runServerAction(() => socket.emit('connect_error', new Error('service_unavailable')));
  await flushChatUpdates(LONGEST_TIMEOUT_MS);

  expect(socket.connect).toHaveBeenCalledTimes(1);
});

test('returning from the background replaces the connection', async () => {
  const listenerSpy = jest.spyOn(AppState, 'addEventListener');
  const { socket, runServerAction } = await renderThread();

  for (const appState of ['background', 'inactive', 'active'] as const) {
    await runServerAction(() =>
      listenerSpy.mock.calls.forEach(([, listener]) => listener(appState)),
    );
  }

  expect(socket.connect).toHaveBeenCalledTimes(1);
});
