import { refuse } from '@splitstep/shared/api/errors';
import type { Booking, Checkout, Input, Payment, Reply } from '@splitstep/shared/api/types';
import { placesLeft } from '@splitstep/shared/rules/friends';
import { spreadRefund } from '@splitstep/shared/rules/refund';
import {
  hasPaidShare,
  leaverRepaidBy,
  maxSplitWays,
  nextShare,
  owesShare,
  shareAmount,
  shareBill,
  sharesLeft,
} from '@splitstep/shared/rules/shares';
import { compileQuery, type PlayerScope } from '../../database/compileQuery';
import { lockMember } from '../clubs/membership';
import type { MemberContext, PlayerContext } from '../core/context';
import { transactOnce } from '../core/idempotency';
import { transact, type Tx } from '../core/transaction';
import { notify } from '../notifications/notify';
import { describeCheckout, openCheckout, voidCheckouts } from '../payments/checkouts';
import { listPaymentsFor } from '../payments/history';
import { issueRefunds } from '../payments/refunds';
import type { Seller } from '../payments/seller';
import {
  assertConfirmed,
  assertIsOn,
  friendsOn,
  isOn,
  lockBooking,
  lockOwnBooking,
  showChange,
} from './access';
import { listShareHolds, placeGuests } from './guests';
import { dropPendingMove } from './move';
import { noticeOf, requestShares } from './notices';
import { readBooking, selectBookings } from './select';

/** `ways: null` removes the split. Repeating the current value is a no-op. */
export function splitCost(ctx: PlayerContext, { id, ways }: Input<'splitCost'>): Promise<Booking> {
  return transact(ctx, async (tx) => {
    const current = await lockOwnBooking(tx, id);
    assertConfirmed(current);
    if (ways === current.splitWays) return current;
    if (hasPaidShare(current)) refuse('share_paid');
    if (ways !== null && ways > maxSplitWays(current)) refuse('cannot_split');

    // Open share checkouts carry the previous amount.
    await voidCheckouts(tx, { subjectId: id, kind: 'share' });
    await tx.db.updateTable('bookings').set({ splitWays: ways }).where('id', '=', id).execute();
    const updated = { ...current, splitWays: ways };
    await requestShares(tx, updated, friendsOn(updated));
    showChange(tx, updated);
    return updated;
  });
}

/**
 * Returns the player's open share checkout, creating it if needed, or undefined if every share is
 * paid or reserved by another player. The caller holds the booking's lock.
 */
export async function reserveShare(
  tx: Tx<PlayerContext>,
  booking: Booking,
): Promise<Checkout | undefined> {
  const holds = await listShareHolds(tx, booking.id);
  const ownHold = holds.find(({ userId }) => userId === tx.userId);
  if (ownHold) return describeCheckout(ownHold);
  if (holds.length >= sharesLeft(booking)) return undefined;
  const bill = shareBill(nextShare(booking), booking.start);
  return openCheckout(tx, { ...bill, subjectId: booking.id, label: booking.courtName });
}

async function isOwnerErased({ db }: PlayerContext, { ownerId }: Booking): Promise<boolean> {
  const { email } = await db
    .selectFrom('users')
    .select('email')
    .where('id', '=', ownerId)
    .executeTakeFirstOrThrow();
  return email === null;
}

/** A share stays payable after the booking has ended, while the owner has an account to repay. */
export function takeShare(
  ctx: MemberContext,
  { id }: Input<'takeShare'>,
): Promise<Reply<'takeShare'>> {
  return transactOnce(ctx, async (tx) => {
    const booking = await lockBooking(tx, id);
    assertIsOn(booking, tx.userId);
    if (booking.status === 'cancelled') refuse('booking_not_active');
    if (!owesShare(booking, tx.userId)) refuse('no_share_due');
    if (await isOwnerErased(tx, booking)) refuse('no_share_due');
    return { checkout: (await reserveShare(tx, booking)) ?? refuse('no_share_due') };
  });
}

const queryBookingsWithPaidShare = compileQuery((scope: PlayerScope) => {
  const bookingIds = scope.db
    .selectFrom('bookingGuests')
    .select('bookingId')
    .where('userId', '=', scope.userId)
    .where('clubId', '=', scope.club.id)
    .where('endsAt', '>', scope.now)
    .where('sharePaid', '=', true);
  return selectBookings(scope)
    .where('id', 'in', bookingIds)
    .where('bookings.status', '=', 'confirmed')
    .orderBy('startsAt')
    .orderBy('id')
    .$narrowType<{ splitWays: number }>();
});

/** The shares that the player has paid for upcoming bookings, including declined ones. */
export async function listPaidShares(
  ctx: PlayerContext,
): Promise<{ booking: Booking; amount: number }[]> {
  const bookings = await queryBookingsWithPaidShare(ctx);
  return bookings.map((booking) => ({
    booking,
    amount: shareAmount(booking.price, booking.splitWays),
  }));
}

/** Adds the player to an open game and returns the updated booking. The caller holds its lock. */
export async function addJoiningPlayer(tx: Tx<PlayerContext>, booking: Booking): Promise<Booking> {
  if (placesLeft(booking) === 0) refuse('booking_full');
  await lockMember(tx);
  await placeGuests(tx, booking, [tx.userId], 'accepted');
  await notify(tx, [booking.ownerId], noticeOf('guestJoined', booking), tx.userId);
  return readBooking(tx, booking.id);
}

const updateGuest = (tx: Tx, bookingId: string, userId: string) =>
  tx.db
    .updateTable('bookingGuests')
    .where('bookingId', '=', bookingId)
    .where('userId', '=', userId);

/** Refunds `payment.amount` to the owner, or to the guest who paid this share and then declined. */
async function reimburseShare(
  tx: Tx<PlayerContext>,
  booking: Booking,
  payment: Payment,
): Promise<void> {
  const formerGuest = leaverRepaidBy(booking, tx.userId);
  const recipientId = formerGuest?.userId ?? booking.ownerId;
  const payments = await listPaymentsFor({ ...tx, userId: recipientId }, booking.id);
  // Refunding a card for a share paid in credit would convert club credit to cash.
  const destination = payment.method === 'card' ? 'source' : 'credit';
  await issueRefunds(tx, spreadRefund(payments, payment.amount, destination), 'share');

  if (formerGuest) {
    await updateGuest(tx, booking.id, recipientId).set({ sharePaid: false }).execute();
    await notify(tx, [recipientId], noticeOf('shareRefunded', booking, payment.amount));
  } else {
    await notify(tx, [recipientId], noticeOf('sharePaid', booking, payment.amount), tx.userId);
  }
}

export const shareSeller: Seller = {
  async fulfil(tx, { subjectId }, payment) {
    const current = await readBooking(tx, subjectId);
    const booking = isOn(current, tx.userId) ? current : await addJoiningPlayer(tx, current);
    if (!owesShare(booking, tx.userId)) refuse('no_share_due');

    await reimburseShare(tx, booking, payment);
    await updateGuest(tx, subjectId, tx.userId)
      .set({ status: 'accepted', sharePaid: true })
      .execute();
    // A booking with a paid share cannot move, so a move that awaits payment is voided.
    await dropPendingMove(tx, booking);
    showChange(tx, booking);
  },
};
