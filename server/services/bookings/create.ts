import { randomUUID } from 'node:crypto';
import { sql, type SqlBool } from 'kysely';
import { refuse } from '@splitstep/shared/api/errors';
import type { Booking, Input, Reply } from '@splitstep/shared/api/types';
import { capacityOf } from '@splitstep/shared/rules/friends';
import { bookingBill } from '@splitstep/shared/rules/price';
import { nextReminderAt } from '@splitstep/shared/rules/reminders';
import { judgeSlot, type JudgedSlot } from '@splitstep/shared/rules/slots';
import type { Instant } from '@splitstep/shared/utils/instant';
import {
  compileQuery,
  type Placeholders,
  type PlayerScope,
  type Scope,
} from '../../database/compileQuery';
import { getOnlyRow } from '../../database/rows';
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

interface NewBooking extends Pick<
  Booking,
  'id' | 'type' | 'courtId' | 'coachId' | 'price' | 'capacity'
> {
  startsAt: Instant;
  endsAt: Instant;
  terms: string;
}

const insertBooking = compileQuery(
  ({ db, club, userId, now }: PlayerScope, booking: Placeholders<NewBooking>) => {
    // Excludes the new row. Holds count, or three of them could be paid past the limit.
    const upcomingCount = db
      .selectFrom('bookings')
      .select(sql<number>`count(*)`.as('count'))
      .where('ownerId', '=', userId)
      .where('clubId', '=', club.id)
      .where('endsAt', '>', now)
      .where(statusAt(now), '<>', 'cancelled');
    return db
      .insertInto('bookings')
      .values({ ...booking, clubId: club.id, ownerId: userId, createdAt: now })
      .returning(bookingFields(now))
      .returning(sql<number>`${upcomingCount}`.as('upcomingCount'));
  },
);

async function holdSlot(
  tx: Tx<PlayerContext>,
  { court, coach, start, end, price, resourceIds }: JudgedSlot,
  { type, guestIds = [] }: Input<'createBooking'>,
): Promise<Reply<'createBooking'>> {
  const id = randomUUID();
  const bill = bookingBill({ type, start, price }, await isCovered(tx, { type, start }));
  const checkout = await openCheckout(tx, { ...bill, subjectId: id, label: court.name });

  const { cancelHours, refundPercentLate, rescheduleHours, maxUpcomingBookings } = tx.club.policy;
  const { upcomingCount, ...booking } = getOnlyRow(
    await insertBooking(tx, {
      id,
      type,
      courtId: court.id,
      coachId: coach?.id ?? null,
      startsAt: start,
      endsAt: end,
      price: bill.amount,
      terms: JSON.stringify({ cancelHours, refundPercentLate, rescheduleHours }),
      capacity: capacityOf(type, court),
    }),
  );
  if (maxUpcomingBookings !== undefined && upcomingCount >= maxUpcomingBookings) {
    refuse('booking_limit', { count: maxUpcomingBookings });
  }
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

type Confirmation = Pick<Booking, 'id' | 'paymentId' | 'paidWith'> & { remindAt: Instant | null };

const confirmBooking = compileQuery(
  ({ db }: Scope, { id, ...changes }: Placeholders<Confirmation>) =>
    db
      .updateTable('bookings')
      .set({ ...changes, status: 'confirmed' })
      .where('id', '=', id)
      .returning([
        'type',
        'startsAt as start',
        sql<SqlBool>`exists (select from booking_guests where booking_id = id)`.as('hasGuests'),
      ]),
);

export const bookingSeller: Seller = {
  async fulfil(tx, { subjectId: id, playAt, included }, payment) {
    await keepHeldTime(tx, id);
    const { hasGuests, ...play } = getOnlyRow(
      await confirmBooking(tx, {
        id,
        paymentId: payment.id,
        paidWith: payment.method,
        remindAt: playAt && nextReminderAt(playAt, tx.now),
      }),
    );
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
