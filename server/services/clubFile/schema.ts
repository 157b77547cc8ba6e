import { z } from 'zod';
import { amount, bookingType, line, localDate, sport } from '@splitstep/shared/api/schemas/common';
import { MINUTES_PER_DAY } from '@splitstep/shared/utils/clubTime';
import { currencyDecimals } from '@splitstep/shared/utils/money';

const DAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;

const key = line(64).min(1);
const name = line(80).min(1);
const count = z.int().min(1);
const orNull = <Schema extends z.ZodType>(schema: Schema) => schema.nullable().default(null);
const list = <Item extends z.ZodType>(item: Item) => z.array(item).default([]);

const time = z
  .string()
  .regex(/^\d\d:\d\d$/)
  .transform((text) => Number(text.slice(0, 2)) * 60 + Number(text.slice(3)));
const weekly = z.object({
  days: z.array(z.enum(DAYS).transform((day) => DAYS.indexOf(day) + 1)),
  from: time,
  to: time,
});
const pastMidnight = <Range extends { from: number; to: number }>(range: Range): Range =>
  range.to > range.from ? range : { ...range, to: range.to + MINUTES_PER_DAY };

export function clubFileSchema(currency: string) {
  const money = z
    .number()
    .transform((major) => Math.round(major * 10 ** currencyDecimals(currency)))
    .pipe(amount);
  const feature = z.boolean().default(false);
  return z.object({
    slug: key,
    name,
    timezone: z.string(),
    joinCode: key.toUpperCase(),
    listed: z.boolean().default(true),
    contact: z
      .object({ address: line(200), phone: line(40), email: line(254) })
      .partial()
      .default({}),
    features: z
      .object({ lessons: feature, ballMachine: feature, shop: feature, programs: feature })
      .prefault({}),
    policy: z.object({
      currency: z.string(),
      cancelHours: z.int(),
      refundPercentLate: z.int(),
      rescheduleHours: z.int(),
      maxAdvanceDays: z.int(),
      maxUpcomingBookings: count.optional(),
    }),
    hours: list(weekly.transform(pastMidnight)),
    courts: list(
      z.object({
        key,
        name,
        sport,
        capacity: count,
        note: orNull(line(80)),
        ratePerHour: money,
        peak: list(weekly.extend({ ratePerHour: money }).transform(pastMidnight)),
        hasBallMachine: z.boolean().default(false),
        ballMachineFeePerHour: money.default(0),
        covers: list(key),
      }),
    ),
    coaches: list(
      z.object({
        key,
        name,
        photoUrl: orNull(z.url()),
        sports: z.array(sport),
        ratePerHour: money,
        hours: orNull(z.array(weekly.transform(pastMidnight))),
      }),
    ),
    plans: list(
      z.object({
        key,
        name,
        price: money,
        period: z.enum(['month', 'year']),
        perks: line(300).default(''),
        includes: list(bookingType),
      }),
    ),
    packs: list(
      z.object({
        key,
        name,
        sessions: count,
        appliesTo: bookingType,
        price: money,
        validDays: count,
      }),
    ),
    programs: list(
      z.object({
        key,
        kind: z.enum(['program', 'clinic', 'league']),
        title: name,
        sport: orNull(sport),
        description: z.string().default(''),
        capacity: count,
        price: money,
        start: localDate,
        end: localDate,
        sessions: z.array(
          weekly.extend({ courts: list(key), coach: orNull(key) }).transform(pastMidnight),
        ),
      }),
    ),
    products: list(
      z.object({
        key,
        name,
        category: name,
        price: money,
        imageUrl: orNull(z.url()),
        variants: z.array(z.object({ sku: key, label: name, stock: z.int().min(0) })),
      }),
    ),
  });
}

export type ClubFile = z.output<ReturnType<typeof clubFileSchema>>;
