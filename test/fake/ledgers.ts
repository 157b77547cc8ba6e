import { refuse } from '@splitstep/shared/api/errors';
import { netPaid, type RefundPart } from '@splitstep/shared/rules/refund';
import { sum } from '@splitstep/shared/utils/money';
import { filterRecords, insertRecord, requireRecord } from './records';
import { emitPlayerChange } from './sockets';

export const getCredit = ({ club, userId }) =>
  sum(filterRecords(club.creditEntries, { userId }).map(({ amount }) => amount));

export function changeCredit(ctx, amount: number, reason: string, purchase = null) {
  if (getCredit(ctx) + amount < 0) refuse('not_enough_credit');
  const { club, userId, now } = ctx;
  insertRecord(club.creditEntries, { userId, amount, reason, purchase, createdAt: now });
}

export function changePackBalance({ club, now }, pack, change: 1 | -1, purchase) {
  pack.remaining += change;
  return insertRecord(club.packUses, { packId: pack.id, change, purchase, createdAt: now });
}

export const listPaymentsFor = ({ club, userId }, subjectId: string) =>
  filterRecords(club.payments, { userId, subjectId });

/** Card refunds succeed immediately and are not sent to the processor. */
export function issueRefunds(ctx, parts: RefundPart[], reason: string) {
  for (const part of parts) {
    const payment = requireRecord(ctx.club.payments, { id: part.paymentId });
    insertRecord(payment.refunds, { ...part, reason, status: 'succeeded', createdAt: ctx.now });
    if (netPaid([payment]) === 0) payment.status = 'refunded';
    if (part.destination === 'credit') changeCredit(ctx, part.amount, 'refund', payment.purchase);
    if (part.destination === 'pack') changePackBalance(ctx, payment.pack, 1, payment.purchase);
    emitPlayerChange(ctx, ctx.userId, 'wallet');
  }
}
