import type { FormatDistanceToken, Locale } from 'date-fns';
import { hi as hindiLocale } from 'date-fns/locale/hi';

import { normalizeDigits } from '@/utils/digits';

/** date-fns writes Hindi distances in Devanagari digits; every other number in the app is ASCII. */
export const hi: Locale = {
  ...hindiLocale,
  formatDistance: (...parameters) => normalizeDigits(hindiLocale.formatDistance(...parameters)),
};

const NEPALI_MONTHS = [
  'जनवरी',
  'फेब्रुअरी',
  'मार्च',
  'अप्रिल',
  'मे',
  'जुन',
  'जुलाई',
  'अगस्ट',
  'सेप्टेम्बर',
  'अक्टोबर',
  'नोभेम्बर',
  'डिसेम्बर',
] as const;

const NEPALI_WEEKDAYS = ['आइत', 'सोम', 'मङ्गल', 'बुध', 'बिही', 'शुक्र', 'शनि'] as const;

const NEPALI_UNITS: Partial<Record<FormatDistanceToken, string>> = {
  xSeconds: 'सेकेन्ड',
  xMinutes: 'मिनेट',
  xHours: 'घण्टा',
  xDays: 'दिन',
  xMonths: 'महिना',
  xYears: 'वर्ष',
};

/** date-fns has no Nepali locale. This one covers `DATE_PATTERNS` and `formatDistanceStrict`. */
export const ne: Locale = {
  ...hindiLocale,
  code: 'ne',
  localize: {
    ...hindiLocale.localize,
    month: (monthIndex) => NEPALI_MONTHS[monthIndex],
    day: (weekdayIndex) => NEPALI_WEEKDAYS[weekdayIndex],
  },
  formatDistance(token, count, options) {
    const distance = `${count} ${NEPALI_UNITS[token]}`;
    if (!options?.addSuffix) return distance;
    return (options.comparison ?? 0) > 0 ? `${distance} पछि` : `${distance} अघि`;
  },
};
