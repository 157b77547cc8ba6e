import type { Booking, Input, RefundQuote, Reply } from '@splitstep/shared/api/types';
import { changeRefusal } from '@splitstep/shared/rules/move';
import {
  assertRefundAsShown,
  planRefund,
  quoteRefund,
  refundPercent,
} from '@splitstep/shared/rules/refund';
import type { Instant } from '@splitstep/shared/utils/instant';
import { releaseTime } from '../claims/claims';
import type { ClubContext, Context, MemberContext, PlayerContext } from '../core/context';
import { transactOnce } from '../core/idempotency';
import type { Tx } from '../core/transaction';
import { notify } from '../notifications/notify';
import { voidCheckouts } from '../payments/checkouts';
import { listPaymentsFor, selectPayments } from '../payments/history';
import { issueRefunds } from '../payments/refunds';
import {
  assertOwns,
  findBooking,
  friendsOn,
  isOver,
  lockBooking,
  lockOwnBooking,
  showChange,
} from './access';
import { noticeOf } from './notices';
import { bookingFields } from './select';

/** The owner cancels under the policy. The club, or the end of a plan, refunds in full. */
type Cause = 'owner' | 'club' | 'plan';

const percentFor = ({ terms, start }: Booking, cause: Cause, now: Instant): number =>
  cause === 'owner' ? refundPercent(terms, start, now) : 100;

/** What everyone has paid for the booking, oldest first. */
const listAllPayments = (ctx: Context, bookingId: string) =>
  selectPayments(ctx)
    .select('payments.userId')
    .where('subjectId', '=', bookingId)
    .orderBy('payments.seq')
    .execute();

/** What the owner would get back. */
export async function quoteCancel(
  ctx: ClubContext,
  booking: Booking,
  cause: Cause = 'owner',
): Promise<RefundQuote> {
  const payments = await listPaymentsFor({ ...ctx, userId: booking.ownerId }, booking.id);
  return quoteRefund(payments, percentFor(booking, cause, ctx.now));
}

async function tellCancelled(
  tx: Tx<ClubContext>,
  booking: Booking,
  cause: Cause,
  { userId, refund }: { userId: string; refund: RefundQuote },
): Promise<void> {
  const amount = refund.amount || undefined;
  if (cause === 'club') {
    await notify(tx, [userId], noticeOf('bookingCancelledByClub', booking, amount));
  } else if (userId !== booking.ownerId) {
    await notify(tx, [userId], noticeOf('bookingCancelled', booking, amount), booking.ownerId);
  } else if (cause === 'plan') {
    await notify(tx, [userId], noticeOf('bookingCancelledWithPlan', booking));
  }
}

async function cancelLocked(
  tx: Tx<ClubContext>,
  booking: Booking,
  cause: Cause,
): Promise<Reply<'cancelBooking'>> {
  const { id, ownerId, guests } = booking;
  const percent = percentFor(booking, cause, tx.now);
  const payments = await listAllPayments(tx, id);
  const paidBy = (userId: string) => payments.filter((payment) => payment.userId === userId);
  const shareholders = guests.filter((guest) => guest.sharePaid).map((guest) => guest.userId);
  const players = booking.paymentId ? [ownerId, ...friendsOn(booking), ...shareholders] : [];

  // In id order, since a refund to credit locks its member.
  for (const userId of [...new Set(players)].sort()) {
    const own = paidBy(userId);
    await issueRefunds(tx, planRefund(own, percent), cause === 'club' ? 'club' : 'cancelled');
    await tellCancelled(tx, booking, cause, { userId, refund: quoteRefund(own, percent) });
  }
  await voidCheckouts(tx, { subjectId: id });
  await releaseTime(tx, id, 'all');
  const cancelled = await tx.db
    .updateTable('bookings')
    .set({
      status: 'cancelled',
      version: booking.version + 1,
      remindAt: null,
      gameLevel: null,
      gameNote: null,
    })
    .where('id', '=', id)
    .returning(bookingFields(tx.now))
    .executeTakeFirstOrThrow();
  showChange(tx, booking);
  return { booking: cancelled, refund: quoteRefund(paidBy(ownerId), percent) };
}

/**
 * Cancels a booking or a hold inside the caller's transaction: refunds each payer, frees the time
 * and tells everyone. Returns null, having done nothing, if it is already cancelled or over.
 */
export async function callOffBooking(
  tx: Tx<ClubContext>,
  bookingId: string,
  cause: Cause,
): Promise<Reply<'cancelBooking'> | null> {
  const booking = await lockBooking(tx, bookingId);
  return isOver(booking) ? null : cancelLocked(tx, booking, cause);
}

/** A hold can be given up at any time. */
function assertCancellable(booking: Booking, now: Instant): void {
  const refusal = booking.status === 'pending' ? null : changeRefusal(booking, now);
  if (refusal) throw refusal;
}

export async function previewCancel(
  ctx: PlayerContext,
  { id }: Input<'previewCancel'>,
): Promise<RefundQuote> {
  const booking = await findBooking(ctx, id);
  assertOwns(booking, ctx.userId);
  assertCancellable(booking, ctx.now);
  return quoteCancel(ctx, booking);
}

export function cancelBooking(
  ctx: MemberContext,
  input: Input<'cancelBooking'>,
): Promise<Reply<'cancelBooking'>> {
  return transactOnce(ctx, async (tx) => {
    const booking = await lockOwnBooking(tx, input.id);
    assertCancellable(booking, tx.now);
    const reply = await cancelLocked(tx, booking, 'owner');
    assertRefundAsShown(reply.refund, input);
    return reply;
  });
}
