import type { Club, Coach } from '../api/types';
import { addDays, dateAt, type LocalDate } from '../utils/clubTime';
import type { Instant } from '../utils/instant';
import { halfHoursOf, isOpen } from './hours';
import { isWorking } from './slots';

/** Returns the dates from `today` to `policy.maxAdvanceDays` later, inclusive. */
export const listBookableDates = (
  { policy }: Pick<Club, 'policy'>,
  today: LocalDate,
): LocalDate[] =>
  Array.from({ length: policy.maxAdvanceDays + 1 }, (_, days) => addDays(today, days));

/** Returns the first date with opening hours after `now` in which `coach` works, or else today. */
export function findFirstOpenDate(
  club: Pick<Club, 'policy' | 'timezone' | 'hours'>,
  now: Instant,
  coach: Coach | null = null,
): LocalDate {
  const today = dateAt(now, club.timezone);
  const hasOpenHours = (day: LocalDate) =>
    halfHoursOf(day, club.timezone).some(
      (halfHour) =>
        halfHour.start >= now && isOpen(halfHour, club.hours) && isWorking(halfHour, coach),
    );
  return listBookableDates(club, today).find(hasOpenHours) ?? today;
}
