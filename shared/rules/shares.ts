import type { Booking, BookingGuest } from '../api/types';
import { activeGuests } from './friends';
import type { Bill } from './paymentMethods';

type Split = Pick<Booking, 'splitWays' | 'guests'>;

/** What each friend pays. */
export const shareAmount = (price: number, ways: number): number => Math.floor(price / ways);

/** Odd cents stay with the owner. */
export const ownerShare = (price: number, ways: number): number =>
  price - shareAmount(price, ways) * (ways - 1);

/** The most ways that the booking can be split. Below 2, it cannot be. */
export function maxSplitWays(
  booking: Pick<Booking, 'type' | 'paidWith' | 'price' | 'capacity'>,
): number {
  const { type, paidWith, price, capacity } = booking;
  const isSplittable = type === 'court' && (paidWith === 'card' || paidWith === 'credit');
  return isSplittable ? Math.min(capacity, price) : 0;
}

/** From then on the booking cannot be moved, nor its split changed. */
export const hasPaidShare = ({ guests }: Pick<Booking, 'guests'>): boolean =>
  guests.some((guest) => guest.sharePaid);

/** The shares that friends can still pay, those of friends who paid and left included. */
export const sharesLeft = (booking: Split): number =>
  booking.splitWays === null
    ? 0
    : booking.splitWays - 1 - activeGuests(booking).filter((guest) => guest.sharePaid).length;

export const owesShare = (booking: Split, userId: string): boolean =>
  sharesLeft(booking) > 0 &&
  activeGuests(booking).some((guest) => guest.userId === userId && !guest.sharePaid);

/** What the next friend to pay, or to join, is asked for. */
export const nextShare = (booking: Split & Pick<Booking, 'price'>): number =>
  booking.splitWays && sharesLeft(booking) > 0 ? shareAmount(booking.price, booking.splitWays) : 0;

export const shareBill = (amount: number, playAt: string): Bill => ({
  kind: 'share',
  amount,
  packType: null,
  playAt,
  included: false,
});

/**
 * The friend who paid and left, whose share this payer takes over; if none, the owner is repaid.
 * Friends who were there already pay their own shares first. Guests are listed in the order that
 * they came or left.
 */
export function leaverRepaidBy(
  { guests, splitWays }: Split,
  payerId: string,
): BookingGuest | undefined {
  const leaver = guests.find(({ status, sharePaid }) => status === 'declined' && sharePaid);
  if (!leaver) return undefined;
  const cameAfter = guests.findIndex(({ userId }) => userId === payerId) > guests.indexOf(leaver);
  const isOwnerRepaid = guests.filter((guest) => guest.sharePaid).length + 1 === splitWays;
  return cameAfter || isOwnerRepaid ? leaver : undefined;
}
