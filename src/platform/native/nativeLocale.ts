import { getLocales } from 'expo-localization';

import type { Locale } from '../systemServices';

export const nativeLocale: Locale = {
  getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
};
