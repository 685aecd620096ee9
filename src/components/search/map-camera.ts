import type { MapCamera } from '@/adapters/map';
import type { Coordinates, ListingSummary } from '@/api/generated';
import { getDistanceMeters } from '@/utils/geometry';

export const NEIGHBORHOOD_SPAN_METERS = 3500;
const FRAMED_LISTING_COUNT = 5;
/** Twice the radius, plus room for the markers. */
const SPAN_PER_RADIUS = 2.7;
const AUSTRALIA_CAMERA: MapCamera = { center: { lat: -28, lng: 134 }, spanMeters: 4_200_000 };

/** Frames the listings nearest to `origin`, or to the first listing when there is no origin. */
export function getInitialCamera(
  origin: Coordinates | undefined,
  listings: readonly ListingSummary[],
): MapCamera {
  const center = origin ?? listings[0]?.approximateLocation;
  if (!center) return AUSTRALIA_CAMERA;

  const distances = listings
    .map((listing) => getDistanceMeters(center, listing.approximateLocation))
    .sort((first, second) => first - second)
    .slice(0, FRAMED_LISTING_COUNT);
  return {
    center,
    spanMeters: Math.max(NEIGHBORHOOD_SPAN_METERS, (distances.at(-1) ?? 0) * SPAN_PER_RADIUS),
  };
}
