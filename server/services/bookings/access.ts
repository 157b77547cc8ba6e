import { refuse } from '@splitstep/shared/api/errors';
import type { Booking } from '@splitstep/shared/api/types';
import { activeGuests } from '@splitstep/shared/rules/friends';
import type { ClubContext, PlayerContext } from '../core/context';
import { tellClub, tellPlayers } from '../core/signals';
import { lockSubject, type Tx } from '../core/transaction';
import { queryBooking } from './select';

/** Friends know of a booking only once it is paid. */
export const friendsOn = (booking: Booking): string[] =>
  booking.paymentId ? activeGuests(booking).map((guest) => guest.userId) : [];

export const isOn = (booking: Booking, userId: string): boolean =>
  booking.ownerId === userId || friendsOn(booking).includes(userId);

export const isOver = ({ status }: Booking): boolean =>
  status === 'cancelled' || status === 'completed';

/** Refuses a booking that is unpaid, cancelled or completed. */
export function assertConfirmed({ status }: Booking): void {
  if (status !== 'confirmed') refuse('booking_not_active');
}

/** To anyone who is not on it, a booking does not exist. */
export function assertIsOn(booking: Booking, userId: string): void {
  if (!isOn(booking, userId)) refuse('not_found');
}

export function assertOwns(booking: Booking, userId: string): void {
  assertIsOn(booking, userId);
  if (booking.ownerId !== userId) refuse('not_the_owner');
}

export async function findBooking(ctx: ClubContext, id: string): Promise<Booking> {
  const [booking] = await queryBooking(ctx, { id });
  return booking?.clubId === ctx.club.id ? booking : refuse('not_found');
}

export async function lockBooking(tx: Tx<ClubContext>, id: string): Promise<Booking> {
  await lockSubject(tx, id);
  return findBooking(tx, id);
}

export async function lockOwnBooking(tx: Tx<PlayerContext>, id: string): Promise<Booking> {
  const booking = await lockBooking(tx, id);
  assertOwns(booking, tx.userId);
  return booking;
}

/** Has every app that shows the booking refetch it. */
export function showChange(tx: Tx, booking: Booking): void {
  tellPlayers(tx, booking.clubId, [booking.ownerId, ...friendsOn(booking)], 'bookings');
  if (booking.openGame) tellClub(tx, booking.clubId, 'openGames');
}
