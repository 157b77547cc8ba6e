import { addDays, dateAt, instantAt, weekdayOf } from '@splitstep/shared/utils/clubTime';
import type { Instant } from '@splitstep/shared/utils/instant';
import { time } from '../../server/services/clubFile/weekly';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri'];
export const WEEKEND = ['sat', 'sun'];
export const EVERY_DAY = [...WEEKDAYS, ...WEEKEND];

const WEDNESDAY = 3;

export type Calendar = ReturnType<typeof createCalendar>;

/** A `dayOffset` counts days from the date of `now` in `timezone`: -1 is yesterday. */
export function createCalendar(now: Instant, timezone: string) {
  const getDate = (dayOffset: number) => addDays(dateAt(now, timezone), dayOffset);
  return {
    now,
    getDate,
    getWeekday: (dayOffset: number) => EVERY_DAY[weekdayOf(getDate(dayOffset)) - 1],
    /** The Wednesday of the week that is `weekOffset` weeks from the current one. */
    getWednesday: (weekOffset: number) =>
      getDate(weekOffset * 7 + WEDNESDAY - weekdayOf(getDate(0))),
    getInstant: (dayOffset: number, timeOfDay: string) =>
      instantAt(getDate(dayOffset), time.parse(timeOfDay), timezone),
  };
}
