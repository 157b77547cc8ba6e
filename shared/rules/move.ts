import { Refusal } from '../api/errors';
import type { Booking } from '../api/types';
import type { Instant } from '../utils/instant';
import type { Bill } from './paymentMethods';
import { isHoursAhead } from './refund';
import { hasPaidShare } from './shares';

/** Why the booking can no longer be cancelled or changed, if it cannot. */
export function changeRefusal(
  { status, start }: Pick<Booking, 'status' | 'start'>,
  now: Instant,
): Refusal | null {
  if (status === 'pending' || status === 'cancelled') return new Refusal('booking_not_active');
  return now > start ? new Refusal('already_started') : null;
}

/** Why its owner cannot move the booking now, if they cannot. */
export function moveRefusal(
  booking: Pick<Booking, 'status' | 'start' | 'terms' | 'guests'>,
  now: Instant,
): Refusal | null {
  const refusal = changeRefusal(booking, now);
  if (refusal) return refusal;
  const hours = booking.terms.rescheduleHours;
  if (!isHoursAhead(booking.start, now, hours))
    return new Refusal('reschedule_too_late', { hours });
  return hasPaidShare(booking) ? new Refusal('share_paid') : null;
}

/**
 * What a move to a slot of that price charges or, below 0, credits. `included` is whether a
 * membership covers the new time.
 */
export function moveDifference(
  booking: Pick<Booking, 'price' | 'paidWith'>,
  slotPrice: number,
  included: boolean,
): number {
  if (booking.paidWith === 'pack') return 0;
  return (included ? 0 : slotPrice) - booking.price;
}

/** For a dearer slot. A pack pays for whole play, so only for a booking that was free till now. */
export const moveBill = (
  booking: Pick<Booking, 'type' | 'price'>,
  start: Instant,
  difference: number,
): Bill => ({
  kind: 'move',
  amount: difference,
  packType: booking.price === 0 ? booking.type : null,
  playAt: start,
  included: false,
});
