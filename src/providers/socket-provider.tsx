import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';

import { connectSocket, reconnectSocket, type SocketListeners } from '@/api/socket';
import { i18n } from '@/i18n/i18n';
import { cacheMessage } from '@/queries/message-cache';
import { flushOutbox } from '@/queries/use-outbox';
import { useOutboxStore } from '@/stores/outbox-store';
import { useSessionStore } from '@/stores/session-store';
import { useStoreHydration } from '@/stores/user-store';
import { playWarningHaptic } from '@/utils/haptics';

/** The query key prefixes that socket events keep current. */
const LIVE_RESOURCES = [
  'threads',
  'messages',
  'inspections',
  'notifications',
  'groups',
  'receipts',
  'moderation',
  'me',
];

function createListeners(queryClient: QueryClient): SocketListeners {
  function invalidateResource(resource: string) {
    void queryClient.invalidateQueries({ queryKey: [resource] });
  }

  return {
    onReady() {
      LIVE_RESOURCES.forEach(invalidateResource);
      void flushOutbox(queryClient);
    },
    onMessage: (message) => void cacheMessage(queryClient, message),
    onMessageStatus({ clientMessageId, status }) {
      // The acknowledgement came too late. A resend returns the stored message.
      const entry = useOutboxStore.getState().entries.find(({ id }) => id === clientMessageId);
      if (status === 'sent' && entry?.failure) void flushOutbox(queryClient, clientMessageId);
    },
    onScamFlag() {
      playWarningHaptic();
      AccessibilityInfo.announceForAccessibility(i18n.t('chat:scam.announcement'));
    },
    onResourceChange: ({ resource }) => invalidateResource(resource),
  };
}

/** Keeps a socket open for the signed-in user, and applies its events to the query cache. */
export function SocketProvider({ children }: { children: ReactNode }) {
  const queryClient = useQueryClient();
  const token = useSessionStore((state) => state.token);
  const isOutboxHydrated = useStoreHydration(useOutboxStore);

  useEffect(() => {
    if (!token || !isOutboxHydrated) return;
    const disconnect = connectSocket(token, createListeners(queryClient));
    // Offline, this marks the entries of an interrupted run as failed.
    void flushOutbox(queryClient);
    return disconnect;
  }, [isOutboxHydrated, queryClient, token]);

  useEffect(() => {
    let wasInBackground = false;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active' && wasInBackground) reconnectSocket();
      if (appState !== 'inactive') wasInBackground = appState === 'background';
    });
    return () => subscription.remove();
  }, []);

  return children;
}
