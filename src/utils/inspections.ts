import type { Inspection, ListingAddress } from '@/api/generated';
import { i18n } from '@/i18n/i18n';
import { formatInstant, isDeviceTimeZone } from '@/utils/dates';

type ZonedStart = Pick<Inspection, 'startsAt' | 'timeZone'>;

export function isActiveInspection({ status }: Inspection): boolean {
  return status === 'requested' || status === 'accepted' || status === 'confirmed';
}

export function hasStarted({ startsAt }: { startsAt: string }): boolean {
  return new Date(startsAt).getTime() <= Date.now();
}

/** Returns "Sydney time" for `Australia/Sydney`. */
export function formatTimeZone(timeZone: string): string {
  const city = timeZone.slice(timeZone.indexOf('/') + 1).replaceAll('_', ' ');
  const cityNames: Record<string, string> = i18n.t('inspections:timeZoneCities', {
    returnObjects: true,
  });
  return i18n.t('inspections:timeZone', { city: cityNames[city] ?? city });
}

/** Returns undefined when the device's clock shows the same time. */
export function getTimeZoneLabel({ startsAt, timeZone }: ZonedStart): string | undefined {
  return isDeviceTimeZone(timeZone, startsAt) ? undefined : formatTimeZone(timeZone);
}

/** Formats the start in the listing's zone, which it names when the device's differs. */
export function formatStart(start: ZonedStart, style: 'dateTime' | 'time' = 'dateTime'): string {
  const time = formatInstant(start.startsAt, style, start.timeZone);
  const zoneLabel = getTimeZoneLabel(start);
  return zoneLabel ? `${time} (${zoneLabel})` : time;
}

export function formatLocality({ suburb, state, postcode }: ListingAddress): string {
  return `${suburb} ${state} ${postcode}`;
}
