import { DateTime } from 'luxon';
import type { WeeklyRange } from '../api/types';
import { SLOT_MINUTES } from '../api/values';
import { instantAt, MINUTES_PER_DAY, weekdayOf, type LocalDate } from '../utils/clubTime';
import { addMinutes, minutesBetween, type Instant, type TimeRange } from '../utils/instant';

/** What the club's clocks show: the day from 1 (Monday) to 7, and minutes after midnight. */
export interface WallTime {
  weekday: number;
  minute: number;
}

export type HalfHour = TimeRange & WallTime;

export function wallTimeAt(instant: Instant, zone: string): WallTime {
  const { weekday, hour, minute } = DateTime.fromMillis(Date.parse(instant), { zone });
  return { weekday, minute: hour * 60 + minute };
}

function cutDay(date: LocalDate, zone: string): HalfHour[] {
  const midnight = instantAt(date, 0, zone);
  const length = minutesBetween(midnight, instantAt(date, MINUTES_PER_DAY, zone));
  const weekday = weekdayOf(date);
  return Array.from({ length: length / SLOT_MINUTES }, (_, index) => {
    const elapsed = index * SLOT_MINUTES;
    const start = addMinutes(midnight, elapsed);
    const minute = length === MINUTES_PER_DAY ? elapsed : wallTimeAt(start, zone).minute;
    return { start, end: addMinutes(start, SLOT_MINUTES), weekday, minute };
  });
}

// Zone arithmetic costs more than all the rest of a grid, and a day never changes.
const MAX_KNOWN_DAYS = 1000;
const knownDays = new Map<string, readonly HalfHour[]>();

/** Every half hour of a calendar day: 48, unless the clocks change. */
export function halfHoursOf(date: LocalDate, zone: string): readonly HalfHour[] {
  const key = `${date} ${zone}`;
  const day = knownDays.get(key) ?? cutDay(date, zone);
  if (knownDays.size >= MAX_KNOWN_DAYS) knownDays.clear();
  knownDays.set(key, day);
  return day;
}

/** Whether all of the half hour lies in the range, which may have begun the evening before. */
export function isWithin({ weekday, minute }: HalfHour, { days, from, to }: WeeklyRange): boolean {
  const fits = (day: number, at: number) =>
    from <= at && at + SLOT_MINUTES <= to && days.includes(day);
  return fits(weekday, minute) || fits(weekday - 1 || 7, minute + MINUTES_PER_DAY);
}

export const isOpen = (halfHour: HalfHour, hours: WeeklyRange[]): boolean =>
  hours.some((range) => isWithin(halfHour, range));
