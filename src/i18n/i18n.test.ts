import { getDeviceLanguage } from '@/i18n/i18n';

const { getLocales } = jest.requireMock<{ getLocales: jest.Mock }>('expo-localization');

test('Android’s obsolete code for Indonesian selects Indonesian', () => {
  getLocales.mockReturnValueOnce([{ languageCode: 'in', languageTag: 'id-ID' }]);

  expect(getDeviceLanguage()).toBe('id');
});

test('an unsupported device language yields to the next preferred one', () => {
  getLocales.mockReturnValueOnce([{ languageTag: 'fr-FR' }, { languageTag: 'zh-Hans-CN' }]);

  expect(getDeviceLanguage()).toBe('zh');
});
