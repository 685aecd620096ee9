import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { Inspection, InspectionPage, Listing } from '@/api/generated';
import { inspectionKeys } from '@/queries/keys/inspections';
import { listingKeys } from '@/queries/keys/listings';
import { isActiveInspection } from '@/utils/inspections';

export type InspectionPages = InfiniteData<InspectionPage>;

function mapPageItems(
  data: InspectionPages | undefined,
  mapItems: (items: Inspection[]) => Inspection[],
): InspectionPages | undefined {
  return (
    data && { ...data, pages: data.pages.map((page) => ({ ...page, items: mapItems(page.items) })) }
  );
}

/** Removes a listing's address from memory, and thereby from the device's storage. */
export function removeStoredAddress(queryClient: QueryClient, listingId: string): void {
  queryClient.setQueriesData<InspectionPages>({ queryKey: inspectionKeys.lists }, (data) =>
    mapPageItems(data, (items) =>
      items.map((item) => (item.listing.id === listingId ? { ...item, address: undefined } : item)),
    ),
  );
  queryClient.setQueriesData<Listing>(
    { queryKey: listingKeys.detail(listingId, null).slice(0, -1) },
    (listing) => listing && { ...listing, address: undefined },
  );
}

/** Applies a status change at once, so that the stored list is right even if its refetch fails. */
export function cacheInspection(queryClient: QueryClient, inspection: Inspection): void {
  queryClient.setQueryData<InspectionPages>(inspectionKeys.list('upcoming'), (data) =>
    mapPageItems(data, (items) =>
      items
        .map((item) => (item.id === inspection.id ? inspection : item))
        .filter(isActiveInspection),
    ),
  );
}
