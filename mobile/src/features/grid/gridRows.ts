import type { Availability, Booking } from '@splitstep/shared/api/types';
import { SLOT_MINUTES } from '@splitstep/shared/api/values';
import { activeGuests } from '@splitstep/shared/rules/friends';
import {
  cellStates,
  dayStarts,
  withoutBooking,
  type CellState,
  type GridCourt,
} from '@splitstep/shared/rules/grid';
import { priceOf } from '@splitstep/shared/rules/price';
import type { BookingWindow } from '@splitstep/shared/rules/slots';
import {
  addMinutes,
  minutesBetween,
  overlaps,
  type Instant,
  type TimeRange,
} from '@splitstep/shared/utils/instant';

export interface OpenCell {
  kind: 'open';
  price: number;
  /** True if the booking that is being rescheduled occupies this cell. */
  isCurrent: boolean;
}

export interface OwnBooking extends TimeRange {
  id: string;
  guestCount: number;
}

/** One row of a multi-row block. `start` and `end` cover the whole block. */
export interface BlockCell extends TimeRange {
  kind: Exclude<CellState, 'open' | 'past'>;
  rowIndex: number;
  rowCount: number;
  ownBooking?: OwnBooking;
}

export type Cell = OpenCell | BlockCell | { kind: 'past' };

export interface Row extends TimeRange {
  /** One cell per court, or null for a gap in the opening hours. */
  cells: Cell[] | null;
  /** The current time as a fraction of the row's range, or null if it is outside the range. */
  nowFraction: number | null;
}

interface GridOptions {
  bookingWindow: BookingWindow;
  /** Availability is anonymous, so the player's cells are identified from these. */
  ownBookings: Booking[];
  /** Its cells count as open. */
  rescheduledBooking?: Booking;
}

interface HalfHour extends TimeRange {
  /** Index into `Availability.starts`. */
  index: number;
}

/** Consecutive half hours of one court with the same state and booking. */
interface Run extends HalfHour {
  state: CellState;
  rowCount: number;
  booking?: Booking;
}

const occupiesCourt = (booking: Booking, court: GridCourt, range: TimeRange) =>
  booking.courtId === court.id && overlaps(booking, range);

const summarizeBooking = (booking: Booking): OwnBooking => ({
  id: booking.id,
  start: booking.start,
  end: booking.end,
  guestCount: activeGuests(booking).length,
});

/** Open half hours are never merged, because each is its own tap target. */
function groupIntoRuns(
  grid: Availability,
  court: GridCourt,
  halfHours: HalfHour[],
  { bookingWindow, ownBookings }: GridOptions,
): Run[] {
  const states = cellStates(grid, court, bookingWindow);
  const runs: Run[] = [];
  for (const halfHour of halfHours) {
    const state = states[halfHour.index] ?? 'past';
    const booking =
      state === 'booking'
        ? ownBookings.find((candidate) => occupiesCourt(candidate, court, halfHour))
        : undefined;
    const lastRun = runs.at(-1);
    const continuesLastRun =
      lastRun?.state === state && lastRun.booking === booking && lastRun.end === halfHour.start;
    if (continuesLastRun && state !== 'open') {
      lastRun.end = halfHour.end;
      lastRun.rowCount += 1;
    } else {
      runs.push({ ...halfHour, state, rowCount: 1, booking });
    }
  }
  return runs;
}

function buildCells(run: Run, court: GridCourt, { rescheduledBooking }: GridOptions): Cell[] {
  const { state: kind, index, start, end, rowCount, booking } = run;
  if (kind === 'open') {
    const price = priceOf(court.rates.slice(index, index + 1));
    const isCurrent = !!rescheduledBooking && occupiesCourt(rescheduledBooking, court, run);
    return [{ kind, price, isCurrent }];
  }
  const ownBooking = booking && summarizeBooking(booking);
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    kind === 'past' ? { kind } : { kind, start, end, rowIndex, rowCount, ownBooking },
  );
}

function buildRow({ start, end }: TimeRange, cells: Row['cells'], now: Instant): Row {
  const containsNow = start <= now && now < end;
  const nowFraction = containsNow ? minutesBetween(start, now) / minutesBetween(start, end) : null;
  return { start, end, cells, nowFraction };
}

/** Returns the rows that have not ended, as plain data that `GridRow` can compare by value. */
export function buildGridRows(availability: Availability, options: GridOptions): Row[] {
  const { bookingWindow, rescheduledBooking } = options;
  const now = bookingWindow.earliest;
  const grid = rescheduledBooking ? withoutBooking(availability, rescheduledBooking) : availability;
  const halfHours = dayStarts(grid)
    .map((start, index) => ({ index, start, end: addMinutes(start, SLOT_MINUTES) }))
    .filter(({ end }) => end > now);
  const columns = grid.courts.map((court) =>
    groupIntoRuns(grid, court, halfHours, options).flatMap((run) =>
      buildCells(run, court, options),
    ),
  );

  return halfHours.flatMap((halfHour, rowIndex) => {
    const cells = columns.flatMap((column) => column[rowIndex] ?? []);
    const row = buildRow(halfHour, cells, now);
    const previousEnd = halfHours[rowIndex - 1]?.end ?? halfHour.start;
    if (previousEnd === halfHour.start) return row;
    return [buildRow({ start: previousEnd, end: halfHour.start }, null, now), row];
  });
}
