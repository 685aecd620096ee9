import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { Message, MessagePage } from '@/api/generated';
import { messageKeys, threadKeys } from '@/queries/keys/threads';

/** The pages, and the messages in each, are ordered newest first. */
export type MessageHistory = InfiniteData<MessagePage, number | null>;

export function getNewestSequence(history: MessageHistory | undefined): number {
  return history?.pages[0]?.items[0]?.sequence ?? 0;
}

function insertMessage(history: MessageHistory, message: Message): MessageHistory {
  const isCached = history.pages.some((page) => page.items.some(({ id }) => id === message.id));
  const [newestPage, ...olderPages] = history.pages;
  if (isCached || !newestPage) return history;

  const items = [message, ...newestPage.items].sort(
    (left, right) => right.sequence - left.sequence,
  );
  return { ...history, pages: [{ ...newestPage, items }, ...olderPages] };
}

export function invalidateThreadSummaries(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: threadKeys.lists });
  void queryClient.invalidateQueries({ queryKey: threadKeys.unreadCount });
}

/** Adds a message from the socket to its thread's history, and refetches if any may be missing. */
export async function cacheMessage(queryClient: QueryClient, message: Message): Promise<void> {
  const queryKey = messageKeys.history(message.threadId);
  // A response that was read before the message was stored would overwrite it.
  const wasFetching = queryClient.isFetching({ queryKey }) > 0;
  if (wasFetching) await queryClient.cancelQueries({ queryKey });

  const state = queryClient.getQueryState<MessageHistory>(queryKey);
  const hasGap = message.sequence > getNewestSequence(state?.data) + 1;
  if (state?.data) queryClient.setQueryData(queryKey, insertMessage(state.data, message));
  // setQueryData clears an earlier invalidation.
  if (wasFetching || hasGap || state?.isInvalidated)
    void queryClient.invalidateQueries({ queryKey });
  invalidateThreadSummaries(queryClient);
}

/** Drops the older pages, which a refetch would otherwise request one by one. */
export function trimMessageHistory(queryClient: QueryClient, threadId: string): void {
  queryClient.setQueryData<MessageHistory>(
    messageKeys.history(threadId),
    (history) =>
      history && { pages: history.pages.slice(0, 1), pageParams: history.pageParams.slice(0, 1) },
  );
}
