import fc from 'fast-check';
import { expect, test } from 'vitest';
import { scheduleArbitrary } from '../../../test/support/scheduleArbitrary';
import { BOOKING_TYPES, DURATIONS } from '../../api/values';
import { instantAt } from '../../utils/clubTime';
import { addMinutes, overlaps } from '../../utils/instant';
import { emptyGrid } from '../availability';
import { applySlotChanges, dayStarts, offersAt } from '../grid';
import { bookingWindow } from '../slots';

/** The half hours from `date` through the next day, computed with `Intl` and not with luxon. */
function listReferenceHalfHours({ date, timezone }) {
  const format = new Intl.DateTimeFormat('sv', {
    timeZone: timezone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  // Quarter hours from 24 h before to 48 h after UTC midnight cover every zone's offset.
  return Array.from({ length: 288 }, (_, index) => {
    const start = addMinutes(date, (index - 96) * 15);
    const [localDate, hour, minute] = format.format(new Date(start)).split(/[ :]/);
    const weekdayIndex = (new Date(localDate).getUTCDay() + 6) % 7;
    return {
      start,
      localDate,
      minuteOfWeek: weekdayIndex * 1440 + Number(hour) * 60 + Number(minute),
    };
  }).filter(({ localDate, minuteOfWeek }) => localDate >= date && minuteOfWeek % 30 === 0);
}

const findRange = (ranges, { minuteOfWeek }) =>
  ranges.find(({ days, from, to }) =>
    days.some((day) => (minuteOfWeek - (day - 1) * 1440 - from + 10_080) % 10_080 < to - from),
  );

const listResourceIds = (court, type) => [
  court.id,
  ...court.covers,
  ...(type === 'lesson' ? ['coach'] : []),
];

/** The reference model's price for playing `halfHours` on `court`, or null if it is not bookable. */
function getReferencePrice({ club, claims, window }, type, court, halfHours) {
  const [coach] = club.coaches;
  const { start } = halfHours[0];
  const time = { start, end: addMinutes(start, halfHours.length * 30) };
  const isWithinHours = (hours) => halfHours.every((halfHour) => findRange(hours, halfHour));
  const resourceIds = listResourceIds(court, type);

  if (start < window.earliest || start > window.latest || !isWithinHours(club.hours)) return null;
  if (claims.some((claim) => resourceIds.includes(claim.resourceId) && overlaps(claim, time)))
    return null;
  if (type === 'ballMachine' && !court.hasBallMachine) return null;
  if (type === 'lesson') {
    const canTeach = coach.sports.includes(court.sport) && isWithinHours(coach.hours ?? club.hours);
    return canTeach ? Math.ceil((coach.ratePerHour * halfHours.length) / 2) : null;
  }
  const fee = type === 'ballMachine' ? court.ballMachineFeePerHour : 0;
  const rates = halfHours.map(
    (halfHour) => (findRange(court.peak, halfHour) ?? court).ratePerHour + fee,
  );
  return Math.ceil(rates.reduce((total, rate) => total + rate) / 2);
}

function buildState({ day, hours, courts, coach, maxAdvanceDays, nowOffsetMinutes, bookings }) {
  const club = {
    timezone: day.timezone,
    features: { lessons: true, ballMachine: true },
    policy: { maxAdvanceDays },
    hours,
    courts: courts.map((court) => ({ ...court, id: court.key })),
    coaches: [{ ...coach, id: coach.key }],
  };
  const midnight = instantAt(day.date, 0, day.timezone);
  const claims = bookings.flatMap(({ type, courtKey, offsetMinutes, minutes }) => {
    const court = club.courts.find(({ id }) => id === courtKey);
    const start = addMinutes(midnight, offsetMinutes);
    const claim = { start, end: addMinutes(start, minutes), kind: 'booking' };
    return listResourceIds(court, type).map((resourceId) => ({ ...claim, resourceId }));
  });
  return { club, claims, window: bookingWindow(club, addMinutes(midnight, nowOffsetMinutes)) };
}

test('the grid offers the same slots and prices as an independent reference model', () => {
  const property = fc.property(
    scheduleArbitrary,
    fc.constantFrom(...BOOKING_TYPES),
    (schedule, type) => {
      const { date } = schedule.day;
      const state = buildState(schedule);
      const halfHours = listReferenceHalfHours(schedule.day);
      const dayHalfHours = halfHours.filter(({ localDate }) => localDate === date);
      const coachId = type === 'lesson' ? 'coach' : undefined;
      const changes = state.claims.map((claim) => ({ ...claim, resourceIds: [claim.resourceId] }));
      const grid = applySlotChanges(emptyGrid(state.club, { date, type, coachId }), changes);

      for (const court of state.club.courts) {
        const courtId = court.id;
        const expectedOffers = dayHalfHours.flatMap(({ start }, index) =>
          DURATIONS.flatMap((minutes) => {
            const price = getReferencePrice(
              state,
              type,
              court,
              halfHours.slice(index, index + minutes / 30),
            );
            return price === null ? [] : [{ courtId, start, minutes, price }];
          }),
        );
        const offers = dayStarts(grid).flatMap((start) =>
          offersAt(grid, { courtId, start }, state.window),
        );
        expect(offers).toEqual(expectedOffers);
      }
    },
  );

  fc.assert(property, { seed: 20270314, numRuns: 300 });
});
