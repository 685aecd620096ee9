// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { DEFAULT_LANGUAGE, isLanguage, LANGUAGES, type Language } from '@/constants/languages';
import { resources } from '@/i18n/resources';
import { formatMoney } from '@/utils/money';

/** Returns the first of the device's preferred languages that the app supports. */
export function getDeviceLanguage(): Language {
  // Before Android 15, `languageCode` is the obsolete `in` for Indonesian; the tag has `id`.
  const languageCodes = getLocales().map((locale) => locale.languageTag.split('-')[0]);
  return languageCodes.find(isLanguage) ?? DEFAULT_LANGUAGE;
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: getDeviceLanguage(),
  fallbackLng: DEFAULT_LANGUAGE,
  supportedLngs: LANGUAGES,
  defaultNS: 'common',
  initAsync: false,
  // React renders strings as text, and users' text must not be read as placeholders.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

i18n.services.formatter?.add('money', (amount) => formatMoney(Number(amount)));

export function getCurrentLanguage(): Language {
  return isLanguage(i18n.language) ? i18n.language : DEFAULT_LANGUAGE;
}
