import type { Language } from '@splitstep/shared/api/types';
import { LANGUAGES } from '@splitstep/shared/api/values';
import type { Translation } from '@splitstep/shared/i18n/translation';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';
import * as es from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The first of the phone's languages that the app speaks. */
export const phoneLanguage = (): Language =>
  getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((ours) => ours === languageCode),
  )[0] ?? 'en';

export const i18n = createInstance();

// Where Hermes lacks Intl.PluralRules, i18next uses one/other, which suits both languages.
void i18n.use(initReactI18next).init({
  resources: {
    en: { translation: { ...en } },
    es: { translation: { ...es } satisfies Translation<typeof en> },
  },
  lng: phoneLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});
