import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Wallet } from '@splitstep/shared/api/types';
import type { PlayerContext } from '../core/context';

export const getWallet = ({ db, club, userId }: PlayerContext): Promise<Wallet> =>
  db
    .selectFrom('clubMemberships')
    .select((eb) => [
      'credit',
      jsonArrayFrom(
        eb
          .selectFrom('packs')
          .select([
            'packs.id',
            'packProductId',
            'name',
            'sessions',
            'appliesTo',
            'price',
            'remaining',
            'expiresAt',
          ])
          .where('packs.clubId', '=', club.id)
          .where('packs.userId', '=', userId)
          .orderBy('expiresAt'),
      ).as('packs'),
      jsonArrayFrom(
        eb
          .selectFrom('subscriptions')
          .innerJoin('plans', 'plans.id', 'planId')
          .select(['subscriptions.id', 'planId', 'name', 'price', 'period', 'perks'])
          .select(['subscriptions.includes', 'subscriptions.status', 'renewsAt', 'autoRenew'])
          .where('subscriptions.clubId', '=', club.id)
          .where('subscriptions.userId', '=', userId)
          .where('subscriptions.status', '<>', sql.lit('cancelled'))
          .orderBy('startedOn'),
      ).as('subscriptions'),
    ])
    .where('clubId', '=', club.id)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
