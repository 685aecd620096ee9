import { useState } from 'react';

import type { MapCamera } from '@/adapters/map';
import type { Coordinates } from '@/api/generated';
import { getMeterOffset, offsetCoordinates, type Bounds } from '@/utils/geometry';

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };

/** Converts between coordinates and pixels from the map's top left corner. */
export function createProjection({ center, spanMeters }: MapCamera, { width, height }: Size) {
  const pixelsPerMeter = Math.min(width, height) / spanMeters;

  function toPoint(coordinates: Coordinates): Point {
    const { east, north } = getMeterOffset(center, coordinates);
    return { x: width / 2 + east * pixelsPerMeter, y: height / 2 - north * pixelsPerMeter };
  }

  function toCoordinates({ x, y }: Point): Coordinates {
    return offsetCoordinates(center, {
      east: (x - width / 2) / pixelsPerMeter,
      north: (height / 2 - y) / pixelsPerMeter,
    });
  }

  function getBounds(): Bounds {
    const southWest = toCoordinates({ x: 0, y: height });
    const northEast = toCoordinates({ x: width, y: 0 });
    return { south: southWest.lat, west: southWest.lng, north: northEast.lat, east: northEast.lng };
  }

  return { pixelsPerMeter, toPoint, toCoordinates, getBounds };
}

/** Holds the camera that the user has moved, until the values of `camera` change. */
export function useMovableCamera(camera: MapCamera) {
  const cameraKey = `${camera.center.lat},${camera.center.lng},${camera.spanMeters},${camera.revision}`;
  const [state, setState] = useState({ cameraKey, camera });
  if (state.cameraKey !== cameraKey) setState({ cameraKey, camera });

  return [
    state.camera,
    (movedCamera: MapCamera) => setState({ cameraKey, camera: movedCamera }),
  ] as const;
}
