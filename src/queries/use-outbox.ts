import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { sendMessage } from '@/api/socket';
import { getCurrentLanguage } from '@/i18n/i18n';
import { cacheMessage } from '@/queries/message-cache';
import {
  addOutboxEntry,
  failOutboxEntry,
  removeOutboxEntry,
  requeueOutboxEntries,
  useOutboxStore,
  type OutboxEntry,
} from '@/stores/outbox-store';
import { ApiError } from '@/utils/api-error';
import { createUuid } from '@/utils/uuid';

type MessageContent = Pick<OutboxEntry, 'text' | 'listingId'>;

let isFlushing = false;

function findQueuedEntry(): OutboxEntry | undefined {
  return useOutboxStore.getState().entries.find((entry) => !entry.failure);
}

async function sendEntry(queryClient: QueryClient, entry: OutboxEntry): Promise<void> {
  const { id, threadId, text, lang, listingId } = entry;
  const content = listingId ? { listingId } : { text };
  try {
    const message = await sendMessage({ clientMessageId: id, threadId, lang, ...content });
    await cacheMessage(queryClient, message);
    removeOutboxEntry(id);
  } catch (error) {
    const { code, parameters } =
      error instanceof ApiError ? error : new ApiError({ code: 'internal_error' });
    failOutboxEntry(entry, { code, parameters });
  }
}

/** Sends the outbox one entry at a time, which keeps its order. `resentId` names a failed entry. */
export async function flushOutbox(queryClient: QueryClient, resentId?: string): Promise<void> {
  requeueOutboxEntries(resentId);
  if (isFlushing) return;

  isFlushing = true;
  for (let entry = findQueuedEntry(); entry; entry = findQueuedEntry()) {
    await sendEntry(queryClient, entry);
  }
  isFlushing = false;
}

export function useOutboxEntries(threadId: string): OutboxEntry[] {
  return useOutboxStore(
    useShallow((state) => state.entries.filter((entry) => entry.threadId === threadId)),
  );
}

export function useOutboxActions() {
  const queryClient = useQueryClient();

  return useMemo(
    () => ({
      queueMessage(threadId: string, content: MessageContent) {
        const createdAt = new Date().toISOString();
        addOutboxEntry({
          id: createUuid(),
          threadId,
          lang: getCurrentLanguage(),
          createdAt,
          ...content,
        });
        void flushOutbox(queryClient);
      },
      resendMessage: (id: string) => void flushOutbox(queryClient, id),
    }),
    [queryClient],
  );
}
