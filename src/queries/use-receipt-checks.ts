import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  createReceiptCheck,
  deleteReceiptCheck,
  getReceiptCheck,
  listReceiptChecks,
  listReceiptListings,
  type ReceiptCheck,
  type ReceiptCheckRequest,
} from '@/api/generated';
import { createCursorQueryOptions } from '@/queries/cursor-pagination';
import { receiptKeys } from '@/queries/keys/bond';

// The socket also announces a result; polling covers the time while it is disconnected.
const POLL_INTERVAL_MS = 2000;

function isPending(check: ReceiptCheck | undefined): boolean {
  return check?.result === 'pending';
}

/** The user's checks, newest first. */
export function useReceiptChecks() {
  return useInfiniteQuery({
    ...createCursorQueryOptions(receiptKeys.list, (cursor, signal) =>
      listReceiptChecks({ query: { cursor }, signal }),
    ),
    refetchInterval: ({ state }) =>
      state.data?.pages[0]?.items.some(isPending) === true && POLL_INTERVAL_MS,
    // The stored rules stay readable offline, so a failure here does not cover them.
    meta: { isBackground: true },
  });
}

export function useReceiptCheck(id: string) {
  return useQuery({
    queryKey: receiptKeys.detail(id),
    queryFn: async ({ signal }) => (await getReceiptCheck({ path: { id }, signal })).data,
    refetchInterval: ({ state }) => isPending(state.data) && POLL_INTERVAL_MS,
  });
}

export function useReceiptListings() {
  return useQuery({
    queryKey: receiptKeys.listings,
    queryFn: async ({ signal }) => (await listReceiptListings({ signal })).data.items,
    // The form picks its default from this list once, so it must not start from an outdated copy.
    gcTime: 0,
  });
}

export function useCreateReceiptCheck() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body: ReceiptCheckRequest) => (await createReceiptCheck({ body })).data,
    onSuccess: (check) => {
      queryClient.setQueryData(receiptKeys.detail(check.id), check);
      void queryClient.invalidateQueries({ queryKey: receiptKeys.list });
    },
  });
}

export function useDeleteReceiptCheck(id: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteReceiptCheck({ path: { id } }),
    onSuccess: () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: receiptKeys.list }),
        queryClient.invalidateQueries({ queryKey: receiptKeys.detail(id), refetchType: 'none' }),
      ]),
  });
}
