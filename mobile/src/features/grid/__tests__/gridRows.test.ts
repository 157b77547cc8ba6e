import { buildGridRows } from '../gridRows';

const toInstant = (time) => `2027-03-01T${time}:00.000Z`;

/** `taken` has one letter per entry of `times`, as in `Availability.taken`. */
function buildRows({
  taken = '....',
  times = ['10:00', '10:30', '11:00', '11:30'],
  now = '08:00',
  latest = '23:00',
  ownBookings = [],
  rescheduledBooking = undefined,
}) {
  const availability = {
    date: '2027-03-01',
    starts: times.map(toInstant),
    slotCount: times.length,
    courts: [{ id: 'court', name: 'Padel 1', covers: [], rates: [3200, 3200, 4000, 4000] }],
    coachId: null,
    taken: { court: taken },
  };
  const bookingWindow = { earliest: toInstant(now), latest: toInstant(latest) };
  return buildGridRows(availability, { bookingWindow, ownBookings, rescheduledBooking });
}

const buildColumn = (scenario) => buildRows(scenario).map((row) => row.cells?.[0]);

const ownBooking = {
  id: 'booking',
  courtId: 'court',
  coachId: null,
  start: toInstant('10:00'),
  end: toInstant('11:00'),
  guests: [{ status: 'accepted' }, { status: 'invited' }, { status: 'declined' }],
};

it('prices each open cell at half of its own hourly rate', () => {
  expect(buildColumn({}).map((cell) => cell.price)).toEqual([1600, 1600, 2000, 2000]);
});

it('merges adjacent claims of one kind into a block', () => {
  expect(buildColumn({ taken: 'bbp.' })).toMatchObject([
    { kind: 'booking', rowIndex: 0, rowCount: 2, end: toInstant('11:00') },
    { kind: 'booking', rowIndex: 1, rowCount: 2, start: toInstant('10:00') },
    { kind: 'program', rowIndex: 0, rowCount: 1 },
    { kind: 'open' },
  ]);
});

it("separates the player's booking from an adjacent one", () => {
  const column = buildColumn({ taken: 'bbbb', ownBookings: [ownBooking] });
  expect(column.map((cell) => cell.ownBooking?.id)).toEqual([
    'booking',
    'booking',
    undefined,
    undefined,
  ]);
});

it('excludes declined guests from guestCount', () => {
  const [cell] = buildColumn({ taken: 'bb..', ownBookings: [ownBooking] });
  expect(cell.ownBooking.guestCount).toBe(2);
});

it('opens the cells of the booking that is being rescheduled', () => {
  expect(buildColumn({ taken: 'bb.b', rescheduledBooking: ownBooking })).toMatchObject([
    { kind: 'open', isCurrent: true },
    { kind: 'open', isCurrent: true },
    { kind: 'open', isCurrent: false },
    { kind: 'booking' },
  ]);
});

it('omits rows that have ended', () => {
  expect(buildRows({ now: '11:00' }).map((row) => row.start)).toEqual(
    ['11:00', '11:30'].map(toInstant),
  );
});

it('offers no cell outside the booking window', () => {
  const column = buildColumn({ now: '10:10', latest: '11:00' });
  expect(column.map((cell) => cell.kind)).toEqual(['past', 'open', 'open', 'tooFar']);
});

it('sets nowFraction only on the row that contains the current time', () => {
  expect(buildRows({ now: '10:15' }).map((row) => row.nowFraction)).toEqual([
    0.5,
    null,
    null,
    null,
  ]);
});

it('inserts a row without cells for a gap in the opening hours', () => {
  const rows = buildRows({ times: ['10:00', '10:30', '16:00', '16:30'] });
  expect(rows[2]).toMatchObject({
    start: toInstant('11:00'),
    end: toInstant('16:00'),
    cells: null,
  });
});

it('ends a block at a gap in the opening hours', () => {
  const column = buildColumn({ times: ['10:00', '10:30', '16:00', '16:30'], taken: 'cccc' });
  expect(column.map((cell) => cell?.rowCount)).toEqual([2, 2, undefined, 2, 2]);
});

it('leaves the rows outside a new booking equal by value', () => {
  expect(buildRows({ taken: '..bb' }).slice(0, 2)).toEqual(buildRows({}).slice(0, 2));
});
