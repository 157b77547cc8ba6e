import { randomUUID } from 'node:crypto';
import { sql, type SqlBool } from 'kysely';
import { refuse } from '@splitstep/shared/api/errors';
import type { Input, Reply } from '@splitstep/shared/api/types';
import { capacityOf } from '@splitstep/shared/rules/friends';
import { bookingBill } from '@splitstep/shared/rules/price';
import { nextReminderAt } from '@splitstep/shared/rules/reminders';
import { judgeSlot, type JudgedSlot } from '@splitstep/shared/rules/slots';
import { assertLooksFree, claimTime, keepHeldTime, releaseTime } from '../claims/claims';
import type { MemberContext, PlayerContext } from '../core/context';
import { transactOnce } from '../core/idempotency';
import { tellPlayers } from '../core/signals';
import type { Tx } from '../core/transaction';
import { openCheckout } from '../payments/checkouts';
import type { Seller } from '../payments/seller';
import { isCovered } from './cover';
import { inviteOncePaid, seatFriends } from './guests';
import { bookingFields, readBooking, statusAt } from './select';

/** The caller has locked the member. Holds count, or three could be paid past the limit. */
async function assertUnderLimit(tx: Tx<PlayerContext>): Promise<void> {
  const limit = tx.club.policy.maxUpcomingBookings;
  if (limit === undefined) return;
  const { count } = await tx.db
    .selectFrom('bookings')
    .select(sql<number>`count(*)`.as('count'))
    .where('ownerId', '=', tx.userId)
    .where('clubId', '=', tx.club.id)
    .where('endsAt', '>', tx.now)
    .where(statusAt(tx.now), '<>', 'cancelled')
    .executeTakeFirstOrThrow();
  if (count >= limit) refuse('booking_limit', { count: limit });
}

async function holdSlot(
  tx: Tx<PlayerContext>,
  { court, coach, start, end, price, resourceIds }: JudgedSlot,
  { type, guestIds = [] }: Input<'createBooking'>,
): Promise<Reply<'createBooking'>> {
  const id = randomUUID();
  const bill = bookingBill({ type, start, price }, await isCovered(tx, { type, start }));
  const checkout = await openCheckout(tx, { ...bill, subjectId: id, label: court.name });
  await assertUnderLimit(tx);

  const { cancelHours, refundPercentLate, rescheduleHours } = tx.club.policy;
  const booking = await tx.db
    .insertInto('bookings')
    .values({
      id,
      clubId: tx.club.id,
      ownerId: tx.userId,
      type,
      courtId: court.id,
      coachId: coach?.id ?? null,
      startsAt: start,
      endsAt: end,
      price: bill.amount,
      terms: JSON.stringify({ cancelHours, refundPercentLate, rescheduleHours }),
      capacity: capacityOf(type, court),
      createdAt: tx.now,
    })
    .returning(bookingFields(tx.now))
    .executeTakeFirstOrThrow();
  const friends = await seatFriends(tx, booking, guestIds);

  const { expiresAt } = checkout;
  await claimTime(tx, { resourceIds, start, end, holderId: id, kind: 'booking', expiresAt });
  return { booking: friends.length > 0 ? await readBooking(tx, id) : booking, checkout };
}

export function createBooking(
  ctx: MemberContext,
  input: Input<'createBooking'>,
): Promise<Reply<'createBooking'>> {
  const slot = judgeSlot(ctx.club, input, ctx.now);
  // On one connection: in a rush, a winner that queued for another would let everyone past the look.
  return ctx.db.connection().execute(async (db) => {
    const connected = { ...ctx, db };
    await assertLooksFree(connected, slot);
    return transactOnce(connected, (tx) => holdSlot(tx, slot, input));
  });
}

export const bookingSeller: Seller = {
  async fulfil(tx, { subjectId: id, playAt, included }, payment) {
    await keepHeldTime(tx, id);
    const { hasGuests, ...play } = await tx.db
      .updateTable('bookings')
      .set({
        status: 'confirmed',
        paymentId: payment.id,
        paidWith: payment.method,
        remindAt: playAt && nextReminderAt(playAt, tx.now),
      })
      .where('id', '=', id)
      .returning([
        'type',
        'startsAt as start',
        sql<SqlBool>`exists (select from booking_guests where booking_id = id)`.as('hasGuests'),
      ])
      .executeTakeFirstOrThrow();
    if (included && !(await isCovered(tx, play))) refuse('not_included');
    if (hasGuests) await inviteOncePaid(tx, id);
    else tellPlayers(tx, tx.club.id, [tx.userId], 'bookings');
  },

  async release(tx, { subjectId: id }) {
    await tx.db.updateTable('bookings').set({ status: 'cancelled' }).where('id', '=', id).execute();
    await releaseTime(tx, id, 'all');
    tellPlayers(tx, tx.club.id, [tx.userId], 'bookings');
  },
};
