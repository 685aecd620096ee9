import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';

import { blockUser, listBlockedUsers, unblockUser } from '@/api/generated';
import { createCursorQueryOptions } from '@/queries/cursor-pagination';
import { blockKeys } from '@/queries/keys/blocks';

export function useBlockedUsers() {
  return useInfiniteQuery(
    createCursorQueryOptions(blockKeys.list, (cursor, signal) =>
      listBlockedUsers({ query: { cursor }, signal }),
    ),
  );
}

export function useSetUserBlocked() {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: ({ userId, isBlocked }: { userId: string; isBlocked: boolean }) =>
      (isBlocked ? blockUser : unblockUser)({ path: { id: userId } }),
    // A block changes listings, profiles, inspections, threads and messages.
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}
