import type { Availability, Sport } from '../api/types';
import { DURATIONS, SLOT_MINUTES } from '../api/values';
import { addDays, type LocalDate } from '../utils/clubTime';
import { addMinutes, type TimeRange } from '../utils/instant';
import { FREE } from './grid';
import { halfHoursOf, isOpen } from './hours';
import { rateAt } from './price';
import { isWorking, judgeKind, resourcesOf, type PlayKind, type Venue } from './slots';

export interface GridQuery extends PlayKind {
  date: LocalDate;
  sport?: Sport;
}

const MAX_RUN_ON = Math.max(...DURATIONS) / SLOT_MINUTES - 1;

/** A day's grid with nothing taken yet. */
export function emptyGrid(club: Venue, query: GridQuery): Availability {
  const { date, sport, type } = query;
  const coach = judgeKind(club, query);
  const courts = club.courts.filter(
    (court) =>
      !court.retired &&
      (!sport || court.sport === sport) &&
      (!coach || coach.sports.includes(court.sport)) &&
      (type !== 'ballMachine' || court.hasBallMachine),
  );

  const playable = (day: LocalDate, count?: number) =>
    halfHoursOf(day, club.timezone)
      .slice(0, count)
      .filter((half) => isOpen(half, club.hours) && isWorking(half, coach));
  const halfHours = playable(date);
  const slotCount = halfHours.length;
  for (const half of playable(addDays(date, 1), MAX_RUN_ON)) {
    if (half.start === halfHours.at(-1)?.end) halfHours.push(half);
  }

  const allFree = FREE.repeat(halfHours.length);
  const resourceIds = courts.flatMap((court) => resourcesOf(court, coach?.id));
  return {
    date,
    starts: halfHours.map((half) => half.start),
    slotCount,
    courts: courts.map((court) => {
      const { id, name, note, capacity, covers } = court;
      const play = { type, court, coach };
      return { id, name, note, capacity, covers, rates: halfHours.map((at) => rateAt(at, play)) };
    }),
    coachId: coach?.id ?? null,
    taken: Object.fromEntries(resourceIds.map((id) => [id, allFree])),
  };
}

/** The time that the grid covers. Null on a day with no play. */
export function getGridRange({ starts }: Availability): TimeRange | null {
  const [start, lastStart] = [starts[0], starts.at(-1)];
  return start && lastStart ? { start, end: addMinutes(lastStart, SLOT_MINUTES) } : null;
}
