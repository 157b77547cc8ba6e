import { sql, type Expression, type SqlBool } from 'kysely';
import { refuse } from '@splitstep/shared/api/errors';
import type { Input, Reply } from '@splitstep/shared/api/types';
import { lockMember } from '../clubs/membership';
import type { ClubContext, PlayerContext } from '../core/context';
import { tellPlayers } from '../core/signals';
import { transact, type Tx } from '../core/transaction';
import { changeSubscription, lockSubscription, selectOwnSubscriptions } from './subscriptions';

/** Each runs to its `renewsAt`, so one that is past due is ended by the next sweep. */
async function switchOff(tx: Tx<ClubContext>, which: Expression<SqlBool>): Promise<void> {
  const stopped = await tx.db
    .updateTable('subscriptions')
    .set({
      autoRenew: false,
      dueAt: sql`case when status = 'past_due' and charging_checkout_id is null
        then ${tx.now} else due_at end`,
    })
    .where('clubId', '=', tx.club.id)
    .where('status', '<>', sql.lit('cancelled'))
    .where('autoRenew', '=', true)
    .where(which)
    .returning('userId')
    .execute();
  const players = stopped.map(({ userId }) => userId);
  tellPlayers(tx, tx.club.id, players, 'wallet');
}

/** Stops all of the player's renewals at the club. */
export const stopRenewals = (tx: Tx<PlayerContext>): Promise<void> =>
  switchOff(tx, sql`user_id = ${tx.userId}`);

export const stopRetiredRenewals = (tx: Tx<ClubContext>): Promise<void> =>
  switchOff(tx, sql`plan_id in (select id from plans where club_id = ${tx.club.id} and retired)`);

export function updateSubscription(
  ctx: PlayerContext,
  { id, autoRenew }: Input<'updateSubscription'>,
): Promise<Reply<'updateSubscription'>> {
  return transact(ctx, async (tx) => {
    const { status, renewable } = await lockSubscription(tx, id);
    if (status === 'cancelled' || (autoRenew && !renewable)) refuse('plan_ended');
    if (autoRenew) {
      // Leaving, barring or a deletion request may have committed since authorization.
      await lockMember(tx);
      await changeSubscription(tx, id, { autoRenew });
    } else {
      await switchOff(tx, sql`id = ${id}`);
    }
    return selectOwnSubscriptions(tx).where('subscriptions.id', '=', id).executeTakeFirstOrThrow();
  });
}
