export const LANGUAGES = ['en', 'zh', 'hi', 'ne', 'es', 'vi', 'ko', 'pt', 'th', 'id'] as const;

export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'en';

/** Each name is in its own language, so that a reader finds it whatever the current language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  zh: '简体中文',
  hi: 'हिन्दी',
  ne: 'नेपाली',
  es: 'Español',
  vi: 'Tiếng Việt',
  ko: '한국어',
  pt: 'Português',
  th: 'ไทย',
  id: 'Bahasa Indonesia',
};

export function isLanguage(value: unknown): value is Language {
  return LANGUAGES.some((language) => language === value);
}
