import { sql } from 'kysely';
import type { Reply, Suggestion } from '@splitstep/shared/api/types';
import { dayStarts, offerOnAnyCourt, slotPrice } from '@splitstep/shared/rules/grid';
import { usualPlay, type Habit } from '@splitstep/shared/rules/habit';
import { halfHoursOf } from '@splitstep/shared/rules/hours';
import { bookingWindow, type BookingWindow } from '@splitstep/shared/rules/slots';
import { addDays, dateAt, weekdayOf, type LocalDate } from '@splitstep/shared/utils/clubTime';
import {
  addMinutes,
  overlaps,
  type Instant,
  type TimeRange,
} from '@splitstep/shared/utils/instant';
import { compileQuery, type PlayerScope } from '../../database/compileQuery';
import type { PlayerContext } from '../core/context';
import { getAvailability } from './availability';

const RECENT_BOOKINGS = 12;
const DEFAULT_MINUTES = 60;
const WEEK = 7;

interface Search {
  today: LocalDate;
  window: BookingWindow;
  /** The player's own bookings, which no suggestion may overlap. */
  booked: TimeRange[];
}

function isWorthOffering({ window, booked }: Search, start: Instant, minutes: number): boolean {
  if (start < window.earliest || start > window.latest) return false;
  const time = { start, end: addMinutes(start, minutes) };
  return !booked.some((booking) => overlaps(booking, time));
}

/** This week's, or else next week's; on another court if the usual one is taken. */
async function findUsual(ctx: PlayerContext, search: Search, habit: Habit): Promise<Suggestion[]> {
  const { sport, minutes } = habit;
  const { today, window } = search;
  const daysAhead = (habit.weekday - weekdayOf(today) + WEEK) % WEEK;
  for (const date of [addDays(today, daysAhead), addDays(today, daysAhead + WEEK)]) {
    const halfHours = halfHoursOf(date, ctx.club.timezone);
    const start = halfHours.find(({ minute }) => minute === habit.minute)?.start;
    if (!start || !isWorthOffering(search, start, minutes)) continue;
    const grid = await getAvailability(ctx, { date, sport, type: 'court' });
    const open = grid.courts.filter(
      ({ id }) => slotPrice(grid, { courtId: id, start, minutes }, window) !== null,
    );
    const court = open.find(({ id }) => id === habit.courtId) ?? open[0];
    if (!court) continue;
    return [{ reason: 'usual', sport, courtId: court.id, courtName: court.name, start, minutes }];
  }
  return [];
}

async function findSoonest(
  ctx: PlayerContext,
  search: Search,
  { sport, minutes }: Pick<Habit, 'sport' | 'minutes'>,
): Promise<Suggestion[]> {
  for (let day = 0; day <= Math.min(WEEK, ctx.club.policy.maxAdvanceDays); day += 1) {
    const date = addDays(search.today, day);
    const grid = await getAvailability(ctx, { date, sport, type: 'court' });
    for (const start of dayStarts(grid)) {
      if (!isWorthOffering(search, start, minutes)) continue;
      const offer = offerOnAnyCourt(grid, { start, minutes }, search.window);
      const court = grid.courts.find(({ id }) => id === offer?.courtId);
      if (!court) continue;
      return [
        { reason: 'soonest', sport, courtId: court.id, courtName: court.name, start, minutes },
      ];
    }
  }
  return [];
}

const queryRecentBookings = compileQuery(({ db, club, userId }: PlayerScope) =>
  db
    .selectFrom('bookings')
    .innerJoin('courts', 'courts.id', 'courtId')
    .select(['type', 'sport', 'courtId', 'startsAt as start', 'endsAt as end'])
    .where('ownerId', '=', userId)
    .where('bookings.clubId', '=', club.id)
    .where('status', '=', sql.lit('confirmed'))
    .orderBy('endsAt', 'desc')
    .limit(sql.lit(RECENT_BOOKINGS)),
);

export async function listSuggestions(ctx: PlayerContext): Promise<Reply<'listSuggestions'>> {
  const { club, now } = ctx;
  const [firstSport] = club.sports;
  if (!firstSport) return { items: [] };

  const booked = await queryRecentBookings(ctx);
  const habit = usualPlay(
    booked.filter(({ type, sport }) => type === 'court' && club.sports.includes(sport)),
    club.timezone,
  );
  const search = { today: dateAt(now, club.timezone), window: bookingWindow(club, now), booked };
  const [usual, soonest] = await Promise.all([
    habit ? findUsual(ctx, search, habit) : [],
    findSoonest(ctx, search, habit ?? { sport: firstSport, minutes: DEFAULT_MINUTES }),
  ]);
  return { items: [...usual, ...soonest.filter(({ start }) => start !== usual[0]?.start)] };
}
