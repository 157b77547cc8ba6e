import { expect, test } from 'vitest';
import { dateAt, instantAt } from '../clubTime';

test.each([
  ['a skipped time after the transition', '2027-03-14', 150, '2027-03-14T07:30:00.000Z'],
  ['a repeated time to its first occurrence', '2027-11-07', 90, '2027-11-07T05:30:00.000Z'],
  ['minute 1440 to the next midnight', '2027-03-14', 1440, '2027-03-15T04:00:00.000Z'],
])('instantAt resolves %s', (_name, date, minute, expected) => {
  expect(instantAt(date, minute, 'America/New_York')).toBe(expected);
});

test.each([
  ['America/Los_Angeles', '2027-06-30'],
  ['Europe/Rome', '2027-07-01'],
])('dateAt 2027-07-01T04:00Z in %s is %s', (zone, expected) => {
  expect(dateAt('2027-07-01T04:00:00.000Z', zone)).toBe(expected);
});
