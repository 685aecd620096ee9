import type { TFunction } from 'i18next';

/** The server stops counting here. */
const MAX_TOTAL_COUNT = 1000;

export function formatListingCount(t: TFunction<'search'>, count: number): string {
  return count >= MAX_TOTAL_COUNT
    ? t('cappedRoomCount', { maximum: MAX_TOTAL_COUNT })
    : t('roomCount', { count });
}
