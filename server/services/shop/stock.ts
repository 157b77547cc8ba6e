import { sql } from 'kysely';
import { refuse } from '@splitstep/shared/api/errors';
import type { CartLine, Order } from '@splitstep/shared/api/types';
import type { Instant } from '@splitstep/shared/utils/instant';
import type { Operand } from '../../database/compileQuery';
import { isAnyOf } from '../../database/expressions';
import type { ClubContext } from '../core/context';
import { tellClub } from '../core/signals';
import type { Tx } from '../core/transaction';

/** For a query on `variants`. A lapsed hold keeps nothing, swept or not. */
export const freeStock = (now: Operand<Instant>) =>
  sql<number>`greatest(0, variants.stock - (
    select coalesce(sum(qty), 0) from stock_holds
    where club_id = variants.club_id and sku = variants.sku and expires_at > ${now}))`;

const asRows = (lines: CartLine[]) =>
  sql`jsonb_to_recordset(${JSON.stringify(lines)}) as line (sku text, qty integer)`;

/** In a statement of its own, so that the next one sees the holds of whoever went first. */
async function lockVariants(tx: Tx<ClubContext>, skus: string[]): Promise<void> {
  await tx.db
    .selectFrom('variants')
    .select('sku')
    .where('clubId', '=', tx.club.id)
    .where(isAnyOf('sku', skus))
    .orderBy('sku')
    .forNoKeyUpdate()
    .execute();
}

/** Locks the lines' stock and prices them, or refuses for the first that falls short. */
export async function lockStock(tx: Tx<ClubContext>, lines: CartLine[]): Promise<Order['lines']> {
  const skus = lines.map(({ sku }) => sku);
  await lockVariants(tx, skus);
  const variants = await tx.db
    .selectFrom('variants')
    .innerJoin('products', 'products.id', 'productId')
    .select(['sku', 'name', 'label', 'price', 'imageUrl'])
    .select(
      sql<number>`case when variants.retired or products.retired
        then 0 else ${freeStock(tx.now)} end`.as('count'),
    )
    .where('variants.clubId', '=', tx.club.id)
    .where(isAnyOf('sku', skus))
    .execute();
  return lines.map(({ sku, qty }) => {
    const { count, ...variant } = variants.find((one) => one.sku === sku) ?? refuse('not_found');
    if (count < qty) refuse('out_of_stock', { count, sku });
    return { ...variant, qty };
  });
}

/** The caller has been through `lockStock`. */
export async function holdStock(
  tx: Tx<ClubContext>,
  { id, lines }: Order,
  expiresAt: Instant,
): Promise<void> {
  await sql`insert into stock_holds (club_id, order_id, sku, qty, expires_at)
    select ${tx.club.id}, ${id}, sku, qty, ${expiresAt} from ${asRows(lines)}`.execute(tx.db);
  tellClub(tx, tx.club.id, 'products');
}

export async function dropHolds(tx: Tx<ClubContext>, orderId: string): Promise<CartLine[]> {
  return tx.db
    .deleteFrom('stockHolds')
    .where('orderId', '=', orderId)
    .returning(['sku', 'qty'])
    .execute();
}

/** Takes the lines off the shelf, or puts them back. */
export async function moveStock(
  tx: Tx<ClubContext>,
  lines: CartLine[],
  direction: -1 | 1,
): Promise<void> {
  await sql`update variants set stock = stock + line.qty * ${direction} from ${asRows(lines)}
    where club_id = ${tx.club.id} and variants.sku = line.sku`.execute(tx.db);
}
