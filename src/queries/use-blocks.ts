import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';

import { blockUser, listBlockedUsers, unblockUser } from '@/api/generated';
import { blockKeys } from '@/queries/keys/blocks';

export function useBlockedUsers() {
  return useInfiniteQuery({
    queryKey: blockKeys.list,
    queryFn: async ({ pageParam, signal }) =>
      (await listBlockedUsers({ query: { cursor: pageParam || undefined }, signal })).data,
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: (data) => data.pages.flatMap((page) => page.items),
  });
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
