import { describe, expect, test } from 'vitest';
import { halfHoursOf, isOpen } from '../hours';

describe('halfHoursOf', () => {
  test.each([
    ['America/New_York', '2027-03-13', 48],
    ['America/New_York', '2027-03-14', 46],
    ['America/New_York', '2027-11-07', 50],
    ['Australia/Lord_Howe', '2027-10-03', 47],
    ['America/Havana', '2027-11-07', 50],
  ])('%s on %s has %i half hours', (zone, date, expectedCount) => {
    expect(halfHoursOf(date, zone)).toHaveLength(expectedCount);
  });

  test('repeats the wall times of a repeated hour', () => {
    const halfHours = halfHoursOf('2027-11-07', 'America/New_York').slice(0, 7);

    expect(halfHours.map(({ minute }) => minute)).toEqual([0, 30, 60, 90, 60, 90, 120]);
  });

  test('starts at 01:00 when midnight is skipped', () => {
    expect(halfHoursOf('2027-03-14', 'America/Havana')[0]).toMatchObject({
      weekday: 7,
      minute: 60,
    });
  });

  test('aligns to local time in a zone with a 45-minute offset', () => {
    expect(halfHoursOf('2027-03-03', 'Asia/Kathmandu')[0].start).toBe('2027-03-02T18:15:00.000Z');
  });
});

describe('isOpen with hours from Sunday 20:00 to Monday 01:30', () => {
  const hours = [{ days: [7], from: 20 * 60, to: 25.5 * 60 }];

  test.each([
    { weekday: 7, hour: 19.5, expected: false },
    { weekday: 7, hour: 20, expected: true },
    { weekday: 1, hour: 1, expected: true },
    { weekday: 1, hour: 1.5, expected: false },
    { weekday: 7, hour: 1, expected: false },
    { weekday: 1, hour: 20, expected: false },
  ])('is $expected on weekday $weekday at hour $hour', ({ weekday, hour, expected }) => {
    expect(isOpen({ weekday, minute: hour * 60 }, hours)).toBe(expected);
  });
});
