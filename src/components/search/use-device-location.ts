import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coordinates } from '@/api/generated';
import { showSnackbar } from '@/stores/snackbar-store';
import { requestDeviceLocation } from '@/utils/device-location';

/** About 100 m, which is all that a search needs to send to the server. */
const COORDINATE_DECIMALS = 3;

function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return {
    lat: Number(lat.toFixed(COORDINATE_DECIMALS)),
    lng: Number(lng.toFixed(COORDINATE_DECIMALS)),
  };
}

/** `locateDevice` tells the user about the fallback when it returns null. */
export function useDeviceLocation(hasCampus: boolean) {
  const { t } = useTranslation('search');
  const [deviceLocation, setDeviceLocation] = useState<Coordinates | null>(null);
  const [isLocating, setIsLocating] = useState(false);

  async function locateDevice(): Promise<Coordinates | null> {
    setIsLocating(true);
    const position = await requestDeviceLocation();
    const location = position && roundCoordinates(position);
    setDeviceLocation(location);
    setIsLocating(false);
    if (!location) showSnackbar(t(hasCampus ? 'location.usingCampus' : 'location.chooseCampus'));
    return location;
  }

  return { deviceLocation, isLocating, locateDevice };
}
