import { sql } from 'kysely';
import type { Booking } from '@splitstep/shared/api/types';
import { isIncluded } from '@splitstep/shared/rules/inclusion';
import type { PlayerContext } from '../core/context';
import type { Tx } from '../core/transaction';

/** Whether a membership makes this play free. No plan can end unseen before the caller commits. */
export async function isCovered(
  tx: Tx<PlayerContext>,
  play: Pick<Booking, 'type' | 'start'>,
): Promise<boolean> {
  const subscriptions = await tx.db
    .selectFrom('subscriptions')
    .select(['status', 'renewsAt', 'autoRenew', 'includes'])
    .where('clubId', '=', tx.club.id)
    .where('userId', '=', tx.userId)
    .where('status', '<>', sql.lit('cancelled'))
    .forShare()
    .execute();
  return isIncluded(subscriptions, play, tx.club.timezone);
}
