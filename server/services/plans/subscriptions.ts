import { sql, type Updateable } from 'kysely';
import { refuse } from '@splitstep/shared/api/errors';
import { instantAt, type LocalDate } from '@splitstep/shared/utils/clubTime';
import type { PlayerScope } from '../../database/compileQuery';
import type { DB } from '../../database/schema';
import type { ClubContext, PlayerContext } from '../core/context';
import { tellPlayers } from '../core/signals';
import { lockSubject, type Tx } from '../core/transaction';

const selectSubscriptions = ({ db, club, userId }: PlayerScope) =>
  db
    .selectFrom('subscriptions')
    .innerJoin('plans', 'plans.id', 'planId')
    .select(['subscriptions.id', 'planId', 'name', 'price', 'period', 'perks'])
    .select(['subscriptions.includes', 'subscriptions.status', 'renewsAt', 'autoRenew'])
    .select(sql<boolean>`not retired`.as('renewable'))
    .where('subscriptions.clubId', '=', club.id)
    .where('subscriptions.userId', '=', userId);

/** Rows in the shape of `MembershipSubscription`: the player's that have not ended. */
export const selectOwnSubscriptions = (scope: PlayerScope) =>
  selectSubscriptions(scope)
    .where('subscriptions.status', '<>', sql.lit('cancelled'))
    .orderBy('startedOn')
    .orderBy('position');

export type Subscription = Awaited<ReturnType<typeof lockSubscription>>;

export async function lockSubscription(tx: Tx<PlayerContext>, id: string) {
  await lockSubject(tx, id);
  const subscription = await selectSubscriptions(tx)
    .select(['startedOn', 'boughtWith', 'dueAt', 'chargingCheckoutId', 'chargingCard'])
    .select('plans.includes as planIncludes')
    .where('subscriptions.id', '=', id)
    // Renewals are stopped in bulk, without the subject's lock.
    .forNoKeyUpdate('subscriptions')
    .executeTakeFirst();
  return subscription ?? refuse('not_found');
}

export async function changeSubscription(
  tx: Tx<PlayerContext>,
  id: string,
  changes: Updateable<DB['subscriptions']>,
): Promise<void> {
  await tx.db.updateTable('subscriptions').set(changes).where('id', '=', id).execute();
  tellPlayers(tx, tx.club.id, [tx.userId], 'wallet');
}

export const NOT_CHARGING = { chargingCheckoutId: null, chargingCard: null };

export const paidUntil = ({ club }: ClubContext, renewsAt: LocalDate) =>
  ({
    ...NOT_CHARGING,
    status: 'active',
    renewsAt,
    dueAt: instantAt(renewsAt, 0, club.timezone),
  }) as const;
