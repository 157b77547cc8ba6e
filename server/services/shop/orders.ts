import { refuse } from '@splitstep/shared/api/errors';
import type { Input, Reply } from '@splitstep/shared/api/types';
import {
  compileQuery,
  type ClubScope,
  type Placeholders,
  type PlayerScope,
} from '../../database/compileQuery';
import type { PlayerContext } from '../core/context';
import { isAfterCursor, PAGE_LIMIT, toPage, type PageQuery } from '../core/paging';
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

const selectOrders = ({ db, club }: ClubScope) =>
  db.selectFrom('orders').select(orderColumns).where('clubId', '=', club.id);

/** Leaves out checkouts that were never paid. */
export const selectPlacedOrders = (scope: ClubScope) =>
  selectOrders(scope).where('paymentId', 'is not', null);

const queryOrders = compileQuery((scope: PlayerScope, { cursor }: Placeholders<PageQuery>) =>
  selectPlacedOrders(scope)
    .where('userId', '=', scope.userId)
    .where(isAfterCursor('orders', cursor))
    .orderBy('seq', 'desc')
    .limit(PAGE_LIMIT),
);

export async function listOrders(
  ctx: PlayerContext,
  { cursor }: Input<'listOrders'>,
): Promise<Reply<'listOrders'>> {
  const rows = await queryOrders(ctx, { cursor });
  return toPage(rows);
}

const queryOrder = compileQuery((scope: PlayerScope, { id }: Placeholders<{ id: string }>) =>
  selectOrders(scope).where('id', '=', id).where('userId', '=', scope.userId),
);

export async function getOrder(
  ctx: PlayerContext,
  { id }: Input<'getOrder'>,
): Promise<Reply<'getOrder'>> {
  const [order] = await queryOrder(ctx, { id });
  if (!order) refuse('not_found');
  return { ...order, payment: order.paymentId ? await readPayment(ctx, order.paymentId) : null };
}
