import type { Coordinates } from '@/api/generated';
import { getMeterOffset } from '@/utils/geometry';

/** The size of a rent label in points. */
const LABEL_WIDTH = 60;
const LABEL_HEIGHT = 34;

type LocatedListing = { id: string; approximateLocation: Coordinates };

/** Returns the listings whose rent label would overlap the visible label of an earlier listing. */
export function findOverlappingIds(
  listings: readonly LocatedListing[],
  metersPerPoint: number,
): Set<string> {
  const labelLocations: Coordinates[] = [];
  const overlappingIds = new Set<string>();

  for (const { id, approximateLocation } of listings) {
    const isOverlapping = labelLocations.some((labelLocation) => {
      const { east, north } = getMeterOffset(labelLocation, approximateLocation);
      return (
        Math.abs(east) < LABEL_WIDTH * metersPerPoint &&
        Math.abs(north) < LABEL_HEIGHT * metersPerPoint
      );
    });
    if (isOverlapping) overlappingIds.add(id);
    else labelLocations.push(approximateLocation);
  }
  return overlappingIds;
}
