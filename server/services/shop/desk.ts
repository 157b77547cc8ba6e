import { refuse } from '@splitstep/shared/api/errors';
import type { Order } from '@splitstep/shared/api/types';
import { MAX_AMOUNT } from '@splitstep/shared/api/values';
import { planRefund } from '@splitstep/shared/rules/refund';
import { getDayRange, type LocalDate } from '@splitstep/shared/utils/clubTime';
import type { ClubContext, PlayerContext } from '../core/context';
import { tellClub, tellPlayers } from '../core/signals';
import { lockSubject, transact, type Tx } from '../core/transaction';
import { notify } from '../notifications/notify';
import { listPaymentsFor } from '../payments/history';
import { issueRefunds } from '../payments/refunds';
import { selectPlacedOrders } from './orders';
import { freeStock, moveStock } from './stock';

/** An order only ever moves down this list. */
export const DESK_STATUSES = ['ready', 'collected', 'refunded'] as const;
type DeskStatus = (typeof DESK_STATUSES)[number];

const stageOf = (status: Order['status']) => DESK_STATUSES.findIndex((stage) => stage === status);

/** The orders placed on one of the club's days, oldest first, each with its player's name. */
export const listOrdersOn = (ctx: ClubContext, date: LocalDate) =>
  selectPlacedOrders(ctx)
    .innerJoin('users', 'users.id', 'userId')
    .select('users.name as playerName')
    .where('orders.createdAt', '>=', getDayRange(date, ctx.club.timezone).start)
    .where('orders.createdAt', '<', getDayRange(date, ctx.club.timezone).end)
    .orderBy('seq')
    .execute();

/** Goods that never left the desk go back on sale. Returned ones are for the desk to judge. */
async function refundOrder(tx: Tx<PlayerContext>, order: Order): Promise<void> {
  await issueRefunds(tx, planRefund(await listPaymentsFor(tx, order.id), 100), 'club');
  if (order.status === 'collected') return;
  await moveStock(tx, order.lines, 1);
  tellClub(tx, tx.club.id, 'products');
}

/** Marking an order as what it already is changes nothing, and tells nobody. */
export function markOrder(
  ctx: ClubContext,
  pickupCode: string,
  status: DeskStatus,
): Promise<Order> {
  return transact(ctx, async (tx) => {
    const byCode = selectPlacedOrders(tx)
      .select('userId')
      .where('pickupCode', '=', pickupCode.trim().toUpperCase());
    const { id } = (await byCode.executeTakeFirst()) ?? refuse('not_found');
    await lockSubject(tx, id);
    const { userId, ...order } = await byCode.executeTakeFirstOrThrow();
    if (order.status === status) return order;
    if (stageOf(order.status) > stageOf(status)) refuse('order_closed');

    await tx.db.updateTable('orders').set({ status }).where('id', '=', id).execute();
    tellPlayers(tx, tx.club.id, [userId], 'orders');
    const about = { subjectId: id, title: order.pickupCode };
    if (status === 'ready') await notify(tx, [userId], { ...about, kind: 'orderReady' });
    if (status === 'refunded') {
      await refundOrder({ ...tx, userId }, order);
      await notify(tx, [userId], { ...about, kind: 'orderRefunded', amount: order.total });
    }
    return { ...order, status };
  });
}

/** Every variant on sale: `stock` is unsold, and `free` is what no unpaid checkout holds of it. */
export const listStock = ({ db, club, now }: ClubContext) =>
  db
    .selectFrom('variants')
    .innerJoin('products', 'products.id', 'productId')
    .select(['sku', 'name', 'label', 'stock', freeStock(now).as('free')])
    .where('variants.clubId', '=', club.id)
    .where('variants.retired', '=', false)
    .orderBy('products.position')
    .orderBy('variants.position')
    .execute();

/** Adds a delivery or, with a negative `change`, writes stock off. Returns the new count. */
export function adjustStock(ctx: ClubContext, sku: string, change: number): Promise<number> {
  return transact(ctx, async (tx) => {
    const variant = await tx.db
      .selectFrom('variants')
      .select('stock')
      .where('clubId', '=', tx.club.id)
      .where('sku', '=', sku)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!variant) refuse('not_found');
    const stock = variant.stock + change;
    if (stock < 0) refuse('out_of_stock', { count: variant.stock, sku });
    if (stock > MAX_AMOUNT) refuse('too_large');
    await moveStock(tx, [{ sku, qty: change }], 1);
    tellClub(tx, tx.club.id, 'products');
    return stock;
  });
}
