import { queryOptions, useQueries, useQuery } from '@tanstack/react-query';

import { getListing, getListingTranslation, type Listing } from '@/api/generated';

import { listingKeys } from './keys/listings';
import { useCurrentUser } from './use-current-user';

function createListingOptions(id: string, campusId: string | null) {
  return queryOptions({
    queryKey: listingKeys.detail(id, campusId),
    queryFn: async ({ signal }) =>
      (await getListing({ path: { id }, query: { campusId: campusId ?? undefined }, signal })).data,
    // Access to the address changes with an inspection's status, so each visit asks again.
    staleTime: 0,
  });
}

export function useListings(ids: string[], campusId: string | null) {
  return useQueries({ queries: ids.map((id) => createListingOptions(id, campusId)) });
}

/** `campusId` is the commute's destination. */
export function useListing(id: string, campusId: string | null) {
  return useQuery({
    ...createListingOptions(id, campusId),
    placeholderData: (previousListing) =>
      previousListing?.id === id ? previousListing : undefined,
  });
}

export function useListingTranslation(listing: Listing) {
  const user = useCurrentUser();
  const sourceTexts = [
    listing.title,
    listing.description,
    listing.billsNote,
    ...listing.houseRules,
  ];

  return useQuery({
    queryKey: listingKeys.translation(listing.id, user.language, sourceTexts),
    queryFn: async ({ signal }) =>
      (await getListingTranslation({ path: { id: listing.id }, signal })).data,
    enabled: listing.language !== user.language && listing.host.id !== user.id,
    meta: { isBackground: true },
  });
}
