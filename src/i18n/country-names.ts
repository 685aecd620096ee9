import en from 'cldr-localenames-full/main/en/territories.json';
import es from 'cldr-localenames-full/main/es/territories.json';
import hi from 'cldr-localenames-full/main/hi/territories.json';
import id from 'cldr-localenames-full/main/id/territories.json';
import ko from 'cldr-localenames-full/main/ko/territories.json';
import ne from 'cldr-localenames-full/main/ne/territories.json';
import pt from 'cldr-localenames-full/main/pt/territories.json';
import th from 'cldr-localenames-full/main/th/territories.json';
import vi from 'cldr-localenames-full/main/vi/territories.json';
import zh from 'cldr-localenames-full/main/zh/territories.json';
import type { CountryCode } from 'libphonenumber-js';

import type { Language } from '@/constants/languages';

/** Unicode CLDR's names. Hermes has no Intl.DisplayNames. */
export const COUNTRY_NAMES: Record<Language, Record<CountryCode, string>> = {
  en: en.main.en.localeDisplayNames.territories,
  zh: zh.main.zh.localeDisplayNames.territories,
  hi: hi.main.hi.localeDisplayNames.territories,
  ne: ne.main.ne.localeDisplayNames.territories,
  es: es.main.es.localeDisplayNames.territories,
  vi: vi.main.vi.localeDisplayNames.territories,
  ko: ko.main.ko.localeDisplayNames.territories,
  pt: pt.main.pt.localeDisplayNames.territories,
  th: th.main.th.localeDisplayNames.territories,
  id: id.main.id.localeDisplayNames.territories,
};
