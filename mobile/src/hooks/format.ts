import { useLocales } from 'expo-localization';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { i18n, phoneLanguage } from '../i18n';
import { useSession } from '../stores/session';
import { createFormat, type Format } from '../utils/format';
import { useClub } from './clubs';

/** The phone's locale. Its region is kept when the app speaks another language than the phone. */
export function useLocale(): string {
  const { language } = useTranslation().i18n;
  const [{ languageCode, languageTag, regionCode }] = useLocales();
  if (languageCode === language) return languageTag;
  return regionCode ? `${language}-${regionCode}` : language;
}

/** Dates and money in the active club's zone and currency. */
export function useFormat(): Format {
  const locale = useLocale();
  const { timezone, policy } = useClub();
  const { currency } = policy;
  return useMemo(() => createFormat({ locale, timezone, currency }), [locale, timezone, currency]);
}

/** The app speaks the player's stored language, and the phone's before sign-in. */
export function speakPlayersLanguage() {
  const language = useSession.getState().user?.language ?? phoneLanguage();
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

export function useLanguageSync() {
  useEffect(() => useSession.subscribe(speakPlayersLanguage), []);
}
