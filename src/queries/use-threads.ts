import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import {
  getThread,
  getUnreadMessageCount,
  listThreadListings,
  listThreads,
  openListingThread,
  type ListingThreadRequest,
  type Thread,
} from '@/api/generated';
import { getErrorMessage } from '@/i18n/error-message';
import { createCursorQueryOptions } from '@/queries/cursor-pagination';
import { threadKeys, type ThreadFilter } from '@/queries/keys/threads';
import { showSnackbar } from '@/stores/snackbar-store';

export function useThreads(filter: ThreadFilter) {
  return useInfiniteQuery({
    ...createCursorQueryOptions(threadKeys.list(filter), (cursor, signal) =>
      listThreads({ query: { ...filter, cursor }, signal }),
    ),
    meta: { isPersisted: true },
  });
}

export function useThread(threadId: string) {
  return useQuery({
    queryKey: threadKeys.detail(threadId),
    queryFn: async ({ signal }) => (await getThread({ path: { id: threadId }, signal })).data,
    meta: { isPersisted: true },
  });
}

/** Returns the user's own listings that have threads. */
export function useThreadListings() {
  return useQuery({
    queryKey: threadKeys.listings,
    queryFn: async ({ signal }) => (await listThreadListings({ signal })).data.items,
    meta: { isBackground: true },
  });
}

export function useUnreadMessageCount(): number {
  const { data } = useQuery({
    queryKey: threadKeys.unreadCount,
    queryFn: async ({ signal }) => (await getUnreadMessageCount({ signal })).data.count,
    meta: { isBackground: true },
  });
  return data ?? 0;
}

/** Returns a mutation that gets or creates a thread with `requestThread` and navigates to it. */
export function useThreadNavigation<Variables>(
  requestThread: (variables: Variables) => Promise<{ data: Thread }>,
) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (variables: Variables) => (await requestThread(variables)).data,
    onSuccess(thread) {
      queryClient.setQueryData(threadKeys.detail(thread.id), thread);
      void queryClient.invalidateQueries({ queryKey: threadKeys.lists });
      router.push(`/threads/${thread.id}`);
    },
    onError: (error) => showSnackbar(getErrorMessage(error)),
  });
}

export function useOpenThread() {
  return useThreadNavigation((body: ListingThreadRequest) => openListingThread({ body }));
}
