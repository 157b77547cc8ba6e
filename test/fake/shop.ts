import { refuse } from '@splitstep/shared/api/errors';
import { mergeLines, nameLines, totalOf } from '@splitstep/shared/rules/cart';
import { openCheckout } from './checkouts';
import { listPaymentsFor } from './ledgers';
import {
  filterRecords,
  findRecord,
  generateId,
  getPage,
  insertRecord,
  requireRecord,
} from './records';
import { emitClubChange } from './sockets';

const requireVariant = ({ club }, sku: string) =>
  requireRecord(
    club.products.flatMap(({ variants }) => variants),
    { sku },
  );

function buildOrderLine(ctx, { sku, qty }) {
  const { stock, label } = requireVariant(ctx, sku);
  if (stock < qty) refuse('out_of_stock', { count: stock, sku });
  const { name, price, imageUrl } = ctx.club.products.find(({ variants }) =>
    findRecord(variants, { sku }),
  );
  return { sku, qty, name, price, imageUrl, label };
}

function adjustStock(ctx, lines, direction: 1 | -1) {
  for (const { sku, qty } of lines) requireVariant(ctx, sku).stock += direction * qty;
  emitClubChange(ctx, 'products');
}

export const shopHandlers = {
  listProducts: ({ club }) => ({ items: club.products }),

  listOrders: ({ club, userId }, { cursor }) =>
    getPage(filterRecords(club.orders, { userId, status: 'paid' }).toReversed(), cursor),

  getOrder: (ctx, { id }) => ({
    ...requireRecord(ctx.club.orders, { id, userId: ctx.userId }),
    payment: listPaymentsFor(ctx, id)[0] ?? null,
  }),

  createOrder(ctx, cart) {
    const { club, userId, now } = ctx;
    if (!club.features.shop) refuse('feature_off');
    const lines = mergeLines(cart.lines).map((line) => buildOrderLine(ctx, line));
    adjustStock(ctx, lines, -1);
    const order = insertRecord(club.orders, {
      clubId: club.id,
      userId,
      lines,
      total: totalOf(lines),
      status: 'pending',
      paymentId: null,
      pickupCode: `P${generateId().slice(-4)}`,
      createdAt: now,
    });
    const checkout = openCheckout(ctx, {
      kind: 'order',
      subjectId: order.id,
      label: nameLines(lines),
      amount: order.total,
      onPaid: (payment) => Object.assign(order, { status: 'paid', paymentId: payment.id }),
      onReleased() {
        order.status = 'cancelled';
        adjustStock(ctx, lines, 1);
      },
    });
    return { order, checkout };
  },
};
