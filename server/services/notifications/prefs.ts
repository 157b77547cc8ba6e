import { sql } from 'kysely';
import { refuse } from '@splitstep/shared/api/errors';
import type { Input, NotificationPref } from '@splitstep/shared/api/types';
import type { UserContext } from '../core/context';
import { transact, type Tx } from '../core/transaction';

type Changes = Input<'updateNotificationPref'>;

const noDevice = { deviceToken: null, devicePlatform: null };

export async function getNotificationPref(ctx: UserContext): Promise<NotificationPref> {
  const pref = await ctx.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'userId')
    .select(['wantsReminders as reminders', 'wantsWaitlist as waitlist', 'wantsOffers as offers'])
    .select(['deviceToken', 'devicePlatform'])
    .where('sessions.id', '=', ctx.sessionId)
    .executeTakeFirst();
  return pref ?? refuse('unauthenticated');
}

/** A token belongs to one account at a time: the last to sign in on that phone takes it. */
async function saveDevice(tx: Tx<UserContext>, { deviceToken, devicePlatform }: Changes) {
  if (deviceToken) {
    if (!devicePlatform) {
      refuse('invalid_input', { field: 'devicePlatform', problem: 'Send it with deviceToken' });
    }
    await sql`select pg_advisory_xact_lock(hashtextextended(${deviceToken}, 0))`.execute(tx.db);
    await tx.db
      .updateTable('sessions')
      .set(noDevice)
      .where('deviceToken', '=', deviceToken)
      .execute();
  }
  await tx.db
    .updateTable('sessions')
    .set(deviceToken ? { deviceToken, devicePlatform } : noDevice)
    .where('id', '=', tx.sessionId)
    .execute();
}

export function updateNotificationPref(
  ctx: UserContext,
  changes: Changes,
): Promise<NotificationPref> {
  const { reminders, waitlist, offers, deviceToken } = changes;
  return transact(ctx, async (tx) => {
    if ((reminders ?? waitlist ?? offers) !== undefined) {
      await tx.db
        .updateTable('users')
        .set({ wantsReminders: reminders, wantsWaitlist: waitlist, wantsOffers: offers })
        .where('id', '=', tx.userId)
        .execute();
    }
    if (deviceToken !== undefined) await saveDevice(tx, changes);
    return getNotificationPref(tx);
  });
}
