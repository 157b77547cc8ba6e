import { randomUUID } from 'node:crypto';
import { refuse } from '@splitstep/shared/api/errors';
import type { Input, PackProduct, Reply } from '@splitstep/shared/api/types';
import { offersType } from '@splitstep/shared/rules/slots';
import { addDays, dateAt } from '@splitstep/shared/utils/clubTime';
import type { ClubContext, MemberContext } from '../core/context';
import { transactOnce } from '../core/idempotency';
import { openCheckout } from '../payments/checkouts';
import type { Seller } from '../payments/seller';

const selectPackProducts = ({ db, club }: ClubContext) =>
  db
    .selectFrom('packProducts')
    .select(['id', 'clubId', 'name', 'sessions', 'appliesTo', 'price', 'validDays'])
    .where('clubId', '=', club.id)
    .where('retired', '=', false);

export async function listPackProducts(ctx: ClubContext): Promise<Reply<'listPackProducts'>> {
  const products = await selectPackProducts(ctx).orderBy('position').execute();
  return { items: products.filter(({ appliesTo }) => offersType(ctx.club.features, appliesTo)) };
}

export function buyPack(
  ctx: MemberContext,
  { packProductId }: Input<'buyPack'>,
): Promise<Reply<'buyPack'>> {
  return transactOnce(ctx, async (tx) => {
    const product = await selectPackProducts(tx).where('id', '=', packProductId).executeTakeFirst();
    if (!product) refuse('not_found');
    if (!offersType(tx.club.features, product.appliesTo)) refuse('feature_off');
    const checkout = await openCheckout(tx, {
      kind: 'pack',
      subjectId: randomUUID(),
      label: product.name,
      amount: product.price,
      details: product,
    });
    return { checkout };
  });
}

export const packSeller: Seller = {
  async fulfil(tx, { subjectId, details }) {
    const { id: packProductId, validDays, ...terms } = details as PackProduct;
    await tx.db
      .insertInto('packs')
      .values({
        ...terms,
        id: subjectId,
        packProductId,
        userId: tx.userId,
        remaining: terms.sessions,
        expiresAt: addDays(dateAt(tx.now, tx.club.timezone), validDays),
      })
      .execute();
  },
};
