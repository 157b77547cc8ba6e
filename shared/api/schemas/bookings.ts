import { z } from 'zod';
import { GAME_LEVELS, MAX_GAME_NOTE_LENGTH } from '../values';
import { checkout, expectedRefund, payment, paymentMethod, refundQuote } from './checkouts';
import { terms } from './clubs';
import {
  amount,
  bookingType,
  id,
  instant,
  line,
  listOf,
  nothing,
  pageQuery,
  sport,
} from './common';

export const guestIds = z.array(id).max(30);

export const gameInvitation = z.object({
  level: z.enum(GAME_LEVELS),
  note: line(MAX_GAME_NOTE_LENGTH),
});

const bookingGuest = z.object({
  userId: id,
  name: z.string(),
  status: z.enum(['invited', 'accepted', 'declined']),
  sharePaid: z.boolean(),
});

export const booking = z.object({
  id,
  clubId: id,
  ownerId: id,
  ownerName: z.string(),
  type: bookingType,
  sport,
  courtId: id,
  courtName: z.string(),
  coachId: id.nullable(),
  coachName: z.string().nullable(),
  start: instant,
  end: instant,
  status: z.enum(['pending', 'confirmed', 'cancelled', 'completed']),
  price: amount,
  paymentId: id.nullable(),
  packUseId: id.nullable(),
  paidWith: paymentMethod.nullable(),
  version: z.int(),
  terms,
  /** How many can play, the owner included. */
  capacity: z.int(),
  guests: z.array(bookingGuest),
  /** How many ways the price is split, if it is. */
  splitWays: z.int().nullable(),
  openGame: gameInvitation.nullable(),
});

const bookingDetail = booking.extend({
  /** The caller's own payments for it, with their refunds. */
  payments: z.array(payment),
  /** The caller's unpaid hold, move or share, while it can still be paid. */
  checkout: checkout.nullable(),
});

// Any length passes here, so that one the club does not offer gets its own reason.
const slot = z.object({ courtId: id, start: instant, minutes: z.int().min(1).max(1440) });

export const bookingEndpoints = {
  createBooking: {
    input: slot.extend({
      type: bookingType,
      coachId: id.optional(),
      guestIds: guestIds.optional(),
    }),
    output: z.object({ booking, checkout }),
  },
  listBookings: {
    input: pageQuery.extend({ when: z.enum(['upcoming', 'past']).default('upcoming') }),
    output: listOf(booking),
  },
  getBooking: { input: nothing, output: bookingDetail },
  previewCancel: { input: nothing, output: refundQuote },
  cancelBooking: { input: expectedRefund, output: z.object({ booking, refund: refundQuote }) },
  rescheduleBooking: {
    input: slot.extend({ version: z.int32() }),
    output: z.object({ booking, checkout: checkout.optional() }),
  },
};

export type GameInvitation = z.infer<typeof gameInvitation>;
export type BookingGuest = z.infer<typeof bookingGuest>;
export type Booking = z.infer<typeof booking>;
export type BookingDetail = z.infer<typeof bookingDetail>;
export type Slot = z.infer<typeof slot>;
