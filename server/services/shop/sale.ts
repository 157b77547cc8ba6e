import { randomInt, randomUUID } from 'node:crypto';
import { refuse } from '@splitstep/shared/api/errors';
import type { CartLine, Input, Order, Reply } from '@splitstep/shared/api/types';
import { MAX_LINE_QUANTITY } from '@splitstep/shared/api/values';
import { mergeLines, nameLines, totalOf } from '@splitstep/shared/rules/cart';
import { lockMember } from '../clubs/membership';
import { requireFeature } from '../clubs/setup';
import type { MemberContext, PlayerContext } from '../core/context';
import { transactOnce } from '../core/idempotency';
import { tellClub, tellPlayers } from '../core/signals';
import type { Tx } from '../core/transaction';
import { openCheckout } from '../payments/checkouts';
import type { Seller } from '../payments/seller';
import { orderColumns } from './orders';
import { dropHolds, holdStock, lockStock, moveStock } from './stock';

// No vowels, so a code spells nothing, and no two characters that look alike.
const CODE_ALPHABET = '34679CDFGHJKMNPRTVWX';
const CODE_LENGTH = 5;

const drawPickupCode = () =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join(
    '',
  );

async function insertOrder(
  tx: Tx<PlayerContext>,
  sale: Pick<Order, 'id' | 'lines' | 'total'>,
): Promise<Order> {
  const order = await tx.db
    .insertInto('orders')
    .values({
      ...sale,
      clubId: tx.club.id,
      userId: tx.userId,
      lines: JSON.stringify(sale.lines),
      pickupCode: drawPickupCode(),
      createdAt: tx.now,
    })
    .onConflict((conflict) => conflict.columns(['clubId', 'pickupCode']).doNothing())
    .returning(orderColumns)
    .executeTakeFirst();
  return order ?? insertOrder(tx, sale);
}

function onePerVariant(lines: CartLine[]): CartLine[] {
  const merged = mergeLines(lines);
  return merged.every(({ qty }) => qty <= MAX_LINE_QUANTITY) ? merged : refuse('too_large');
}

export function createOrder(
  ctx: MemberContext,
  input: Input<'createOrder'>,
): Promise<Reply<'createOrder'>> {
  requireFeature(ctx, 'shop');
  const wanted = onePerVariant(input.lines);
  return transactOnce(ctx, async (tx) => {
    await lockMember(tx);
    const lines = await lockStock(tx, wanted);
    const order = await insertOrder(tx, { id: randomUUID(), lines, total: totalOf(lines) });
    const checkout = await openCheckout(tx, {
      kind: 'order',
      subjectId: order.id,
      label: nameLines(lines),
      amount: order.total,
    });
    await holdStock(tx, order, checkout.expiresAt);
    return { order, checkout };
  });
}

async function closeOrder(
  tx: Tx<PlayerContext>,
  id: string,
  outcome: Pick<Order, 'status' | 'paymentId'>,
): Promise<void> {
  await tx.db.updateTable('orders').set(outcome).where('id', '=', id).execute();
  tellPlayers(tx, tx.club.id, [tx.userId], 'orders');
}

export const orderSeller: Seller = {
  async fulfil(tx, { subjectId }, payment) {
    await lockMember(tx);
    const lines = await dropHolds(tx, subjectId);
    // The desk may have written stock off since it was held.
    await lockStock(tx, lines);
    await moveStock(tx, lines, -1);
    await closeOrder(tx, subjectId, { status: 'paid', paymentId: payment.id });
  },
  async release(tx, { subjectId }) {
    await dropHolds(tx, subjectId);
    await closeOrder(tx, subjectId, { status: 'cancelled', paymentId: null });
    tellClub(tx, tx.club.id, 'products');
  },
};
