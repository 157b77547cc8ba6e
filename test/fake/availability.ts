import { refuse } from '@splitstep/shared/api/errors';
import { emptyGrid } from '@splitstep/shared/rules/availability';
import { applySlotChanges, openSlots } from '@splitstep/shared/rules/grid';
import { bookingWindow, judgeSlot } from '@splitstep/shared/rules/slots';
import { dateAt } from '@splitstep/shared/utils/clubTime';
import { overlaps } from '@splitstep/shared/utils/instant';
import { filterRecords, insertRecord, requireRecord } from './records';

/** A booking claims its `slot` and, while a move is unpaid, its `heldSlot`. */
export function listClaims({ status, slot, heldSlot }) {
  if (status === 'cancelled') return [];
  return [slot, heldSlot]
    .filter(Boolean)
    .map(({ resourceIds, start, end }) => ({ resourceIds, start, end, kind: 'booking' }));
}

/** Validates and prices a slot. Only `movingBooking` may overlap it. */
export function requireFreeSlot({ club, now }, request, movingBooking?) {
  const slot = judgeSlot(club, request, now);
  const isTaken = club.bookings
    .filter((booking) => booking !== movingBooking)
    .flatMap(listClaims)
    .some(
      (claim) =>
        overlaps(claim, slot) && claim.resourceIds.some((id) => slot.resourceIds.includes(id)),
    );
  return isTaken ? refuse('slot_taken') : slot;
}

const getAvailability = ({ club }, query) =>
  applySlotChanges(emptyGrid(club, query), club.bookings.flatMap(listClaims));

export const availabilityHandlers = {
  getAvailability,

  listSuggestions(ctx) {
    const { club, now } = ctx;
    const [sport] = club.sports;
    const grid = getAvailability(ctx, { date: dateAt(now, club.timezone), sport, type: 'court' });
    const [slot] = openSlots(grid, 60, bookingWindow(club, now));
    if (!slot) return { items: [] };
    const courtName = requireRecord(club.courts, { id: slot.courtId }).name;
    return { items: [{ ...slot, sport, courtName, reason: 'soonest' }] };
  },

  listSlotAlerts: ({ club, userId }) => ({ items: filterRecords(club.slotAlerts, { userId }) }),
  createSlotAlert: ({ club, userId }, alert) => insertRecord(club.slotAlerts, { ...alert, userId }),
};
