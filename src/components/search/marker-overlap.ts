import type { Coordinates } from '@/api/generated';
import { getMeterOffset } from '@/utils/geometry';

/** The size of a rent label in points. */
const LABEL_WIDTH = 60;
const LABEL_HEIGHT = 34;
/** In label sizes. A nearer dot is at least partly under the label. */
const MIN_DOT_DISTANCE = 0.7;

type LocatedListing = { approximateLocation: Coordinates };

export type MarkerGroup<Listing> = {
  /** The first listing positions the marker, which covers the others. */
  listings: [Listing, ...Listing[]];
  variant: 'label' | 'dot';
};

/**
 * Gives each listing a rent label, or a dot if the label would overlap an earlier one. A listing
 * whose dot would lie under a label joins that label's group.
 */
export function groupMarkers<Listing extends LocatedListing>(
  listings: readonly Listing[],
  metersPerPoint: number,
): MarkerGroup<Listing>[] {
  const labels: MarkerGroup<Listing>[] = [];
  const dots: MarkerGroup<Listing>[] = [];
  const unlabelledListings: Listing[] = [];

  /** `maxDistance` is in label sizes, between centres. */
  function findLabelNear(listing: Listing, maxDistance: number) {
    return labels.find(({ listings: [labelledListing] }) => {
      const { east, north } = getMeterOffset(
        labelledListing.approximateLocation,
        listing.approximateLocation,
      );
      return (
        Math.abs(east) < maxDistance * LABEL_WIDTH * metersPerPoint &&
        Math.abs(north) < maxDistance * LABEL_HEIGHT * metersPerPoint
      );
    });
  }

  for (const listing of listings) {
    if (findLabelNear(listing, 1)) unlabelledListings.push(listing);
    else labels.push({ listings: [listing], variant: 'label' });
  }
  for (const listing of unlabelledListings) {
    const coveringLabel = findLabelNear(listing, MIN_DOT_DISTANCE);
    if (coveringLabel) coveringLabel.listings.push(listing);
    else dots.push({ listings: [listing], variant: 'dot' });
  }
  return [...labels, ...dots];
}
