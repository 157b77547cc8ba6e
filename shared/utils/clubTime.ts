import { DateTime } from 'luxon';
import { toInstant, type Instant, type TimeRange } from './instant';

/** A calendar day, `YYYY-MM-DD`. */
export type LocalDate = string;

export const MINUTES_PER_DAY = 1440;
const MS_PER_DAY = 86_400_000;

export const addDays = (date: LocalDate, days: number): LocalDate =>
  toInstant(Date.parse(date) + days * MS_PER_DAY).slice(0, 10);

/** From 1 (Monday) to 7. */
export const weekdayOf = (date: LocalDate): number => new Date(date).getUTCDay() || 7;

export function dateAt(instant: Instant, zone: string): LocalDate {
  const date = DateTime.fromMillis(Date.parse(instant), { zone }).toISODate();
  if (date === null) throw new RangeError(`No date for ${instant} in ${zone}`);
  return date;
}

/**
 * When the zone's clocks show `minute` after midnight on `date`; past 1440 is the next day. A time
 * that comes twice is its first, and one that is skipped falls as far after the jump.
 */
export function instantAt(date: LocalDate, minute: number, zone: string): Instant {
  const readings = DateTime.fromISO(date, { zone: 'utc' })
    .plus({ minutes: minute })
    .setZone(zone, { keepLocalTime: true })
    .getPossibleOffsets();
  return toInstant(Math.min(...readings.map((reading) => reading.toMillis())));
}

/** From the start of `date` in `zone` to the start of the next day. */
export const getDayRange = (date: LocalDate, zone: string): TimeRange => ({
  start: instantAt(date, 0, zone),
  end: instantAt(date, MINUTES_PER_DAY, zone),
});
