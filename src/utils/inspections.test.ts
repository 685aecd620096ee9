import { i18n } from '@/i18n/i18n';

import { formatTimeZone } from './inspections';

test('a time zone names its city in the current language', async () => {
  await i18n.changeLanguage('zh');

  expect(formatTimeZone('Australia/Broken_Hill')).toBe('布罗肯希尔时间');
});

test('a city without a translation keeps its English name', async () => {
  await i18n.changeLanguage('es');

  expect(formatTimeZone('Australia/Hobart')).toBe('hora de Hobart');
});
