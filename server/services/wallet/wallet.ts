import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Wallet } from '@splitstep/shared/api/types';
import { compileQuery, type PlayerScope } from '../../database/compileQuery';
import { getOnlyRow } from '../../database/rows';
import type { PlayerContext } from '../core/context';
import { selectOwnPacks } from '../packs/packs';
import { selectOwnSubscriptions } from '../plans/subscriptions';

const queryWallet = compileQuery((scope: PlayerScope) =>
  scope.db
    .selectFrom('clubMemberships')
    .select([
      'credit',
      jsonArrayFrom(selectOwnPacks(scope)).as('packs'),
      jsonArrayFrom(selectOwnSubscriptions(scope)).as('subscriptions'),
    ])
    .where('clubId', '=', scope.club.id)
    .where('userId', '=', scope.userId),
);

export const getWallet = async (ctx: PlayerContext): Promise<Wallet> =>
  getOnlyRow(await queryWallet(ctx));
