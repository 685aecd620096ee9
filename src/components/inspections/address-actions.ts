import { Linking, Platform, Share } from 'react-native';

import type { Inspection, ListingAddress } from '@/api/generated';
import { i18n } from '@/i18n/i18n';
import { showSnackbar } from '@/stores/snackbar-store';
import { formatInstant } from '@/utils/dates';
import { formatLocality, formatTimeZone } from '@/utils/inspections';

function getMapsUrl({ lat, lng, addressLine }: ListingAddress, isAppleMaps: boolean): string {
  return isAppleMaps
    ? `https://maps.apple.com/?ll=${lat},${lng}&q=${encodeURIComponent(addressLine)}`
    : `https://www.google.com/maps/search/?api=1&query=${lat},${lng}`;
}

export function openInMaps(address: ListingAddress): void {
  Linking.openURL(getMapsUrl(address, Platform.OS === 'ios')).catch(() =>
    showSnackbar(i18n.t('inspections:address.mapsFailed')),
  );
}

/** The zone is always named, because the friend can be anywhere. */
export function shareInspection(
  { startsAt, timeZone, host }: Inspection,
  address: ListingAddress,
): void {
  const message = i18n.t('inspections:share.message', {
    time: `${formatInstant(startsAt, 'dateTime', timeZone)} (${formatTimeZone(timeZone)})`,
    address: `${address.addressLine}, ${formatLocality(address)}`,
    name: host.displayName,
    mapUrl: getMapsUrl(address, false),
  });
  Share.share({ message }).catch(() => showSnackbar(i18n.t('inspections:share.failed')));
}
