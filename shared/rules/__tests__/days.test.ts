import { expect, it } from 'vitest';
import { findFirstOpenDate, listBookableDates } from '../days';

const club = {
  timezone: 'America/New_York',
  policy: { maxAdvanceDays: 3 },
  hours: [{ days: [1, 2, 3, 4, 5], from: 7 * 60, to: 22 * 60 }],
};
const MONDAY_21_30 = '2027-03-02T02:30:00.000Z';
const MONDAY_21_31 = '2027-03-02T02:31:00.000Z';

it('lists today and each day up to maxAdvanceDays', () => {
  expect(listBookableDates(club, '2027-02-27')).toEqual([
    '2027-02-27',
    '2027-02-28',
    '2027-03-01',
    '2027-03-02',
  ]);
});

it("returns the club's current date until its last slot starts", () => {
  expect(findFirstOpenDate(club, MONDAY_21_30)).toBe('2027-03-01');
});

it('returns the next date after the last slot has started', () => {
  expect(findFirstOpenDate(club, MONDAY_21_31)).toBe('2027-03-02');
});

it('skips dates on which the coach does not work', () => {
  const coach = { hours: [{ days: [4], from: 9 * 60, to: 12 * 60 }] };
  expect(findFirstOpenDate(club, MONDAY_21_30, coach)).toBe('2027-03-04');
});

it('returns today for a club without opening hours', () => {
  expect(findFirstOpenDate({ ...club, hours: [] }, MONDAY_21_30)).toBe('2027-03-01');
});
