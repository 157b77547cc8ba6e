import type { Refund } from '@splitstep/shared/api/types';
import type { RefundPart } from '@splitstep/shared/rules/refund';
import type { ClubContext, Context } from '../core/context';
import { enqueue, type Jobs } from '../core/jobs';
import { tellPlayers } from '../core/signals';
import { transact, type Tx } from '../core/transaction';
import { changeCredit } from './credit';
import { returnPackSession } from './packUses';

/**
 * Gives the parts back to whoever paid them: credit and sessions at once, a card by a job. The
 * caller holds the subject's lock, under which it read the payments.
 */
export async function issueRefunds(
  tx: Tx<ClubContext>,
  parts: RefundPart[],
  reason: Refund['reason'],
): Promise<void> {
  for (const part of parts) {
    const { paymentId, amount, destination } = part;
    const { userId } = await tx.db
      .updateTable('payments')
      .set((eb) => ({ refunded: eb('refunded', '+', amount) }))
      .where('id', '=', paymentId)
      .returning('userId')
      .executeTakeFirstOrThrow();
    const status = destination === 'card' ? 'pending' : 'succeeded';
    const refund = await tx.db
      .insertInto('refunds')
      .values({ ...part, clubId: tx.club.id, reason, status, createdAt: tx.now })
      .returning('id as refundId')
      .executeTakeFirstOrThrow();

    if (destination === 'card') await enqueue(tx, 'cardRefund', [refund]);
    else if (destination === 'pack') await returnPackSession(tx, paymentId);
    else await changeCredit({ ...tx, userId }, { amount, reason: 'refund', paymentId });
    tellPlayers(tx, tx.club.id, [userId], 'wallet');
  }
}

export async function sendCardRefund(
  ctx: Context,
  { refundId }: Jobs['cardRefund'],
): Promise<void> {
  const { clubId, userId, amount, providerRef } = await ctx.db
    .selectFrom('refunds')
    .innerJoin('payments', 'payments.id', 'paymentId')
    .select(['refunds.clubId', 'userId', 'refunds.amount', 'providerRef'])
    .where('refunds.id', '=', refundId)
    .executeTakeFirstOrThrow();
  if (!ctx.gateway || providerRef === null) throw new Error('No processor can make this refund');

  await ctx.gateway.refund({ reference: providerRef, amount, key: refundId });
  await transact(ctx, async (tx) => {
    await tx.db
      .updateTable('refunds')
      .set({ status: 'succeeded' })
      .where('id', '=', refundId)
      .execute();
    tellPlayers(tx, clubId, [userId], 'wallet', 'bookings', 'orders');
  });
}
