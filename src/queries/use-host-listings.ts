import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  confirmHostListingAvailability,
  duplicateHostListing,
  fillHostListing,
  getHostListing,
  listHostListings,
  pauseHostListing,
  publishHostListing,
  removeHostListing,
  type HostListing,
} from '@/api/generated';
import { createCursorQueryOptions } from '@/queries/cursor-pagination';
import { hostListingKeys } from '@/queries/keys/host-listings';
import { listingKeys } from '@/queries/keys/listings';
import { LISTING_WRITE_SCOPE } from '@/queries/use-listing-draft';
import {
  createListingDraft,
  deleteListingDraft,
  getListingDraft,
  setListingDraft,
} from '@/stores/listing-draft-store';

const CHECK_POLL_INTERVAL_MS = 2000;

const STATUS_REQUESTS = {
  pause: pauseHostListing,
  resume: publishHostListing,
  fill: fillHostListing,
  confirmAvailability: confirmHostListingAvailability,
};

type ListingStatusChange = keyof typeof STATUS_REQUESTS;

function isAwaitingChecks(listing: HostListing | undefined): boolean {
  return listing?.status === 'pending' && !listing.isInReview;
}

export function useHostListings() {
  return useInfiniteQuery({
    ...createCursorQueryOptions(hostListingKeys.list, (cursor, signal) =>
      listHostListings({ query: { cursor }, signal }),
    ),
    refetchInterval: ({ state }) =>
      state.data?.pages.some((page) => page.items.some(isAwaitingChecks)) && CHECK_POLL_INTERVAL_MS,
  });
}

/** Polls while the automated checks run. */
export function useHostListing(id: string, { isEnabled = true, isBackground = false } = {}) {
  return useQuery({
    queryKey: hostListingKeys.detail(id),
    queryFn: async ({ signal }) => (await getHostListing({ path: { id }, signal })).data,
    enabled: isEnabled,
    staleTime: 0,
    refetchInterval: ({ state }) => isAwaitingChecks(state.data) && CHECK_POLL_INTERVAL_MS,
    meta: { isBackground },
  });
}

/** Refetches after a failure too, because a status conflict means that the list is outdated. */
function useListingMutation<Variables>(mutationFn: (variables: Variables) => Promise<unknown>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    scope: LISTING_WRITE_SCOPE,
    onSettled: () => queryClient.invalidateQueries({ queryKey: listingKeys.all }),
  });
}

export function useChangeListingStatus() {
  return useListingMutation(({ id, change }: { id: string; change: ListingStatusChange }) =>
    STATUS_REQUESTS[change]({ path: { id } }),
  );
}

export function useDuplicateListing() {
  return useListingMutation(async ({ id, newId }: { id: string; newId: string }) => {
    const { data } = await duplicateHostListing({ path: { id }, body: { id: newId } });
    setListingDraft(newId, createListingDraft(data));
  });
}

export function useRemoveListing() {
  return useListingMutation(async (id: string) => {
    const isOnlyOnDevice = getListingDraft(id)?.savedAt === null;
    if (!isOnlyOnDevice) await removeHostListing({ path: { id } });
    deleteListingDraft(id);
  });
}
