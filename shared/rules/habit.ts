import type { Booking } from '../api/types';
import { minutesBetween } from '../utils/instant';
import { wallTimeAt, type WallTime } from './hours';

export interface Habit extends WallTime, Pick<Booking, 'sport' | 'courtId'> {
  minutes: number;
}

/** The sport and time of week that come up most. `plays` are newest first, and a tie goes to that. */
export function usualPlay(
  plays: Pick<Booking, 'sport' | 'courtId' | 'start' | 'end'>[],
  zone: string,
): Habit | undefined {
  const habits = plays.map(({ sport, courtId, start, end }) => ({
    ...wallTimeAt(start, zone),
    sport,
    courtId,
    minutes: minutesBetween(start, end),
  }));
  const counts = habits.map(
    (one) =>
      habits.filter(
        ({ sport, weekday, minute }) =>
          sport === one.sport && weekday === one.weekday && minute === one.minute,
      ).length,
  );
  return habits[counts.indexOf(Math.max(...counts))];
}
