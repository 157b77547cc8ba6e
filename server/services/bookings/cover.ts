import { sql } from 'kysely';
import type { Booking } from '@splitstep/shared/api/types';
import { isIncluded } from '@splitstep/shared/rules/inclusion';
import { compileQuery, type PlayerScope } from '../../database/compileQuery';
import type { PlayerContext } from '../core/context';
import type { Tx } from '../core/transaction';

const lockSubscriptions = compileQuery(({ db, club, userId }: PlayerScope) =>
  db
    .selectFrom('subscriptions')
    .select(['status', 'renewsAt', 'autoRenew', 'includes'])
    .where('clubId', '=', club.id)
    .where('userId', '=', userId)
    .where('status', '<>', sql.lit('cancelled'))
    .forShare(),
);

/** Whether a membership makes this play free. No plan can end unseen before the caller commits. */
export async function isCovered(
  tx: Tx<PlayerContext>,
  play: Pick<Booking, 'type' | 'start'>,
): Promise<boolean> {
  const subscriptions = await lockSubscriptions(tx);
  return isIncluded(subscriptions, play, tx.club.timezone);
}
