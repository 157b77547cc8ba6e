import fc from 'fast-check';
import { BOOKING_TYPES, DURATIONS, SLOT_MINUTES } from '@splitstep/shared/api/values';
import { addDays, MINUTES_PER_DAY } from '@splitstep/shared/utils/clubTime';

/** The dates in 2027 on which each zone's UTC offset changes. */
const TRANSITION_DATES: Record<string, string[]> = {
  'America/New_York': ['2027-03-14', '2027-11-07'],
  'Europe/Rome': ['2027-03-28', '2027-10-31'],
  // Transitions at midnight.
  'America/Havana': ['2027-03-14', '2027-11-07'],
  'America/Santiago': ['2027-04-03', '2027-09-05'],
  // A 30-minute transition.
  'Australia/Lord_Howe': ['2027-04-04', '2027-10-03'],
  // Offsets of 45 minutes.
  'Pacific/Chatham': ['2027-04-04', '2027-09-26'],
  'Asia/Kathmandu': [],
};

const transitionDays = Object.entries(TRANSITION_DATES).flatMap(([timezone, dates]) =>
  dates.map((date) => ({ timezone, date })),
);

const clubDay = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...transitionDays) },
  fc.constantFrom(...transitionDays.map((day) => ({ ...day, date: addDays(day.date, -1) }))),
  fc.record({
    timezone: fc.constantFrom(...Object.keys(TRANSITION_DATES)),
    date: fc.nat(364).map((dayCount) => addDays('2027-03-10', dayCount)),
  }),
);

const halfHourMultiple = (min: number, max: number) =>
  fc.integer({ min, max }).map((count) => count * SLOT_MINUTES);

/** `to` exceeds 1440 for a range that runs past midnight. */
const weeklyRange = fc
  .record({
    days: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 4 }),
    from: halfHourMultiple(0, 47),
    length: halfHourMultiple(1, 47),
  })
  .map(({ days, from, length }) => ({ days, from, to: from + length }));

const weeklyHours = fc.array(weeklyRange, { minLength: 1, maxLength: 3 });
const hourlyRate = fc.integer({ min: 0, max: 99_99 });

const courtRates = fc.record({
  ratePerHour: hourlyRate,
  ballMachineFeePerHour: hourlyRate,
  peak: fc
    .tuple(weeklyRange, hourlyRate)
    .map(([range, ratePerHour]) => [{ ...range, ratePerHour }]),
});

const COURTS = [
  { key: 'tennis', sport: 'tennis', hasBallMachine: true, covers: ['pickleball'] },
  { key: 'pickleball', sport: 'pickleball', hasBallMachine: true, covers: [] },
  { key: 'padel', sport: 'padel', hasBallMachine: false, covers: [] },
];

/** `offsetMinutes` is measured from the start of the schedule's `date`. */
const slotRequest = fc.record({
  type: fc.constantFrom(...BOOKING_TYPES),
  courtKey: fc.constantFrom(...COURTS.map(({ key }) => key)),
  offsetMinutes: halfHourMultiple(-2, 50),
  minutes: fc.constantFrom(...DURATIONS),
});

/** A club with random hours and rates, a day to inspect, a clock time and booking attempts. */
export const scheduleArbitrary = fc.noBias(
  fc.record({
    day: clubDay,
    hours: weeklyHours,
    courts: fc.tuple(
      ...COURTS.map((court) =>
        courtRates.map((rates) => ({ ...court, ...rates, name: court.key, capacity: 4 })),
      ),
    ),
    coach: fc
      .record({ ratePerHour: hourlyRate, hours: fc.option(weeklyHours) })
      .map((coach) => ({ ...coach, key: 'coach', name: 'Coach', sports: ['tennis', 'padel'] })),
    maxAdvanceDays: fc.integer({ min: 2, max: 3 }),
    nowOffsetMinutes: fc.integer({ min: -1.5 * MINUTES_PER_DAY, max: MINUTES_PER_DAY / 2 }),
    bookings: fc.array(slotRequest, { minLength: 3, maxLength: 12 }),
  }),
);
