import type { Coordinates } from '@/api/generated';

const METERS_PER_LATITUDE_DEGREE = 111_320;

export type Bounds = { south: number; west: number; north: number; east: number };

/** A displacement on the local tangent plane, which is accurate at city scale. */
type MeterOffset = { east: number; north: number };

function getMetersPerLongitudeDegree(latitude: number): number {
  return METERS_PER_LATITUDE_DEGREE * Math.cos((latitude * Math.PI) / 180);
}

export function offsetCoordinates(origin: Coordinates, offset: MeterOffset): Coordinates {
  return {
    lat: origin.lat + offset.north / METERS_PER_LATITUDE_DEGREE,
    lng: origin.lng + offset.east / getMetersPerLongitudeDegree(origin.lat),
  };
}

export function getMeterOffset(origin: Coordinates, target: Coordinates): MeterOffset {
  return {
    east: (target.lng - origin.lng) * getMetersPerLongitudeDegree(origin.lat),
    north: (target.lat - origin.lat) * METERS_PER_LATITUDE_DEGREE,
  };
}

export function getDistanceMeters(origin: Coordinates, target: Coordinates): number {
  const { east, north } = getMeterOffset(origin, target);
  return Math.hypot(east, north);
}

export function getWidthMeters({ south, west, north, east }: Bounds): number {
  return (east - west) * getMetersPerLongitudeDegree((south + north) / 2);
}

/** Returns the square with sides of `spanMeters` around `center`. */
export function getBoundsAround(center: Coordinates, spanMeters: number): Bounds {
  const halfSpan = spanMeters / 2;
  const southWest = offsetCoordinates(center, { east: -halfSpan, north: -halfSpan });
  const northEast = offsetCoordinates(center, { east: halfSpan, north: halfSpan });
  return { south: southWest.lat, west: southWest.lng, north: northEast.lat, east: northEast.lng };
}
