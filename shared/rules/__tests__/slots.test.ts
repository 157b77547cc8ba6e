import { describe, expect, test } from 'vitest';
import { parseTime, venue } from '../../../test/support/venue';
import { bookingWindow, judgeSlot } from '../slots';

const NOW = '2027-03-01T09:00:00.000Z';
const request = { type: 'court', courtId: 'tennis', start: parseTime('10:00'), minutes: 60 };
const lesson = { type: 'lesson', coachId: 'coach' };

describe('judgeSlot', () => {
  test.each([
    ['90 minutes, rounded once and half up', { minutes: 90 }, 38_33],
    ['a base and a peak half hour', { start: parseTime('16:30') }, 32_78],
    ['the hour after peak ends', { start: parseTime('19:00') }, 25_55],
    ['a ball machine', { type: 'ballMachine' }, 35_55],
    ['a lesson during peak', { ...lesson, start: parseTime('17:00') }, 70_00],
  ])('prices %s', (_name, overrides, expectedPrice) => {
    expect(judgeSlot(venue, { ...request, ...overrides }, NOW).price).toBe(expectedPrice);
  });

  test('claims the court, the courts that it covers and the coach', () => {
    expect(judgeSlot(venue, { ...request, ...lesson }, NOW).resourceIds).toEqual([
      'tennis',
      'north',
      'south',
      'coach',
    ]);
  });

  test.each([
    ['unknown_court', { courtId: 'retired' }],
    ['unknown_coach', { ...lesson, coachId: 'retired' }],
    ['no_ball_machine', { type: 'ballMachine', courtId: 'north' }],
    ['duration_not_offered', { minutes: 120 }],
    ['start_in_past', { start: '2027-03-01T08:30:00.000Z' }],
    ['too_far_ahead', { start: '2027-03-15T09:30:00.000Z' }],
    ['start_off_grid', { start: '2027-03-03T10:00:01.000Z' }],
    ['outside_hours', { start: parseTime('11:30') }],
    ['coach_unavailable', { ...lesson, start: parseTime('17:30') }],
    ['coach_unavailable', { ...lesson, courtId: 'north' }],
  ])('throws %s for %o', (code, overrides) => {
    expect(() => judgeSlot(venue, { ...request, ...overrides }, NOW)).toThrow(code);
  });

  test('throws feature_off for a disabled booking type', () => {
    const club = { ...venue, features: { lessons: false } };

    expect(() => judgeSlot(club, { ...request, ...lesson }, NOW)).toThrow('feature_off');
  });
});

test('bookingWindow counts calendar days across a DST transition', () => {
  const window = bookingWindow({ ...venue, timezone: 'America/New_York' }, NOW);

  expect(window).toEqual({ earliest: NOW, latest: '2027-03-15T08:00:00.000Z' });
});
