import type { Commute } from '@/api/generated';
import { i18n } from '@/i18n/i18n';

/** Returns "25 min", "about 25 min" for an estimate, or "Commute unavailable" without `minutes`. */
export function formatCommute(
  minutes: number | null | undefined,
  source: Commute['source'] | null | undefined,
): string {
  if (typeof minutes !== 'number') return i18n.t('commute:unavailable.title');
  return i18n.t(source === 'timetable' ? 'commute:minutes' : 'commute:aboutMinutes', { minutes });
}
