import { createInstance, type TFunction } from 'i18next';

import { CONTENT_LANGUAGES, type ContentLanguage } from '@/content/types';

import { createFormatters } from './createFormatters';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Language = ContentLanguage;

export interface I18n {
  language: Language;
  /** A BCP 47 tag. */
  locale: string;
  t: TFunction;
  format: ReturnType<typeof createFormatters>;
}

const i18next = createInstance();
// With bundled resources and `initAsync: false`, initialization completes synchronously.
void i18next.init({
  resources: { en: { translation: en }, es: { translation: es } },
  lng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

function createI18n(language: Language): I18n {
  const locale = `${language}-US`;
  return { language, locale, t: i18next.getFixedT(locale), format: createFormatters(locale) };
}

const I18N_BY_LANGUAGE = { en: createI18n('en'), es: createI18n('es') };

export function getI18n(language: Language): I18n {
  return I18N_BY_LANGUAGE[language];
}

/** Returns the first supported language of `languageCodes`, or English. */
export function selectLanguage(languageCodes: string[]): Language {
  const isSupported = (code: string): code is Language =>
    CONTENT_LANGUAGES.some((language) => language === code);
  return languageCodes.find(isSupported) ?? 'en';
}
