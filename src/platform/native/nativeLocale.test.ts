import { getLocales } from 'expo-localization';

import { nativeLocale } from './nativeLocale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test('lists the known language codes in order of preference', () => {
  getLocales.mockReturnValue([
    { languageCode: 'es' },
    { languageCode: null },
    { languageCode: 'en' },
  ]);

  expect(nativeLocale.getLanguageCodes()).toEqual(['es', 'en']);
});
