import { describe, expect, test } from 'vitest';
import { parseTime, PLAY_DATE, venue } from '../../../test/support/venue';
import { emptyGrid } from '../availability';
import { applySlotChanges, cellStates, offerOnAnyCourt, offersAt, withoutBooking } from '../grid';

const freeGrid = emptyGrid(venue, { date: PLAY_DATE, type: 'court' });
const [tennisCourt] = freeGrid.courts;
const window = { earliest: parseTime('00:00'), latest: parseTime('23:30') };

const buildChange = (resourceId, from, to, kind = 'booking') => ({
  resourceIds: [resourceId],
  start: parseTime(from),
  end: parseTime(to),
  kind,
});
const buildGrid = (...changes) => applySlotChanges(freeGrid, changes);
const listDurations = (grid, time) =>
  offersAt(grid, { courtId: 'tennis', start: parseTime(time) }, window).map(
    ({ minutes }) => minutes,
  );

test.each([
  [{ type: 'court' }, ['tennis', 'north', 'south']],
  [{ type: 'court', sport: 'pickleball' }, ['north', 'south']],
  [{ type: 'ballMachine' }, ['tennis']],
  [{ type: 'lesson', coachId: 'coach' }, ['tennis']],
])('emptyGrid for %o lists courts %j', (query, expectedIds) => {
  const { courts } = emptyGrid(venue, { date: PLAY_DATE, ...query });

  expect(courts.map(({ id }) => id)).toEqual(expectedIds);
});

describe('cellStates', () => {
  test('treats both ends of the booking window as open', () => {
    const narrowWindow = { earliest: parseTime('08:30'), latest: parseTime('09:00') };

    expect(cellStates(freeGrid, tennisCourt, narrowWindow).slice(0, 4)).toEqual([
      'past',
      'open',
      'open',
      'tooFar',
    ]);
  });

  test('marks every half hour that a claim partly overlaps', () => {
    const grid = buildGrid(buildChange('tennis', '08:45', '09:10', 'program'));

    expect(cellStates(grid, tennisCourt, window).slice(0, 4)).toEqual([
      'open',
      'program',
      'program',
      'open',
    ]);
  });

  test('prefers a closure to a booking on shared ground', () => {
    const grid = buildGrid(
      buildChange('north', '08:00', '09:00'),
      buildChange('south', '08:30', '09:00', 'closure'),
    );

    expect(cellStates(grid, tennisCourt, window).slice(0, 2)).toEqual(['booking', 'closure']);
  });
});

describe('offersAt', () => {
  test('stops at the next booking', () => {
    expect(listDurations(buildGrid(buildChange('tennis', '10:00', '11:00')), '09:00')).toEqual([
      30, 60,
    ]);
  });

  test('does not span a midday closing', () => {
    expect(listDurations(freeGrid, '11:30')).toEqual([30]);
  });
});

test('offerOnAnyCourt returns the first free court', () => {
  const grid = buildGrid(buildChange('north', '10:00', '11:00'));

  expect(offerOnAnyCourt(grid, { start: parseTime('10:00'), minutes: 60 }, window)).toMatchObject({
    courtId: 'south',
    price: 18_00,
  });
});

describe('applySlotChanges', () => {
  test('applies changes in order', () => {
    const grid = buildGrid(
      buildChange('north', '08:00', '09:30'),
      buildChange('north', '08:30', '09:00', null),
    );

    expect(grid.taken.north.slice(0, 4)).toBe('b.b.');
  });

  test('returns the same object when no change affects the grid', () => {
    expect(
      buildGrid(buildChange('unknown', '08:00', '09:00'), buildChange('north', '12:00', '14:00')),
    ).toBe(freeGrid);
  });
});

test('withoutBooking frees the court and the courts that it covers', () => {
  const change = {
    ...buildChange('tennis', '10:00', '11:00'),
    resourceIds: ['tennis', 'north', 'south'],
  };
  const booking = { courtId: 'tennis', coachId: null, start: change.start, end: change.end };

  expect(withoutBooking(buildGrid(change), booking)).toEqual(freeGrid);
});
