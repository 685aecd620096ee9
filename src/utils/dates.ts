// @date-fns/tz needs only Intl's `longOffset` zone name, which Hermes has on both platforms.
import { tz, tzOffset } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { parseISO } from 'date-fns/parseISO';

import { DATE_LOCALES, DATE_PATTERNS, type DateStyle } from '@/i18n/date-formats';
import { getCurrentLanguage, i18n } from '@/i18n/i18n';

const MINUTE_MS = 60_000;

/** Returns local midnight of a `YYYY-MM-DD` date, so that the day is the same in every zone. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

/** Returns the `YYYY-MM-DD` day on which `instant` falls in `timeZone`, or on the device. */
export function toCalendarDate(instant: Date | string, timeZone?: string): string {
  return format(instant, 'yyyy-MM-dd', { in: timeZone ? tz(timeZone) : undefined });
}

/** Formats an instant in the current language, in `timeZone` or in the device's zone. */
export function formatInstant(instant: Date | string, style: DateStyle, timeZone?: string): string {
  const language = getCurrentLanguage();
  return format(instant, DATE_PATTERNS[language][style], {
    locale: DATE_LOCALES[language],
    in: timeZone ? tz(timeZone) : undefined,
  });
}

/** Formats a `YYYY-MM-DD` date in the current language. */
export function formatCalendarDate(calendarDate: string, style: DateStyle = 'date'): string {
  return formatInstant(parseCalendarDate(calendarDate), style);
}

/** Formats an instant as "5 minutes ago" or "in 2 days". */
export function formatRelativeTime(instant: Date | string, now: Date = new Date()): string {
  if (Math.abs(new Date(instant).getTime() - now.getTime()) < MINUTE_MS) return i18n.t('justNow');
  return formatDistanceStrict(instant, now, {
    addSuffix: true,
    locale: DATE_LOCALES[getCurrentLanguage()],
  });
}

/** Returns true if clocks in `timeZone` and on the device show the same time at `instant`. */
export function isDeviceTimeZone(timeZone: string, instant: Date | string = new Date()): boolean {
  const date = new Date(instant);
  return tzOffset(timeZone, date) + date.getTimezoneOffset() === 0;
}

/** Formats a duration in its largest unit, rounded up: "30 seconds", "5 minutes". */
export function formatDuration(seconds: number): string {
  return formatDistanceStrict(seconds * 1000, 0, {
    roundingMethod: 'ceil',
    locale: DATE_LOCALES[getCurrentLanguage()],
  });
}
