import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Message, MessageSendEvent, Thread } from '@/api/generated';
import { ThreadScreen } from '@/components/chat/thread-screen';
import { SocketProvider } from '@/providers/socket-provider';
import { createMessage, createThread } from '@/test/fixtures/chat';
import { createUser } from '@/test/fixtures/user';
import { createPage, mockApi } from '@/test/mock-api';
import { getLatestSocket } from '@/test/mocks/socket-io-client';
import { flushUpdates, renderScreen } from '@/test/render-screen';

type RenderThreadOptions = { thread?: Thread; messages?: Message[]; isConnected?: boolean };

/** Runs the chain of requests and renders that follows an event. */
export async function flushChatUpdates(durationMs = 0): Promise<void> {
  await flushUpdates(durationMs);
  await flushUpdates(50);
  await flushUpdates(50);
}

/** Renders a thread against a fake server that keeps its messages in `storedMessages`. */
export async function renderThread({
  thread = createThread(),
  messages = [],
  isConnected = true,
}: RenderThreadOptions = {}) {
  const storedMessages = [...messages];
  mockApi('GET /threads/{id}', thread);
  mockApi('GET /threads/{id}/messages', () => createPage([...storedMessages].reverse()));
  const readMarkSpy = mockApi('PUT /threads/{id}/read-mark');
  const view = renderScreen(
    <SocketProvider>
      <ThreadScreen />
    </SocketProvider>,
    { route: 'threads/[id]', url: `/threads/${thread.id}` },
  );
  await flushChatUpdates();

  const storeMessage = jest.fn(({ clientMessageId: id, text }: MessageSendEvent): unknown => {
    const message = createMessage(storedMessages.length + 1, {
      id,
      text,
      senderId: createUser().id,
    });
    storedMessages.push(message);
    return { message };
  });
  const socket = getLatestSocket();
  socket.handleEvent.mockImplementation((event, payload) =>
    event === 'message:send'
      ? storeMessage(payload as MessageSendEvent)
      : { lastSequence: storedMessages.length },
  );

  async function runServerAction(action: () => void) {
    act(() => void action());
    await flushChatUpdates();
  }

  if (isConnected) await runServerAction(() => socket.completeHandshake());
  return { ...view, socket, storedMessages, storeMessage, readMarkSpy, runServerAction };
}

export async function sendText(text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Write a message'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await flushChatUpdates();
}
