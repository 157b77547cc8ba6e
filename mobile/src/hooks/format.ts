import { useLocales } from 'expo-localization';
import { createContext, use, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { i18n, phoneLanguage } from '../i18n';
import { useSession } from '../stores/session';
import { createFormat, type Format } from '../utils/format';
import { useClub } from './clubs';

/** The phone's locale. Its region is kept when the app speaks another language than the phone. */
export function useDeviceLocale(): string {
  const { language } = useTranslation().i18n;
  const [{ languageCode, languageTag, regionCode }] = useLocales();
  if (languageCode === language) return languageTag;
  return regionCode ? `${language}-${regionCode}` : language;
}

/** A context, because `useLocales` queries the platform in each component that calls it. */
export const LocaleContext = createContext('en');

export const useLocale = () => use(LocaleContext);

/** Components share one `Format` per combination of settings, and so its cached strings. */
const formats = new Map<string, Format>();

function getFormat(locale: string, timezone: string, currency: string): Format {
  const key = `${locale} ${timezone} ${currency}`;
  const format = formats.get(key) ?? createFormat({ locale, timezone, currency });
  formats.set(key, format);
  return format;
}

/** Dates and money in the active club's zone and currency. */
export function useFormat(): Format {
  const { timezone, policy } = useClub();
  return getFormat(useLocale(), timezone, policy.currency);
}

/** The app speaks the player's stored language, and the phone's before sign-in. */
export function speakPlayersLanguage() {
  const language = useSession.getState().user?.language ?? phoneLanguage();
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

export function useLanguageSync() {
  useEffect(() => useSession.subscribe(speakPlayersLanguage), []);
}
