import type { Locale } from 'date-fns';
import { enAU } from 'date-fns/locale/en-AU';
import { es } from 'date-fns/locale/es';
import { id } from 'date-fns/locale/id';
import { ko } from 'date-fns/locale/ko';
import { ptBR } from 'date-fns/locale/pt-BR';
import { th } from 'date-fns/locale/th';
import { vi } from 'date-fns/locale/vi';
import { zhCN } from 'date-fns/locale/zh-CN';

import type { Language } from '@/constants/languages';
import { hi, ne } from '@/i18n/devanagari-date-locales';

export const DATE_LOCALES: Record<Language, Locale> = {
  en: enAU,
  zh: zhCN,
  hi,
  ne,
  es,
  vi,
  ko,
  pt: ptBR,
  th,
  id,
};

const DAY_FIRST_PATTERNS = {
  date: 'd MMM yyyy',
  dayMonth: 'd MMM',
  weekdayDayMonth: 'EEE d MMM',
  weekday: 'EEE',
  day: 'd',
  month: 'MMM',
  monthYear: 'MMMM yyyy',
  time: 'HH:mm',
  dateTime: 'EEE d MMM, HH:mm',
};

export type DateStyle = keyof typeof DAY_FIRST_PATTERNS;

export const DATE_PATTERNS: Record<Language, Record<DateStyle, string>> = {
  en: { ...DAY_FIRST_PATTERNS, time: 'h:mm aaa', dateTime: 'EEE d MMM, h:mm aaa' },
  zh: {
    ...DAY_FIRST_PATTERNS,
    date: 'yyyy年M月d日',
    dayMonth: 'M月d日',
    weekdayDayMonth: 'M月d日 EEE',
    monthYear: 'yyyy年M月',
    dateTime: 'M月d日 EEE HH:mm',
  },
  hi: DAY_FIRST_PATTERNS,
  ne: DAY_FIRST_PATTERNS,
  es: { ...DAY_FIRST_PATTERNS, monthYear: "MMMM 'de' yyyy" },
  vi: DAY_FIRST_PATTERNS,
  ko: {
    ...DAY_FIRST_PATTERNS,
    date: 'yyyy년 M월 d일',
    dayMonth: 'M월 d일',
    weekdayDayMonth: 'M월 d일 (EEE)',
    monthYear: 'yyyy년 M월',
    time: 'a h:mm',
    dateTime: 'M월 d일 (EEE) a h:mm',
  },
  pt: {
    ...DAY_FIRST_PATTERNS,
    weekday: 'EEEEEE',
    weekdayDayMonth: 'EEEEEE, d MMM',
    monthYear: "MMMM 'de' yyyy",
    dateTime: 'EEEEEE, d MMM, HH:mm',
  },
  th: DAY_FIRST_PATTERNS,
  id: DAY_FIRST_PATTERNS,
};
