import * as Location from 'expo-location';

import type { Coordinates } from '@/api/generated';

const POSITION_TIMEOUT_MS = 15_000;

/** Asks for permission if needed. Returns null when it is denied or the device has no position in time. */
export async function requestDeviceLocation(): Promise<Coordinates | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;

  try {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) return null;

    const position = await Promise.race([
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }),
      new Promise<null>((resolve) => {
        timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
      }),
    ]);
    return position && { lat: position.coords.latitude, lng: position.coords.longitude };
  } catch {
    // The module rejects when location services are off, which callers treat like a denial.
    return null;
  } finally {
    clearTimeout(timer);
  }
}
