import { DateTime } from 'luxon';
import { refuse } from '../api/errors';
import type { BookingType, Club, Coach, Court, Slot } from '../api/types';
import { DURATIONS } from '../api/values';
import { addDays, dateAt } from '../utils/clubTime';
import { addMinutes, toInstant, type Instant, type TimeRange } from '../utils/instant';
import { halfHoursOf, isOpen, type HalfHour } from './hours';
import { priceOf, rateAt } from './price';

/** All of a club that decides what can be booked. */
export interface Venue extends Pick<Club, 'timezone' | 'features' | 'policy' | 'hours'> {
  courts: (Court & { retired?: boolean })[];
  coaches: (Coach & { retired?: boolean })[];
}

export interface PlayKind {
  type: BookingType;
  coachId?: string | null;
}

/** The starts that can be booked, both ends included. */
export interface BookingWindow {
  earliest: Instant;
  latest: Instant;
}

export interface JudgedSlot extends TimeRange {
  court: Court;
  coach: Coach | null;
  /** Before any membership. */
  price: number;
  /** What must be free, and what a booking of it claims. */
  resourceIds: string[];
}

export function bookingWindow(
  club: Pick<Club, 'timezone' | 'policy'>,
  now: Instant,
): BookingWindow {
  const latest = DateTime.fromMillis(Date.parse(now), { zone: club.timezone }).plus({
    days: club.policy.maxAdvanceDays,
  });
  return { earliest: now, latest: toInstant(latest.toMillis()) };
}

/** Play takes its court, every court lined on it, and its coach. */
export const resourcesOf = (
  court: Pick<Court, 'id' | 'covers'>,
  coachId?: string | null,
): string[] => [court.id, ...court.covers, ...(coachId ? [coachId] : [])];

export const isWorking = (halfHour: HalfHour, coach: Coach | null): boolean =>
  !coach?.hours || isOpen(halfHour, coach.hours);

export const offersType = (features: Venue['features'], type: BookingType): boolean =>
  ({ court: true, lesson: features.lessons, ballMachine: features.ballMachine })[type];

/** Refuses a kind of play that the club does not offer. Returns a lesson's coach. */
export function judgeKind({ features, coaches }: Venue, { type, coachId }: PlayKind): Coach | null {
  if (!offersType(features, type)) refuse('feature_off');
  if (Boolean(coachId) !== (type === 'lesson')) {
    refuse('invalid_input', { field: 'coachId', problem: 'A lesson, and only a lesson, has one' });
  }
  if (!coachId) return null;
  return coaches.find(({ id, retired }) => id === coachId && !retired) ?? refuse('unknown_coach');
}

/** Prices a slot, or refuses it with its reason. Whether it is free is for the claims to say. */
export function judgeSlot(club: Venue, request: Slot & PlayKind, now: Instant): JudgedSlot {
  const { type, courtId, start, minutes } = request;
  const coach = judgeKind(club, request);
  const court =
    club.courts.find(({ id, retired }) => id === courtId && !retired) ?? refuse('unknown_court');
  if (type === 'ballMachine' && !court.hasBallMachine) refuse('no_ball_machine');
  if (!DURATIONS.some((offered) => offered === minutes)) refuse('duration_not_offered');

  const { earliest, latest } = bookingWindow(club, now);
  if (start < earliest) refuse('start_in_past');
  if (start > latest) refuse('too_far_ahead', { count: club.policy.maxAdvanceDays });

  const end = addMinutes(start, minutes);
  const date = dateAt(start, club.timezone);
  const halfHours = [date, addDays(date, 1)].flatMap((day) =>
    halfHoursOf(day, club.timezone).filter((half) => half.start >= start && half.start < end),
  );
  if (halfHours[0]?.start !== start) refuse('start_off_grid');
  if (!halfHours.every((half) => isOpen(half, club.hours))) refuse('outside_hours');
  if (coach && !coach.sports.includes(court.sport)) refuse('coach_unavailable');
  if (!halfHours.every((half) => isWorking(half, coach))) refuse('coach_unavailable');

  const price = priceOf(halfHours.map((half) => rateAt(half, { type, court, coach })));
  return { court, coach, start, end, price, resourceIds: resourcesOf(court, coach?.id) };
}
