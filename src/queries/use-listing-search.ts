import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { searchListings, type ListingPage, type ListingSummary } from '@/api/generated';
import type { SearchParameters } from '@/utils/search-filters';

import { listingKeys } from './keys/listings';

const MAP_MARKER_LIMIT = 50;

async function fetchListingPage(
  query: SearchParameters,
  signal: AbortSignal,
): Promise<ListingPage> {
  return (await searchListings({ query, signal })).data;
}

/** A listing whose rent or commute changes between two pages can be on both. */
function mergePages({ pages }: { pages: ListingPage[] }) {
  const listingsById = new Map<string, ListingSummary>(
    pages.flatMap((page) => page.items).map((listing) => [listing.id, listing]),
  );
  return { listings: [...listingsById.values()], totalCount: pages[0]?.totalCount ?? 0 };
}

export function useListingSearch(parameters: SearchParameters) {
  return useInfiniteQuery({
    queryKey: listingKeys.search(parameters),
    queryFn: ({ pageParam, signal }) =>
      fetchListingPage({ ...parameters, cursor: pageParam }, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
    select: mergePages,
  });
}

export function useListingCount(parameters: SearchParameters) {
  const query = { ...parameters, limit: 1 };

  return useQuery({
    queryKey: listingKeys.searchPage(query),
    queryFn: ({ signal }) => fetchListingPage(query, signal),
    select: (page) => page.totalCount,
    placeholderData: keepPreviousData,
    meta: { isBackground: true },
  });
}

export function useMapListings(parameters: SearchParameters) {
  const query = { ...parameters, limit: MAP_MARKER_LIMIT };

  return useQuery({
    queryKey: listingKeys.searchPage(query),
    queryFn: ({ signal }) => fetchListingPage(query, signal),
    placeholderData: keepPreviousData,
  });
}
