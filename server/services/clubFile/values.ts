import { IANAZone } from 'luxon';
import { z } from 'zod';
import { email } from '@splitstep/shared/api/schemas/account';
import { localDate } from '@splitstep/shared/api/schemas/common';
import { written } from './fields';

export const currency = written('a currency code such as USD or EUR', (text) =>
  Intl.supportedValuesOf('currency').find((code) => code === text.toUpperCase()),
);

// An abbreviation or an offset would be accepted by Intl, and then ignore summer time.
export const timezone = written('a zone name such as America/New_York', (text) => {
  if (!/\/|^UTC$/i.test(text) || !IANAZone.isValidZone(text)) return undefined;
  const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: text }).resolvedOptions();
  return timeZone.toLowerCase() === text.toLowerCase() ? timeZone : text;
});

export const date = written('a date such as 2027-02-03', (text) => localDate.safeParse(text).data);

export const emailAddress = written('an e-mail address', (text) => email.safeParse(text).data);

const link = z.url({ protocol: /^https?$/, normalize: true }).max(2000);

export const webAddress = written('an http or https address', (text) => link.safeParse(text).data);
