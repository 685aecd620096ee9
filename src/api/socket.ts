import { io, type Socket } from 'socket.io-client';

import type {
  Message,
  MessageSendAck,
  MessageSendEvent,
  MessageStatusEvent,
  ResourceChangedEvent,
  ScamFlagEvent,
  ThreadJoinAck,
  ThreadJoinEvent,
} from '@/api/generated';
import { REQUEST_TIMEOUT_MS } from '@/api/http-client';
import { API_URL } from '@/config/environment';
import { expireSession } from '@/stores/session-store';
import { useSocketStore, waitUntilSocketReady } from '@/stores/socket-store';
import { ApiError } from '@/utils/api-error';

const READY_TIMEOUT_MS = 5_000;
const HANDSHAKE_RETRY_DELAY_MS = 3_000;

type ServerEvents = {
  'session:ready': () => void;
  'message:new': (message: Message) => void;
  'message:status': (event: MessageStatusEvent) => void;
  'scam:flag': (event: ScamFlagEvent) => void;
  'resource:changed': (event: ResourceChangedEvent) => void;
};

type ClientEvents = {
  'message:send': (event: MessageSendEvent, acknowledge: (ack: MessageSendAck) => void) => void;
  'thread:join': (event: ThreadJoinEvent, acknowledge: (ack: ThreadJoinAck) => void) => void;
};

export type SocketListeners = {
  /** The server delivers events from now on; earlier ones may have been missed. */
  onReady: () => void;
  onMessage: ServerEvents['message:new'];
  onMessageStatus: ServerEvents['message:status'];
  onScamFlag: ServerEvents['scam:flag'];
  onResourceChange: ServerEvents['resource:changed'];
};

let activeSocket: Socket<ServerEvents, ClientEvents> | undefined;

/** Connects with the session's token, and returns a function that disconnects. */
export function connectSocket(token: string, listeners: SocketListeners): () => void {
  const socket: Socket<ServerEvents, ClientEvents> = io(API_URL, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  activeSocket = socket;

  socket.on('session:ready', () => {
    useSocketStore.setState({ isReady: true });
    listeners.onReady();
  });
  socket.on('message:new', listeners.onMessage);
  socket.on('message:status', listeners.onMessageStatus);
  socket.on('scam:flag', listeners.onScamFlag);
  socket.on('resource:changed', listeners.onResourceChange);

  // socket.io-client reconnects by itself only after a transport failure.
  socket.on('disconnect', (reason) => {
    useSocketStore.setState({ isReady: false });
    if (reason === 'io server disconnect') socket.connect();
  });
  socket.on('connect_error', (error) => {
    if (socket.active) return;
    if (error.message === 'unauthenticated') expireSession();
    else if (error.message === 'account_suspended') listeners.onResourceChange({ resource: 'me' });
    else retryTimer = setTimeout(() => socket.connect(), HANDSHAKE_RETRY_DELAY_MS);
  });

  return () => {
    clearTimeout(retryTimer);
    activeSocket = undefined;
    socket.disconnect();
  };
}

/** Replaces a connection that may be dead, which the heartbeat takes up to a minute to detect. */
export function reconnectSocket(): void {
  activeSocket?.disconnect().connect();
}

/** Resolves with the stored message. Rejects with an `ApiError`. */
export async function sendMessage(event: MessageSendEvent): Promise<Message> {
  const socket = activeSocket;
  const isReady = await waitUntilSocketReady(READY_TIMEOUT_MS);
  if (!isReady || !socket || socket !== activeSocket) {
    throw new ApiError({ code: 'network_unreachable' });
  }

  const { message, error } = await socket
    .timeout(REQUEST_TIMEOUT_MS)
    .emitWithAck('message:send', event)
    .catch(() => {
      if (socket.connected) reconnectSocket();
      throw new ApiError({ code: 'network_unreachable' });
    });
  if (!message) throw new ApiError(error ?? { code: 'internal_error' });
  return message;
}

/** Resolves with the acknowledgement, or with undefined if the connection fails first. */
export async function joinThread(threadId: string): Promise<ThreadJoinAck | undefined> {
  return activeSocket
    ?.timeout(REQUEST_TIMEOUT_MS)
    .emitWithAck('thread:join', { threadId })
    .catch(() => undefined);
}
