import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BOOKING_TYPES, DURATIONS } from '@splitstep/shared/api/values';
import { slotPrice } from '@splitstep/shared/rules/grid';
import { halfHoursOf } from '@splitstep/shared/rules/hours';
import { bookingWindow } from '@splitstep/shared/rules/slots';
import { addMinutes } from '@splitstep/shared/utils/instant';
import { backendForFile } from '../../../../test/support/backendForFile';
import { createClub } from '../../../../test/support/club';
import { EVERY_DAY } from '../../../../test/support/clubFile';
import { scheduleArbitrary } from '../../../../test/support/scheduleArbitrary';

const backend = await backendForFile();

const SLOT_REFUSALS = [
  'slot_taken',
  'outside_hours',
  'start_in_past',
  'too_far_ahead',
  'coach_unavailable',
  'no_ball_machine',
];

/** One request for each half hour of the longest possible day. */
const probesArbitrary = fc.array(
  fc.record({
    type: fc.constantFrom(...BOOKING_TYPES),
    courtKey: fc.constantFrom('tennis', 'pickleball', 'padel'),
    minutes: fc.constantFrom(...DURATIONS),
  }),
  { minLength: 50, maxLength: 50 },
);

const formatAmount = (minorUnits) => (minorUnits / 100).toFixed(2);
const formatTime = (minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16);
const formatRange = ({ days, from, to }) => ({
  days: days.map((day) => EVERY_DAY[day - 1]),
  from: formatTime(from),
  to: formatTime(to),
});

const buildClubScenario = ({ day, hours, courts, coach, maxAdvanceDays }) => ({
  timezone: day.timezone,
  policy: { maxAdvanceDays },
  hours: hours.map(formatRange),
  courts: courts.map((court) => ({
    ...court,
    ratePerHour: formatAmount(court.ratePerHour),
    ballMachineFeePerHour: formatAmount(court.ballMachineFeePerHour),
    peak: court.peak.map((peak) => ({
      ...formatRange(peak),
      ratePerHour: formatAmount(peak.ratePerHour),
    })),
  })),
  coaches: [
    {
      ...coach,
      ratePerHour: formatAmount(coach.ratePerHour),
      hours: coach.hours?.map(formatRange),
    },
  ],
});

/** Resolves to the hold's checkout, or to null if the server refuses the slot. */
async function tryHold(member, request) {
  try {
    return (await member.call('createBooking', request)).checkout;
  } catch (error) {
    if (SLOT_REFUSALS.includes(error.code)) return null;
    throw error;
  }
}

test('the grid offers exactly the slots that the server accepts, at the price it charges', async () => {
  const counts = { accepted: 0, refused: 0 };

  const property = fc.asyncProperty(
    scheduleArbitrary,
    probesArbitrary,
    async (schedule, probes) => {
      const { date, timezone } = schedule.day;
      const starts = halfHoursOf(date, timezone).map(({ start }) => start);
      backend.clock.set(addMinutes(starts[0], schedule.nowOffsetMinutes));
      const club = await createClub(backend, buildClubScenario(schedule));
      const member = await club.addMember({ credit: 10_000_00 });
      const getCoachId = (type) => (type === 'lesson' ? club.coachId('coach') : undefined);
      const buildRequest = ({ type, courtKey, minutes }, start) => ({
        type,
        coachId: getCoachId(type),
        courtId: club.courtId(courtKey),
        start,
        minutes,
      });

      for (const booking of schedule.bookings) {
        const checkout = await tryHold(
          member,
          buildRequest(booking, addMinutes(starts[0], booking.offsetMinutes)),
        );
        if (checkout) await member.pay(checkout, 'credit');
      }

      const gridsByType = {};
      for (const type of BOOKING_TYPES) {
        gridsByType[type] = await member.call('getAvailability', {
          date,
          type,
          coachId: getCoachId(type),
        });
      }
      const window = bookingWindow(club.context().club, backend.clock.now());

      for (const [index, start] of starts.entries()) {
        const request = buildRequest(probes[index], start);
        const checkout = await tryHold(member, request);
        const offeredPrice = slotPrice(gridsByType[request.type], request, window);
        expect(checkout?.amount ?? null, JSON.stringify(request)).toBe(offeredPrice);
        if (checkout) await member.call('releaseCheckout', { id: checkout.id });
        counts[checkout ? 'accepted' : 'refused'] += 1;
      }
    },
  );

  // Shrinking would create hundreds of clubs, and the assertion names the failing request.
  await fc.assert(property, { seed: 20270314, numRuns: 20, endOnFailure: true });

  expect(Math.min(counts.accepted, counts.refused)).toBeGreaterThan(100);
}, 180_000);
