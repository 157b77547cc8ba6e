import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { refuse } from '@splitstep/shared/api/errors';
import type { Input, Reply } from '@splitstep/shared/api/types';
import type { LocalDate } from '@splitstep/shared/utils/clubTime';
import { compileQuery, type Placeholders, type PlayerScope } from '../../database/compileQuery';
import { asInstant } from '../../database/expressions';
import type { PlayerContext } from '../core/context';
import { purchaseOfCheckout } from '../payments/history';

const DAYS_SHOWN_AFTER_EXPIRY = 60;

/** Rows in the shape of `Pack`: those that are valid, and those that were until lately. */
export const selectOwnPacks = ({ db, club, userId, now }: PlayerScope) =>
  db
    .selectFrom('packs')
    .select(['id', 'packProductId', 'name', 'sessions', 'appliesTo', 'price'])
    .select(['remaining', 'expiresAt'])
    .where('clubId', '=', club.id)
    .where('userId', '=', userId)
    .where('expiresAt', '>=', sql<LocalDate>`${now}::date - ${sql.lit(DAYS_SHOWN_AFTER_EXPIRY)}`)
    .orderBy('expiresAt')
    .orderBy('id');

const queryPackUses = compileQuery(
  ({ db, club, userId }: PlayerScope, { id }: Placeholders<{ id: string }>) => {
    const uses = db
      .selectFrom('packUses')
      .innerJoin('payments', 'payments.id', 'paymentId')
      .innerJoin('checkouts', 'checkouts.id', 'checkoutId')
      .select(['packUses.id', 'change', purchaseOfCheckout.as('purchase')])
      .select(asInstant('packUses.createdAt').as('createdAt'))
      .where('packId', '=', id)
      .orderBy('packUses.seq', 'desc');
    return db
      .selectFrom('packs')
      .select(jsonArrayFrom(uses).as('items'))
      .where((eb) => eb.and({ id, clubId: club.id, userId }));
  },
);

export async function listPackUses(
  ctx: PlayerContext,
  { id }: Input<'listPackUses'>,
): Promise<Reply<'listPackUses'>> {
  const [pack] = await queryPackUses(ctx, { id });
  return pack ?? refuse('not_found');
}
