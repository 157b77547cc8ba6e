import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Wallet } from '@splitstep/shared/api/types';
import type { PlayerContext } from '../core/context';
import { selectOwnPacks } from '../packs/packs';
import { selectOwnSubscriptions } from '../plans/subscriptions';

export const getWallet = (ctx: PlayerContext): Promise<Wallet> =>
  ctx.db
    .selectFrom('clubMemberships')
    .select([
      'credit',
      jsonArrayFrom(selectOwnPacks(ctx)).as('packs'),
      jsonArrayFrom(selectOwnSubscriptions(ctx)).as('subscriptions'),
    ])
    .where('clubId', '=', ctx.club.id)
    .where('userId', '=', ctx.userId)
    .executeTakeFirstOrThrow();
