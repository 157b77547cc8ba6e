import { refuse } from '@splitstep/shared/api/errors';
import type { Booking, Input, Reply } from '@splitstep/shared/api/types';
import type { MemberContext, PlayerContext } from '../core/context';
import { transactOnce } from '../core/idempotency';
import { transact } from '../core/transaction';
import { notify } from '../notifications/notify';
import { voidCheckouts } from '../payments/checkouts';
import { assertIsOn, isOn, isOver, lockBooking, lockOwnBooking, showChange } from './access';
import { declinePlace, seatFriends } from './guests';
import { noticeOf, sendInvites } from './notices';
import { readBooking } from './select';

/** Who plays can change until play ends. */
function assertNotOver(booking: Booking): void {
  if (isOver(booking)) refuse('booking_not_active');
}

export function addGuests(
  ctx: MemberContext,
  { id, guestIds }: Input<'addGuests'>,
): Promise<Booking> {
  return transactOnce(ctx, async (tx) => {
    const before = await lockOwnBooking(tx, id);
    assertNotOver(before);
    const friends = await seatFriends(tx, before, guestIds);
    const booking = await readBooking(tx, id);
    if (booking.status === 'confirmed') await sendInvites(tx, booking, friends);
    showChange(tx, booking);
    return booking;
  });
}

export function removeGuest(
  ctx: PlayerContext,
  { id, userId }: Input<'removeGuest'>,
): Promise<Booking> {
  return transact(ctx, async (tx) => {
    const booking = await lockOwnBooking(tx, id);
    assertNotOver(booking);
    const guest = booking.guests.find((one) => one.userId === userId);
    if (!guest) return booking;
    if (guest.sharePaid) refuse('share_paid');

    await voidCheckouts(tx, { subjectId: id, userId });
    await tx.db
      .deleteFrom('bookingGuests')
      .where('bookingId', '=', id)
      .where('userId', '=', userId)
      .execute();
    if (isOn(booking, userId)) {
      await notify(tx, [userId], noticeOf('guestRemoved', booking), tx.userId);
    }
    showChange(tx, booking);
    return { ...booking, guests: booking.guests.filter((one) => one !== guest) };
  });
}

/** Giving the same answer again changes nothing. One who has declined needs a new invite. */
export function replyToInvite(
  ctx: PlayerContext,
  { id, status }: Input<'replyToInvite'>,
): Promise<Reply<'replyToInvite'>> {
  return transact(ctx, async (tx) => {
    const { userId } = tx;
    const booking = await lockBooking(tx, id);
    const guest = booking.guests.find((one) => one.userId === userId) ?? refuse('not_found');
    if (guest.status === status) return {};
    assertIsOn(booking, userId);
    assertNotOver(booking);

    if (status === 'declined') {
      await declinePlace(tx, booking);
      return {};
    }
    await tx.db
      .updateTable('bookingGuests')
      .set({ status })
      .where('bookingId', '=', id)
      .where('userId', '=', userId)
      .execute();
    await notify(tx, [booking.ownerId], noticeOf('guestAccepted', booking), userId);
    showChange(tx, booking);
    return {};
  });
}
