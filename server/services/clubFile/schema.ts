import { z } from 'zod';
import { BOOKING_TYPES, SPORTS } from '@splitstep/shared/api/values';
import { addDays, weekdayOf } from '@splitstep/shared/utils/clubTime';
import {
  distinct,
  flag,
  key,
  list,
  oneOf,
  orNull,
  paragraphs,
  section,
  someOf,
  text,
  unique,
  whole,
  written,
} from './fields';
import { moneyIn } from './money';
import { coveredBy, type Outline } from './outline';
import { currency, date, emailAddress, timezone, webAddress } from './values';
import { neverOverlapping, pastMidnight, weeklySlots, weeklyTimes } from './weekly';

const HOURS_PER_YEAR = 8760;
const MAX_PROGRAM_DAYS = 731;

const name = text(80);
const sport = oneOf(SPORTS);
const bookingType = oneOf(BOOKING_TYPES);
const hours = z.array(section(weeklySlots).transform(pastMidnight));
const offByDefault = flag.default(false);

const details = {
  slug: key
    .normalize('NFKC')
    .regex(/^[\p{L}\p{N}][\p{L}\p{M}\p{N}_-]*$/u, 'must be letters, digits and hyphens'),
  name,
  timezone,
  joinCode: text(64).toUpperCase(),
  listed: flag.default(true),
  contact: section({
    address: text(200).optional(),
    phone: text(40).optional(),
    email: emailAddress.optional(),
  }).prefault({}),
  features: section({
    lessons: offByDefault,
    ballMachine: offByDefault,
    shop: offByDefault,
    programs: offByDefault,
  }).prefault({}),
  policy: section({
    currency,
    cancelHours: whole(0, HOURS_PER_YEAR),
    refundPercentLate: whole(0, 100),
    rescheduleHours: whole(0, HOURS_PER_YEAR),
    maxAdvanceDays: whole(1, 730),
    maxUpcomingBookings: whole(1, 100_000).optional(),
  }),
  hours: hours.default([]),
};

// Without a currency, which is a mistake of its own, no amount can be judged.
const money = ({ policy }: Outline) =>
  policy ? moneyIn(policy.currency) : z.string().transform(() => 0);

const keyOf = (noun: string, things: { key: string }[]) =>
  written(
    `the key of a ${noun} in this file`,
    (wanted) => things.find((thing) => thing.key === wanted.toLowerCase())?.key,
  );

const court = (outline: Outline) =>
  section({
    key: unique(key).superRefine((own, ctx) => {
      if (coveredBy(outline, own).includes(own)) ctx.addIssue(`"${own}" ends up covering itself`);
    }),
    name,
    sport,
    capacity: whole(1, 30),
    note: orNull(text(80)),
    ratePerHour: money(outline),
    peak: list(
      section({ ...weeklySlots, ratePerHour: money(outline) }).transform(pastMidnight),
    ).transform(neverOverlapping),
    hasBallMachine: offByDefault,
    ballMachineFeePerHour: money(outline).default(0),
    covers: list(keyOf('court', outline.courts)),
  }).transform((read) => ({ ...read, covers: coveredBy(outline, read.key) }));

const coach = (outline: Outline) =>
  section({
    key: unique(key),
    name,
    photoUrl: orNull(webAddress),
    sports: someOf(sport).transform(distinct),
    ratePerHour: money(outline),
    hours: orNull(hours),
  });

const plan = (outline: Outline) =>
  section({
    key: unique(key),
    name,
    price: money(outline),
    period: oneOf(['month', 'year']),
    perks: paragraphs(300).default(''),
    includes: list(bookingType).transform(distinct),
  });

const pack = (outline: Outline) =>
  section({
    key: unique(key),
    name,
    sessions: whole(1, 1000),
    appliesTo: bookingType,
    price: money(outline),
    validDays: whole(1, 3660),
  });

const session = (outline: Outline) =>
  section({
    ...weeklyTimes,
    courts: list(keyOf('court', outline.courts)).transform(distinct),
    coach: orNull(keyOf('coach', outline.coaches)),
  }).transform(pastMidnight);

const program = (outline: Outline) =>
  section({
    key: unique(key),
    kind: oneOf(['program', 'clinic', 'league']),
    title: name,
    sport: orNull(sport),
    description: paragraphs(2000).default(''),
    capacity: whole(1, 10_000),
    price: money(outline),
    start: date,
    end: date,
    sessions: someOf(session(outline)),
  }).transform((read, ctx) => {
    const { start, end, sessions } = read;
    const object = (message: string, ...path: PropertyKey[]) =>
      ctx.addIssue({ code: 'custom', path, message });
    const firstDateOn = (day: number) => addDays(start, (day - weekdayOf(start) + 7) % 7);

    if (end < start) object('is before start', 'end');
    if (end > addDays(start, MAX_PROGRAM_DAYS)) object('is more than two years after start', 'end');
    sessions.forEach(({ days }, at) => {
      if (start <= end && days.every((day) => firstDateOn(day) > end))
        object(`has no day between ${start} and ${end}`, 'sessions', at, 'days');
    });
    return read;
  });

const product = (outline: Outline) =>
  section({
    key: unique(key),
    name,
    category: name,
    price: money(outline),
    imageUrl: orNull(webAddress),
    variants: someOf(section({ sku: unique(text(64)), label: name, stock: whole(0, 1_000_000) })),
  });

/** Good for one reading of the file that `outline` came from. */
export const clubFileSchema = (outline: Outline) =>
  section({
    ...details,
    courts: list(court(outline)),
    coaches: list(coach(outline)),
    plans: list(plan(outline)),
    packs: list(pack(outline)),
    programs: list(program(outline)),
    products: list(product(outline)),
  });

export type ClubFile = z.output<ReturnType<typeof clubFileSchema>>;
