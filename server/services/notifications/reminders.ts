import { sql } from 'kysely';
import { nextReminderAt } from '@splitstep/shared/rules/reminders';
import { clubAtRevision } from '../clubs/setup';
import type { ClubContext, Context } from '../core/context';
import { SWEEP_BATCH, sweepEach } from '../core/sweep';
import { transact, type Tx } from '../core/transaction';
import { notify } from './notify';

/** After downtime, moments that were missed make one reminder, and none once play has started. */
async function remind(tx: Tx<ClubContext>, id: string): Promise<void> {
  const booking = await tx.db
    .selectFrom('bookings')
    .innerJoin('courts', 'courts.id', 'courtId')
    .select(['ownerId', 'startsAt', 'status', 'courts.name'])
    .select(
      sql<string[]>`array(select user_id::text from booking_guests
        where booking_id = bookings.id and booking_guests.status <> 'declined')`.as('guestIds'),
    )
    .where('bookings.id', '=', id)
    .where('remindAt', '<=', tx.now)
    .forNoKeyUpdate('bookings')
    .skipLocked()
    .executeTakeFirst();
  if (!booking) return;

  const { ownerId, guestIds, startsAt, status, name } = booking;
  const isOn = status === 'confirmed' && startsAt > tx.now;
  const remindAt = isOn ? nextReminderAt(startsAt, tx.now) : null;
  await tx.db.updateTable('bookings').set({ remindAt }).where('id', '=', id).execute();
  if (!isOn) return;
  await notify(tx, [ownerId, ...guestIds], {
    kind: 'reminder',
    subjectId: id,
    title: name,
    at: startsAt,
  });
}

export async function sendReminders(ctx: Context): Promise<void> {
  const due = await ctx.db
    .selectFrom('bookings')
    .innerJoin('clubs', 'clubs.id', 'clubId')
    .select(['bookings.id', 'clubId', 'revision'])
    .where('remindAt', '<=', ctx.now)
    .orderBy('remindAt')
    .limit(SWEEP_BATCH)
    .execute();
  await sweepEach(ctx, due, async ({ id, clubId, revision }) =>
    transact({ ...ctx, club: await clubAtRevision(ctx, clubId, revision) }, (tx) => remind(tx, id)),
  );
}
