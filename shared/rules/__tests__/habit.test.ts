import { expect, test } from 'vitest';
import { addMinutes } from '../../utils/instant';
import { usualPlay } from '../habit';

const ZONE = 'America/New_York';
const buildPlay = (start) => ({
  sport: 'padel',
  courtId: 'court',
  start,
  end: addMinutes(start, 60),
});

const thursdayMorning = buildPlay('2027-03-18T13:00:00.000Z');
const tuesdayEvenings = ['2027-03-16T22:00:00.000Z', '2027-03-09T23:00:00.000Z'].map(buildPlay);

test('usualPlay returns the most frequent wall time across a DST transition', () => {
  expect(usualPlay([thursdayMorning, ...tuesdayEvenings], ZONE)).toMatchObject({
    weekday: 2,
    minute: 18 * 60,
  });
});

test('usualPlay resolves a tie to the most recent play', () => {
  expect(usualPlay([thursdayMorning, tuesdayEvenings[0]], ZONE)).toMatchObject({ weekday: 4 });
});

test('usualPlay returns undefined without history', () => {
  expect(usualPlay([], ZONE)).toBeUndefined();
});
