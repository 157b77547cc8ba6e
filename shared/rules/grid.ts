import type { Availability, Booking, ClaimKind, Slot, SlotChange } from '../api/types';
import { DURATIONS, SLOT_MINUTES } from '../api/values';
import { minutesBetween, type Instant } from '../utils/instant';
import { priceOf } from './price';
import { resourcesOf, type BookingWindow } from './slots';

export type GridCourt = Availability['courts'][number];

/** A free half hour is `open`, unless it is `past` or `tooFar` ahead to book. */
export type CellState = ClaimKind | 'open' | 'past' | 'tooFar';

export interface Offer extends Slot {
  /** Before any membership. */
  price: number;
}

export const FREE = '.';
const LETTERS = { closure: 'c', program: 'p', booking: 'b' } as const;
/** Where courts share ground, the first of these labels the cell. */
const KINDS = ['closure', 'program', 'booking'] as const;

function claimAt(grid: Availability, court: GridCourt, index: number): ClaimKind | undefined {
  const letters = resourcesOf(court, grid.coachId).map((id) => grid.taken[id]?.[index]);
  return KINDS.find((kind) => letters.includes(LETTERS[kind]));
}

function freeState(start: Instant, { earliest, latest }: BookingWindow): CellState {
  if (start < earliest) return 'past';
  return start > latest ? 'tooFar' : 'open';
}

/** The starts that belong to the grid's own day: its rows. */
export const dayStarts = (grid: Availability): Instant[] => grid.starts.slice(0, grid.slotCount);

/** One court's state at each of `dayStarts`, with shared ground and the coach counted in. */
export const cellStates = (
  grid: Availability,
  court: GridCourt,
  window: BookingWindow,
): CellState[] =>
  dayStarts(grid).map((start, index) => claimAt(grid, court, index) ?? freeState(start, window));

/** What the slot costs, or null if it cannot be booked. */
export function slotPrice(
  grid: Availability,
  { courtId, start, minutes }: Slot,
  window: BookingWindow,
): number | null {
  const court = grid.courts.find(({ id }) => id === courtId);
  const first = dayStarts(grid).indexOf(start);
  if (!court || first < 0 || freeState(start, window) !== 'open') return null;
  if (!DURATIONS.some((offered) => offered === minutes)) return null;

  const count = minutes / SLOT_MINUTES;
  for (let step = 0; step < count; step += 1) {
    const next = grid.starts[first + step];
    if (!next || claimAt(grid, court, first + step)) return null;
    // The club may close for a while between two rows.
    if (minutesBetween(start, next) !== step * SLOT_MINUTES) return null;
  }
  return priceOf(court.rates.slice(first, first + count));
}

function offerOf(grid: Availability, slot: Slot, window: BookingWindow): Offer[] {
  const price = slotPrice(grid, slot, window);
  return price === null ? [] : [{ ...slot, price }];
}

/** Each length that can be booked from this cell, shortest first. */
export const offersAt = (
  grid: Availability,
  { courtId, start }: Omit<Slot, 'minutes'>,
  window: BookingWindow,
): Offer[] => DURATIONS.flatMap((minutes) => offerOf(grid, { courtId, start, minutes }, window));

/** That time on the first court that has it open. */
export function offerOnAnyCourt(
  grid: Availability,
  { start, minutes }: Omit<Slot, 'courtId'>,
  window: BookingWindow,
): Offer | undefined {
  for (const { id: courtId } of grid.courts) {
    const [offer] = offerOf(grid, { courtId, start, minutes }, window);
    if (offer) return offer;
  }
  return undefined;
}

/** Each start at which some court is open for that long. On a lesson's grid, the coach's slots. */
export const openSlots = (grid: Availability, minutes: number, window: BookingWindow): Offer[] =>
  dayStarts(grid).flatMap((start) => offerOnAnyCourt(grid, { start, minutes }, window) ?? []);

/** A half-open range in milliseconds since the epoch. */
type EpochRange = [start: number, end: number];

export interface ResourceRanges {
  resourceId: string;
  /** Null marks the ranges as free. */
  kind: ClaimKind | null;
  ranges: EpochRange[];
}

const SLOT_MS = SLOT_MINUTES * 60_000;

/** Marks each cell that a range overlaps at all. Returns the same grid if no cell changes. */
export function markRanges(grid: Availability, updates: ResourceRanges[]): Availability {
  const cellStarts = grid.starts.map(Date.parse);
  const taken = { ...grid.taken };
  for (const { resourceId, kind, ranges } of updates) {
    const row = taken[resourceId];
    if (!row) continue;
    const letter = kind ? LETTERS[kind] : FREE;
    const cells = row.split('');
    for (const [start, end] of ranges) {
      cellStarts.forEach((cellStart, index) => {
        if (start < cellStart + SLOT_MS && cellStart < end) cells[index] = letter;
      });
    }
    taken[resourceId] = cells.join('');
  }
  const isSame = Object.keys(taken).every((id) => taken[id] === grid.taken[id]);
  return isSame ? grid : { ...grid, taken };
}

export const applySlotChanges = (grid: Availability, changes: SlotChange[]): Availability =>
  markRanges(
    grid,
    changes.flatMap(({ resourceIds, start, end, kind }) => {
      const ranges: EpochRange[] = [[Date.parse(start), Date.parse(end)]];
      return resourceIds.map((resourceId) => ({ resourceId, kind, ranges }));
    }),
  );

/** The grid for moving a booking, which may overlap the time that it leaves. */
export function withoutBooking(
  grid: Availability,
  { courtId, coachId, start, end }: Pick<Booking, 'courtId' | 'coachId' | 'start' | 'end'>,
): Availability {
  const court = grid.courts.find(({ id }) => id === courtId) ?? { id: courtId, covers: [] };
  const resourceIds = resourcesOf(court, coachId);
  return applySlotChanges(grid, [{ resourceIds, start, end, kind: null }]);
}
