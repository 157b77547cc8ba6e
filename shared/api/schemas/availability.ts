import { z } from 'zod';
import { amount, bookingType, id, instant, listOf, localDate, nothing, sport } from './common';

export const claimKind = z.enum(['booking', 'program', 'closure']);

/**
 * One calendar day in the club's zone, the same for every member. `shared/rules/grid` reads and
 * patches it.
 */
const availability = z.object({
  date: localDate,
  /**
   * The half hours in which play is possible. The first `slotCount` begin on this day; up to two
   * more, past midnight, only let a late slot run on.
   */
  starts: z.array(instant),
  slotCount: z.int(),
  courts: z.array(
    z.object({
      id,
      name: z.string(),
      note: z.string().nullable(),
      capacity: z.int(),
      covers: z.array(id),
      /** The hourly rate of the asked type of booking, at each start. */
      rates: z.array(amount),
    }),
  ),
  /** On a lesson's grid, the coach who must be free too. */
  coachId: id.nullable(),
  /**
   * By court or coach, a letter for each start: `.` free, `b` booking, `p` program, `c` closure.
   */
  taken: z.record(z.string(), z.string()),
});

export const slotChange = z.object({
  resourceIds: z.array(id),
  start: instant,
  end: instant,
  /** Null when the time has come free. */
  kind: claimKind.nullable(),
});

const suggestion = z.object({
  reason: z.enum(['usual', 'soonest']),
  sport,
  courtId: id,
  courtName: z.string(),
  start: instant,
  minutes: z.int(),
});

export const availabilityEndpoints = {
  getAvailability: {
    input: z.object({
      date: localDate,
      sport: sport.optional(),
      type: bookingType.default('court'),
      coachId: id.optional(),
    }),
    output: availability,
  },
  listSuggestions: { input: nothing, output: listOf(suggestion) },
};

export type ClaimKind = z.infer<typeof claimKind>;
export type Availability = z.infer<typeof availability>;
export type SlotChange = z.infer<typeof slotChange>;
export type Suggestion = z.infer<typeof suggestion>;
