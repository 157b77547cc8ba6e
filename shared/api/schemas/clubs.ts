import { z } from 'zod';
import { MAX_SEARCH_LENGTH } from '../values';
import { amount, id, instant, line, listOf, nothing, searchQuery, sport } from './common';

/** Days run from 1 (Monday) to 7. Times are minutes after midnight; `to` may pass 1440. */
export const weeklyRange = z.object({ days: z.array(z.int()), from: z.int(), to: z.int() });

const features = z.object({
  lessons: z.boolean(),
  ballMachine: z.boolean(),
  shop: z.boolean(),
  programs: z.boolean(),
});

/** The part of a policy that a purchase keeps, whatever the club changes later. */
export const terms = z.object({
  cancelHours: z.int(),
  refundPercentLate: z.int(),
  rescheduleHours: z.int(),
});

const policy = terms.extend({
  currency: z.string(),
  maxAdvanceDays: z.int(),
  maxUpcomingBookings: z.int().optional(),
});

const contact = z.object({ address: z.string(), phone: z.string(), email: z.string() }).partial();

const club = z.object({
  id,
  name: z.string(),
  timezone: z.string(),
  sports: z.array(sport),
  features,
  policy,
  contact,
  hours: z.array(weeklyRange),
  /** False when the server has no card processor: credit is then sold at the desk. */
  acceptsCard: z.boolean(),
});

const clubListing = club
  .pick({ id: true, name: true, sports: true })
  .extend({ address: z.string().nullable() });

const clubMembership = z.object({
  id,
  userId: id,
  clubId: id,
  status: z.enum(['active', 'left']),
  joinedAt: instant,
});

const court = z.object({
  id,
  clubId: id,
  name: z.string(),
  sport,
  capacity: z.int(),
  note: z.string().nullable(),
  hasBallMachine: z.boolean(),
  ratePerHour: amount,
  ballMachineFeePerHour: amount,
  peak: z.array(weeklyRange.extend({ ratePerHour: amount })),
  /** Every court lined on this one, directly or through another. */
  covers: z.array(id),
});

const coach = z.object({
  id,
  clubId: id,
  name: z.string(),
  photoUrl: z.string().nullable(),
  sports: z.array(sport),
  ratePerHour: amount,
  /** Null for a coach who works whenever the club is open. */
  hours: z.array(weeklyRange).nullable(),
});

export const clubEndpoints = {
  listMyClubs: { input: nothing, output: listOf(club) },
  searchClubs: { input: searchQuery, output: listOf(clubListing) },
  joinClub: {
    input: z.object({ joinCode: line(MAX_SEARCH_LENGTH).optional() }),
    output: z.object({ club, membership: clubMembership }),
  },
  leaveClub: { input: nothing, output: nothing },
  listCourts: { input: nothing, output: listOf(court) },
  listCoaches: { input: nothing, output: listOf(coach) },
};

export type WeeklyRange = z.infer<typeof weeklyRange>;
export type Features = z.infer<typeof features>;
export type Terms = z.infer<typeof terms>;
export type Policy = z.infer<typeof policy>;
export type Club = z.infer<typeof club>;
export type ClubListing = z.infer<typeof clubListing>;
export type Court = z.infer<typeof court>;
export type Coach = z.infer<typeof coach>;
