import { IANAZone } from 'luxon';
import { z } from 'zod';
import { email } from '@splitstep/shared/api/schemas/account';
import { localDate } from '@splitstep/shared/api/schemas/common';
import { written } from './fields';

export const currency = written('a currency code such as USD or EUR', (text) =>
  Intl.supportedValuesOf('currency').find((code) => code === text.toUpperCase()),
);

// iOS accepts only the zone names in its own list. That is usually the name that Intl resolves an
// alias to, except for these, where Intl returns an obsolete name.
const IOS_ZONE_NAMES: Record<string, string> = {
  'Africa/Asmera': 'Africa/Asmara',
  'America/Buenos_Aires': 'America/Argentina/Buenos_Aires',
  'America/Catamarca': 'America/Argentina/Catamarca',
  'America/Coral_Harbour': 'America/Atikokan',
  'America/Cordoba': 'America/Argentina/Cordoba',
  'America/Indianapolis': 'America/Indiana/Indianapolis',
  'America/Jujuy': 'America/Argentina/Jujuy',
  'America/Louisville': 'America/Kentucky/Louisville',
  'America/Mendoza': 'America/Argentina/Mendoza',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Atlantic/Faeroe': 'Atlantic/Faroe',
};

// Intl also accepts abbreviations and offsets, which ignore daylight saving time.
export const timezone = written('a zone name such as America/New_York', (text) => {
  if (!/\/|^UTC$/i.test(text) || !IANAZone.isValidZone(text)) return undefined;
  const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: text }).resolvedOptions();
  return IOS_ZONE_NAMES[timeZone] ?? timeZone;
});

export const date = written('a date such as 2027-02-03', (text) => localDate.safeParse(text).data);

export const emailAddress = written('an e-mail address', (text) => email.safeParse(text).data);

const link = z.url({ protocol: /^https?$/, normalize: true }).max(2000);

export const webAddress = written('an http or https address', (text) => link.safeParse(text).data);
