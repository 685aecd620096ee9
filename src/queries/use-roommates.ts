import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  getMember,
  getOwnRoommateProfile,
  listRoommates,
  openRoommateThread,
  saveRoommateProfile,
  type ListRoommatesData,
  type Roommate,
  type RoommateProfileContent,
} from '@/api/generated';
import { createCursorQueryOptions, listPageItems } from '@/queries/cursor-pagination';
import { groupKeys, roommateKeys } from '@/queries/keys/roommates';
import { useThreadNavigation } from '@/queries/use-threads';

/** A profile that is saved between two page requests can appear on both pages. */
function removeDuplicates(roommates: Roommate[]): Roommate[] {
  return [...new Map(roommates.map((roommate) => [roommate.user.id, roommate])).values()];
}

export function useRoommates(query: ListRoommatesData['query']) {
  return useInfiniteQuery({
    ...createCursorQueryOptions(roommateKeys.list(query), (cursor, signal) =>
      listRoommates({ query: { ...query, cursor }, signal }),
    ),
    select: (data) => removeDuplicates(listPageItems(data)),
  });
}

export function useMember(userId: string) {
  return useQuery({
    queryKey: roommateKeys.member(userId),
    queryFn: async ({ signal }) => (await getMember({ path: { id: userId }, signal })).data,
  });
}

/** The data is null for a user without a profile. */
export function useOwnRoommateProfile({ isBackground = false } = {}) {
  return useQuery({
    queryKey: roommateKeys.ownProfile,
    queryFn: async ({ signal }) => (await getOwnRoommateProfile({ signal })).data.profile ?? null,
    meta: { isBackground },
  });
}

export function useSaveRoommateProfile() {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (body: RoommateProfileContent) => (await saveRoommateProfile({ body })).data,
    onSuccess({ profile }) {
      queryClient.setQueryData(roommateKeys.ownProfile, profile);
      void queryClient.invalidateQueries({ queryKey: roommateKeys.all });
      void queryClient.invalidateQueries({ queryKey: groupKeys.all });
    },
  });
}

export function useOpenRoommateThread() {
  return useThreadNavigation((userId: string) => openRoommateThread({ path: { id: userId } }));
}
