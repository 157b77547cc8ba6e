import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Reply } from '@splitstep/shared/api/types';
import type { ClubContext } from '../core/context';
import { freeStock } from './stock';

export async function listProducts({ db, club, now }: ClubContext): Promise<Reply<'listProducts'>> {
  if (!club.features.shop) return { items: [] };
  const items = await db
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
    .orderBy('position')
    .execute();
  return { items };
}
