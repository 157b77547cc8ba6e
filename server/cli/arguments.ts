// Arguments are parsed with the club file's schemas, so both accept the same formats.
import type { z } from 'zod';
import { addDays, dateAt, type LocalDate } from '@splitstep/shared/utils/clubTime';
import { date } from '../services/clubFile/values';
import type { ClubContext } from '../services/core/context';
import { CommandError } from './errors';

export const SLUG_HELP = "the club's slug";
export const EMAIL_HELP = "the player's e-mail address";
export const DATE_HELP = 'today, tomorrow or a date such as 2027-02-03';

export function parseArgument<Value>(name: string, schema: z.ZodType<Value>, text: string): Value {
  const result = schema.safeParse(text);
  if (!result.success) throw new CommandError(`${name} ${result.error.issues[0]?.message}.`);
  return result.data;
}

/** Parses a signed, non-zero number. `magnitudeSchema` parses the text after the sign. */
export function parseDelta(name: string, magnitudeSchema: z.ZodType<number>, text: string): number {
  const magnitude = parseArgument(name, magnitudeSchema, text.replace(/^[+-]/, ''));
  if (magnitude === 0) throw new CommandError(`${name} must not be 0.`);
  return text.startsWith('-') ? -magnitude : magnitude;
}

/** `today` and `tomorrow` are relative to the club's time zone. */
export function parseDate({ club, now }: ClubContext, name: string, text: string): LocalDate {
  const today = dateAt(now, club.timezone);
  if (text.toLowerCase() === 'today') return today;
  if (text.toLowerCase() === 'tomorrow') return addDays(today, 1);
  return parseArgument(name, date, text);
}
