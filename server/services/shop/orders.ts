import { refuse } from '@splitstep/shared/api/errors';
import type { Input, Reply } from '@splitstep/shared/api/types';
import type { ClubContext, PlayerContext } from '../core/context';
import { afterCursor, PAGE_FETCH, toPage } from '../core/paging';
import { readPayment } from '../payments/history';

export const orderColumns = [
  'orders.id',
  'clubId',
  'lines',
  'total',
  'status',
  'paymentId',
  'pickupCode',
  'orders.createdAt',
] as const;

const selectOrders = ({ db, club }: ClubContext) =>
  db.selectFrom('orders').select(orderColumns).where('clubId', '=', club.id);

/** Leaves out checkouts that were never paid. */
export const selectPlacedOrders = (ctx: ClubContext) =>
  selectOrders(ctx).where('paymentId', 'is not', null);

export async function listOrders(
  ctx: PlayerContext,
  { cursor }: Input<'listOrders'>,
): Promise<Reply<'listOrders'>> {
  const rows = await selectPlacedOrders(ctx)
    .where('userId', '=', ctx.userId)
    .where(afterCursor('orders', cursor))
    .orderBy('seq', 'desc')
    .limit(PAGE_FETCH)
    .execute();
  return toPage(rows);
}

export async function getOrder(
  ctx: PlayerContext,
  { id }: Input<'getOrder'>,
): Promise<Reply<'getOrder'>> {
  const order = await selectOrders(ctx)
    .where('id', '=', id)
    .where('userId', '=', ctx.userId)
    .executeTakeFirst();
  if (!order) refuse('not_found');
  return { ...order, payment: order.paymentId ? await readPayment(ctx, order.paymentId) : null };
}
