import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  listSavedListingIds,
  listSavedListings,
  saveListing,
  unsaveListing,
} from '@/api/generated';
import { createCursorQueryOptions } from '@/queries/cursor-pagination';
import { savedKeys } from '@/queries/keys/saved';

/** `campusId` is the commutes' destination. */
export function useSavedListings(campusId: string | null) {
  return useInfiniteQuery({
    ...createCursorQueryOptions(savedKeys.listingsNear(campusId), (cursor, signal) =>
      listSavedListings({ query: { campusId: campusId ?? undefined, cursor }, signal }),
    ),
    // A saved room may have been taken since the last visit.
    staleTime: 0,
  });
}

export function useIsListingSaved(listingId: string): boolean {
  const { data } = useQuery({
    queryKey: savedKeys.listingIds,
    queryFn: async ({ signal }) => (await listSavedListingIds({ signal })).data.items,
    select: (listingIds) => listingIds.includes(listingId),
    meta: { isBackground: true },
  });
  return data ?? false;
}

type SavedChange = { listingId: string; isSaved: boolean };

/**
 * Shows the change at once and reverts it if the request fails. `listingId` is a variable, because
 * a list can recycle the calling row for another listing while the request is pending.
 */
export function useSetListingSaved() {
  const queryClient = useQueryClient();

  function cacheChange({ listingId, isSaved }: SavedChange) {
    queryClient.setQueryData<string[]>(savedKeys.listingIds, (listingIds = []) => {
      const otherIds = listingIds.filter((id) => id !== listingId);
      return isSaved ? [...otherIds, listingId] : otherIds;
    });
  }

  return useMutation({
    // Quick taps reach the server in order.
    scope: { id: 'saved-listings' },
    mutationKey: savedKeys.listingIds,
    mutationFn: ({ listingId, isSaved }: SavedChange) =>
      (isSaved ? saveListing : unsaveListing)({ path: { id: listingId } }),
    async onMutate(change) {
      await queryClient.cancelQueries({ queryKey: savedKeys.listingIds });
      cacheChange(change);
    },
    onError: (_error, change) => cacheChange({ ...change, isSaved: !change.isSaved }),
    onSettled() {
      // An earlier refetch would undo the taps that are still in flight.
      if (queryClient.isMutating({ mutationKey: savedKeys.listingIds }) > 1) return;
      void queryClient.invalidateQueries({ queryKey: savedKeys.listingIds });
      void queryClient.invalidateQueries({ queryKey: savedKeys.listings });
    },
  });
}
