import { z } from 'zod';
import { refuse } from '@splitstep/shared/api/errors';
import type { Booking, Input, Reply } from '@splitstep/shared/api/types';
import { HOLD_MINUTES } from '@splitstep/shared/api/values';
import { capacityOf, playerCount } from '@splitstep/shared/rules/friends';
import { changeRefusal, moveBill, moveDifference, moveRefusal } from '@splitstep/shared/rules/move';
import { nextReminderAt } from '@splitstep/shared/rules/reminders';
import { spreadRefund } from '@splitstep/shared/rules/refund';
import { maxSplitWays } from '@splitstep/shared/rules/shares';
import { judgeSlot } from '@splitstep/shared/rules/slots';
import { dateAt } from '@splitstep/shared/utils/clubTime';
import { addMinutes, type Instant } from '@splitstep/shared/utils/instant';
import { claimTime, keepHeldTime, releaseTime } from '../claims/claims';
import type { ClubContext, MemberContext, PlayerContext } from '../core/context';
import { transactOnce } from '../core/idempotency';
import { tellPlayers } from '../core/signals';
import type { Tx } from '../core/transaction';
import { notify } from '../notifications/notify';
import { openCheckout, voidCheckouts } from '../payments/checkouts';
import { listPaymentsFor } from '../payments/history';
import { issueRefunds } from '../payments/refunds';
import type { Seller } from '../payments/seller';
import { friendsOn, lockOwnBooking, showChange } from './access';
import { isCovered } from './cover';
import { noticeOf } from './notices';
import { bookingFields, readBooking } from './select';

const destination = z.object({
  courtId: z.string(),
  startsAt: z.string(),
  endsAt: z.string(),
  price: z.int(),
  capacity: z.int(),
});

type Move = z.infer<typeof destination> & Partial<Pick<Booking, 'paidWith' | 'paymentId'>>;

/** Frees the slot that an unpaid move holds, if one does. The caller has locked the booking. */
export async function dropPendingMove(tx: Tx<ClubContext>, booking: Booking): Promise<void> {
  await voidCheckouts(tx, { subjectId: booking.id, kind: 'move' });
  await releaseTime(tx, booking.id, 'held');
  tellPlayers(tx, tx.club.id, [booking.ownerId], 'bookings');
}

/** Swaps the booking's time for the time that it holds. */
async function completeMove(tx: Tx<PlayerContext>, before: Booking, move: Move): Promise<Booking> {
  const { id } = before;
  await releaseTime(tx, id, 'firm');
  await keepHeldTime(tx, id);
  // Shares on their way were for the old time and price.
  if (before.splitWays) await voidCheckouts(tx, { subjectId: id, kind: 'share' });
  const splitWays = Math.min(before.splitWays ?? 0, maxSplitWays({ ...before, ...move }));
  const booking = await tx.db
    .updateTable('bookings')
    .set({
      ...move,
      version: before.version + 1,
      remindAt: nextReminderAt(move.startsAt, tx.now),
      splitWays: splitWays >= 2 ? splitWays : null,
    })
    .where('id', '=', id)
    .returning(bookingFields(tx.now))
    .executeTakeFirstOrThrow();
  await notify(tx, friendsOn(booking), noticeOf('bookingMoved', booking), tx.userId);
  showChange(tx, booking);
  return booking;
}

async function assertPackLasts(ctx: ClubContext, packUseId: string, start: Instant): Promise<void> {
  const { expiresAt } = await ctx.db
    .selectFrom('packUses')
    .innerJoin('packs', 'packs.id', 'packId')
    .select('expiresAt')
    .where('packUses.id', '=', packUseId)
    .executeTakeFirstOrThrow();
  if (dateAt(start, ctx.club.timezone) > expiresAt) refuse('pack_not_valid');
}

/** `membership` marks exactly the bookings that go when their plan ends. */
function paidWithAfter({ paidWith }: Booking, included: boolean): Booking['paidWith'] {
  if (paidWith === 'pack') return paidWith;
  if (included) return 'membership';
  return paidWith === 'membership' ? 'credit' : paidWith;
}

async function moveBooking(
  tx: Tx<PlayerContext>,
  input: Input<'rescheduleBooking'>,
): Promise<Reply<'rescheduleBooking'>> {
  const booking = await lockOwnBooking(tx, input.id);
  const { id, type, coachId } = booking;
  const refusal = moveRefusal(booking, tx.now);
  if (refusal) throw refusal;
  if (input.version !== booking.version) refuse('stale_version');

  const slot = judgeSlot(tx.club, { ...input, type, coachId }, tx.now);
  const { court, start, end, resourceIds } = slot;
  const capacity = capacityOf(type, court);
  if (playerCount(booking) > capacity) refuse('booking_full');
  if (booking.packUseId) await assertPackLasts(tx, booking.packUseId, start);

  await dropPendingMove(tx, booking);
  const staysPut = court.id === booking.courtId && start === booking.start && end === booking.end;
  if (staysPut) return { booking };

  const included = await isCovered(tx, { type, start });
  const difference = moveDifference(booking, slot.price, included);
  const price = booking.price + difference;
  const details = { courtId: court.id, startsAt: start, endsAt: end, price, capacity };
  const holdUntil = (expiresAt: Instant) =>
    claimTime(tx, { resourceIds, start, end, holderId: id, kind: 'booking', expiresAt });

  if (difference > 0) {
    const bill = moveBill(booking, start, difference);
    const checkout = await openCheckout(tx, { ...bill, subjectId: id, label: court.name, details });
    await holdUntil(checkout.expiresAt);
    return { booking, checkout };
  }
  if (difference < 0) {
    const parts = spreadRefund(await listPaymentsFor(tx, id), -difference, 'credit');
    await issueRefunds(tx, parts, 'moved');
  }
  // The new time is taken before the old is let go, so two bookings that swap cannot deadlock.
  await holdUntil(addMinutes(tx.now, HOLD_MINUTES));
  const paidWith = paidWithAfter(booking, included);
  return { booking: await completeMove(tx, booking, { ...details, paidWith }) };
}

export const rescheduleBooking = (ctx: MemberContext, input: Input<'rescheduleBooking'>) =>
  transactOnce(ctx, (tx) => moveBooking(tx, input));

export const moveSeller: Seller = {
  async fulfil(tx, { subjectId, details }, payment) {
    const booking = await readBooking(tx, subjectId);
    const refusal = changeRefusal(booking, tx.now);
    if (refusal) throw refusal;
    const move = destination.parse(details);
    // Guests may have been added since the move was held.
    if (playerCount(booking) > move.capacity) refuse('booking_full');
    const paysInFull = booking.price === 0;
    await completeMove(tx, booking, {
      ...move,
      ...(paysInFull && { paidWith: payment.method, paymentId: payment.id }),
    });
  },

  async release(tx, { subjectId }) {
    await releaseTime(tx, subjectId, 'held');
    tellPlayers(tx, tx.club.id, [tx.userId], 'bookings');
  },
};
