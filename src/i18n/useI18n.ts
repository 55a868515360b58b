import { createContext, use } from 'react';

import { useServices } from '@/platform/useServices';

import { getI18n, type I18n, type Language, selectLanguage } from './getI18n';

export const LanguageContext = createContext<Language | null>(null);

/** Outside `LanguageContext`, as on the error screen, the phone's language applies. */
export function useI18n(): I18n {
  const { locale } = useServices();
  return getI18n(use(LanguageContext) ?? selectLanguage(locale.getLanguageCodes()));
}
