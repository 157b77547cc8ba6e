import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Reply } from '@splitstep/shared/api/types';
import { compileQuery, type ClubScope } from '../../database/compileQuery';
import type { ClubContext } from '../core/context';
import { freeStock } from './stock';

const queryProducts = compileQuery(({ db, club, now }: ClubScope) =>
  db
    .selectFrom('products')
    .select(['id', 'clubId', 'name', 'category', 'price', 'imageUrl'])
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('variants')
          .select(['sku', 'label', freeStock(now).as('stock')])
          .whereRef('productId', '=', 'products.id')
          .where('variants.retired', '=', false)
          .orderBy('variants.position'),
      ).as('variants'),
    )
    .where('clubId', '=', club.id)
    .where('retired', '=', false)
    .orderBy('position'),
);

export async function listProducts(ctx: ClubContext): Promise<Reply<'listProducts'>> {
  if (!ctx.club.features.shop) return { items: [] };
  const items = await queryProducts(ctx);
  return { items };
}
