import type { TFunction } from 'i18next';

import type { MapPriceMarker } from '@/adapters/map';
import type { ListingSummary } from '@/api/generated';
import { formatMoney } from '@/utils/money';

import { formatListingCount } from './format-listing-count';
import type { MarkerGroup } from './marker-overlap';

/** Shows the selected listing if it is in the group, and otherwise the first. */
export function createPriceMarker(
  t: TFunction<'search'>,
  { listings, variant }: MarkerGroup<ListingSummary>,
  selectedId: string | null,
): MapPriceMarker {
  const [firstListing] = listings;
  const selectedIndex = listings.findIndex(({ id }) => id === selectedId);
  const isSelected = selectedIndex >= 0;
  const { rentWeekly, suburb } = listings[selectedIndex] ?? firstListing;
  const marker: MapPriceMarker = {
    id: firstListing.id,
    coordinates: firstListing.approximateLocation,
    label: formatMoney(rentWeekly),
    accessibilityLabel: `${formatMoney(rentWeekly)}, ${suburb}`,
    variant: isSelected ? 'selected' : variant,
  };
  if (listings.length === 1) return marker;

  return {
    ...marker,
    badge: isSelected ? `${selectedIndex + 1}/${listings.length}` : String(listings.length),
    accessibilityLabel: `${marker.accessibilityLabel}, ${formatListingCount(t, listings.length)}`,
  };
}

/** Returns the listing that a press on a marker selects: each press advances through its group. */
export function getNextListingId(
  groups: readonly MarkerGroup<ListingSummary>[],
  markerId: string,
  selectedId: string | null,
): string {
  const listings = groups.find((group) => group.listings[0].id === markerId)?.listings ?? [];
  const selectedIndex = listings.findIndex(({ id }) => id === selectedId);
  return listings[selectedIndex + 1]?.id ?? markerId;
}
