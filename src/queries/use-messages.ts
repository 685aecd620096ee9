import { focusManager, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';

import { listMessages, markThreadRead, type Message } from '@/api/generated';
import { joinThread } from '@/api/socket';
import { messageKeys, threadKeys } from '@/queries/keys/threads';
import {
  getNewestSequence,
  invalidateThreadSummaries,
  trimMessageHistory,
  type MessageHistory,
} from '@/queries/message-cache';
import { useSocketStore } from '@/stores/socket-store';

const PAGE_SIZE = 40;

function selectOldestFirst(history: MessageHistory): Message[] {
  return history.pages.flatMap((page) => page.items).reverse();
}

/** Returns the loaded messages, oldest first. The next page holds older ones. */
export function useMessages(threadId: string) {
  const queryClient = useQueryClient();
  const isSocketReady = useSocketStore((state) => state.isReady);
  const messagesQuery = useInfiniteQuery({
    queryKey: messageKeys.history(threadId),
    queryFn: async ({ pageParam, signal }) => {
      const query = { before: pageParam ?? undefined, limit: PAGE_SIZE };
      return (await listMessages({ path: { id: threadId }, query, signal })).data;
    },
    initialPageParam: null as number | null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectOldestFirst,
    staleTime: 0,
    meta: { isPersisted: true },
  });
  const canJoin = isSocketReady && messagesQuery.data !== undefined;

  useEffect(() => {
    if (!canJoin) return;
    const queryKey = messageKeys.history(threadId);
    void joinThread(threadId).then((ack) => {
      if (ack?.error) void queryClient.invalidateQueries({ queryKey: threadKeys.detail(threadId) });
      if ((ack?.lastSequence ?? 0) > getNewestSequence(queryClient.getQueryData(queryKey))) {
        void queryClient.invalidateQueries({ queryKey });
      }
    });
  }, [canJoin, queryClient, threadId]);

  useEffect(() => () => trimMessageHistory(queryClient, threadId), [queryClient, threadId]);

  return messagesQuery;
}

/** Marks the thread as read up to `sequence` while its screen is visible. */
export function useReadMark(threadId: string, sequence: number | undefined): void {
  const queryClient = useQueryClient();
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  // A change of connection repeats a request that failed offline.
  const isSocketReady = useSocketStore((state) => state.isReady);

  useEffect(() => {
    if (!sequence || !isScreenFocused || !isAppActive) return;
    void markThreadRead({
      path: { id: threadId },
      body: { sequence },
      isBackground: true,
      throwOnError: false,
    }).then(({ error }) => !error && invalidateThreadSummaries(queryClient));
  }, [isAppActive, isScreenFocused, isSocketReady, queryClient, sequence, threadId]);
}
