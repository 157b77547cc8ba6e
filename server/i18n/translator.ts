import { createInstance } from 'i18next';
import type { Language } from '@splitstep/shared/api/types';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: { en: { translation: en }, es: { translation: es } },
  initAsync: false,
  // Mail, push and JSON are plain text, where HTML escapes would show.
  interpolation: { escapeValue: false },
});

export const translatorFor = (language: Language) => i18n.getFixedT(language);
