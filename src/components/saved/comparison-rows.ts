import type { TFunction } from 'i18next';

import type { Amenity, Listing } from '@/api/generated';
import { formatCommute } from '@/components/commute/commute-label';
import { AMENITY_ICONS } from '@/constants/listing-options';
import { formatCalendarDate } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

export const MAX_COMPARED_COUNT = 3;

type Translate = TFunction<['saved', 'listing']>;

export type ComparisonCell = { value: string | boolean; isBest?: boolean };

type ComparisonRow = { label: string; cells: ComparisonCell[] };

/** Returns null if bills are extra and the host gave no estimate. */
function getWeeklyCost({ rentWeekly, billsIncluded, billsWeeklyEstimate }: Listing): number | null {
  if (billsIncluded) return rentWeekly;
  return billsWeeklyEstimate === null ? null : rentWeekly + billsWeeklyEstimate;
}

function formatWeeklyCost(t: Translate, listing: Listing): string {
  const amount = getWeeklyCost(listing);
  if (amount === null) return t('compare.rentPlusBills', { amount: listing.rentWeekly });
  return listing.billsIncluded ? formatMoney(amount) : t('compare.aboutAmount', { amount });
}

/** Marks the lowest value, but only if every value is known and they differ. */
function markLowest(cells: ComparisonCell[], values: (number | null)[]): ComparisonCell[] {
  const knownValues = values.filter((value) => value !== null);
  if (knownValues.length < values.length || new Set(values).size === 1) return cells;
  const lowestValue = Math.min(...knownValues);
  return cells.map((cell, index) => ({ ...cell, isBest: values[index] === lowestValue }));
}

export function buildComparisonRows(
  t: Translate,
  listings: Listing[],
  campusName: string | undefined,
): ComparisonRow[] {
  function buildRow(
    label: string,
    getValue: (listing: Listing) => ComparisonCell['value'],
    getRank?: (listing: Listing) => number | null,
  ): ComparisonRow {
    const cells = listings.map((listing) => ({ value: getValue(listing) }));
    return { label, cells: getRank ? markLowest(cells, listings.map(getRank)) : cells };
  }

  const commuteRow = buildRow(
    t('compare.commute', { campus: campusName }),
    ({ commute }) => formatCommute(commute?.minutes, commute?.source),
    (listing) => listing.commute?.minutes ?? null,
  );
  const offeredAmenities = (Object.keys(AMENITY_ICONS) as Amenity[]).filter((amenity) =>
    listings.some((listing) => listing.amenities.includes(amenity)),
  );

  return [
    buildRow(t('compare.weeklyCost'), (listing) => formatWeeklyCost(t, listing), getWeeklyCost),
    buildRow(t('listing:rent'), (listing) => formatMoney(listing.rentWeekly)),
    buildRow(
      t('listing:bond'),
      (listing) => formatMoney(listing.bondAmount),
      (listing) => listing.bondAmount,
    ),
    ...(campusName ? [commuteRow] : []),
    buildRow(t('compare.availableFrom'), (listing) => formatCalendarDate(listing.availableFrom)),
    buildRow(t('compare.availableUntil'), ({ availableUntil }) =>
      availableUntil ? formatCalendarDate(availableUntil) : t('compare.noEndDate'),
    ),
    buildRow(t('compare.minimumStay'), ({ minimumStayWeeks }) =>
      minimumStayWeeks ? String(minimumStayWeeks) : t('compare.noMinimum'),
    ),
    buildRow(t('compare.roomType'), (listing) => t(`listing:roomType.${listing.roomType}`)),
    buildRow(t('listing:verifiedListing'), (listing) => listing.verifiedBadge),
    buildRow(t('listing:billsIncluded'), (listing) => listing.billsIncluded),
    buildRow(t('listing:furnished'), (listing) => listing.furnished),
    ...offeredAmenities.map((amenity) =>
      buildRow(t(`listing:amenity.${amenity}`), (listing) => listing.amenities.includes(amenity)),
    ),
  ];
}
